import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BRUSH_TIP, LENS_GLASS } from '../utils/rendering/ant/lensGeometry';

const DURATION_MS = 1700;
/** The start, the brush's arrival, the top of the lift, the start of the descent, the landing and the end. */
const KEYFRAMES = [0, 0.25, 0.4, 0.62, 0.78, 1];
const BRUSH_REACH = [0, 1, 1, 1, 1, 0];
const ANT_SCALE = [1, 1, 1.12, 1.12, 1, 1];
const ANT_ROTATION_DEGREES = [0, 0, -7, 5, 0, 0];
const SOIL_DISPLACEMENT = [0, 0, 0, 1, 1, 1];

type BrushAnimation = Record<'brushStyle' | 'antStyle' | 'soilStyle', AnimatedStyle<ViewStyle>>;

/** When isInDish turns true, the brush reaches the ant and lifts her while the soil slides out of the lens. */
export function useBrushAnimation(isInDish: boolean, stageScale: number): BrushAnimation {
  const progress = useSharedValue(isInDish ? 1 : 0);
  const reachX = (LENS_GLASS.x - BRUSH_TIP.x) * stageScale;
  const reachY = (LENS_GLASS.y - BRUSH_TIP.y) * stageScale;
  const lensDiameter = 2 * LENS_GLASS.radius * stageScale;

  useEffect(() => {
    // withTiming jumps to its target when the system asks for reduced motion.
    if (isInDish) progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.inOut(Easing.sin) }));
  }, [isInDish, progress]);

  const brushStyle = useAnimatedStyle(() => {
    const reach = interpolate(progress.get(), KEYFRAMES, BRUSH_REACH);
    return { transform: [{ translateX: reach * reachX }, { translateY: reach * reachY }] };
  });
  const antStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), KEYFRAMES, ANT_SCALE) },
      { rotate: `${interpolate(progress.get(), KEYFRAMES, ANT_ROTATION_DEGREES)}deg` },
    ],
  }));
  const soilStyle = useAnimatedStyle(() => {
    const displacement = interpolate(progress.get(), KEYFRAMES, SOIL_DISPLACEMENT);
    return { opacity: 1 - displacement, transform: [{ translateY: -displacement * lensDiameter }] };
  });

  return { brushStyle, antStyle, soilStyle };
}
