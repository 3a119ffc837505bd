import { useCallback, useEffect, useRef, useState } from 'react';

import type { RecordedFrame } from '../types/camera';
import type { DrawnAntFinder } from '../types/scene';
import type { CameraDirector } from '../utils/scene/cameraDirector';
import { createScenePresenter, type PresenterInput, type ScenePresenter } from '../utils/scene/scenePresenter';
import { useColonyRunner } from './useColonyRunner';
import type { SceneCamera } from './useSceneCamera';
import { useServices } from './useServices';

/** Draws the open colony through presentFrame. A drawing error is rethrown to the error boundary. */
export function useScenePresenter(
  director: CameraDirector,
  sceneCamera: SceneCamera,
  presentFrame: (frame: RecordedFrame) => void,
  input: PresenterInput,
): { isLoading: boolean; findDrawnAnt: DrawnAntFinder } {
  const runner = useColonyRunner();
  const services = useServices();
  const presenterRef = useRef<ScenePresenter | null>(null);
  const [isLoading, setIsLoading] = useState(true);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const output = { presentFrame, onLoadingChange: setIsLoading, onError: setError };
    const presenter = createScenePresenter(runner, director, services, output);
    const unsubscribe = sceneCamera.subscribe(presenter.requestDraw);
    presenterRef.current = presenter;
    return () => {
      unsubscribe();
      presenter.dispose();
    };
  }, [director, presentFrame, runner, sceneCamera, services]);

  useEffect(() => presenterRef.current?.setInput(input), [director, presentFrame, input]);

  const findDrawnAnt = useCallback<DrawnAntFinder>(
    (...search) => presenterRef.current?.findDrawnAnt(...search) ?? null,
    [],
  );

  if (error !== null) throw error;
  return { isLoading, findDrawnAnt };
}
