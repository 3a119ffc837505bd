import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { ColonyListEntry, SaveStore } from '../types/saveStore';
import { useServices } from './useServices';

export type ColonyListState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; entries: ColonyListEntry[] };

interface ColonyList {
  listState: ColonyListState;
  /** Never rejects: a failure appears in listState. */
  reloadList: () => Promise<void>;
}

async function readListState(saveStore: SaveStore): Promise<ColonyListState> {
  try {
    return { status: 'loaded', entries: await saveStore.listColonies() };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Reads the saved colonies whenever the enclosing screen gains focus. */
export function useColonyList(): ColonyList {
  const { saveStore } = useServices();
  const [listState, setListState] = useState<ColonyListState>({ status: 'loading' });
  const latestRequestId = useRef(0);

  const reloadList = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const nextState = await readListState(saveStore);
    if (requestId === latestRequestId.current) setListState(nextState);
  }, [saveStore]);

  useFocusEffect(useCallback(() => void reloadList(), [reloadList]));

  return { listState, reloadList };
}
