import type { LightMode } from '../../../types/command';
import type { Habitat } from '../../../types/farm';

export interface LampLight {
  /** #RRGGBB */
  color: string;
  /** 1 for Bright at the normal brightness. */
  intensity: number;
}

export type LightSettings = Pick<Habitat, 'lightMode' | 'lightColor' | 'brightness'>;

/** Ants barely see red, so keepers watch them under it. */
const VIEWING_LIGHT: LampLight = { color: '#ff3018', intensity: 0.22 };
const MODE_INTENSITIES: Record<Exclude<LightMode, 'off'>, number> = { bright: 1, soft: 0.55 };

export function getLampLight({ lightMode, lightColor, brightness }: LightSettings): LampLight {
  return lightMode === 'off'
    ? VIEWING_LIGHT
    : { color: lightColor, intensity: MODE_INTENSITIES[lightMode] * brightness };
}
