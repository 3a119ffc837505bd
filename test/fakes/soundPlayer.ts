import type { SoundChannelListener, SoundId, SoundPlayer } from '../../src/types/audio';

interface FakeChannelState {
  listener: SoundChannelListener;
  soundId: SoundId | null;
  volume: number;
  isPlaying: boolean;
}

export interface FakeSoundPlayer extends SoundPlayer {
  /** Every sound passed to play, in order. */
  startedSoundIds: SoundId[];
  /** Sounds in this set report an error instead of playing. */
  failingSoundIds: Set<SoundId>;
  /** Returns the volume of each sound that is playing and not muted. */
  getAudibleVolumes(): Partial<Record<SoundId, number>>;
  getChannelCount(): number;
  finishSound(soundId: SoundId): void;
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const channels = new Set<FakeChannelState>();
  const startedSoundIds: SoundId[] = [];
  const failingSoundIds = new Set<SoundId>();
  const listPlayingChannels = () => [...channels].filter((channel) => channel.isPlaying);

  return {
    startedSoundIds,
    failingSoundIds,
    getAudibleVolumes: () =>
      Object.fromEntries(
        listPlayingChannels().flatMap(({ soundId, volume }) => (volume > 0 ? [[soundId, volume]] : [])),
      ),
    getChannelCount: () => channels.size,
    finishSound(soundId) {
      for (const channel of listPlayingChannels().filter((candidate) => candidate.soundId === soundId)) {
        channel.isPlaying = false;
        channel.listener.onFinish();
      }
    },
    createChannel(listener) {
      const channel: FakeChannelState = { listener, soundId: null, volume: 0, isPlaying: false };
      channels.add(channel);
      return {
        play(soundId, { volume }) {
          const isFailing = failingSoundIds.has(soundId);
          startedSoundIds.push(soundId);
          Object.assign(channel, { soundId: isFailing ? null : soundId, volume, isPlaying: !isFailing });
          if (isFailing) listener.onError();
        },
        setVolume: (volume) => void (channel.volume = volume),
        pause: () => void (channel.isPlaying = false),
        resume: () => void (channel.isPlaying = channel.soundId !== null),
        release: () => void channels.delete(channel),
      };
    },
  };
}
