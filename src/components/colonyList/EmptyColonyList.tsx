import type { ReactElement } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { Emblem } from '../layout/Emblem';
import { StateMessage } from '../ui/StateMessage';

const MAX_EMBLEM_SIZE = 300;
const MIN_EMBLEM_SIZE = 80;
const EMBLEM_WIDTH_RATIO = 0.62;
/** The height of the header, the message and the margins together. */
const RESERVED_HEIGHT = 240;
const FOOTER_HEIGHT = 80;

export function EmptyColonyList(): ReactElement {
  const { contentRect, asideRect, isShort } = useLayout();
  const emblemSize = Math.min(
    MAX_EMBLEM_SIZE,
    contentRect.width * EMBLEM_WIDTH_RATIO,
    contentRect.height - RESERVED_HEIGHT - (isShort ? 0 : FOOTER_HEIGHT),
  );
  // In a folded posture the screen shows the emblem across the hinge.
  const hasEmblem = asideRect === null && emblemSize >= MIN_EMBLEM_SIZE;
  return (
    <StateMessage
      illustration={hasEmblem && <Emblem size={emblemSize} />}
      title="No colonies yet"
      message="Every colony begins with one queen. Release her, and watch her dig her first room."
    />
  );
}
