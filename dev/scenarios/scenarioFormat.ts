import type { Colony } from '../../src/types/colony';
import { createColonySnapshot, restoreColony } from '../../src/utils/simulation/colony/colonySnapshot';

/** Returns colony, with its terrain and its unsaved history, as JSON. */
export function serializeScenario(colony: Colony): string {
  const { pendingSamples, pendingNotes, pendingWeatherEvents } = colony.records;
  const terrainEntries = Object.entries(colony.terrain ?? {});
  return JSON.stringify({
    snapshot: createColonySnapshot(colony),
    history: { pendingSamples, pendingNotes, pendingWeatherEvents },
    terrain:
      colony.terrain &&
      Object.fromEntries(terrainEntries.map(([key, value]) => [key, value instanceof Uint8Array ? [...value] : value])),
  });
}

export function parseScenario(json: string): Colony {
  const { snapshot, history, terrain } = JSON.parse(json);
  for (const key of Object.keys(terrain ?? {})) {
    if (Array.isArray(terrain[key])) terrain[key] = new Uint8Array(terrain[key]);
  }
  const colony = restoreColony(snapshot, terrain);
  Object.assign(colony.records, history);
  return colony;
}
