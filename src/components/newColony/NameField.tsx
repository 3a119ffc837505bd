import type { ComponentProps, ReactElement } from 'react';

import { getNameLength, MAX_NAME_LENGTH } from '../../utils/validation/colonyForm';
import { TextField } from '../ui/TextField';

type NameFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { value: string };

export function NameField(fieldProps: NameFieldProps): ReactElement {
  return (
    <TextField
      label="Name"
      placeholder="Name your colony"
      suffix={`${getNameLength(fieldProps.value)}/${MAX_NAME_LENGTH}`}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
