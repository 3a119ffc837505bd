import { useEffect } from 'react';

import { startSoundscape } from '../utils/audio/soundscape';
import { useOptionalColonyRunner } from './useColonyRunner';
import { useServices } from './useServices';

/** Plays the radio and the ambience while a colony is open. Mount it once. */
export function useSoundscape(): void {
  const runner = useOptionalColonyRunner();
  const services = useServices();
  useEffect(() => (runner === null ? undefined : startSoundscape(runner.colony, services)), [runner, services]);
}
