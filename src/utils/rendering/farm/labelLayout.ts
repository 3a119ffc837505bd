import type { Rectangle } from '../../../types/scene';
import { clamp } from '../../math';

export interface LabelRequest {
  roomId: number;
  /** The point on the room's ceiling that the label names, in screen points. */
  anchorX: number;
  anchorY: number;
  widthPt: number;
}

export const LABEL_HEIGHT_PT = 28;
const STEM_LENGTH_PT = 10;
/** Labels keep this far apart, so that the rooms between them stay in sight. */
const LABEL_GAP_PT = 36;
const SCREEN_MARGIN_PT = 8;

function doLabelsCollide(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width + LABEL_GAP_PT &&
    second.x < first.x + first.width + LABEL_GAP_PT &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT_PT + STEM_LENGTH_PT + LABEL_GAP_PT
  );
}

/**
 * Places each label above its anchor and within screenWidthPt, and omits those that would collide with an earlier one.
 * Returns at most maxCount pills, by room id.
 */
export function layOutLabels(
  requests: LabelRequest[],
  screenWidthPt: number,
  maxCount = Infinity,
): Map<number, Rectangle> {
  const pills = new Map<number, Rectangle>();
  const placed: Rectangle[] = [];
  for (const { roomId, anchorX, anchorY, widthPt } of requests) {
    if (pills.size === maxCount) break;
    const x = clamp(anchorX - widthPt / 2, SCREEN_MARGIN_PT, screenWidthPt - SCREEN_MARGIN_PT - widthPt);
    const isAnchorUnderPill = anchorX > x + LABEL_HEIGHT_PT / 2 && anchorX < x + widthPt - LABEL_HEIGHT_PT / 2;
    const pill = { x, y: anchorY - STEM_LENGTH_PT - LABEL_HEIGHT_PT, width: widthPt, height: LABEL_HEIGHT_PT };
    if (!isAnchorUnderPill || placed.some((other) => doLabelsCollide(pill, other))) continue;
    placed.push(pill);
    pills.set(roomId, pill);
  }
  return pills;
}
