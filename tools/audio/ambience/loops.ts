import type { LoopId } from '../../../src/types/audio';
import { lerp, smoothstep, TAU } from '../../../src/utils/math';
import {
  addReverb,
  addSound,
  createCurve,
  createNoise,
  createRandomCurve,
  createSilence,
  filterSignal,
  mixSignals,
  multiplySignals,
  type Random,
  SAMPLE_RATE,
  scatterSounds,
  type Signal,
} from './signal';
import {
  createBirdPhrase,
  createBubble,
  createCall,
  createClick,
  createFrogCroak,
  createRumble,
  createRustle,
  createWind,
} from './sources';

const LOOP_S = 20;

function createGusts(random: Random, minStrength: number): Signal {
  return multiplySignals(
    createRandomCurve(random, LOOP_S, 0.35, minStrength, 1),
    createRandomCurve(random, LOOP_S, 2.2, 0.82, 1),
  );
}

function createClicks(random: Random, count: number, minHz: number, maxHz: number, decayS: number): Signal {
  return scatterSounds(random, LOOP_S, count, () => createClick(random, lerp(minHz, maxHz, random()), decayS, 2.5));
}

function createBubbles(random: Random, count: number, minHz: number, maxHz: number): Signal {
  return scatterSounds(random, LOOP_S, count, () => createBubble(lerp(minHz, maxHz, random() ** 2)));
}

function createBirds(random: Random, count: number, pitchHz: number, syllableS: number, syllableCount: number): Signal {
  const phrases = scatterSounds(random, LOOP_S, count, () =>
    createBirdPhrase(random, pitchHz * lerp(0.85, 1.15, random()), syllableS, syllableCount),
  );
  return addReverb(random, phrases, 0.9, 0.7);
}

function createClock(random: Random): Signal {
  const ticks = createSilence(LOOP_S);
  for (let second = 0; second < LOOP_S; second++) {
    const pitchHz = second % 2 === 0 ? 1500 : 1150;
    addSound(ticks, createClick(random, pitchHz, 0.004, 9), second + 0.5);
    addSound(ticks, createClick(random, pitchHz * 0.3, 0.012, 7), second + 0.504, 0.9);
  }
  return addReverb(random, ticks, 0.35, 0.5);
}

function createCricket(random: Random, pitchHz: number, chirpCount: number): Signal {
  const chirps = createSilence(LOOP_S);
  for (let chirp = 0; chirp < chirpCount; chirp++) {
    const startS = ((chirp + random() * 0.15) / chirpCount) * LOOP_S;
    for (let pulse = 0; pulse < 4; pulse++) {
      addSound(
        chirps,
        createCall(random, { durationS: 0.022, contourHz: [pitchHz, pitchHz * 0.96] }),
        startS + pulse * 0.034,
      );
    }
  }
  return multiplySignals(chirps, createRandomCurve(random, LOOP_S, 0.3, 0.3, 1));
}

function createGrasshopper(random: Random): Signal {
  const strokeHz = lerp(11, 17, random());
  return filterSignal(createNoise(random, lerp(1.2, 2.4, random())), 'bandPass', lerp(5200, 6800, random()), 4).map(
    (sample, index, { length }) =>
      sample * Math.sin((Math.PI * index) / length) * Math.sin((TAU * strokeHz * index) / SAMPLE_RATE / 2) ** 4,
  );
}

/** Three waves: each swells, breaks and drains. */
function createSurf(random: Random): Signal {
  const swell = createCurve(
    LOOP_S,
    [0.2, 0.3, 1, 0.62, 0.34, 0.2, 0.24, 0.78, 0.55, 0.3, 0.2, 0.18, 0.4, 0.92, 0.6, 0.36],
  );
  const foamLevel = createSilence(LOOP_S);
  addSound(foamLevel, swell, 1.1);
  const body = filterSignal(
    createNoise(random, LOOP_S),
    'lowPass',
    swell.map((level) => 250 + level * level * 1500),
  );
  return mixSignals(
    [multiplySignals(body, swell), 1],
    [createRustle(random, foamLevel, 3800), 0.35],
    [createRumble(random, LOOP_S, 130), 0.35],
  );
}

function createRain(random: Random): Signal {
  return mixSignals(
    [createWind(random, createGusts(random, 0.8), 1800, 2600, 0.4), 1],
    [createClicks(random, 5000, 900, 6000, 0.0015), 0.7],
    [createBubbles(random, 130, 900, 3200), 0.18],
    [createRumble(random, LOOP_S, 400), 0.5],
  );
}

function createFlames(random: Random): Signal {
  return multiplySignals(createRumble(random, LOOP_S, 260), createRandomCurve(random, LOOP_S, 5, 0.5, 1));
}

/** Each function returns a loop at an arbitrary level. */
export const LOOP_SYNTHESIZERS: Record<LoopId, (random: Random) => Signal> = {
  lodgeDay: (random) =>
    mixSignals(
      [createRumble(random, LOOP_S, 170), 1],
      [createWind(random, createGusts(random, 0.4), 280, 560, 0.9), 0.55],
      [createClock(random), 0.36],
    ),
  lodgeNight: (random) =>
    mixSignals(
      [createFlames(random), 1],
      [addReverb(random, createClicks(random, 60, 700, 2600, 0.002), 0.3, 0.5), 0.2],
      [createWind(random, createGusts(random, 0.3), 220, 400, 2), 0.4],
    ),
  woodland: (random) => {
    const gusts = createGusts(random, 0.35);
    return mixSignals(
      [createRustle(random, gusts, 2600), 0.6],
      [createWind(random, gusts, 250, 600, 0.6), 0.9],
      [createBirds(random, 7, 2300, 0.16, 4), 0.42],
      [createBirds(random, 9, 4300, 0.07, 6), 0.3],
    );
  },
  meadow: (random) => {
    const gusts = createGusts(random, 0.4);
    return mixSignals(
      [createWind(random, gusts, 300, 750, 0.6), 1],
      [createRustle(random, gusts, 3600), 0.35],
      [scatterSounds(random, LOOP_S, 9, () => createGrasshopper(random)), 0.26],
      [createBirds(random, 4, 3900, 0.05, 26), 0.24],
    );
  },
  heath: (random) => {
    const gusts = createGusts(random, 0.3);
    return mixSignals(
      [createWind(random, gusts, 260, 820, 1.3), 1],
      [createRustle(random, gusts, 2000), 0.3],
      [createBirds(random, 5, 5000, 0.09, 3), 0.13],
      [scatterSounds(random, LOOP_S, 3, () => createGrasshopper(random)), 0.1],
    );
  },
  dunes: (random) => {
    const gusts = createGusts(random, 0.3);
    return mixSignals(
      [createWind(random, gusts, 350, 1100, 0.9), 1],
      [createRustle(random, gusts, 5200), 0.33],
      [filterSignal(createSurf(random), 'lowPass', 420), 0.6],
    );
  },
  wetland: (random) =>
    mixSignals(
      [addReverb(random, createBubbles(random, 900, 420, 1900), 0.3, 0.6), 0.55],
      [createRustle(random, createGusts(random, 0.3), 2200), 0.4],
      [createRumble(random, LOOP_S, 380), 0.7],
      [
        addReverb(
          random,
          scatterSounds(random, LOOP_S, 14, () => createFrogCroak(random)),
          0.8,
          0.8,
        ),
        0.3,
      ],
      [createBirds(random, 3, 3100, 0.06, 9), 0.15],
    ),
  shore: createSurf,
  islandNight: (random) => {
    const crickets = mixSignals(
      [createCricket(random, 4300, 47), 1],
      [createCricket(random, 4650, 59), 0.6],
      [createCricket(random, 3900, 37), 0.4],
    );
    return mixSignals(
      [addReverb(random, crickets, 0.6, 0.8), 0.42],
      [createWind(random, createGusts(random, 0.5), 200, 460, 0.6), 1],
    );
  },
  winterWind: (random) => {
    const gusts = createGusts(random, 0.3);
    return mixSignals(
      [createWind(random, gusts, 180, 620, 0.9), 1],
      [createWind(random, gusts, 380, 760, 16), 0.5],
      [createWind(random, createGusts(random, 0.1), 700, 1250, 22), 0.2],
      [createRustle(random, gusts, 4200), 0.12],
    );
  },
  rain: createRain,
  storm: (random) => {
    const gusts = createGusts(random, 0.35);
    return mixSignals(
      [
        multiplySignals(
          createRain(random),
          gusts.map((gust) => 0.4 + gust),
        ),
        1,
      ],
      [createWind(random, gusts, 200, 850, 1.6), 1.1],
      [multiplySignals(createRumble(random, LOOP_S, 110), gusts), 0.8],
    );
  },
  fire: (random) =>
    mixSignals(
      [createFlames(random), 1],
      [createClicks(random, 620, 1200, 6000, 0.001), 0.36],
      [createClicks(random, 40, 500, 1800, 0.004), 0.2],
      [createRustle(random, createGusts(random, 0.4), 3000), 0.2],
    ),
  ants: (random) => {
    const scurrying = createRandomCurve(random, LOOP_S, 4, 0, 1).map((level) => 0.3 + smoothstep(0.3, 0.9, level));
    return mixSignals(
      [multiplySignals(createClicks(random, 5200, 2200, 7000, 0.0006), scurrying), 1],
      [createClicks(random, 380, 600, 1700, 0.002), 0.5],
      [createRustle(random, scurrying, 2600), 0.3],
    );
  },
};
