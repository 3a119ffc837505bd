import fc from 'fast-check';

import { layOutLabels } from '../../../../src/utils/rendering/farm/labelLayout';

const requestsArbitrary = fc
  .array(
    fc.record({
      anchorX: fc.integer({ min: -50, max: 440 }),
      anchorY: fc.integer({ min: 0, max: 844 }),
      widthPt: fc.integer({ min: 70, max: 220 }),
    }),
    { minLength: 20, maxLength: 60 },
  )
  .map((requests) => requests.map((request, roomId) => ({ ...request, roomId })));

describe('layOutLabels', () => {
  it('never overlaps two labels', () => {
    fc.assert(
      fc.property(requestsArbitrary, (requests) => {
        const pills = [...layOutLabels(requests, 390).values()];
        const overlappingPills = pills.filter((first, index) =>
          pills
            .slice(0, index)
            .some(
              (second) =>
                first.x < second.x + second.width &&
                second.x < first.x + first.width &&
                first.y < second.y + second.height &&
                second.y < first.y + first.height,
            ),
        );
        expect(overlappingPills).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('places only the first maxCount labels', () => {
    const requests = [0, 1, 2].map((roomId) => ({ roomId, anchorX: 200, anchorY: 100 + roomId * 200, widthPt: 100 }));

    expect([...layOutLabels(requests, 390, 2).keys()]).toEqual([0, 1]);
  });

  it('centers a label above its anchor', () => {
    const pills = layOutLabels([{ roomId: 4, anchorX: 200, anchorY: 300, widthPt: 100 }], 390);

    expect(pills.get(4)).toEqual({ x: 150, y: 262, width: 100, height: 28 });
  });

  it('shifts a label that would leave the screen', () => {
    const pills = layOutLabels([{ roomId: 0, anchorX: 40, anchorY: 300, widthPt: 160 }], 390);

    expect(pills.get(0)?.x).toBe(8);
  });

  it('keeps the earlier of two labels that collide', () => {
    const request = { anchorX: 200, anchorY: 300, widthPt: 100 };

    const pills = layOutLabels(
      [
        { ...request, roomId: 7 },
        { ...request, roomId: 2 },
      ],
      390,
    );

    expect([...pills.keys()]).toEqual([7]);
  });
});
