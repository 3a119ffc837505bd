import type { SaveStoreErrorCode } from '../../types/saveStore';
import { getSaveStoreErrorCode } from './saveStoreError';

const CAUSES: Record<SaveStoreErrorCode, string> = {
  diskFull: 'This device is out of space. Free some up, then try again.',
  corruptColony: 'Its save is damaged.',
  missingColony: 'It is no longer on this device.',
  unopenableDatabase: "Queenright couldn't open its saves. Nothing has been changed or deleted.",
  newerDatabase:
    'Your colonies were saved by a newer version of Queenright. Update the app to carry on. Nothing has been changed or deleted.',
  queryFailed: "This device's storage didn't respond. Nothing has been lost, so please try again.",
};

/** Returns the cause of a SaveStore rejection as text for the player. */
export function describeSaveError(error: unknown): string {
  return CAUSES[getSaveStoreErrorCode(error)];
}
