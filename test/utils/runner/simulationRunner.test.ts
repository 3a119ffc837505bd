import { createReleasedColony, startTestRunner } from '../../fakes/runner';

describe('speed', () => {
  it.each([1, 2, 5, 10, 25])('advances 60 s at %i× by that many sim-minutes', (speed) => {
    const { runner, clock } = startTestRunner();
    runner.setSpeed(speed);
    clock.advanceFrames(3600);
    expect(runner.getTime()).toBeCloseTo(600 * speed, 2);
  });

  it('requests no frames while paused', () => {
    const { runner, clock } = startTestRunner();
    runner.pause();
    expect(clock.getPendingFrameCount()).toBe(0);
  });

  it('stays stopped until every suspension has ended', () => {
    const { runner } = startTestRunner();
    const endFirstSuspension = runner.suspend();
    runner.suspend();
    endFirstSuspension();
    expect(runner.getEffectiveSpeed()).toBe(0);
  });

  it('simulates only 250 ms of a stalled frame', () => {
    const { runner, clock, colony } = startTestRunner();
    runner.setSpeed(10);
    clock.advanceFrame(60_000);
    expect(colony.tick).toBe(25);
  });

  it('reports the delivered speed when frames are too slow for the chosen one', () => {
    const { runner, clock } = startTestRunner();
    runner.setSpeed(10);
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) clock.advanceFrame(500);
    expect(runner.getStatus()).toMatchObject({ isLagging: true, deliveredSpeed: 5 });
  });

  it('notifies subscribers about 4 times a second', () => {
    const { runner, clock } = startTestRunner();
    const onChange = jest.fn();
    runner.subscribe(onChange);
    clock.advanceFrames(65);
    expect(onChange).toHaveBeenCalledTimes(4);
  });
});

describe('app state', () => {
  it('acceptance check 11: Pause while away', () => {
    const { runner, clock, appState } = startTestRunner();
    runner.setSpeed(25);
    clock.advanceFrames(60);
    const timeBefore = runner.getTime();

    appState.setActive(false);
    clock.advanceFrames(2 * 60 * 60);
    appState.setActive(true);

    expect(runner.getTime()).toBe(timeBefore);
  });

  it('does not catch up in the first frame after returning', () => {
    const { runner, clock, appState, colony } = startTestRunner();
    runner.setSpeed(25);
    appState.setActive(false);
    clock.advanceTime(120_000);
    appState.setActive(true);
    clock.advanceFrames(1);
    expect(colony.tick).toBe(4);
  });
});

describe('terrain', () => {
  it('is generated over several frames, also while paused', () => {
    const { clock, colony } = startTestRunner(createReleasedColony({ terrain: null, isPaused: true }));
    let frameCount = 0;
    for (; clock.getPendingFrameCount() > 0; frameCount++) clock.advanceFrames(1);
    expect([frameCount > 1, colony.terrain.gridSize]).toEqual([true, 256]);
  });

  it('is not generated in the background', () => {
    const { clock, appState } = startTestRunner(createReleasedColony({ terrain: null }));
    clock.advanceFrames(3);
    appState.setActive(false);
    expect(clock.getPendingFrameCount()).toBe(0);
  });
});

describe('Next moment', () => {
  function seekMoment() {
    const context = startTestRunner();
    context.runner.setSpeed(5);
    context.runner.seekNextMoment();
    while (context.runner.getStatus().isSeekingMoment) context.clock.advanceFrames(1);
    return context;
  }

  it('runs at 25× while seeking', () => {
    const { runner } = startTestRunner();
    runner.seekNextMoment();
    expect(runner.getEffectiveSpeed()).toBe(25);
  });

  it('stops on the tick of the moment', () => {
    const { colony, onMomentReached } = seekMoment();
    expect(onMomentReached.mock.calls).toEqual([[expect.objectContaining({ tick: colony.tick })]]);
  });

  it('drops to 1× at the moment', () => {
    expect(seekMoment().runner.getEffectiveSpeed()).toBe(1);
  });
});

describe('save', () => {
  it('writes nothing when nothing has changed', async () => {
    const { runner, clock, saveStore } = startTestRunner();
    clock.advanceFrames(10);
    await runner.save();
    await runner.save();
    expect(saveStore.saveColony).toHaveBeenCalledTimes(1);
  });

  it('reports a failure in the status', async () => {
    const { runner, clock, saveStore } = startTestRunner();
    const error = new Error('database or disk is full');
    saveStore.saveColony.mockRejectedValueOnce(error);
    clock.advanceFrames(10);
    await runner.save();
    expect(runner.getStatus().saveError).toBe(error);
  });

  it('writes again after a failure', async () => {
    const { runner, clock, saveStore } = startTestRunner();
    saveStore.saveColony.mockRejectedValueOnce(new Error('database or disk is full'));
    clock.advanceFrames(10);
    await runner.save();
    expect([await runner.save(), runner.getStatus().saveError]).toEqual([true, null]);
  });

  it('never writes after the simulation has thrown', async () => {
    const { runner, clock, saveStore, colony } = startTestRunner();
    colony.farm = null;
    clock.advanceFrames(10);
    await runner.save();
    expect(saveStore.saveColony).not.toHaveBeenCalled();
  });
});
