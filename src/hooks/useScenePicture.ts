import type { SkPicture, Transforms3d } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { RecordedFrame } from '../types/camera';
import { areCamerasEqual } from '../utils/rendering/camera/cameraMath';
import { recordPicture } from '../utils/rendering/common/canvas';
import { useGraphics } from './useGraphics';
import type { SceneCamera } from './useSceneCamera';

export interface ScenePicture {
  picture: DerivedValue<SkPicture>;
  /** Maps the picture from the camera that it was recorded with to the UI thread's current camera. */
  transform: DerivedValue<Transforms3d>;
  presentFrame(frame: RecordedFrame): void;
}

export function useScenePicture({ camera }: SceneCamera): ScenePicture {
  const graphics = useGraphics();
  const emptyPicture = useMemo(() => recordPicture(graphics, () => undefined), [graphics]);
  const frame = useSharedValue<RecordedFrame | null>(null);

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

  return useMemo(() => {
    const showFrame = (recorded: RecordedFrame): void => {
      'worklet';
      frame.set(recorded);
      const followCamera = { ...recorded.camera, scale: camera.get().scale };
      if (recorded.isFollowing && !areCamerasEqual(followCamera, camera.get())) camera.set(followCamera);
    };
    return { picture, transform, presentFrame: (recorded) => scheduleOnUI(showFrame, recorded) };
  }, [camera, frame, picture, transform]);
}
