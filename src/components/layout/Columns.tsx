import type { ReactElement, ReactNode } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { Column } from '../ui/Stack';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Sets two groups side by side where the layout has two columns, and stacks them otherwise, without remounting them. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const isWide = useLayout().columnCount === 2;
  return (
    <Column gap={isWide ? 'extraLarge' : 'large'} style={{ flexDirection: isWide ? 'row' : 'column' }}>
      <Column gap="large" fill={isWide}>
        {first}
      </Column>
      <Column gap="large" fill={isWide}>
        {second}
      </Column>
    </Column>
  );
}
