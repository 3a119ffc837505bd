import type { Rectangle } from '../../../../src/types/scene';
import { getLodgeLayout, LODGE_LAYOUTS } from '../../../../src/utils/rendering/lodge/lodgeLayout';

const GLASS = { x: 0, y: 0, width: 300, height: 400 };

function containsRectangle(outer: Rectangle, inner: Rectangle) {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function areOverlapping(first: Rectangle, second: Rectangle) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe('getLodgeLayout', () => {
  it.each([
    [320, 568, 'tall'],
    [820, 1180, 'tall'],
    [844, 390, 'wide'],
    [1180, 820, 'wide'],
  ])('arranges %i x %i as %s', (width, height, layoutId) => {
    expect(getLodgeLayout(width / height).id).toBe(layoutId);
  });
});

describe.each(LODGE_LAYOUTS)('the $id layout', ({ props, fitRect }) => {
  it('has each of the seven props', () => {
    expect(props.map((prop) => prop.id).sort()).toEqual([
      'books',
      'computer',
      'foodJar',
      'lamp',
      'loudspeaker',
      'radio',
      'sprayBottle',
    ]);
  });

  it('shows every prop in the widest view', () => {
    expect(props.filter((prop) => !containsRectangle(fitRect, prop.rect))).toEqual([]);
  });

  it('keeps every prop off the glass', () => {
    expect(props.filter((prop) => areOverlapping(GLASS, prop.imageRect))).toEqual([]);
  });

  it('keeps the props apart', () => {
    expect(
      props.filter((prop) => props.some((other) => other !== prop && areOverlapping(prop.rect, other.rect))),
    ).toEqual([]);
  });
});
