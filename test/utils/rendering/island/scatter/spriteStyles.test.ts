import type { LandConditions, ScatterSprite } from '../../../../../src/types/islandMap';
import type { Season } from '../../../../../src/types/simulation';
import { createGroundStyle, createMapStyle } from '../../../../../src/utils/rendering/island/scatter/spriteStyles';
import type { SeasonAtlases } from '../../../../../src/utils/rendering/island/sprites/seasonAtlases';
import { getTubeMouth } from '../../../../../src/utils/simulation/island/nests';
import { REGROWTH_TICKS } from '../../../../../src/utils/simulation/island/hazards';
import { getCellIndex } from '../../../../../src/utils/simulation/island/terrain/terrainGrid';
import { createIslandColony } from '../islandFixtures';

const BOUNDS = { minX: -32, minY: -32, maxX: 32, maxY: 32 };

/** Each frame is the string "<prefix> <sprite name>". */
const createNamedFrames = (prefix: string) =>
  new Proxy({}, { get: (_, name: string) => [`${prefix} ${name}`] }) as never;
const ATLASES = {
  getRevision: () => 0,
  getAtlas: (season: Season) => ({ frames: createNamedFrames(season) }),
} as unknown as SeasonAtlases;

function createConditions(overrides: Partial<LandConditions> = {}): LandConditions {
  const seasons = { from: 'summer', to: 'summer', progress: 0 } as const;
  return { tick: 0, seasons, weather: { snowCover: 0, pondIce: 0, drought: 0 }, island: null, ...overrides };
}

function createSprite<Name extends string>(
  name: Name,
  overrides: Partial<ScatterSprite<Name>> = {},
): ScatterSprite<Name> {
  return {
    name,
    x: 20,
    y: 20,
    radiusM: 0.05,
    angle: 0,
    variant: 0,
    rank: 0.3,
    tint: new Float32Array(4),
    passIndex: 0,
    ...overrides,
  };
}

function createBurnedConditions(tick: number): LandConditions {
  const { island } = createIslandColony();
  island.burnScars.set(getCellIndex(island.terrain, 20, 20), 0);
  return createConditions({ island, tick });
}

describe('createMapStyle', () => {
  const createSelector = (conditions: LandConditions) => createMapStyle(conditions, ATLASES).createSelector(BOUNDS);

  it('turns the trees one by one', () => {
    const select = createSelector(createConditions({ seasons: { from: 'summer', to: 'autumn', progress: 0.5 } }));
    expect([0.2, 0.8].map((rank) => select(createSprite('broadleaf', { rank })))).toEqual([
      'autumn broadleaf',
      'summer broadleaf',
    ]);
  });

  it('hides flowers in winter', () => {
    const select = createSelector(createConditions({ seasons: { from: 'winter', to: 'winter', progress: 0 } }));
    expect(select(createSprite('flower'))).toBeNull();
  });

  it('chars a tree in a fresh scar', () => {
    expect(createSelector(createBurnedConditions(0))(createSprite('conifer'))).toBe('summer charredTree');
  });

  it('leaves a rock in a fresh scar', () => {
    expect(createSelector(createBurnedConditions(0))(createSprite('rock'))).toBe('summer rock');
  });

  it('regrows grass before trees', () => {
    const select = createSelector(createBurnedConditions(REGROWTH_TICKS / 2));
    expect([select(createSprite('grass')), select(createSprite('willow'))]).toEqual([
      'summer grass',
      'summer charredTree',
    ]);
  });
});

describe('createGroundStyle', () => {
  const createSelector = (conditions: LandConditions) =>
    createGroundStyle(conditions, createNamedFrames('ground')).createSelector(BOUNDS);

  it('keeps a trail bare', () => {
    const { island } = createIslandColony();
    expect(createSelector(createConditions({ island }))(createSprite('moss', getTubeMouth(island)))).toBeNull();
  });

  it('covers the ground away from trails', () => {
    const { island } = createIslandColony();
    expect(createSelector(createConditions({ island }))(createSprite('moss'))).toBe('ground moss');
  });

  it('withers grass in a drought', () => {
    const select = createSelector(createConditions({ weather: { snowCover: 0, pondIce: 0, drought: 1 } }));
    expect(select(createSprite('tuft'))).toBe('ground dryTuft');
  });

  it('buries litter under snow', () => {
    const select = createSelector(createConditions({ weather: { snowCover: 1, pondIce: 1, drought: 0 } }));
    expect(select(createSprite('leaf'))).toBeNull();
  });
});
