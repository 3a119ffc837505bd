import type { ReactElement } from 'react';

import { useRunnerStatus } from '../../hooks/useColonyValue';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { Dialog } from '../layout/Dialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface UnsavedColonyDialogProps {
  onRetry: () => void;
  onLeave: () => void;
  onStay: () => void;
}

export function UnsavedColonyDialog({ onRetry, onLeave, onStay }: UnsavedColonyDialogProps): ReactElement {
  const cause = useRunnerStatus((status) => describeSaveError(status.saveError));
  return (
    <Dialog
      title="The colony couldn't be saved"
      onClose={onStay}
      actions={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button label="Leave without saving" variant="danger" onPress={onLeave} />
        </>
      }
    >
      <AppText color="mutedText">{cause} If you leave now, the colony goes back to its last save.</AppText>
    </Dialog>
  );
}
