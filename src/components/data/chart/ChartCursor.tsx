import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';

import type { ChartData, ChartGeometry } from '../../../types/chart';
import { getDayRatio } from '../../../utils/charts/axisTicks';
import { getSeriesKeys, isSeriesVisible } from '../../../utils/charts/chartGeometry';
import { formatPercentage } from './ChartLabels';

interface ChartCursorProps {
  chart: ChartData;
  geometry: ChartGeometry;
  index: number;
}

const DOT_SIZE_PT = 10;

/** A vertical line at days[index], with a dot on each series that is visible there. */
export function ChartCursor({ chart, geometry, index }: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const row = geometry.rows[index];
  return (
    <CursorLine style={{ left: formatPercentage(getDayRatio(row.day, geometry.dayRange)) }}>
      {chart.series.map((series, seriesIndex) => {
        if (!isSeriesVisible(series, seriesIndex, row)) return null;
        const bottom = formatPercentage(row[getSeriesKeys(seriesIndex).value]);
        return <Dot key={series.label} style={{ bottom, backgroundColor: colors[series.color] }} />;
      })}
    </CursorLine>
  );
}

const CursorLine = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  width: 1px;
  background-color: ${({ theme }) => theme.colors.text};
`;

const Dot = styled.View`
  position: absolute;
  left: ${(1 - DOT_SIZE_PT) / 2}px;
  width: ${DOT_SIZE_PT}px;
  height: ${DOT_SIZE_PT}px;
  margin-bottom: ${-DOT_SIZE_PT / 2}px;
  border-radius: ${DOT_SIZE_PT / 2}px;
  border-width: 1.5px;
  border-color: ${({ theme }) => theme.colors.background};
`;
