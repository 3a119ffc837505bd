import type { Colony } from '../../types/colony';
import type { Graphics } from '../../types/graphics';
import type { Camera } from '../../types/scene';
import { createFarmRenderer } from '../rendering/farm/createFarmRenderer';
import { createIslandRenderer } from '../rendering/island/createIslandRenderer';
import { createStillFrame } from '../rendering/stillFrame';
import { locateAnt } from '../simulation/colony/antQueries';
import { FARM_WIDTH_MM, GROUND_Y } from '../simulation/farm/farmGeometry';

const VIEWPORT = { widthPt: 390, heightPt: 150, pixelRatio: 2, overscanPt: 0 };
const JPEG_QUALITY = 82;
const ISLAND_VIEW_WIDTH_M = 90;
const FOUNDING_VIEW_WIDTH_MM = 190;
/** With fewer workers, the nest is little more than the queen's room. */
const SMALL_NEST_WORKER_COUNT = 50;

function getThumbnailCamera(colony: Colony): Camera {
  const { island, farm, tick } = colony;
  if (island) return { centerX: 0, centerY: 0, scale: VIEWPORT.widthPt / ISLAND_VIEW_WIDTH_M };

  const viewWidthMm = farm.workers.length > 0 ? FARM_WIDTH_MM : FOUNDING_VIEW_WIDTH_MM;
  const scale = VIEWPORT.widthPt / viewWidthMm;
  const rooms = farm.nest.usableRooms.all;
  const meanFloorY = rooms.reduce((sum, room) => sum + room.floorY / rooms.length, 0);
  const isSmallNest = farm.workers.length < SMALL_NEST_WORKER_COUNT;
  const queenLocation = isSmallNest && farm.queen ? locateAnt(colony, farm.queen.id, tick) : null;
  const focus = queenLocation ?? { x: rooms[0]?.x ?? farm.nest.mound.x, y: meanFloorY - 15 };
  const centerX = Math.min(Math.max(focus.x, viewWidthMm / 2), FARM_WIDTH_MM - viewWidthMm / 2);
  return { centerX, centerY: Math.max(GROUND_Y, focus.y), scale };
}

/** Returns a JPEG of the nest or, with the port open, of the island around the lodge. */
export async function renderThumbnail(graphics: Graphics, colony: Colony): Promise<Uint8Array> {
  const { widthPt, heightPt, pixelRatio } = VIEWPORT;
  const renderer = await (colony.island
    ? createIslandRenderer(graphics, colony)
    : createFarmRenderer(graphics, colony));
  // The shaders need the GPU. The surface and its snapshot stay on this thread; only the encoded bytes leave it.
  const surface = graphics.Skia.Surface.MakeOffscreen(widthPt * pixelRatio, heightPt * pixelRatio);
  try {
    if (surface === null) throw new Error('Cannot create the offscreen surface for a thumbnail');
    const canvas = surface.getCanvas();
    canvas.scale(pixelRatio, pixelRatio);
    renderer.draw(canvas, colony, createStillFrame(getThumbnailCamera(colony), VIEWPORT, colony.tick));
    surface.flush();
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(graphics.ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return bytes;
  } finally {
    surface?.dispose();
    renderer.dispose();
  }
}
