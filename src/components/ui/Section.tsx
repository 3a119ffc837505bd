import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap="small">
      <AppText role="heading" variant="overline" color="mutedText">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
