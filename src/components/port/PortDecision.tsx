import { type ReactElement, useState } from 'react';

import { useColonyRunner, useSuspendSimulation } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import { useLayout } from '../../hooks/useLayout';
import { formatCount } from '../../utils/format/formatCount';
import { closePanel, showCaption } from '../../utils/runner/colonyViewStore';
import { isPortDecisionDue } from '../../utils/simulation/colony/colonyStatus';
import { getFarmPopulation } from '../../utils/simulation/farm/population';
import { IslandPicture } from '../island/IslandPicture';
import { Dialog } from '../layout/Dialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface PortDecisionProps {
  /** False while another view has the player's attention; the decision then waits. */
  canShow: boolean;
  /** True when the player asked for the decision from the Habitat sheet. */
  isRequested: boolean;
  onClose: () => void;
}

const BANNER_HEIGHT = 170;
const BANNER_MIN_CONTENT_HEIGHT = 640;

/** Appears by itself once per visit while the decision is due. Dismissing it decides nothing. */
export function PortDecision({ canShow, isRequested, onClose }: PortDecisionProps): ReactElement | null {
  const runner = useColonyRunner();
  const { contentRect } = useLayout();
  const isDue = useColonyValue(isPortDecisionDue);
  const [isDismissed, setIsDismissed] = useState(false);
  const isVisible = canShow && (isRequested || (isDue && !isDismissed));
  useSuspendSimulation(isVisible);
  if (!isVisible) return null;

  function dismissDialog(): void {
    setIsDismissed(true);
    onClose();
  }

  function openPort(): void {
    const result = runner.dispatch({ type: 'setPortState', portState: 'open' });
    dismissDialog();
    closePanel();
    showCaption(result.isAccepted ? 'The port is open. Tap Map to follow the workers out.' : result.message);
  }

  function keepContained(): void {
    runner.dispatch({ type: 'setPortState', portState: 'decided_contained' });
    dismissDialog();
    showCaption('They stay in the farm. You can open the port later from Habitat.');
  }

  return (
    <Dialog
      title="The farm is full"
      banner={contentRect.height >= BANNER_MIN_CONTENT_HEIGHT && <IslandPicture height={BANNER_HEIGHT} />}
      onClose={dismissDialog}
      actions={
        <>
          <Button label="Open port" onPress={openPort} />
          <Button label="Keep contained" variant="secondary" onPress={keepContained} />
        </>
      }
    >
      <AppText color="mutedText">
        {formatCount(getFarmPopulation(runner.colony.farm))} ants and brood fill every room. Keep them here to grow
        slowly for years, or let the workers out to settle the island. The queen stays in the farm either way.
      </AppText>
      <Notice tone="warning" message="Once open, the port can't be closed again." />
    </Dialog>
  );
}
