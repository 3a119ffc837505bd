import type { WeatherEvent } from '../../../../types/records';
import type { SceneFrame } from '../../../../types/scene';
import { clamp } from '../../../math';

/** Strikes are shown in real time, so that they can be seen at any speed and while paused. */
export const STRIKE_DURATION_S = 4;
const BOLT_DURATION_S = 0.75;
/** An event that is older than this when first seen happened while the map was not showing. */
const MAX_UNSEEN_TICKS = 60;
const MAX_STRIKE_COUNT = 6;

export interface Strike {
  event: WeatherEvent;
  ageS: number;
}

/** Returns a function that lists the lightning and downpours to show in a frame, oldest first. */
export function createStrikeTracker(): (
  events: WeatherEvent[],
  frame: Pick<SceneFrame, 'time' | 'animationTimeS'>,
) => Strike[] {
  let latestEventId = -1;
  let shownEvents: { event: WeatherEvent; startS: number }[] = [];
  return (events, { time, animationTimeS }) => {
    for (const event of events) {
      if (event.id <= latestEventId) continue;
      latestEventId = event.id;
      if (time - event.tick <= MAX_UNSEEN_TICKS) shownEvents.push({ event, startS: animationTimeS });
    }
    shownEvents = shownEvents
      .filter(({ startS }) => animationTimeS - startS < STRIKE_DURATION_S)
      .slice(-MAX_STRIKE_COUNT);
    return shownEvents.map(({ event, startS }) => ({ event, ageS: animationTimeS - startS }));
  };
}

export function getBoltOpacity({ event, ageS }: Strike): number {
  return event.kind === 'lightning' ? clamp(2 * (1 - ageS / BOLT_DURATION_S), 0, 1) : 0;
}

/** Returns how strongly a strike lights the scene. It decays without flicker, and is 0 under reduced motion. */
export function getFlashStrength(strike: Strike, isReducedMotion: boolean): number {
  return isReducedMotion ? 0 : getBoltOpacity(strike) ** 2;
}
