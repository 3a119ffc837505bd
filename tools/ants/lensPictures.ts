import type { Graphics } from '../../src/types/graphics';
import type { Rectangle } from '../../src/types/scene';
import { formatHair } from '../../src/utils/rendering/ant/hairs';
import {
  BRUSH_TIP,
  DISH,
  LENS_GLASS,
  LENS_GLASS_BOUNDS,
  LENS_PICTURE_BOUNDS,
} from '../../src/utils/rendering/ant/lensGeometry';
import type { Placement } from '../../src/utils/rendering/common/canvas';
import type { PaintOptions } from '../../src/utils/rendering/common/drawingScope';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { writeImageAsset } from '../assetFiles';
import { type ArtContext, type Artwork, drawAt, drawSvgPath, renderArtwork } from './artwork';
import { drawSoilGrains } from './soilGrains';

const PIXELS_PER_UNIT = 2.5;
const DESK_BOUNDS = { x: 0, y: 0, width: 560, height: 700 };
const BRASS_RING_COLORS = [
  '#8A5E22',
  '#E6BC68',
  '#6A4416',
  '#3E270C',
  '#9A6C2A',
  '#FFF0BC',
  '#D8A850',
  '#6E4818',
  '#8A5E22',
];
const BRASS_CYLINDER_COLORS = ['#4A2E0E', '#D6A650', '#FFF2C4', '#B8863A', '#5A3A12', '#8E6426', '#2E1C08'];
const BRASS_SHADOW_COLOR = '#2E1C08';
const DISH_WALL_WIDTH = 15;
const DISH_GRID_PITCH = 9;

const DISH_WALL_LINES = [
  { inset: 0, strokeWidth: 1.35, color: '#E8FFF6A8' },
  { inset: 2.4, strokeWidth: 1.5, color: '#0A141070' },
  { inset: 4.8, strokeWidth: 0.9, color: '#FFFFFF78' },
  { inset: 13.8, strokeWidth: 1.8, color: '#0A141060' },
  { inset: 15.3, strokeWidth: 1.05, color: '#FFFFFF90' },
];
const DISH_GLINTS = [
  { startDegrees: 146, sweepDegrees: 20, inset: 2 },
  { startDegrees: 170, sweepDegrees: 3, inset: 2 },
  { startDegrees: 48, sweepDegrees: 26, inset: 10 },
];
const HANDLE_COLLARS = [
  { x: 164, width: 12, halfHeight: 13 },
  { x: 175, width: 18, halfHeight: 6.5 },
  { x: 181, width: 6, halfHeight: 9.5 },
  { x: 192, width: 18, halfHeight: 12 },
  { x: 208, width: 4, halfHeight: 13.4 },
];
const RIM_LINES = [
  { offset: -0.6, strokeWidth: 0.9, color: '#1E1206' },
  { offset: 3.2, strokeWidth: 0.6, color: '#2E1C08B0' },
  { offset: 4, strokeWidth: 0.6, color: '#FFF2C480' },
  { offset: 9, strokeWidth: 0.7, color: '#2E1C08B0' },
  { offset: 13.2, strokeWidth: 0.8, color: '#1E1206' },
];

function drawCircle(
  context: ArtContext,
  radius: number,
  fill: Parameters<ArtContext['createPaint']>[0],
  options?: PaintOptions,
): void {
  context.canvas.drawCircle(0, 0, radius, context.createPaint(fill, options));
}

function drawArc(
  context: ArtContext,
  radius: number,
  startDegrees: number,
  sweepDegrees: number,
  color: string,
  options: PaintOptions,
): void {
  const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  context.canvas.drawArc(oval, startDegrees, sweepDegrees, false, context.createPaint(color, options));
}

function drawDesk(context: ArtContext): void {
  const { width, height } = DESK_BOUNDS;
  const random = createArtRandom(3);
  context.canvas.drawPaint(context.createPaint('#3C2616'));
  for (let index = 0; index < 1300; index++) {
    const x = random() * (width + 80) - 40;
    const top = random() * (height + 200) - 300;
    const points = Array.from({ length: 30 }, (_, step) => {
      const y = top + step * 14;
      return `${x + 7 * Math.sin(y / 130 + x / 90) + 3 * Math.sin(y / 47 + x / 31)} ${y}`;
    });
    const options = { strokeWidth: 0.3 + random() ** 3 * 2, alpha: 0.06 + random() * 0.16 };
    drawSvgPath(context, `M${points.join('L')}`, index % 3 === 0 ? '#7A5230' : '#1A0E06', options);
  }
  const lampLight = context.createRadialGradient(
    [width * 0.42, height * 0.42],
    height * 0.62,
    ['#F2B45A22', '#14100C30', '#14100CE0'],
    [0, 0.5, 1],
  );
  context.canvas.drawPaint(context.createPaint(lampLight));
}

function drawDishLiner(context: ArtContext, radius: number): void {
  drawCircle(
    context,
    radius,
    context.createRadialGradient(
      [-radius * 0.2, -radius * 0.25],
      radius * 1.25,
      ['#E8DBC0', '#DCCBAA', '#BCA884'],
      [0, 0.6, 1],
    ),
  );
  for (let index = -Math.floor(radius / DISH_GRID_PITCH); index * DISH_GRID_PITCH < radius; index++) {
    const offset = index * DISH_GRID_PITCH;
    const halfChord = Math.sqrt(radius ** 2 - offset ** 2);
    const lines = `M${offset} ${-halfChord}V${halfChord}M${-halfChord} ${offset}H${halfChord}`;
    drawSvgPath(context, lines, '#7A6238', { strokeWidth: 0.25, alpha: index % 5 === 0 ? 0.5 : 0.25 });
  }
}

function drawDish(context: ArtContext): void {
  const { radius } = DISH;
  drawAt(context, { x: 5, y: 9 }, () =>
    drawCircle(context, radius - 4, '#000000', { strokeWidth: 12, alpha: 0.5, blur: 5 }),
  );
  drawArc(context, radius + 8, 40, 70, '#F2B45A', { strokeWidth: 3, blur: 3, alpha: 0.45 });
  drawCircle(context, radius, '#CFE8DC14');
  drawDishLiner(context, radius - 30);
  const wallColors = [
    '#BFE0D41C',
    '#DCFFF060',
    '#9CC4B80C',
    '#D0F4E650',
    '#BFE0D414',
    '#FFFFFF80',
    '#BFE0D430',
    '#E8FFF650',
    '#BFE0D41C',
  ];
  drawCircle(context, radius - DISH_WALL_WIDTH / 2, context.createSweepGradient([0, 0], wallColors), {
    strokeWidth: DISH_WALL_WIDTH,
  });
  for (const { inset, strokeWidth, color } of DISH_WALL_LINES)
    drawCircle(context, radius - inset, color, { strokeWidth });
  for (const { startDegrees, sweepDegrees, inset } of DISH_GLINTS) {
    drawArc(context, radius - inset, startDegrees, sweepDegrees, '#FFF6DC', { strokeWidth: 7.5, blur: 3, alpha: 0.4 });
    drawArc(context, radius - inset, startDegrees, sweepDegrees, '#FFFFFF', {
      strokeWidth: 1.8,
      blur: 0.4,
      alpha: 0.95,
    });
  }
  const causticColors = ['#FFFFFF00', '#E8FFF648', '#FFFFFF08', '#E8FFF638', '#FFFFFF00'];
  drawCircle(context, radius - 22, context.createSweepGradient([0, 0], causticColors, [0, 0.125, 0.25, 0.375, 0.5]), {
    strokeWidth: 7,
    blur: 1.5,
  });
}

function drawBrush(context: ArtContext): void {
  const handle = 'M70 -5.2C110 -8 200 -6 320 -2.4Q323 0 320 2.4C200 6 110 8 70 5.2Z';
  const ferrule = 'M38 -4.2L72 -5.4L72 5.4L38 4.2Z';
  const tuft = 'M39 -4C28 -9.5 13 -6 0 0.6C13 6.4 28 9 39 4Z';
  const random = createArtRandom(5);
  context.canvas.scale(1, -1);
  drawAt(context, { x: 3, y: 5 }, () =>
    drawSvgPath(context, handle + ferrule + tuft, '#000000', { alpha: 0.6, blur: 3 }),
  );
  drawSvgPath(
    context,
    tuft,
    context.createLinearGradient([0, 0], [39, 0], ['#5A3418', '#B07A3C', '#D2A464', '#8A5A2A']),
  );
  for (let index = 0; index < 170; index++) {
    const across = random() * 2 - 1;
    const length = 27 + random() * 14;
    const hair = formatHair([39, across * 3.9], [-length, -across * (2.6 - (41 - length) * 0.2)], 0.36, -across * 0.2);
    const lightColor = across < 0.2 ? '#F6DCA4' : '#A06E36';
    drawSvgPath(context, hair, index % 2 === 0 ? lightColor : '#4A2A12', { alpha: 0.5 });
  }
  const lacquerColors = ['#26301A', '#6E8A50', '#CCDAB0', '#56703C', '#2C3A1E', '#141C0C'];
  drawSvgPath(
    context,
    handle,
    context.createLinearGradient([0, -7], [0, 7], lacquerColors, [0, 0.2, 0.3, 0.42, 0.75, 1]),
  );
  drawSvgPath(context, ferrule, context.createLinearGradient([0, -5.4], [0, 5.4], BRASS_CYLINDER_COLORS));
  drawSvgPath(context, 'M62 -4.8V4.8M66 -4.8V4.8', BRASS_SHADOW_COLOR, { strokeWidth: 0.8, alpha: 0.7 });
}

function drawMagnifierHandle(context: ArtContext): void {
  const grip = 'M206 -11C240 -13 300 -19 346 -17C366 -16 366 16 346 17C300 19 240 13 206 11Z';
  drawAt(context, { x: 14, y: 4 }, () => drawSvgPath(context, grip, '#000000', { alpha: 0.6, blur: 7 }));
  const woodColors = ['#120804', '#4A2412', '#B07C54', '#40200F', '#1E0E06', '#3A2010'];
  drawSvgPath(
    context,
    grip,
    context.createLinearGradient([0, 18], [0, -18], woodColors, [0, 0.2, 0.32, 0.46, 0.82, 1]),
  );
  for (const { x, width, halfHeight } of HANDLE_COLLARS) {
    const collar = { rect: { x, y: -halfHeight, width, height: 2 * halfHeight }, rx: 2.5, ry: 2.5 };
    context.canvas.drawRRect(
      collar,
      context.createPaint(context.createLinearGradient([0, halfHeight], [0, -halfHeight], BRASS_CYLINDER_COLORS)),
    );
    context.canvas.drawRRect(collar, context.createPaint(BRASS_SHADOW_COLOR, { strokeWidth: 0.5, alpha: 0.6 }));
  }
}

/** The glass is transparent except for its shading and reflections. */
function drawMagnifier(context: ArtContext): void {
  const { radius } = LENS_GLASS;
  drawAt(context, { x: 8, y: 17 }, () =>
    drawCircle(context, radius + 6, '#000000', { strokeWidth: 16, alpha: 0.5, blur: 7 }),
  );
  drawAt(context, { degrees: 52 }, drawMagnifierHandle);
  drawCircle(context, radius, '#000000', { blendMode: 'Clear' });
  const edgeColors = ['#3A281000', '#3A281010', '#5A482844', '#1E1408B0'];
  drawCircle(context, radius, context.createRadialGradient([4, 6], radius + 6, edgeColors, [0.68, 0.84, 0.94, 1]));
  drawCircle(context, radius - 3, '#6AB4C8', { strokeWidth: 2, blur: 1.4, alpha: 0.35 });
  drawSvgPath(context, 'M-146 -28A149 149 0 0 1 -22 -147A210 210 0 0 0 -146 -28Z', '#FFFFFF', {
    alpha: 0.62,
    blur: 1.4,
  });
  drawArc(context, radius - 8, 18, 48, '#FFFFFF', { strokeWidth: 2.4, blur: 1.4, alpha: 0.6 });
  const brass = context.createSweepGradient([0, 0], BRASS_RING_COLORS);
  drawCircle(context, radius + 6.5, brass, { strokeWidth: 13 });
  drawAt(context, { degrees: 180 }, () => drawCircle(context, radius + 1.2, brass, { strokeWidth: 3.6 }));
  for (let degrees = 0; degrees < 360; degrees += 1.2) {
    const knurl = `M${radius + 9.8} 0L${radius + 12.6} 0.8`;
    drawAt(context, { degrees }, () =>
      drawSvgPath(context, knurl, BRASS_SHADOW_COLOR, { strokeWidth: 0.9, alpha: 0.55 }),
    );
  }
  for (const { offset, strokeWidth, color } of RIM_LINES) drawCircle(context, radius + offset, color, { strokeWidth });
}

export function writeLensPictures(graphics: Graphics): void {
  function writePicture(name: string, bounds: Rectangle, placement: Placement, artwork: Artwork): void {
    const origin = { x: -bounds.x * PIXELS_PER_UNIT, y: -bounds.y * PIXELS_PER_UNIT, scale: PIXELS_PER_UNIT };
    const [widthPx, heightPx] = [bounds.width, bounds.height].map((size) => Math.round(size * PIXELS_PER_UNIT));
    const image = renderArtwork(graphics, widthPx, heightPx, origin, (context) => drawAt(context, placement, artwork));
    writeImageAsset(graphics, `ants/lens/${name}.webp`, image, 86);
  }

  const soilBounds = { ...LENS_GLASS_BOUNDS, x: 0, y: 0 };
  writePicture('desk', DESK_BOUNDS, {}, drawDesk);
  writePicture('dish', LENS_PICTURE_BOUNDS.dish, DISH, drawDish);
  writePicture('magnifier', LENS_PICTURE_BOUNDS.magnifier, LENS_GLASS, drawMagnifier);
  writePicture('brush', LENS_PICTURE_BOUNDS.brush, { ...BRUSH_TIP, degrees: 127, scale: 1.3 }, drawBrush);
  writePicture('soil', soilBounds, {}, (context) => {
    drawSoilGrains(context, soilBounds, ['#E2B678', '#EAC48A', '#D8A868', '#F0D09C', '#CE9C5C'], 5);
    const glow = context.createRadialGradient([150, 150], 190, ['#FFE6B490', '#F2C88840', '#6A3C1450'], [0, 0.6, 1]);
    context.canvas.drawPaint(context.createPaint(glow));
  });
}
