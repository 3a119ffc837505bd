import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Layout } from '../types/layout';
import { useLayout } from './useLayout';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** Returns the layout, with the content moved above a tabletop hinge while the keyboard fills the lower half. */
export function useFormLayout(): Layout {
  const layout = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (layout.kind !== 'tabletop' || !isKeyboardVisible) return layout;
  return { ...layout, contentRect: layout.safeSceneRect, asideRect: null };
}
