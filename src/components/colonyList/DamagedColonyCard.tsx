import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

interface DamagedColonyCardProps {
  name: string | null;
  onDelete: () => void;
}

export function DamagedColonyCard({ name, onDelete }: DamagedColonyCardProps): ReactElement {
  const displayName = name ?? 'Unknown colony';
  return (
    <Card padding="medium">
      <Row gap="small">
        <Icon name="alert-circle-outline" color="danger" />
        <Column gap="none" fill>
          <AppText variant="heading" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {"This colony couldn't be loaded"}
          </AppText>
        </Column>
        <Button
          label="Delete"
          accessibilityLabel={`Delete ${displayName}`}
          variant="danger"
          isCompact
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}
