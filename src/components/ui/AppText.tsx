import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { TextColor, TextVariant } from '../../types/theme';

export const MAX_FONT_SCALE = 2;
/** The limit for text in controls of fixed size, such as the bottom bar. */
export const COMPACT_MAX_FONT_SCALE = 1.25;

/** Large variants grow less, as in the platforms' own type scales, so that a long word still fits a line. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for figures that change while they are on screen. */
  isTabular?: boolean;
}

/** Joins each temperature to its unit with a no-break space. */
function joinTemperatureUnits(text: string): string {
  return text.replace(/ °C/g, '\u00A0°C');
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const variantStyle: TextStyle = {
    ...theme.textStyles[variant],
    color: theme.colors[color],
    textAlign: align,
    textTransform: variant === 'overline' ? 'uppercase' : 'none',
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    flexShrink: 1,
  };
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[variantStyle, style]}
    >
      {typeof children === 'string' ? joinTemperatureUnits(children) : children}
    </Text>
  );
}
