import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ValueRow } from '../../ui/ValueRow';
import { TimeOfDayRow } from './TimeOfDayRow';
import type { SettingsEditor } from './useSettingsEditor';

const defaultHours = { start: '22:00', end: '07:00' };

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function QuietHoursSection({ settings, isDisabled, saveChanges }: SettingsEditor): ReactElement {
  const { quietHours } = settings;
  const phoneTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return (
    <Section footer="Critical alerts always get through. Other e-mail and ntfy messages wait until quiet hours end.">
      <SwitchRow
        icon={Moon}
        title="Quiet hours"
        value={quietHours !== null}
        disabled={isDisabled}
        onChange={(isOn) =>
          saveChanges({ quietHours: isOn ? { ...defaultHours, timeZone: phoneTimeZone } : null })
        }
      />
      {quietHours && (
        <TimeOfDayRow
          label="From"
          value={quietHours.start}
          excludedValue={quietHours.end}
          firstHour={19}
          disabled={isDisabled}
          onChange={(start) => saveChanges({ quietHours: { ...quietHours, start } })}
        />
      )}
      {quietHours && (
        <TimeOfDayRow
          label="Until"
          value={quietHours.end}
          excludedValue={quietHours.start}
          firstHour={5}
          disabled={isDisabled}
          onChange={(end) => saveChanges({ quietHours: { ...quietHours, end } })}
        />
      )}
      {quietHours && <ValueRow label="Time zone" value={formatTimeZone(quietHours.timeZone)} />}
      {quietHours && quietHours.timeZone !== phoneTimeZone && (
        <Row
          icon={Globe}
          iconTone="accent"
          title="Use this phone's time zone"
          subtitle={formatTimeZone(phoneTimeZone)}
          disabled={isDisabled}
          onPress={() => saveChanges({ quietHours: { ...quietHours, timeZone: phoneTimeZone } })}
        />
      )}
    </Section>
  );
}
