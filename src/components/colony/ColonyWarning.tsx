import type { ReactElement } from 'react';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue, useRunnerStatus } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import { openPanel } from '../../utils/runner/colonyViewStore';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { describeFoodWarning } from '../feed/foodText';
import { describeHabitatWarning } from '../habitat/habitatWarningText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Shows the most urgent problem, with the button that leads to its remedy. */
export function ColonyWarning(): ReactElement | null {
  const runner = useColonyRunner();
  const panelId = useColonyView((view) => view.panelId);
  const saveFailureCause = useRunnerStatus(({ saveError }) => (saveError ? describeSaveError(saveError) : null));
  const foodWarning = useColonyValue((colony) => describeFoodWarning(colony.farm));
  const habitatWarning = useColonyValue((colony) => describeHabitatWarning(colony.farm.habitat));

  if (saveFailureCause !== null) {
    const message = `The colony couldn't be saved, but its last save is safe. ${saveFailureCause}`;
    return <Warning message={message} actionLabel="Try again" onAction={() => void runner.save()} />;
  }
  if (panelId !== null) return null;
  if (foodWarning !== null)
    return <Warning message={foodWarning} actionLabel="Feed them" onAction={() => openPanel('feed')} />;
  if (habitatWarning !== null)
    return <Warning message={habitatWarning} actionLabel="Adjust" onAction={() => openPanel('habitat')} />;
  return null;
}

interface WarningProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function Warning({ message, actionLabel, onAction }: WarningProps): ReactElement {
  return (
    <Notice
      isFloating
      tone="danger"
      message={message}
      action={<Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />}
    />
  );
}
