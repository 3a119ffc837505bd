import type { LodgeLayout, LodgeLayoutId } from '../../src/types/lodge';
import type { Painter } from './painter';
import { drawPropShadows } from './propImages';
import { drawNotebook, drawUprightBooks } from './props/books';
import { drawSpecimenDish } from './props/equipment';
import { drawAntPicture, drawFern, drawLeafPicture } from './props/ornaments';
import { drawWindowFrame } from './windowFrame';

type FurnitureDrawings = Record<keyof LodgeLayout['furnitureRects'], (painter: Painter, layout: LodgeLayout) => void>;

/** y is the line on which objects stand. */
function drawShelf(painter: Painter, x: number, y: number, width: number): void {
  const { drawPath, drawBox, createVerticalGradient, createHorizontalGradient, createWoodShader } = painter;
  drawBox(x + 3, y + 7, width - 6, 11, 0, '#000000b0', { blur: 4 });
  for (const bracketX of [x + 24, x + width - 30]) {
    drawPath(
      `M${bracketX} ${y + 7}h6v17q0 6 -3 9q-3 -3 -3 -9Z`,
      createHorizontalGradient(bracketX, bracketX + 6, ['#5c3a1c', '#1c1008']),
    );
  }
  drawPath(
    `M${x + 4} ${y - 4.4}h${width - 8}l4 7h${-width}Z`,
    createVerticalGradient(y - 4.4, y + 2.6, ['#5c4028', '#b08858']),
  );
  drawBox(x, y + 2.6, width, 6.8, 1, createWoodShader('#2c180c', '#6c4422', 12));
  drawBox(x, y + 2.5, width, 0.55, 0, '#ffe0b080');
}

/** Draws an object that stands on a shelf, with its contact shadow. */
function drawOrnament(
  painter: Painter,
  x: number,
  y: number,
  scale: number,
  baseRadius: number,
  draw: (painter: Painter) => void,
): void {
  painter.withPlacement({ x, y, scale }, () => {
    painter.drawOval(0, -0.5, baseRadius, 2, '#050201f0', { blur: 1.4 });
    draw(painter);
  });
}

function drawPowerCable({ drawPath }: Painter): void {
  drawPath('M318 424q16 -2 22 -14t20 -12', '#0c0908', { strokeWidth: 1.8 });
}

export const FURNITURE_DRAWINGS: Record<LodgeLayoutId, FurnitureDrawings> = {
  tall: {
    window: (painter, layout) => drawWindowFrame(painter, layout.windowRect),
    shelves: (painter, layout) => {
      drawShelf(painter, -136, -28, 572);
      drawOrnament(painter, -82, -27, 0.9, 13, () => drawFern(painter, 54));
      drawOrnament(painter, 386, -27, 1, 40, drawUprightBooks);
      drawPropShadows(painter, layout, 'shelves');
    },
    desk: (painter, layout) => {
      drawPowerCable(painter);
      painter.withPlacement({ x: 136, y: 512, scale: 0.86 }, () => drawNotebook(painter));
      drawPropShadows(painter, layout, 'desk');
      painter.withPlacement({ x: 151, y: 464, scale: 0.91 }, () => drawSpecimenDish(painter));
    },
  },
  wide: {
    window: (painter, layout) => {
      drawWindowFrame(painter, layout.windowRect);
      drawShelf(painter, -250, 252, 230);
      drawOrnament(painter, -184, 253, 0.9, 13, () => drawFern(painter, 58));
    },
    shelves: (painter, layout) => {
      painter.withPlacement({ x: 376, y: 34 }, () => drawAntPicture(painter));
      painter.withPlacement({ x: 438, y: 27, scale: 0.78 }, () => drawLeafPicture(painter));
      drawShelf(painter, 328, 142, 226);
      drawShelf(painter, 328, 264, 226);
      drawOrnament(painter, 499, 143, 1.1, 40, drawUprightBooks);
      drawOrnament(painter, 525, 265, 0.86, 13, () => drawFern(painter, 36));
      drawPropShadows(painter, layout, 'shelves');
    },
    desk: (painter, layout) => {
      drawPowerCable(painter);
      painter.withPlacement({ x: 160, y: 474, scale: 1.1 }, () => drawNotebook(painter));
      drawPropShadows(painter, layout, 'desk');
      painter.withPlacement({ x: 36, y: 460, scale: 1.1 }, () => drawSpecimenDish(painter));
    },
  },
};
