import { type ReactElement, useMemo, useState } from 'react';
import styled from 'styled-components/native';

import type { ChartData } from '../../../types/chart';
import { computeChartGeometry, findNearestDayIndex } from '../../../utils/charts/chartGeometry';
import { describeChart, findNearbyMarkers, formatChartDay } from '../../../utils/charts/chartText';
import { formatDayAndMonth } from '../../../utils/format/formatDate';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';

interface ChartCardProps {
  /** Memoize it: a new object rebuilds the plot. */
  chart: ChartData;
  /** inset is the smaller form, for use inside a panel. */
  variant?: 'panel' | 'inset';
}

const PLOT_HEIGHTS_PT = { panel: 146, inset: 112 };

/** Shows the values of the latest day until the user touches another. */
export function ChartCard({ chart, variant = 'panel' }: ChartCardProps): ReactElement {
  const geometry = useMemo(() => computeChartGeometry(chart), [chart]);
  const summary = useMemo(() => describeChart(chart), [chart]);
  const [selectedDay, setSelectedDay] = useState<number | null>(null);
  const selectedIndex = selectedDay === null ? null : findNearestDayIndex(chart.days, selectedDay);
  const shownIndex = selectedIndex ?? chart.days.length - 1;
  const dayLabel = formatChartDay(chart, shownIndex);

  return (
    <GrowingCard variant={variant} gap="small">
      <Column gap="none">
        <Row gap="tiny" justify="space-between" wrap>
          <AppText role="heading" variant="overline" color="mutedText">
            {chart.title}
          </AppText>
          {selectedIndex === null ? (
            <Chip label={dayLabel} color="mutedText" />
          ) : (
            <ResetButton aria-label={`${dayLabel}. Show the latest day`} onPress={() => setSelectedDay(null)}>
              <Chip label={dayLabel} icon="close" color="accent" />
            </ResetButton>
          )}
        </Row>
        {variant === 'panel' && chart.getHeadline && (
          <AppText variant="title" isTabular>
            {chart.getHeadline(shownIndex)}
          </AppText>
        )}
      </Column>
      <ChartFrame
        chart={chart}
        geometry={geometry}
        heightPt={PLOT_HEIGHTS_PT[variant]}
        summary={summary}
        selectedIndex={selectedIndex}
        onSelectIndex={(index) => setSelectedDay(chart.days[index])}
      />
      <ChartLegend
        chart={chart}
        index={shownIndex}
        hasWinter={variant === 'panel' && geometry.seasonBands.some(({ season }) => season === 'winter')}
      />
      {selectedIndex !== null &&
        findNearbyMarkers(chart, selectedIndex).map(({ day, text }, index) => (
          <AppText key={index} variant="caption">
            {formatDayAndMonth(day)} · {text}
          </AppText>
        ))}
    </GrowingCard>
  );
}

const GrowingCard = styled(Card)`
  flex-grow: 1;
`;

// The padding enlarges the touch target, and the margin keeps the row's height.
const ResetButton = styled(Touchable)`
  flex-shrink: 1;
  padding: 8px 0;
  margin: -8px 0;
`;
