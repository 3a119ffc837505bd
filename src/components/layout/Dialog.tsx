import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { useFormLayout } from '../../hooks/useFormLayout';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Region } from './Region';

interface DialogProps {
  title: string;
  /** Called by the Close button, a tap outside and Android's Back button. */
  onClose: () => void;
  /** A full-width picture above the title. */
  banner?: ReactNode;
  /** Buttons that stay visible while the body scrolls. */
  actions?: ReactNode;
  children?: ReactNode;
}

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A modal that is visible while it is mounted. */
export function Dialog({ title, onClose, banner, actions, children }: DialogProps): ReactElement {
  const { contentRect, isShort } = useFormLayout();
  const { colors, radii } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Region rect={contentRect}>
        <Centered behavior="padding" keyboardVerticalOffset={contentRect.y} pointerEvents="box-none">
          <Surface style={{ maxWidth: isShort ? 540 : 420 }} onAccessibilityEscape={onClose}>
            <GradientFill gradient="sheet" radius={radii.panel} hasBorder />
            <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
              {banner}
              <Body>
                <Row justify="space-between" style={{ marginRight: -10, marginBottom: -6 }}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
                </Row>
                {children}
              </Body>
            </ScrollView>
            {actions && <Actions gap="small">{actions}</Actions>}
          </Surface>
        </Centered>
      </Region>
    </Modal>
  );
}

const Centered = styled(KeyboardAvoidingView)`
  flex: 1;
  align-items: center;
  justify-content: center;
  margin: ${({ theme }) => theme.spacing.medium}px;
`;

const Surface = styled.View`
  width: 100%;
  flex-shrink: 1;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.panel}px;
`;

const Body = styled(Column)`
  padding: 12px 20px 16px;
`;

const Actions = styled(Column)`
  padding: 0 20px 20px;
`;
