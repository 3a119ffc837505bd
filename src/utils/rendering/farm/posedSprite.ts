import type { AntPose } from '../../../types/ant';
import type { AntSprite } from '../../../types/antSprite';

/** A sprite that computeAntPose writes into directly, which saves a copy per ant and frame. */
export type PosedSprite = AntSprite & AntPose;

/** Every worker begins as a callow, so that is the initial form. */
export function createPosedSprite(lengthMm: number): PosedSprite {
  return {
    x: 0,
    y: 0,
    heading: 0,
    length: lengthMm,
    form: 'callow',
    view: 'top',
    isWalking: false,
    walkedMm: 0,
    gaitDistance: 0,
    idleSeconds: 0,
    load: null,
  };
}
