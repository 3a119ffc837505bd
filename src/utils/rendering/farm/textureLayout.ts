/** Dimensions shared by the generators in tools/farm and the shaders that sample their output. */
export const GRAIN_TILE_MM = 28;
export const GRAIN_TILE_PX = 1536;
export const NOISE_TILE_MM = 96;
export const THATCH_TILE_MM = 48;

/** Loose grains and pebbles are square grids of lit, nearly white stones with their shadows. */
export const LOOSE_GRAIN_COLUMN_COUNT = 4;
export const LOOSE_GRAIN_CELL_PX = 128;
export const PEBBLE_COLUMN_COUNT = 3;
export const PEBBLE_CELL_PX = 384;

/** The out-of-focus grass spans the glass from its top to just below the ground. */
export const BACKDROP_HEIGHT_MM = 100;
