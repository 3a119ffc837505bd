import type { Colony } from '../../types/colony';
import type { CinematicMode } from '../../types/colonyView';
import type { SceneSubject } from '../../types/scene';
import type { Unsubscribe } from '../../types/services';
import { flyTo } from '../runner/colonyViewStore';
import { listFarmSubjects } from '../simulation/colony/farmSubjects';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../simulation/farm/farmGeometry';
import { listIslandSubjects } from '../simulation/island/islandSubjects';

/** A flight and the hold that follows it. */
const SHOT_DURATION_MS = 17_000;
/** Every this many shots, the tour draws back to show the whole scene. */
const WIDE_SHOT_INTERVAL = 4;
/** Above this speed an ant crosses a close view too fast to follow calmly. */
const MAX_FOLLOW_SPEED = 2;

const FARM_WIDE_SHOT: SceneSubject = {
  kind: 'wholeFarm',
  location: { scene: 'farm', x: FARM_WIDTH_MM / 2, y: FARM_HEIGHT_MM / 2 },
  viewWidth: FARM_WIDTH_MM,
  antId: null,
};
const ISLAND_WIDE_SHOT: SceneSubject = {
  kind: 'wholeIsland',
  location: { scene: 'island', x: 0, y: 0 },
  viewWidth: 150,
  antId: null,
};

export type TourMode = Exclude<CinematicMode, 'hold'>;

/** Returns the subject whose kind has gone unshown for longest. shownKinds lists the earlier shots, oldest first. */
export function chooseTourSubject(colony: Colony, mode: TourMode, shownKinds: readonly string[]): SceneSubject {
  const isOutdoors = mode === 'colonyTour' && colony.island !== null;
  if (shownKinds.length % WIDE_SHOT_INTERVAL === WIDE_SHOT_INTERVAL - 1)
    return isOutdoors ? ISLAND_WIDE_SHOT : FARM_WIDE_SHOT;

  const farmSubjects = listFarmSubjects(colony);
  const subjects = isOutdoors ? [...listIslandSubjects(colony), farmSubjects[0]] : farmSubjects;
  const getLastShotIndex = (subject: SceneSubject): number => shownKinds.lastIndexOf(subject.kind);
  return subjects.reduce((best, subject) => (getLastShotIndex(subject) < getLastShotIndex(best) ? subject : best));
}

export function startTour(colony: Colony, mode: TourMode): Unsubscribe {
  const shownKinds: string[] = [];

  function showNextSubject(): void {
    const { kind, location, viewWidth, antId } = chooseTourSubject(colony, mode, shownKinds);
    shownKinds.push(kind);
    flyTo(location, { viewWidth, pace: 'slow', antId: colony.speed <= MAX_FOLLOW_SPEED ? antId : null });
  }

  showNextSubject();
  const intervalId = setInterval(showNextSubject, SHOT_DURATION_MS);
  return () => clearInterval(intervalId);
}
