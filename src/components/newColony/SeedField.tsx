import type { ReactElement, Ref } from 'react';
import { Platform, type TextInput } from 'react-native';
import styled from 'styled-components/native';

import { createRandomSeed, type FieldResult } from '../../utils/validation/colonyForm';
import { IslandPreview } from '../island/IslandPreview';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface SeedFieldProps {
  ref: Ref<TextInput>;
  text: string;
  result: FieldResult;
  onChangeText: (text: string) => void;
}

const PREVIEW_SIZE = 48;
/** The iOS numeric keypad has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function SeedField({ ref, text, result, onChangeText }: SeedFieldProps): ReactElement {
  return (
    <TextField
      ref={ref}
      label="Island seed"
      value={text}
      errorMessage={result.errorMessage}
      keyboardType={KEYBOARD_TYPE}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChangeText}
      leading={
        <PreviewFrame>
          <IslandPreview seed={result.value ?? null} width={PREVIEW_SIZE} height={PREVIEW_SIZE} />
        </PreviewFrame>
      }
      trailing={
        <IconButton icon="dice-5-outline" label="Roll a new seed" onPress={() => onChangeText(createRandomSeed())} />
      }
    />
  );
}

const PreviewFrame = styled.View`
  width: ${PREVIEW_SIZE}px;
  height: ${PREVIEW_SIZE}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;
