import type { FieldNote } from '../../../types/records';
import { formatSeason } from '../../../utils/format/formatDate';
import { getCalendarDate, getDay } from '../../../utils/simulation/time/calendar';

export interface NoteGroup {
  title: string;
  notes: FieldNote[];
}

const DECEMBER_INDEX = 11;

/** "Summer, Year 3", or "Winter, Years 3–4" because a winter spans the new year. */
function formatSeasonTitle(day: number): string {
  const { season, year, monthIndex } = getCalendarDate(day);
  if (season !== 'winter') return `${formatSeason(season)}, Year ${year}`;
  const startYear = monthIndex === DECEMBER_INDEX ? year : year - 1;
  return `${formatSeason(season)}, Years ${startYear}–${startYear + 1}`;
}

/** notes must be in chronological or reverse chronological order. */
export function groupNotesBySeason(notes: FieldNote[]): NoteGroup[] {
  const groups: NoteGroup[] = [];
  for (const note of notes) {
    const title = formatSeasonTitle(getDay(note.tick));
    if (groups[groups.length - 1]?.title !== title) groups.push({ title, notes: [] });
    groups[groups.length - 1].notes.push(note);
  }
  return groups;
}
