import type { SqlDatabase } from '../../types/sqlDatabase';

/** Keeps the argument count of String.fromCharCode below the engine's limit. */
const CHUNK_LENGTH = 4096;

function createJpegDataUri(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/** Stores the URI that an Image displays, so that listing many colonies encodes nothing. */
export async function writeThumbnail(
  database: SqlDatabase,
  colonyId: string,
  jpegBytes: Uint8Array,
  tick: number,
): Promise<void> {
  await database.runAsync(
    'INSERT OR REPLACE INTO thumbnail (colony_id, tick, uri) SELECT id, ?, ? FROM colony WHERE id = ?',
    [tick, createJpegDataUri(jpegBytes), colonyId],
  );
}
