export type Biome = 'woodland' | 'meadow' | 'heath' | 'dunes' | 'wetland';

/** A point or a direction in metres. The lodge is at the origin and +y is south. */
export interface IslandPoint {
  x: number;
  y: number;
}

export interface IslandBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export type IslandPlanId = 'ridge' | 'crescent' | 'hourglass' | 'fork' | 'shield';

export interface TerrainLandmarks {
  planId: IslandPlanId;
  landBounds: IslandBounds;
  /** The sign of x on the harbour's side of the lodge. The tube leaves on the opposite side. */
  harborSide: 1 | -1;
  lodge: IslandPoint;
  station: IslandPoint;
  /** From the farm's window to the tube's mouth. */
  tube: IslandPoint[];
  /** The jetty's landward end. */
  jetty: IslandPoint;
  /** The unit vector from jetty towards the sea. */
  jettyDirection: IslandPoint;
  footpaths: IslandPoint[][];
}

/** One byte per cell in row-major order, each layer in its own buffer. terrainGrid.ts defines the encodings. */
export interface TerrainLayers extends Record<Biome, Uint8Array> {
  /** Signed distance to the coast, positive on land. */
  coast: Uint8Array;
  /** Signed distance to the edge of a pond or the stream, positive in the water. */
  freshWater: Uint8Array;
  elevation: Uint8Array;
  /** Ground moisture in average weather. */
  moisture: Uint8Array;
  /** 255 where the shore is a cliff and 0 where it is a beach. */
  cliff: Uint8Array;
}

/** A square grid that spans 320 m and is centred on the lodge. The five biome weights of a cell sum to about 255. */
export interface Terrain extends TerrainLayers {
  gridSize: number;
  landmarks: TerrainLandmarks;
}

export interface TerrainGenerator {
  /** Runs one short slice of the work. Returns the terrain when it is complete, and null before that. */
  step(): Terrain | null;
  /** Returns the completed fraction, from 0 to 1. */
  getProgress(): number;
}
