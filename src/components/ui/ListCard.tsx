import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardProps {
  children: ReactNode;
}

/** A panel whose children are separated by dividers. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Container gap="small" padding="none">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Container>
  );
}

const Container = styled(Card)`
  padding: ${({ theme }) => `${theme.spacing.small}px ${theme.spacing.large}px`};
`;
