import type { ReactElement } from 'react';

import { useColonyView } from '../../hooks/useColonyView';
import type { Layout } from '../../types/layout';
import { showCaption, updateColonyView } from '../../utils/runner/colonyViewStore';
import { IconButton } from '../ui/IconButton';

const MIN_HEADER_WIDTH = 500;

/** Returns true when the toggle fits in the header. Otherwise it floats on the scene. */
export function hasRoomInHeader(layout: Layout): boolean {
  return layout.controlsRect.width >= MIN_HEADER_WIDTH;
}

export function ScentToggle(): ReactElement {
  const isScentVisible = useColonyView((view) => view.isScentVisible);

  function toggleScent(): void {
    updateColonyView({ isScentVisible: !isScentVisible });
    if (!isScentVisible) showCaption('Scent trails glow where foragers have passed, then fade.');
  }

  return <IconButton icon="scent" label="Scent trails" isOn={isScentVisible} onPress={toggleScent} />;
}
