import type { AntTask } from '../../../types/ant';
import type { Colony } from '../../../types/colony';
import type { Room } from '../../../types/farmNest';
import type { SceneSubject } from '../../../types/scene';
import { DAMP_PATCH_LOCATION, locateFarmAnt, locateRoom } from '../farm/farmLocations';
import { getSurfaceY } from '../farm/nest/surface';

const ANT_VIEW_WIDTH_MM = 60;
const QUEEN_VIEW_WIDTH_MM = 75;
const SURFACE_VIEW_WIDTH_MM = 150;
const ROOM_VIEW_MARGIN_MM = 30;
const MIN_SPRINGTAIL_COUNT = 5;

/** The tasks that are worth following, with the kind of subject that each makes. */
const SUBJECT_KINDS: Partial<Record<AntTask, string>> = {
  dig: 'digger',
  carrySoil: 'soilCarrier',
  carryFoodHome: 'foodCarrier',
  carryBrood: 'broodCarrier',
  feedLarvae: 'nurse',
  carryToMidden: 'undertaker',
  emerge: 'newWorker',
  walkToPort: 'emigrant',
};

function listAntSubjects({ farm, tick }: Colony): SceneSubject[] {
  const subjectsByKind = new Map<string, SceneSubject>();
  for (const worker of farm.workers) {
    const kind = SUBJECT_KINDS[worker.task];
    if (!kind || subjectsByKind.has(kind)) continue;
    subjectsByKind.set(kind, {
      kind,
      location: locateFarmAnt(farm, worker, tick),
      viewWidth: ANT_VIEW_WIDTH_MM,
      antId: worker.id,
    });
  }
  return Array.from(subjectsByKind.values());
}

/** Returns the room with the greatest positive getAmount as a subject, in an array that is otherwise empty. */
function listFullestRoom(rooms: readonly Room[], kind: string, getAmount: (room: Room) => number): SceneSubject[] {
  const stocked = rooms
    .filter((room) => getAmount(room) > 0)
    .sort((first, second) => getAmount(second) - getAmount(first));
  return stocked
    .slice(0, 1)
    .map((room) => ({ kind, location: locateRoom(room), viewWidth: room.widthMm + ROOM_VIEW_MARGIN_MM, antId: null }));
}

/** Lists what is happening in the farm now, one subject of each kind. The queen is always first. */
export function listFarmSubjects(colony: Colony): SceneSubject[] {
  const { farm } = colony;
  const { queen, nest } = farm;
  const subjects: SceneSubject[] = [];
  if (queen) {
    const kind = queen.task === 'layEgg' ? 'queenLaying' : 'queen';
    subjects.push({
      kind,
      location: locateFarmAnt(farm, queen, colony.tick),
      viewWidth: QUEEN_VIEW_WIDTH_MM,
      antId: queen.id,
    });
  }
  const entrance = { scene: 'farm', x: nest.mound.x, y: getSurfaceY(nest, nest.mound.x) } as const;
  subjects.push(
    ...listAntSubjects(colony),
    ...listFullestRoom(nest.rooms, 'nursery', (room) => room.broodCounts.larva),
    ...listFullestRoom(nest.rooms, 'pupae', (room) => room.broodCounts.pupa),
    ...listFullestRoom(nest.rooms, 'stores', (room) => room.sugarUg + room.proteinUg),
    { kind: 'entrance', location: entrance, viewWidth: SURFACE_VIEW_WIDTH_MM, antId: null },
  );
  if (farm.ecology.springtails >= MIN_SPRINGTAIL_COUNT) {
    subjects.push({ kind: 'springtails', location: DAMP_PATCH_LOCATION, viewWidth: QUEEN_VIEW_WIDTH_MM, antId: null });
  }
  return subjects;
}
