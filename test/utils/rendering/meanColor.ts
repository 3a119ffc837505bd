/** Returns the mean of each channel (0 to 255) over RGBA pixels. */
export function getMeanColor(pixels: Uint8Array): { red: number; green: number; blue: number; alpha: number } {
  const [red, green, blue, alpha] = [0, 1, 2, 3].map(
    (channel) =>
      pixels.reduce((sum, value, index) => (index % 4 === channel ? sum + value : sum), 0) / (pixels.length / 4),
  );
  return { red, green, blue, alpha };
}
