import type { SaveStore, SaveStoreErrorCode } from '../../src/types/saveStore';
import { SaveStoreError } from '../../src/utils/storage/saveStoreError';

/** Makes every later listColonies and saveColony call of saveStore reject with code. */
export function injectSaveStoreFailure(saveStore: SaveStore, code: SaveStoreErrorCode): void {
  const rejectCall = (): Promise<never> => Promise.reject(new SaveStoreError(code, `Injected failure: ${code}`));
  saveStore.listColonies = rejectCall;
  saveStore.saveColony = rejectCall;
}
