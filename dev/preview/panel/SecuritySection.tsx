import type { ReactElement } from 'react';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { PanelSection } from './PanelSection';
import { Select } from './Select';
import { Toggle } from './Toggle';

export function SecuritySection({ phone }: PhoneProps): ReactElement {
  const { controls } = phone;
  const { hasPasscode, hasBiometrics, promptResponse, isJailbroken } = usePhoneState(phone);
  return (
    <PanelSection title="Biometrics and passcode">
      <Toggle label="Passcode set" checked={hasPasscode} onChange={controls.setPasscode} />
      <Toggle
        label="Biometrics enrolled"
        checked={hasBiometrics}
        disabled={!hasPasscode}
        onChange={controls.setBiometrics}
      />
      <Select
        label="Answer to prompts"
        optionLabels={{ approve: 'Approve', cancel: 'Cancel', wait: 'Ask me' }}
        value={promptResponse}
        onChange={controls.setPromptResponse}
      />
      <Toggle label="Jailbroken" checked={isJailbroken} onChange={controls.setJailbroken} />
    </PanelSection>
  );
}
