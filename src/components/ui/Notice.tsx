import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TextColor } from '../../types/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: ReactNode;
  /** Uses the panel fill, which stays legible over the scene. */
  isFloating?: boolean;
}

/** The action wraps onto its own line when it would leave the icon and the message less than this. */
const MESSAGE_MIN_WIDTH = 180;

const TONE_STYLES: Record<NoticeTone, { icon: IconName; color: TextColor }> = {
  info: { icon: 'information-outline', color: 'mutedText' },
  success: { icon: 'check-circle-outline', color: 'success' },
  warning: { icon: 'alert-outline', color: 'accent' },
  danger: { icon: 'alert-circle-outline', color: 'danger' },
};

export function Notice({ message, tone = 'info', icon, action, isFloating = false }: NoticeProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const toneStyle = TONE_STYLES[tone];
  const isMuted = tone === 'info' && !isFloating;
  return (
    <Card variant={isFloating ? 'panel' : 'inset'} padding="medium" role={tone === 'danger' ? 'alert' : undefined}>
      <Row justify="flex-end" wrap>
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: MESSAGE_MIN_WIDTH * fontScale }}>
          <Icon name={icon ?? toneStyle.icon} size={20} color={toneStyle.color} />
          <Column fill>
            <AppText variant="caption" color={isMuted ? 'mutedText' : 'text'} aria-live="polite">
              {message}
            </AppText>
          </Column>
        </Row>
        {action}
      </Row>
    </Card>
  );
}
