import { advanceDays } from '../../../dev/testColonies';
import type { RangePreset } from '../../../src/types/chart';
import type { Colony } from '../../../src/types/colony';
import type { RecordScope } from '../../../src/types/records';
import { CHART_DEFINITIONS } from '../../../src/utils/charts/chartDefinitions';
import { createSampleChart, loadChartSamples } from '../../../src/utils/charts/sampleChart';
import { encodeExport } from '../../../src/utils/export/encodeExport';
import { createExportContext, EXPORT_TABLE_IDS, EXPORT_TABLES } from '../../../src/utils/export/exportTables';
import { createRecordReader, type RecordReader } from '../../../src/utils/storage/recordReader';
import { createIslandColony, openTestStore } from '../storage/storeFixtures';
import { parseCsv, unzipFiles } from './exportFixtures';

const SCOPES: RecordScope[] = ['farm', 'outdoor', 'all'];

const COLUMNS_BY_SERIES_LABEL: Record<string, string[]> = {
  Queen: ['queens'],
  Workers: ['workers'],
  Brood: ['eggs', 'larvae', 'pupae'],
  Nurses: ['nurses'],
  Diggers: ['diggers'],
  Foragers: ['foragers'],
  Undertakers: ['undertakers'],
  Scouts: ['scouts'],
  Resting: ['resting_workers'],
  Born: ['births'],
  'Old age': ['deaths_age'],
  Hunger: ['deaths_starvation'],
  Predators: ['deaths_predator'],
  Rivals: ['deaths_rival'],
  Weather: ['deaths_weather'],
  'Brood lost': ['brood_deaths'],
  Stores: ['food_g'],
  Temperature: ['temp_c'],
  Moisture: ['moisture_pct'],
  Algae: ['algae_pct'],
  Moss: ['moss_pct'],
  Grass: ['grass_pct'],
  Mould: ['mould_pct'],
  Springtails: ['springtails'],
  'Tunnels and rooms': ['nest_area_cm2'],
  Territory: ['territory_m2'],
  Nests: ['nest_count'],
};

let colony: Colony;
let reader: RecordReader;

// The colony is on day 51, and its last two days are not saved.
beforeAll(async () => {
  const { store } = await openTestStore();
  colony = createIslandColony();
  await store.saveColony(colony);
  advanceDays(colony, 2);
  reader = createRecordReader(store, colony);
});

async function exportAllTables(scope: RecordScope, preset: RangePreset = 'all', name = colony.name) {
  const context = createExportContext(reader, { ...colony, name }, scope, preset);
  const documents = EXPORT_TABLE_IDS.map((tableId) => EXPORT_TABLES[tableId].createDocument(context));
  return unzipFiles((await encodeExport(name, documents, async () => {})).content);
}

describe('acceptance check 10: CSV export', () => {
  it('starts all five files with the simplified-data note', async () => {
    const files = await exportAllTables('all');

    const note = expect.stringMatching(/^\uFEFF# Simplified simulation data/);
    expect(files).toEqual({
      'daily-records.csv': note,
      'field-notes.csv': note,
      'weather.csv': note,
      'ants.csv': note,
      'nests.csv': note,
    });
  });

  it.each(SCOPES)("exports rows that equal the charts' values in the scope %s", async (scope) => {
    const rows = parseCsv((await exportAllTables(scope))['daily-records.csv']).filter((row) => row.scope === scope);
    expect(rows).toHaveLength(52);

    for (const definition of CHART_DEFINITIONS[scope]) {
      const samples = await loadChartSamples(reader, { definition, scope, firstDay: 0, lastDay: 51 });
      for (const { label, values } of createSampleChart(definition, samples)?.series ?? []) {
        const columns = COLUMNS_BY_SERIES_LABEL[label];
        expect(values).toEqual(
          rows
            .filter((row) => row[columns[0]] !== null)
            .map((row) => columns.reduce((sum, column) => sum + Number(row[column]), 0)),
        );
      }
    }
  });
});

describe('EXPORT_TABLES', () => {
  it.each(SCOPES)('announces as many rows as it exports in the scope %s', async (scope) => {
    const context = createExportContext(reader, colony, scope, 'month');

    const counts = await Promise.all(EXPORT_TABLE_IDS.map((tableId) => EXPORT_TABLES[tableId].countRows(context)));

    expect(Object.values(await exportAllTables(scope, 'month')).map((text) => parseCsv(text).length)).toEqual(counts);
  });

  it('limits the daily records to the last 30 days', async () => {
    const rows = parseCsv((await exportAllTables('farm', 'month'))['daily-records.csv']);

    expect([rows[0].day, rows[29].day, rows.length]).toEqual([22, 51, 30]);
  });

  it('exports the field notes oldest first', async () => {
    const ids = parseCsv((await exportAllTables('all'))['field-notes.csv']).map((row) => row.id);

    expect(ids).toEqual(ids.map((_id, index) => index + 1));
  });

  it("exports the player's weather call", async () => {
    expect(parseCsv((await exportAllTables('outdoor'))['weather.csv'])).toContainEqual(
      expect.objectContaining({ kind: 'downpour', source: 'player', day: 48, x_m: 20, y_m: 20, radius_m: 15 }),
    );
  });

  it("lists one ant for each member of the farm's population", async () => {
    const files = await exportAllTables('farm');

    expect(parseCsv(files['ants.csv'])).toHaveLength(parseCsv(files['nests.csv'])[0].population as number);
  });

  it.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['a,"b"', 'a,"b"'],
    ['../x', '../x'],
    ['蚁群 🐜', '蚁群 🐜'],
    ['Farm #1', 'Farm #1'],
  ])('keeps the colony name %s as text', async (name, expectedCell) => {
    expect(parseCsv((await exportAllTables('farm', 'month', name))['nests.csv'])[0].colony).toBe(expectedCell);
  });
});
