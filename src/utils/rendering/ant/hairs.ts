import type { Solid } from '../../../types/antModel';
import type { Vector2 } from '../../../types/geometry';
import type { PaintOptions } from '../common/drawingScope';
import { createArtRandom } from '../common/random';
import { interpolateProfile } from './model/outline';

const MIN_PUBESCENCE_PIXELS_PER_UNIT = 2.5;
const MAX_PUBESCENCE_COUNT = 700;

/** A path in the solid's own space, and its paint. */
export interface DetailLayer extends PaintOptions {
  svg: string;
  color: string;
}

export interface HairStyle {
  pixelsPerUnit: number;
  hairDensity?: number;
  hairColor?: string;
}

/** Writes whole thousandths, which keeps the path data of a thousand hairs short and quick to build. */
function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 1000)}e-3 ${Math.round(y * 1000)}e-3`;
}

/** Returns SVG path data for a tapered hair from root to root + tipOffset. */
export function formatHair([x, y]: Vector2, [offsetX, offsetY]: Vector2, width: number, bend = 0): string {
  const length = Math.hypot(offsetX, offsetY) || 1;
  const normalX = ((-offsetY / length) * width) / 2;
  const normalY = ((offsetX / length) * width) / 2;
  const controlX = x + offsetX * 0.5 - offsetY * bend;
  const controlY = y + offsetY * 0.5 + offsetX * bend;
  return (
    `M${formatPoint(x + normalX, y + normalY)}` +
    `Q${formatPoint(controlX + normalX, controlY + normalY)} ${formatPoint(x + offsetX, y + offsetY)}` +
    `Q${formatPoint(controlX - normalX, controlY - normalY)} ${formatPoint(x - normalX, y - normalY)}Z`
  );
}

/** along runs from 0 to 1, and across from -1 to 1 between the edges. */
function getSurfacePoint({ outline, length, halfWidth }: Solid, along: number, across: number): Vector2 {
  const { center, halfSpan } = interpolateProfile(outline, along);
  return [along * length, (center + halfSpan * across) * halfWidth];
}

function formatPubescence(solid: Solid, random: () => number): string {
  const { length, halfWidth, silk = 0, hairLean = -1 } = solid;
  const count = Math.min(MAX_PUBESCENCE_COUNT, length * halfWidth * 3.2 * silk);
  let svg = '';
  for (let index = 0; index < count; index++) {
    const along = 0.06 + random() * 0.88;
    const across = Math.sin((random() - 0.5) * 2.5);
    const tipOffset: Vector2 = [
      hairLean * (0.8 + random() * 0.7),
      across * (0.5 - along) * hairLean * 1.2 + (random() - 0.5) * 0.3,
    ];
    svg += formatHair(getSurfacePoint(solid, along, across), tipOffset, 0.085);
  }
  return svg;
}

function formatErectHairs(solid: Solid, random: () => number, density: number, width: number): string {
  const { hairCount = 0, hairLean = -1, hasHairRows, sutures, sutureBows } = solid;
  let svg = '';
  for (let index = 0; index < hairCount * density * 1.5; index++) {
    const across = Math.sin((random() - 0.5) * 3.3);
    // Four hairs in six stand in rows along the sutures.
    const rowIndex = index % 6;
    const along =
      hasHairRows && sutures && sutureBows && rowIndex < sutures.length
        ? sutures[rowIndex] - sutureBows[rowIndex] * Math.sqrt(1 - across * across) * 0.8 + 0.035
        : 0.02 + random() * 0.95;
    const size = (1.3 + random() * 1.5) * (hasHairRows ? 1.35 - along * 0.6 : 0.85);
    const tipOffset: Vector2 = [
      (hairLean * 0.6 + (along - 0.5) * 0.8) * size,
      (across * 0.85 + (random() - 0.5) * 0.35) * size,
    ];
    svg += formatHair(getSurfacePoint(solid, along, across), tipOffset, width, 0.12 * across * hairLean);
  }
  return svg;
}

function formatBristles(solid: Solid, random: () => number, width: number): string {
  const { bristleCount = 0 } = solid;
  let svg = '';
  for (let index = 0; index < bristleCount; index++) {
    const side = index % 2 === 0 ? -1 : 1;
    const along = bristleCount < 4 ? 0.8 : 0.15 + random() * 0.82;
    const size = 0.7 + random() * 0.6;
    svg += formatHair(getSurfacePoint(solid, along, side * 0.8), [size, side * size * 0.6], width);
  }
  return svg;
}

function formatClypeus({ length, halfWidth }: Solid): string {
  const formatUnitPoint = (x: number, y: number): string => formatPoint(x * length, y * halfWidth);
  return (
    `M${formatUnitPoint(0.9, -0.56)}C${formatUnitPoint(0.8, -0.45)} ${formatUnitPoint(0.77, -0.25)} ${formatUnitPoint(0.765, 0)}` +
    `C${formatUnitPoint(0.77, 0.25)} ${formatUnitPoint(0.8, 0.45)} ${formatUnitPoint(0.9, 0.56)}`
  );
}

/** Returns the hairs, spur, claws and face groove of solid. The same seed gives the same hairs. */
export function getDetailLayers(solid: Solid, seed: number, style: HairStyle): DetailLayer[] {
  const { pixelsPerUnit, hairDensity = 1, hairColor = '#BC965C' } = style;
  const { length, silk = 0 } = solid;
  const random = createArtRandom(seed);
  const width = Math.max(0.13, 0.42 / pixelsPerUnit);
  const layers: DetailLayer[] = [];
  if (solid.isBody && silk > 0.2 && pixelsPerUnit > MIN_PUBESCENCE_PIXELS_PER_UNIT) {
    layers.push({ svg: formatPubescence(solid, random), color: '#D8B888', alpha: 0.16 });
  }
  const hairs = formatErectHairs(solid, random, hairDensity, width) + formatBristles(solid, random, width);
  if (hairs !== '') layers.push({ svg: hairs, color: hairColor, alpha: 0.7 });
  if (solid.hasSpur) layers.push({ svg: formatHair([length - 1, -0.6], [3, -1.1], 0.34, 0.1), color: '#94602C' });
  if (solid.hasClaws) {
    const claws = [-1, 1].map((side) => formatHair([length - 0.4, side * 0.15], [1.5, side * 0.8], 0.36, side * 0.3));
    layers.push({ svg: claws.join(''), color: solid.color });
  }
  if (solid.hasClypeus) layers.push({ svg: formatClypeus(solid), color: '#1A0A04', alpha: 0.33, strokeWidth: 0.26 });
  return layers;
}
