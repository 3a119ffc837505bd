import type { ReactElement } from 'react';

import { type LoadRecords, useRecordQuery } from '../../hooks/useRecordQuery';
import type { FieldNote } from '../../types/records';
import { flyTo } from '../../utils/runner/colonyViewStore';
import { getDay } from '../../utils/simulation/time/calendar';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { NoteRow } from './notes/NoteRow';
import { ReadFailureNotice } from './ReadFailureNotice';

const NOTE_COUNT = 4;

const loadLatestNotes: LoadRecords<FieldNote[]> = (reader, colony) =>
  reader.listFieldNotes({ scope: 'all', firstDay: 0, lastDay: getDay(colony.tick), limit: NOTE_COUNT });

export function LatestNotes(): ReactElement {
  const { value: notes, hasFailed, retry } = useRecordQuery(loadLatestNotes);
  return (
    <Section title="Latest notes">
      {hasFailed && <ReadFailureNotice subject="notes" onRetry={retry} />}
      {notes?.length === 0 && <AppText color="mutedText">Notes appear as your colony changes</AppText>}
      <Column gap="none">
        {notes?.map((note) => (
          <NoteRow key={note.id} note={note} onShowLocation={flyTo} />
        ))}
      </Column>
    </Section>
  );
}
