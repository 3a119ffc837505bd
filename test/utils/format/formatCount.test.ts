import { formatCount, formatQuantity } from '../../../src/utils/format/formatCount';

describe('formatCount', () => {
  it('groups thousands', () => {
    expect([999, 4275, 1234567].map(formatCount)).toEqual(['999', '4,275', '1,234,567']);
  });
});

describe('formatQuantity', () => {
  it('uses the singular only for 1', () => {
    expect([0, 1, 1200].map((count) => formatQuantity(count, 'worker'))).toEqual([
      '0 workers',
      '1 worker',
      '1,200 workers',
    ]);
  });
});
