import type { Colony } from '../../types/colony';
import type { ColonyViewState, SceneId } from '../../types/colonyView';
import type { Graphics } from '../../types/graphics';
import { createIslandRenderer } from '../rendering/island/createIslandRenderer';
import { createLodgeSceneRenderer, createNestSceneRenderer, type LiveRenderer } from './sceneRenderers';

type ShownScene = Pick<ColonyViewState, 'sceneId' | 'nestId'>;

export interface RendererCache {
  /** Returns null, and starts loading, when the scene's renderer is not ready. */
  getRenderer(scene: ShownScene): LiveRenderer | null;
  dispose(): void;
}

interface CacheEntry {
  renderer: LiveRenderer | null;
}

/** Keeps the lodge's and the island's renderers while the colony is open, and a nest's only while it is shown. */
export function createRendererCache(
  graphics: Graphics,
  colony: Colony,
  onLoad: () => void,
  onError: (error: unknown) => void,
): RendererCache {
  const entries = new Map<SceneId, CacheEntry>();
  let shownNestId: number | null = null;

  async function createRenderer({ sceneId, nestId }: ShownScene): Promise<LiveRenderer> {
    if (sceneId === 'farm') return createLodgeSceneRenderer(graphics, colony);
    if (sceneId === 'island') return createIslandRenderer(graphics, colony);
    const nest = colony.island?.nests.find(({ id }) => id === nestId);
    if (!nest) throw new Error(`No outdoor nest has nestId ${nestId}`);
    return createNestSceneRenderer(graphics, colony, nest);
  }

  async function loadEntry(scene: ShownScene): Promise<void> {
    const entry: CacheEntry = { renderer: null };
    entries.set(scene.sceneId, entry);
    entry.renderer = await createRenderer(scene);
    if (entries.get(scene.sceneId) === entry) onLoad();
    else entry.renderer.dispose();
  }

  function removeEntry(sceneId: SceneId): void {
    entries.get(sceneId)?.renderer?.dispose();
    entries.delete(sceneId);
  }

  return {
    getRenderer: (scene) => {
      if (scene.nestId !== shownNestId) removeEntry('nest');
      shownNestId = scene.nestId;
      if (!entries.has(scene.sceneId)) loadEntry(scene).catch(onError);
      return entries.get(scene.sceneId)?.renderer ?? null;
    },
    dispose: () => [...entries.keys()].forEach(removeEntry),
  };
}
