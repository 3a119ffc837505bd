import { Circle, DashPathEffect, Rect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { AreaRange, CartesianChart, type CartesianChartRenderArg, Line, Scatter } from 'victory-native';

import type { ChartData, ChartGeometry } from '../../../types/chart';
import type { Season } from '../../../types/simulation';
import type { TextColor } from '../../../types/theme';
import { getSeriesKeys, isSeriesVisible } from '../../../utils/charts/chartGeometry';

interface ChartPlotProps {
  chart: ChartData;
  geometry: ChartGeometry;
}

type PlotArguments = CartesianChartRenderArg<Record<string, number>, string>;

/** The space around the plot into which lines and dots at its edges extend. */
export const PLOT_INSET_PT = 5;

export const WINTER_TINT = { color: 'info', opacity: 0.16 } as const;

const SEASON_TINTS: Partial<Record<Season, { color: TextColor; opacity: number }>> = {
  winter: WINTER_TINT,
  summer: { color: 'text', opacity: 0.04 },
};
/** Over a longer range the seasons have no names, and only winter, which the legend explains, is tinted. */
const MAX_FULLY_TINTED_BAND_COUNT = 6;
const DASH_INTERVALS_PT = [5, 4];
const FILL_OPACITY = 0.28;
const LINE_WIDTH_PT = 1.75;
const DOT_RADIUS_PT = 3.5;
const MARKER_RADIUS_PT = 3;

/** The canvas of a chart. It is memoized so that moving the cursor does not rebuild its paths. */
export const ChartPlot = memo(function ChartPlot({ chart, geometry }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { dayRange, rows, seasonBands, valueTicks } = geometry;
  const seriesList = chart.series.map((series, index) => ({ ...series, keys: getSeriesKeys(index) }));

  function renderFills({ points, xScale, chartBounds }: PlotArguments): ReactElement {
    return (
      <>
        {seasonBands.map(({ season, firstDay, lastDay }) => {
          const tint = SEASON_TINTS[season];
          if (!tint || (season !== 'winter' && seasonBands.length > MAX_FULLY_TINTED_BAND_COUNT)) return null;
          const bounds = { x: xScale(firstDay), width: xScale(lastDay + 1) - xScale(firstDay) };
          const color = colors[tint.color];
          return (
            <Rect key={firstDay} {...bounds} y={0} height={chartBounds.bottom} color={color} opacity={tint.opacity} />
          );
        })}
        {seriesList
          .filter(({ shape, band }) => shape === 'area' || band)
          .map(({ label, color, keys }) => (
            <AreaRange
              key={label}
              lowerPoints={points[keys.lower]}
              upperPoints={points[keys.upper]}
              color={colors[color]}
              opacity={FILL_OPACITY}
            />
          ))}
      </>
    );
  }

  function renderLines({ points, xScale, chartBounds }: PlotArguments): ReactElement {
    // An empty area shares its edge with the area below it, which is therefore drawn later.
    const areas = seriesList
      .filter((series, index) => series.shape === 'area' && rows.some((row) => isSeriesVisible(series, index, row)))
      .reverse();
    const lines = seriesList.filter(({ shape }) => shape !== 'area');
    return (
      <>
        {[...areas, ...lines].map(({ label, color, shape, keys }) =>
          rows.length === 1 ? (
            <Scatter key={label} points={points[keys.value]} color={colors[color]} radius={DOT_RADIUS_PT} />
          ) : (
            <Line
              key={label}
              points={points[keys.value]}
              color={colors[color]}
              strokeWidth={LINE_WIDTH_PT}
              strokeJoin="round"
            >
              {shape === 'dashedLine' && <DashPathEffect intervals={DASH_INTERVALS_PT} />}
            </Line>
          ),
        )}
        {[...new Set(chart.markers?.map(({ day }) => day))].map((day) => (
          <Circle key={day} cx={xScale(day)} cy={chartBounds.top} r={MARKER_RADIUS_PT} color={colors.text} />
        ))}
      </>
    );
  }

  return (
    <CartesianChart
      data={rows}
      xKey="day"
      yKeys={seriesList.flatMap(({ keys }) => Object.values(keys))}
      domain={{ x: [dayRange.firstDay, dayRange.lastDay], y: [0, 1] }}
      padding={PLOT_INSET_PT}
      yAxis={[
        { tickValues: valueTicks.map(({ ratio }) => ratio), lineColor: colors.border, labelOffset: 0, lineWidth: 1 },
      ]}
      renderOutside={renderLines}
    >
      {renderFills}
    </CartesianChart>
  );
});
