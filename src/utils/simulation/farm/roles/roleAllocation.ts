import type { Ant, AntRole } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import { nextChance } from '../../random/randomStream';
import { setRole } from '../adults';

/** The shares of the workers that the colony's work calls for. The remainder are diggers. */
const NURSE_RATIO = 0.38;
const FORAGER_RATIO = 0.3;
const UNDERTAKER_RATIO = 0.09;
/** A role may exceed its share by this fraction of the colony, or by one worker, before anyone moves back. */
const SLACK_RATIO = 0.03;
/** The chance that a worker answers a need although she is on the wrong side of her role's mean age. */
const OUT_OF_TURN_CHANCE = 0.05;

/** Older workers answer a need further from the brood more readily, and younger ones a need nearer to it. */
function isInTurn(farm: Farm, worker: Ant, isMovingOutwards: boolean): boolean {
  const meanBirthTick = farm.roleBirthTickSums[worker.role] / farm.roleCounts[worker.role];
  const isFavored = isMovingOutwards ? worker.birthTick <= meanBirthTick : worker.birthTick >= meanBirthTick;
  return isFavored || nextChance(farm.random, OUT_OF_TURN_CHANCE);
}

function getMiddleRole({ roleCounts, workers }: Farm): AntRole {
  return roleCounts.undertaker + 1 <= workers.length * UNDERTAKER_RATIO ? 'undertaker' : 'digger';
}

/** Moves the worker along the sequence nurse, digger or undertaker, forager, or back, where a need calls for it. */
export function reviewRole(farm: Farm, worker: Ant): void {
  const { roleCounts } = farm;
  const { role } = worker;
  const workerCount = farm.workers.length;
  const slack = 1 + workerCount * SLACK_RATIO;
  const nurseSurplus = roleCounts.nurse - workerCount * NURSE_RATIO;
  const foragerCount = roleCounts.forager + roleCounts.scout;
  const foragerSurplus = foragerCount - workerCount * FORAGER_RATIO;

  if (role === 'nurse') {
    if (foragerCount === 0) setRole(farm, worker, 'forager');
    else if (nurseSurplus >= 1 && isInTurn(farm, worker, true)) setRole(farm, worker, getMiddleRole(farm));
  } else if (role === 'forager') {
    if (foragerSurplus > slack && isInTurn(farm, worker, false)) setRole(farm, worker, getMiddleRole(farm));
  } else if (foragerSurplus <= -1) {
    if (foragerSurplus < -3 * slack || isInTurn(farm, worker, true)) setRole(farm, worker, 'forager');
  } else if (nurseSurplus < -slack) {
    if (isInTurn(farm, worker, false)) setRole(farm, worker, 'nurse');
  } else if (role === 'digger') {
    setRole(farm, worker, getMiddleRole(farm));
  } else if (roleCounts.undertaker > workerCount * UNDERTAKER_RATIO + slack) {
    setRole(farm, worker, 'digger');
  }
}
