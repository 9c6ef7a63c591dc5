import styled from 'styled-components/native';
import { NO_VALUE } from '../../i18n/numbers';
import type { ColorName } from '../../theme/tokens';
import type { NumberSize } from '../../theme/typography';
import { NumberText, Text } from './Text';

interface QuantityProps {
  value: string;
  unit?: string;
  size: NumberSize;
  color?: ColorName;
}

/** A number with its unit. The degree sign is part of the number, as it has no space before it. */
export function Quantity({ value, unit = '', size, color }: QuantityProps) {
  const shownUnit = value === NO_VALUE ? '' : unit;
  const isDegrees = shownUnit === '°';
  return (
    <BaselineRow>
      <NumberText size={size} color={color}>
        {isDegrees ? value + shownUnit : value}
      </NumberText>
      {shownUnit !== '' && !isDegrees && (
        <Text variant={size === 'hero' ? 'label' : 'caption'} color="mutedText">
          {shownUnit}
        </Text>
      )}
    </BaselineRow>
  );
}

const BaselineRow = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: 4px;
`;
