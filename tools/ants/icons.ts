import type { AntModel, AntPart } from '../../src/types/antModel';
import type { Graphics } from '../../src/types/graphics';
import { getAntAnatomy, overrideAnatomy } from '../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../src/utils/rendering/ant/model/antModel';
import { OUTLINES } from '../../src/utils/rendering/ant/model/shapes';
import { writeImageAsset } from '../assetFiles';
import { type ArtContext, type Artwork, drawAntModel, drawAt, renderArtwork } from './artwork';
import { ROD_OUTLINE } from './items/outlines';

const ICON_SIZE_PX = 1024;
const BODY_COLOR = '#26130D';
const ACCENT_COLOR = '#8A2E10';
const LIMB_COLOR = '#2E160C';
const BACKGROUND_COLORS = ['#FBD084', '#F2B45A', '#E0963C'];
/** Keeps the queen inside the central 61% that every Android launcher mask shows. */
const ADAPTIVE_ICON_SCALE = 0.58;
const SPLASH_ICON_SCALE = 0.8;

/** Overlaps the short segments, so that each limb reads as one stroke at 48 px. */
function simplifyLimb(part: AntPart): AntPart {
  const isShortSegment = part.outline === OUTLINES.segment;
  const overlap = isShortSegment ? 0.6 : 0.3;
  return {
    ...part,
    outline: isShortSegment ? ROD_OUTLINE : part.outline,
    halfWidth: part.halfWidth * (part.name === 'antenna' ? 1.55 : 1.06),
    amberEnds: [0, 0],
    castsShadow: false,
    gloss: isShortSegment ? 0.45 : 0.8,
    x: part.x - Math.cos(part.angle) * overlap,
    y: part.y - Math.sin(part.angle) * overlap,
    length: part.length + 2 * overlap,
  };
}

function buildIconQueen(): AntModel {
  const anatomy = overrideAnatomy(getAntAnatomy('wood', 'queen'), {
    cuticle: { gloss: 0.97, grain: 0.1, silk: 0, amberColor: '#E08A30' },
    head: { length: 23, halfWidth: 11.8, color: '#5A1E0E', patch: [BODY_COLOR, 0.25, 0, 0.62, 1.1], hasOcelli: false },
    mandible: { toothCount: 4, length: 7.5, color: '#4A1A0C' },
    antenna: { scapeLength: 16.5, color: LIMB_COLOR },
    thorax: { length: 35, halfWidth: 11, color: ACCENT_COLOR, plateColor: ACCENT_COLOR },
    petiole: { halfWidth: 5.2, color: ACCENT_COLOR },
    gaster: { length: 53, halfWidth: 20.5, color: BODY_COLOR, margin: 0.7, patch: undefined },
    leg: { scale: 0.83, thickness: 1.32, color: LIMB_COLOR, coxaColor: '#4A1C0C', tarsusColor: LIMB_COLOR },
  });
  const model = buildAntModel(anatomy, { mandibleOpening: 0.42, antennaSweep: [0.1, 0.1] });
  const parts = model.parts
    .filter((part) => !part.isWingScar && !part.rootFade)
    .map((part) => (part.isLimb ? simplifyLimb(part) : { ...part, bumps: undefined }));
  return { ...model, parts };
}

function drawQueen(context: ArtContext): void {
  const style = {
    hairDensity: 0,
    shadowOpacity: 0.34,
    shadowColor: '#6A2C08',
    shadowOffsetScale: 0.7,
    rimIntensity: 0.7,
  };
  drawAntModel(context, buildIconQueen(), { x: -36, y: 36, heading: -Math.PI / 4, length: 826 }, style);
}

export function writeIcons(graphics: Graphics): void {
  const radius = ICON_SIZE_PX / 2;
  const writeIcon = (name: string, artwork: Artwork): void =>
    writeImageAsset(
      graphics,
      `icon/${name}.png`,
      renderArtwork(graphics, ICON_SIZE_PX, ICON_SIZE_PX, { x: radius, y: radius }, artwork),
    );
  const drawDisc = (context: ArtContext, discRadius: number): void =>
    context.canvas.drawCircle(
      0,
      0,
      discRadius,
      context.createPaint(context.createLinearGradient([0, -radius], [0, radius], BACKGROUND_COLORS)),
    );

  writeIcon('icon', (context) => {
    drawDisc(context, ICON_SIZE_PX);
    drawQueen(context);
  });
  writeIcon('adaptive-icon', (context) => drawAt(context, { scale: ADAPTIVE_ICON_SCALE }, drawQueen));
  writeIcon('splash', (context) => {
    drawDisc(context, radius);
    drawAt(context, { scale: SPLASH_ICON_SCALE }, drawQueen);
  });
}
