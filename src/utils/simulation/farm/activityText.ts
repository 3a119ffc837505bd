import type { Ant, AntTask, LoadKind } from '../../../types/ant';
import type { Farm } from '../../../types/farm';

/** What she says on the way to the task, and then at it. {load} stands for what she carries. */
const ACTIVITY_TEXTS: Record<AntTask, [onTheWay: string, atWork: string] | string> = {
  land: ['Flying in to land', 'Settling after her flight'],
  shedWings: 'Shedding her wings',
  layEgg: ['Going to her chamber to lay', 'Laying an egg'],
  emerge: 'Stretching her new legs',
  rest: ['Looking for a quiet spot', 'Resting'],
  groom: 'Cleaning her antennae',
  meet: ['Going to meet a nestmate', 'Touching antennae with a nestmate'],
  patrol: ['Walking through the nest', 'Looking around the room'],
  returnToNest: 'Heading back to the entrance',
  tendBrood: ['Going to check on the brood', 'Licking the brood clean'],
  tendFungus: ['Going to the fungus garden', 'Weeding the fungus'],
  attendQueen: ['Going to attend the queen', 'Grooming and feeding the queen'],
  collectLarvalFood: ['Fetching food for the larvae', 'Taking food for the larvae'],
  feedLarvae: ['Bringing food to the larvae', 'Feeding a larva'],
  collectBrood: ['Going to move some brood', 'Picking up brood'],
  carryBrood: ['Carrying {load} to a better room', 'Setting down {load}'],
  dig: ['Heading for the digging', 'Digging'],
  carrySoil: 'Carrying {load} up to the mound',
  dropSoil: 'Adding {load} to the mound',
  inspectWalls: ['Checking the tunnels', 'Smoothing a wall'],
  leaveNest: 'Setting out to find food',
  search: 'Searching for food',
  followTrail: ['Following a scent trail', 'Gathering food at the end of the trail'],
  approachFood: ['Following the smell of food', 'Taking a piece of food'],
  huntSpringtail: 'Stalking a springtail',
  carryFoodHome: 'Carrying {load} home and laying a trail',
  carryFoodDown: 'Carrying {load} to the stores',
  storeFood: ['Carrying {load} to the stores', 'Putting {load} in store'],
  walkToPort: 'Leaving for the island',
  climbToPort: 'Climbing to the port',
  collectCorpse: ['Going to fetch a dead nestmate', 'Lifting a dead nestmate'],
  collectRefuse: ['Going to clear some waste', 'Picking up waste'],
  carryToMidden: ['Carrying {load} to the midden', 'Leaving {load} on the midden'],
};

const LOAD_NAMES: Record<LoadKind, string> = {
  egg: 'an egg',
  larva: 'a larva',
  pupa: 'a pupa',
  corpse: 'a dead nestmate',
  soilPellet: 'a pellet of soil',
  sawdust: 'sawdust',
  needle: 'a pine needle',
  refuse: 'waste',
  seed: 'a seed',
  oatFlake: 'an oat flake',
  leafFragment: 'a piece of leaf',
  droplet: 'a drop of sugar water',
  preyPiece: 'a piece of insect',
  springtail: 'a springtail',
};

/** Returns what the ant is doing, in the player's words. */
export function describeActivity(farm: Farm, ant: Ant): string {
  const hasArrived = farm.tick >= ant.arriveTick;
  if (ant.task === 'meet' && hasArrived && farm.species.sharesFood) return 'Sharing food with a nestmate';
  const texts = ACTIVITY_TEXTS[ant.task];
  const text = typeof texts === 'string' ? texts : texts[hasArrived ? 1 : 0];
  return ant.load ? text.replace('{load}', LOAD_NAMES[ant.load]) : text;
}
