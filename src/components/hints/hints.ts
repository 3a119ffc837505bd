import type { IconName } from '../ui/Icon';

export interface HintContext {
  broodCount: number;
  workerCount: number;
  isAtNormalSpeed: boolean;
  /** Whether the camera is far enough out to show the lodge's props. */
  isLodgeVisible: boolean;
  /** Whether the player has come back to this colony after leaving it or the app. */
  hasReturned: boolean;
}

export interface Hint {
  id: string;
  icon: IconName;
  message: string;
  isUseful: (context: HintContext) => boolean;
}

/** In order of priority. */
const HINTS: Hint[] = [
  {
    id: 'away',
    icon: 'sleep',
    message: 'Your colony waited for you. No time passes while you are away.',
    isUseful: ({ hasReturned }) => hasReturned,
  },
  {
    id: 'pinch',
    icon: 'gesture-spread',
    message: 'Pinch to zoom, from the whole lodge down to a single ant.',
    isUseful: () => true,
  },
  {
    id: 'speed',
    icon: 'fast-forward-outline',
    message: 'Eggs take weeks to become workers. Tap Speed to hurry on, or skip to the next moment.',
    isUseful: ({ broodCount, isAtNormalSpeed }) => broodCount > 0 && isAtNormalSpeed,
  },
  {
    id: 'props',
    icon: 'gesture-tap',
    message: 'The things in the lodge all work. Try the radio, the books or the spray bottle.',
    isUseful: ({ isLodgeVisible }) => isLodgeVisible,
  },
  {
    id: 'tapAnt',
    icon: 'gesture-tap',
    message: 'Tap any ant to meet her, follow her or look at her through the lens.',
    isUseful: ({ workerCount }) => workerCount > 0,
  },
];

export const HINT_IDS = HINTS.map((hint) => hint.id);

export function selectHint(context: HintContext, shownHintIds: readonly string[]): Hint | undefined {
  return HINTS.find((hint) => !shownHintIds.includes(hint.id) && hint.isUseful(context));
}
