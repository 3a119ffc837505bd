import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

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
}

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
}: SliderProps): ReactElement {
  const { colors, sizes, isDark } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={isDisabled}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={isDark ? colors.thumb : colors.accent}
      style={{ height: sizes.control, opacity: isDisabled ? 0.42 : 1 }}
    />
  );
}
