import { useState, type ReactElement } from 'react';
import type { FilterProps } from './FilterChips';
import { OptionSheet } from './OptionSheet';
import { PickerChip } from './PickerChip';

/** One of several filters in a ChipRow. It is tinted unless `value` is undefined, which is the default. */
export function FilterMenu<Value>({ label, options, value, onChange }: FilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerChip
        fieldName={label}
        label={options.find((option) => option.value === value)?.label ?? label}
        tone={value === undefined ? 'neutral' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options.map((option) => ({
          label: option.label,
          checked: option.value === value,
          onSelect: () => onChange(option.value),
        }))}
      />
    </>
  );
}
