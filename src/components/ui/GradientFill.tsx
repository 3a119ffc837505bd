import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Theme } from '../../types/theme';

interface GradientFillProps {
  gradient: keyof Theme['gradients'];
  radius?: number;
  /** Adds a hairline border with a lit top edge. */
  hasBorder?: boolean;
}

/** Paints the background of its parent. Render it as the first child. */
export function GradientFill({ gradient, radius = 0, hasBorder = false }: GradientFillProps): ReactElement {
  const { gradients, colors } = useTheme();
  const borderStyle = { borderWidth: 1, borderColor: colors.border, borderTopColor: colors.highlight };
  return (
    <LinearGradient
      colors={gradients[gradient]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, pointerEvents: 'none' }, hasBorder && borderStyle]}
    />
  );
}
