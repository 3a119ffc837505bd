import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useColonyActions } from '../../hooks/useColonyActions';
import { useLayout } from '../../hooks/useLayout';
import type { ColonyListEntry } from '../../types/saveStore';
import { createCopyName } from '../../utils/validation/colonyForm';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ColonyCard } from './ColonyCard';
import { ColonyDialogs, type ColonyDialogState } from './ColonyDialogs';
import { DamagedColonyCard } from './DamagedColonyCard';

interface ColonyGridProps {
  entries: ColonyListEntry[];
  reloadList: () => Promise<void>;
}

export function ColonyGrid({ entries, reloadList }: ColonyGridProps): ReactElement {
  const navigation = useNavigation();
  const { columnCount } = useLayout();
  const { spacing } = useTheme();
  const actions = useColonyActions(reloadList);
  const [dialog, setDialog] = useState<ColonyDialogState | null>(null);

  function renderEntry(entry: ColonyListEntry): ReactElement {
    if (entry.status === 'damaged') {
      return <DamagedColonyCard name={entry.name} onDelete={() => setDialog({ kind: 'delete', entry })} />;
    }
    return (
      <ColonyCard
        summary={entry}
        isBusy={actions.busyColonyId === entry.id}
        onOpen={() => actions.openSavedColony(entry.id)}
        onShowMenu={() => setDialog({ kind: 'menu', entry })}
      />
    );
  }

  const existingNames = entries.map((entry) => entry.name);
  const cellPadding = spacing.medium / 2;
  return (
    <>
      {actions.errorMessage !== null && (
        <View style={{ paddingHorizontal: spacing.large, paddingVertical: cellPadding }}>
          <Notice
            tone="danger"
            message={actions.errorMessage}
            action={<IconButton icon="close" label="Dismiss" variant="plain" onPress={actions.clearError} />}
          />
        </View>
      )}
      <FlatList
        // FlatList cannot change numColumns while mounted.
        key={columnCount}
        numColumns={columnCount}
        data={entries}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={{ paddingHorizontal: spacing.large - cellPadding }}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columnCount}%`, padding: cellPadding }}>{renderEntry(item)}</View>
        )}
      />
      {dialog && (
        <ColonyDialogs
          dialog={dialog}
          onChangeDialog={setDialog}
          onRenamed={reloadList}
          onDuplicate={({ id, name }) => actions.duplicateColony(id, createCopyName(name, existingNames))}
          onExperiment={({ id }) => navigation.navigate('Experiments', { colonyId: id })}
          onDelete={({ id }) => actions.deleteColony(id)}
        />
      )}
    </>
  );
}
