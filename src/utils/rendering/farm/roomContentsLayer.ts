import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import type { FarmView } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import { lerp } from '../../math';
import { GROUND_Y } from '../../simulation/farm/farmGeometry';
import { getRoomCeilingY, getRoomFloorY } from '../../simulation/farm/nest/roomShape';
import { hashToFloat } from '../../simulation/random/hash';
import { createSpriteBatch } from '../ant/spriteBatch';
import { recordPicture } from '../common/canvas';
import { isNearRectangle } from './farmView';
import { listPileItems, listPiles, type Pile, type PileItem } from './pileLayout';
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

/** Rooms that are brought up to date per second of real time, to spread the cost over frames. */
const REFRESHES_PER_SECOND = 30;
/** A room without any picture uses only this much of the allowance, so that zooming out fills the rooms quickly. */
const FIRST_PICTURE_COST = 0.25;
const LEAF_LENGTH_MM = 3.6;
const LUMPS_PER_LEAF = 9;
const LUMPS_PER_TUFT = 7;
const HYPHAE_TINT = '#fff4dc';
/** The sprite is gray-green, and at full opacity the garden would look moldy. */
const HYPHAE_OPACITY = 0.3;
/** Multiplies and offsets each channel, so that the garden's dark pores do not turn it gray from afar. */
const GARDEN_COLOR_MATRIX = [0.82, 0, 0, 0, 0.27, 0, 0.82, 0, 0, 0.24, 0, 0, 0.82, 0, 0.17, 0, 0, 0, 1, 0];
const ROOTLET_COUNT = 3;
const MAX_ROOTLET_Y = 240;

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

/** Fine roots hang from the ceilings of the upper rooms. */
function drawRootlets(canvas: SkCanvas, drawScenery: SceneryPainter, { nest }: Farm, room: Room): void {
  if (nest.log !== null || room.floorY < GROUND_Y + 20 || room.floorY > MAX_ROOTLET_Y) return;
  for (let index = 0; index < ROOTLET_COUNT; index++) {
    const x = room.x + (hashToFloat(room.id, index) - 0.5) * room.widthMm * 0.6;
    const scale = lerp(0.12, 0.22, hashToFloat(room.id, index + ROOTLET_COUNT));
    drawScenery(canvas, 'shortRoot', { x, y: getRoomCeilingY(room, x) - 2, scale, isMirrored: index === 1 });
  }
}

export function createRoomContentsLayer(
  graphics: Graphics,
  sprites: AntSprites,
  drawScenery: SceneryPainter,
): RoomContentsLayer {
  const batch = createSpriteBatch(graphics, sprites);
  const gardenFilter = graphics.Skia.ColorFilter.MakeMatrix(GARDEN_COLOR_MATRIX);
  const pictures = new Map<number, RoomPicture>();
  let firstRoomIndex = 0;
  let allowance = 0;

  /** Fresh leaves are planted on the outermost lumps, and a down of hyphae covers the garden. */
  function drawGardenSurface(canvas: SkCanvas, lumps: PileItem[], pixelsPerMm: number): void {
    batch.begin(pixelsPerMm);
    lumps.forEach(({ x, y, variant, angle }, index) => {
      if (index % LUMPS_PER_TUFT === 0)
        drawScenery(canvas, 'denseMould', { x, y, scale: 1.1, opacity: HYPHAE_OPACITY, tint: HYPHAE_TINT });
      if (index < lumps.length / LUMPS_PER_LEAF)
        batch.addItem('leafFragment', variant, x, y - 1.5, angle * 4, LEAF_LENGTH_MM);
    });
    batch.draw(canvas);
  }

  function drawPile(canvas: SkCanvas, room: Room, pile: Pile, pixelsPerMm: number): void {
    const { centerX, halfWidthMm, heightMm } = pile;
    const shadowY = getRoomFloorY(room, centerX) - heightMm * 0.32;
    drawScenery(canvas, 'shadow', {
      x: centerX,
      y: shadowY,
      scale: halfWidthMm * 1.1,
      scaleY: heightMm * 0.62,
      opacity: 0.7,
    });
    const items = listPileItems(room, pile);
    batch.begin(pixelsPerMm);
    for (const { kind, variant, x, y, angle, lengthMm } of items) batch.addItem(kind, variant, x, y, angle, lengthMm);
    const isFungus = pile.kinds[0] === 'fungus';
    batch.setColorFilter(isFungus ? gardenFilter : null);
    batch.draw(canvas);
    batch.setColorFilter(null);
    if (room.type === 'fungus' && isFungus) drawGardenSurface(canvas, items, pixelsPerMm);
  }

  function refreshRoom(farm: Farm, room: Room, detailLevel: number): RoomPicture {
    const cached = pictures.get(room.id);
    const contentsHash = hashContents(room, detailLevel);
    const piles = listPiles(room, farm.species);
    const pileKey = `${detailLevel} ${room.growthStep} ${piles.map((pile) => `${pile.kinds} ${pile.itemCount} ${pile.centerX}`)}`;
    if (cached?.pileKey === pileKey) {
      cached.contentsHash = contentsHash;
      return cached;
    }
    cached?.picture.dispose();
    const picture = recordPicture(graphics, (canvas) => {
      drawRootlets(canvas, drawScenery, farm, room);
      for (const pile of piles) drawPile(canvas, room, pile, 2 ** detailLevel);
    });
    const recorded = { picture, contentsHash, pileKey };
    pictures.set(room.id, recorded);
    return recorded;
  }

  function draw(canvas: SkCanvas, farm: Farm, view: FarmView): boolean {
    const { rooms } = farm.nest;
    const detailLevel = Math.ceil(Math.log2(view.pixelsPerMm));
    allowance = Math.min(allowance, 0) + view.elapsedS * REFRESHES_PER_SECOND;
    let isOutdated = false;
    // The starting room rotates, so that busy rooms cannot use up every frame's allowance.
    firstRoomIndex++;
    for (let offset = 0; offset < rooms.length; offset++) {
      const room = rooms[(firstRoomIndex + offset) % rooms.length];
      const reach = room.widthMm / 2 + room.heightMm;
      if (room.growthStep === 0 || !isNearRectangle(view.visibleRect, room.x, room.floorY, reach)) continue;
      let cached = pictures.get(room.id);
      const isCurrent = cached?.contentsHash === hashContents(room, detailLevel);
      if (!isCurrent && allowance > 0) {
        allowance -= cached ? 1 : FIRST_PICTURE_COST;
        cached = refreshRoom(farm, room, detailLevel);
      } else if (!isCurrent) {
        isOutdated = true;
      }
      if (cached) canvas.drawPicture(cached.picture);
    }
    return isOutdated;
  }

  return {
    draw,
    dispose() {
      pictures.forEach(({ picture }) => picture.dispose());
      batch.dispose();
      gardenFilter.dispose();
    },
  };
}
