import styled from 'styled-components/native';
import { FlexColumn, Row } from '../common/layout';
import { MAX_NUMBER_SCALE, Text } from '../common/Text';

export const AxisLabel = styled(Text).attrs({
  variant: 'caption',
  color: 'mutedText',
  maxFontSizeMultiplier: MAX_NUMBER_SCALE,
})``;

export function HorizontalAxis({ start, middle, end }: Record<'start' | 'middle' | 'end', string>) {
  return (
    <Row>
      <FlexColumn>
        <AxisLabel>{start}</AxisLabel>
      </FlexColumn>
      <AxisLabel>{middle}</AxisLabel>
      <FlexColumn>
        <AxisLabel align="right">{end}</AxisLabel>
      </FlexColumn>
    </Row>
  );
}
