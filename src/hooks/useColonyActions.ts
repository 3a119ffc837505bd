import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { openColony } from '../utils/runner/openColony';
import { describeSaveError } from '../utils/storage/saveErrorMessage';
import { getSaveStoreErrorCode } from '../utils/storage/saveStoreError';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

interface ColonyActions {
  /** The colony whose action is running. Further actions are ignored meanwhile. */
  busyColonyId: string | null;
  /** Text for the player about the latest action, if it failed. */
  errorMessage: string | null;
  clearError: () => void;
  openSavedColony: (colonyId: string) => void;
  duplicateColony: (colonyId: string, copyName: string) => void;
  deleteColony: (colonyId: string) => void;
}

export function useColonyActions(reloadList: () => Promise<void>): ColonyActions {
  const services = useServices();
  const navigation = useNavigation();
  const { isRunning, runExclusively } = useExclusiveAction();
  const [latestColonyId, setLatestColonyId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { saveStore, clock } = services;

  function runAction(colonyId: string, failureSummary: string, action: () => Promise<void>): void {
    runExclusively(async () => {
      setLatestColonyId(colonyId);
      setErrorMessage(null);
      try {
        await action();
      } catch (error) {
        // The reloaded list shows a corrupt colony as a damaged card.
        if (getSaveStoreErrorCode(error) !== 'corruptColony')
          setErrorMessage(`${failureSummary} ${describeSaveError(error)}`);
        await reloadList();
      }
    });
  }

  return {
    busyColonyId: isRunning ? latestColonyId : null,
    errorMessage,
    clearError: () => setErrorMessage(null),
    openSavedColony: (colonyId) =>
      runAction(colonyId, "The colony couldn't be opened.", async () => {
        const colony = await saveStore.loadColony(colonyId);
        // The player may have moved to another screen during the load.
        if (!navigation.isFocused()) return;
        openColony(colony, services);
        navigation.navigate('Colony');
      }),
    duplicateColony: (colonyId, name) =>
      runAction(colonyId, "The colony couldn't be copied.", async () => {
        const createdAt = new Date(clock.getEpochMs()).toISOString();
        await saveStore.duplicateColony(colonyId, { id: services.createUuid(), name, createdAt });
        await reloadList();
      }),
    deleteColony: (colonyId) =>
      runAction(colonyId, "The colony couldn't be deleted.", async () => {
        await saveStore.deleteColony(colonyId);
        await reloadList();
      }),
  };
}
