import type { SkPicture, Transforms3d } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { type DerivedValue, useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { RecordedFrame } from '../types/camera';
import { areCamerasEqual } from '../utils/rendering/camera/cameraMath';
import { recordPicture } from '../utils/rendering/common/canvas';
import { createPictureQueue } from '../utils/scene/pictureQueue';
import { useGraphics } from './useGraphics';
import type { SceneCamera } from './useSceneCamera';

export interface ScenePicture {
  picture: DerivedValue<SkPicture>;
  /** Maps the picture from the camera that it was recorded with to the UI thread's current camera. */
  transform: DerivedValue<Transforms3d>;
  /** Disposes of frame.picture once the UI thread has replaced it. The last one is left to the garbage collector. */
  presentFrame(frame: RecordedFrame): void;
}

export function useScenePicture({ camera }: SceneCamera): ScenePicture {
  const graphics = useGraphics();
  const emptyPicture = useMemo(() => recordPicture(graphics, () => undefined), [graphics]);
  const frame = useSharedValue<RecordedFrame | null>(null);
  const frameIndex = useSharedValue(0);
  const { addPicture, disposePicturesBefore } = useMemo(() => createPictureQueue(), []);

  const picture = useDerivedValue(() => frame.get()?.picture ?? emptyPicture);
  // The difference between the cameras is taken in doubles; Skia's float32 sees only screen-sized values.
  const transform = useDerivedValue<Transforms3d>(() => {
    const recorded = frame.get();
    if (recorded === null) return [];
    const current = camera.get();
    const center = recorded.isFollowing ? recorded.camera : current;
    const ratio = current.scale / recorded.camera.scale;
    return [
      { translateX: (recorded.camera.centerX - center.centerX) * current.scale + (recorded.widthPt / 2) * (1 - ratio) },
      {
        translateY: (recorded.camera.centerY - center.centerY) * current.scale + (recorded.heightPt / 2) * (1 - ratio),
      },
      { scale: ratio },
    ];
  });

  // The UI thread can stall for any number of frames. This runs after picture is derived, because it is declared later.
  useAnimatedReaction(
    () => frameIndex.get(),
    (index) => scheduleOnRN(disposePicturesBefore, index),
  );

  return useMemo(() => {
    const showFrame = (recorded: RecordedFrame, index: number): void => {
      'worklet';
      frame.set(recorded);
      frameIndex.set(index);
      const followCamera = { ...recorded.camera, scale: camera.get().scale };
      if (recorded.isFollowing && !areCamerasEqual(followCamera, camera.get())) camera.set(followCamera);
    };
    const presentFrame = (recorded: RecordedFrame): void =>
      scheduleOnUI(showFrame, recorded, addPicture(recorded.picture));
    return { picture, transform, presentFrame };
  }, [addPicture, camera, frame, frameIndex, picture, transform]);
}
