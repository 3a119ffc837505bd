import type { SkPicture } from '@shopify/react-native-skia';
import { act, renderHook } from '@testing-library/react-native';

import { useSceneCamera } from '../../src/hooks/useSceneCamera';
import { useScenePicture } from '../../src/hooks/useScenePicture';
import { ServicesContext } from '../../src/hooks/useServices';
import { createFakeServices } from '../fakes/services';

const FRAME_COUNT = 20;
const FRAME = { camera: { centerX: 0, centerY: 0, scale: 1 }, widthPt: 390, heightPt: 844, isFollowing: false };

/** Presents FRAME_COUNT frames without running the UI thread, and returns a spy on each picture's dispose. */
async function presentFrames() {
  const services = await createFakeServices();
  jest.useFakeTimers();
  const { result } = renderHook(() => useScenePicture(useSceneCamera()), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return Array.from({ length: FRAME_COUNT }, () => {
    const dispose = jest.fn();
    result.current.presentFrame({ ...FRAME, picture: { dispose } as unknown as SkPicture });
    return dispose;
  });
}

afterEach(() => jest.useRealTimers());

it('disposes of no picture while the UI thread is stalled', async () => {
  const disposeSpies = await presentFrames();
  expect(disposeSpies.map((dispose) => dispose.mock.calls.length)).toEqual(Array(FRAME_COUNT).fill(0));
});

it('disposes of all but the displayed picture once the UI thread has caught up', async () => {
  const disposeSpies = await presentFrames();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(disposeSpies.map((dispose) => dispose.mock.calls.length)).toEqual([...Array(FRAME_COUNT - 1).fill(1), 0]);
});
