import type { ReactElement } from 'react';

interface SelectProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
