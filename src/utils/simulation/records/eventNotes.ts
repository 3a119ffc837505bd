import type { Ant, BroodStage } from '../../../types/ant';
import type { Colony } from '../../../types/colony';
import type { FarmEvent, FoodItem } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import type { Moment, NoteCategory } from '../../../types/records';
import { formatCount, formatQuantity } from '../../format/formatCount';
import { locateRoom, locateTaskStart } from '../farm/farmLocations';
import { GROUND_Y } from '../farm/farmGeometry';
import { getRoomLabel } from '../farm/nest/roomLabel';
import { ROOM_GROWTH_STEP_COUNT } from '../farm/nest/roomShape';
import { getFarmPopulation } from '../farm/population';
import { getQueenRoom } from '../farm/roomChoice';
import { getDay, TICKS_PER_DAY } from '../time/calendar';
import { addFieldNote, markReported, recordMoment } from './colonyRecords';
import { formatArea } from './noteText';

type MomentInput = Omit<Moment, 'tick'>;

/** Every room up to this count gets a note, and after that every fifth. */
const NOTED_ROOM_COUNT = 8;
const ROOM_NOTE_INTERVAL = 5;
/** An everyday event becomes a moment only after this long without one, so that Next moment always ends. */
const QUIET_SPELL_TICKS = 25 * TICKS_PER_DAY;

/** Records a moment and a note the first time that moment.kind happens. Returns false after that. */
export function reportFirst(colony: Colony, moment: MomentInput, category: NoteCategory, text: string): boolean {
  if (!markReported(colony, moment.kind)) return false;
  addFieldNote(colony, { category, text, location: moment.location });
  recordMoment(colony, moment);
  return true;
}

function createAntMoment(kind: string, caption: string, ant: Ant): MomentInput {
  return { kind, caption, location: locateTaskStart(ant), antId: ant.id };
}

function recordEverydayMoment(colony: Colony, kind: string, caption: string, ant: Ant): void {
  const { latestMoment } = colony.records;
  if (latestMoment && (colony.tick - latestMoment.tick < QUIET_SPELL_TICKS || latestMoment.kind === kind)) return;
  recordMoment(colony, createAntMoment(kind, caption, ant));
}

function describeConditions(colony: Colony): string {
  return `on day ${getDay(colony.tick)}, at ${Math.round(colony.farm.habitat.temperatureC)} °C`;
}

function reportEgg(colony: Colony, queen: Ant): void {
  if (colony.records.noteMemory.reportedKeys.includes('firstEgg')) {
    if (colony.phase !== 'founding') recordEverydayMoment(colony, 'laying', 'The queen is laying', queen);
    return;
  }
  // The queen leaves to dig at once, so the camera stays with the egg.
  const location = locateRoom(getQueenRoom(colony.farm));
  const moment = { kind: 'firstEgg', caption: 'The queen has laid her first egg', location, antId: null };
  reportFirst(colony, moment, 'population', `The queen laid her first egg ${describeConditions(colony)}.`);
}

function reportBroodStage(colony: Colony, stage: BroodStage, room: Room): void {
  const location = locateRoom(room);
  const conditions = describeConditions(colony);
  if (stage === 'larva') {
    const moment = { kind: 'firstLarva', caption: 'The first larva has hatched', location, antId: null };
    reportFirst(colony, moment, 'population', `The first larva hatched ${conditions}.`);
  } else {
    const change = colony.farm.species.hasCocoon ? 'spun a cocoon' : 'became a pupa';
    const moment = { kind: 'firstPupa', caption: `The first larva ${change}`, location, antId: null };
    reportFirst(colony, moment, 'population', `The first larva ${change} ${conditions}.`);
  }
}

function reportWorker(colony: Colony, worker: Ant): void {
  if (colony.phase !== 'founding')
    return recordEverydayMoment(colony, 'newWorker', 'A pale new worker emerges', worker);
  const moment = createAntMoment('firstWorker', 'The first worker emerges, still pale', worker);
  const text = `The first worker emerged ${describeConditions(colony)}. She is ${worker.sizeMm.toFixed(1)} mm long.`;
  reportFirst(colony, moment, 'population', text);
}

function describeDepth(room: Room): string {
  const depthCm = Math.round((room.floorY - GROUND_Y) / 10);
  return depthCm > 0 ? `${depthCm} cm down` : 'inside the mound';
}

function reportRoom(colony: Colony, room: Room): void {
  const { nest } = colony.farm;
  const location = locateRoom(room);
  if (room.id === 0) {
    return addFieldNote(colony, {
      category: 'nest',
      text: `The queen finished her chamber, ${describeDepth(room)}.`,
      location,
    });
  }
  const label = getRoomLabel(room).toLowerCase();
  recordMoment(colony, { kind: 'newRoom', caption: `A new ${label} is finished`, location, antId: null });
  const roomCount = nest.rooms.filter(({ growthStep }) => growthStep === ROOM_GROWTH_STEP_COUNT).length;
  if (roomCount > NOTED_ROOM_COUNT && roomCount % ROOM_NOTE_INTERVAL !== 0) return;
  const text = `A new ${label} was finished, ${describeDepth(room)}. The nest has ${roomCount} rooms and covers ${formatArea(nest.dugAreaMm2)}.`;
  addFieldNote(colony, { category: 'nest', text, location });
}

function reportQueenMove(colony: Colony, room: Room): void {
  const location = locateRoom(room);
  addFieldNote(colony, {
    category: 'nest',
    text: `The queen moved to a new chamber, ${describeDepth(room)}.`,
    location,
  });
  recordMoment(colony, { kind: 'queenMoved', caption: 'The queen has a new, deeper chamber', location, antId: null });
}

function reportDelivery(colony: Colony, item: FoodItem, room: Room): void {
  if (item.type === 'auto') return;
  const { diet } = colony.farm.species;
  const name = item.type === 'seeds' && diet.seedLoad === 'oatFlake' ? 'oat flakes' : item.type;
  const reason = diet.unsuitableFoods[item.type];
  const arrival = `The first of the ${name} reached a ${getRoomLabel(room).toLowerCase()}, ${describeDepth(room)}.`;
  addFieldNote(colony, {
    category: 'food',
    text: reason ? `${arrival} ${reason} It will go to the midden.` : arrival,
    location: locateRoom(room),
  });
}

function reportRecurring(
  colony: Colony,
  kind: string,
  caption: string,
  ant: Ant,
  category: NoteCategory,
  firstText: string,
): void {
  if (!reportFirst(colony, createAntMoment(kind, caption, ant), category, firstText))
    recordEverydayMoment(colony, kind, caption, ant);
}

function reportBroodHarm(colony: Colony, deathCount: number): void {
  const { dryDays, wetDays, hotDays, moisturePct, heatTargetC } = colony.farm.habitat;
  const days = Math.round(Math.max(dryDays, wetDays, hotDays));
  const { activeWarnings } = colony.records.noteMemory;
  // One note reports the start of the losses, and then one a week.
  if (activeWarnings.includes('broodLoss') && days % 7 !== 0) return;
  if (!activeWarnings.includes('broodLoss')) activeWarnings.push('broodLoss');
  const moisture = `${dryDays > 0 ? 'dry' : 'wet'} soil (${Math.round(moisturePct)}%)`;
  const cause = hotDays > Math.max(dryDays, wetDays) ? `the mat at ${heatTargetC} °C` : moisture;
  const text = `${formatCount(deathCount)} of the brood died today, after ${formatQuantity(days, 'day')} of ${cause}.`;
  addFieldNote(colony, { category: 'habitat', text });
}

/** Writes the note and the moment, if any, that the event deserves. */
export function reportFarmEvent(colony: Colony, event: Exclude<FarmEvent, { type: 'workerDeparted' }>): void {
  switch (event.type) {
    case 'queenDigging':
      if (!markReported(colony, 'firstDig')) return;
      return addFieldNote(colony, {
        category: 'nest',
        text: 'The queen shed her wings and began to dig.',
        location: locateTaskStart(event.ant),
      });
    case 'eggLaid':
      return reportEgg(colony, event.ant);
    case 'broodDeveloped':
      return reportBroodStage(colony, event.stage, event.room);
    case 'workerEmerged':
      return reportWorker(colony, event.ant);
    case 'roomFinished':
      return reportRoom(colony, event.room);
    case 'queenMoved':
      return reportQueenMove(colony, event.room);
    case 'foodDelivered':
      return reportDelivery(colony, event.item, event.room);
    case 'broodHarmed':
      return reportBroodHarm(colony, event.deathCount);
    case 'springtailCaught':
      return reportRecurring(
        colony,
        'springtailCaught',
        'A scout has caught a springtail',
        event.ant,
        'ecology',
        'A scout caught a springtail for the first time.',
      );
    case 'corpseCarried':
      return reportRecurring(
        colony,
        'corpseCarried',
        'An undertaker carries a nestmate to the midden',
        event.ant,
        'population',
        'An undertaker carried a dead worker to the midden for the first time.',
      );
  }
}

export function reportFullFarm(colony: Colony): void {
  const moment = {
    kind: 'farmFull',
    caption: 'The farm is full',
    location: locateRoom(getQueenRoom(colony.farm)),
    antId: null,
  };
  const text = `The farm is 95% full on day ${getDay(colony.tick)}, with ${formatCount(getFarmPopulation(colony.farm))} ants and brood.`;
  reportFirst(colony, moment, 'population', text);
}
