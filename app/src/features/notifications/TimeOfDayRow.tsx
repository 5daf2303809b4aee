import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useDateFormatter } from '../../ui/dateFormatter';
import { OptionSheet } from '../../ui/OptionSheet';
import { ValueRow } from '../../ui/ValueRow';

interface TimeOfDayRowProps {
  label: string;
  /** HH:mm */
  value: string;
  excludedValue: string;
  /** The options start at this hour and wrap around, so that the usual choices need no scrolling. */
  firstHour: number;
  disabled: boolean;
  onChange: (value: string) => void;
}

function listHalfHours(firstHour: number): string[] {
  const hours = Array.from({ length: 24 }, (_, offset) => String((firstHour + offset) % 24).padStart(2, '0'));
  return hours.flatMap((hour) => [`${hour}:00`, `${hour}:30`]);
}

export function TimeOfDayRow({
  label,
  value,
  excludedValue,
  firstHour,
  disabled,
  onChange,
}: TimeOfDayRowProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const [isPicking, setIsPicking] = useState(false);
  // Any date will do on which clocks did not change.
  const formatTimeOfDay = (time: string): string => formatTime(`2020-01-15T${time}`);
  return (
    <>
      <ValueRow
        label={label}
        value={formatTimeOfDay(value)}
        icon={ChevronRight}
        disabled={disabled}
        onPress={() => setIsPicking(true)}
      />
      <OptionSheet
        visible={isPicking}
        title={label}
        onClose={() => setIsPicking(false)}
        options={listHalfHours(firstHour).map((time) => ({
          label: formatTimeOfDay(time),
          checked: time === value,
          disabled: time === excludedValue,
          onSelect: () => onChange(time),
        }))}
      />
    </>
  );
}
