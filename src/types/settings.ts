export type Look = 'glass' | 'classic';
export type SkyMode = 'slow' | 'local' | 'time_lapse' | 'off';

export interface Settings {
  look: Look;
  sky: SkyMode;
  /** 0 to 1. */
  ambientVolume: number;
  /** 0 to 1. */
  radioVolume: number;
  isRadioOn: boolean;
  isLoudspeakerOn: boolean;
  /** 0 to 7. */
  trackIndex: number;
  /** The identifiers of the first-run hints that have been shown. */
  shownHintIds: string[];
  /** The screen's physical density from the field guide's calibration, or null before calibration. */
  pointsPerMm: number | null;
}
