import { useEffect, useState } from 'react';

import type { Colony } from '../types/colony';
import type { ExperimentResult } from '../types/experiment';
import type { SaveStore } from '../types/saveStore';
import { openColonyStore } from '../utils/runner/openColony';
import { useServices } from './useServices';

type LibraryState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; colony: Colony; results: ExperimentResult[] };

export interface ExperimentLibrary {
  state: LibraryState;
  reload(): void;
  /** Both reject with the store's error, and then leave the list as it was. */
  saveResult(result: ExperimentResult): Promise<void>;
  deleteResult(resultId: string): Promise<void>;
}

async function loadLibrary(saveStore: SaveStore, colonyId: string): Promise<LibraryState> {
  try {
    const openColony = openColonyStore.getState().runner?.colony;
    const colony = openColony?.id === colonyId ? openColony : await saveStore.loadColony(colonyId);
    return { status: 'loaded', colony, results: await saveStore.listExperimentResults(colonyId) };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Provides a colony, the live one if it is open, with its saved experiment results, newest first. */
export function useExperimentLibrary(colonyId: string): ExperimentLibrary {
  const { saveStore } = useServices();
  const [state, setState] = useState<LibraryState>({ status: 'loading' });

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (isLoading) void loadLibrary(saveStore, colonyId).then(setState);
  }, [isLoading, saveStore, colonyId]);

  function updateResults(update: (results: ExperimentResult[]) => ExperimentResult[]): void {
    setState((current) => (current.status === 'loaded' ? { ...current, results: update(current.results) } : current));
  }

  return {
    state,
    reload: () => setState({ status: 'loading' }),
    async saveResult(result) {
      await saveStore.saveExperimentResult(colonyId, result);
      updateResults((results) => [result, ...results.filter(({ id }) => id !== result.id)]);
    },
    async deleteResult(resultId) {
      await saveStore.deleteExperimentResult(colonyId, resultId);
      updateResults((results) => results.filter(({ id }) => id !== resultId));
    },
  };
}
