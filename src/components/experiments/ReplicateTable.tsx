import type { ReactElement } from 'react';

import type { ExperimentMetric, ExperimentResult } from '../../types/experiment';
import { GROUP_STYLES, GROUPS } from '../../utils/experiments/experimentGroups';
import { getFinalValue } from '../../utils/experiments/experimentStatistics';
import { formatMetricValue, METRIC_TEXTS } from '../../utils/experiments/experimentText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';

interface ReplicateTableProps {
  result: ExperimentResult;
  metric: ExperimentMetric;
}

/** The final value of metric in each run. */
export function ReplicateTable({ result: { design, pairs }, metric }: ReplicateTableProps): ReactElement {
  return (
    <Section title={`${METRIC_TEXTS[metric].label} on day ${design.durationDays}`}>
      <Card gap="small">
        <Row aria-hidden>
          <Column fill />
          {GROUPS.map((group) => (
            <Column key={group} fill>
              <AppText variant="captionStrong" color={GROUP_STYLES[group].color} align="right">
                {GROUP_STYLES[group].name}
              </AppText>
            </Column>
          ))}
        </Row>
        {pairs.map((pair, index) => {
          const [control, treatment] = GROUPS.map((group) =>
            formatMetricValue(metric, getFinalValue(pair[group][metric])),
          );
          return (
            <Column key={index} gap="small">
              <Divider />
              <Row accessible aria-label={`Replicate ${index + 1}: control ${control}, treatment ${treatment}`}>
                <Column fill>
                  <AppText color="mutedText">Replicate {index + 1}</AppText>
                </Column>
                {[control, treatment].map((value, columnIndex) => (
                  <Column key={GROUPS[columnIndex]} fill>
                    <AppText variant="bodyMedium" align="right" isTabular>
                      {value}
                    </AppText>
                  </Column>
                ))}
              </Row>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
