import type { AntForm, AntView, ItemKind, LoadAnchor } from '../../src/types/antSprite';
import type { Graphics } from '../../src/types/graphics';
import type { SpeciesId } from '../../src/types/species';
import { getAntAnatomy } from '../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../src/utils/rendering/ant/model/antModel';
import { SPECIES_ANATOMY } from '../../src/utils/rendering/ant/model/speciesAnatomy';
import {
  type FormLayout,
  LEVEL_LENGTHS_PX,
  type LevelIndices,
  type SheetLayout,
} from '../../src/utils/rendering/ant/spriteLayout';
import { mapValues } from '../../src/utils/rendering/common/mapValues';
import { SPECIES_IDS } from '../../src/utils/simulation/species/speciesCatalog';
import { writeAsset } from '../assetFiles';
import { renderAntFrames } from './antFrames';
import { type Bitmap, halveBitmap, renderBitmap } from './bitmap';
import { getItemVariants, type ItemVariant } from './itemCatalog';
import { packSheet } from './sheetPacker';
import { writeTransparentImage } from './transparentImage';

const SHEET_WIDTH_PX = 2048;
const RIVAL_SHEET_WIDTH_PX = 1024;
const SHEET_COMPRESSION = { quality: 78, alphaStep: 17 };

interface FormBitmaps {
  top: Bitmap[][];
  sideRight: Bitmap[][];
  sideLeft: Bitmap[][];
}

interface SheetContent {
  forms: Record<AntForm, FormBitmaps>;
  items: Record<ItemKind, Bitmap[][]>;
}

function renderItemLevels(graphics: Graphics, { artwork, length, maxLengthPx }: ItemVariant): Bitmap[] {
  const levels = [renderBitmap(graphics, artwork, length, maxLengthPx)];
  while (levels[0].lengthPx > LEVEL_LENGTHS_PX[0]) levels.unshift(halveBitmap(graphics, levels[0]));
  return levels;
}

function renderForms(graphics: Graphics, speciesId: SpeciesId): SheetContent['forms'] {
  const renderForm = (form: AntForm): FormBitmaps => {
    const sideRight = renderAntFrames(graphics, speciesId, form, 'side');
    const sideLeft = sideRight.map((levels) => levels.map((bitmap) => ({ ...bitmap, isMirrored: true })));
    return { top: renderAntFrames(graphics, speciesId, form, 'top'), sideRight, sideLeft };
  };
  const minor = renderForm('minor');
  return {
    minor,
    major: SPECIES_ANATOMY[speciesId].minor ? renderForm('major') : minor,
    callow: renderForm('callow'),
    queen: renderForm('queen'),
    wingedQueen: renderForm('wingedQueen'),
    flier: renderForm('flier'),
  };
}

function measureForm(speciesId: SpeciesId, form: AntForm): Omit<FormLayout, keyof FormBitmaps> {
  const anatomy = getAntAnatomy(speciesId, form);
  const roundRatio = (ratio: number): number => Number(ratio.toFixed(4));
  const getLoadAnchor = (view: AntView): LoadAnchor => {
    const { loadAnchor, centerX, bodyLength } = buildAntModel(anatomy, { view });
    return { x: roundRatio((loadAnchor[0] - centerX) / bodyLength), y: roundRatio(loadAnchor[1] / bodyLength) };
  };
  const { bodyLength, strideLength } = buildAntModel(anatomy);
  return {
    cyclesPerLength: roundRatio(bodyLength / strideLength),
    topLoadAnchor: getLoadAnchor('top'),
    sideLoadAnchor: getLoadAnchor('side'),
  };
}

/** A bitmap that occurs several times in content is packed once. */
function writeSheet(
  graphics: Graphics,
  name: string,
  speciesId: SpeciesId,
  content: SheetContent,
  widthPx: number,
): void {
  const bitmaps: Bitmap[] = [];
  const getBitmapIndex = (bitmap: Bitmap): number =>
    bitmaps.includes(bitmap) ? bitmaps.indexOf(bitmap) : bitmaps.push(bitmap) - 1;
  const getIndices = (sprites: Bitmap[][]): LevelIndices[] => sprites.map((levels) => levels.map(getBitmapIndex));
  const forms = mapValues(content.forms, (views, form) => ({
    ...mapValues(views, getIndices),
    ...measureForm(speciesId, form),
  }));
  const items = mapValues(content.items, getIndices);
  const { image, frames } = packSheet(graphics, bitmaps, widthPx);
  writeTransparentImage(graphics, `ants/sheets/${name}.webp`, image, SHEET_COMPRESSION);
  writeAsset(`ants/sheets/${name}.json`, JSON.stringify({ frames, forms, items } satisfies SheetLayout));
}

/** Rivals appear only as workers and corpses seen from above, so those stand in for every other sprite. */
function selectRivalContent({ forms, items }: SheetContent): SheetContent {
  const { top } = forms.minor;
  return {
    forms: mapValues(forms, () => ({ top, sideRight: top, sideLeft: top })),
    items: mapValues(items, () => items.corpse),
  };
}

export function writeSpriteSheets(graphics: Graphics): void {
  const levelsByVariant = new Map<ItemVariant, Bitmap[]>();
  function getItemLevels(variant: ItemVariant): Bitmap[] {
    const levels = levelsByVariant.get(variant) ?? renderItemLevels(graphics, variant);
    levelsByVariant.set(variant, levels);
    return levels;
  }

  for (const speciesId of SPECIES_IDS) {
    const items = mapValues(getItemVariants(speciesId), (variants) => variants.map(getItemLevels));
    const content = { forms: renderForms(graphics, speciesId), items };
    writeSheet(graphics, speciesId, speciesId, content, SHEET_WIDTH_PX);
    writeSheet(graphics, `${speciesId}-rival`, speciesId, selectRivalContent(content), RIVAL_SHEET_WIDTH_PX);
  }
}
