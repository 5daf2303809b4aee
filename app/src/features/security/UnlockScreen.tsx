import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSessionManager } from '../../session/SessionContext';
import { GateScreen } from './GateScreen';

export function UnlockScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const isPrompting = useStore(sessionManager.lock, ({ phase }) => phase === 'prompting');
  return (
    <GateScreen
      title="Handrail is locked"
      text="Unlock it with your face, fingerprint or passcode."
      action={{
        label: 'Unlock',
        icon: LockOpen,
        loading: isPrompting,
        onPress: () => sessionManager.requestUnlock(),
      }}
    />
  );
}
