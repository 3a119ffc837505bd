/** A square sprite whose body spans -1 to 1 radii on both axes. */
export interface SpriteSpec {
  sizePx: number;
  variantCount: number;
  /** 0 for a sprite without a separate shadow. */
  shadowSizePx: number;
}

export type SpriteCatalog<Name extends string> = Record<Name, SpriteSpec>;

/** The square that a shadow covers on both axes, in radii from the sprite's center. */
export const SHADOW_EXTENT = { min: -1.2, size: 3.6 };

/** The radius of each building's sprite, and the offset of its center from the building's landmark. */
export const BUILDING_FRAMES = {
  lodge: { radiusM: 7, offsetXM: 1, offsetYM: 0.4 },
  station: { radiusM: 5.2, offsetXM: -0.4, offsetYM: 0.2 },
  jetty: { radiusM: 6, offsetXM: 5.2, offsetYM: 1.5 },
};

/** In metres from the lodge's landmark. */
export const LODGE_DECK = { minX: -4.2, minY: 3.1, maxX: 4.2, maxY: 5.1 };

/** [x, y, width, height] in metres from the building's landmark. */
export type WindowFrame = [x: number, y: number, width: number, height: number];
export const LODGE_WALL_WINDOWS: WindowFrame[] = [
  [-3.7, 2.28, 1.6, 0.7],
  [2.1, 2.28, 1.6, 0.7],
];
export const LODGE_PORCH_WINDOWS: WindowFrame[] = [
  [-1.35, 3, 0.7, 0.62],
  [0.65, 3, 0.7, 0.62],
];
export const STATION_WINDOW: WindowFrame = [0.25, 1.35, 0.95, 0.45];

function defineSprite(sizePx: number, variantCount: number, shadowSizePx = 0): SpriteSpec {
  return { sizePx, variantCount, shadowSizePx };
}

/** One atlas per season has this layout. */
export const MAP_SPRITES = {
  lodge: defineSprite(896, 1),
  station: defineSprite(576, 1),
  jetty: defineSprite(384, 1),
  broadleaf: defineSprite(288, 6, 128),
  willow: defineSprite(288, 2, 128),
  conifer: defineSprite(224, 2, 128),
  charredTree: defineSprite(192, 2, 128),
  shrub: defineSprite(160, 3, 64),
  blossomShrub: defineSprite(160, 4, 64),
  heather: defineSprite(128, 4, 48),
  rock: defineSprite(160, 5, 64),
  grass: defineSprite(96, 4, 64),
  marram: defineSprite(128, 3, 96),
  reed: defineSprite(128, 3, 96),
  flower: defineSprite(96, 4, 64),
  flowerDrift: defineSprite(32, 4, 32),
  fern: defineSprite(128, 2, 96),
  log: defineSprite(160, 2, 64),
  lily: defineSprite(96, 2, 64),
  mound: defineSprite(192, 1, 96),
  footpath: defineSprite(128, 4),
};

export const GROUND_SPRITES = {
  crater: defineSprite(768, 1),
  tuft: defineSprite(512, 3),
  dryTuft: defineSprite(512, 1),
  leaf: defineSprite(400, 6, 128),
  twig: defineSprite(400, 2, 192),
  spider: defineSprite(320, 4),
  antlionPit: defineSprite(320, 2),
  moss: defineSprite(320, 3, 96),
  clover: defineSprite(256, 2, 128),
  heatherSprig: defineSprite(256, 2, 96),
  pebble: defineSprite(160, 6, 96),
  acorn: defineSprite(160, 1, 96),
  shell: defineSprite(160, 2, 96),
  daisy: defineSprite(160, 1, 96),
  fragment: defineSprite(64, 6, 64),
  grit: defineSprite(64, 8, 48),
  humus: defineSprite(64, 3),
};

export const EFFECT_SPRITES = {
  cloud: defineSprite(384, 3, 128),
  bird: defineSprite(256, 3),
  playerMarker: defineSprite(128, 1),
  rivalMarker: defineSprite(128, 1),
  wingedAnt: defineSprite(128, 2),
  gull: defineSprite(64, 3),
  glow: defineSprite(64, 1),
  smoke: defineSprite(64, 1),
  raindrop: defineSprite(128, 1),
  ripple: defineSprite(64, 3),
  fallingLeaf: defineSprite(64, 3),
  petal: defineSprite(32, 2),
  snowflake: defineSprite(32, 1),
  spark: defineSprite(32, 1),
};

export type MapSpriteName = keyof typeof MAP_SPRITES;
export type GroundSpriteName = keyof typeof GROUND_SPRITES;
export type EffectSpriteName = keyof typeof EFFECT_SPRITES;
