import type { SqlDatabase } from '../../types/sqlDatabase';
import type { Terrain } from '../../types/terrain';
import { computeByteChecksum, computeTextChecksum } from './checksum';
import { concatenateBytes } from './concatenateBytes';
import { countRows } from './sqlRows';

export interface TerrainRow {
  /** A JSON array of the names of the layers, which all have the same length. */
  layerNames: string;
  layers: Uint8Array;
  /** The fields that are not layers, as JSON. */
  data: string;
  checksum: number;
}

function computeTerrainChecksum({ layerNames, layers, data }: Omit<TerrainRow, 'checksum'>): number {
  return computeByteChecksum(layers, computeTextChecksum(layerNames + data));
}

export function serializeTerrain(terrain: Terrain): TerrainRow {
  const entries = Object.entries(terrain);
  const layerEntries = entries.filter(([, value]) => value instanceof Uint8Array);
  const row = {
    layerNames: JSON.stringify(layerEntries.map(([name]) => name)),
    layers: concatenateBytes(layerEntries.map(([, layer]) => layer)),
    data: JSON.stringify(Object.fromEntries(entries.filter((entry) => !layerEntries.includes(entry)))),
  };
  return { ...row, checksum: computeTerrainChecksum(row) };
}

export function parseTerrain(row: TerrainRow): Terrain {
  if (computeTerrainChecksum(row) !== row.checksum) throw new Error('terrain.checksum does not match the terrain');
  const layerNames: string[] = JSON.parse(row.layerNames);
  const layerLength = row.layers.length / layerNames.length;
  const layers = layerNames.map((name, index) => [
    name,
    row.layers.slice(index * layerLength, (index + 1) * layerLength),
  ]);
  return { ...JSON.parse(row.data), ...Object.fromEntries(layers) };
}

/** The terrain never changes, so only the first save that has one writes it. */
export async function writeTerrainOnce(database: SqlDatabase, colonyId: string, terrain: Terrain): Promise<void> {
  if ((await countRows(database, 'terrain WHERE colony_id = ?', [colonyId])) > 0) return;
  const { layerNames, layers, data, checksum } = serializeTerrain(terrain);
  await database.runAsync(
    'INSERT INTO terrain (colony_id, layer_names, layers, data, checksum) VALUES (?, ?, ?, ?, ?)',
    [colonyId, layerNames, layers, data, checksum],
  );
}

export async function readTerrainRow(database: SqlDatabase, colonyId: string): Promise<TerrainRow | null> {
  const rows = await database.getAllAsync<TerrainRow>(
    'SELECT layer_names AS layerNames, layers, data, checksum FROM terrain WHERE colony_id = ?',
    [colonyId],
  );
  return rows[0] ?? null;
}
