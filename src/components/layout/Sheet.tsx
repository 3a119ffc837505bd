import type { ReactElement, ReactNode } from 'react';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { BottomSheetFrame } from './BottomSheetFrame';
import { SidePanelFrame } from './SidePanelFrame';

interface SheetProps {
  title: string;
  /** A status chip beside the title. */
  accessory?: ReactNode;
  /** Called by the Close button, a downward drag and Android's Back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A scrolling panel that is visible while it is mounted: a bottom sheet on an upright phone, a side panel elsewhere.
 * The parent must cover the window. The children remount when the frame changes, so their state belongs in the caller.
 */
export function Sheet({ title, accessory, onClose, children }: SheetProps): ReactElement {
  const { kind } = useLayout();
  useBackHandler(onClose);
  const Frame = kind === 'phonePortrait' ? BottomSheetFrame : SidePanelFrame;
  return (
    <Frame onClose={onClose}>
      <Row gap="none" align="flex-start" style={{ marginRight: -10, marginBottom: -6 }}>
        <Row gap="small" justify="space-between" wrap fill style={{ paddingVertical: 8 }}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {accessory}
        </Row>
        <IconButton icon="close" label={`Close ${title}`} variant="plain" onPress={onClose} />
      </Row>
      {children}
    </Frame>
  );
}
