import interSource from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import frauncesSource from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Farm } from '../../../types/farm';
import type { Room, RoomType } from '../../../types/farmNest';
import type { FarmView } from '../../../types/farmRendering';
import type { Rectangle } from '../../../types/scene';
import { smoothstep } from '../../math';
import { getRoomLabel } from '../../simulation/farm/nest/roomLabel';
import { getRoomCeilingY, USABLE_GROWTH_STEP } from '../../simulation/farm/nest/roomShape';
import type { DrawingScope } from '../common/drawingScope';
import { createTextPainter } from '../text/textPainter';
import { advanceFade, isNearRectangle } from './farmView';
import { LABEL_HEIGHT_PT, type LabelRequest, layOutLabels } from './labelLayout';
import { getRoomDetail } from './roomDetail';

/** Draws in screen points, and returns true while a label is fading in. */
export type LabelPainter = (canvas: SkCanvas, farm: Farm, view: FarmView) => boolean;

interface Label extends LabelRequest {
  name: string;
  detail: string;
  priority: number;
}

const FADE_START_SCALE = 2.1;
const FADE_END_SCALE = 2.7;
const FADE_DURATION_S = 0.25;
const MAX_LABEL_COUNT = 24;
const PADDING_PT = 13;
const DETAIL_GAP_PT = 8;
const BASELINE_PT = 19;
const ANCHOR_HEIGHT_MM = 1.6;
/** Where labels compete for space, the lower number wins. */
const ROOM_PRIORITIES: Record<RoomType, number> = { queen: 0, brood: 2, food: 2, fungus: 2, midden: 2, general: 4 };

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

  function createLabel(room: Room, { frame: { camera, viewport } }: FarmView): Label {
    const [name, detail] = [getRoomLabel(room), getRoomDetail(room)];
    const detailWidthPt = detail ? DETAIL_GAP_PT + detailPainter.measureText(detail) : 0;
    return {
      roomId: room.id,
      anchorX: (room.x - camera.centerX) * camera.scale + viewport.widthPt / 2,
      anchorY:
        (getRoomCeilingY(room, room.x) - ANCHOR_HEIGHT_MM - camera.centerY) * camera.scale + viewport.heightPt / 2,
      widthPt: 2 * PADDING_PT + namePainter.measureText(name) + detailWidthPt,
      name,
      detail,
      // A label that is already showing keeps its position against its equals.
      priority: ROOM_PRIORITIES[room.type] + (opacities.has(room.id) ? 0 : 1),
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
    const labels = rooms
      .filter(
        (room) =>
          room.growthStep >= USABLE_GROWTH_STEP &&
          isNearRectangle(view.visibleRect, room.x, room.floorY - room.heightMm, 0),
      )
      .map((room) => createLabel(room, view))
      .sort((first, second) => first.priority - second.priority || first.roomId - second.roomId);
    const pills = layOutLabels(labels, viewport.widthPt);

    const previousOpacities = opacities;
    opacities = new Map();
    for (const label of labels) {
      const pill = pills.get(label.roomId);
      if (!pill || opacities.size === MAX_LABEL_COUNT) continue;
      const opacity = advanceFade(previousOpacities.get(label.roomId) ?? 0, 1, FADE_DURATION_S, view.elapsedS);
      opacities.set(label.roomId, opacity);
      drawLabel(canvas, label, pill, opacity * zoomOpacity);
    }
    return [...opacities.values()].some((opacity) => opacity < 1);
  };
}
