import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColonyValue } from '../../hooks/useColonyValue';
import { generateTerrainPreview } from '../../utils/simulation/island/terrain/generateTerrain';
import { IslandCanvas } from './IslandCanvas';

/** The open colony's island around the lodge, as wide as the parent. */
export function IslandPicture({ height }: { height: number }): ReactElement {
  const { terrain, seed } = useColonyValue((colony) => ({ terrain: colony.terrain, seed: colony.seed }));
  const getTerrain = useCallback(() => terrain ?? generateTerrainPreview(seed), [terrain, seed]);
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={(event) => setWidth(Math.round(event.nativeEvent.layout.width))}>
      <IslandCanvas
        label="The island around the lodge"
        getTerrain={getTerrain}
        framing="lodge"
        width={width}
        height={height}
      />
    </View>
  );
}
