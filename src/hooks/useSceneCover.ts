import { useEffect } from 'react';

import { updateColonyView } from '../utils/runner/colonyViewStore';

/** Tells the camera, while the caller is mounted, that it covers the lowest coveredBottomPt points of the scene. */
export function useSceneCover(coveredBottomPt: number): void {
  useEffect(() => {
    if (coveredBottomPt === 0) return undefined;
    updateColonyView({ coveredBottomPt });
    return () => updateColonyView({ coveredBottomPt: 0 });
  }, [coveredBottomPt]);
}
