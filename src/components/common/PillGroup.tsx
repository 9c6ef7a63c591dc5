import styled from 'styled-components/native';
import { GrowingButton } from './Button';
import { WrappingRow } from './layout';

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
    <WrappingRow $gap={isGrid ? 8 : 6} role="radiogroup" aria-label={label}>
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
          $minWidthPct={isGrid ? 40 : 80 / values.length}
        />
      ))}
    </WrappingRow>
  );
}

const Pill = styled(GrowingButton)<{ $minWidthPct: number }>`
  min-width: ${({ $minWidthPct }) => $minWidthPct}%;
  padding: 4px;
`;
