import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../types/graphics';
import type { AtlasFrame, MapView, ScatterSprite } from '../../../../types/islandMap';
import type { IslandBounds } from '../../../../types/terrain';
import { recordPicture } from '../../common/canvas';
import { enterMeterSpace } from '../mapView';
import type { AtlasBatch } from '../sprites/atlasBatch';
import { getZoomOpacity } from '../zoomLevels';
import { countCandidates, scatterLayer, type ScatterLevel } from './scatterLevel';
import type { SiteSampler } from './site';

/** Tiles beyond the visible ones that stay cached. */
const SPARE_TILE_COUNT = 80;
/** More tiles than any level has in one row. */
const MAX_TILES_PER_ROW = 4096;
/** The cost of styling and recording a sprite, relative to that of one scatter candidate. */
const SPRITE_WORK = 0.6;

/** Decides how the sprites look now. A tile is styled again whenever key changes. */
export interface SpriteStyle<Name extends string> {
  key: string;
  /** The returned function gives a sprite's frame, or null to hide it. */
  createSelector(bounds: IslandBounds): (sprite: ScatterSprite<Name>) => AtlasFrame | null;
}

/** The work that the current frame may still do, in scatter candidates. */
export interface WorkBudget {
  remaining: number;
}

interface Tile<Name extends string> {
  bounds: IslandBounds;
  sprites: ScatterSprite<Name>[] | null;
  styleKey: string | null;
  frames: (AtlasFrame | null)[];
  /** One per pass, in metres from the tile's corner. */
  pictures: (SkPicture | null)[];
  /** The update that last built the tile, or 0. */
  buildIndex: number;
  lastUpdateIndex: number;
}

export interface TileCache<Name extends string> {
  /** Builds the visible tiles, nearest the center first, while budget lasts. Returns true if any remain. */
  update(view: MapView, style: SpriteStyle<Name>, budget: WorkBudget): boolean;
  /** Draws the tiles that the latest update found visible. The passes share one zoom range. */
  draw(canvas: SkCanvas, view: MapView, passIndices: number[]): void;
  dispose(): void;
}

export interface ScatterContext {
  graphics: Graphics;
  sampler: SiteSampler;
  batch: AtlasBatch;
}

export function createTileCache<Name extends string>(
  { graphics, sampler, batch }: ScatterContext,
  level: ScatterLevel<Name>,
  fixedSprites: ScatterSprite<Name>[] = [],
): TileCache<Name> {
  const { tileSizeM, reachM, passes, layers } = level;
  const candidateCount = countCandidates(level);
  const fadePaint = graphics.Skia.Paint();
  const tiles = new Map<number, Tile<Name>>();
  let visibleTiles: Tile<Name>[] = [];
  let updateIndex = 0;

  function getTile(column: number, row: number): Tile<Name> {
    const key = row * MAX_TILES_PER_ROW + column;
    let tile = tiles.get(key);
    if (!tile) {
      const bounds = {
        minX: column * tileSizeM,
        minY: row * tileSizeM,
        maxX: (column + 1) * tileSizeM,
        maxY: (row + 1) * tileSizeM,
      };
      tile = { bounds, sprites: null, styleKey: null, frames: [], pictures: [], buildIndex: 0, lastUpdateIndex: 0 };
      tiles.set(key, tile);
    }
    tile.lastUpdateIndex = updateIndex;
    return tile;
  }

  function listVisibleTiles({ bounds, scale }: MapView): Tile<Name>[] {
    if (passes.every(({ zoomRange }) => getZoomOpacity(zoomRange, scale) === 0)) return [];
    const land = sampler.terrain.landmarks.landBounds;
    const firstColumn = Math.floor(Math.max(bounds.minX - reachM, land.minX) / tileSizeM);
    const lastColumn = Math.floor(Math.min(bounds.maxX + reachM, land.maxX) / tileSizeM);
    const lastRow = Math.floor(Math.min(bounds.maxY + reachM, land.maxY) / tileSizeM);
    const result: Tile<Name>[] = [];
    for (let row = Math.floor(Math.max(bounds.minY - reachM, land.minY) / tileSizeM); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) result.push(getTile(column, row));
    }
    return result;
  }

  function scatterTile({ bounds }: Tile<Name>): ScatterSprite<Name>[] {
    const isInside = ({ x, y }: ScatterSprite<Name>): boolean =>
      x >= bounds.minX && x < bounds.maxX && y >= bounds.minY && y < bounds.maxY;
    return layers.flatMap((layer) => scatterLayer(sampler, layer, bounds)).concat(fixedSprites.filter(isInside));
  }

  function recordPass(
    { bounds, frames }: Tile<Name>,
    sprites: ScatterSprite<Name>[],
    passIndex: number,
  ): SkPicture | null {
    // While the seasons turn, the sprites of one pass come from two images.
    const entriesByImage = new Map<unknown, [ScatterSprite<Name>, AtlasFrame][]>();
    sprites.forEach((sprite, index) => {
      const frame = frames[index];
      if (!frame || sprite.passIndex !== passIndex) return;
      if (!entriesByImage.has(frame.image)) entriesByImage.set(frame.image, []);
      entriesByImage.get(frame.image)?.push([sprite, frame]);
    });
    if (entriesByImage.size === 0) return null;

    return recordPicture(graphics, (canvas) => {
      entriesByImage.forEach((entries) => {
        for (const [{ x, y, radiusM, angle }, frame] of entries)
          batch.addShadow(frame, x - bounds.minX, y - bounds.minY, radiusM, angle);
        batch.flush(canvas, passes[passIndex].shadowOpacity);
      });
      entriesByImage.forEach((entries) => {
        for (const [{ x, y, radiusM, angle, tint }, frame] of entries)
          batch.addBody(frame, x - bounds.minX, y - bounds.minY, radiusM, angle, tint);
        batch.flush(canvas);
      });
    });
  }

  function releasePictures(tile: Tile<Name>): void {
    for (const picture of tile.pictures) picture?.dispose();
  }

  function buildTile(tile: Tile<Name>, style: SpriteStyle<Name>, budget: WorkBudget): void {
    if (!tile.sprites) budget.remaining -= candidateCount;
    const sprites = (tile.sprites ??= scatterTile(tile));
    const frames = sprites.map(style.createSelector(tile.bounds));
    budget.remaining -= sprites.length * SPRITE_WORK;
    tile.styleKey = style.key;
    tile.buildIndex = updateIndex;
    if (frames.every((frame, index) => frame === tile.frames[index])) return;
    releasePictures(tile);
    tile.frames = frames;
    tile.pictures = passes.map((_, passIndex) => recordPass(tile, sprites, passIndex));
  }

  function evictTiles(): void {
    if (tiles.size <= visibleTiles.length + 2 * SPARE_TILE_COUNT) return;
    const oldestFirst = [...tiles].sort(([, first], [, second]) => first.lastUpdateIndex - second.lastUpdateIndex);
    for (const [key, tile] of oldestFirst.slice(0, tiles.size - visibleTiles.length - SPARE_TILE_COUNT)) {
      releasePictures(tile);
      tiles.delete(key);
    }
  }

  /** Empty tiles come first, and then the tiles that have been stale longest, so that none waits forever. */
  function findNextTile(view: MapView, styleKey: string): Tile<Name> | null {
    const centerX = (view.bounds.minX + view.bounds.maxX - tileSizeM) / 2;
    const centerY = (view.bounds.minY + view.bounds.maxY - tileSizeM) / 2;
    let nextTile: Tile<Name> | null = null;
    let bestPriority = Infinity;
    for (const tile of visibleTiles) {
      if (tile.styleKey === styleKey) continue;
      const distance = (Math.abs(tile.bounds.minX - centerX) + Math.abs(tile.bounds.minY - centerY)) / tileSizeM;
      const priority = tile.buildIndex * MAX_TILES_PER_ROW + distance;
      if (priority >= bestPriority) continue;
      nextTile = tile;
      bestPriority = priority;
    }
    return nextTile;
  }

  return {
    update(view, style, budget) {
      updateIndex++;
      visibleTiles = listVisibleTiles(view);
      evictTiles();
      for (;;) {
        const tile = findNextTile(view, style.key);
        if (!tile || budget.remaining <= 0) return tile !== null;
        buildTile(tile, style, budget);
      }
    },
    draw(canvas, view, passIndices) {
      const opacity = getZoomOpacity(passes[passIndices[0]].zoomRange, view.scale);
      if (opacity === 0 || visibleTiles.length === 0) return;
      if (opacity < 1) {
        fadePaint.setAlphaf(opacity);
        canvas.saveLayer(fadePaint);
      }
      let previous = visibleTiles[0].bounds;
      enterMeterSpace(canvas, view, previous.minX, previous.minY);
      for (const passIndex of passIndices) {
        for (const { bounds, pictures } of visibleTiles) {
          const picture = pictures[passIndex];
          if (!picture) continue;
          canvas.translate(bounds.minX - previous.minX, bounds.minY - previous.minY);
          canvas.drawPicture(picture);
          previous = bounds;
        }
      }
      canvas.restore();
      if (opacity < 1) canvas.restore();
    },
    dispose() {
      tiles.forEach(releasePictures);
      fadePaint.dispose();
    },
  };
}
