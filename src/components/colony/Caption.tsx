import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColonyView } from '../../hooks/useColonyView';
import { updateColonyView } from '../../utils/runner/colonyViewStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const BASE_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 50;

/** Shows and announces the view's caption, then clears it. */
export function Caption(): ReactElement | null {
  // Wrapping the caption makes the shallow comparison use its identity, so a repeated text restarts the timeout.
  const { caption } = useColonyView((view) => ({ caption: view.caption }));

  useEffect(() => {
    if (caption === null) return undefined;
    AccessibilityInfo.announceForAccessibility(caption.text);
    const durationMs = BASE_DURATION_MS + caption.text.length * DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => updateColonyView({ caption: null }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [caption]);

  if (caption === null) return null;
  return (
    <Animated.View
      key={caption.text}
      entering={FadeIn}
      pointerEvents="none"
      style={{ alignSelf: 'center', maxWidth: '100%' }}
    >
      <Card padding="medium" style={{ paddingHorizontal: 18 }}>
        <AppText variant="bodyMedium" align="center">
          {caption.text}
        </AppText>
      </Card>
    </Animated.View>
  );
}
