import { lerp, smoothstep } from '../../../src/utils/math';

// Every operation treats a signal as circular, so a loop built from them has no seam.

export type Signal = Float32Array;
export type Random = () => number;

export const SAMPLE_RATE = 22050;

const REVERB_TAP_COUNT = 360;
const REVERB_PRE_DELAY_S = 0.02;

export function createSilence(durationS: number): Signal {
  return new Float32Array(Math.round(durationS * SAMPLE_RATE));
}

export function createNoise(random: Random, durationS: number): Signal {
  return createSilence(durationS).map(() => random() + random() - 1);
}

/** Returns a curve that passes smoothly through values at equal intervals and returns to the first. */
export function createCurve(durationS: number, values: number[]): Signal {
  return createSilence(durationS).map((_, index, { length }) => {
    const position = (index / length) * values.length;
    const start = Math.floor(position);
    return lerp(values[start], values[(start + 1) % values.length], smoothstep(0, 1, position - start));
  });
}

/** Returns a curve between min and max that changes direction about changesPerSecond times a second. */
export function createRandomCurve(
  random: Random,
  durationS: number,
  changesPerSecond: number,
  min: number,
  max: number,
): Signal {
  const length = Math.max(2, Math.round(durationS * changesPerSecond));
  return createCurve(
    durationS,
    Array.from({ length }, () => lerp(min, max, random())),
  );
}

/** A two-pole state-variable filter. cutoffHz may vary over time. */
export function filterSignal(
  signal: Signal,
  type: 'lowPass' | 'bandPass' | 'highPass',
  cutoffHz: number | Signal,
  resonance = 0.7,
): Signal {
  const output = new Float32Array(signal.length);
  const damping = 1 / resonance;
  let [bandState, lowState] = [0, 0];
  // The first pass leaves the filter in the state that the end of the signal hands to its start.
  for (let step = 0; step < signal.length * 2; step++) {
    const index = step % signal.length;
    const gain = Math.tan((Math.PI * (typeof cutoffHz === 'number' ? cutoffHz : cutoffHz[index])) / SAMPLE_RATE);
    const band = (bandState + gain * (signal[index] - lowState)) / (1 + gain * (gain + damping));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    output[index] = type === 'lowPass' ? low : type === 'bandPass' ? band : signal[index] - damping * band - low;
  }
  return output;
}

export function multiplySignals(first: Signal, second: Signal): Signal {
  return first.map((sample, index) => sample * second[index]);
}

/** Adds sound to target at startS. What passes the end of target continues at its start. */
export function addSound(target: Signal, sound: Signal, startS: number, gain = 1): void {
  const startIndex = Math.round(startS * SAMPLE_RATE);
  for (let index = 0; index < sound.length; index++)
    target[(startIndex + index) % target.length] += sound[index] * gain;
}

/** Sums signals of equal length after scaling each to its given RMS level. */
export function mixSignals(...layers: [signal: Signal, level: number][]): Signal {
  const output = new Float32Array(layers[0][0].length);
  for (const [signal, level] of layers) {
    const rms = Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
    addSound(output, signal, 0, level / rms);
  }
  return output;
}

/** Returns count sounds at random times and random distances. */
export function scatterSounds(random: Random, durationS: number, count: number, createSound: () => Signal): Signal {
  const output = createSilence(durationS);
  for (let index = 0; index < count; index++) {
    addSound(output, createSound(), ((index + random() * 2) / count) * durationS, lerp(0.25, 1, random() ** 2));
  }
  return output;
}

/** Convolves signal with sparse decaying noise. wetLevel is relative to the dry signal. */
export function addReverb(random: Random, signal: Signal, decayS: number, wetLevel: number): Signal {
  const wet = new Float32Array(signal.length);
  for (let tap = 0; tap < REVERB_TAP_COUNT; tap++) {
    const ratio = (tap + random()) / REVERB_TAP_COUNT;
    addSound(wet, signal, REVERB_PRE_DELAY_S + ratio * decayS, Math.exp(-6 * ratio) * (random() < 0.5 ? -1 : 1));
  }
  return mixSignals([signal, 1], [filterSignal(wet, 'lowPass', 4500), wetLevel]);
}
