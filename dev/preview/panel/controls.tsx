import { type ReactNode, useId } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

interface OptionProps<Option extends string> {
  optionLabels: Record<Option, string>;
}

function listOptions<Option extends string>(optionLabels: Record<Option, string>): Option[] {
  return Object.keys(optionLabels) as Option[];
}

export function ControlRow({ label, children }: { label: string; children: ReactNode }) {
  const labelId = useId();
  return (
    <div className="control-row" role="group" aria-labelledby={labelId}>
      <span id={labelId}>{label}</span>
      <div>{children}</div>
    </div>
  );
}

export function Checkbox({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label className="pill">
      <input type="checkbox" checked={value} onChange={() => onChange(!value)} />
      {label}
    </label>
  );
}

export function RadioGroup<Option extends string>(
  props: ControlProps<Option> & OptionProps<Option>,
) {
  const { label, value, onChange, optionLabels } = props;
  return (
    <ControlRow label={label}>
      {listOptions(optionLabels).map(option => (
        <label key={option} className="pill">
          <input
            type="radio"
            name={label}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {optionLabels[option]}
        </label>
      ))}
    </ControlRow>
  );
}

export function CheckboxGroup<Option extends string>(
  props: ControlProps<readonly Option[]> & OptionProps<Option>,
) {
  const { label, value, onChange, optionLabels } = props;

  function setOption(option: Option, isChecked: boolean) {
    onChange(isChecked ? [...value, option] : value.filter(otherOption => otherOption !== option));
  }

  return (
    <ControlRow label={label}>
      {listOptions(optionLabels).map(option => (
        <Checkbox
          key={option}
          label={optionLabels[option]}
          value={value.includes(option)}
          onChange={isChecked => setOption(option, isChecked)}
        />
      ))}
    </ControlRow>
  );
}
