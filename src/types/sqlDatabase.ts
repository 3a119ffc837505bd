export type SqlValue = string | number | Uint8Array | null;

/** The subset of expo-sqlite's SQLiteDatabase that the save store uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}
