import fc from 'fast-check';
import Papa from 'papaparse';

import { type CsvColumn, formatCsvHeader, formatCsvRows } from '../../../src/utils/export/csv';
import { formatDailyRecordsCsv } from '../../../src/utils/export/dailyRecordsCsv';
import { createExportFileName } from '../../../src/utils/export/exportFileName';
import { createSample } from '../storage/storeFixtures';

type Cell = string | number | null;

const SOURCE = { speciesId: 'harvester', seed: '9007199254740993' } as const;
const COLUMNS: CsvColumn<Cell>[] = [
  { name: 'id', getValue: () => 1 },
  { name: 'value', getValue: (cell) => cell },
];

describe('formatCsvHeader', () => {
  const [commentLine] = formatCsvHeader(SOURCE, COLUMNS).split('\r\n');

  it('starts with a byte order mark and the simplified-data comment', () => {
    expect(commentLine).toMatch(/^\uFEFF# Simplified simulation data from Queenright /);
  });

  it('names the species, the exact seed and the model version', () => {
    expect(commentLine).toMatch(/species harvester; seed 9007199254740993; model version \d+/);
  });

  it('has no comma in the comment', () => {
    expect(commentLine).not.toContain(',');
  });
});

describe('formatCsvRows', () => {
  it.each<[Cell, string]>([
    ['Farm #1', '"Farm #1"'],
    ['a,"b"', '"a,""b"""'],
    ['=SUM(A1)', `"'=SUM(A1)"`],
    ['@a\nb', `"'@a\nb"`],
    ['-3', `"'-3"`],
    [-3.5, '-3.5'],
    [12345, '12345'],
    [null, ''],
  ])('writes %j as %s', (cell, expectedText) => {
    expect(formatCsvRows(COLUMNS, [cell])).toBe(`1,${expectedText}\r\n`);
  });

  it('writes any text that is not a formula so that it parses back exactly', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', ' ', ',', '"', '\n', '\r', '#', '=', '蚁', '🐜') });
    fc.assert(
      fc.property(texts, (text) => {
        const [row] = Papa.parse<string[]>(formatCsvRows(COLUMNS, [`x${text}`]), {
          delimiter: ',',
          newline: '\r\n',
        }).data;
        expect(row).toEqual(['1', `x${text}`]);
      }),
    );
  });
});

describe('formatDailyRecordsCsv', () => {
  const [, columnLine, rowLine] = formatDailyRecordsCsv(SOURCE, [createSample(104, { territoryM2: null })]).split(
    '\r\n',
  );

  it('has the documented columns in order', () => {
    expect(columnLine).toBe(
      'day,date,scope,population,queens,workers,eggs,larvae,pupae,eggs_laid,births,deaths,deaths_age,' +
        'deaths_starvation,deaths_predator,deaths_rival,deaths_weather,brood_deaths,nurses,diggers,foragers,' +
        'undertakers,scouts,resting_workers,food_g,temp_c,moisture_pct,mould_pct,springtails,algae_pct,moss_pct,' +
        'grass_pct,nest_area_cm2,nest_count,territory_m2',
    );
  });

  it('writes the date, and an empty cell for a value that does not apply', () => {
    expect(rowLine).toBe(`104,"14 Jul, Year 1","farm",${'0,'.repeat(31)}`);
  });
});

describe('createExportFileName', () => {
  it.each([
    ['=SUM(A1)', 'queenright-SUM-A1-ants.csv'],
    ['a,"b"', 'queenright-a-b-ants.csv'],
    ['../x', 'queenright-x-ants.csv'],
    ['蚁群 🐜', 'queenright-蚁群-ants.csv'],
    ['Farm #1', 'queenright-Farm-1-ants.csv'],
    ['🐜', 'queenright-ants.csv'],
  ])('turns %s into %s', (colonyName, expectedName) => {
    expect(createExportFileName(colonyName, 'ants', 'csv')).toBe(expectedName);
  });
});
