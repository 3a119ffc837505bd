import type { Colony } from '../../../types/colony';
import type { FieldNote } from '../../../types/records';
import type { SceneLocation } from '../../../types/scene';
import type { IslandPoint } from '../../../types/terrain';
import { addFieldNote, recordMoment } from '../records/colonyRecords';

export function toIslandLocation({ x, y }: IslandPoint): SceneLocation {
  return { scene: 'island', x, y };
}

export function addIslandNote(
  colony: Colony,
  category: FieldNote['category'],
  text: string,
  point: IslandPoint | null,
): void {
  addFieldNote(colony, { scope: 'outdoor', category, text, location: point && toIslandLocation(point) });
}

export function recordIslandMoment(
  colony: Colony,
  kind: string,
  caption: string,
  point: IslandPoint,
  antId: number | null = null,
): void {
  recordMoment(colony, { kind, caption, location: toIslandLocation(point), antId });
}
