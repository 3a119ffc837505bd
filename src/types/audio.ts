import type { Season } from './simulation';
import type { Biome } from './terrain';

export type TrackId =
  | 'firstLight'
  | 'cloverPath'
  | 'nuptialWaltz'
  | 'smallErrands'
  | 'afterTheRain'
  | 'tidePools'
  | 'nursery'
  | 'winterCluster';

export type LoopId =
  | 'lodgeDay'
  | 'lodgeNight'
  | 'woodland'
  | 'meadow'
  | 'heath'
  | 'dunes'
  | 'wetland'
  | 'shore'
  | 'islandNight'
  | 'winterWind'
  | 'rain'
  | 'storm'
  | 'fire'
  | 'ants';

export type OneShotId =
  | 'thunderNear'
  | 'thunderFar'
  | 'mister'
  | 'blackbird'
  | 'chaffinch'
  | 'cuckoo'
  | 'curlew'
  | 'gull'
  | 'owl'
  | 'frog'
  | 'bee'
  | 'creak';

export type SoundId = TrackId | LoopId | OneShotId;

export interface PlaybackOptions {
  /** Linear gain, 0 to 1. */
  volume: number;
  isLooping: boolean;
}

export interface SoundChannelListener {
  /** A sound that does not loop reached its end. */
  onFinish(): void;
  /** The current sound could not be loaded or decoded. */
  onError(): void;
}

/** Plays one sound at a time. No method throws: failures arrive through `onError`. */
export interface SoundChannel {
  /** Replaces the current sound and plays the new one from its start. */
  play(soundId: SoundId, options: PlaybackOptions): void;
  setVolume(volume: number): void;
  pause(): void;
  resume(): void;
  release(): void;
}

export interface SoundPlayer {
  /** Each channel holds one native player until it is released. */
  createChannel(listener: SoundChannelListener): SoundChannel;
}

/** The location that the camera is looking at, in the terms that decide what is heard. */
export type ListenerLocation =
  | {
      kind: 'lodge';
      viewWidthMm: number;
      /** The number of ants in the view; 0 when the view is too wide for them to be heard. */
      nearbyAntCount: number;
    }
  | {
      kind: 'island' | 'nest';
      /** The share of each biome in the land around the listener; the shares sum to 1 or less. */
      biomeShares: Record<Biome, number>;
      /** 0 inland to 1 at the coast and at sea. */
      shoreProximity: number;
      /** Infinity while nothing burns. */
      fireDistanceM: number;
      stationDistanceM: number;
    };

export interface SoundScene {
  location: ListenerLocation;
  season: Season;
  /** These three run from 0 to 1. */
  daylight: number;
  rain: number;
  storm: number;
}

/** Every volume is a linear gain from 0 to 1. */
export interface SoundMix {
  /** Only audible loops are present. */
  loopVolumes: Partial<Record<LoopId, number>>;
  /** The mean number of random one-shots per minute. */
  oneShotRates: Partial<Record<OneShotId, number>>;
  oneShotVolume: number;
  radioVolume: number;
}
