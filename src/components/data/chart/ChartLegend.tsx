import type { ReactElement, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';

import type { ChartData, ChartSeries } from '../../../types/chart';
import { formatSeriesValue } from '../../../utils/charts/chartText';
import { AppText } from '../../ui/AppText';
import { WINTER_TINT } from './ChartPlot';

interface ChartLegendProps {
  chart: ChartData;
  /** The day whose values are shown. */
  index: number;
  hasWinter: boolean;
}

function SeriesSymbol({ series }: { series: ChartSeries }): ReactElement {
  const backgroundColor = useTheme().colors[series.color];
  if (series.shape === 'area') return <AreaSymbol style={{ backgroundColor }} />;
  return (
    <LineSymbol style={{ gap: series.shape === 'dashedLine' ? 3 : 0 }}>
      <LineHalf style={{ backgroundColor }} />
      <LineHalf style={{ backgroundColor }} />
    </LineSymbol>
  );
}

function LegendEntry({ symbol, label, value }: { symbol: ReactNode; label: string; value?: string }): ReactElement {
  return (
    <Entry>
      {symbol}
      <AppText variant="caption" color="mutedText">
        {label}
        {value !== undefined && (
          <AppText variant="captionMedium" isTabular>
            {' '}
            {value}
          </AppText>
        )}
      </AppText>
    </Entry>
  );
}

/** Lists stacked areas from the bottom of the stack upwards. */
export function ChartLegend({ chart, index, hasWinter }: ChartLegendProps): ReactElement {
  return (
    <Entries>
      {chart.series.map((series) => (
        <LegendEntry
          key={series.label}
          symbol={<SeriesSymbol series={series} />}
          label={series.label}
          value={formatSeriesValue(chart, series, index)}
        />
      ))}
      {hasWinter && <LegendEntry symbol={<WinterSymbol />} label="Winter" />}
      {Boolean(chart.markers?.length) && <LegendEntry symbol={<MarkerSymbol />} label="Your actions" />}
    </Entries>
  );
}

const Entries = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${({ theme }) => theme.spacing.medium}px;
  row-gap: 2px;
`;

const Entry = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 6px;
`;

const AreaSymbol = styled.View`
  width: 9px;
  height: 9px;
  border-radius: 3px;
`;

const LineSymbol = styled.View`
  flex-direction: row;
  width: 14px;
  height: 2.5px;
`;

const LineHalf = styled.View`
  flex: 1;
`;

const WinterSymbol = styled.View`
  width: 9px;
  height: 13px;
  opacity: ${2 * WINTER_TINT.opacity};
  background-color: ${({ theme }) => theme.colors[WINTER_TINT.color]};
`;

const MarkerSymbol = styled.View`
  width: 6px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.text};
`;
