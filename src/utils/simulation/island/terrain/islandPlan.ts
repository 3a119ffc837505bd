import type { RandomStream } from '../../../../types/simulation';
import type { IslandPlanId, IslandPoint } from '../../../../types/terrain';
import { clamp } from '../../../math';
import { nextChance, nextInRange, pickItem } from '../../random/randomStream';
import { normalizeVector, offsetPoint, turnDirection } from '../geometry';
import type { Disc } from './field';

export interface ArmNode extends Disc {
  direction: IslandPoint;
}

/** The island's skeleton: chains of discs that radiate from the lodge. The first arm ends in the dunes. */
export interface IslandPlan {
  id: IslandPlanId;
  /** Each arm runs from the lodge outwards. */
  arms: ArmNode[][];
  /** The radius of the open water in the wetland's centre, or 0 for scattered ponds only. */
  lakeRadiusM: number;
}

interface ArmTemplate {
  direction: IslandPoint;
  /** The tangent of the turn at each node. */
  turn: number;
  lengthM: number;
  radiiM: readonly number[];
}

interface PlanTemplate {
  id: IslandPlanId;
  arms: readonly ArmTemplate[];
  /** The tangent of the largest random rotation of the whole plan. */
  maxTilt: number;
  /** The largest random addition to an arm's turn. */
  maxBend: number;
  lakeProbability: number;
}

const PLAN_TEMPLATES: readonly PlanTemplate[] = [
  {
    id: 'ridge',
    maxTilt: 0.3,
    maxBend: 0.28,
    lakeProbability: 0.15,
    arms: [
      { direction: { x: 0, y: 1 }, turn: 0, lengthM: 90, radiiM: [54, 52, 45, 33] },
      { direction: { x: 0, y: -1 }, turn: 0, lengthM: 100, radiiM: [55, 54, 48, 39] },
    ],
  },
  {
    id: 'crescent',
    maxTilt: 0.18,
    maxBend: 0.06,
    lakeProbability: 0,
    arms: [
      { direction: { x: -0.35, y: 1 }, turn: -0.5, lengthM: 128, radiiM: [44, 42, 33, 23] },
      { direction: { x: -0.35, y: -1 }, turn: 0.5, lengthM: 134, radiiM: [45, 43, 37, 28] },
    ],
  },
  {
    id: 'hourglass',
    maxTilt: 0.45,
    maxBend: 0.22,
    lakeProbability: 0.35,
    arms: [
      { direction: { x: 0, y: 1 }, turn: 0, lengthM: 94, radiiM: [24, 32, 52, 44] },
      { direction: { x: 0, y: -1 }, turn: 0, lengthM: 98, radiiM: [24, 34, 57, 48] },
    ],
  },
  {
    id: 'fork',
    maxTilt: 0.16,
    maxBend: 0.1,
    lakeProbability: 0.1,
    arms: [
      { direction: { x: 0, y: 1 }, turn: 0, lengthM: 94, radiiM: [50, 49, 41, 30] },
      { direction: { x: -1, y: -0.9 }, turn: 0.2, lengthM: 116, radiiM: [36, 30, 28, 28] },
      { direction: { x: 1, y: -0.9 }, turn: -0.16, lengthM: 98, radiiM: [36, 30, 27, 24] },
    ],
  },
  {
    id: 'shield',
    maxTilt: 0.5,
    maxBend: 0.22,
    lakeProbability: 0.9,
    arms: [
      { direction: { x: -0.2, y: 1 }, turn: 0, lengthM: 84, radiiM: [58, 56, 47, 33] },
      { direction: { x: 0.3, y: -1 }, turn: 0, lengthM: 88, radiiM: [58, 55, 47, 35] },
      { direction: { x: -1, y: -0.8 }, turn: 0, lengthM: 76, radiiM: [48, 42, 33, 25] },
      { direction: { x: 1, y: 0.8 }, turn: 0, lengthM: 72, radiiM: [48, 42, 32, 24] },
    ],
  },
];

/** The arms stay inside these limits, which leaves sea for the spit and islets and suits a portrait screen. */
const MAX_REACH_X_M = 104;
const MAX_REACH_Y_M = 130;

export function createIslandPlan(random: RandomStream): IslandPlan {
  const template = pickItem(random, PLAN_TEMPLATES);
  const tilt = nextInRange(random, -template.maxTilt, template.maxTilt);
  const mirror = { x: nextChance(random, 0.5) ? 1 : -1, y: nextChance(random, 0.5) ? 1 : -1 };
  const arms = template.arms.map((arm) =>
    createArm(random, {
      direction: turnDirection(normalizeVector(arm.direction.x * mirror.x, arm.direction.y * mirror.y), tilt),
      turn: arm.turn * mirror.x * mirror.y + nextInRange(random, -template.maxBend, template.maxBend),
      lengthM: arm.lengthM * nextInRange(random, 0.92, 1.08),
      radiiM: arm.radiiM,
    }),
  );
  const lakeRadiusM = nextChance(random, template.lakeProbability) ? nextInRange(random, 9, 14) : 0;
  return { id: template.id, arms, lakeRadiusM };
}

function createArm(random: RandomStream, template: ArmTemplate): ArmNode[] {
  const stepM = template.lengthM / template.radiiM.length;
  let position: IslandPoint = { x: 0, y: 0 };
  let direction = template.direction;
  return template.radiiM.map((meanRadiusM) => {
    const radiusM = meanRadiusM * nextInRange(random, 0.88, 1.12);
    position = offsetPoint(position, direction, stepM);
    const x = clamp(position.x, radiusM - MAX_REACH_X_M, MAX_REACH_X_M - radiusM);
    const y = clamp(position.y, radiusM - MAX_REACH_Y_M, MAX_REACH_Y_M - radiusM);
    const node = { x, y, radiusM, direction };
    direction = turnDirection(direction, template.turn);
    return node;
  });
}

export function getArmTip(arm: readonly ArmNode[]): ArmNode {
  return arm[arm.length - 1];
}
