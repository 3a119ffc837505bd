import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Consumes Android's Back button while isEnabled and the enclosing screen is focused.
 * The handler that was enabled last takes precedence, so the topmost overlay closes first.
 */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const navigation = useContext(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
