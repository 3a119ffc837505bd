import type { Room } from '../../../types/farmNest';
import { formatCount, formatQuantity } from '../../format/formatCount';
import { BROOD_STAGES } from '../../simulation/farm/brood';
import { getRoomPurpose } from '../../simulation/farm/nest/roomLabel';

const BROOD_NOUNS = { egg: ['egg', 'eggs'], larva: ['larva', 'larvae'], pupa: ['pupa', 'pupae'] } as const;

function formatMass(massUg: number): string {
  const massMg = Math.max(1, Math.round(massUg / 1000));
  return massMg < 1000 ? `${massMg} mg` : `${(massMg / 1000).toFixed(1)} g`;
}

/** Returns the figure that follows a room's name, such as "88 larvae", or an empty string for an empty room. */
export function getRoomDetail(room: Room): string {
  const { broodCounts } = room;
  const purpose = getRoomPurpose(room);
  const storedUg = room.sugarUg + room.proteinUg;
  if (purpose === 'food' || purpose === 'fungus') return storedUg > 0 ? formatMass(storedUg) : '';
  if (purpose === 'midden') return room.refuseCount > 0 ? formatQuantity(room.refuseCount, 'scrap') : '';
  const broodCount = broodCounts.egg + broodCounts.larva + broodCounts.pupa;
  const commonestStage = BROOD_STAGES.reduce((best, stage) => (broodCounts[stage] > broodCounts[best] ? stage : best));
  if (room.broodStage === null && broodCounts[commonestStage] < broodCount) return `${formatCount(broodCount)} brood`;
  const stage = room.broodStage !== null && broodCounts[room.broodStage] > 0 ? room.broodStage : commonestStage;
  const [singular, plural] = BROOD_NOUNS[stage];
  return broodCounts[stage] > 0 ? formatQuantity(broodCounts[stage], singular, plural) : '';
}
