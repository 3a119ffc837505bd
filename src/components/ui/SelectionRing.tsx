import styled from 'styled-components/native';

const RING_OFFSET = 4;

/** Outlines its parent, whose corner radius is $radius. */
export const SelectionRing = styled.View<{ $radius: number }>`
  position: absolute;
  top: ${-RING_OFFSET}px;
  right: ${-RING_OFFSET}px;
  bottom: ${-RING_OFFSET}px;
  left: ${-RING_OFFSET}px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.accent};
  border-radius: ${({ $radius }) => $radius + RING_OFFSET}px;
`;
