import autumnSource from '../../../../../assets/island/autumn.webp';
import springSource from '../../../../../assets/island/spring.webp';
import summerSource from '../../../../../assets/island/summer.webp';
import winterSource from '../../../../../assets/island/winter.webp';
import type { Graphics } from '../../../../types/graphics';
import type { Atlas, SeasonBlend } from '../../../../types/islandMap';
import type { Season } from '../../../../types/simulation';
import { loadAtlas } from './atlas';
import { MAP_SPRITES, type MapSpriteName } from './spriteCatalog';

const SOURCES: Record<Season, number> = {
  spring: springSource,
  summer: summerSource,
  autumn: autumnSource,
  winter: winterSource,
};
const TURF_SHADOW_HEX = '#0A2B38';
const SNOW_SHADOW_HEX = '#4D75B8';

/** Holds the atlases of the current seasons only, because each takes about 16 MB. */
export interface SeasonAtlases {
  /** Starts loading what blend needs and releases the rest. Returns true while a load is pending; rethrows its error. */
  update(blend: SeasonBlend): boolean;
  /** Returns another season's atlas while this one loads. */
  getAtlas(season: Season): Atlas<MapSpriteName>;
  /** Increases with each load. */
  getRevision(): number;
  dispose(): void;
}

export async function loadSeasonAtlases(graphics: Graphics, initialBlend: SeasonBlend): Promise<SeasonAtlases> {
  const atlases = new Map<Season, Atlas<MapSpriteName>>();
  let revision = 0;
  let isLoading = false;
  let isDisposed = false;
  let loadError: unknown = null;

  async function loadSeason(season: Season): Promise<void> {
    isLoading = true;
    const shadowHex = season === 'winter' ? SNOW_SHADOW_HEX : TURF_SHADOW_HEX;
    const atlas = await loadAtlas(graphics, SOURCES[season], MAP_SPRITES, shadowHex);
    if (isDisposed) atlas.dispose();
    else atlases.set(season, atlas);
    revision++;
    isLoading = false;
  }

  for (const season of new Set([initialBlend.from, initialBlend.to])) await loadSeason(season);
  return {
    update({ from, to }) {
      if (loadError) throw loadError;
      if (isLoading) return true;
      const missingSeason = [from, to].find((season) => !atlases.has(season));
      if (missingSeason) {
        loadSeason(missingSeason).catch((error: unknown) => (loadError = error));
        return true;
      }
      atlases.forEach((atlas, season) => {
        if (season === from || season === to) return;
        atlas.dispose();
        atlases.delete(season);
      });
      return false;
    },
    getAtlas: (season) => atlases.get(season) ?? [...atlases.values()][0],
    getRevision: () => revision,
    dispose() {
      isDisposed = true;
      atlases.forEach((atlas) => atlas.dispose());
    },
  };
}
