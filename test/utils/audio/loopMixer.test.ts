import type { SoundMix } from '../../../src/types/audio';
import { createLoopMixer } from '../../../src/utils/audio/loopMixer';
import { createFakeSoundPlayer } from '../../fakes/soundPlayer';

function setUpMixer() {
  const player = createFakeSoundPlayer();
  const mixer = createLoopMixer(player);
  const runMixer = (volumes: SoundMix['loopVolumes'], durationS: number) => {
    for (let step = 0; step < durationS * 10; step++) mixer.update(volumes, 0.1);
  };
  return { player, runMixer };
}

describe('createLoopMixer', () => {
  it('plays both loops during a cross-fade', () => {
    const { player, runMixer } = setUpMixer();
    runMixer({ meadow: 1 }, 3);
    runMixer({ shore: 1 }, 1);
    expect(player.getAudibleVolumes()).toEqual({ meadow: expect.closeTo(0.6, 1), shore: expect.closeTo(0.4, 1) });
  });

  it('plays only the new loop after a cross-fade', () => {
    const { player, runMixer } = setUpMixer();
    runMixer({ meadow: 1 }, 3);
    runMixer({ shore: 1 }, 3);
    expect(player.getAudibleVolumes()).toEqual({ shore: 1 });
  });

  it('keeps the four loudest loops', () => {
    const { player, runMixer } = setUpMixer();
    runMixer({ meadow: 0.4, shore: 0.3, heath: 0.2, dunes: 0.1 }, 3);
    runMixer({ meadow: 0.4, shore: 0.3, heath: 0.2, dunes: 0.1, fire: 0.9 }, 3);
    expect(player.getAudibleVolumes()).toEqual({ fire: 0.9, meadow: 0.4, shore: 0.3, heath: 0.2 });
  });

  it('does not retry a loop that failed to load', () => {
    const { player, runMixer } = setUpMixer();
    player.failingSoundIds.add('rain');
    runMixer({ rain: 1, shore: 0.5 }, 3);
    expect(player.startedSoundIds).toEqual(['rain', 'shore']);
  });
});
