import type { ReactElement } from 'react';

import type { ColonyListEntry, ColonySummary } from '../../types/saveStore';
import { Confirmation } from '../layout/Confirmation';
import { Dialog } from '../layout/Dialog';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { RenameForm } from './RenameForm';

export type ColonyDialogState =
  { kind: 'menu' | 'rename'; entry: ColonySummary } | { kind: 'delete'; entry: ColonyListEntry };

interface ColonyDialogsProps {
  dialog: ColonyDialogState;
  onChangeDialog: (dialog: ColonyDialogState | null) => void;
  onRenamed: () => void;
  onDuplicate: (summary: ColonySummary) => void;
  onExperiment: (summary: ColonySummary) => void;
  onDelete: (entry: ColonyListEntry) => void;
}

function getTitle({ kind, entry }: ColonyDialogState): string {
  if (kind === 'menu') return entry.name;
  return kind === 'rename' ? 'Rename colony' : `Delete ${entry.name ?? 'this colony'}?`;
}

/** All steps share one Dialog, because iOS cannot present a modal while another is being dismissed. */
export function ColonyDialogs({
  dialog,
  onChangeDialog,
  onRenamed,
  onDuplicate,
  onExperiment,
  onDelete,
}: ColonyDialogsProps): ReactElement {
  const closeDialog = (): void => onChangeDialog(null);

  function closeAndRun(action: () => void): void {
    closeDialog();
    action();
  }

  return (
    <Dialog title={getTitle(dialog)} onClose={closeDialog}>
      {dialog.kind === 'menu' && (
        <Column gap="small">
          <ListRow
            icon="pencil-outline"
            title="Rename"
            onPress={() => onChangeDialog({ kind: 'rename', entry: dialog.entry })}
          />
          <ListRow
            icon="content-copy"
            title="Duplicate"
            subtitle="A copy that goes its own way"
            onPress={() => closeAndRun(() => onDuplicate(dialog.entry))}
          />
          <ListRow
            icon="flask-outline"
            title="Experiments"
            subtitle="Change one thing and compare"
            onPress={() => closeAndRun(() => onExperiment(dialog.entry))}
          />
          <ListRow
            icon="trash-can-outline"
            title="Delete"
            color="danger"
            onPress={() => onChangeDialog({ kind: 'delete', entry: dialog.entry })}
          />
        </Column>
      )}
      {dialog.kind === 'rename' && <RenameForm summary={dialog.entry} onRenamed={() => closeAndRun(onRenamed)} />}
      {dialog.kind === 'delete' && (
        <Confirmation
          message="The colony, its island and all its records will be gone for good."
          confirmLabel="Delete colony"
          cancelLabel="Keep it"
          onConfirm={() => closeAndRun(() => onDelete(dialog.entry))}
          onCancel={closeDialog}
        />
      )}
    </Dialog>
  );
}
