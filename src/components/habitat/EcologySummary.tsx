import type { ReactElement } from 'react';

import { useColonyValue } from '../../hooks/useColonyValue';
import { formatCount } from '../../utils/format/formatCount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';

export function EcologySummary(): ReactElement {
  const valuesByLabel = useColonyValue(({ farm: { ecology } }) => ({
    Mould: `${Math.round(ecology.mouldPct)}%`,
    Springtails: formatCount(Math.floor(ecology.springtails)),
    Algae: `${Math.round(ecology.algaePct)}%`,
    Moss: `${Math.round(ecology.mossPct)}%`,
    Grass: `${Math.round(ecology.grassPct)}%`,
  }));
  return (
    <Card variant="inset">
      <AppText role="heading" variant="bodyMedium">
        Life in the soil
      </AppText>
      <Row gap="small" justify="space-between" wrap>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <Column key={label} gap="none" accessible aria-label={`${label}, ${value}`}>
            <AppText variant="micro" color="mutedText">
              {label}
            </AppText>
            <AppText variant="bodyStrong" isTabular>
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
      <Row gap="small" justify="space-between" wrap>
        <AppText variant="caption" color="mutedText">
          Plant growth rate
        </AppText>
        <Chip label="Experimental" icon="flask-outline" color="accent" />
      </Row>
    </Card>
  );
}
