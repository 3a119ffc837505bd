import { readFileSync } from 'node:fs';

import Joi from 'joi';

import type { Command } from '../../src/types/command';
import { MANUAL_FOOD_TYPES } from '../../src/utils/simulation/farm/foodItems';
import { LIGHT_MODES } from '../../src/utils/simulation/farm/habitat';

/** command is applied just after the sample of day. */
export interface TimedCommand {
  day: number;
  command: Command;
}

const TOGGLE_FIELDS = { enabled: Joi.boolean() };
const POINT_FIELDS = { x: Joi.number(), y: Joi.number() };

// The simulation checks the ranges; these schemas check the names and types of the fields.
const COMMAND_FIELDS: Record<Command['type'], Joi.SchemaMap> = {
  setLight: { mode: Joi.valid(...LIGHT_MODES), color: Joi.string(), brightness: Joi.number() },
  setMisterAuto: TOGGLE_FIELDS,
  mistFarm: {},
  setHeatMat: { ...TOGGLE_FIELDS, targetC: Joi.number() },
  setAutoFeeder: TOGGLE_FIELDS,
  addFood: { foodType: Joi.valid(...MANUAL_FOOD_TYPES) },
  setPortState: { portState: Joi.valid('decided_contained', 'open') },
  triggerLightning: POINT_FIELDS,
  triggerDownpour: POINT_FIELDS,
};

const ENTRY_SCHEMA = Joi.object({
  day: Joi.number().integer().min(0),
  type: Joi.valid(...Object.keys(COMMAND_FIELDS)),
}).when('.type', {
  switch: Object.entries(COMMAND_FIELDS).map(([type, fields]) => ({ is: type, then: Joi.object().append(fields) })),
});
const FILE_SCHEMA = Joi.array().items(ENTRY_SCHEMA.optional()).label('the content').prefs({ presence: 'required' });

export function readCommandFile(filePath: string): TimedCommand[] {
  try {
    const { value, error } = FILE_SCHEMA.validate(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
    if (error) throw error;
    return value.map(({ day, ...command }) => ({ day, command }));
  } catch (error) {
    throw new Error(`--commands ${filePath}: ${error instanceof Error ? error.message : error}`);
  }
}
