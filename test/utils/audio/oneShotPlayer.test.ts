import { createOneShotPlayer } from '../../../src/utils/audio/oneShotPlayer';
import { createFakeSoundPlayer } from '../../fakes/soundPlayer';

// At 6 per minute, the probability within one second is 0.1.
const MIX = { loopVolumes: {}, oneShotRates: { gull: 6 }, oneShotVolume: 1, radioVolume: 0 };

function runOneShots(randomValue: number, updateCount: number) {
  const player = createFakeSoundPlayer();
  const oneShots = createOneShotPlayer(player, () => randomValue);
  for (let update = 0; update < updateCount; update++) oneShots.playRandomSound(MIX, 1);
  return player.startedSoundIds;
}

describe('createOneShotPlayer', () => {
  it('starts a sound when the random value is below its probability', () => {
    expect(runOneShots(0.09, 1)).toEqual(['gull']);
  });

  it('starts nothing when the random value is above the probability', () => {
    expect(runOneShots(0.11, 1)).toEqual([]);
  });

  it('does not interrupt a random sound with another', () => {
    expect(runOneShots(0, 3)).toEqual(['gull']);
  });
});
