const ROUND_FACTORS = [5, 2, 1];
const UNITS = [
  { symbol: 'm', lengthM: 1 },
  { symbol: 'cm', lengthM: 0.01 },
  { symbol: 'mm', lengthM: 0.001 },
];

export interface ScaleBar {
  label: string;
  widthPt: number;
}

/** Returns the longest round distance (1, 2 or 5 times a power of 10) that fits in maxWidthPt. */
export function getScaleBar(pointsPerMeter: number, maxWidthPt: number): ScaleBar {
  const maxLengthM = maxWidthPt / pointsPerMeter;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = (ROUND_FACTORS.find((factor) => factor * powerOfTen <= maxLengthM) ?? 1) * powerOfTen;
  const unit =
    UNITS.find((candidate) => Math.round((lengthM / candidate.lengthM) * 10) >= 10) ?? UNITS[UNITS.length - 1];
  return {
    label: `${Math.round(lengthM / unit.lengthM)} ${unit.symbol}`,
    widthPt: Math.round(lengthM * pointsPerMeter),
  };
}
