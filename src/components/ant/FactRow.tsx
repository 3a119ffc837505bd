import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

interface FactRowProps {
  facts: readonly { label: string; value: string }[];
  hasAccentLabels?: boolean;
}

/** Labeled values side by side, which wrap when the text is enlarged. */
export function FactRow({ facts, hasAccentLabels = false }: FactRowProps): ReactElement {
  return (
    <Row wrap gap="small" align="flex-start">
      {facts.map(({ label, value }) => (
        <Column key={label} gap="none" accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1 }}>
          <AppText variant={hasAccentLabels ? 'overline' : 'micro'} color={hasAccentLabels ? 'accent' : 'mutedText'}>
            {label}
          </AppText>
          <AppText variant={hasAccentLabels ? 'body' : 'bodyStrong'}>{value}</AppText>
        </Column>
      ))}
    </Row>
  );
}
