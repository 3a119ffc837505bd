import { useCallback, useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Ignores the call while an earlier action is running, which makes a double tap harmless. */
  runExclusively: (action: () => Promise<void>) => void;
}

export function useExclusiveAction(): ExclusiveAction {
  // The ref blocks a second tap that arrives before the state update has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const runExclusively = useCallback((action: () => Promise<void>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }, []);
  return { isRunning, runExclusively };
}
