import { ANT_PART_NAMES } from '../../../../src/utils/fieldGuide/antParts';
import { createSpecimen, findTappedPartName, getPartAnchor } from '../../../../src/utils/rendering/ant/specimen';
import { SPECIES_IDS } from '../../../../src/utils/simulation/species/speciesCatalog';

const SIZE_PT = 320;

describe('findTappedPartName', () => {
  describe.each(['minor', 'major', 'queen'] as const)('on a %s', (form) => {
    it.each(SPECIES_IDS)('names each of the seven parts of %s at its anchor', (speciesId) => {
      const specimen = createSpecimen(speciesId, form, SIZE_PT);
      const tappedNames = ANT_PART_NAMES.map((name) => findTappedPartName(specimen, getPartAnchor(specimen, name)));
      expect(tappedNames).toEqual(['head', 'antenna', 'mandible', 'thorax', 'petiole', 'gaster', 'leg']);
    });
  });

  it('accepts a tap 8 points beside a leg', () => {
    const specimen = createSpecimen('wood', 'major', SIZE_PT);
    const [x, y] = getPartAnchor(specimen, 'leg');
    expect(findTappedPartName(specimen, [x + 8, y])).toBe('leg');
  });

  it('prefers the petiole to the gaster within a fingertip', () => {
    const specimen = createSpecimen('wood', 'major', SIZE_PT);
    const [x, y] = getPartAnchor(specimen, 'petiole');
    expect(findTappedPartName(specimen, [x - 5, y + 9])).toBe('petiole');
  });

  it('returns null far from the ant', () => {
    expect(findTappedPartName(createSpecimen('wood', 'major', SIZE_PT), [10, 10])).toBeNull();
  });
});
