import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function Toggle({ label, onChange, ...inputProps }: ToggleProps): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <input type="checkbox" {...inputProps} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
