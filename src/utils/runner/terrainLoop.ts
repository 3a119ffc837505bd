import type { Colony } from '../../types/colony';
import type { Clock } from '../../types/services';
import { createTerrainGenerator } from '../simulation/island/terrain/generateTerrain';
import { createFrameLoop, type FrameLoop } from './frameLoop';

const PROGRESS_STEP = 0.1;

/** Generates colony.terrain, one slice a frame, and stops once it exists. */
export function createTerrainLoop(colony: Colony, clock: Clock, onProgress: (progress: number) => void): FrameLoop {
  let generator: ReturnType<typeof createTerrainGenerator> | null = null;
  let reportedProgress = 0;

  const frameLoop = createFrameLoop(clock, () => {
    generator ??= createTerrainGenerator(colony.seed);
    colony.terrain ??= generator.step();
    if (colony.terrain !== null) {
      generator = null;
      frameLoop.setRunning(false);
      onProgress(1);
    } else if (generator.getProgress() >= reportedProgress + PROGRESS_STEP) {
      reportedProgress = generator.getProgress();
      onProgress(reportedProgress);
    }
  });

  return { setRunning: (isRunning) => frameLoop.setRunning(isRunning && colony.terrain === null) };
}
