import type { Ant } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import type { Room } from '../../../../types/farmNest';
import { nextChance, nextFloat, pickItem } from '../../random/randomStream';
import { TICKS_PER_DAY } from '../../time/calendar';
import { addAdult, ANT_NATURES, createAnt } from '../adults';
import { layEgg } from '../brood';
import { isUneatenOffering } from '../foodItems';
import { isHabitatHarmful } from '../habitat';
import { drawDuration, getCurrentRoom, setDestination, startTask, walkToRoom, workInPlace } from '../movement';
import { planDigSite } from '../nest/planner';
import { ROOM_GROWTH_STEP_COUNT } from '../nest/roomShape';
import { getSurfaceY } from '../nest/surface';
import { FARM_CAPACITY, getFarmPopulation } from '../population';
import { getQueenRoom } from '../roomChoice';
import { getStoreLevels } from '../stores';
import { walkToFace } from './digger';
import { startForaging } from './forager';
import { returnToEntrance } from './idle';

const AGE_AT_RELEASE_DAYS = 30;
/** She flies in from this far above and beside the spot where she lands, which is this far from the entrance. */
const FLIGHT_HEIGHT_MM = 26;
const FLIGHT_SPAN_MM = 20;
const LANDING_OFFSET_MM = 20;
const FLIGHT_SPEED_RATIO = 0.8;
const LANDING_TICKS = 8;
const WING_SHEDDING_TICKS = 22;
const LAYING_TICKS = 14;
/** The founding chamber and the first food room. */
const FOUNDING_ROOM_COUNT = 2;
/** Once her reserves are spent, a lone queen visits the dish below this many days of stores. */
const LONE_FORAGING_STORE_DAYS = 20;

export function releaseQueen(farm: Farm): void {
  const { species, nest, progress } = farm;
  const identity = {
    id: progress.nextAntId++,
    birthTick: -AGE_AT_RELEASE_DAYS * TICKS_PER_DAY,
    nature: pickItem(farm.random, ANT_NATURES),
    sizeMm: species.queenLengthMm,
  };
  const landingX = nest.mound.x - LANDING_OFFSET_MM;
  const landingY = getSurfaceY(nest, landingX);
  const queen = createAnt(
    identity,
    'queen',
    'none',
    landingX - FLIGHT_SPAN_MM,
    Math.round(landingY - FLIGHT_HEIGHT_MM),
  );
  queen.toFooting = 'wall';
  progress.wingsX = landingX;
  addAdult(farm, queen);
  setDestination(queen, null, landingX, landingY, 'surface');
  startTask(farm, queen, 'land', LANDING_TICKS, FLIGHT_SPEED_RATIO);
}

export function finishLanding(farm: Farm, queen: Ant): void {
  workInPlace(farm, queen, 'shedWings', WING_SHEDDING_TICKS);
}

function canLay(farm: Farm): boolean {
  return farm.progress.eggCredit >= 1 && getFarmPopulation(farm) < FARM_CAPACITY && !isHabitatHarmful(farm.habitat);
}

/** A lone queen lays one egg at a time, and a tended one her whole clutch. */
export function finishLaying(farm: Farm, queen: Ant): void {
  const room = getCurrentRoom(farm, queen);
  if (!room || !canLay(farm)) return;
  do {
    layEgg(farm, room);
    farm.progress.eggCredit--;
  } while (farm.workers.length > 0 && canLay(farm));
  farm.events.push({ type: 'eggLaid', ant: queen });
}

function isRoomFinished(room: Room | undefined): boolean {
  return room?.growthStep === ROOM_GROWTH_STEP_COUNT;
}

function startFoundingDig(farm: Farm, queen: Ant): void {
  const { nest } = farm;
  if (nest.digSites.length === 0) planDigSite(nest);
  if (nest.digSites.length === 0) return workInPlace(farm, queen, 'groom', 1);
  if (nest.dugAreaMm2 === 0) farm.events.push({ type: 'queenDigging', ant: queen });
  walkToFace(farm, queen, nest.digSites[0]);
}

function shouldFetchFood(farm: Farm): boolean {
  if (farm.foodItems.some(isUneatenOffering)) return true;
  const { days, hasReserves } = getStoreLevels(farm);
  return !hasReserves && days < LONE_FORAGING_STORE_DAYS && farm.foodItems[0].remainingUg > 0;
}

function startPastime(farm: Farm, queen: Ant, room: Room): void {
  const draw = nextFloat(farm.random);
  const workTicks = drawDuration(farm, 25, 55);
  if (draw < 0.4 && farm.workers.length === 0 && farm.brood.length > 0)
    walkToRoom(farm, queen, 'tendBrood', room, workTicks);
  else if (draw < 0.2) walkToRoom(farm, queen, 'rest', room, workTicks);
  else workInPlace(farm, queen, nextChance(farm.random, 0.3) ? 'groom' : 'rest', workTicks);
}

/** She digs her chamber, lays her first egg and digs a food room. Until there are workers she also fetches food. */
export function chooseQueenTask(farm: Farm, queen: Ant): void {
  const { nest } = farm;
  if (queen.toFooting === 'surface' && queen.toX !== nest.mound.x) return returnToEntrance(farm, queen);
  if (!isRoomFinished(nest.rooms[0])) return startFoundingDig(farm, queen);

  const isFirstEggDue = farm.brood.length === 0 && canLay(farm);
  if (!isFirstEggDue && !isRoomFinished(nest.rooms[FOUNDING_ROOM_COUNT - 1])) return startFoundingDig(farm, queen);
  if (!isFirstEggDue && farm.workers.length === 0 && shouldFetchFood(farm)) {
    if (queen.toFooting === 'surface') queen.nodeId = nest.entranceNodeId;
    return startForaging(farm, queen);
  }

  const room = getQueenRoom(farm);
  if (getCurrentRoom(farm, queen) !== room)
    walkToRoom(farm, queen, canLay(farm) ? 'layEgg' : 'rest', room, LAYING_TICKS);
  else if (canLay(farm)) workInPlace(farm, queen, 'layEgg', LAYING_TICKS);
  else startPastime(farm, queen, room);
}
