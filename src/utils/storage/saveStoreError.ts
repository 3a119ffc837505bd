import type { SaveStoreErrorCode } from '../../types/saveStore';

// Android garbles the numeric result code, so SQLITE_FULL is recognized by its message.
const DISK_FULL_MESSAGE = 'database or disk is full';

export class SaveStoreError extends Error {
  readonly code: SaveStoreErrorCode;

  constructor(code: SaveStoreErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'SaveStoreError';
    this.code = code;
  }
}

/** Classifies an error from SQLite or from validation. fallbackCode applies unless the cause is a full disk. */
export function convertToSaveStoreError(error: unknown, fallbackCode: SaveStoreErrorCode): SaveStoreError {
  if (error instanceof SaveStoreError) return error;
  const message = String(error);
  return new SaveStoreError(message.includes(DISK_FULL_MESSAGE) ? 'diskFull' : fallbackCode, message, error);
}

export function getSaveStoreErrorCode(error: unknown): SaveStoreErrorCode {
  return convertToSaveStoreError(error, 'queryFailed').code;
}
