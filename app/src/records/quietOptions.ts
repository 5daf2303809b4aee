import type { SheetOption } from '../ui/OptionSheet';

const durations = [
  { label: '30 minutes', minutes: 30 },
  { label: '1 hour', minutes: 60 },
  { label: '4 hours', minutes: 4 * 60 },
  { label: '8 hours', minutes: 8 * 60 },
  { label: '1 day', minutes: 24 * 60 },
  { label: '1 week', minutes: 7 * 24 * 60 },
];

/** The lengths offered for a snooze or for maintenance. `endLabel` adds a first option that selects null. */
export function listQuietOptions(
  onSelect: (minutes: number | null) => void,
  endLabel?: string,
): SheetOption[] {
  const choices = endLabel ? [{ label: endLabel, minutes: null }, ...durations] : durations;
  return choices.map(({ label, minutes }) => ({ label, onSelect: () => onSelect(minutes) }));
}
