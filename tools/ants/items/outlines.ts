import { createSymmetricOutline } from '../../../src/utils/rendering/ant/model/outline';

export const CAPSULE_OUTLINE = createSymmetricOutline('0 0, 0.03 0.46, 0.15 0.88, 0.5 1, 0.85 0.88, 0.97 0.46, 1 0', 4);
export const GRAIN_OUTLINE = createSymmetricOutline('0 0, 0.04 0.42, 0.22 0.9, 0.48 1, 0.78 0.68, 0.96 0.18, 1 0', 4);
export const ROD_OUTLINE = createSymmetricOutline('0 0, 0.04 0.6, 0.18 0.97, 0.5 1, 0.82 0.97, 0.96 0.6, 1 0', 5);
