import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import { useSceneCover } from '../../hooks/useSceneCover';
import { GradientFill } from '../ui/GradientFill';

export interface SheetFrameProps {
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheetFrame({ onClose, children }: SheetFrameProps): ReactElement {
  const { sheetRect } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const { colors, spacing } = useTheme();
  const [contentHeight, setContentHeight] = useState(0);
  useSceneCover(Math.min(contentHeight, sheetRect.height));
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      enablePanDownToClose
      // A content pan would take horizontal drags away from sliders.
      enableContentPanningGesture={false}
      maxDynamicContentSize={sheetRect.height}
      backgroundComponent={SheetBackground}
      handleStyle={{ paddingTop: spacing.small, paddingBottom: spacing.tiny }}
      handleIndicatorStyle={{ width: 38, backgroundColor: colors.highlight }}
      onClose={onClose}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
        onContentSizeChange={(_width: number, height: number) => setContentHeight(height)}
        contentContainerStyle={{ gap: spacing.medium, paddingHorizontal: 20, paddingBottom: bottom + spacing.large }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { radii } = useTheme();
  // The rounded lower corners extend below the window's edge.
  return (
    <View pointerEvents="none" style={[style, { bottom: -radii.panel }]}>
      <GradientFill gradient="sheet" radius={radii.panel} hasBorder />
    </View>
  );
}
