import type { Insets, WindowRect } from '../../types/layout';

/** Moves each given edge of rect inwards. The size never becomes negative. */
export function insetRect(rect: WindowRect, insets: Partial<Insets>): WindowRect {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: Math.max(0, rect.width - left - right),
    height: Math.max(0, rect.height - top - bottom),
  };
}

export function intersectRects(first: WindowRect, second: WindowRect): WindowRect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x),
    height: Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y),
  };
}
