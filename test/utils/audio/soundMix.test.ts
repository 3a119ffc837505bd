import type { ListenerLocation, SoundScene } from '../../../src/types/audio';
import { computeSoundMix, getLoudspeakerGain, type VolumeSettings } from '../../../src/utils/audio/soundMix';

const NO_LAND = { woodland: 0, meadow: 0, heath: 0, dunes: 0, wetland: 0 };
const LODGE = { kind: 'lodge', viewWidthMm: 354, nearbyAntCount: 0 } as const;
const MEADOW = {
  kind: 'island',
  biomeShares: { ...NO_LAND, meadow: 1 },
  shoreProximity: 0,
  fireDistanceM: Infinity,
  stationDistanceM: 40,
} as const;

function getMix(location: ListenerLocation, scene: Partial<SoundScene> = {}, settings: Partial<VolumeSettings> = {}) {
  return computeSoundMix(
    { location, season: 'summer', daylight: 1, rain: 0, storm: 0, ...scene },
    { ambientVolume: 1, radioVolume: 1, isRadioOn: true, isLoudspeakerOn: true, ...settings },
  );
}

describe('getLoudspeakerGain', () => {
  it.each([
    [0, 1],
    [10, 1],
    [20, 0.5],
    [100, 0.1],
    [200, 0.05],
    [200.1, 0],
  ])('at %d m is %d', (distanceM, gain) => {
    expect(getLoudspeakerGain(distanceM)).toBe(gain);
  });
});

describe('the radio in computeSoundMix', () => {
  it('is silent while switched off', () => {
    expect(getMix(LODGE, {}, { isRadioOn: false }).radioVolume).toBe(0);
  });

  it('plays at its own volume in the lodge, without the loudspeaker', () => {
    expect(getMix(LODGE, {}, { radioVolume: 0.6, ambientVolume: 0, isLoudspeakerOn: false }).radioVolume).toBe(0.6);
  });

  it('is silent on the map without the loudspeaker', () => {
    expect(getMix(MEADOW, {}, { isLoudspeakerOn: false }).radioVolume).toBe(0);
  });

  it('falls with the distance to the field station on the map', () => {
    expect(getMix(MEADOW, {}, { radioVolume: 0.8 }).radioVolume).toBe(0.2);
  });
});

describe('the ambience in computeSoundMix', () => {
  it('has the day room and distant birds in the lodge by day', () => {
    expect(getMix(LODGE).loopVolumes).toEqual({ lodgeDay: 0.6, woodland: 0.3 });
  });

  it('has the night room and distant crickets in the lodge by night', () => {
    expect(getMix(LODGE, { daylight: 0 }).loopVolumes).toEqual({ lodgeNight: 0.6, islandNight: 0.3 });
  });

  it.each(['woodland', 'meadow', 'heath', 'dunes', 'wetland'])(
    'plays only the loop of the biome %s inside it',
    (biome) => {
      expect(getMix({ ...MEADOW, biomeShares: { ...NO_LAND, [biome]: 1 } }).loopVolumes).toEqual({ [biome]: 1 });
    },
  );

  it('blends two biomes at their border', () => {
    const biomeShares = { ...NO_LAND, heath: 0.75, dunes: 0.25 };
    expect(getMix({ ...MEADOW, biomeShares }).loopVolumes).toEqual({ heath: 0.75, dunes: 0.25 });
  });

  it('puts the surf above the land at the coast', () => {
    expect(getMix({ ...MEADOW, shoreProximity: 1 }).loopVolumes).toEqual({ shore: 1, meadow: 0.4 });
  });

  it('replaces wildlife with wind in winter', () => {
    expect(getMix(MEADOW, { season: 'winter' }).loopVolumes).toEqual({ winterWind: 0.85 });
  });

  it('replaces wildlife with rain while it rains', () => {
    expect(getMix(MEADOW, { rain: 1 }).loopVolumes).toEqual({ rain: 1 });
  });

  it('replaces rain with the storm in a storm', () => {
    expect(getMix(MEADOW, { rain: 1, storm: 1 }).loopVolumes).toEqual({ storm: 1 });
  });

  it('makes a fire louder as the camera nears it', () => {
    const volumes = [60, 22.5, 0].map((fireDistanceM) => getMix({ ...MEADOW, fireDistanceM }).loopVolumes.fire);
    expect(volumes).toEqual([undefined, 0.25, 1]);
  });

  it('muffles the outdoors inside a nest', () => {
    expect(getMix({ ...MEADOW, kind: 'nest' }).loopVolumes).toEqual({ meadow: 0.25 });
  });

  it('has no ants when the whole farm is in view', () => {
    expect(getMix({ ...LODGE, nearbyAntCount: 4000 }).loopVolumes.ants).toBeUndefined();
  });

  it('makes more ants louder close to the glass', () => {
    const volumes = [0, 10, 90].map(
      (nearbyAntCount) => getMix({ ...LODGE, viewWidthMm: 40, nearbyAntCount }).loopVolumes.ants,
    );
    expect(volumes).toEqual([undefined, 0.5, 0.9]);
  });

  it('is silent at an ambient volume of 0', () => {
    const { loopVolumes, oneShotVolume } = getMix(MEADOW, {}, { ambientVolume: 0 });
    expect({ loopVolumes, oneShotVolume }).toEqual({ loopVolumes: {}, oneShotVolume: 0 });
  });

  it('has random thunder only in a storm', () => {
    expect([0, 1].map((storm) => getMix(MEADOW, { storm }).oneShotRates.thunderFar)).toEqual([0, 5]);
  });
});
