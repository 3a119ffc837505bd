import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Section } from './Section';
import { Row } from './Stack';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
  /** Muted text inside the field's trailing edge, such as a character count. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  suffix,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <Section title={label}>
      <Row gap="small">
        {leading}
        <Frame $borderColor={errorMessage ? colors.danger : validBorderColor}>
          <Input
            aria-label={label}
            accessibilityHint={errorMessage}
            placeholderTextColor={colors.mutedText}
            selectionColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            disableFullscreenUI
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
          {suffix !== undefined && (
            <AppText variant="caption" color="mutedText" isTabular>
              {suffix}
            </AppText>
          )}
        </Frame>
        {trailing}
      </Row>
      {errorMessage !== undefined && (
        <Row gap="small" role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <AppText variant="caption" color="danger">
            {errorMessage}
          </AppText>
        </Row>
      )}
    </Section>
  );
}

const Frame = styled.View<{ $borderColor: string }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.small}px;
  padding: 0 ${({ theme }) => theme.spacing.medium}px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  border-width: 1px;
  border-color: ${({ $borderColor }) => $borderColor};
  background-color: ${({ theme }) => theme.colors.inset};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: 46px;
  padding: 0;
  outline-width: 0;
  outline-style: solid;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${({ theme }) => theme.textStyles.body.fontFamily};
  font-size: 16px;
`;
