import { View } from 'react-native';
import styled from 'styled-components/native';
import { Button } from './Button';
import { EvenRow } from './EvenRow';

interface PillGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  isDisabled?(value: Value): boolean;
  onSelect(value: NoInfer<Value>): void;
  /** Lays the pills out two to a row instead of all in one. */
  isGrid?: boolean;
}

/** A single choice among a few values. */
export function PillGroup<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  isDisabled,
  onSelect,
  isGrid = false,
}: PillGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <EvenRow gap={isGrid ? 8 : 6} columnCount={isGrid ? 2 : values.length}>
        {values.map(value => (
          <Pill
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            label={getLabel(value)}
            variant={value === selectedValue ? 'primary' : 'secondary'}
            isCompact
            disabled={isDisabled?.(value)}
            onPress={() => onSelect(value)}
          />
        ))}
      </EvenRow>
    </View>
  );
}

const Pill = styled(Button)`
  padding: 4px;
`;
