import { useEffect, useState } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { SecureStoreError } from '../../ports/security';
import { saveFailureMessage } from '../../session/errors';
import { useSessionManager } from '../../session/SessionContext';

export const noPasscodeMessage =
  "This phone has no passcode. Set one in the phone's settings to use the lock.";

interface LockToggle {
  hasPasscode: boolean;
  /** The requested value, while its prompt is open. */
  pendingValue: boolean | undefined;
  errorMessage: string | undefined;
  setLockEnabled: (isEnabled: boolean) => void;
}

function describeToggleError(error: unknown): string {
  const code = error instanceof SecureStoreError && error.code;
  if (code === 'passcodeNotSet') return noPasscodeMessage;
  if (code === 'unknown') return saveFailureMessage;
  return "The phone couldn't confirm that it's you, so nothing changed.";
}

/** Checked again when the app resumes, because the passcode is set in the phone's settings. */
function useHasPasscode(): boolean {
  const { deviceSecurity, lifecycle, crashReporter } = usePorts();
  const [hasPasscode, setHasPasscode] = useState(true);
  useEffect(() => {
    function checkPasscode(): void {
      deviceSecurity.hasPasscode().then(setHasPasscode, (error) => crashReporter.reportError(error));
    }
    checkPasscode();
    return lifecycle.subscribe(checkPasscode);
  }, [deviceSecurity, lifecycle, crashReporter]);
  return hasPasscode;
}

export function useLockToggle(): LockToggle {
  const sessionManager = useSessionManager();
  const [pendingValue, setPendingValue] = useState<boolean>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function setLockEnabled(isEnabled: boolean): void {
    setPendingValue(isEnabled);
    setErrorMessage(undefined);
    sessionManager
      .setLockEnabled(isEnabled)
      .catch((error) => setErrorMessage(describeToggleError(error)))
      .finally(() => setPendingValue(undefined));
  }

  return { hasPasscode: useHasPasscode(), pendingValue, errorMessage, setLockEnabled };
}
