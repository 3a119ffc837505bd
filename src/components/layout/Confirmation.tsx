import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The body of a Dialog that asks before an action that loses data. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  return (
    <Column gap="large">
      <AppText color="mutedText">{message}</AppText>
      <Column gap="small">
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </Column>
    </Column>
  );
}
