import type { AntAnatomy, AntModel, AntPose } from '../../../../types/antModel';
import { buildAbdomen, getWaistLength } from './abdomen';
import { buildAntenna } from './antenna';
import { buildHead, getHeadPoint } from './head';
import { buildLegs, STEP_LENGTH } from './legs';
import { createRig, projectPoint } from './rig';
import { buildThorax, buildWings } from './thorax';

const STANDING_POSE: AntPose = {
  view: 'top',
  gaitPhase: null,
  antennaSweep: [0, 0],
  mandibleOpening: 0.36,
  posture: 'alive',
  wingSpread: null,
};

/** The fraction of the head's length between the thorax and the mandibles' hinges. */
const EXPOSED_HEAD_FRACTION = 0.82;

/** Poses one 3D skeleton and projects it to the view. The parts have the same order in every pose of a view. */
export function buildAntModel(anatomy: AntAnatomy, poseOverrides: Partial<AntPose> = {}): AntModel {
  const rig = createRig(anatomy, { ...STANDING_POSE, ...poseOverrides });
  const { head, mandible, thorax, gaster, leg, cuticle } = anatomy;
  const body = [...buildAbdomen(rig), ...buildThorax(rig), ...buildHead(rig)];
  const parts = rig.isSideView
    ? [buildLegs(rig, -1), buildAntenna(rig, -1), body, buildLegs(rig, 1), buildAntenna(rig, 1)]
    : [buildLegs(rig, -1), buildLegs(rig, 1), body, buildAntenna(rig, -1), buildAntenna(rig, 1)];
  const frontLength = thorax.length / 2 + head.length * EXPOSED_HEAD_FRACTION + mandible.length;
  const rearLength = thorax.length / 2 + getWaistLength(anatomy) + gaster.length;
  return {
    view: rig.pose.view,
    parts: parts.flat(),
    wings: buildWings(rig),
    loadAnchor: projectPoint(rig, getHeadPoint(rig, 1 + (mandible.length * 0.56) / head.length)),
    bodyLength: frontLength + rearLength,
    centerX: (frontLength - rearLength) / 2,
    strideLength: 2 * STEP_LENGTH * leg.scale,
    hairDensity: cuticle.hairDensity,
  };
}
