import { lerp, smoothstep, TAU } from '../../../src/utils/math';
import {
  addSound,
  createNoise,
  createRandomCurve,
  createSilence,
  filterSignal,
  multiplySignals,
  type Random,
  SAMPLE_RATE,
  type Signal,
} from './signal';

export interface Call {
  durationS: number;
  /** The pitch passes through these frequencies at equal intervals. */
  contourHz: number[];
  /** The amplitudes of the harmonics, from the fundamental upwards. */
  harmonics?: number[];
  /** A fast modulation of pitch and loudness, which makes a call rough. */
  flutter?: { rateHz: number; pitchDepth: number; loudnessDepth: number };
}

/** Returns one syllable of an animal's voice. */
export function createCall(random: Random, { durationS, contourHz, harmonics = [1, 0.08], flutter }: Call): Signal {
  const wobble = createRandomCurve(random, durationS, 45, -1, 1);
  let phase = 0;
  return createSilence(durationS).map((_, index, { length }) => {
    const ratio = index / length;
    const position = ratio * (contourHz.length - 1);
    const start = Math.floor(position);
    const modulation = flutter ? Math.sin((TAU * flutter.rateHz * index) / SAMPLE_RATE) : 0;
    const frequencyHz =
      lerp(contourHz[start], contourHz[start + 1], smoothstep(0, 1, position - start)) *
      (1 + wobble[index] * 0.008 + modulation * (flutter?.pitchDepth ?? 0));
    phase += (TAU * frequencyHz) / SAMPLE_RATE;
    const wave = harmonics.reduce(
      (sum, amplitude, order) =>
        frequencyHz * (order + 1) < SAMPLE_RATE / 2 ? sum + amplitude * Math.sin(phase * (order + 1)) : sum,
      0,
    );
    const envelope = smoothstep(0, 0.18, ratio) * smoothstep(1, 0.55, ratio) * (1 + wobble[index] * 0.15);
    return wave * envelope * (1 - ((1 + modulation) / 2) * (flutter?.loudnessDepth ?? 0));
  });
}

/** Returns sounds one after another, each followed by gapS of silence. */
export function joinSounds(sounds: Signal[], gapS: number): Signal {
  const output = createSilence(sounds.reduce((sum, sound) => sum + sound.length / SAMPLE_RATE + gapS, 0));
  let startS = 0;
  for (const sound of sounds) {
    addSound(output, sound, startS);
    startS += sound.length / SAMPLE_RATE + gapS;
  }
  return output;
}

/** A songbird's phrase around pitchHz: a few syllables, each repeated. */
export function createBirdPhrase(random: Random, pitchHz: number, syllableS: number, syllableCount: number): Signal {
  const syllables = Array.from({ length: syllableCount }, () => {
    const contourHz = Array.from({ length: 3 }, () => pitchHz * lerp(0.75, 1.3, random()));
    const call = { durationS: syllableS * lerp(0.6, 1.6, random()), contourHz };
    return Array.from({ length: 1 + Math.floor(random() ** 2 * 4) }, () => createCall(random, call));
  });
  return joinSounds(syllables.flat(), syllableS * 0.45);
}

/** A short noise burst that rings at pitchHz: a tick, a crackle or a raindrop. */
export function createClick(random: Random, pitchHz: number, decayS: number, resonance: number): Signal {
  const burst = createNoise(random, decayS * 8 + 0.01).map(
    (sample, index) => sample * Math.exp(-index / SAMPLE_RATE / decayS),
  );
  return filterSignal(burst, 'bandPass', pitchHz, resonance);
}

/** A bubble rings like a damped sine whose pitch rises as it nears the surface. */
export function createBubble(pitchHz: number): Signal {
  const decayS = 9 / pitchHz;
  return createSilence(decayS * 6).map((_, index) => {
    const timeS = index / SAMPLE_RATE;
    return Math.sin(TAU * pitchHz * timeS * (1 + (0.05 * timeS) / decayS)) * Math.exp(-timeS / decayS);
  });
}

/** Noise whose loudness and pitch follow gusts (0 to 1). A high resonance whistles. */
export function createWind(random: Random, gusts: Signal, minHz: number, maxHz: number, resonance: number): Signal {
  const noise = createNoise(random, gusts.length / SAMPLE_RATE);
  const cutoffHz = gusts.map((gust) => lerp(minHz, maxHz, gust));
  const wind = filterSignal(filterSignal(noise, 'bandPass', cutoffHz, resonance), 'lowPass', Math.min(maxHz * 2, 8000));
  return multiplySignals(wind, gusts);
}

/** Leaves, grass or sand around pitchHz, stirred by gusts. */
export function createRustle(random: Random, gusts: Signal, pitchHz: number): Signal {
  const flutter = createRandomCurve(random, gusts.length / SAMPLE_RATE, 35, 0.5, 1);
  return multiplySignals(createWind(random, gusts, pitchHz * 0.7, pitchHz, 0.8), flutter);
}

export function createRumble(random: Random, durationS: number, cutoffHz: number): Signal {
  return filterSignal(filterSignal(createNoise(random, durationS), 'lowPass', cutoffHz), 'highPass', 45);
}

export function createFrogCroak(random: Random): Signal {
  const pitchHz = lerp(210, 340, random());
  return createCall(random, {
    durationS: lerp(0.22, 0.4, random()),
    contourHz: [pitchHz * 0.9, pitchHz * 1.1, pitchHz],
    harmonics: [0.4, 0.9, 1, 0.5, 0.25, 0.4, 0.5, 0.2],
    flutter: { rateHz: lerp(22, 34, random()), pitchDepth: 0.05, loudnessDepth: 1 },
  });
}
