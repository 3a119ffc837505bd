import { describeAntPart, getAdjacentPartName } from '../../../src/utils/fieldGuide/antParts';

describe('describeAntPart', () => {
  it.each([
    ['wood', 'one knob'],
    ['fire', 'two knobs'],
  ] as const)('says that the petiole of %s has %s', (speciesId, expectedText) => {
    expect(describeAntPart('petiole', speciesId)).toContain(expectedText);
  });
});

describe('getAdjacentPartName', () => {
  it('starts at the head', () => {
    expect(getAdjacentPartName(null, 1)).toBe('head');
  });

  it('wraps from the head back to the leg', () => {
    expect(getAdjacentPartName('head', -1)).toBe('leg');
  });
});
