import type { LoopId, SoundMix, ListenerLocation, SoundScene } from '../../types/audio';
import type { Settings } from '../../types/settings';
import { lerp, smoothstep } from '../math';

export type VolumeSettings = Pick<Settings, 'ambientVolume' | 'radioVolume' | 'isRadioOn' | 'isLoudspeakerOn'>;

type LoopGains = SoundMix['loopVolumes'];
type LodgeLocation = Extract<ListenerLocation, { kind: 'lodge' }>;
type OutdoorLocation = Exclude<ListenerLocation, LodgeLocation>;

const LOUDSPEAKER_FULL_GAIN_DISTANCE_M = 10;
const LOUDSPEAKER_RANGE_M = 200;

/** Ants are silent in a view wider than this, and at their loudest in one a third as wide. */
export const MAX_ANT_VIEW_WIDTH_MM = 150;
/** This many ants in view give half of the full gain. */
const HALF_GAIN_ANT_COUNT = 10;

const FIRE_RANGE_M = 45;
/** The share of outdoor sound that reaches the lodge, and the inside of a nest. */
const LODGE_TRANSMISSION = 0.3;
const NEST_TRANSMISSION = 0.25;
const MIN_AUDIBLE_GAIN = 0.02;

export function getLoudspeakerGain(distanceM: number): number {
  return distanceM > LOUDSPEAKER_RANGE_M ? 0 : Math.min(1, LOUDSPEAKER_FULL_GAIN_DISTANCE_M / distanceM);
}

function getRadioGain(location: ListenerLocation, { isRadioOn, isLoudspeakerOn }: VolumeSettings): number {
  if (!isRadioOn) return 0;
  if (location.kind === 'lodge') return 1;
  return isLoudspeakerOn ? getLoudspeakerGain(location.stationDistanceM) : 0;
}

/** Returns 0 to 1. Birds and insects fall silent in winter and in rain. */
function getWildlifeActivity({ season, rain, storm }: SoundScene): number {
  return { spring: 1, summer: 1, autumn: 0.6, winter: 0 }[season] * (1 - Math.max(rain, storm));
}

function getAntGain({ viewWidthMm, nearbyAntCount }: LodgeLocation): number {
  const closeness = smoothstep(MAX_ANT_VIEW_WIDTH_MM, MAX_ANT_VIEW_WIDTH_MM / 3, viewWidthMm);
  return (closeness * nearbyAntCount) / (nearbyAntCount + HALF_GAIN_ANT_COUNT);
}

function scaleGains(gains: LoopGains, factor: number): LoopGains {
  return Object.fromEntries(Object.entries(gains).map(([loopId, gain]) => [loopId, gain * factor]));
}

/** The loops that sound the same all over the island. */
function getIslandWideGains(scene: SoundScene): LoopGains {
  const { season, daylight, rain, storm } = scene;
  return {
    rain: rain * (1 - storm),
    storm,
    winterWind: { spring: 0, summer: 0, autumn: 0.25, winter: 0.85 }[season] * (1 - storm),
    islandNight: getWildlifeActivity(scene) * (1 - daylight),
  };
}

function getLodgeGains(scene: SoundScene, location: LodgeLocation): LoopGains {
  const outdoorGains = { ...getIslandWideGains(scene), woodland: getWildlifeActivity(scene) * scene.daylight };
  return {
    ...scaleGains(outdoorGains, LODGE_TRANSMISSION),
    lodgeDay: 0.6 * scene.daylight,
    lodgeNight: 0.6 * (1 - scene.daylight),
    ants: getAntGain(location),
  };
}

function getOutdoorGains(scene: SoundScene, location: OutdoorLocation): LoopGains {
  const landGain = getWildlifeActivity(scene) * scene.daylight * lerp(1, 0.4, location.shoreProximity);
  const gains = {
    ...getIslandWideGains(scene),
    ...scaleGains(location.biomeShares, landGain),
    shore: location.shoreProximity,
    fire: Math.max(0, 1 - location.fireDistanceM / FIRE_RANGE_M) ** 2,
  };
  return scaleGains(gains, location.kind === 'nest' ? NEST_TRANSMISSION : 1);
}

function getOneShotRates(scene: SoundScene): SoundMix['oneShotRates'] {
  const { location, season, daylight, storm } = scene;
  const dayActivity = getWildlifeActivity(scene) * daylight;
  const everywhere = { thunderFar: 5 * storm, owl: 1.2 * (1 - daylight) * (1 - scene.rain) };
  if (location.kind === 'lodge') return { ...everywhere, creak: 0.6, blackbird: dayActivity, gull: 0.4 * daylight };
  const { woodland, meadow, heath, dunes, wetland } = location.biomeShares;
  return {
    ...everywhere,
    blackbird: 2.5 * woodland * dayActivity,
    chaffinch: 2 * (woodland + meadow) * dayActivity,
    cuckoo: season === 'spring' ? (woodland + heath) * dayActivity : 0,
    bee: 2 * (meadow + heath) * dayActivity,
    curlew: 1.5 * (heath + wetland) * daylight * (1 - storm),
    frog: 4 * wetland * getWildlifeActivity(scene),
    gull: 3 * Math.max(dunes, location.shoreProximity) * daylight * (1 - storm),
  };
}

/** Returns what should be heard in scene. */
export function computeSoundMix(scene: SoundScene, settings: VolumeSettings): SoundMix {
  const { location } = scene;
  const gains = location.kind === 'lodge' ? getLodgeGains(scene, location) : getOutdoorGains(scene, location);
  const loopVolumes: LoopGains = {};
  for (const [loopId, gain] of Object.entries(gains) as [LoopId, number][]) {
    if (gain >= MIN_AUDIBLE_GAIN && settings.ambientVolume > 0) loopVolumes[loopId] = gain * settings.ambientVolume;
  }
  const transmission = { lodge: LODGE_TRANSMISSION, island: 1, nest: NEST_TRANSMISSION }[location.kind];
  return {
    loopVolumes,
    oneShotRates: getOneShotRates(scene),
    oneShotVolume: settings.ambientVolume * transmission,
    radioVolume: settings.radioVolume * getRadioGain(location, settings),
  };
}
