import type { RandomStream } from '../../../../src/types/simulation';
import {
  createRandomStream,
  getRandomState,
  nextFloat,
  restoreRandomStream,
} from '../../../../src/utils/simulation/random/randomStream';

function drawFloats(random: RandomStream): number[] {
  return Array.from({ length: 4 }, () => nextFloat(random));
}

describe('random stream', () => {
  it('tells apart seeds that a double cannot', () => {
    const [first, second] = ['9007199254740992', '9007199254740993'].map((seed) =>
      drawFloats(createRandomStream(seed, 'farm')),
    );

    expect(first).not.toEqual(second);
  });

  it('gives each stream name its own sequence', () => {
    expect(drawFloats(createRandomStream('1', 'farm'))).not.toEqual(drawFloats(createRandomStream('1', 'nest')));
  });

  it('continues from a saved state', () => {
    const random = createRandomStream('1', 'farm');
    drawFloats(random);
    const restored = restoreRandomStream(getRandomState(random));

    expect(drawFloats(restored)).toEqual(drawFloats(random));
  });

  it('rejects a state that is not made of integers', () => {
    expect(() => restoreRandomStream([1, 2, 3, NaN])).toThrow('Invalid random stream state');
  });
});
