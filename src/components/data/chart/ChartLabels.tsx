import type { ReactElement, ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import styled from 'styled-components/native';

import type { AxisTick, ChartGeometry } from '../../../types/chart';
import { getDayRatio } from '../../../utils/charts/axisTicks';
import { formatSeason } from '../../../utils/format/formatDate';
import { AppText, COMPACT_MAX_FONT_SCALE } from '../../ui/AppText';
import { PLOT_INSET_PT } from './ChartPlot';

const LABEL_HEIGHT_PT = 20;
const LABEL_WIDTH_PT = 80;
/** A narrower band has no room for its season's name. */
const MIN_NAMED_BAND_RATIO = 0.17;

export function formatPercentage(ratio: number): DimensionValue {
  return `${ratio * 100}%`;
}

export function AxisText({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText
      variant="micro"
      color="mutedText"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

interface ValueLabelsProps {
  ticks: AxisTick[];
  side: 'left' | 'right';
}

/** The ticks are evenly spaced. The column is as wide as its widest label. */
export function ValueLabels({ ticks, side }: ValueLabelsProps): ReactElement {
  return (
    <ValueColumn aria-hidden style={{ alignItems: side === 'left' ? 'flex-end' : 'flex-start' }}>
      {ticks.map(({ label }) => (
        <LabelBox key={label}>
          <AxisText>{label}</AxisText>
        </LabelBox>
      ))}
    </ValueColumn>
  );
}

/** Centers each label on its position along the day axis. */
export function DayLabels({ ticks }: { ticks: AxisTick[] }): ReactElement {
  return (
    <LabelBox aria-hidden>
      {ticks.map(({ ratio, label }) => (
        <CenteredLabelBox key={ratio} style={{ left: formatPercentage(ratio) }}>
          <AxisText>{label}</AxisText>
        </CenteredLabelBox>
      ))}
    </LabelBox>
  );
}

export function SeasonLabels({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const ticks = geometry.seasonBands.flatMap(({ season, firstDay, lastDay }) => {
    const [startRatio, endRatio] = [firstDay, lastDay].map((day) => getDayRatio(day, geometry.dayRange));
    const isWideEnough = endRatio - startRatio >= MIN_NAMED_BAND_RATIO;
    return isWideEnough ? [{ ratio: (startRatio + endRatio) / 2, label: formatSeason(season) }] : [];
  });
  return <DayLabels ticks={ticks} />;
}

const ValueColumn = styled.View`
  flex-direction: column-reverse;
  justify-content: space-between;
  margin: ${PLOT_INSET_PT - LABEL_HEIGHT_PT / 2}px 2px;
`;

const LabelBox = styled.View`
  height: ${LABEL_HEIGHT_PT}px;
  justify-content: center;
`;

const CenteredLabelBox = styled(LabelBox)`
  position: absolute;
  width: ${LABEL_WIDTH_PT}px;
  margin-left: ${-LABEL_WIDTH_PT / 2}px;
  align-items: center;
`;
