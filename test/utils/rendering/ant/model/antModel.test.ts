import type { AntModel, AntPartName } from '../../../../../src/types/antModel';
import type { SpeciesId } from '../../../../../src/types/species';
import { getAntAnatomy } from '../../../../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../../../../src/utils/rendering/ant/model/antModel';
import { OUTLINES } from '../../../../../src/utils/rendering/ant/model/shapes';
import { SPECIES_IDS } from '../../../../../src/utils/simulation/species/speciesCatalog';

const buildWorker = (speciesId: SpeciesId, pose = {}) => buildAntModel(getAntAnatomy(speciesId, 'major'), pose);
const buildQueen = (speciesId: SpeciesId, pose = {}) => buildAntModel(getAntAnatomy(speciesId, 'queen'), pose);
const listParts = (model: AntModel, name: AntPartName) => model.parts.filter((part) => part.name === name);
const listFeet = (model: AntModel) => model.parts.filter((part) => part.hasClaws).map((part) => part.end);

describe('buildAntModel', () => {
  it.each(SPECIES_IDS)('starts all six legs of %s under the thorax', (speciesId) => {
    const model = buildWorker(speciesId);
    const thorax = listParts(model, 'thorax').find((part) => part.isBody)!;
    const hips = model.parts.filter((part) => part.outline === OUTLINES.coxa).map((part) => part.start);
    const hipsUnderThorax = hips.filter(
      ([x, y]) => x > thorax.start[0] && x < thorax.end[0] && Math.abs(y) < thorax.halfWidth,
    );
    expect(hipsUnderThorax).toHaveLength(6);
  });

  it.each([
    ['black_garden', 1],
    ['wood', 1],
    ['carpenter', 1],
    ['fire', 2],
    ['leafcutter', 2],
    ['harvester', 2],
  ] as const)('gives %s %i petiole nodes', (speciesId, nodeCount) => {
    expect(listParts(buildWorker(speciesId), 'petiole').filter((part) => part.isBody)).toHaveLength(nodeCount);
  });

  it('ends each fire ant antenna in a club of two segments', () => {
    expect(listParts(buildWorker('fire'), 'antenna').filter((part) => part.halfWidth > 1.2)).toHaveLength(4);
  });

  it('gives only the fire ant a sting', () => {
    const hasSting = (speciesId: SpeciesId) =>
      listParts(buildWorker(speciesId), 'gaster').some((part) => part.outline === OUTLINES.spine);
    expect(SPECIES_IDS.filter(hasSting)).toEqual(['fire']);
  });

  it('gives a leafcutter worker three pairs of spines', () => {
    expect(
      listParts(buildWorker('leafcutter'), 'thorax').filter((part) => part.outline === OUTLINES.spine),
    ).toHaveLength(6);
  });

  it.each(SPECIES_IDS)('gives the queen of %s four wing scars', (speciesId) => {
    expect(buildQueen(speciesId).parts.filter((part) => part.outline === OUTLINES.wingStub)).toHaveLength(4);
  });

  it.each(SPECIES_IDS)('gives the queen of %s three ocelli', (speciesId) => {
    expect(listParts(buildQueen(speciesId), 'head').filter((part) => part.halfWidth < 1)).toHaveLength(3);
  });

  it('gives a winged queen four wings', () => {
    expect(buildQueen('fire', { wingSpread: 0 }).wings).toHaveLength(4);
  });

  it('lifts three feet at a time', () => {
    const standingFeet = listFeet(buildWorker('wood'));
    const walkingFeet = listFeet(buildWorker('wood', { gaitPhase: 0.25 }));
    expect(walkingFeet.filter(([, , z], index) => z > standingFeet[index][2] + 1)).toHaveLength(3);
  });

  it('keeps the planted feet still while the body advances by its stride', () => {
    const before = buildWorker('wood', { gaitPhase: 0.1 });
    const feetAfter = listFeet(buildWorker('wood', { gaitPhase: 0.3 }));
    const slides = listFeet(before).map(([x], index) => feetAfter[index][0] + 0.2 * before.strideLength - x);
    expect(slides.filter((slide) => Math.abs(slide) < 1e-9)).toHaveLength(3);
  });

  it('keeps the order of the parts between poses', () => {
    const listNames = (pose: object) => buildWorker('harvester', pose).parts.map((part) => part.name);
    expect(listNames({ gaitPhase: 0.6, antennaSweep: [1, -1] })).toEqual(listNames({}));
  });
});
