import type { ReactElement } from 'react';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useRunnerStatus } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import { stopFollowing } from '../../utils/runner/colonyViewStore';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

/** Names what the clock or the camera is doing by itself, and offers to stop it. */
export function ActivityNotice(): ReactElement | null {
  const runner = useColonyRunner();
  const isSeekingMoment = useRunnerStatus((status) => status.isSeekingMoment);
  const isFollowingFood = useColonyView((view) => view.followedFoodItemId !== null);
  const isFollowingWithoutCard = useColonyView((view) => view.followedAntId !== null && view.selectedAntId === null);

  if (isSeekingMoment) {
    return (
      <StoppableNotice icon="skip-next" message="Hurrying to the next moment…" onStop={() => runner.setSpeed(1)} />
    );
  }
  if (isFollowingFood)
    return <StoppableNotice icon="video-outline" message="Following the food home" onStop={stopFollowing} />;
  if (isFollowingWithoutCard)
    return <StoppableNotice icon="video-outline" message="Ant cam is following her" onStop={stopFollowing} />;
  return null;
}

interface StoppableNoticeProps {
  icon: IconName;
  message: string;
  onStop: () => void;
}

function StoppableNotice({ icon, message, onStop }: StoppableNoticeProps): ReactElement {
  return (
    <Notice
      isFloating
      icon={icon}
      message={message}
      action={<Button label="Stop" variant="secondary" isCompact onPress={onStop} />}
    />
  );
}
