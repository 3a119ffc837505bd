const HASH_RANGE = 4294967296;

/** The MurmurHash3 finalizer. */
function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

/** Returns a signed 32-bit hash of text; each salt gives an independent hash function. */
export function hashString(text: string, salt: number): number {
  let bits = mixBits(salt);
  for (let index = 0; index < text.length; index++) bits = mixBits(bits + text.charCodeAt(index) + salt);
  return bits;
}

/** Maps two 32-bit integers to a number in [0, 1). */
export function hashToFloat(first: number, second: number): number {
  return (mixBits(Math.imul(first, 374761393) + Math.imul(second, 668265263)) >>> 0) / HASH_RANGE;
}

/** One-dimensional value noise in [-1, 1] with one cell per unit of position. Identical on every engine. */
export function sampleValueNoise(position: number, seed: number): number {
  const cell = Math.floor(position);
  const fraction = position - cell;
  const start = hashToFloat(cell, seed);
  return (start + (hashToFloat(cell + 1, seed) - start) * fraction * fraction * (3 - 2 * fraction)) * 2 - 1;
}
