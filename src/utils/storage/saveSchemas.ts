import Joi from 'joi';

import type { ColonySnapshot } from '../../types/colonySnapshot';
import { COLONY_PHASES, PORT_STATES, SOIL_IDS, SPEEDS } from '../simulation/colony/colonyValues';
import { LIGHT_MODES } from '../simulation/farm/habitat';
import { SPECIES_IDS } from '../simulation/species/speciesCatalog';

const VALIDATION_OPTIONS: Joi.ValidationOptions = { allowUnknown: true, convert: false, presence: 'required' };

const COUNT = Joi.number().integer().min(0);
const AMOUNT = Joi.number().min(0);
const PERCENTAGE = AMOUNT.max(100);

const HEADER_SCHEMA = Joi.object({
  id: Joi.string(),
  name: Joi.string(),
  speciesId: Joi.valid(...SPECIES_IDS),
  soilId: Joi.valid(...SOIL_IDS),
  seed: Joi.string().pattern(/^-?\d{1,19}$/),
  createdAt: Joi.string(),
  tick: COUNT,
  speed: Joi.valid(...SPEEDS),
  portState: Joi.valid(...PORT_STATES),
  phase: Joi.valid(...COLONY_PHASES),
  population: COUNT,
});

const SNAPSHOT_SCHEMA = Joi.object({
  habitat: Joi.object({
    lightMode: Joi.valid(...LIGHT_MODES),
    lightColor: Joi.string(),
    brightness: AMOUNT,
    misterAuto: Joi.boolean(),
    heatMatOn: Joi.boolean(),
    heatTargetC: Joi.number(),
    moisturePct: PERCENTAGE,
    temperatureC: Joi.number(),
    dryDays: AMOUNT,
    wetDays: AMOUNT,
    hotDays: AMOUNT,
  }),
  ecology: Joi.object({
    mouldPct: PERCENTAGE,
    springtails: AMOUNT,
    algaePct: PERCENTAGE,
    mossPct: PERCENTAGE,
    grassPct: PERCENTAGE,
  }),
  rooms: Joi.array().items(
    Joi.object({ id: COUNT, x: Joi.number(), floorY: Joi.number(), sugarUg: AMOUNT, proteinUg: AMOUNT }).optional(),
  ),
  foodItems: Joi.array().items(Joi.object({ id: COUNT, x: Joi.number(), remainingUg: AMOUNT }).optional()),
});

/** Returns the first problem with the columns of a colony row, or undefined if there is none. */
export function findHeaderError(header: object): Error | undefined {
  return HEADER_SCHEMA.validate(header, VALIDATION_OPTIONS).error;
}

/** Throws on an invalid header or small record. Ants are too many for joi; restoreColony checks them. */
export function assertValidSave(header: object, { habitat, ecology, rooms, foodItems }: ColonySnapshot): void {
  const error =
    findHeaderError(header) ??
    SNAPSHOT_SCHEMA.validate({ habitat, ecology, rooms, foodItems }, VALIDATION_OPTIONS).error;
  if (error) throw error;
}

/** Throws if container holds NaN or an infinity at any depth. JSON would write it as null, and the save would not load. */
export function assertFiniteNumbers(container: object): void {
  const values: unknown[] = Array.isArray(container) ? container : Object.values(container);
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    if (typeof value === 'number') {
      // The product is NaN for exactly these values; a call of Number.isFinite would double the time on Hermes.
      if (value * 0 !== 0) throw new Error(`Value ${value} at key ${Object.keys(container)[index]} is not finite`);
    } else if (typeof value === 'object' && value !== null) {
      assertFiniteNumbers(value);
    }
  }
}
