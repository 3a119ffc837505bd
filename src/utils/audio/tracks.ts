import type { TrackId } from '../../types/audio';

export interface Track {
  id: TrackId;
  title: string;
  instruments: string;
}

export const TRACKS: readonly Track[] = [
  { id: 'firstLight', title: 'First Light', instruments: 'Felt piano and cello' },
  { id: 'cloverPath', title: 'The Clover Path', instruments: 'Nylon guitars and flute' },
  { id: 'nuptialWaltz', title: 'Nuptial Waltz', instruments: 'Clarinet and piano' },
  { id: 'smallErrands', title: 'Small Errands', instruments: 'Marimba and vibraphone' },
  { id: 'afterTheRain', title: 'After the Rain', instruments: 'Piano trio with brushes' },
  { id: 'tidePools', title: 'Tide Pools', instruments: 'Harp and flute' },
  { id: 'nursery', title: 'The Nursery', instruments: 'Music box and celesta' },
  { id: 'winterCluster', title: 'Winter Cluster', instruments: 'Electric piano and night pads' },
];

/** Returns the index that lies offset tracks after trackIndex; the list wraps at both ends. */
export function offsetTrackIndex(trackIndex: number, offset: 1 | -1): number {
  return (trackIndex + offset + TRACKS.length) % TRACKS.length;
}
