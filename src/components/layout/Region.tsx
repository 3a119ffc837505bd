import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { WindowRect } from '../../types/layout';

interface RegionProps extends ViewProps {
  rect: WindowRect;
}

/** Positions its children in a rectangle of the layout. The parent must cover the window. Touches beside the children pass through. */
export function Region({ rect, style, ...viewProps }: RegionProps): ReactElement {
  const { x, y, width, height } = rect;
  return (
    <View
      pointerEvents="box-none"
      {...viewProps}
      style={[{ position: 'absolute', left: x, top: y, width, height }, style]}
    />
  );
}
