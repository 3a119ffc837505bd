import type { AntNature, AntProfile, AntRole } from '../../types/ant';
import { getDay, DAYS_PER_YEAR } from '../simulation/time/calendar';
import { formatQuantity } from './formatCount';
import { formatDayAndMonth } from './formatDate';

const ROLE_NAMES: Record<AntRole, string> = {
  nurse: 'Nurse',
  digger: 'Digger',
  forager: 'Forager',
  undertaker: 'Undertaker',
  scout: 'Scout',
  none: 'Worker',
};

const NATURE_NAMES: Record<AntNature, string> = { bold: 'Bold', calm: 'Calm', curious: 'Curious', steady: 'Steady' };

/** Ants that emerge outdoors have ten-digit ids, of which only the last digits are shown. */
const ANT_NUMBER_MODULUS = 100_000;

export function formatAntRole({ caste, role }: AntProfile): string {
  return caste === 'queen' ? 'Queen' : ROLE_NAMES[role];
}

/** "Forager 412", or "The queen". */
export function formatAntName(profile: AntProfile): string {
  return profile.caste === 'queen' ? 'The queen' : `${formatAntRole(profile)} ${profile.id % ANT_NUMBER_MODULUS}`;
}

function formatAge(ageDays: number): string {
  if (ageDays < 1) return 'New';
  if (ageDays < 2 * DAYS_PER_YEAR) return formatQuantity(Math.floor(ageDays), 'day');
  return formatQuantity(Math.floor(ageDays / DAYS_PER_YEAR), 'year');
}

export function listAntFacts({ ageDays, birthTick, nature, sizeMm }: AntProfile): { label: string; value: string }[] {
  return [
    { label: 'Age', value: formatAge(ageDays) },
    { label: 'Birthday', value: formatDayAndMonth(getDay(birthTick)) },
    { label: 'Nature', value: NATURE_NAMES[nature] },
    { label: 'Size', value: `${sizeMm.toFixed(1)} mm` },
  ];
}
