import { useEffect, useMemo, useState } from 'react';

import type { Colony } from '../types/colony';
import { getDay } from '../utils/simulation/time/calendar';
import { createRecordReader, type RecordReader } from '../utils/storage/recordReader';
import { useColonyRunner } from './useColonyRunner';
import { useServices } from './useServices';

/** previous is the last result of the same function, or null at its first call. */
export type LoadRecords<Value> = (reader: RecordReader, colony: Colony, previous: Value | null) => Promise<Value>;

export interface RecordQuery<Value> {
  /** Null until the first result. When the query changes, the old result stays until the new one arrives. */
  value: Value | null;
  hasFailed: boolean;
  retry(): void;
}

/** At 25× a day passes in under half a second, which is too often to rebuild several charts. */
const REFRESH_INTERVAL_MS = 1500;

function getRecordRevision({ tick, records }: Colony): string {
  return [getDay(tick), records.nextNoteId, records.nextWeatherEventId].join();
}

export function useRecordReader(): RecordReader {
  const { saveStore } = useServices();
  const { colony } = useColonyRunner();
  return useMemo(() => createRecordReader(saveStore, colony), [saveStore, colony]);
}

/** Runs loadRecords, which must be memoized, at once and whenever the open colony has new records. */
export function useRecordQuery<Value>(loadRecords: LoadRecords<Value>): RecordQuery<Value> {
  const reader = useRecordReader();
  const { colony } = useColonyRunner();
  const [result, setResult] = useState<Omit<RecordQuery<Value>, 'retry'>>({ value: null, hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let isLoading = false;
    let loadedRevision: string | null = null;
    let value: Value | null = null;

    async function refreshValue(): Promise<void> {
      const revision = getRecordRevision(colony);
      if (isLoading || revision === loadedRevision) return;
      isLoading = true;
      loadedRevision = revision;
      try {
        value = await loadRecords(reader, colony, value);
        if (isCurrent) setResult({ value, hasFailed: false });
      } catch {
        if (isCurrent) setResult({ value, hasFailed: true });
      }
      isLoading = false;
    }

    refreshValue();
    const interval = setInterval(refreshValue, REFRESH_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(interval);
    };
  }, [reader, colony, loadRecords, attemptCount]);

  return { ...result, retry: () => setAttemptCount((count) => count + 1) };
}
