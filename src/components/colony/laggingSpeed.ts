import type { RunnerStatus } from '../../types/runner';

/** Returns the speed that the device delivers, such as "18×", or null while it delivers the chosen speed. */
export function formatLaggingSpeed({ isLagging, deliveredSpeed }: RunnerStatus): string | null {
  if (!isLagging) return null;
  return deliveredSpeed <= 1 ? '≤1×' : `${deliveredSpeed}×`;
}
