import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

export function TextSection({ heading, text }: { heading: string; text: string }): ReactElement {
  return (
    <Column gap="tiny">
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      <AppText>{text}</AppText>
    </Column>
  );
}

export function SimplificationNote({ text }: { text: string }): ReactElement {
  return (
    <Card variant="inset" gap="tiny">
      <Row gap="small">
        <Icon name="flask-outline" size={16} color="accent" />
        <AppText role="heading" variant="overline" color="accent">
          Where the game simplifies
        </AppText>
      </Row>
      <AppText variant="caption">{text}</AppText>
    </Card>
  );
}
