import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Pass false when a disabled control's text must stay legible because it gives the reason. */
  isDimmedWhenDisabled?: boolean;
  children?: ReactNode;
}

export const DISABLED_OPACITY = 0.42;

const PRESSED_STYLE: ViewStyle = { opacity: 0.72, transform: [{ scale: 0.98 }] };
const DISABLED_STYLE: ViewStyle = { opacity: DISABLED_OPACITY };

/** The base of every control: a button that dims and shrinks while pressed. */
export function Touchable({
  style,
  disabled,
  isDimmedWhenDisabled = true,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && isDimmedWhenDisabled && DISABLED_STYLE]}
    />
  );
}
