import { lerp } from '../../src/utils/math';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { DESK_TILE, WALL_TILE } from '../../src/utils/rendering/lodge/artLayout';
import { type Painter, scaleColor } from './painter';

const WALL_PLANK_COUNT = 6;
/** The desk's boards widen towards the viewer. */
const DESK_JOINT_RATIOS = [0, 0.11, 0.245, 0.4, 0.575, 0.775, 1];

export function drawWallTile({ drawBox, createWoodShader, createVerticalGradient }: Painter): void {
  const random = createArtRandom(2);
  const height = WALL_TILE.height / WALL_PLANK_COUNT;
  const roundingColors = ['#080402f0', '#ffe0b024', '#00000000', '#08040250', '#080402e0'];
  for (let index = 0; index < WALL_PLANK_COUNT; index++) {
    const y = WALL_TILE.y + index * height;
    const gain = lerp(0.84, 1.12, random());
    drawBox(
      WALL_TILE.x,
      y,
      WALL_TILE.width,
      height,
      0,
      createWoodShader(scaleColor('#4a2e1a', gain), scaleColor('#96683c', gain), index),
    );
    drawBox(
      WALL_TILE.x,
      y,
      WALL_TILE.width,
      height,
      0,
      createVerticalGradient(y, y + height, roundingColors, [0.01, 0.08, 0.4, 0.86, 1]),
    );
  }
}

export function drawDeskTile({ drawBox, createWoodShader }: Painter): void {
  const { x, width, height } = DESK_TILE;
  DESK_JOINT_RATIOS.slice(0, -1).forEach((ratio, index) => {
    const y = ratio * height;
    drawBox(x, y, width, height - y, 0, createWoodShader('#5c3418', '#b47840', 20 + index));
    drawBox(x, y, width, 0.7, 0, '#1c0e06b0');
    drawBox(x, y + 0.7, width, 0.45, 0, '#ffd8a030');
  });
}
