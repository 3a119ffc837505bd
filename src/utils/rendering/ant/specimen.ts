import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntModel, AntPartName, AntPlacement } from '../../../types/antModel';
import type { AntForm } from '../../../types/antSprite';
import type { Vector2 } from '../../../types/geometry';
import type { SpeciesId } from '../../../types/species';
import type { DrawingScope } from '../common/drawingScope';
import { createAntPainter, withModelSpace } from './antPainter';
import { getAntAnatomy } from './model/anatomy';
import { buildAntModel } from './model/antModel';
import { findPartAt } from './model/hitTest';
import { getSolidPolygon } from './model/outline';
import { fitModelInCircle } from './portrait';
import { createSolidPainter } from './solidPainter';

const HEADING = -Math.PI / 3;
const TAP_TOLERANCE_PT = 22;
/** The petiole is far smaller than a fingertip, so a tap this close to it selects it over its neighbors. */
const PETIOLE_TAP_RADIUS_PT = 13;
const PETIOLE_RING_RADIUS_PT = 17;

/** One ant seen from above, placed in a square whose coordinates are points. */
export interface Specimen {
  model: AntModel;
  placement: AntPlacement;
  sizePt: number;
}

export function createSpecimen(speciesId: SpeciesId, form: AntForm, sizePt: number): Specimen {
  const model = buildAntModel(getAntAnatomy(speciesId, form), {
    gaitPhase: 0.21,
    antennaSweep: [0.7, 0.45],
    mandibleOpening: 0.42,
    wingSpread: form === 'wingedQueen' ? 0.4 : null,
  });
  return { model, sizePt, placement: fitModelInCircle(model, sizePt, HEADING) };
}

function getPointsPerUnit({ model, placement }: Specimen): number {
  return placement.length / model.bodyLength;
}

/** Returns a point on the named part, on the ant's right side for a paired one. */
export function getPartAnchor(specimen: Specimen, partName: AntPartName): Vector2 {
  const { model, placement } = specimen;
  const namedParts = model.parts.filter(({ name }) => name === partName);
  const bodyParts = namedParts.filter(({ isBody }) => isBody);
  const candidates = bodyParts.length > 0 ? bodyParts : namedParts.filter(({ end }) => end[1] > 0);
  const { start, end } = candidates.reduce((largest, part) =>
    part.length * part.halfWidth > largest.length * largest.halfWidth ? part : largest,
  );
  const scale = getPointsPerUnit(specimen);
  const forward = ((start[0] + end[0]) / 2 - model.centerX) * scale;
  const rightward = ((start[1] + end[1]) / 2) * scale;
  const cos = Math.cos(placement.heading);
  const sin = Math.sin(placement.heading);
  return [placement.x + forward * cos - rightward * sin, placement.y + forward * sin + rightward * cos];
}

export function findTappedPartName(specimen: Specimen, [x, y]: Vector2): AntPartName | null {
  const { model, placement } = specimen;
  const [petioleX, petioleY] = getPartAnchor(specimen, 'petiole');
  if (Math.hypot(x - petioleX, y - petioleY) < PETIOLE_TAP_RADIUS_PT) return 'petiole';
  const scale = getPointsPerUnit(specimen);
  const offsetX = (x - placement.x) / scale;
  const offsetY = (y - placement.y) / scale;
  const cos = Math.cos(placement.heading);
  const sin = Math.sin(placement.heading);
  const modelPoint: Vector2 = [model.centerX + offsetX * cos + offsetY * sin, offsetY * cos - offsetX * sin];
  return findPartAt(model, modelPoint, TAP_TOLERANCE_PT / scale)?.name ?? null;
}

export function drawSpecimen(scope: DrawingScope, canvas: SkCanvas, specimen: Specimen, pixelRatio: number): void {
  const { model, placement } = specimen;
  const style = { pixelsPerUnit: getPointsPerUnit(specimen) * pixelRatio, exposure: 1.12, shadowOpacity: 0.34 };
  createAntPainter(scope, model, style).drawAnt(canvas, model, placement);
}

/** Draws the named part again, brighter and in a glow, over the specimen. */
export function drawPartHighlight(
  scope: DrawingScope,
  canvas: SkCanvas,
  specimen: Specimen,
  partName: AntPartName,
  pixelRatio: number,
): void {
  const { model, placement } = specimen;
  const parts = model.parts.filter(({ name }) => name === partName);
  const outlines = parts.map((part) => scope.createPolygon(getSolidPolygon(part)));
  const glowPaints = [
    scope.createPaint('#FFB030', { strokeWidth: 3.4, blur: 1.3 }),
    scope.createPaint('#FFF6DC', { strokeWidth: 1.1 }),
  ];
  const painter = createSolidPainter(scope, {
    pixelsPerUnit: getPointsPerUnit(specimen) * pixelRatio,
    exposure: 1.7,
    hairDensity: model.hairDensity,
  });
  withModelSpace(canvas, model, placement, () => {
    for (const paint of glowPaints) for (const outline of outlines) canvas.drawPath(outline, paint);
    painter.drawSolids(canvas, parts, { angle: placement.heading, flip: 1 });
  });
  if (partName !== 'petiole') return;
  const [x, y] = getPartAnchor(specimen, partName);
  canvas.drawCircle(
    x,
    y,
    PETIOLE_RING_RADIUS_PT,
    scope.createPaint('#14100C', { strokeWidth: 3, alpha: 0.4, blur: 1 }),
  );
  canvas.drawCircle(x, y, PETIOLE_RING_RADIUS_PT, scope.createPaint('#FFC968', { strokeWidth: 1.6 }));
}
