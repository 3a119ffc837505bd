import { listAffectedTiles } from '../../../../src/utils/rendering/farm/maskTiles';

describe('listAffectedTiles', () => {
  it('returns only the tile around a small change', () => {
    expect(listAffectedTiles([{ x: 132, y: 192, width: 6, height: 6 }])).toEqual([
      { x: 120, y: 180, width: 30, height: 30 },
    ]);
  });

  it('includes a neighboring tile that the blur reaches', () => {
    const tiles = listAffectedTiles([{ x: 142, y: 192, width: 6, height: 6 }]);

    expect(tiles.map(({ x }) => x)).toEqual([120, 150]);
  });

  it('lists a tile once however many changes it holds', () => {
    const change = { x: 132, y: 192, width: 6, height: 6 };

    expect(listAffectedTiles([change, change])).toHaveLength(1);
  });

  it('stays within the glass', () => {
    expect(listAffectedTiles([{ x: -50, y: -50, width: 500, height: 600 }])).toHaveLength(140);
  });
});
