import type { ReactElement } from 'react';

import type { ExperimentResult } from '../../types/experiment';
import { formatExperimentScale, formatExperimentTitle } from '../../utils/experiments/experimentText';
import { formatDate } from '../../utils/format/formatDate';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { FACTOR_ICONS } from './factorIcons';

interface SavedResultListProps {
  results: ExperimentResult[];
  onOpen: (result: ExperimentResult) => void;
}

export function SavedResultList({ results, onOpen }: SavedResultListProps): ReactElement {
  return (
    <Section title="Saved results">
      {results.length === 0 ? (
        <Notice
          icon="notebook-outline"
          message="No results yet. Each experiment you run is kept here with the colony."
        />
      ) : (
        <ListCard>
          {results.map((result) => (
            <ListRow
              key={result.id}
              icon={FACTOR_ICONS[result.design.treatment.factor]}
              title={formatExperimentTitle(result.design)}
              subtitle={`${formatExperimentScale(result.design)} · ${formatDate(result.startDay)}`}
              trailing={<Icon name="chevron-right" color="mutedText" />}
              onPress={() => onOpen(result)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
