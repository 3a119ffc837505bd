import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { TextColor } from '../../types/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative glyph. The enclosing control supplies the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={theme.colors[color]} aria-hidden />;
}
