import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

import type { ChartData, ChartGeometry } from '../../../types/chart';
import { findNearestDayIndex } from '../../../utils/charts/chartGeometry';
import { describeChartDay } from '../../../utils/charts/chartText';
import { clamp, lerp } from '../../../utils/math';
import { Column, Row } from '../../ui/Stack';
import { ChartCursor } from './ChartCursor';
import { AxisText, DayLabels, SeasonLabels, ValueLabels } from './ChartLabels';
import { ChartPlot, PLOT_INSET_PT } from './ChartPlot';

interface ChartFrameProps {
  chart: ChartData;
  geometry: ChartGeometry;
  heightPt: number;
  /** The chart's accessible name. */
  summary: string;
  /** The day under the cursor; null hides the cursor. */
  selectedIndex: number | null;
  onSelectIndex: (index: number) => void;
}

/** A drag that first moves this far sideways scrubs; one that first moves this far up or down scrolls the list. */
const DRAG_THRESHOLD_PT = 8;
const ACCESSIBILITY_STEP_COUNT = 30;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The plot with its axes, and the gestures and screen-reader actions that select a day. */
export function ChartFrame({
  chart,
  geometry,
  heightPt,
  summary,
  selectedIndex,
  onSelectIndex,
}: ChartFrameProps): ReactElement {
  const [widthPt, setWidthPt] = useState(0);
  const lastIndex = chart.days.length - 1;
  const shownIndex = selectedIndex ?? lastIndex;

  function selectDayAt({ x }: { x: number }): void {
    const ratio = (x - PLOT_INSET_PT) / (widthPt - 2 * PLOT_INSET_PT);
    onSelectIndex(findNearestDayIndex(chart.days, lerp(geometry.dayRange.firstDay, geometry.dayRange.lastDay, ratio)));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = Math.ceil(chart.days.length / ACCESSIBILITY_STEP_COUNT);
    onSelectIndex(clamp(shownIndex + (nativeEvent.actionName === 'increment' ? step : -step), 0, lastIndex));
  }

  const scrubGesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
      .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
      .onUpdate(selectDayAt),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD_PT).onStart(selectDayAt),
  );

  return (
    <Frame gap="small">
      <Row justify="space-between" aria-hidden>
        <AxisText>{chart.axis.title}</AxisText>
        {geometry.secondaryTicks && <AxisText>{chart.secondaryAxis?.title}</AxisText>}
      </Row>
      <Row gap="none" align="stretch">
        <ValueLabels ticks={geometry.valueTicks} side="left" />
        <GestureDetector gesture={scrubGesture} touchAction="pan-y">
          <View
            accessible
            // On iOS, role="slider" does not set the adjustable trait.
            accessibilityRole="adjustable"
            aria-label={summary}
            aria-valuetext={describeChartDay(chart, shownIndex)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
            collapsable={false}
            style={{ flex: 1, height: heightPt }}
          >
            <Layers style={StyleSheet.absoluteFill}>
              <ChartPlot chart={chart} geometry={geometry} />
              <PlotOverlay>
                <SeasonLabels geometry={geometry} />
                {selectedIndex !== null && <ChartCursor chart={chart} geometry={geometry} index={selectedIndex} />}
                <BelowPlot>
                  <DayLabels ticks={geometry.dayTicks} />
                </BelowPlot>
              </PlotOverlay>
            </Layers>
          </View>
        </GestureDetector>
        {geometry.secondaryTicks && <ValueLabels ticks={geometry.secondaryTicks} side="right" />}
      </Row>
    </Frame>
  );
}

const Frame = styled(Column)`
  padding-bottom: 16px;
`;

const Layers = styled.View`
  pointer-events: none;
`;

const PlotOverlay = styled.View`
  position: absolute;
  top: ${PLOT_INSET_PT}px;
  right: ${PLOT_INSET_PT}px;
  bottom: ${PLOT_INSET_PT}px;
  left: ${PLOT_INSET_PT}px;
`;

const BelowPlot = styled.View`
  position: absolute;
  top: 100%;
  width: 100%;
  padding-top: 4px;
`;
