import interSource from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import frauncesSource from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Farm } from '../../../types/farm';
import type { Room, RoomType } from '../../../types/farmNest';
import type { FarmView } from '../../../types/farmRendering';
import type { Point } from '../../../types/geometry';
import type { Rectangle, SceneFrame } from '../../../types/scene';
import { smoothstep } from '../../math';
import { locateFarmAnt } from '../../simulation/farm/farmLocations';
import { getRoomLabel } from '../../simulation/farm/nest/roomLabel';
import { getRoomCeilingY, USABLE_GROWTH_STEP } from '../../simulation/farm/nest/roomShape';
import type { DrawingScope } from '../common/drawingScope';
import { createTextPainter } from '../text/textPainter';
import { advanceFade, isNearRectangle } from './farmView';
import { LABEL_HEIGHT_PT, type LabelRequest, layOutLabels } from './labelLayout';
import { getRoomDetail } from './roomDetail';

/** Draws in screen points, and returns true while a label is fading. */
export type LabelPainter = (canvas: SkCanvas, farm: Farm, view: FarmView) => boolean;

interface Label extends LabelRequest {
  name: string;
  detail: string;
  weightedDistancePt: number;
}

const FADE_START_SCALE = 2.1;
const FADE_END_SCALE = 2.7;
const FADE_DURATION_S = 0.25;
/** The screen area per label. More labels would hide the ants of a nest with many small rooms. */
const AREA_PER_LABEL_PT2 = 80_000;
const MIN_LABEL_LIMIT = 3;
/** Only rooms in this central share of the view's height are named, which keeps labels clear of the header and bar. */
const LABEL_BAND_RATIO = 0.64;
/** The opacity of a label that lies over the selected or followed ant. */
const COVERING_OPACITY = 0.15;
const COVERING_MARGIN_MM = 4;
const PADDING_PT = 13;
const DETAIL_GAP_PT = 8;
const BASELINE_PT = 19;
const ANCHOR_HEIGHT_MM = 1.6;
/** Labels compete by their distance from the view's center, multiplied by these factors; the lowest product wins. */
const DISTANCE_FACTORS: Record<RoomType, number> = { queen: 0.4, brood: 1, food: 1, fungus: 1, midden: 1, general: 2 };
/** Keeps a label that is already showing from alternating with a near equal. */
const SHOWN_DISTANCE_FACTOR = 0.65;

/** Returns the screen position of the followed or selected ant. */
function locateWatchedAnt(farm: Farm, { frame }: FarmView): Point | null {
  const antId = frame.followedAntId ?? frame.selectedAntId;
  const ant = antId === null ? undefined : farm.adultsById.get(antId);
  return ant ? convertToScreen(locateFarmAnt(farm, ant, frame.time), frame) : null;
}

function convertToScreen({ x, y }: Point, { camera, viewport }: SceneFrame): Point {
  return {
    x: (x - camera.centerX) * camera.scale + viewport.widthPt / 2,
    y: (y - camera.centerY) * camera.scale + viewport.heightPt / 2,
  };
}

export async function createLabelPainter(scope: DrawingScope): Promise<LabelPainter> {
  const { graphics } = scope;
  const [fraunces, inter] = await Promise.all([
    graphics.loadTypeface(frauncesSource),
    graphics.loadTypeface(interSource),
  ]);
  const namePainter = scope.track(createTextPainter(graphics, scope.track(fraunces), 14));
  const detailPainter = scope.track(createTextPainter(graphics, scope.track(inter), 11.5));
  const pillPaint = scope.createPaint('#14100c');
  const linePaint = scope.createPaint('#f4ebda', { strokeWidth: 0.9 });
  const namePaint = scope.createPaint('#f4ebda');
  const detailPaint = scope.createPaint('#f2b45a');
  let opacities = new Map<number, number>();

  function createLabel(room: Room, { frame }: FarmView): Label {
    const anchor = convertToScreen({ x: room.x, y: getRoomCeilingY(room, room.x) - ANCHOR_HEIGHT_MM }, frame);
    const distancePt = Math.hypot(anchor.x - frame.viewport.widthPt / 2, anchor.y - frame.viewport.heightPt / 2);
    const [name, detail] = [getRoomLabel(room), getRoomDetail(room)];
    const detailWidthPt = detail ? DETAIL_GAP_PT + detailPainter.measureText(detail) : 0;
    return {
      roomId: room.id,
      anchorX: anchor.x,
      anchorY: anchor.y,
      widthPt: 2 * PADDING_PT + namePainter.measureText(name) + detailWidthPt,
      name,
      detail,
      weightedDistancePt:
        distancePt * DISTANCE_FACTORS[room.type] * (opacities.has(room.id) ? SHOWN_DISTANCE_FACTOR : 1),
    };
  }

  function drawLabel(
    canvas: SkCanvas,
    { name, detail, anchorX, anchorY }: Label,
    pill: Rectangle,
    opacity: number,
  ): void {
    const withAlpha = (paint: SkPaint, alpha: number): SkPaint => {
      paint.setAlphaf(alpha * opacity);
      return paint;
    };
    const outline = { rect: pill, rx: LABEL_HEIGHT_PT / 2, ry: LABEL_HEIGHT_PT / 2 };
    canvas.drawRRect(outline, withAlpha(pillPaint, 0.87));
    canvas.drawRRect(outline, withAlpha(linePaint, 0.28));
    canvas.drawLine(anchorX, pill.y + LABEL_HEIGHT_PT, anchorX, anchorY, withAlpha(linePaint, 0.7));
    canvas.drawCircle(anchorX, anchorY, 2.2, withAlpha(namePaint, 1));
    namePainter.drawText(canvas, name, pill.x + PADDING_PT, pill.y + BASELINE_PT, namePaint);
    if (detail)
      detailPainter.drawText(
        canvas,
        detail,
        pill.x + pill.width - PADDING_PT,
        pill.y + BASELINE_PT,
        withAlpha(detailPaint, 1),
        1,
      );
  }

  return (canvas, farm, view) => {
    const { camera, viewport, areLabelsVisible } = view.frame;
    const zoomOpacity = smoothstep(FADE_START_SCALE, FADE_END_SCALE, camera.scale) * (1 - view.defocus);
    const rooms = areLabelsVisible && zoomOpacity > 0 ? farm.nest.rooms : [];
    const maxOffsetMm = (viewport.heightPt * LABEL_BAND_RATIO) / 2 / camera.scale;
    const labels = rooms
      .filter(
        (room) =>
          room.growthStep >= USABLE_GROWTH_STEP &&
          isNearRectangle(view.visibleRect, room.x, room.floorY - room.heightMm, 0) &&
          Math.abs(room.floorY - room.heightMm - camera.centerY) < maxOffsetMm,
      )
      .map((room) => createLabel(room, view))
      .sort((first, second) => first.weightedDistancePt - second.weightedDistancePt);
    const labelLimit = Math.max(
      MIN_LABEL_LIMIT,
      Math.floor((viewport.widthPt * viewport.heightPt) / AREA_PER_LABEL_PT2),
    );
    const pills = layOutLabels(labels, viewport.widthPt, labelLimit);
    const watchedAnt = pills.size > 0 ? locateWatchedAnt(farm, view) : null;

    const previousOpacities = opacities;
    opacities = new Map();
    let isFading = false;
    for (const label of labels) {
      const pill = pills.get(label.roomId);
      if (!pill) continue;
      const isCovering =
        watchedAnt && isNearRectangle(pill, watchedAnt.x, watchedAnt.y, COVERING_MARGIN_MM * camera.scale);
      const targetOpacity = isCovering ? COVERING_OPACITY : 1;
      const opacity = advanceFade(
        previousOpacities.get(label.roomId) ?? 0,
        targetOpacity,
        FADE_DURATION_S,
        view.elapsedS,
      );
      opacities.set(label.roomId, opacity);
      isFading ||= opacity !== targetOpacity;
      drawLabel(canvas, label, pill, opacity * zoomOpacity);
    }
    return isFading;
  };
}
