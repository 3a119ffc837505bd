import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import foundingQueenImage from '../../../assets/farm/founding-queen.webp';

interface EmblemProps {
  size: number;
}

/** A round, decorative picture of a queen in her first room. */
export function Emblem({ size }: EmblemProps): ReactElement {
  const { shadows } = useTheme();
  const shapeStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[shapeStyle, { boxShadow: shadows.glow }]}>
      <Image source={foundingQueenImage} style={shapeStyle} />
    </View>
  );
}
