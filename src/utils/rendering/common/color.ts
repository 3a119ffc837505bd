import { lerp } from './math';

/** Returns the red, green and blue channels (0 to 1) of a #RRGGBB or #RRGGBBAA color. */
export function parseHexColor(hex: string): [red: number, green: number, blue: number] {
  const value = parseInt(hex.slice(1, 7), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

/** Returns the #RRGGBB color at fraction (0 to 1) of the way from startHex to endHex. */
export function mixHexColors(startHex: string, endHex: string, fraction: number): string {
  const [startRed, startGreen, startBlue] = parseHexColor(startHex);
  const [endRed, endGreen, endBlue] = parseHexColor(endHex);
  const mixChannel = (start: number, end: number): string =>
    Math.round(lerp(start, end, fraction) * 255)
      .toString(16)
      .padStart(2, '0');
  return `#${mixChannel(startRed, endRed)}${mixChannel(startGreen, endGreen)}${mixChannel(startBlue, endBlue)}`;
}
