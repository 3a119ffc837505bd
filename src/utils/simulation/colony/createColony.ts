import type { Colony } from '../../../types/colony';
import { createFarm } from '../farm/createFarm';
import { reseedIsland } from '../island/island';
import { createRandomStream } from '../random/randomStream';
import { addFieldNote, createColonyRecords } from '../records/colonyRecords';
import { recordDailySamples } from '../records/dailySamples';
import { getSpecies } from '../species/speciesCatalog';

export type ColonyOptions = Pick<Colony, 'id' | 'name' | 'speciesId' | 'soilId' | 'seed' | 'createdAt'>;

/** Releases a queen into an empty farm. Only speciesId and seed affect what follows. */
export function createColony({ id, name, speciesId, soilId, seed, createdAt }: ColonyOptions): Colony {
  const species = getSpecies(speciesId);
  const colony: Colony = {
    id,
    name,
    speciesId,
    soilId,
    seed,
    createdAt,
    tick: 0,
    speed: 1,
    isPaused: false,
    portState: 'closed',
    phase: 'founding',
    farm: createFarm(species, seed),
    terrain: null,
    island: null,
    records: createColonyRecords(),
  };
  const text = `A ${species.commonName.toLowerCase()} queen was released into the farm.`;
  addFieldNote(colony, { category: 'population', text, isPlayerAction: true });
  recordDailySamples(colony);
  return colony;
}

/** Gives a copy of a colony the random streams of one replicate. Equal indices give equal streams. */
export function reseedColony(colony: Colony, replicateIndex: number): void {
  colony.farm.random = createRandomStream(colony.seed, `farm-replicate-${replicateIndex}`);
  if (colony.island) reseedIsland(colony.island, colony.seed, replicateIndex);
}
