import type { AntPlacement, AntPose } from '../../src/types/antModel';
import type { AntForm } from '../../src/types/antSprite';
import type { ChapterFigureId } from '../../src/types/fieldGuide';
import type { Graphics } from '../../src/types/graphics';
import type { SpeciesId } from '../../src/types/species';
import { CHAPTER_FIGURE_HEIGHTS, FIGURE_WIDTH, SIDE_PLATE_HEIGHT } from '../../src/utils/fieldGuide/figureSizes';
import { getAntAnatomy } from '../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../src/utils/rendering/ant/model/antModel';
import { SPECIES_IDS } from '../../src/utils/simulation/species/speciesCatalog';
import {
  type ArtContext,
  type Artwork,
  drawAntModel,
  drawAt,
  drawClipped,
  drawSolids,
  drawSvgPath,
  renderArtwork,
} from './artwork';
import { drawCocoon, drawCorpse, drawEggClump, drawLarva, drawNakedPupa } from './items/brood';
import { drawShedWing, drawSoilPellet } from './items/debris';
import { drawFungusGarden } from './items/fungus';
import { drawLeafFragment, drawSugarDrop, SEEDS } from './items/plantFoods';
import { drawSpringtail } from './items/springtail';
import { drawSoilGrains } from './soilGrains';
import { writeTransparentImage } from './transparentImage';

const PIXELS_PER_UNIT = 3;
const COMPRESSION = { quality: 80, alphaStep: 5 };
const HEAD_UP = -Math.PI / 2;
const SIDE_POSE: Partial<AntPose> = { view: 'side', gaitPhase: 0.2 };
const LOAM_COLORS = ['#5E4028', '#6E4C2E', '#523620', '#7E5A36', '#664428'];
const WALL_COLORS = ['#E2B678', '#EAC48A', '#DCAE6E'];

function drawAnt(
  context: ArtContext,
  speciesId: SpeciesId,
  form: AntForm,
  placement: AntPlacement,
  pose?: Partial<AntPose>,
): void {
  drawAntModel(context, buildAntModel(getAntAnatomy(speciesId, form), pose), placement, { shadowOpacity: 0.3 });
}

/** Draws a cross-section of soil with the cavity that cavityPath outlines. */
function drawSoilSection(context: ArtContext, soilPath: string, cavityPath: string, height: number): void {
  const bounds = { x: 0, y: 0, width: FIGURE_WIDTH, height };
  drawClipped(context, soilPath, () => {
    drawSoilGrains(context, bounds, LOAM_COLORS, 2.2);
    drawSvgPath(context, cavityPath, '#C89858', { strokeWidth: 3, alpha: 0.6, blur: 1 });
    drawClipped(context, cavityPath, () => {
      drawSoilGrains(context, bounds, WALL_COLORS, 1.8);
      context.canvas.drawPaint(context.createPaint('#F6D49C', { alpha: 0.55 }));
      drawAt(context, { x: 1.5, y: 2 }, () =>
        drawSvgPath(context, cavityPath, '#5A2C0C', { strokeWidth: 6, blur: 2.4, alpha: 0.55 }),
      );
    });
  });
}

function drawWingShedding(context: ArtContext): void {
  drawAnt(context, 'black_garden', 'flier', { x: 102, y: 90, heading: HEAD_UP, length: 108 }, { wingSpread: 0.8 });
  drawAt(context, { x: 226, y: 128, degrees: 112, scale: 0.66 }, drawShedWing);
  drawAt(context, { x: 316, y: 124, degrees: 74, scale: 0.66 }, drawShedWing);
  drawAnt(context, 'black_garden', 'queen', { x: 270, y: 90, heading: HEAD_UP, length: 108 });
}

function drawFoundingChamber(context: ArtContext): void {
  const chamber = 'M34 124C28 92 62 52 128 42C190 32 262 46 296 84C310 100 314 120 300 128C230 138 110 138 34 124Z';
  drawSoilSection(context, 'M0 0H340V170H0Z', chamber, 170);
  drawAt(context, { x: 262, y: 116, scale: 0.42 }, drawEggClump);
  drawAnt(context, 'black_garden', 'queen', { x: 144, y: 130, heading: 0, length: 168 }, { view: 'side' });
}

function drawLifeCycle(context: ArtContext): void {
  drawAt(context, { x: 42, y: 62, scale: 0.62 }, drawEggClump);
  drawAt(context, { x: 127, y: 62, degrees: -70, scale: 1.15 }, drawLarva);
  drawAt(context, { x: 212, y: 62, degrees: -76, scale: 1.1 }, drawCocoon);
  drawAnt(context, 'black_garden', 'callow', { x: 296, y: 66, heading: HEAD_UP, length: 80 });
}

function drawPupaTypes(context: ArtContext): void {
  drawAt(context, { x: 85, y: 45, degrees: -6, scale: 1.7 }, drawCocoon);
  drawAt(context, { x: 255, y: 42, scale: 1.45 }, (nested) => drawNakedPupa(nested, '#EEDCB6'));
}

function drawJobs(context: ArtContext): void {
  const loads: Artwork[] = [
    (nested) => drawAt(nested, { scale: 0.62 }, drawLarva),
    (nested) => drawAt(nested, { scale: 0.8 }, drawSoilPellet),
    (nested) => drawAt(nested, { degrees: -10, scale: 0.8 }, () => drawSolids(nested, [SEEDS.wheat])),
    (nested) => drawAt(nested, { y: -6, scale: 0.6 }, () => drawCorpse(nested, 'harvester')),
  ];
  loads.forEach((drawLoad, index) => {
    const x = ((index + 0.5) * FIGURE_WIDTH) / loads.length;
    drawAt(context, { x, y: 32 }, drawLoad);
    drawAnt(
      context,
      'harvester',
      index === 2 ? 'major' : 'minor',
      { x, y: 70, heading: HEAD_UP, length: 66 },
      { mandibleOpening: 0.6, antennaSweep: [0.7, 0.7] },
    );
  });
}

function drawScentTrail(context: ArtContext): void {
  const getTrailY = (x: number): number => 66 + 24 * Math.sin((x - 30) / 44);
  const trail = `M${Array.from({ length: 54 }, (_, step) => `${34 + step * 5} ${getTrailY(34 + step * 5)}`).join('L')}`;
  drawSvgPath(context, trail, '#E8A040', { strokeWidth: 15, blur: 5, alpha: 0.55 });
  drawSvgPath(context, trail, '#C87820', { strokeWidth: 2, blur: 0.8, alpha: 0.5 });
  for (let degrees = 0; degrees < 360; degrees += 30) {
    drawAt(context, { x: 32, y: 67, degrees }, () => drawAt(context, { x: 15, scale: 0.7 }, drawSoilPellet));
  }
  context.canvas.drawCircle(32, 67, 9.5, context.createPaint('#1A0E06', { blur: 1.2 }));
  drawAt(context, { x: 312, y: 66, scale: 0.58 }, drawSugarDrop);
  [82, 130, 180, 226, 276].forEach((x, index) => {
    const slope = Math.atan2(getTrailY(x + 1) - getTrailY(x), 1);
    const heading = index % 2 === 0 ? slope : slope + Math.PI;
    drawAnt(context, 'black_garden', 'minor', { x, y: getTrailY(x), heading, length: 34 }, { gaitPhase: index * 0.3 });
  });
}

function drawNestSection(context: ArtContext): void {
  const soil = 'M0 34Q60 30 118 32C140 28 150 12 164 12H178C192 12 202 28 226 32Q290 36 340 31V230H0Z';
  const cavity =
    'M164 8C162 34 170 50 163 68L138 76C124 56 70 52 42 70C30 78 30 92 44 92H136L162 84C158 104 168 140 161 182L146 190C128 164 78 162 50 184C38 196 42 208 56 208H146L174 196C182 170 174 158 177 142L200 148H300C314 148 314 134 302 126C274 106 220 108 200 132L177 126C172 96 184 60 178 8Z';
  drawSoilSection(context, soil, cavity, 230);
  for (let index = 0; index < 11; index++) {
    const placement = {
      x: 48 + (index % 6) * 11 + Math.floor(index / 6) * 6,
      y: 88 - Math.floor(index / 6) * 6.5,
      degrees: index * 47 - 20,
      scale: 0.32,
    };
    drawAt(context, placement, () => drawSolids(context, [index % 3 === 0 ? SEEDS.millet : SEEDS.wheat]));
  }
  for (let index = 0; index < 7; index++) {
    const placement = {
      x: 248 + (index % 4) * 15 + Math.floor(index / 4) * 7,
      y: 143 - Math.floor(index / 4) * 7,
      degrees: index * 9 - 24,
      scale: 0.34,
    };
    drawAt(context, placement, drawLarva);
  }
  drawAt(context, { x: 64, y: 200, scale: 0.24 }, drawEggClump);
  drawAnt(context, 'harvester', 'queen', { x: 112, y: 207, heading: Math.PI, length: 62 }, { view: 'side' });
  drawAnt(context, 'harvester', 'major', { x: 130, y: 91, heading: Math.PI, length: 34 }, SIDE_POSE);
  drawAnt(context, 'harvester', 'minor', { x: 220, y: 147, heading: 0, length: 29 }, SIDE_POSE);
  drawAnt(context, 'harvester', 'minor', { x: 170, y: 48, heading: HEAD_UP, length: 25 }, { gaitPhase: 0.1 });
  drawAnt(context, 'harvester', 'minor', { x: 169, y: 160, heading: -HEAD_UP, length: 25 }, { gaitPhase: 0.6 });
  drawAnt(context, 'harvester', 'major', { x: 268, y: 34, heading: Math.PI, length: 36 }, SIDE_POSE);
}

function drawNeighbors(context: ArtContext): void {
  drawAt(context, { x: 57, y: 60, degrees: -55, scale: 0.85 }, drawSpringtail);
  drawAt(context, { x: 166, y: 60, scale: 0.85 }, drawFungusGarden);
  drawAt(context, { x: 256, y: 58, degrees: -80, scale: 0.85 }, drawLeafFragment);
  drawAnt(context, 'leafcutter', 'major', { x: 281, y: 100, heading: Math.PI, length: 58 }, SIDE_POSE);
}

const CHAPTER_FIGURES: Record<ChapterFigureId, Artwork> = {
  'wing-shedding': drawWingShedding,
  'founding-chamber': drawFoundingChamber,
  'life-cycle': drawLifeCycle,
  'pupa-types': drawPupaTypes,
  jobs: drawJobs,
  'scent-trail': drawScentTrail,
  'nest-section': drawNestSection,
  neighbors: drawNeighbors,
};

export function writeGuideFigures(graphics: Graphics): void {
  function writeFigure(name: string, height: number, artwork: Artwork): void {
    const image = renderArtwork(
      graphics,
      FIGURE_WIDTH * PIXELS_PER_UNIT,
      height * PIXELS_PER_UNIT,
      { scale: PIXELS_PER_UNIT },
      artwork,
    );
    writeTransparentImage(graphics, `ants/guide/${name}.webp`, image, COMPRESSION);
  }

  for (const id of Object.keys(CHAPTER_FIGURES) as ChapterFigureId[]) {
    writeFigure(id, CHAPTER_FIGURE_HEIGHTS[id], CHAPTER_FIGURES[id]);
  }
  for (const speciesId of SPECIES_IDS) {
    const length = speciesId === 'leafcutter' ? 180 : 220;
    writeFigure(`${speciesId}-side`, SIDE_PLATE_HEIGHT, (context) =>
      drawAnt(context, speciesId, 'major', { x: 168, y: 110, heading: 0, length }, { view: 'side' }),
    );
  }
}
