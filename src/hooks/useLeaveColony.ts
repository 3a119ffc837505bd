import { useState } from 'react';

import { closeColony, discardOpenColony } from '../utils/runner/openColony';
import { useExclusiveAction } from './useExclusiveAction';

interface ColonyExit {
  /** True after saveAndLeave failed, until the player decides what to do. */
  hasSaveFailed: boolean;
  saveAndLeave: () => void;
  leaveWithoutSaving: () => void;
  cancelLeaving: () => void;
}

/** Calls onClosed once the open colony has been closed. */
export function useLeaveColony(onClosed: () => void): ColonyExit {
  const { runExclusively } = useExclusiveAction();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  return {
    hasSaveFailed,
    saveAndLeave: () =>
      runExclusively(async () => {
        const isClosed = await closeColony();
        setHasSaveFailed(!isClosed);
        if (isClosed) onClosed();
      }),
    leaveWithoutSaving: () => {
      setHasSaveFailed(false);
      discardOpenColony();
      onClosed();
    },
    cancelLeaving: () => setHasSaveFailed(false),
  };
}
