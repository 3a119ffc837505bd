import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { useSampleChart } from '../../../hooks/useSampleChart';
import type { RangePreset } from '../../../types/chart';
import type { RecordScope } from '../../../types/records';
import type { ChartDefinition } from '../../../utils/charts/chartDefinitions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LoadingState } from '../../ui/LoadingState';
import { Section } from '../../ui/Section';
import { ReadFailureNotice } from '../ReadFailureNotice';
import { ChartCard } from './ChartCard';

interface SampleChartCardProps {
  definition: ChartDefinition;
  scope: RecordScope;
  preset: RangePreset;
  variant?: 'panel' | 'inset';
}

/** About the height of a loaded chart, so that the list does not jump. */
const PLACEHOLDER_HEIGHTS_PT = { panel: 300, inset: 230 };

/** A live chart of the open colony's daily records. */
export function SampleChartCard({ definition, scope, preset, variant = 'panel' }: SampleChartCardProps): ReactElement {
  const { value, hasFailed, retry } = useSampleChart(definition, scope, preset);
  if (value?.chart && !hasFailed) return <ChartCard chart={value.chart} variant={variant} />;

  const isLoading = value === null && !hasFailed;
  return (
    <MessageCard variant={variant} style={isLoading && { minHeight: PLACEHOLDER_HEIGHTS_PT[variant] }}>
      <Section title={definition.title} />
      {isLoading && <LoadingState message="Drawing the chart…" />}
      {hasFailed && <ReadFailureNotice subject="records" onRetry={retry} />}
      {value && !hasFailed && (
        <AppText color="mutedText">There are no outdoor records of this. Choose Farm to see the farm’s.</AppText>
      )}
    </MessageCard>
  );
}

const MessageCard = styled(Card)`
  flex-grow: 1;
`;
