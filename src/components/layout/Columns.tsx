import type { ReactElement, ReactNode } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { Column } from '../ui/Stack';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** A panel is a sheet or the dashboard, which is wide only in tabletop posture. */
  container?: 'screen' | 'panel';
}

/** Sets two groups side by side where their container is wide, and stacks them otherwise, without remounting them. */
export function Columns({ first, second, container = 'screen' }: ColumnsProps): ReactElement {
  const { kind, columnCount } = useLayout();
  const isScreen = container === 'screen';
  const isWide = columnCount === 2 && (isScreen || kind === 'tabletop');
  const rowGap = isScreen ? 'large' : 'medium';
  const columnGap = isScreen ? 'extraLarge' : 'large';
  return (
    <Column gap={isWide ? columnGap : rowGap} style={{ flexDirection: isWide ? 'row' : 'column' }}>
      <Column gap={rowGap} fill={isWide}>
        {first}
      </Column>
      <Column gap={rowGap} fill={isWide}>
        {second}
      </Column>
    </Column>
  );
}
