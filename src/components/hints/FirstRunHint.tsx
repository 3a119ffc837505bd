import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useServices } from '../../hooks/useServices';
import { colonyViewStore } from '../../utils/runner/colonyViewStore';
import { settingsStore, updateSettings } from '../../utils/settings/settingsStore';
import { isLodgeVisible } from '../colony/lodgeVisibility';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { type Hint, selectHint } from './hints';

interface FirstRunHintProps {
  /** False on the visit in which the queen was released. */
  isResumedColony: boolean;
}

/** The time before the first hint, and between two hints. */
const CHECK_INTERVAL_MS = 8000;
const DISPLAY_DURATION_MS = 14_000;

/** Shows each hint once, when it is useful and nothing else is open. */
export function FirstRunHint({ isResumedColony }: FirstRunHintProps): ReactElement | null {
  const { colony } = useColonyRunner();
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const [hint, setHint] = useState<Hint | null>(null);
  const hasReturned = useRef(isResumedColony);

  const showNextHint = useEffectEvent(() => {
    const view = colonyViewStore.getState();
    const { shownHintIds } = settingsStore.getState();
    const isViewIdle =
      view.panelId === null && view.selectedAntId === null && view.lensAntId === null && view.caption === null;
    if (!isViewIdle || view.sceneId !== 'farm' || !appState.isActive()) return;
    const context = {
      broodCount: colony.farm.brood.length,
      workerCount: colony.farm.workers.length,
      isAtNormalSpeed: colony.speed === 1,
      isLodgeVisible: isLodgeVisible(view),
      hasReturned: hasReturned.current,
    };
    const nextHint = selectHint(context, shownHintIds);
    if (nextHint === undefined) return;
    setHint(nextHint);
    updateSettings({ shownHintIds: [...shownHintIds, nextHint.id] });
    AccessibilityInfo.announceForAccessibility(nextHint.message);
  });

  useEffect(
    () =>
      appState.subscribe(() => {
        hasReturned.current = true;
      }),
    [appState],
  );

  useEffect(() => {
    if (hint !== null) {
      const timeoutId = setTimeout(() => setHint(null), DISPLAY_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
    if (!isFocused) return undefined;
    const intervalId = setInterval(() => showNextHint(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hint, isFocused]);

  if (hint === null) return null;
  return (
    <Animated.View entering={FadeIn}>
      <Notice
        isFloating
        icon={hint.icon}
        message={hint.message}
        action={<Button label="Got it" variant="plain" isCompact onPress={() => setHint(null)} />}
      />
    </Animated.View>
  );
}
