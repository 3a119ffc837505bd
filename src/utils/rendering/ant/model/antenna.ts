import type { AntAnatomy, AntPart, Vector3 } from '../../../../types/antModel';
import { getHeadPoint } from './head';
import { createPart, type Rig } from './rig';
import { OUTLINES } from './shapes';
import { addScaled, getDirection } from './vector';

/** The length of the funiculus (the jointed half) relative to the scape. */
const FUNICULUS_LENGTH_RATIO = 1.38;

interface AntennaDirections {
  scape: Vector3;
  /** fraction runs from 0 at the elbow to 1 at the tip. */
  getFuniculusDirection(fraction: number): Vector3;
}

function getAntennaDirections({ pose, isSideView }: Rig, side: number): AntennaDirections {
  const sweep = pose.antennaSweep[side > 0 ? 1 : 0];
  if (pose.posture === 'pupa') {
    return {
      scape: getDirection(140, -18, side),
      getFuniculusDirection: (fraction) => getDirection(180, -42 + fraction * 40, side),
    };
  }
  if (pose.posture === 'dead') {
    return {
      scape: getDirection(35, -5 + side * 18, side),
      getFuniculusDirection: (fraction) => getDirection(10, -80 - fraction * 75, side),
    };
  }
  if (isSideView) {
    return {
      scape: getDirection(44, 44 - side * 11 + sweep * 20, side),
      getFuniculusDirection: (fraction) => getDirection(22, -8 - side * 12 + sweep * 18 - fraction * 38, side),
    };
  }
  return {
    scape: getDirection(62 + sweep * 22, 22, side),
    getFuniculusDirection: (fraction) => getDirection(2 + sweep * 24 + fraction * 8 + fraction ** 2 * 16, -14, side),
  };
}

function getSegmentSizes({
  scapeLength,
  segmentCount,
  clubSegmentCount,
}: AntAnatomy['antenna']): { length: number; halfWidth: number }[] {
  const sizes = Array.from({ length: segmentCount }, (_, index) => {
    const isLast = index === segmentCount - 1;
    if (index >= segmentCount - clubSegmentCount) return { weight: isLast ? 3.5 : 2.5, halfWidth: 1.36 };
    return { weight: index === 0 || isLast ? 1.55 : 1, halfWidth: 0.64 + (0.24 * index) / (segmentCount - 1) };
  });
  const unitLength = (scapeLength * FUNICULUS_LENGTH_RATIO) / sizes.reduce((sum, { weight }) => sum + weight, 0);
  return sizes.map(({ weight, halfWidth }) => ({ length: weight * unitLength, halfWidth }));
}

export function buildAntenna(rig: Rig, side: number): AntPart[] {
  const { antenna, cuticle, head } = rig.anatomy;
  const directions = getAntennaDirections(rig, side);
  const socket = getHeadPoint(rig, 0.72, side * 0.29, 0.72);
  const elbow = addScaled(socket, directions.scape, antenna.scapeLength);
  const shared = {
    color: antenna.color,
    isLimb: true,
    flip: side,
    translucency: 1,
    silk: cuticle.silk * 0.3,
    gloss: Math.min(cuticle.gloss, 0.65),
    exposure: rig.isSideView && side < 0 ? 0.6 : 1,
  };
  const parts: AntPart[] = [];
  let start = elbow;
  getSegmentSizes(antenna).forEach(({ length, halfWidth }, index) => {
    const isLast = index === antenna.segmentCount - 1;
    const end = addScaled(start, directions.getFuniculusDirection(index / (antenna.segmentCount - 1)), length);
    parts.push(
      createPart(rig, 'antenna', {
        ...shared,
        outline: isLast ? OUTLINES.ellipse : OUTLINES.segment,
        start,
        end,
        halfWidth,
        overlap: isLast ? 0.5 : 0.25,
        amberEnds: [index === 0 ? 0.9 : 0.22, 0],
        bristleCount: 2,
      }),
    );
    start = end;
  });
  const scape = createPart(rig, 'antenna', {
    ...shared,
    outline: OUTLINES.scape,
    start: socket,
    end: elbow,
    halfWidth: 0.92,
    overlap: 0.4,
    amberEnds: [0.35, 0.3],
    bristleCount: 10,
    castsShadow: true,
  });
  const ballJoint = createPart(rig, 'antenna', {
    ...shared,
    outline: OUTLINES.ellipse,
    start: socket,
    end: addScaled(socket, directions.scape, 0.3),
    halfWidth: 0.72,
    color: head.color,
    overlap: 0.6,
    exposure: 0.55,
    gloss: 0.3,
    isLimb: rig.isSideView,
  });
  return [...parts, scape, ballJoint];
}
