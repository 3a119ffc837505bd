export interface SkyState {
  /** Time of day in [0, 1): 0 is midnight and 0.5 is midday. */
  dayFraction: number;
  /** 1 at midday, 0 at sunrise and sunset, negative at night. */
  sunElevation: number;
  /** 0 at night to 1 in full daylight. */
  daylight: number;
  /** Strength of the dawn or dusk color, 0 to 1. It peaks with the sun on the horizon. */
  twilight: number;
}
