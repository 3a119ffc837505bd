import type { Habitat } from '../../types/farm';
import { formatQuantity } from '../../utils/format/formatCount';
import { getHabitatWarning } from '../../utils/simulation/farm/habitat';

/** Returns the warning chip's text, or null while the brood is safe. */
export function describeHabitatWarning(habitat: Habitat): string | null {
  const warning = getHabitatWarning(habitat);
  if (warning === null) return null;
  const harmDays = Math.floor({ dry: habitat.dryDays, wet: habitat.wetDays, hot: habitat.hotDays }[warning]);
  if (harmDays > 0) return `Brood at risk: too ${warning} for ${formatQuantity(harmDays, 'day')}`;
  return warning === 'hot' ? 'Brood at risk: too hot' : `Brood at risk: getting ${warning}`;
}
