import { useMemo, type ReactElement } from 'react';

import { generateTerrainPreview } from '../../utils/simulation/island/terrain/generateTerrain';
import { IslandCanvas } from './IslandCanvas';

interface IslandPreviewProps {
  /** Null while the typed seed is invalid. */
  seed: string | null;
  width: number;
  height: number;
}

export function IslandPreview({ seed, width, height }: IslandPreviewProps): ReactElement {
  const getTerrain = useMemo(() => (seed === null ? null : () => generateTerrainPreview(seed)), [seed]);
  const label = seed === null ? 'No island for this seed' : `The island of seed ${seed}`;
  return <IslandCanvas label={label} getTerrain={getTerrain} framing="island" width={width} height={height} />;
}
