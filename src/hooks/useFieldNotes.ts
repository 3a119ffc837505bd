import { useCallback, useMemo, useRef, useState } from 'react';

import type { FieldNote, NoteCategory, RecordScope } from '../types/records';
import { getDay } from '../utils/simulation/time/calendar';
import { useColonyRunner } from './useColonyRunner';
import { type LoadRecords, useRecordQuery, useRecordReader } from './useRecordQuery';

interface FieldNoteList {
  /** Newest first; null until the first page is loaded. */
  notes: FieldNote[] | null;
  hasOlderNotes: boolean;
  hasFailed: boolean;
  loadOlderNotes(): void;
  retry(): void;
}

const PAGE_SIZE = 60;

/** The older pages belong to one filter, so the calling component needs a key that changes with the filter. */
export function useFieldNotes(scope: RecordScope, category: NoteCategory | undefined): FieldNoteList {
  const reader = useRecordReader();
  const { colony } = useColonyRunner();
  const [older, setOlder] = useState({ notes: [] as FieldNote[], isComplete: false, hasFailed: false });
  const isLoadingOlder = useRef(false);

  const loadNewestNotes = useCallback<LoadRecords<FieldNote[]>>(
    async (recordReader, { tick }, previous) => {
      const filter = { scope, category, lastDay: getDay(tick) };
      if (!previous?.length) return recordReader.listFieldNotes({ ...filter, firstDay: 0, limit: PAGE_SIZE });
      const recentNotes = await recordReader.listFieldNotes({ ...filter, firstDay: getDay(previous[0].tick) });
      const addedNotes = recentNotes.filter(({ id }) => id > previous[0].id);
      return addedNotes.length > 0 ? addedNotes.concat(previous) : previous;
    },
    [scope, category],
  );
  const newest = useRecordQuery(loadNewestNotes);
  const notes = useMemo(() => newest.value && newest.value.concat(older.notes), [newest.value, older.notes]);
  const hasOlderNotes = notes !== null && notes.length >= PAGE_SIZE && !older.isComplete;

  async function loadOlderNotes(): Promise<void> {
    if (!hasOlderNotes || isLoadingOlder.current) return;
    isLoadingOlder.current = true;
    const query = { scope, category, firstDay: 0, lastDay: getDay(colony.tick), limit: PAGE_SIZE };
    try {
      const page = await reader.listFieldNotes({ ...query, beforeId: notes[notes.length - 1].id });
      setOlder({ notes: older.notes.concat(page), isComplete: page.length < PAGE_SIZE, hasFailed: false });
    } catch {
      setOlder({ ...older, hasFailed: true });
    }
    isLoadingOlder.current = false;
  }

  return {
    notes,
    hasOlderNotes,
    hasFailed: newest.hasFailed || older.hasFailed,
    loadOlderNotes,
    retry: older.hasFailed ? loadOlderNotes : newest.retry,
  };
}
