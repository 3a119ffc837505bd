import type { ColonyPhase, PortState, SoilId, Speed } from '../../../types/colony';

export const SOIL_IDS: readonly SoilId[] = ['loam', 'sand', 'red_clay', 'chalk', 'peat', 'volcanic'];
export const SPEEDS: readonly Speed[] = [1, 2, 5, 10, 25];
export const PORT_STATES: readonly PortState[] = ['closed', 'decided_contained', 'open'];
export const COLONY_PHASES: readonly ColonyPhase[] = ['founding', 'growing', 'full', 'expanding'];
