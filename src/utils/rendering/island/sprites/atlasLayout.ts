import type { SpriteCatalog } from './spriteCatalog';

const ATLAS_WIDTH_PX = 2048;
// The gap keeps neighbors from bleeding into each other in the first mipmap levels.
const CELL_GAP_PX = 8;

export interface AtlasCell {
  x: number;
  y: number;
  sizePx: number;
}

export interface VariantCells {
  body: AtlasCell;
  shadow: AtlasCell | null;
}

export interface AtlasLayout<Name extends string> {
  widthPx: number;
  heightPx: number;
  variants: Record<Name, VariantCells[]>;
}

/** Assigns x and y to each cell, largest first, at the lowest position of a skyline. Returns the height used. */
function packCells(cells: AtlasCell[]): number {
  const skyline = new Array<number>(ATLAS_WIDTH_PX / CELL_GAP_PX).fill(0);
  for (const cell of [...cells].sort((first, second) => second.sizePx - first.sizePx || first.x - second.x)) {
    const columnCount = cell.sizePx / CELL_GAP_PX + 1;
    cell.y = Infinity;
    for (let column = 0; column + columnCount <= skyline.length; column++) {
      if (column > 0 && skyline[column] === skyline[column - 1]) continue;
      const y = Math.max(...skyline.slice(column, column + columnCount));
      if (y < cell.y) Object.assign(cell, { x: column * CELL_GAP_PX, y });
    }
    skyline.fill(cell.y + cell.sizePx + CELL_GAP_PX, cell.x / CELL_GAP_PX, cell.x / CELL_GAP_PX + columnCount);
  }
  return Math.max(...skyline);
}

/** The generator and the app both derive the layout from the catalog, so an atlas needs no manifest. */
export function computeAtlasLayout<Name extends string>(catalog: SpriteCatalog<Name>): AtlasLayout<Name> {
  const cells: AtlasCell[] = [];
  function addCell(sizePx: number): AtlasCell {
    // Until it is packed, x is the catalog order, which breaks ties in engines whose sort is unstable.
    const cell = { x: cells.length, y: 0, sizePx };
    cells.push(cell);
    return cell;
  }

  const variants = {} as Record<Name, VariantCells[]>;
  for (const name of Object.keys(catalog) as Name[]) {
    const { sizePx, variantCount, shadowSizePx } = catalog[name];
    variants[name] = Array.from({ length: variantCount }, () => ({
      body: addCell(sizePx),
      shadow: shadowSizePx > 0 ? addCell(shadowSizePx) : null,
    }));
  }
  return { widthPx: ATLAS_WIDTH_PX, heightPx: packCells(cells), variants };
}
