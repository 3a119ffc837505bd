import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Theme } from '../../types/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'medium', align, justify, wrap, fill, style, ...viewProps }: StackProps): ReactElement {
  const theme = useTheme();
  const stackStyle: ViewStyle = {
    gap: gap === 'none' ? 0 : theme.spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: fill ? 1 : undefined,
  };
  return <View {...viewProps} style={[stackStyle, style]} />;
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
