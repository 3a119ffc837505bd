// Both functions compute hash * 31 + element in 32 bits, which detects any change of a single element. The
// multiplication is a shift and a subtraction because a call of Math.imul would double the time on Hermes.

export function computeTextChecksum(text: string): number {
  let hash = 1;
  for (let index = 0, { length } = text; index < length; index++) {
    hash = ((hash << 5) - hash + text.charCodeAt(index)) | 0;
  }
  return hash;
}

/** Continues initialHash over bytes, four at a time. Throws unless bytes.length is a multiple of 4. */
export function computeByteChecksum(bytes: Uint8Array, initialHash: number): number {
  // The copy starts at offset 0 of its buffer, which a 32-bit view requires.
  const words = new Int32Array(bytes.slice().buffer);
  let hash = initialHash;
  for (let index = 0, { length } = words; index < length; index++) {
    hash = ((hash << 5) - hash + words[index]) | 0;
  }
  return hash;
}
