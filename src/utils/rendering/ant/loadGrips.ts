import type { AntView, ItemKind } from '../../../types/antSprite';
import { toRadians } from '../../math';

/** How a load is held: its offset from the mandibles and its length, in body lengths, and its rotation. */
interface Grip {
  x: number;
  y: number;
  cos: number;
  sin: number;
  length: number;
}

type GripPlacement = [x: number, y: number, degrees: number];

function createGrips(length: number, top: GripPlacement, side: GripPlacement): Record<AntView, Grip> {
  const createGrip = ([x, y, degrees]: GripPlacement): Grip => ({
    x,
    y,
    length,
    cos: Math.cos(toRadians(degrees)),
    sin: Math.sin(toRadians(degrees)),
  });
  return { top: createGrip(top), side: createGrip(side) };
}

export const DEFAULT_LOAD_GRIPS = createGrips(0.25, [0.09, 0, 80], [0.08, 0, -50]);

export const LOAD_GRIPS: Partial<Record<ItemKind, Record<AntView, Grip>>> = {
  egg: createGrips(0.16, [0.04, 0, 80], [0.04, 0.02, -50]),
  droplet: createGrips(0.17, [0.05, 0, 0], [0.05, 0.03, 0]),
  larva: createGrips(0.42, [0.09, 0, 90], [0.1, -0.04, -60]),
  pupa: createGrips(0.58, [0.12, 0, 80], [0.15, -0.1, -55]),
  corpse: createGrips(0.72, [0.17, 0, 75], [0.2, -0.14, -50]),
  seed: createGrips(0.44, [0.08, 0, 78], [0.11, -0.05, -48]),
  husk: createGrips(0.38, [0.07, 0, 70], [0.1, -0.05, -48]),
  oatFlake: createGrips(0.46, [0.14, 0, 80], [0.1, -0.14, -70]),
  needle: createGrips(1.3, [0.02, 0.08, 62], [0.14, -0.34, -68]),
  leafFragment: createGrips(0.72, [0.24, 0, 0], [-0.03, -0.3, -100]),
  preyPiece: createGrips(0.36, [0.1, 0, 75], [0.11, -0.04, -45]),
  springtail: createGrips(0.36, [0.04, 0, 80], [0.05, -0.02, -60]),
  fly: createGrips(0.9, [0.36, 0, 170], [0.32, -0.2, 140]),
  cricket: createGrips(1.6, [0.7, 0, 175], [0.7, -0.2, 165]),
};
