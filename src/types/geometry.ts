export interface Point {
  x: number;
  y: number;
}

/** A point or an offset as a pair, for artwork that lists many. */
export type Vector2 = readonly [x: number, y: number];
