// Millimetres from the top left of the glass, y down.
export const FARM_WIDTH_MM = 300;
export const FARM_HEIGHT_MM = 400;
export const GROUND_Y = 86;
export const FEEDER_X = 72;
export const MISTER_X = 238;
export const PORT_X = 277;
export const PORT_Y = 45;

/** The soil under the mister, which stays wetter than the farm's mean. */
export const DAMP_PATCH = { x: MISTER_X, y: GROUND_Y + 6, radiusMm: 22 };
