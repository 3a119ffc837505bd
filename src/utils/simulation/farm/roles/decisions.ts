import type { Ant, AntRole, AntTask } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import type { Room } from '../../../../types/farmNest';
import { nextChance } from '../../random/randomStream';
import { setRole } from '../adults';
import { isUneatenOffering } from '../foodItems';
import { getCurrentRoom } from '../movement';
import { finishBite, finishCarryingSoil, finishDroppingSoil, startDigging } from './digger';
import { finishClimbToPort, finishWalkToPort } from './emigrant';
import {
  finishCarryingFoodDown,
  finishCarryingFoodHome,
  finishHunt,
  finishLeavingNest,
  finishSearch,
  finishStoringFood,
  finishWalkToFood,
  startForaging,
} from './forager';
import { returnToEntrance, startBreak, startPatrol } from './idle';
import {
  finishCarryingBrood,
  finishCollectingBrood,
  finishCollectingLarvalFood,
  finishFeedingLarvae,
  startNursing,
} from './nurse';
import { chooseQueenTask, finishLanding, finishLaying } from './queen';
import { reviewRole } from './roleAllocation';
import {
  finishCarryingToMidden,
  finishCollectingCorpse,
  finishCollectingRefuse,
  killWorker,
  startUndertaking,
} from './undertaker';

/** Applies a finished task's effect, and may start the task that follows from it. */
type TaskHandler = (farm: Farm, ant: Ant) => void;

const BREAK_CHANCE = 0.95;

/** Null marks a task with no effect. The order defines the task codes in saves. */
const TASK_HANDLERS: Record<AntTask, TaskHandler | null> = {
  rest: null,
  groom: null,
  meet: null,
  patrol: null,
  emerge: null,
  returnToNest: null,
  land: finishLanding,
  shedWings: null,
  layEgg: finishLaying,
  tendBrood: null,
  tendFungus: null,
  attendQueen: null,
  collectLarvalFood: finishCollectingLarvalFood,
  feedLarvae: finishFeedingLarvae,
  collectBrood: finishCollectingBrood,
  carryBrood: finishCarryingBrood,
  dig: finishBite,
  carrySoil: finishCarryingSoil,
  dropSoil: finishDroppingSoil,
  inspectWalls: null,
  leaveNest: finishLeavingNest,
  search: finishSearch,
  followTrail: finishWalkToFood,
  approachFood: finishWalkToFood,
  huntSpringtail: finishHunt,
  carryFoodHome: finishCarryingFoodHome,
  carryFoodDown: finishCarryingFoodDown,
  storeFood: finishStoringFood,
  walkToPort: finishWalkToPort,
  climbToPort: finishClimbToPort,
  collectCorpse: finishCollectingCorpse,
  collectRefuse: finishCollectingRefuse,
  carryToMidden: finishCarryingToMidden,
};

export const ANT_TASKS = Object.keys(TASK_HANDLERS) as readonly AntTask[];

function killDyingWorker(farm: Farm, worker: Ant, room: Room): void {
  if (farm.tick >= worker.deathTick) {
    farm.today.deathsAge++;
  } else {
    farm.nutrition.pendingWorkerDeaths--;
    farm.today.deathsStarvation++;
  }
  killWorker(farm, worker, room);
}

function isBreakDue(farm: Farm, role: AntRole): boolean {
  // The smell of fresh food keeps the foragers going.
  if (role === 'forager' && farm.foodItems.length > 1 && farm.foodItems.some(isUneatenOffering)) return false;
  return nextChance(farm.random, BREAK_CHANCE);
}

function chooseWorkerTask(farm: Farm, worker: Ant): void {
  if (worker.toFooting === 'surface' && worker.toX !== farm.nest.mound.x) return returnToEntrance(farm, worker);
  if (worker.role === 'scout') setRole(farm, worker, 'forager');
  const room = getCurrentRoom(farm, worker);
  if (!room) return startPatrol(farm, worker);
  const isDying = farm.tick >= worker.deathTick || farm.nutrition.pendingWorkerDeaths >= 1;
  if (isDying) return killDyingWorker(farm, worker, room);

  reviewRole(farm, worker);
  const { role, task } = worker;
  const hasHadBreak = task === 'rest' || task === 'groom' || task === 'meet';
  if (!hasHadBreak && isBreakDue(farm, role)) startBreak(farm, worker, room);
  else if (role === 'nurse') startNursing(farm, worker, room);
  else if (role === 'forager') startForaging(farm, worker);
  else if (role === 'digger') startDigging(farm, worker);
  else startUndertaking(farm, worker);
}

/** Runs when an ant's task ends. Afterwards she is scheduled again, unless she has died or left. */
export function runDecision(farm: Farm, ant: Ant): void {
  const handler = TASK_HANDLERS[ant.task];
  if (handler) {
    handler(farm, ant);
    if (ant.endTick > farm.tick || ant.task === 'climbToPort') return;
  }
  if (ant.caste === 'queen') chooseQueenTask(farm, ant);
  else chooseWorkerTask(farm, ant);
}
