import type { ReactElement } from 'react';

import { useColonyView } from '../../hooks/useColonyView';
import type { Layout } from '../../types/layout';
import { showCaption, updateColonyView } from '../../utils/runner/colonyViewStore';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

const LABEL = 'Scent trails';
const MIN_HEADER_WIDTH = 500;

/** Returns true when the toggle fits in the header. */
export function hasRoomInHeader(layout: Layout): boolean {
  return layout.controlsRect.width >= MIN_HEADER_WIDTH;
}

function setScentVisible(isScentVisible: boolean): void {
  updateColonyView({ isScentVisible });
  if (isScentVisible) showCaption('Scent trails glow where foragers have passed, then fade.');
}

export function ScentToggle(): ReactElement {
  const isOn = useColonyView((view) => view.isScentVisible);
  return <IconButton icon="scent" label={LABEL} isOn={isOn} onPress={() => setScentVisible(!isOn)} />;
}

export function ScentToggleRow(): ReactElement {
  const isOn = useColonyView((view) => view.isScentVisible);
  return (
    <ListRow
      icon="scent"
      title={LABEL}
      subtitle="See what the foragers follow"
      trailing={<Toggle label={LABEL} isOn={isOn} onChange={setScentVisible} />}
    />
  );
}
