import type { Colony } from '../../../types/colony';
import type { Command, CommandResult } from '../../../types/command';
import { addFieldNote } from '../records/colonyRecords';
import { roundPoint } from './geometry';
import { toIslandLocation } from './islandNotes';
import { strikeDownpour, strikeLightning } from './strikes';

type WeatherCommand = Extract<Command, { type: 'triggerLightning' | 'triggerDownpour' }>;

export function applyWeatherCommand(colony: Colony, command: WeatherCommand): CommandResult {
  if (!colony.island) return { isAccepted: false, message: 'Open the port to call the weather on the island.' };
  const point = roundPoint(command);
  if (!Number.isFinite(point.x) || !Number.isFinite(point.y)) {
    return { isAccepted: false, message: 'Choose a point on the map.' };
  }
  const strike = command.type === 'triggerLightning' ? strikeLightning : strikeDownpour;
  const { event, text } = strike(colony, colony.island, point, 'player');
  addFieldNote(colony, {
    scope: 'outdoor',
    category: 'weather',
    text,
    isPlayerAction: true,
    location: toIslandLocation(point),
    weatherEventId: event.id,
  });
  return { isAccepted: true, message: text };
}
