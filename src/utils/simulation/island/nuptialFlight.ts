import type { Colony } from '../../../types/colony';
import type { Island } from '../../../types/island';
import { nextChance } from '../random/randomStream';
import { getCalendarDate, getDay, TICKS_PER_DAY } from '../time/calendar';
import { findBest } from './geometry';
import { addIslandNote, recordIslandMoment } from './islandNotes';
import { getNestWorkerCount, listFactionNests, PLAYER_FACTION_ID } from './nests';
import { OUTDOOR_HABITS } from './outdoorHabits';
import { getIslandWeather } from './weather';

/** The outdoor workers at which a colony is mature. */
const MATURE_WORKER_COUNT = 2000;
const DAILY_FLIGHT_PROBABILITY = 0.15;
const FLIGHT_TICKS = 6 * TICKS_PER_DAY;

/** Once a day: a mature colony flies once a year, on a dry day in its species' months. The flight changes no count. */
export function updateNuptialFlight(colony: Colony, island: Island): void {
  if (island.nuptialFlight && colony.tick >= island.nuptialFlight.endTick) island.nuptialFlight = null;
  const { year, monthIndex } = getCalendarDate(getDay(colony.tick));
  if (year === island.lastFlightYear || !OUTDOOR_HABITS[colony.speciesId].flightMonthIndices.includes(monthIndex))
    return;
  const nests = listFactionNests(island, PLAYER_FACTION_ID);
  const largestNest = findBest(nests, getNestWorkerCount);
  if (!largestNest || nests.reduce((sum, nest) => sum + getNestWorkerCount(nest), 0) < MATURE_WORKER_COUNT) return;
  if (getIslandWeather(colony).rain > 0 || !nextChance(island.weatherRandom, DAILY_FLIGHT_PROBABILITY)) return;

  const { x, y } = largestNest;
  island.lastFlightYear = year;
  island.nuptialFlight = { x, y, startTick: colony.tick, endTick: colony.tick + FLIGHT_TICKS };
  addIslandNote(
    colony,
    'island',
    'Winged queens and males are pouring from a nest on their nuptial flight.',
    largestNest,
  );
  recordIslandMoment(colony, 'nuptialFlight', 'The nuptial flight', largestNest);
}
