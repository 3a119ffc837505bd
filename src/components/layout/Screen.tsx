import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useFormLayout } from '../../hooks/useFormLayout';
import { AppText, COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Backdrop } from './Backdrop';
import { Emblem } from './Emblem';
import { Region } from './Region';

interface ScreenProps {
  title: string;
  /** Shows a Back button. Without it the title is set large, as on a root screen. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** The screen's main button. It follows the footer, or moves into the header where height is scarce. */
  primaryAction?: ReactNode;
  /** Fills the other side of the hinge in a folded posture. The default is the app's emblem. */
  aside?: ReactNode;
  /** Pass false when the children scroll by themselves; they then supply their own margins. */
  isScrollable?: boolean;
  children: ReactNode;
}

const MAX_CONTENT_WIDTH = 1040;
const MAX_FOOTER_WIDTH = 440;
const EMBLEM_SIZE_RATIO = 0.62;

export function Screen({
  title,
  onBack,
  headerActions,
  footer,
  primaryAction,
  aside,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { contentRect, asideRect, isShort } = useFormLayout();
  const { spacing } = useTheme();
  const footerAction = !isShort && primaryAction;
  const scrollContentStyle = { flexGrow: 1, gap: spacing.large, padding: spacing.large, paddingTop: spacing.tiny };
  return (
    <Backdrop>
      {asideRect && (
        <AsideRegion rect={asideRect}>
          {aside ?? <Emblem size={Math.min(asideRect.width, asideRect.height) * EMBLEM_SIZE_RATIO} />}
        </AsideRegion>
      )}
      <Region rect={contentRect}>
        <Content behavior="padding" keyboardVerticalOffset={contentRect.y}>
          <Header>
            {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
            <Column fill>
              <AppText
                role="heading"
                variant={onBack ? 'title' : 'display'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
            </Column>
            {headerActions}
            {isShort && primaryAction}
          </Header>
          {isScrollable ? (
            <ScrollView contentContainerStyle={scrollContentStyle} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <Column gap="none" fill>
              {children}
            </Column>
          )}
          {(footer || footerAction) && (
            <Footer gap="small">
              {footer}
              {footerAction}
            </Footer>
          )}
        </Content>
      </Region>
    </Backdrop>
  );
}

const AsideRegion = styled(Region)`
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.large}px;
`;

const Content = styled(KeyboardAvoidingView)`
  flex: 1;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
`;

const Header = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.medium}px ${theme.spacing.large}px ${theme.spacing.small}px`};
`;

const Footer = styled(Column)`
  width: 100%;
  max-width: ${MAX_FOOTER_WIDTH}px;
  align-self: center;
  padding: ${({ theme }) => `${theme.spacing.small}px ${theme.spacing.large}px ${theme.spacing.medium}px`};
`;
