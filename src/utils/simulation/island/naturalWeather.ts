import type { Colony } from '../../../types/colony';
import type { Island } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { nextChance, nextInRange } from '../random/randomStream';
import { addFieldNote, addWeatherEvent } from '../records/colonyRecords';
import { getDay, TICKS_PER_DAY } from '../time/calendar';
import { roundPoint } from './geometry';
import { addIslandNote, recordIslandMoment, toIslandLocation } from './islandNotes';
import { strikeDownpour, strikeLightning, type StrikeOutcome } from './strikes';
import { isDryLand, TERRAIN_SPAN_M } from './terrain/terrainGrid';
import { getSpellCondition, isDormantSeason, SPELL_DAYS } from './weather';

const STORM_LIGHTNING_DAILY_PROBABILITY = 0.7;
const STORM_DOWNPOUR_DAILY_PROBABILITY = 0.2;
const DROUGHT_LIGHTNING_DAILY_PROBABILITY = 0.06;

const SPELL_NOTES = {
  storm: 'A storm has rolled in over the island.',
  drought: 'A drought has set in. Food is scarce, and the ground is dry enough to burn.',
  snow: 'The first snow of the winter is falling.',
};

/** Returns a random point within the island's bounds, or null if that point is in water. */
function tryPickLandPoint(island: Island): IslandPoint | null {
  const random = island.weatherRandom;
  const { minX, minY, maxX, maxY } = island.terrain.landmarks.landBounds;
  const point = roundPoint({ x: nextInRange(random, minX, maxX), y: nextInRange(random, minY, maxY) });
  return isDryLand(island.terrain, point.x, point.y) ? point : null;
}

function reportSpell(colony: Colony, kind: keyof typeof SPELL_NOTES): void {
  const radiusM = TERRAIN_SPAN_M / 2;
  const weatherEventId = addWeatherEvent(colony, { kind, source: 'sim', x: 0, y: 0, radiusM, antsKilled: 0 });
  addFieldNote(colony, { scope: 'outdoor', category: 'weather', text: SPELL_NOTES[kind], weatherEventId });
}

function reportSpellChange(colony: Colony, spellIndex: number): void {
  const condition = getSpellCondition(colony.seed, spellIndex);
  const previousCondition = getSpellCondition(colony.seed, spellIndex - 1);
  if (condition === previousCondition) return;
  if (previousCondition === 'drought') addIslandNote(colony, 'weather', 'The drought has broken.', null);
  if (condition === 'storm' || condition === 'drought') reportSpell(colony, condition);
  if (condition === 'snow' && isFirstSnow(colony.seed, spellIndex)) reportSpell(colony, condition);
}

function isFirstSnow(seed: string, spellIndex: number): boolean {
  for (let index = spellIndex - 1; isDormantSeason(index * SPELL_DAYS * TICKS_PER_DAY); index--) {
    if (getSpellCondition(seed, index) === 'snow') return false;
  }
  return true;
}

/** A strike of the island's own weather earns a note only when it kills or starts a fire. */
function reportStrike(colony: Colony, { event, text, hasStartedFire }: StrikeOutcome): void {
  if (event.antsKilled === 0 && !hasStartedFire) return;
  const location = toIslandLocation(event);
  addFieldNote(colony, { scope: 'outdoor', category: 'weather', text, location, weatherEventId: event.id });
  if (hasStartedFire) recordIslandMoment(colony, 'wildfire', 'Lightning has started a fire', event);
}

function reportSeasonChange(colony: Colony, island: Island): void {
  const isDormant = isDormantSeason(colony.tick);
  if (isDormant === isDormantSeason(colony.tick - TICKS_PER_DAY)) return;
  if (!island.nests.some((nest) => nest.kind === 'outdoor')) return;
  const text = isDormant
    ? 'Winter has come. The ponds are freezing, and the outdoor nests lie dormant until spring.'
    : 'The outdoor nests are waking, and the first foragers are out.';
  addIslandNote(colony, 'island', text, null);
}

/** Runs one day of the island's own weather: notes, lightning and downpours. */
export function updateNaturalWeather(colony: Colony, island: Island): void {
  const day = getDay(colony.tick);
  const spellIndex = Math.floor(day / SPELL_DAYS);
  reportSeasonChange(colony, island);
  if (day % SPELL_DAYS === 0) reportSpellChange(colony, spellIndex);

  const tryStrike = (strike: typeof strikeLightning, probability: number): void => {
    const point = nextChance(island.weatherRandom, probability) ? tryPickLandPoint(island) : null;
    if (point) reportStrike(colony, strike(colony, island, point, 'sim'));
  };
  const condition = getSpellCondition(colony.seed, spellIndex);
  if (condition === 'drought') tryStrike(strikeLightning, DROUGHT_LIGHTNING_DAILY_PROBABILITY);
  if (condition === 'storm') {
    tryStrike(strikeLightning, STORM_LIGHTNING_DAILY_PROBABILITY);
    tryStrike(strikeDownpour, STORM_DOWNPOUR_DAILY_PROBABILITY);
  }
}
