import type { SkCanvas, SkRect, SkRSXform } from '@shopify/react-native-skia';

import type { AntSprite, AntSprites, FormSprites, ItemKind, SpriteBatch, SpriteLevels } from '../../../types/antSprite';
import type { Graphics } from '../../../types/graphics';
import { IDLE_CYCLE_SECONDS } from './animation';
import { DEFAULT_LOAD_GRIPS, LOAD_GRIPS } from './loadGrips';
import { IDLE_FRAME_COUNT, LEVEL_LENGTHS_PX, WALK_FRAME_COUNT } from './spriteLayout';

/** A level is magnified by at most this factor before the next one takes over. */
const MAX_MAGNIFICATION = 1.2;
const IDLE_FRAMES_PER_SECOND = IDLE_FRAME_COUNT / IDLE_CYCLE_SECONDS;
const LAST_LEVEL_INDEX = LEVEL_LENGTHS_PX.length - 1;

export function createAntSprite(): AntSprite {
  return {
    x: 0,
    y: 0,
    heading: 0,
    length: 1,
    form: 'minor',
    view: 'top',
    isWalking: false,
    gaitDistance: 0,
    idleSeconds: 0,
    load: null,
  };
}

/** Each sprite costs one native call and, once the pool has grown, allocates nothing. */
export function createSpriteBatch({ Skia }: Graphics, sprites: AntSprites): SpriteBatch {
  const { cos: getCos, sin: getSin } = Math;
  const { forms, items } = sprites;
  const paint = Skia.Paint();
  const transformPool: SkRSXform[] = [];
  // Looking up `set` on a host object is a native call of its own, so each one is bound once.
  const transformSetters: SkRSXform['set'][] = [];
  const rectPool: SkRect[] = [];
  let spriteCount = 0;
  /** The greatest length, in canvas units, that the smallest level of detail serves. */
  let firstLevelMaxLength = 1;

  function addSprite(levels: SpriteLevels, x: number, y: number, cos: number, sin: number, length: number): void {
    let levelIndex = 0;
    for (let maxLength = firstLevelMaxLength; length > maxLength && levelIndex < LAST_LEVEL_INDEX; maxLength *= 2)
      levelIndex++;
    const { rect, pivotX, pivotY, lengthsPerPixel } = levels[levelIndex];
    const index = spriteCount++;
    if (index === transformPool.length) {
      const transform = Skia.RSXform(1, 0, 0, 0);
      transformPool.push(transform);
      transformSetters.push(transform.set.bind(transform));
    }
    const scaledCos = cos * length;
    const scaledSin = sin * length;
    rectPool[index] = rect;
    transformSetters[index](
      scaledCos * lengthsPerPixel,
      scaledSin * lengthsPerPixel,
      x - scaledCos * pivotX + scaledSin * pivotY,
      y - scaledSin * pivotX - scaledCos * pivotY,
    );
  }

  function addLoadAtHeading(ant: AntSprite, form: FormSprites, load: ItemKind, cos: number, sin: number): void {
    const { length } = ant;
    const isSideView = ant.view === 'side';
    const anchor = isSideView ? form.sideLoadAnchor : form.topLoadAnchor;
    const grips = LOAD_GRIPS[load] ?? DEFAULT_LOAD_GRIPS;
    const grip = isSideView ? grips.side : grips.top;
    const mirror = isSideView && cos < 0 ? -1 : 1;
    const forward = (anchor.x + grip.x) * length;
    const downward = (anchor.y + grip.y) * length * mirror;
    const gripCos = grip.cos;
    const gripSin = grip.sin * mirror;
    addSprite(
      items[load][0],
      ant.x + cos * forward - sin * downward,
      ant.y + sin * forward + cos * downward,
      cos * gripCos - sin * gripSin,
      sin * gripCos + cos * gripSin,
      grip.length * length,
    );
  }

  function addAnt(ant: AntSprite): void {
    const { heading, load } = ant;
    const cos = getCos(heading);
    const sin = getSin(heading);
    // On Hermes, a computed key costs as much as seven fixed ones, and most ants are minors.
    const form = ant.form === 'minor' ? forms.minor : forms[ant.form];
    const frameIndex = ant.isWalking
      ? ((ant.gaitDistance * form.cyclesPerLength * WALK_FRAME_COUNT) >>> 0) % WALK_FRAME_COUNT
      : WALK_FRAME_COUNT + (((ant.idleSeconds * IDLE_FRAMES_PER_SECOND) >>> 0) % IDLE_FRAME_COUNT);
    if (load !== null) addLoadAtHeading(ant, form, load, cos, sin);
    if (ant.view === 'top') addSprite(form.top[frameIndex], ant.x, ant.y, cos, sin, ant.length);
    else if (cos >= 0) addSprite(form.sideRight[frameIndex], ant.x, ant.y, cos, sin, ant.length);
    else addSprite(form.sideLeft[frameIndex], ant.x, ant.y, -cos, -sin, ant.length);
  }

  function draw(canvas: SkCanvas, opacity = 1): void {
    if (spriteCount === 0) return;
    paint.setAlphaf(opacity);
    canvas.drawAtlas(sprites.image, rectPool.slice(0, spriteCount), transformPool.slice(0, spriteCount), paint);
  }

  return {
    begin(pixelsPerUnit) {
      spriteCount = 0;
      firstLevelMaxLength = (LEVEL_LENGTHS_PX[0] * MAX_MAGNIFICATION) / pixelsPerUnit;
    },
    addAnt,
    addLoad(ant) {
      if (ant.load !== null) addLoadAtHeading(ant, forms[ant.form], ant.load, getCos(ant.heading), getSin(ant.heading));
    },
    addItem(kind, variant, x, y, angle, length) {
      const variants = items[kind];
      addSprite(variants[variant % variants.length], x, y, getCos(angle), getSin(angle), length);
    },
    draw,
    setColorFilter: (colorFilter) => paint.setColorFilter(colorFilter),
    dispose: () => paint.dispose(),
  };
}
