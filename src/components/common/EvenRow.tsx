import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { WrappingRow } from './layout';

interface EvenRowProps {
  gap: number;
  columnCount?: number;
  children: ReactElement[];
}

/** Cells of equal width. Content that needs more room wraps to a new row instead of being cut. */
export function EvenRow({ gap, children, columnCount = children.length }: EvenRowProps) {
  const { width, handleLayout } = useLayoutWidth();
  const cellWidth = Math.floor((width - gap * (columnCount - 1)) / columnCount);
  return (
    <Container $gap={gap} onLayout={handleLayout}>
      {children.map(child => (
        <Cell key={child.key} $minWidth={cellWidth}>
          {child}
        </Cell>
      ))}
    </Container>
  );
}

const Container = styled(WrappingRow)`
  align-items: stretch;
`;

const Cell = styled.View<{ $minWidth: number }>`
  flex-grow: 1;
  min-width: ${({ $minWidth }) => $minWidth}px;
  max-width: 100%;
`;
