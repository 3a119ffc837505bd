import type { FarmNest } from '../../../../types/farmNest';
import type { Rectangle } from '../../../../types/scene';

const MAX_LOGGED_CHANGE_COUNT = 128;

export function logNestChange(nest: FarmNest, bounds: Rectangle): void {
  nest.revision++;
  nest.changedRectangles.push(bounds);
  if (nest.changedRectangles.length > MAX_LOGGED_CHANGE_COUNT) {
    nest.changedRectangles = nest.changedRectangles.slice(MAX_LOGGED_CHANGE_COUNT / 2);
  }
}

/** Returns the bounds of the changes after sinceRevision, or null when the log no longer reaches back that far. */
export function listChangedRectangles(nest: FarmNest, sinceRevision: number): Rectangle[] | null {
  const firstIndex = nest.changedRectangles.length - (nest.revision - sinceRevision);
  return firstIndex < 0 || sinceRevision > nest.revision ? null : nest.changedRectangles.slice(firstIndex);
}
