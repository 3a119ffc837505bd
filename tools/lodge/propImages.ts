import type { LodgeLayout, LodgeProp, LodgePropId } from '../../src/types/lodge';
import { mixHexColors } from '../../src/utils/rendering/common/color';
import { FARM_WIDTH_MM } from '../../src/utils/simulation/farm/farmGeometry';
import type { Painter } from './painter';
import { drawBookStack } from './props/books';
import { drawComputer, drawLoudspeaker, drawRadio } from './props/electronics';
import { drawFoodJar, drawLamp, drawSprayBottle } from './props/equipment';

/** The base is the part that touches the shelf or the desk. */
const PROP_ART: Record<LodgePropId, { draw(painter: Painter): void; baseX: number; baseRadius: number }> = {
  computer: { draw: drawComputer, baseX: 0, baseRadius: 38 },
  foodJar: { draw: drawFoodJar, baseX: 0, baseRadius: 23 },
  books: { draw: drawBookStack, baseX: 0, baseRadius: 46 },
  lamp: { draw: drawLamp, baseX: 15, baseRadius: 22 },
  sprayBottle: { draw: drawSprayBottle, baseX: 0, baseRadius: 19 },
  radio: { draw: drawRadio, baseX: 0, baseRadius: 34 },
  loudspeaker: { draw: drawLoudspeaker, baseX: 2, baseRadius: 17 },
};

const FULL_SHADE_DISTANCE_MM = 380;

/** Draws prop in millimeters, darker on the side that faces away from the farm's light. */
export function drawShadedProp(painter: Painter, prop: LodgeProp): void {
  const { draw, baseRadius } = PROP_ART[prop.id];
  const offsetMm = prop.x - FARM_WIDTH_MM / 2;
  const shade = Math.min(1, Math.abs(offsetMm) / FULL_SHADE_DISTANCE_MM);
  const farSideX = Math.sign(offsetMm) * baseRadius * 1.2;
  const sideColors = [mixHexColors('#ffffff', '#f8dcb4', shade), mixHexColors('#fcf8f0', '#706458', shade)];
  painter.withPlacement(prop, () => {
    draw(painter);
    for (const gradient of [
      painter.createVerticalGradient(-66, 2, ['#ffffff', '#ece4d8']),
      painter.createHorizontalGradient(-farSideX, farSideX, sideColors),
    ]) {
      painter.drawBox(-90, -120, 180, 130, 0, gradient, { blendMode: 'Modulate' });
    }
  });
}

/** Draws the shadows of the props on the desk, or of those on the shelves. */
export function drawPropShadows(painter: Painter, layout: LodgeLayout, surface: 'desk' | 'shelves'): void {
  const isDesk = surface === 'desk';
  for (const prop of layout.props.filter(({ y }) => y > layout.deskY === isDesk)) {
    const { baseX, baseRadius } = PROP_ART[prop.id];
    const castX = (prop.x - FARM_WIDTH_MM / 2) * 0.07;
    painter.withPlacement(prop, () => {
      if (isDesk) {
        const castShadow = `M${baseX - baseRadius} -3h${baseRadius * 2}l${castX} 20h${-baseRadius * 2}Z`;
        painter.drawPath(castShadow, painter.createVerticalGradient(-3, 19, ['#080402b0', '#08040200']), { blur: 2.6 });
      } else {
        painter.drawBox(-baseRadius, -44, baseRadius * 2, 42, 12, '#00000050', { blur: 6 });
      }
      painter.drawOval(baseX, -0.5, baseRadius + 1, isDesk ? 3.6 : 2, '#050201f0', { blur: 1.4 });
    });
  }
}
