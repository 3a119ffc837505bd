import type { ReactElement } from 'react';

import { useColonyView } from '../../hooks/useColonyView';
import { closePanel } from '../../utils/runner/colonyViewStore';
import { CinematicPanel } from '../cinematic/CinematicPanel';
import { FeedSheet } from '../feed/FeedSheet';
import { HabitatSheet } from '../habitat/HabitatSheet';
import { RadioPanel } from '../radio/RadioPanel';

interface ColonySheetsProps {
  onShowPortDecision: () => void;
}

export function ColonySheets({ onShowPortDecision }: ColonySheetsProps): ReactElement | null {
  const panelId = useColonyView((view) => view.panelId);
  switch (panelId) {
    case 'habitat':
      return <HabitatSheet onClose={closePanel} onShowPortDecision={onShowPortDecision} />;
    case 'feed':
      return <FeedSheet onClose={closePanel} />;
    case 'radio':
      return <RadioPanel onClose={closePanel} />;
    case 'cinematic':
      return <CinematicPanel onClose={closePanel} />;
    default:
      return null;
  }
}
