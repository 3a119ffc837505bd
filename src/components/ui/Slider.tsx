import NativeSlider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, Platform, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { clamp } from '../../utils/math';
import { DISABLED_OPACITY } from './Touchable';

interface SliderProps {
  /** The accessible name. */
  label: string;
  /** The value as a screen reader speaks it, with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called on every step of a drag. */
  onChange?: (value: number) => void;
  /** Called once when a drag ends. */
  onCommit?: (value: number) => void;
  isDisabled?: boolean;
  /** Replaces the track with a gradient from min to max. */
  trackColors?: readonly [string, string, ...string[]];
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Android insets the native track by 16 dp. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : 2;
const GRADIENT_TRACK_STYLE = {
  position: 'absolute',
  left: TRACK_INSET,
  right: TRACK_INSET,
  height: 6,
  borderRadius: 3,
} as const;

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onCommit,
  isDisabled,
  trackColors,
}: SliderProps): ReactElement {
  const { colors, sizes, isDark } = useTheme();

  // The native slider reports no end of a drag for a screen reader's adjustment, so the wrapper handles those.
  function adjustValue({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (isDisabled) return;
    const adjustedValue = clamp(value + (actionName === 'increment' ? step : -step), min, max);
    onChange?.(adjustedValue);
    onCommit?.(adjustedValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={{ justifyContent: 'center', opacity: isDisabled ? DISABLED_OPACITY : 1 }}
    >
      {trackColors && (
        <LinearGradient colors={trackColors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={GRADIENT_TRACK_STYLE} />
      )}
      <NativeSlider
        aria-hidden
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onCommit}
        minimumTrackTintColor={trackColors ? 'transparent' : colors.accent}
        maximumTrackTintColor={trackColors ? 'transparent' : colors.track}
        thumbTintColor={isDark ? colors.thumb : colors.accent}
        style={{ height: sizes.control }}
      />
    </View>
  );
}
