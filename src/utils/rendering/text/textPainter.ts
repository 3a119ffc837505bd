import type { SkCanvas, SkPaint, SkTypeface } from '@shopify/react-native-skia';

import type { Graphics } from '../../../types/graphics';

export interface TextPainter {
  /** Returns the advance width of text, in canvas units. */
  measureText(text: string): number;
  /** align is the fraction of the width that lies left of x: 0 (left), 0.5 (center) or 1 (right). */
  drawText(canvas: SkCanvas, text: string, x: number, baselineY: number, paint: SkPaint, align?: number): void;
  dispose(): void;
}

const MAX_CACHED_WIDTH_COUNT = 500;

export function createTextPainter({ Skia }: Graphics, typeface: SkTypeface, size: number): TextPainter {
  const font = Skia.Font(typeface, size);
  // setSubpixel is not called: its native binding reads a number and throws on the boolean that its type requires.
  font.setLinearMetrics(true);
  const widths = new Map<string, number>();

  function measureText(text: string): number {
    const cachedWidth = widths.get(text);
    if (cachedWidth !== undefined) return cachedWidth;
    if (widths.size >= MAX_CACHED_WIDTH_COUNT) widths.clear();
    // SkFont.measureText is not implemented in CanvasKit.
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyphWidth) => sum + glyphWidth, 0);
    widths.set(text, width);
    return width;
  }

  return {
    measureText,
    drawText: (canvas, text, x, baselineY, paint, align = 0) =>
      canvas.drawText(text, x - measureText(text) * align, baselineY, paint, font),
    dispose: () => font.dispose(),
  };
}
