import type { AntProfile } from '../../../src/types/ant';
import { formatAntName, listAntFacts } from '../../../src/utils/format/formatAnt';

const FORAGER: AntProfile = {
  id: 412,
  birthTick: 41 * 107,
  nature: 'curious',
  sizeMm: 7.44,
  caste: 'worker',
  role: 'forager',
  ageDays: 143.6,
  isCallow: false,
  hasWings: false,
  activity: 'Resting',
  load: null,
  scene: 'farm',
};

describe('formatAntName', () => {
  it('joins the role and the id', () => {
    expect(formatAntName(FORAGER)).toBe('Forager 412');
  });

  it('shortens the id of an ant that emerged outdoors', () => {
    expect(formatAntName({ ...FORAGER, id: 1_000_000_057 })).toBe('Forager 57');
  });
});

describe('listAntFacts', () => {
  it('lists the age, birthday, nature and size', () => {
    expect(listAntFacts(FORAGER).map(({ value }) => value)).toEqual(['143 days', '12 May', 'Curious', '7.4 mm']);
  });

  it('counts a long life in years', () => {
    expect(listAntFacts({ ...FORAGER, ageDays: 4000 })[0].value).toBe('10 years');
  });

  it('dates a birthday that precedes the release', () => {
    expect(listAntFacts({ ...FORAGER, birthTick: -10 * 107 })[1].value).toBe('22 Mar');
  });
});
