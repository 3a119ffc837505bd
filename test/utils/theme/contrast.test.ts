import type { TextColor, Theme } from '../../../src/types/theme';
import { CLASSIC_THEME } from '../../../src/utils/theme/classicTheme';
import { GLASS_THEME } from '../../../src/utils/theme/glassTheme';

const TEXT_COLORS: TextColor[] = ['text', 'mutedText', 'accent', 'success', 'info', 'danger', 'accentSecondary'];

function parseColor(color: string): number[] {
  if (color.startsWith('#')) return [...[1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16)), 1];
  return color.slice('rgba('.length, -1).split(',').map(Number);
}

/** Returns the WCAG relative luminance of layers composited from first (bottom) to last (top). */
function getLuminance(layers: string[]): number {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) => below.map((channel, index) => channel + (above[index] - channel) * above[3]))
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getMinContrast(textColor: string, surfaces: string[][]): number {
  const ratios = surfaces.map((layers) => (getLuminance([textColor]) + 0.05) / (getLuminance(layers) + 0.05));
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

/** Lists every surface that carries text, with and without an inset. Panels float over a black or a white scene. */
function listSurfaces({ gradients, colors }: Theme): string[][] {
  const opaqueSurfaces = [...gradients.background, ...gradients.sheet].map((color) => [color]);
  const panels = ['#000000', '#FFFFFF'].flatMap((sceneColor) => gradients.panel.map((color) => [sceneColor, color]));
  return [...opaqueSurfaces, ...panels].flatMap((layers) => [layers, [...layers, colors.inset]]);
}

describe.each([
  ['Glass', GLASS_THEME],
  ['Classic', CLASSIC_THEME],
])('text contrast in %s', (_look, theme) => {
  it.each(TEXT_COLORS)('is at least 4.5:1 for %s on every surface', (color) => {
    expect(getMinContrast(theme.colors[color], listSurfaces(theme))).toBeGreaterThanOrEqual(4.5);
  });

  it('is at least 4.5:1 on accent fills', () => {
    const surfaces = [...theme.gradients.accent, theme.colors.accent].map((color) => [color]);
    expect(getMinContrast(theme.colors.onAccent, surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  it('is at least 4.5:1 on paper', () => {
    const surfaces = [...theme.gradients.paper, theme.colors.paper].map((color) => [color]);
    expect(getMinContrast(theme.colors.onPaper, surfaces)).toBeGreaterThanOrEqual(4.5);
  });
});
