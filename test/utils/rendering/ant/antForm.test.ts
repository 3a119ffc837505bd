import { getAntForm } from '../../../../src/utils/rendering/ant/antForm';

const WORKER = { isQueen: false, isCallow: false };

describe('getAntForm', () => {
  it('draws a large harvester as a major', () => {
    expect(getAntForm('harvester', { ...WORKER, sizeMm: 11 })).toBe('major');
  });

  it('draws a small harvester as a minor', () => {
    expect(getAntForm('harvester', { ...WORKER, sizeMm: 5 })).toBe('minor');
  });

  it('draws a new worker as a callow at any size', () => {
    expect(getAntForm('harvester', { ...WORKER, isCallow: true, sizeMm: 11 })).toBe('callow');
  });
});
