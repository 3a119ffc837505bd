import type { ReactElement } from 'react';

import type { ExperimentDesign, ExperimentProgress } from '../../types/experiment';
import { countSimulatedDays } from '../../utils/experiments/experimentDesign';
import { GROUP_STYLES } from '../../utils/experiments/experimentGroups';
import { formatEstimatedTime, formatExperimentScale } from '../../utils/experiments/experimentText';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
import { ConditionComparison } from './ConditionComparison';

interface ExperimentProgressViewProps {
  design: ExperimentDesign;
  progress: ExperimentProgress;
  msPerDay: number | null;
  onCancel: () => void;
}

interface ReplicateRowProps {
  index: number;
  durationDays: number;
  progress: ExperimentProgress;
}

function ReplicateRow({ index, durationDays, progress }: ReplicateRowProps): ReactElement {
  const title = `Replicate ${index + 1}`;
  if (index < progress.replicateIndex) {
    return <ListRow title={title} subtitle="Finished" trailing={<Icon name="check-circle" color="success" />} />;
  }
  if (index > progress.replicateIndex) {
    return <ListRow title={title} subtitle="Waiting" trailing={<Icon name="circle-outline" color="mutedText" />} />;
  }
  const { name, color } = GROUP_STYLES[progress.group];
  const subtitle = `${name}, day ${progress.day + 1} of ${durationDays}`;
  return <ListRow title={title} subtitle={subtitle} trailing={<Icon name="progress-clock" color={color} />} />;
}

export function ExperimentProgressView({
  design,
  progress,
  msPerDay,
  onCancel,
}: ExperimentProgressViewProps): ReactElement {
  const remainingMs = msPerDay === null ? null : msPerDay * countSimulatedDays(design) * (1 - progress.ratio);
  const summary = (
    <Card>
      <AppText variant="overline" color="mutedText">
        {formatExperimentScale(design)}
      </AppText>
      <Row justify="space-between" wrap>
        <AppText variant="display" isTabular>
          {Math.round(progress.ratio * 100)}%
        </AppText>
        {remainingMs !== null && (
          <AppText variant="caption" color="mutedText">
            Done in {formatEstimatedTime(remainingMs)}
          </AppText>
        )}
      </Row>
      <ProgressBar label="Experiment progress" progress={progress.ratio} />
      <ConditionComparison design={design} />
    </Card>
  );
  const replicates = (
    <>
      <ListCard>
        {Array.from({ length: design.replicateCount }, (_value, index) => (
          <ReplicateRow key={index} index={index} durationDays={design.durationDays} progress={progress} />
        ))}
      </ListCard>
      <Notice message="Your colony waits until this is done. If you leave the app, the experiment waits too." />
    </>
  );
  return (
    <Screen
      title="Experiment running"
      onBack={onCancel}
      primaryAction={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <Columns first={summary} second={replicates} />
    </Screen>
  );
}
