import type { Posture, WindowRect, WindowSize } from '../../../src/types/layout';
import { computeLayout } from '../../../src/utils/layout/computeLayout';
import { computeLensLayout } from '../../../src/utils/layout/lensLayout';

const INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
const FLAT: Posture = { kind: 'flat' };
const BOOK: Posture = { kind: 'book', hinge: { x: 420, y: 0, width: 0, height: 700 } };
const TABLETOP: Posture = { kind: 'tabletop', hinge: { x: 0, y: 420, width: 700, height: 0 } };

function areOverlapping(first: WindowRect, second: WindowRect): boolean {
  const overlapsOnX = first.x < second.x + second.width && second.x < first.x + first.width;
  return overlapsOnX && first.y + 0.01 < second.y + second.height && second.y + 0.01 < first.y + first.height;
}

describe('computeLensLayout', () => {
  it.each<[string, WindowSize, Posture, number]>([
    ['a small phone', { width: 320, height: 568 }, FLAT, 1],
    ['a phone with 200% text', { width: 390, height: 844 }, FLAT, 2],
    ['a phone in landscape', { width: 844, height: 390 }, FLAT, 1],
    ['a tablet', { width: 1180, height: 820 }, FLAT, 1],
    ['the tabletop posture', { width: 700, height: 840 }, TABLETOP, 1],
  ])('keeps the panel off the stage on %s', (_, window, posture, fontScale) => {
    const { stageRect, panelRect } = computeLensLayout(computeLayout(window, INSETS, posture), fontScale);
    expect(areOverlapping(stageRect, panelRect)).toBe(false);
  });

  it('puts the stage and the panel on opposite sides of a hinge', () => {
    const { stageRect, panelRect } = computeLensLayout(computeLayout({ width: 840, height: 700 }, INSETS, BOOK), 1);
    expect(stageRect.x + stageRect.width).toBeLessThan(420);
    expect(panelRect.x).toBeGreaterThan(420);
  });
});
