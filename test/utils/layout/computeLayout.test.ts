import { getCinematicRect, getSceneInsets } from '../../../src/utils/layout/colonyRegions';
import { computeLayout } from '../../../src/utils/layout/computeLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const FLAT = { kind: 'flat' } as const;
const TABLETOP = { kind: 'tabletop', hinge: { x: 0, y: 420, width: 700, height: 0 } } as const;
const BOOK = { kind: 'book', hinge: { x: 410, y: 0, width: 20, height: 760 } } as const;

describe('computeLayout', () => {
  it.each([
    [320, 568, 'phonePortrait'],
    [599, 900, 'phonePortrait'],
    [844, 390, 'phoneLandscape'],
    [600, 900, 'tablet'],
    [1180, 820, 'tablet'],
  ])('lays out a flat %i × %i window as %s', (width, height, expectedKind) => {
    expect(computeLayout({ width, height }, NO_INSETS, FLAT).kind).toBe(expectedKind);
  });

  it('keeps content inside the safe area', () => {
    const { contentRect } = computeLayout({ width: 390, height: 844 }, PHONE_INSETS, FLAT);
    expect(contentRect).toEqual({ x: 0, y: 47, width: 390, height: 763 });
  });

  it('extends the scene under the system bars', () => {
    const { sceneRect } = computeLayout({ width: 390, height: 844 }, PHONE_INSETS, FLAT);
    expect(sceneRect).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  });

  it('sets the dashboard beside the scene on a tablet', () => {
    const layout = computeLayout({ width: 1180, height: 820 }, NO_INSETS, FLAT);
    expect(layout).toMatchObject({ sceneRect: { x: 0, width: 791 }, dashboardRect: { x: 791, width: 389 } });
  });

  it('sets the scene above a tabletop hinge and everything else below it', () => {
    const lowerRect = { y: 428, height: 412 };
    expect(computeLayout({ width: 700, height: 840 }, NO_INSETS, TABLETOP)).toMatchObject({
      sceneRect: { y: 0, height: 412 },
      controlsRect: lowerRect,
      sheetRect: lowerRect,
      contentRect: lowerRect,
    });
  });

  it('sets the scene left of a book hinge and everything else right of it', () => {
    const rightRect = { x: 438, width: 402 };
    expect(computeLayout({ width: 840, height: 760 }, NO_INSETS, BOOK)).toMatchObject({
      sceneRect: { x: 0, width: 402 },
      controlsRect: rightRect,
      sheetRect: rightRect,
      contentRect: rightRect,
    });
  });

  it('ignores a hinge that lies outside the window', () => {
    expect(computeLayout({ width: 390, height: 844 }, NO_INSETS, BOOK).kind).toBe('phonePortrait');
  });

  it.each([
    [390, 844, 1],
    [1180, 820, 2],
  ])('gives a %i × %i window %i columns', (width, height, expectedCount) => {
    expect(computeLayout({ width, height }, NO_INSETS, FLAT).columnCount).toBe(expectedCount);
  });
});

describe('getSceneInsets', () => {
  it('adds the header and the bar to the safe area on an upright phone', () => {
    const layout = computeLayout({ width: 390, height: 844 }, PHONE_INSETS, FLAT);
    expect(getSceneInsets(layout)).toEqual({ top: 103, right: 0, bottom: 108, left: 0 });
  });

  it('leaves the scene uncovered in a folded posture', () => {
    expect(getSceneInsets(computeLayout({ width: 840, height: 760 }, NO_INSETS, BOOK))).toEqual(NO_INSETS);
  });
});

describe('getCinematicRect', () => {
  it('covers the dashboard on a tablet', () => {
    expect(getCinematicRect(computeLayout({ width: 1180, height: 820 }, NO_INSETS, FLAT)).width).toBe(1180);
  });

  it('stays above a tabletop hinge', () => {
    expect(getCinematicRect(computeLayout({ width: 700, height: 840 }, NO_INSETS, TABLETOP)).height).toBe(412);
  });
});
