import { getScaleBar } from '../../../src/utils/format/scaleBar';

describe('getScaleBar', () => {
  it.each([
    [2, '20 m', 40],
    [15, '5 m', 75],
    [80, '1 m', 80],
    [650, '10 cm', 65],
    [7000, '1 cm', 70],
    [18_000, '2 mm', 36],
  ])('at %d points per metre shows %s', (pointsPerMeter, label, widthPt) => {
    expect(getScaleBar(pointsPerMeter, 80)).toEqual({ label, widthPt });
  });
});
