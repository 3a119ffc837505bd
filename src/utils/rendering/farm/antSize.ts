const WORKER_BASE_LENGTH_MM = 4.2;
const WORKER_LENGTH_GAIN = 0.55;
const QUEEN_BASE_LENGTH_MM = 12;
const QUEEN_LENGTH_GAIN = 0.45;

/** Returns the length at which an ant of sizeMm is drawn. Small ants are enlarged most, to stay legible on a phone. */
export function getDrawnLengthMm(sizeMm: number, isQueen: boolean): number {
  return isQueen
    ? QUEEN_BASE_LENGTH_MM + sizeMm * QUEEN_LENGTH_GAIN
    : WORKER_BASE_LENGTH_MM + sizeMm * WORKER_LENGTH_GAIN;
}
