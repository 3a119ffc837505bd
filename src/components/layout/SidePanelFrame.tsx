import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import { CONTROLS_MARGIN } from '../../utils/layout/colonyRegions';
import { GradientFill } from '../ui/GradientFill';
import type { SheetFrameProps } from './BottomSheetFrame';
import { Region } from './Region';

const FADE_IN_MS = 160;

export function SidePanelFrame({ onClose, children }: SheetFrameProps): ReactElement {
  const { sheetRect } = useLayout();
  const { radii, shadows, spacing } = useTheme();
  return (
    <Region rect={sheetRect} style={{ padding: CONTROLS_MARGIN }}>
      <Animated.View
        entering={FadeIn.duration(FADE_IN_MS)}
        onAccessibilityEscape={onClose}
        style={{ flex: 1, borderRadius: radii.panel, boxShadow: shadows.panel, overflow: 'hidden' }}
      >
        <GradientFill gradient="sheet" radius={radii.panel} hasBorder />
        <ScrollView contentContainerStyle={{ gap: spacing.medium, padding: spacing.large, paddingTop: spacing.small }}>
          {children}
        </ScrollView>
      </Animated.View>
    </Region>
  );
}
