import { lerp } from '../../math';

/** Channels from 0 to 1. */
export type Rgb = [red: number, green: number, blue: number];

/** Parses #RRGGBB or #RRGGBBAA, and ignores the alpha. */
export function parseHexColor(hex: string): Rgb {
  const value = parseInt(hex.slice(1, 7), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

export function mixColors(start: Readonly<Rgb>, end: Readonly<Rgb>, fraction: number): Rgb {
  return [lerp(start[0], end[0], fraction), lerp(start[1], end[1], fraction), lerp(start[2], end[2], fraction)];
}

/** Returns two hexadecimal digits for a channel from 0 to 1. */
export function formatHexChannel(channel: number): string {
  return Math.round(channel * 255)
    .toString(16)
    .padStart(2, '0');
}

/** Returns the #RRGGBB color at fraction (0 to 1) of the way from startHex to endHex. */
export function mixHexColors(startHex: string, endHex: string, fraction: number): string {
  return `#${mixColors(parseHexColor(startHex), parseHexColor(endHex), fraction).map(formatHexChannel).join('')}`;
}
