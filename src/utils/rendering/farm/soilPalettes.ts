import type { SoilId } from '../../../types/colony';

export interface SoilPalette {
  /** Colors of the beds, from topsoil to bedrock. */
  beds: readonly string[];
  /** Strength of the grain texture, from 0 to 1. */
  grainContrast: number;
  /** The back wall of tunnels and rooms, bright enough for a contrast of 3:1 with every species. */
  wall: string;
  /** The lit edge of floors. */
  lip: string;
  /** Excavated soil on the mound. */
  spoil: string;
  stones: readonly string[];
}

export const SOIL_PALETTES: Record<SoilId, SoilPalette> = {
  loam: {
    beds: ['#30231a', '#4a3423', '#63462c', '#52301d', '#8c6c44', '#583c27', '#372d26'],
    grainContrast: 0.86,
    wall: '#ffcb82',
    lip: '#ffd48e',
    spoil: '#a87848',
    stones: ['#a89a86', '#7d7468', '#c4ac88', '#6a5a4c'],
  },
  sand: {
    beds: ['#7a5630', '#d0a460', '#ecca88', '#c48c4c', '#f6e0b0', '#dcb068', '#a87c4c'],
    grainContrast: 0.6,
    wall: '#d69a58',
    lip: '#ffdf9f',
    spoil: '#dcae68',
    stones: ['#e8dcc4', '#a89884', '#c8a070', '#80766c'],
  },
  red_clay: {
    beds: ['#44261a', '#7c3c26', '#985030', '#682e1e', '#b47850', '#844028', '#582a1e'],
    grainContrast: 0.8,
    wall: '#fcb884',
    lip: '#f6b884',
    spoil: '#b85c32',
    stones: ['#d8b494', '#8c6c5c', '#b87c58', '#6c5048'],
  },
  chalk: {
    beds: ['#5c5040', '#c4b89e', '#e8e0cc', '#b4a88e', '#f4eedd', '#d2c7ae', '#a39a88'],
    grainContrast: 0.55,
    wall: '#bea67e',
    lip: '#fffaea',
    spoil: '#e0d6be',
    stones: ['#4c4e54', '#f4f0e4', '#74767a', '#d8d0bc'],
  },
  peat: {
    beds: ['#1e1810', '#30221a', '#45301e', '#221812', '#54401f', '#302418', '#1c1612'],
    grainContrast: 1,
    wall: '#dcb478',
    lip: '#e0c084',
    spoil: '#5c422a',
    stones: ['#6c5c40', '#504634', '#84704c', '#3c342a'],
  },
  volcanic: {
    beds: ['#242226', '#3c3a40', '#58545a', '#2a272c', '#7a4434', '#48454c', '#252328'],
    grainContrast: 1,
    wall: '#d8c4b0',
    lip: '#d0c6c0',
    spoil: '#625e66',
    stones: ['#a4523a', '#34323a', '#b8b0a4', '#5c5a62'],
  },
};
