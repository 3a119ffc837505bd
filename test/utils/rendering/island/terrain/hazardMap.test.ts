import { computeHazardBytes } from '../../../../../src/utils/rendering/island/terrain/hazardMap';
import { REGROWTH_TICKS } from '../../../../../src/utils/simulation/island/hazards';
import { getCoarseTerrain } from '../islandFixtures';

const NO_HAZARDS = { terrain: getCoarseTerrain(), burnScars: new Map<number, number>(), burningCells: [], floods: [] };

const getPixel = (bytes: Uint8Array, cellIndex: number) => [...bytes.subarray(cellIndex * 4, cellIndex * 4 + 4)];

describe('computeHazardBytes', () => {
  it('is opaque black where nothing has happened', () => {
    expect(getPixel(computeHazardBytes(NO_HAZARDS, 0), 5)).toEqual([0, 0, 0, 255]);
  });

  it('fades a scar as it regrows', () => {
    const hazards = { ...NO_HAZARDS, burnScars: new Map([[5, 0]]) };
    expect([0, REGROWTH_TICKS].map((tick) => getPixel(computeHazardBytes(hazards, tick), 5)[0])).toEqual([255, 76]);
  });

  it('puts flames in the green channel', () => {
    const burningCells = [{ cellIndex: 5, igniteTick: 0, endTick: 100, vigor: 1 }];
    expect(getPixel(computeHazardBytes({ ...NO_HAZARDS, burningCells }, 0), 5)).toEqual([0, 255, 0, 255]);
  });

  it('makes the lowest cell of a flood the deepest', () => {
    const floods = [{ id: 1, x: 0, y: 0, radiusM: 15, startTick: 0, cellIndices: [7, 5], initialCellCount: 2 }];
    const bytes = computeHazardBytes({ ...NO_HAZARDS, floods }, 0);
    expect(getPixel(bytes, 7)[2]).toBeGreaterThan(getPixel(bytes, 5)[2]);
  });
});
