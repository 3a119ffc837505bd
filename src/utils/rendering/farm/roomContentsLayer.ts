import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import type { FarmView } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import { getRoomFloorY } from '../../simulation/farm/nest/roomShape';
import { createSpriteBatch } from '../ant/spriteBatch';
import { recordPicture } from '../common/canvas';
import { isNearRectangle } from './farmView';
import { listPileItems, listPiles, type Pile } from './pileLayout';
import type { SceneryPainter } from './sceneryPainter';

export interface RoomContentsLayer {
  /** Returns true while some visible room still shows outdated contents. */
  draw(canvas: SkCanvas, farm: Farm, view: FarmView): boolean;
  dispose(): void;
}

interface RoomPicture {
  picture: SkPicture;
  contentsHash: number;
  pileKey: string;
}

/** Rooms whose pictures are recorded again per second of real time, to spread the cost over frames. */
const RECORDINGS_PER_SECOND = 50;
const LEAF_LENGTH_MM = 4.5;
const LUMPS_PER_LEAF = 9;

/** Changes whenever anything that the room's picture shows may have changed. */
function hashContents(
  { broodCounts, sugarUg, proteinUg, refuseCount, growthStep, type }: Room,
  detailLevel: number,
): number {
  const broodHash = broodCounts.egg * 7919 + broodCounts.larva * 104_729 + broodCounts.pupa * 1_299_709;
  return (
    broodHash +
    sugarUg * 0.31 +
    proteinUg * 0.17 +
    refuseCount * 613 +
    growthStep * 37 +
    type.length * 53 +
    detailLevel * 71
  );
}

export function createRoomContentsLayer(
  graphics: Graphics,
  sprites: AntSprites,
  drawScenery: SceneryPainter,
): RoomContentsLayer {
  const batch = createSpriteBatch(graphics, sprites);
  const pictures = new Map<number, RoomPicture>();
  let firstRoomIndex = 0;

  function drawPiles(canvas: SkCanvas, room: Room, piles: Pile[], pixelsPerMm: number): void {
    batch.begin(pixelsPerMm);
    for (const pile of piles) {
      const y = getRoomFloorY(room, pile.centerX) - pile.heightMm * 0.32;
      drawScenery(canvas, 'shadow', {
        x: pile.centerX,
        y,
        scale: pile.halfWidthMm * 1.1,
        scaleY: pile.heightMm * 0.62,
        opacity: 0.7,
      });
      const items = listPileItems(room, pile);
      for (const item of items) batch.addItem(item.kind, item.variant, item.x, item.y, item.angle, item.lengthMm);
      if (room.type !== 'fungus' || pile.kinds[0] !== 'fungus') continue;
      // The outermost lumps come first, and fresh leaves are planted on them.
      for (const item of items.slice(0, Math.floor(items.length / LUMPS_PER_LEAF))) {
        batch.addItem('leafFragment', item.variant, item.x, item.y - 1.5, item.angle * 4, LEAF_LENGTH_MM);
      }
    }
    batch.draw(canvas);
  }

  /** Returns true if it recorded a picture. */
  function refreshRoom(farm: Farm, room: Room, detailLevel: number): boolean {
    const cached = pictures.get(room.id);
    const contentsHash = hashContents(room, detailLevel);
    const piles = listPiles(room, farm.species);
    const pileKey = `${detailLevel} ${room.growthStep} ${piles.map((pile) => `${pile.kinds} ${pile.itemCount} ${pile.centerX}`)}`;
    if (cached?.pileKey === pileKey) {
      cached.contentsHash = contentsHash;
      return false;
    }
    cached?.picture.dispose();
    const picture = recordPicture(graphics, (canvas) => drawPiles(canvas, room, piles, 2 ** detailLevel));
    pictures.set(room.id, { picture, contentsHash, pileKey });
    return true;
  }

  function draw(canvas: SkCanvas, farm: Farm, view: FarmView): boolean {
    const { rooms } = farm.nest;
    const detailLevel = Math.ceil(Math.log2(view.pixelsPerMm));
    let allowance = Math.max(1, Math.round(view.elapsedS * RECORDINGS_PER_SECOND));
    let isOutdated = false;
    // The starting room rotates, so that busy rooms cannot use up every frame's allowance.
    firstRoomIndex++;
    for (let offset = 0; offset < rooms.length; offset++) {
      const room = rooms[(firstRoomIndex + offset) % rooms.length];
      const reach = room.widthMm / 2 + room.heightMm;
      if (room.growthStep === 0 || !isNearRectangle(view.visibleRect, room.x, room.floorY, reach)) continue;
      if (pictures.get(room.id)?.contentsHash !== hashContents(room, detailLevel)) {
        if (allowance > 0) allowance -= refreshRoom(farm, room, detailLevel) ? 1 : 0.25;
        else isOutdated = true;
      }
      const cached = pictures.get(room.id);
      if (cached) canvas.drawPicture(cached.picture);
    }
    return isOutdated;
  }

  return {
    draw,
    dispose() {
      pictures.forEach(({ picture }) => picture.dispose());
      batch.dispose();
    },
  };
}
