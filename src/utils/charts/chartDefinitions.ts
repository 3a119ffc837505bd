import type { ChartAxis, ChartSeries } from '../../types/chart';
import type { RecordScope, StatSample } from '../../types/records';
import type { SampleField } from '../../types/recordStore';
import { formatCount, formatQuantity } from '../format/formatCount';
import { formatChartValue } from './formatChartValue';

interface SeriesDefinition extends Omit<ChartSeries, 'values' | 'band'> {
  /** The series is the sum of these fields. */
  fields: SampleField[];
  isHiddenWhileZero?: boolean;
}

export interface ChartDefinition {
  title: string;
  axis: ChartAxis;
  secondaryAxis?: ChartAxis;
  series: SeriesDefinition[];
  /** Downsampling keeps the troughs of these fields as well as all peaks. A sample without them is not charted. */
  mainFields: SampleField[];
  /** Omits the markers of the player's actions. */
  areMarkersHidden?: boolean;
  getHeadline(sample: StatSample): string;
}

const JOB_SERIES: SeriesDefinition[] = [
  { label: 'Nurses', color: 'success', shape: 'area', fields: ['nurses'] },
  { label: 'Diggers', color: 'accent', shape: 'area', fields: ['diggers'] },
  { label: 'Foragers', color: 'info', shape: 'area', fields: ['foragers'] },
  { label: 'Undertakers', color: 'accentSecondary', shape: 'area', fields: ['undertakers'] },
  { label: 'Scouts', color: 'danger', shape: 'area', fields: ['scouts'] },
];

export function sumSampleFields(sample: StatSample, fields: SampleField[]): number {
  let sum = 0;
  for (const field of fields) sum += sample[field] ?? 0;
  return sum;
}

function describeLargestJob(sample: StatSample): string {
  if (sample.workers === 0) return 'No workers yet';
  const counts = JOB_SERIES.map((series) => sumSampleFields(sample, series.fields));
  const largestCount = Math.max(...counts);
  const label = JOB_SERIES[counts.indexOf(largestCount)].label.toLowerCase();
  return `${Math.round((100 * largestCount) / sample.workers)}% ${label}`;
}

export const POPULATION_CHART: ChartDefinition = {
  title: 'Population',
  axis: { title: 'Ants and brood', unitSuffix: '' },
  series: [
    { label: 'Queen', color: 'accentSecondary', shape: 'area', fields: ['queens'], isHiddenWhileZero: true },
    { label: 'Workers', color: 'accent', shape: 'area', fields: ['workers'] },
    { label: 'Brood', color: 'success', shape: 'area', fields: ['eggs', 'larvae', 'pupae'] },
  ],
  mainFields: ['population'],
  getHeadline: (sample) => formatCount(sample.population),
};

const JOBS_CHART: ChartDefinition = {
  title: 'Jobs',
  axis: { title: 'Workers', unitSuffix: '' },
  series: [...JOB_SERIES, { label: 'Resting', color: 'text', shape: 'dashedLine', fields: ['restingWorkers'] }],
  mainFields: ['workers'],
  getHeadline: describeLargestJob,
};

const BIRTHS_AND_DEATHS_CHART: ChartDefinition = {
  title: 'Births and deaths',
  axis: { title: 'Ants per day', unitSuffix: '' },
  series: [
    { label: 'Born', color: 'success', shape: 'line', fields: ['births'] },
    { label: 'Old age', color: 'accentSecondary', shape: 'area', fields: ['deathsAge'] },
    { label: 'Hunger', color: 'accent', shape: 'area', fields: ['deathsStarvation'], isHiddenWhileZero: true },
    { label: 'Predators', color: 'mutedText', shape: 'area', fields: ['deathsPredator'], isHiddenWhileZero: true },
    { label: 'Rivals', color: 'danger', shape: 'area', fields: ['deathsRival'], isHiddenWhileZero: true },
    { label: 'Weather', color: 'info', shape: 'area', fields: ['deathsWeather'], isHiddenWhileZero: true },
    { label: 'Brood lost', color: 'text', shape: 'dashedLine', fields: ['broodDeaths'], isHiddenWhileZero: true },
  ],
  mainFields: ['deaths'],
  getHeadline: (sample) => `${formatCount(sample.births)} born, ${formatCount(sample.deaths)} died`,
};

const FOOD_CHART: ChartDefinition = {
  title: 'Food',
  axis: { title: 'Stored food (g)', unitSuffix: ' g', minimumExtent: 0.004 },
  series: [{ label: 'Stores', color: 'accent', shape: 'area', fields: ['foodG'] }],
  mainFields: ['foodG'],
  getHeadline: (sample) => `${formatChartValue(Number(sample.foodG.toPrecision(3)))} g stored`,
};

const CLIMATE_CHART: ChartDefinition = {
  title: 'Climate',
  axis: { title: 'Temperature (°C)', unitSuffix: ' °C', minimumExtent: 40 },
  secondaryAxis: { title: 'Moisture (%)', unitSuffix: '%', minimumExtent: 100 },
  series: [
    { label: 'Temperature', color: 'accent', shape: 'dashedLine', fields: ['tempC'] },
    { label: 'Moisture', color: 'info', shape: 'line', fields: ['moisturePct'], isOnSecondaryAxis: true },
  ],
  mainFields: ['tempC', 'moisturePct'],
  getHeadline: ({ tempC, moisturePct }) => `${tempC?.toFixed(1)} °C, ${moisturePct?.toFixed(0)}% moisture`,
};

const ECOLOGY_CHART: ChartDefinition = {
  title: 'Ecology',
  axis: { title: 'Cover (%)', unitSuffix: '%' },
  secondaryAxis: { title: 'Springtails', unitSuffix: '' },
  series: [
    { label: 'Algae', color: 'info', shape: 'line', fields: ['algaePct'] },
    { label: 'Moss', color: 'success', shape: 'line', fields: ['mossPct'] },
    { label: 'Grass', color: 'accent', shape: 'line', fields: ['grassPct'] },
    { label: 'Mould', color: 'accentSecondary', shape: 'line', fields: ['mouldPct'] },
    { label: 'Springtails', color: 'text', shape: 'dashedLine', fields: ['springtails'], isOnSecondaryAxis: true },
  ],
  mainFields: ['springtails'],
  getHeadline: (sample) => formatQuantity(sample.springtails ?? 0, 'springtail'),
};

const FARM_TERRITORY_CHART: ChartDefinition = {
  title: 'Territory',
  axis: { title: 'Dug area (cm²)', unitSuffix: ' cm²' },
  series: [{ label: 'Tunnels and rooms', color: 'accent', shape: 'area', fields: ['nestAreaCm2'] }],
  mainFields: ['nestAreaCm2'],
  getHeadline: (sample) => `${formatCount(sample.nestAreaCm2 ?? 0)} cm² dug`,
};

const ISLAND_TERRITORY_CHART: ChartDefinition = {
  title: 'Territory',
  axis: { title: 'Territory (m²)', unitSuffix: ' m²' },
  secondaryAxis: { title: 'Nests', unitSuffix: '' },
  series: [
    { label: 'Territory', color: 'success', shape: 'area', fields: ['territoryM2'] },
    { label: 'Nests', color: 'accent', shape: 'dashedLine', fields: ['nestCount'], isOnSecondaryAxis: true },
  ],
  mainFields: ['territoryM2'],
  getHeadline: (sample) => `${formatCount(sample.territoryM2 ?? 0)} m², ${formatQuantity(sample.nestCount, 'nest')}`,
};

const COUNT_CHARTS = [POPULATION_CHART, JOBS_CHART, BIRTHS_AND_DEATHS_CHART, FOOD_CHART];

/** Climate and ecology cannot be summed, so the samples of the scope All repeat those of the farm. */
export const CHART_DEFINITIONS: Record<RecordScope, ChartDefinition[]> = {
  farm: [...COUNT_CHARTS, CLIMATE_CHART, ECOLOGY_CHART, FARM_TERRITORY_CHART],
  outdoor: [...COUNT_CHARTS, CLIMATE_CHART, ECOLOGY_CHART, ISLAND_TERRITORY_CHART],
  all: [
    ...COUNT_CHARTS,
    { ...CLIMATE_CHART, title: 'Farm climate' },
    { ...ECOLOGY_CHART, title: 'Farm ecology' },
    ISLAND_TERRITORY_CHART,
  ],
};
