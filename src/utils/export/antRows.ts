import type { AntNature, AntRole, Caste } from '../../types/ant';
import type { Colony } from '../../types/colony';
import type { RecordScope } from '../../types/records';
import { roundTo } from '../math';
import { describeAnt } from '../simulation/colony/antQueries';
import { PLAYER_FACTION_ID } from '../simulation/island/nests';
import { getDay } from '../simulation/time/calendar';
import type { CsvColumn } from './csv';

interface AntCsvRow {
  id: number;
  day: number;
  scope: 'farm' | 'outdoor';
  caste: Caste;
  role: AntRole;
  birthDay: number;
  nature: AntNature | null;
  sizeMm: number | null;
  activity: string | null;
}

export const ANT_COLUMNS: CsvColumn<AntCsvRow>[] = [
  { name: 'id', getValue: (ant) => ant.id },
  { name: 'day', getValue: (ant) => ant.day },
  { name: 'scope', getValue: (ant) => ant.scope },
  { name: 'caste', getValue: (ant) => ant.caste },
  { name: 'role', getValue: (ant) => ant.role },
  { name: 'birth_day', getValue: (ant) => ant.birthDay },
  { name: 'age_days', getValue: (ant) => ant.day - ant.birthDay },
  { name: 'nature', getValue: (ant) => ant.nature },
  { name: 'size_mm', getValue: (ant) => (ant.sizeMm === null ? null : roundTo(ant.sizeMm, 100)) },
  { name: 'activity', getValue: (ant) => ant.activity },
];

function listAdultIds({ farm, island }: Colony, scope: RecordScope): number[] {
  const farmIds = scope === 'outdoor' ? [] : [...farm.adultsById.keys()];
  const islandAnts = scope === 'farm' ? [] : (island?.ants ?? []);
  return farmIds.concat(islandAnts.filter((ant) => ant.factionId === PLAYER_FACTION_ID).map((ant) => ant.id));
}

export function countAntRows(colony: Colony, scope: RecordScope): number {
  return listAdultIds(colony, scope).length + (scope === 'outdoor' ? 0 : colony.farm.brood.length);
}

/** Lists the player's individually simulated ants and brood by id. Ants inside outdoor nests are only counted. */
export function listAntRows(colony: Colony, scope: RecordScope): AntCsvRow[] {
  const day = getDay(colony.tick);
  const rows: AntCsvRow[] = [];
  for (const id of listAdultIds(colony, scope)) {
    const profile = describeAnt(colony, id);
    if (!profile) continue;
    const { caste, role, nature, sizeMm, activity } = profile;
    const antScope = profile.scene === 'farm' ? 'farm' : 'outdoor';
    rows.push({ id, day, scope: antScope, caste, role, birthDay: getDay(profile.birthTick), nature, sizeMm, activity });
  }
  for (const { id, stage, laidTick } of scope === 'outdoor' ? [] : colony.farm.brood) {
    const birthDay = getDay(laidTick);
    rows.push({
      id,
      day,
      scope: 'farm',
      caste: stage,
      role: 'none',
      birthDay,
      nature: null,
      sizeMm: null,
      activity: null,
    });
  }
  return rows.sort((first, second) => first.id - second.id);
}
