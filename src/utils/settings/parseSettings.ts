import Joi from 'joi';

import type { Settings } from '../../types/settings';
import { TRACKS } from '../audio/tracks';

export const DEFAULT_SETTINGS: Settings = {
  look: 'glass',
  sky: 'slow',
  ambientVolume: 0.7,
  radioVolume: 0.5,
  isRadioOn: false,
  isLoudspeakerOn: false,
  trackIndex: 0,
  shownHintIds: [],
  pointsPerMm: null,
};

const VALUE_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  look: Joi.valid('glass', 'classic'),
  sky: Joi.valid('slow', 'local', 'time_lapse', 'off'),
  ambientVolume: Joi.number().min(0).max(1),
  radioVolume: Joi.number().min(0).max(1),
  isRadioOn: Joi.boolean(),
  isLoudspeakerOn: Joi.boolean(),
  trackIndex: Joi.number().integer().min(0).less(TRACKS.length),
  shownHintIds: Joi.array().items(Joi.string()),
  pointsPerMm: Joi.number().min(1).max(20).allow(null),
};

function parseJsonObject(json: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(json) };
  } catch {
    return {};
  }
}

/** Replaces each missing or invalid value in json with its default. */
export function parseSettings(json: string): Settings {
  const storedValues = parseJsonObject(json);
  const validEntries = Object.entries(VALUE_SCHEMAS)
    .filter(([key, schema]) => !schema.required().validate(storedValues[key], { convert: false }).error)
    .map(([key]) => [key, storedValues[key]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}
