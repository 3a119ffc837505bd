import type { ReactElement } from 'react';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useRunnerStatus } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import { stopFollowing } from '../../utils/runner/colonyViewStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';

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
    return <StoppableNotice icon="video-outline" message="Following her" onStop={stopFollowing} />;
  return null;
}

interface StoppableNoticeProps {
  icon: IconName;
  message: string;
  onStop: () => void;
}

function StoppableNotice({ icon, message, onStop }: StoppableNoticeProps): ReactElement {
  return (
    <Card padding="none" style={{ alignSelf: 'center', maxWidth: '100%', paddingLeft: 14 }}>
      <Row gap="none">
        <Icon name={icon} size={18} color="mutedText" />
        <AppText variant="caption" aria-live="polite" style={{ marginLeft: 8 }}>
          {message}
        </AppText>
        <Button label="Stop" variant="plain" isCompact onPress={onStop} />
      </Row>
    </Card>
  );
}
