import type { Colony } from '../../types/colony';
import type { OutdoorNest } from '../../types/island';
import type { RecordScope } from '../../types/records';
import { roundTo } from '../math';
import { getFarmPopulation } from '../simulation/farm/population';
import { FARM_NEST_ID, getNestPopulation } from '../simulation/island/nests';
import { getDay } from '../simulation/time/calendar';
import type { CsvColumn } from './csv';

interface NestCsvRow extends Pick<OutdoorNest, 'id' | 'speciesId' | 'x' | 'y' | 'foundedTick'> {
  day: number;
  kind: OutdoorNest['kind'] | 'farm';
  biome: OutdoorNest['biome'] | 'farm';
  population: number;
  territoryM2: number | null;
}

export const NEST_COLUMNS: CsvColumn<NestCsvRow>[] = [
  { name: 'id', getValue: (nest) => nest.id },
  { name: 'day', getValue: (nest) => nest.day },
  { name: 'kind', getValue: (nest) => nest.kind },
  { name: 'species', getValue: (nest) => nest.speciesId },
  { name: 'biome', getValue: (nest) => nest.biome },
  { name: 'x_m', getValue: (nest) => roundTo(nest.x, 100) },
  { name: 'y_m', getValue: (nest) => roundTo(nest.y, 100) },
  { name: 'founded_day', getValue: (nest) => getDay(nest.foundedTick) },
  { name: 'population', getValue: (nest) => nest.population },
  { name: 'territory_m2', getValue: (nest) => (nest.territoryM2 === null ? null : roundTo(nest.territoryM2, 10)) },
];

/** The farm is at the island's origin. Rival nests are listed with the outdoor ones. */
export function listNestRows({ farm, island, speciesId, tick }: Colony, scope: RecordScope): NestCsvRow[] {
  const day = getDay(tick);
  const farmRow: NestCsvRow = {
    id: FARM_NEST_ID,
    day,
    kind: 'farm',
    speciesId,
    biome: 'farm',
    x: 0,
    y: 0,
    foundedTick: 0,
    population: getFarmPopulation(farm),
    territoryM2: null,
  };
  if (scope === 'farm') return [farmRow];
  const outdoorRows = (island?.nests ?? []).map((nest) => ({ ...nest, day, population: getNestPopulation(nest) }));
  return scope === 'outdoor' ? outdoorRows : [farmRow, ...outdoorRows];
}
