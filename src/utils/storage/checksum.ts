const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of text. */
export function computeTextChecksum(text: string): number {
  const { imul } = Math;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0, { length } = text; index < length; index++) hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}

/** Continues the hash `initialHash` over bytes, four at a time. bytes.length must be a multiple of 4. */
export function computeByteChecksum(bytes: Uint8Array, initialHash: number): number {
  const { imul } = Math;
  // The copy starts at offset 0 of its buffer, which a 32-bit view requires.
  const words = new Int32Array(bytes.slice().buffer);
  let hash = initialHash;
  for (let index = 0, { length } = words; index < length; index++) hash = imul(hash ^ words[index], FNV_PRIME);
  return hash >>> 0;
}
