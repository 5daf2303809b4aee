import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import { GateScreen } from './GateScreen';
import { noPasscodeMessage, useLockToggle } from './useLockToggle';

/** For a session that began before the workspace required the lock. */
export function LockRequiredScreen(): ReactElement {
  const { hasPasscode, pendingValue, errorMessage, setLockEnabled } = useLockToggle();
  const warning = hasPasscode ? errorMessage : noPasscodeMessage;
  return (
    <GateScreen
      title="Your workspace requires the lock"
      text="Handrail will ask for your face, fingerprint or passcode when it opens."
      action={{
        label: 'Turn on the lock',
        disabled: !hasPasscode,
        loading: pendingValue,
        onPress: () => setLockEnabled(true),
      }}
    >
      {warning ? <Notice tone="warning" text={warning} /> : null}
    </GateScreen>
  );
}
