import type { Island, Trail, TrailKind } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { createTrailPath } from './trailPath';

/** The share of its scent that a trail keeps each day. Links are cleared tracks, which outlast scent alone. */
const DAILY_RETENTION: Record<TrailKind, number> = { tube: 1, link: 0.99, food: 0.93, raid: 0.95 };
const DISUSED_LINK_RETENTION = 0.94;
const DEPOSIT_PER_ANT = 0.05;
const FADED_STRENGTH = 0.04;

export function addTrail(
  island: Island,
  fields: Pick<Trail, 'kind' | 'factionId' | 'fromNestId' | 'toNestId'>,
  points: readonly IslandPoint[],
): Trail {
  const trail: Trail = {
    id: island.nextEntityId++,
    kind: fields.kind,
    factionId: fields.factionId,
    fromNestId: fields.fromNestId,
    toNestId: fields.toNestId,
    path: createTrailPath(points),
    strength: 0,
    isBlocked: false,
    walkerCount: 0,
  };
  island.trails.push(trail);
  island.revisions.layout++;
  return trail;
}

export function getTube(island: Island): Trail {
  return island.trails[0];
}

export function findTrail(island: Island, trailId: number): Trail | null {
  return island.trails.find((trail) => trail.id === trailId) ?? null;
}

export function depositScent(trail: Trail): void {
  trail.strength += DEPOSIT_PER_ANT * (1 - trail.strength);
}

/** A link is in use while both of its nests exist; losing either one clears toNestId. */
export function isLinkInUse(trail: Trail): boolean {
  return trail.kind === 'link' && trail.toNestId !== null;
}

export function hasFaded(trail: Trail): boolean {
  return trail.strength < FADED_STRENGTH && trail.walkerCount === 0;
}

/** Evaporates one day's scent, and removes the trails that have faded and serve nothing. */
export function evaporateTrails(island: Island): void {
  const reservedIds = new Set(island.expeditions.map((expedition) => expedition.trailId));
  for (const fight of island.fights) fight.trailIds.forEach((trailId) => reservedIds.add(trailId));
  for (const source of island.foodSources) if (source.trail) reservedIds.add(source.trail.id);

  const trails = island.trails.filter((trail) => {
    const isNeeded = trail.kind === 'tube' || isLinkInUse(trail) || reservedIds.has(trail.id);
    trail.strength *= trail.kind === 'link' && !isNeeded ? DISUSED_LINK_RETENTION : DAILY_RETENTION[trail.kind];
    return isNeeded || !hasFaded(trail);
  });
  if (trails.length < island.trails.length) island.revisions.layout++;
  island.trails = trails;
}
