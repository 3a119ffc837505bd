import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntModel } from '../../../types/antModel';
import type { AntSprite, AntSprites, LiveAntRenderer } from '../../../types/antSprite';
import type { Graphics } from '../../../types/graphics';
import type { SpeciesId } from '../../../types/species';
import { createDrawingScope, type DrawingScope } from '../common/drawingScope';
import { getCyclePose, IDLE_CYCLE_SECONDS } from './animation';
import { type AntPainter, createAntPainter } from './antPainter';
import { getAntAnatomy } from './model/anatomy';
import { buildAntModel } from './model/antModel';
import { createSpriteBatch } from './spriteBatch';

/** A shorter ant is drawn as a sprite. */
export const LIVE_ANT_MIN_LENGTH_PX = 170;

const POSES_PER_CYCLE = 24;
/** Enough for a followed ant and the queen, each in both views. */
const MAX_CACHED_FIGURE_COUNT = 4;
/** The level of detail: enough for the erect hairs, but not for the fine down, which is slow to prepare. */
const DETAIL_PIXELS_PER_UNIT = 2.5;

/** One form in one view: its poses, built on first use, and the painter that they share. */
interface Figure {
  scope: DrawingScope;
  painter: AntPainter;
  getModel(isWalking: boolean, phase: number): AntModel;
}

function createFigure(graphics: Graphics, speciesId: SpeciesId, { form, view }: AntSprite): Figure {
  const anatomy = getAntAnatomy(speciesId, form);
  const walkingModels: AntModel[] = [];
  const standingModels: AntModel[] = [];

  function getModel(isWalking: boolean, phase: number): AntModel {
    const models = isWalking ? walkingModels : standingModels;
    const index = Math.floor((phase - Math.floor(phase)) * POSES_PER_CYCLE) % POSES_PER_CYCLE;
    return (models[index] ??= buildAntModel(anatomy, getCyclePose(form, view, isWalking, index / POSES_PER_CYCLE)));
  }

  const scope = createDrawingScope(graphics);
  const style = {
    pixelsPerUnit: DETAIL_PIXELS_PER_UNIT,
    shadowColor: '#1E0C02',
    shadowOpacity: 0.45,
    shadowOffsetScale: 0.5,
  };
  return { scope, getModel, painter: createAntPainter(scope, getModel(false, 0), style) };
}

export function createLiveAntRenderer(graphics: Graphics, speciesId: SpeciesId, sprites: AntSprites): LiveAntRenderer {
  const loadBatch = createSpriteBatch(graphics, sprites);
  /** Ordered from the least to the most recently used. */
  const figures = new Map<string, Figure>();

  function getFigure(ant: AntSprite): Figure {
    const key = `${ant.form} ${ant.view}`;
    const figure = figures.get(key) ?? createFigure(graphics, speciesId, ant);
    figures.delete(key);
    figures.set(key, figure);
    if (figures.size > MAX_CACHED_FIGURE_COUNT) {
      const [[oldestKey, oldestFigure]] = figures;
      oldestFigure.scope.dispose();
      figures.delete(oldestKey);
    }
    return figure;
  }

  function drawLiveAnt(canvas: SkCanvas, ant: AntSprite, pixelsPerUnit: number): void {
    loadBatch.begin(pixelsPerUnit);
    loadBatch.addLoad(ant);
    loadBatch.draw(canvas);
    const { painter, getModel } = getFigure(ant);
    const phase = ant.isWalking
      ? ant.gaitDistance * sprites.forms[ant.form].cyclesPerLength
      : ant.idleSeconds / IDLE_CYCLE_SECONDS;
    painter.drawAnt(canvas, getModel(ant.isWalking, phase), ant);
  }

  return {
    drawLiveAnt,
    dispose() {
      loadBatch.dispose();
      figures.forEach(({ scope }) => scope.dispose());
      figures.clear();
    },
  };
}
