import { useEffect, useEffectEvent, useState } from 'react';

import { renderThumbnail } from '../utils/scene/thumbnail';
import { useServices } from './useServices';

/** Lets the screen's transition finish before the drawing occupies the JavaScript thread. */
const START_DELAY_MS = 450;

/** Redraws the thumbnails of staleColonyIds, one at a time. onSaved must reload the list. */
export function useThumbnailRefresh(staleColonyIds: readonly string[], onSaved: () => void): void {
  const { saveStore, graphics, appState } = useServices();
  const [failedColonyIds, setFailedColonyIds] = useState<string[]>([]);
  const colonyId = staleColonyIds.find((id) => !failedColonyIds.includes(id));
  const notifySaved = useEffectEvent(onSaved);

  useEffect(() => {
    if (colonyId === undefined) return;

    async function refreshThumbnail(id: string): Promise<void> {
      try {
        const colony = await saveStore.loadColony(id);
        await saveStore.saveThumbnail(id, await renderThumbnail(graphics, colony), colony.tick);
      } catch {
        // The card keeps its previous picture, and the reloaded list marks a colony that failed to load as damaged.
        setFailedColonyIds((ids) => [...ids, id]);
      }
      notifySaved();
    }

    // iOS forbids GPU work in the background.
    const timeoutId = setTimeout(() => appState.isActive() && refreshThumbnail(colonyId), START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [appState, colonyId, graphics, saveStore]);
}
