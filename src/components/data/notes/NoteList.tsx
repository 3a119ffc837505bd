import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useFieldNotes } from '../../../hooks/useFieldNotes';
import type { NoteCategory, RecordScope } from '../../../types/records';
import type { SceneLocation } from '../../../types/scene';
import { Card } from '../../ui/Card';
import { LoadingState } from '../../ui/LoadingState';
import { Section } from '../../ui/Section';
import { StateMessage } from '../../ui/StateMessage';
import { CardList } from '../CardList';
import { ReadFailureNotice } from '../ReadFailureNotice';
import { NOTE_CATEGORY_STYLES } from './noteCategories';
import { groupNotesBySeason } from './noteGroups';
import { NoteRow } from './NoteRow';

interface NoteListProps {
  scope: RecordScope;
  category: NoteCategory | undefined;
  onShowLocation: (location: SceneLocation) => void;
}

export function NoteList({ scope, category, onShowLocation }: NoteListProps): ReactElement {
  const { colors } = useTheme();
  const { notes, hasOlderNotes, hasFailed, loadOlderNotes, retry } = useFieldNotes(scope, category);
  const groups = useMemo(() => groupNotesBySeason(notes ?? []), [notes]);

  if (notes === null && !hasFailed) return <LoadingState message="Opening the notebook…" />;
  if (notes?.length === 0 && !hasFailed) {
    const hint = category
      ? `Nothing under ${NOTE_CATEGORY_STYLES[category].label} so far.`
      : 'Firsts, measured changes and everything you do are written down here.';
    return <StateMessage icon="notebook-outline" title="Notes appear as your colony changes" message={hint} />;
  }

  function renderFooter(): ReactElement | null {
    if (hasFailed) return <ReadFailureNotice subject="notes" onRetry={retry} />;
    return hasOlderNotes ? <ActivityIndicator aria-label="Loading older notes" color={colors.accent} /> : null;
  }

  return (
    <CardList
      label="Field notes"
      items={groups}
      getKey={(group) => group.title}
      renderItem={(group) => (
        <Section title={group.title}>
          <NoteCard gap="none" padding="none">
            {group.notes.map((note) => (
              <NoteRow key={note.id} note={note} onShowLocation={onShowLocation} />
            ))}
          </NoteCard>
        </Section>
      )}
      footer={renderFooter()}
      onEndReached={loadOlderNotes}
    />
  );
}

const NoteCard = styled(Card)`
  padding: ${({ theme }) => `${theme.spacing.small}px ${theme.spacing.medium}px`};
`;
