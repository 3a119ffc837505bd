import type { AntPose } from '../../../types/antModel';
import type { AntForm, AntView } from '../../../types/antSprite';
import { TAU } from '../../math';

/** The duration of one cycle of a standing ant's antennae. */
export const IDLE_CYCLE_SECONDS = 1.1;

/** Returns the pose of a walking or standing ant at phase (0 to 1) of her cycle. */
export function getCyclePose(form: AntForm, view: AntView, isWalking: boolean, phase: number): Partial<AntPose> {
  const sin = Math.sin(phase * TAU);
  const cos = Math.cos(phase * TAU);
  const sweepAmplitude = isWalking ? 0.45 : 0.7;
  const pose = { view, antennaSweep: [sin * sweepAmplitude, cos * sweepAmplitude] as const, mandibleOpening: 0.25 };
  if (form === 'flier') return { ...pose, wingSpread: 0.7 + 0.3 * sin };
  return { ...pose, gaitPhase: isWalking ? phase : null, wingSpread: form === 'wingedQueen' ? 0 : null };
}
