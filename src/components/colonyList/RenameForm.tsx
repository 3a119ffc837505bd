import { type ReactElement, useState } from 'react';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import type { ColonySummary } from '../../types/saveStore';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { validateName } from '../../utils/validation/colonyForm';
import { NameField } from '../newColony/NameField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

interface RenameFormProps {
  summary: ColonySummary;
  onRenamed: () => void;
}

export function RenameForm({ summary, onRenamed }: RenameFormProps): ReactElement {
  const { saveStore } = useServices();
  const { isRunning, runExclusively } = useExclusiveAction();
  const [nameText, setNameText] = useState(summary.name);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const { value: name, errorMessage } = validateName(nameText);

  function saveName(): void {
    if (name === undefined) return;
    runExclusively(async () => {
      try {
        await saveStore.renameColony(summary.id, name);
        onRenamed();
      } catch (error) {
        setSaveErrorMessage(`The name couldn't be saved. ${describeSaveError(error)}`);
      }
    });
  }

  return (
    <Column gap="large">
      <NameField
        value={nameText}
        errorMessage={errorMessage}
        autoFocus
        onChangeText={setNameText}
        onSubmitEditing={saveName}
      />
      {saveErrorMessage !== null && <Notice tone="danger" message={saveErrorMessage} />}
      <Button label="Save name" isBusy={isRunning} isDisabled={name === undefined} onPress={saveName} />
    </Column>
  );
}
