import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { CenteredColumn } from '../common/layout';
import { Quantity } from '../common/Quantity';
import { Text } from '../common/Text';

interface ReadoutProps {
  value: string;
  unit?: string;
  caption: string;
}

/** A large value with a caption, below an optional drawing. A screen reader speaks it as one. */
export function Readout({ value, unit, caption, children }: PropsWithChildren<ReadoutProps>) {
  return (
    <ReadoutContainer accessible>
      {children}
      <CenteredColumn>
        <Quantity value={value} unit={unit} size="hero" />
        <Text variant="caption" color="mutedText" align="center">
          {caption}
        </Text>
      </CenteredColumn>
    </ReadoutContainer>
  );
}

export const ReadoutContainer = styled(CenteredColumn)`
  gap: 12px;
  padding: 12px 0;
`;
