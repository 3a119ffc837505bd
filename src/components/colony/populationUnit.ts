/** A population of 1 is the queen alone. */
export function getPopulationUnit(population: number): string {
  return population === 1 ? 'queen' : 'ants and brood';
}
