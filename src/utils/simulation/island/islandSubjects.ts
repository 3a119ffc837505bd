import type { Colony } from '../../../types/colony';
import type { Island, IslandActivity } from '../../../types/island';
import type { SceneSubject } from '../../../types/scene';
import type { IslandPoint } from '../../../types/terrain';
import { getAntPoint } from './antMovement';
import { toIslandLocation } from './islandNotes';
import { getTubeMouth, PLAYER_FACTION_ID } from './nests';
import { getCellCenter } from './terrain/terrainGrid';

const VIEW_WIDTHS_M = { ant: 0.12, fight: 0.22, entrance: 0.35, flight: 1.2, territory: 36, hazard: 45 };
/** An ant is worth following while her segment lasts at least this long. */
const MIN_FOLLOW_TICKS = 100;
const FOLLOWED_ACTIVITIES: readonly IslandActivity[] = [
  'leadingFounders',
  'returningFromFood',
  'carrying',
  'emigrating',
];

function createSubject(kind: string, point: IslandPoint, viewWidth: number, antId: number | null = null): SceneSubject {
  return { kind, location: toIslandLocation(point), viewWidth, antId };
}

function listAntSubjects(island: Island, tick: number): SceneSubject[] {
  return FOLLOWED_ACTIVITIES.flatMap((activity) => {
    const ant = island.ants.find(
      (candidate) =>
        candidate.activity === activity &&
        candidate.factionId === PLAYER_FACTION_ID &&
        candidate.startTick <= tick &&
        candidate.endTick - tick > MIN_FOLLOW_TICKS,
    );
    return ant ? [createSubject(activity, getAntPoint(ant, tick, { x: 0, y: 0 }), VIEW_WIDTHS_M.ant, ant.id)] : [];
  });
}

/** Lists what is happening on the island now, rare events first. It is empty only while the port is closed. */
export function listIslandSubjects(colony: Colony): SceneSubject[] {
  const { island } = colony;
  if (!island) return [];
  const { minX, minY, maxX, maxY } = island.terrain.landmarks.landBounds;
  const fights = island.fights.filter((fight) => fight.startTick !== null);
  const predators = island.predators.filter((predator) => predator.activity !== 'leaving');
  const nests = island.nests.filter((nest) => nest.kind === 'outdoor');
  return [
    ...(island.nuptialFlight ? [createSubject('nuptialFlight', island.nuptialFlight, VIEW_WIDTHS_M.flight)] : []),
    ...fights.map((fight) => createSubject('fight', fight, VIEW_WIDTHS_M.fight)),
    ...island.burningCells
      .slice(-1)
      .map((cell) => createSubject('fire', getCellCenter(island.terrain, cell.cellIndex), VIEW_WIDTHS_M.hazard)),
    ...island.floods.map((flood) => createSubject('flood', flood, VIEW_WIDTHS_M.hazard)),
    ...predators.map(({ kind, toX, toY }) => createSubject(kind, { x: toX, y: toY }, VIEW_WIDTHS_M.entrance)),
    ...listAntSubjects(island, colony.tick),
    ...nests
      .filter((nest) => nest.individualCount > 0)
      .map((nest) => createSubject('nestEntrance', nest, VIEW_WIDTHS_M.entrance)),
    ...nests.map((nest) => createSubject('territory', nest, VIEW_WIDTHS_M.territory)),
    createSubject('tubeMouth', getTubeMouth(island), VIEW_WIDTHS_M.entrance),
    createSubject('island', { x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, maxX - minX),
  ];
}
