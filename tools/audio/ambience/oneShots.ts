import type { OneShotId } from '../../../src/types/audio';
import { lerp, smoothstep } from '../../../src/utils/math';
import {
  addReverb,
  addSound,
  createNoise,
  createRandomCurve,
  createSilence,
  filterSignal,
  mixSignals,
  multiplySignals,
  type Random,
  SAMPLE_RATE,
  type Signal,
} from './signal';
import { type Call, createCall, createClick, createFrogCroak, joinSounds } from './sources';

const REVERB_DECAY_S = 1.1;
const BEE_HARMONICS = [0.7, 1, 0.7, 0.55, 0.4, 0.3, 0.2, 0.15, 0.1, 0.06];

/** Appends silence for the reverb's tail, which would otherwise wrap to the start. */
function addOutdoorReverb(random: Random, sound: Signal, wetLevel: number): Signal {
  return addReverb(random, joinSounds([sound], REVERB_DECAY_S + 0.1), REVERB_DECAY_S, wetLevel);
}

function createSong(random: Random, calls: Call[], gapS: number): Signal {
  return addOutdoorReverb(
    random,
    joinSounds(
      calls.map((call) => createCall(random, call)),
      gapS,
    ),
    0.5,
  );
}

function repeatCall(count: number, getCall: (index: number) => Call): Call[] {
  return Array.from({ length: count }, (_, index) => getCall(index));
}

function applyEnvelope(signal: Signal, attackS: number, decayS: number): Signal {
  return signal.map((sample, index, { length }) => {
    const timeS = index / SAMPLE_RATE;
    return sample * smoothstep(0, attackS, timeS) * Math.exp(-timeS / decayS) * smoothstep(1, 0.75, index / length);
  });
}

/** Air absorbs high frequencies, so the later, more distant parts of the bolt sound lower. */
function createThunder(random: Random, startCutoffHz: number, attackS: number): Signal {
  const durationS = 7;
  const cutoffHz = createSilence(durationS).map(
    (_, index) => 150 + startCutoffHz * Math.exp(-index / SAMPLE_RATE / 0.7),
  );
  const roll = multiplySignals(
    createRandomCurve(random, durationS, 2.5, 0.35, 1),
    createRandomCurve(random, durationS, 22, 0.3, 1),
  );
  const rumble = filterSignal(multiplySignals(createNoise(random, durationS), roll), 'lowPass', cutoffHz);
  return applyEnvelope(
    filterSignal(
      rumble.map((sample, index) => sample / Math.sqrt(cutoffHz[index])),
      'highPass',
      40,
    ),
    attackS,
    2.4,
  );
}

function createMister(random: Random): Signal {
  const hiss = applyEnvelope(filterSignal(createNoise(random, 1.5), 'bandPass', 5200, 0.9), 0.06, 0.8);
  const valve = createSilence(1.5);
  addSound(valve, createClick(random, 900, 0.004, 4), 0.01);
  return mixSignals([hiss, 1], [valve, 0.12]);
}

/** Timber sticks and slips, and each slip rings the board. */
function createCreak(random: Random): Signal {
  const slips = createSilence(0.9);
  for (let timeS = 0.02; timeS < 0.75; timeS += lerp(0.034, 0.011, timeS) * lerp(0.85, 1.15, random())) {
    for (const pitchHz of [310, 720, 1280]) {
      addSound(
        slips,
        createClick(random, pitchHz, 0.003, 12),
        timeS,
        Math.sin((Math.PI * timeS) / 0.78) * (310 / pitchHz),
      );
    }
  }
  return addOutdoorReverb(random, slips, 0.25);
}

/** Each function returns a sound at an arbitrary level that starts and ends in silence. */
export const ONE_SHOT_SYNTHESIZERS: Record<OneShotId, (random: Random) => Signal> = {
  thunderNear: (random) => createThunder(random, 3800, 0.01),
  thunderFar: (random) => createThunder(random, 260, 0.7),
  mister: createMister,
  creak: createCreak,
  blackbird: (random) =>
    createSong(
      random,
      [
        { durationS: 0.24, contourHz: [1650, 2050, 1950] },
        { durationS: 0.16, contourHz: [2500, 2350] },
        { durationS: 0.3, contourHz: [1800, 1700, 2300, 2150] },
        { durationS: 0.2, contourHz: [2750, 2050], flutter: { rateHz: 38, pitchDepth: 0.05, loudnessDepth: 0.3 } },
        { durationS: 0.26, contourHz: [1900, 2600, 2500] },
        ...repeatCall(3, (index) => ({ durationS: 0.07, contourHz: [5200 - index * 300, 3900] })),
      ],
      0.05,
    ),
  chaffinch: (random) =>
    createSong(
      random,
      [
        ...repeatCall(5, () => ({ durationS: 0.075, contourHz: [4200, 5600, 4600] })),
        ...repeatCall(5, () => ({ durationS: 0.06, contourHz: [4700, 3400] })),
        ...repeatCall(6, () => ({ durationS: 0.04, contourHz: [3600, 2500] })),
        { durationS: 0.24, contourHz: [3000, 5200, 3800, 2400] },
      ],
      0.035,
    ),
  cuckoo: (random) => {
    const notes = [
      [0.17, 690],
      [0.3, 555],
    ].map(([durationS, pitchHz]) =>
      createCall(random, { durationS, contourHz: [pitchHz * 0.95, pitchHz, pitchHz * 0.97] }),
    );
    const phrase = joinSounds(notes, 0.14);
    return addOutdoorReverb(random, joinSounds([phrase, phrase, phrase], 0.55), 0.7);
  },
  curlew: (random) =>
    createSong(
      random,
      repeatCall(3, (index) => ({
        durationS: 0.75 - index * 0.12,
        contourHz: [1250, 1400, 1550, 2250, 2350],
        harmonics: [1, 0.2, 0.06],
      })),
      0.22,
    ),
  gull: (random) =>
    createSong(
      random,
      repeatCall(5, (index) => ({
        durationS: index === 0 ? 0.5 : 0.24,
        contourHz: [800, 1250, 1080, 820].map((pitchHz) => pitchHz * (1 - index * 0.025)),
        harmonics: [0.6, 1, 0.7, 0.3, 0.12],
        flutter: { rateHz: 70, pitchDepth: 0.012, loudnessDepth: 0.3 },
      })),
      0.11,
    ),
  owl: (random) => {
    const hoot = createCall(random, { durationS: 0.7, contourHz: [690, 800, 780, 680] });
    const quaver = createCall(random, {
      durationS: 1.3,
      contourHz: [700, 790, 760, 640],
      flutter: { rateHz: 11, pitchDepth: 0.025, loudnessDepth: 0.55 },
    });
    return addOutdoorReverb(random, joinSounds([hoot, quaver], 1.3), 0.7);
  },
  frog: (random) =>
    addOutdoorReverb(
      random,
      joinSounds(
        Array.from({ length: 4 }, () => createFrogCroak(random)),
        0.2,
      ),
      0.3,
    ),
  bee: (random) =>
    createCall(random, {
      durationS: 3.4,
      contourHz: [188, 196, 190, 202, 180, 172, 176],
      harmonics: BEE_HARMONICS,
    }).map((sample, index, { length }) => sample * Math.sin((Math.PI * index) / length) ** 3),
};
