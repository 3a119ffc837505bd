import type { TextStyleToken, Theme } from '../../types/theme';
import type { FONT_ASSETS } from './fonts';

function createTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyleToken {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

/** The tokens that are equal in every look. */
export const SHARED_TOKENS: Pick<Theme, 'spacing' | 'sizes' | 'textStyles'> = {
  spacing: { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24 },
  sizes: { control: 44, button: 52 },
  textStyles: {
    display: createTextStyle('Fraunces_600SemiBold', 32, 40),
    title: createTextStyle('Fraunces_600SemiBold', 22, 28),
    heading: createTextStyle('Fraunces_600SemiBold', 17, 22),
    scientific: createTextStyle('Fraunces_400Regular_Italic', 15, 22),
    body: createTextStyle('Inter_400Regular', 15, 21),
    bodyMedium: createTextStyle('Inter_500Medium', 15, 21),
    bodyStrong: createTextStyle('Inter_600SemiBold', 15, 21),
    caption: createTextStyle('Inter_400Regular', 13, 18),
    captionMedium: createTextStyle('Inter_500Medium', 13, 18),
    captionStrong: createTextStyle('Inter_600SemiBold', 13, 18),
    micro: createTextStyle('Inter_500Medium', 11, 14),
    overline: createTextStyle('Inter_600SemiBold', 11, 14, 0.9),
  },
};
