import { parseArgs } from 'node:util';

import type { SoilId, Speed } from '../../src/types/colony';
import type { SpeciesId } from '../../src/types/species';
import { SOIL_IDS, SPEEDS } from '../../src/utils/simulation/colony/colonyValues';
import { SPECIES_IDS } from '../../src/utils/simulation/species/speciesCatalog';
import { validateSeed } from '../../src/utils/validation/colonyForm';
import { readCommandFile, type TimedCommand } from './commandFile';

const PORT_ANSWERS = ['contained', 'open'] as const;
const MAX_DAY_COUNT = 36_500;
const OPTION_NAMES = ['species', 'seed', 'days', 'soil', 'port', 'commands', 'reload-interval', 'speed'];

export interface SimulateOptions {
  speciesId: SpeciesId;
  soilId: SoilId;
  seed: string;
  dayCount: number;
  /** The answer to the port decision. */
  port: (typeof PORT_ANSWERS)[number];
  commands: TimedCommand[];
  /** Saves and loads the colony through the store every this many days. */
  reloadIntervalDays?: number;
  /** Advances through the runner at this speed, instead of calling the simulation directly. */
  speed?: Speed;
}

function parseChoice<Choice>(name: string, text: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => String(candidate) === text.trim());
  if (choice === undefined) throw new Error(`--${name} must be one of ${choices.join(', ')}; received "${text}"`);
  return choice;
}

function parseDayCount(name: string, text: string, min: number): number {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  if (count >= min && count <= MAX_DAY_COUNT) return count;
  throw new Error(`--${name} must be an integer from ${min} to ${MAX_DAY_COUNT}; received "${text}"`);
}

function parseSeed(text: string): string {
  const { value } = validateSeed(text);
  if (value === undefined) throw new Error(`--seed must be a signed 64-bit integer; received "${text}"`);
  return value;
}

/** parseArgs takes a value that starts with "-" for an option, so a negative number is joined to the name before it. */
function joinNegativeValues(args: string[]): string[] {
  const isNegativeNumber = (index: number): boolean => index > 0 && /^-\d/.test(args[index] ?? '');
  return args.flatMap((arg, index) => {
    if (isNegativeNumber(index)) return [];
    return isNegativeNumber(index + 1) ? `${arg}=${args[index + 1]}` : arg;
  });
}

export function parseSimulateOptions(args: string[]): SimulateOptions {
  const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' as const }]));
  const { values } = parseArgs({ args: joinNegativeValues(args), options });
  const { soil = 'loam', port = 'contained', commands, speed, 'reload-interval': reloadInterval } = values;

  function getRequiredValue(name: string): string {
    const value = values[name];
    if (value === undefined) throw new Error(`--${name} is required; usage: --species ID --seed N --days N`);
    return value;
  }

  return {
    speciesId: parseChoice('species', getRequiredValue('species'), SPECIES_IDS),
    seed: parseSeed(getRequiredValue('seed')),
    dayCount: parseDayCount('days', getRequiredValue('days'), 0),
    soilId: parseChoice('soil', soil, SOIL_IDS),
    port: parseChoice('port', port, PORT_ANSWERS),
    commands: commands === undefined ? [] : readCommandFile(commands),
    reloadIntervalDays: reloadInterval === undefined ? undefined : parseDayCount('reload-interval', reloadInterval, 1),
    speed: speed === undefined ? undefined : parseChoice('speed', speed, SPEEDS),
  };
}
