import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { SoundChannel, SoundChannelListener, SoundPlayer } from '../../types/audio';
import { SOUND_SOURCES } from '../audio/soundSources';

/** Only the end of a sound and errors are read from the status, and those are reported at once. */
const STATUS_INTERVAL_MS = 5000;

function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    // On iOS, false obeys the silent switch. On Android it would also mute the app in vibrate mode.
    playsInSilentMode: Platform.OS === 'android',
  }).catch((error: unknown) => console.warn('Setting the audio mode failed', error));
}

function createChannel(sessionReady: Promise<void>, listener: SoundChannelListener): SoundChannel {
  let player: AudioPlayer | null = null;
  let queue = sessionReady;

  /** Runs operations in order, after the audio mode is set: the default mode would stop the user's own music. */
  function enqueueOperation(operation: () => void): void {
    queue = queue.then(operation).catch(() => listener.onError());
  }

  function loadSource(source: number): AudioPlayer {
    if (player !== null) {
      player.pause();
      player.replace(source);
      return player;
    }
    // By default, iOS deactivates the session 100 ms after a pause, even while the next source is loading.
    player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', ({ error, didJustFinish, loop }) => {
      if (error) listener.onError();
      else if (didJustFinish && !loop) listener.onFinish();
    });
    return player;
  }

  return {
    play: (soundId, { volume, isLooping }) =>
      enqueueOperation(() => {
        const loadedPlayer = loadSource(SOUND_SOURCES[soundId]);
        loadedPlayer.loop = isLooping;
        loadedPlayer.volume = volume;
        loadedPlayer.play();
      }),
    setVolume: (volume) =>
      enqueueOperation(() => {
        if (player !== null) player.volume = volume;
      }),
    pause: () => enqueueOperation(() => player?.pause()),
    resume: () => enqueueOperation(() => player?.play()),
    release: () =>
      enqueueOperation(() => {
        player?.pause();
        player?.remove();
        player?.release();
        player = null;
      }),
  };
}

/** Plays through expo-audio. A channel creates its native player for its first sound, and reuses it afterwards. */
export function createSoundPlayer(): SoundPlayer {
  let sessionReady: Promise<void> | undefined;
  return { createChannel: (listener) => createChannel((sessionReady ??= configureAudioSession()), listener) };
}
