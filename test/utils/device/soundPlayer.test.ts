import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from '../../../src/utils/device/soundPlayer';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const OPTIONS = { volume: 0.4, isLooping: true };

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function setUpChannel(audioModeResult = Promise.resolve()) {
  const calls: string[] = [];
  const recordCall = (name: string) => () => calls.push(name);
  const nativePlayer = {
    ...Object.fromEntries(['play', 'pause', 'replace', 'remove', 'release'].map((name) => [name, recordCall(name)])),
    addListener: jest.fn(),
  };
  jest
    .mocked(createAudioPlayer)
    .mockReset()
    .mockReturnValue(nativePlayer as never);
  jest.mocked(setAudioModeAsync).mockReset().mockReturnValue(audioModeResult);
  const listener = { onFinish: jest.fn(), onError: jest.fn() };
  const emitStatus = (status: object) => nativePlayer.addListener.mock.calls[0][1](status);
  return { calls, nativePlayer, listener, emitStatus, channel: createSoundPlayer().createChannel(listener) };
}

describe('createSoundPlayer', () => {
  it("mixes with the user's audio, stops in the background and obeys the iOS silent switch", () => {
    setUpChannel();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
      playsInSilentMode: false,
    });
  });

  it('plays nothing before the audio mode is set', async () => {
    const { channel, calls } = setUpChannel(new Promise(() => {}));
    channel.play('rain', OPTIONS);
    await flushPromises();
    expect(calls).toEqual([]);
  });

  it('applies the volume and the looping', async () => {
    const { channel, nativePlayer } = setUpChannel();
    channel.play('rain', OPTIONS);
    await flushPromises();
    expect(nativePlayer).toMatchObject({ volume: 0.4, loop: true });
  });

  it('reuses its native player for the next sound', async () => {
    const { channel, calls } = setUpChannel();
    channel.play('rain', OPTIONS);
    channel.play('fire', OPTIONS);
    await flushPromises();
    expect(calls).toEqual(['play', 'pause', 'replace', 'play']);
  });

  it('pauses, removes and releases its native player, in that order', async () => {
    const { channel, calls } = setUpChannel();
    channel.play('rain', OPTIONS);
    channel.release();
    await flushPromises();
    expect(calls).toEqual(['play', 'pause', 'remove', 'release']);
  });

  it('reports a native exception to the listener', async () => {
    const { channel, listener } = setUpChannel();
    jest.mocked(createAudioPlayer).mockImplementation(() => {
      throw new Error('No decoder');
    });
    channel.play('rain', OPTIONS);
    await flushPromises();
    expect(listener.onError).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['onError', { error: 'Source error' }],
    ['onFinish', { didJustFinish: true, loop: false }],
  ] as const)('calls %s for the status %o', async (callbackName, status) => {
    const { channel, listener, emitStatus } = setUpChannel();
    channel.play('owl', OPTIONS);
    await flushPromises();
    emitStatus(status);
    expect(listener[callbackName]).toHaveBeenCalledTimes(1);
  });
});
