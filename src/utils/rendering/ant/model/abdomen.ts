import type { AntAnatomy, AntPart, Vector3 } from '../../../../types/antModel';
import { TAU } from '../../../math';
import { addPlateSteps } from './outline';
import { createPart, type Rig } from './rig';
import { OUTLINES } from './shapes';
import { addScaled, getDirection } from './vector';

const STING_COLOR = '#8A4A1C';
const GASTER_SWAY_DEGREES = 2.5;

export function getWaistLength({ petiole }: AntAnatomy): number {
  return petiole.nodeCount === 1 ? 4.6 : 8 + petiole.halfWidth * 0.7;
}

function getGasterPitch({ anatomy, pose, isSideView }: Rig): number {
  if (pose.posture === 'pupa') return -24;
  if (pose.posture === 'dead') return -58;
  if (!isSideView) return 0;
  return anatomy.isQueen ? -5 : -13;
}

function buildGaster(rig: Rig, waistEnd: Vector3): AntPart[] {
  const { anatomy, pose, isSideView } = rig;
  const { length, halfWidth, color, patch, sutures, margin, hasSting } = anatomy.gaster;
  const sway = Math.sin((pose.gaitPhase ?? 0) * TAU) * GASTER_SWAY_DEGREES;
  const direction = getDirection(180 + sway, getGasterPitch(rig));
  const lift = isSideView && pose.posture === 'alive' ? 2.5 : 0;
  const base = addScaled(addScaled(waistEnd, direction, -0.8), [0, 0, lift]);
  const tip = addScaled(base, direction, length);
  const gaster = createPart(rig, 'gaster', {
    outline: addPlateSteps(OUTLINES.gaster, sutures),
    start: tip,
    end: base,
    halfWidth: halfWidth * (isSideView ? 0.9 : 1),
    color,
    patch,
    sutures,
    margin,
    isBody: true,
    sutureBows: [0.08, 0.08, 0.07, 0.05],
    sutureDepth: 0.13,
    hairCount: 64,
    hasHairRows: true,
    depth: 0.92,
  });
  if (!hasSting) return [gaster];
  const sting = createPart(rig, 'gaster', {
    outline: OUTLINES.spine,
    start: addScaled(tip, direction, -1.5),
    end: addScaled(tip, direction, 4.6),
    halfWidth: 0.75,
    color: STING_COLOR,
  });
  return [sting, gaster];
}

function buildPetioleNodes(rig: Rig, waistStart: Vector3, waistDirection: Vector3): AntPart[] {
  const { nodeCount, halfWidth, color } = rig.anatomy.petiole;
  const waistLength = getWaistLength(rig.anatomy);
  const isScale = nodeCount === 1;
  const nodes = isScale
    ? [{ position: 0.48, length: 3.5, widthFactor: 1, height: halfWidth * 1.3 + 2 }]
    : [
        { position: 0.78, length: waistLength * 0.45, widthFactor: 1.08, height: 4 },
        { position: 0.32, length: waistLength * 0.43, widthFactor: 0.86, height: 5 },
      ];
  const shared = { color, isBody: true, hairCount: 7, translucency: 1 };
  return nodes.map(({ position, length, widthFactor, height }) => {
    const center = addScaled(waistStart, waistDirection, waistLength * position);
    if (rig.isSideView) {
      return createPart(rig, 'petiole', {
        ...shared,
        outline: OUTLINES.node,
        start: addScaled(center, [0, 0, -2.4]),
        end: addScaled(center, [0.6, 0, height]),
        halfWidth: length / 2,
      });
    }
    return createPart(rig, 'petiole', {
      ...shared,
      outline: isScale ? OUTLINES.ellipse : OUTLINES.node,
      start: addScaled(center, waistDirection, length / 2),
      end: addScaled(center, waistDirection, -length / 2),
      halfWidth: halfWidth * widthFactor,
      depth: isScale ? 0.55 : 0.9,
    });
  });
}

/** Returns the petiole and the gaster. */
export function buildAbdomen(rig: Rig): AntPart[] {
  const { thorax, petiole } = rig.anatomy;
  const waistStart: Vector3 = [-thorax.length / 2, 0, rig.height - thorax.halfWidth * 0.45];
  const waistDirection = getDirection(180, rig.pose.posture === 'alive' ? 0 : -20);
  const waistEnd = addScaled(waistStart, waistDirection, getWaistLength(rig.anatomy));
  const stalk = createPart(rig, 'petiole', {
    outline: OUTLINES.ellipse,
    start: waistEnd,
    end: waistStart,
    halfWidth: Math.max(1.8, petiole.halfWidth * 0.45),
    color: petiole.color,
    overlap: 2.5,
    exposure: 0.8,
    amberEnds: [0.6, 0.6],
  });
  return [stalk, ...buildGaster(rig, waistEnd), ...buildPetioleNodes(rig, waistStart, waistDirection)];
}
