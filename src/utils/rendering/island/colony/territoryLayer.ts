import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../types/graphics';
import type { OutdoorNest } from '../../../../types/island';
import type { MapScene } from '../../../../types/islandMap';
import { getBounds } from '../../../simulation/island/geometry';
import { TERRAIN_SPAN_M } from '../../../simulation/island/terrain/terrainGrid';
import { renderImage } from '../../common/canvas';
import { parseHexColor } from '../../common/color';
import { withDrawingScope, type DrawingScope } from '../../common/drawingScope';
import { projectBounds } from '../mapView';
import { TERRITORY_SHADER } from '../shaders/overlayShaders';
import { PLAYER_COLORS, RIVAL_COLORS } from '../mapColors';
import { createCachedTexture } from '../terrain/cachedTexture';
import type { DrawMapShader } from '../terrain/mapShaders';
import { getZoomOpacity, ZOOM_RANGES } from '../zoomLevels';

const MAP_SIZE_PX = 128;
/** Influence is 1 this far inside the border and 0 this far outside it. */
const FALLOFF_M = 12;
const TEAM_COLOR_UNIFORMS = [PLAYER_COLORS.main, RIVAL_COLORS.main].flatMap(parseHexColor);

function renderInfluenceMap(graphics: Graphics, nests: OutdoorNest[]): SkImage {
  return withDrawingScope(graphics, (scope) =>
    renderImage(graphics, MAP_SIZE_PX, MAP_SIZE_PX, (canvas) => {
      canvas.drawPaint(scope.createPaint('#000000'));
      canvas.translate(MAP_SIZE_PX / 2, MAP_SIZE_PX / 2);
      canvas.scale(MAP_SIZE_PX / TERRAIN_SPAN_M, MAP_SIZE_PX / TERRAIN_SPAN_M);
      for (const { x, y, kind, territoryRadiusM } of nests) {
        const outerRadiusM = territoryRadiusM + FALLOFF_M;
        const innerRadiusM = Math.max(0, territoryRadiusM - FALLOFF_M);
        const colors = kind === 'outdoor' ? ['#FF0000', '#800000', '#000000'] : ['#00FF00', '#008000', '#000000'];
        const stops = [innerRadiusM, territoryRadiusM, outerRadiusM].map((radiusM) => radiusM / outerRadiusM);
        const gradient = scope.createRadialGradient([x, y], outerRadiusM, colors, stops);
        canvas.drawCircle(x, y, outerRadiusM, scope.createPaint(gradient, { blendMode: 'Lighten' }));
      }
    }),
  );
}

/** Returns a function that draws the territories, and that returns true while they are out of date. */
export function createTerritoryLayer(scope: DrawingScope, drawShader: DrawMapShader): (scene: MapScene) => boolean {
  const texture = scope.track(createCachedTexture(scope.graphics));
  return ({ canvas, view, frame, island: { nests } }) => {
    const opacity = getZoomOpacity(ZOOM_RANGES.territory, view.scale);
    if (opacity === 0 || nests.length === 0) return false;
    const key = nests.map((nest) => `${nest.id}:${Math.round(nest.territoryRadiusM * 2)}`).join();
    const isStale = texture.update(key, frame.animationTimeS, () => renderInfluenceMap(scope.graphics, nests));
    const reachM = Math.max(...nests.map((nest) => nest.territoryRadiusM)) + FALLOFF_M / 2;
    drawShader(canvas, view, {
      source: TERRITORY_SHADER,
      children: [texture.getShader()],
      uniforms: TEAM_COLOR_UNIFORMS,
      rect: projectBounds(view, getBounds(nests), reachM),
      opacity,
    });
    return isStale;
  };
}
