import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import { LANDSCAPE_DOCK_WIDTH } from '../../utils/layout/colonyRegions';
import { DockedCard } from './DockedCard';

const LANDSCAPE_STYLE = { alignSelf: 'flex-end', maxWidth: LANDSCAPE_DOCK_WIDTH, maxHeight: '100%' } as const;

/** Holds the docked card, and scrolls it when it would cover most of the scene. */
export function CardDock({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  const isLandscape = useLayout().kind === 'phoneLandscape';
  return (
    <Scroller bounces={false} onLayout={onLayout} style={isLandscape && LANDSCAPE_STYLE}>
      <DockedCard />
    </Scroller>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
  align-self: center;
  width: 100%;
  max-width: 440px;
  max-height: 65%;
  border-radius: ${({ theme }) => theme.radii.panel}px;
`;
