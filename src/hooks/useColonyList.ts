import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ColonyListEntry } from '../types/saveStore';
import { useServices } from './useServices';

export type ColonyListState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; entries: ColonyListEntry[] };

interface ColonyList {
  listState: ColonyListState;
  /** Never rejects: a failure appears in listState. */
  reloadList: () => Promise<void>;
}

/** Reads the saved colonies whenever the enclosing screen gains focus. */
export function useColonyList(): ColonyList {
  const { saveStore } = useServices();
  const [listState, setListState] = useState<ColonyListState>({ status: 'loading' });

  const reloadList = useCallback(async () => {
    try {
      setListState({ status: 'loaded', entries: await saveStore.listColonies() });
    } catch (error) {
      setListState({ status: 'failed', error });
    }
  }, [saveStore]);

  useFocusEffect(useCallback(() => void reloadList(), [reloadList]));

  return { listState, reloadList };
}
