import type { SoundMix, SoundScene } from '../../types/audio';
import type { Colony } from '../../types/colony';
import type { Services, Unsubscribe } from '../../types/services';
import { colonyViewStore } from '../runner/colonyViewStore';
import { settingsStore, updateSettings } from '../settings/settingsStore';
import { getSkyState } from '../sky/skyState';
import { createLoopMixer } from './loopMixer';
import { createOneShotPlayer } from './oneShotPlayer';
import { createRadio } from './radio';
import { computeSoundMix } from './soundMix';
import { describeSoundScene } from './soundScene';

const UPDATE_INTERVAL_MS = 100;
const UPDATE_INTERVAL_S = UPDATE_INTERVAL_MS / 1000;
const MISTER_GAIN = 0.45;
/** Multiplied by the speed, so that the automatic mister does not become a constant hiss at 25×. */
const MIN_MISTER_INTERVAL_MS = 800;

function getLatestLightningId({ island }: Colony): number | undefined {
  return island?.recentWeatherEvents.findLast(({ kind }) => kind === 'lightning')?.id;
}

/** Plays the radio and the ambience for colony while the app is active, until the returned function is called. */
export function startSoundscape(
  colony: Colony,
  { soundPlayer, appState, clock }: Pick<Services, 'soundPlayer' | 'appState' | 'clock'>,
): Unsubscribe {
  const loops = createLoopMixer(soundPlayer);
  const oneShots = createOneShotPlayer(soundPlayer, Math.random);
  const radio = createRadio(soundPlayer, (trackIndex) => updateSettings({ trackIndex }));
  let heardLightningId = getLatestLightningId(colony);
  let heardMistTick = colony.farm.habitat.lastMistTick;
  let lastMisterSoundMs = -Infinity;
  let timer: ReturnType<typeof setInterval> | undefined;

  function playEffects(scene: SoundScene, mix: SoundMix, ambientVolume: number): void {
    const lightningId = getLatestLightningId(colony);
    if (lightningId !== undefined && lightningId !== heardLightningId) {
      oneShots.playEffect(scene.location.kind === 'island' ? 'thunderNear' : 'thunderFar', mix.oneShotVolume);
      heardLightningId = lightningId;
    }
    const { lastMistTick } = colony.farm.habitat;
    const minIntervalMs = MIN_MISTER_INTERVAL_MS * (colony.isPaused ? 1 : colony.speed);
    const isMisterDue = lastMistTick !== heardMistTick && clock.getMonotonicMs() - lastMisterSoundMs >= minIntervalMs;
    if (isMisterDue && scene.location.kind === 'lodge') {
      oneShots.playEffect('mister', ambientVolume * MISTER_GAIN);
      lastMisterSoundMs = clock.getMonotonicMs();
    }
    heardMistTick = lastMistTick;
  }

  function updateSounds(): void {
    const settings = settingsStore.getState();
    const { daylight } = getSkyState(settings.sky, clock.getEpochMs());
    const scene = describeSoundScene(colony, colonyViewStore.getState(), daylight);
    const mix = computeSoundMix(scene, settings);
    loops.update(mix.loopVolumes, UPDATE_INTERVAL_S);
    radio.update({ isOn: settings.isRadioOn, trackIndex: settings.trackIndex, volume: mix.radioVolume });
    oneShots.playRandomSound(mix, UPDATE_INTERVAL_S);
    playEffects(scene, mix, settings.ambientVolume);
  }

  function applyAppState(): void {
    clearInterval(timer);
    if (appState.isActive()) {
      loops.resume();
      timer = setInterval(updateSounds, UPDATE_INTERVAL_MS);
    } else {
      loops.pause();
      oneShots.stop();
      radio.pause();
    }
  }

  const unsubscribeFromAppState = appState.subscribe(applyAppState);
  applyAppState();
  return () => {
    unsubscribeFromAppState();
    clearInterval(timer);
    [loops, oneShots, radio].forEach((output) => output.release());
  };
}
