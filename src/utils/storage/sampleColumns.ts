import type { SampleField } from '../../types/recordStore';

/** The column name of each sample field, in the database and in CSV files, in the CSV's column order. */
export const SAMPLE_COLUMN_NAMES: Record<SampleField, string> = {
  population: 'population',
  queens: 'queens',
  workers: 'workers',
  eggs: 'eggs',
  larvae: 'larvae',
  pupae: 'pupae',
  eggsLaid: 'eggs_laid',
  births: 'births',
  deaths: 'deaths',
  deathsAge: 'deaths_age',
  deathsStarvation: 'deaths_starvation',
  deathsPredator: 'deaths_predator',
  deathsRival: 'deaths_rival',
  deathsWeather: 'deaths_weather',
  broodDeaths: 'brood_deaths',
  nurses: 'nurses',
  diggers: 'diggers',
  foragers: 'foragers',
  undertakers: 'undertakers',
  scouts: 'scouts',
  restingWorkers: 'resting_workers',
  foodG: 'food_g',
  tempC: 'temp_c',
  moisturePct: 'moisture_pct',
  mouldPct: 'mould_pct',
  springtails: 'springtails',
  algaePct: 'algae_pct',
  mossPct: 'moss_pct',
  grassPct: 'grass_pct',
  nestAreaCm2: 'nest_area_cm2',
  nestCount: 'nest_count',
  territoryM2: 'territory_m2',
};

export const SAMPLE_FIELDS = Object.keys(SAMPLE_COLUMN_NAMES) as SampleField[];
