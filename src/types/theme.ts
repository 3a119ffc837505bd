import 'styled-components/native';

export type TextColor =
  'text' | 'mutedText' | 'accent' | 'onAccent' | 'success' | 'info' | 'danger' | 'accentSecondary';

type SurfaceColor = 'background' | 'inset' | 'border' | 'highlight' | 'track' | 'thumb' | 'scrim' | 'paper' | 'onPaper';

export type TextVariant =
  | 'display'
  | 'title'
  | 'heading'
  | 'scientific'
  | 'body'
  | 'bodyMedium'
  | 'bodyStrong'
  | 'caption'
  | 'captionMedium'
  | 'captionStrong'
  | 'micro'
  | 'overline';

export interface TextStyleToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

/** Top and bottom colors of a vertical gradient. */
export type Gradient = readonly [string, string];

export interface Theme {
  isDark: boolean;
  colors: Record<TextColor | SurfaceColor, string>;
  gradients: Record<'background' | 'panel' | 'sheet' | 'accent' | 'paper', Gradient>;
  /** Values of the boxShadow style. */
  shadows: Record<'panel' | 'thumb' | 'glow', string>;
  radii: Record<'panel' | 'control' | 'button' | 'chip', number>;
  spacing: Record<'tiny' | 'small' | 'medium' | 'large' | 'extraLarge', number>;
  sizes: Record<'control' | 'button', number>;
  textStyles: Record<TextVariant, TextStyleToken>;
}

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation requires an interface.
  export interface DefaultTheme extends Theme {}
}
