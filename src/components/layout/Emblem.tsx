import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { Icon } from '../ui/Icon';

interface EmblemProps {
  size: number;
}

export function Emblem({ size }: EmblemProps): ReactElement {
  useTheme();
  return <Icon name="bug-outline" size={size} />;
}
