import { daysBySignInDuration, signInDurations } from '@handrail/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useIsLockEnabled } from '../../session/SessionContext';
import { usePreferences } from '../../session/usePreferences';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { ValueRow } from '../../ui/ValueRow';
import { useProfile } from '../../workspace/useProfile';
import { useConnection } from '../../workspace/useWorkspaceStatus';
import { noPasscodeMessage, useLockToggle } from './useLockToggle';

const lockExplanation =
  'With the lock on, Handrail asks for your face, fingerprint or passcode when it opens, and after more than a minute away.';

function LockSection(): ReactElement {
  const { requireLock } = useProfile().policy;
  const isEnabled = useIsLockEnabled();
  const { hasPasscode, pendingValue, errorMessage, setLockEnabled } = useLockToggle();
  const policyReason = requireLock ? 'Your workspace requires the lock.' : undefined;
  const disabledReason = hasPasscode ? policyReason : noPasscodeMessage;
  return (
    <>
      <Section footer={lockExplanation}>
        <SwitchRow
          icon={Lock}
          title="App lock"
          subtitle={disabledReason}
          value={pendingValue ?? isEnabled}
          disabled={disabledReason !== undefined || pendingValue !== undefined}
          onChange={setLockEnabled}
        />
      </Section>
      {errorMessage ? (
        <Stack paddingHorizontal="lg" paddingVertical="sm">
          <Notice tone="critical" text={errorMessage} />
        </Stack>
      ) : null}
    </>
  );
}

function DurationSection(): ReactElement {
  const { maxSignInDays } = useProfile().policy;
  const { preferences, updatePreferences } = usePreferences();
  const effectiveDays = Math.min(daysBySignInDuration[preferences.signInDuration], maxSignInDays);
  return (
    <Section
      title="Sign-in duration"
      footer="After this long you sign in again. A change applies from your next sign-in."
    >
      {signInDurations.map((signInDuration) => {
        const days = daysBySignInDuration[signInDuration];
        const isOverLimit = days > maxSignInDays;
        return (
          <ChoiceRow
            key={signInDuration}
            title={formatCount(days, 'day')}
            subtitle={isOverLimit ? 'Longer than your workspace allows' : undefined}
            checked={days === effectiveDays}
            disabled={isOverLimit}
            onPress={() => updatePreferences({ signInDuration })}
          />
        );
      })}
    </Section>
  );
}

function DemoSection(): ReactElement {
  const { signInDuration } = usePreferences().preferences;
  return (
    <Section footer={`${lockExplanation} Sign in to change these.`}>
      <ValueRow label="App lock" value="Off" />
      <ValueRow label="Sign-in duration" value={formatCount(daysBySignInDuration[signInDuration], 'day')} />
    </Section>
  );
}

export function SecurityScreen(): ReactElement {
  const isDemo = useConnection() === 'demo';
  return (
    <Screen>
      {isDemo ? (
        <DemoSection />
      ) : (
        <>
          <LockSection />
          <DurationSection />
        </>
      )}
    </Screen>
  );
}
