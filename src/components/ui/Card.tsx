import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ThemeProvider, useTheme } from 'styled-components/native';

import type { Theme } from '../../types/theme';
import { CLASSIC_THEME } from '../../utils/theme/classicTheme';
import { GradientFill } from './GradientFill';

interface CardProps extends ViewProps {
  /** panel is raised, inset is a well inside a panel, and paper is a light page in every look. */
  variant?: 'panel' | 'inset' | 'paper';
  padding?: keyof Theme['spacing'] | 'none';
  gap?: keyof Theme['spacing'] | 'none';
}

export function Card({
  variant = 'panel',
  padding = variant === 'inset' ? 'medium' : 'large',
  gap = 'medium',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors, radii, shadows, spacing } = useTheme();
  const spacingStyle = {
    padding: padding === 'none' ? undefined : spacing[padding],
    gap: gap === 'none' ? 0 : spacing[gap],
  };
  const variantStyles = {
    panel: { borderRadius: radii.panel, boxShadow: shadows.panel },
    inset: { borderRadius: radii.control, backgroundColor: colors.inset },
    paper: { borderRadius: radii.panel, boxShadow: shadows.panel, backgroundColor: colors.paper },
  };
  return (
    <View {...viewProps} style={[spacingStyle, variantStyles[variant], style]}>
      {variant === 'panel' && <GradientFill gradient="panel" radius={radii.panel} hasBorder />}
      {variant === 'paper' ? <ThemeProvider theme={CLASSIC_THEME}>{children}</ThemeProvider> : children}
    </View>
  );
}
