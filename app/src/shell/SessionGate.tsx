import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AuthNavigator } from '../features/auth/AuthNavigator';
import { Cover } from '../features/security/Cover';
import { GateScreen } from '../features/security/GateScreen';
import { LockRequiredScreen } from '../features/security/LockRequiredScreen';
import { UnlockScreen } from '../features/security/UnlockScreen';
import { usePorts } from '../ports/PortsContext';
import type { ActiveSession } from '../session/ActiveSession';
import { useIsLockEnabled, useMayLockOnResume, useSessionManager } from '../session/SessionContext';
import { AreSheetsHiddenContext } from '../ui/Sheet';
import { openDemoWorkspace } from '../workspace/demo/openDemoWorkspace';
import { openWorkspace } from '../workspace/openWorkspace';
import type { Workspace } from '../workspace/Workspace';
import { WorkspaceRoot } from './WorkspaceRoot';

/** A null `session` opens the demo. */
function WorkspaceLoader({ session }: { session: ActiveSession | null }): ReactElement {
  const ports = usePorts();
  const sessionManager = useSessionManager();
  const [loaded, setLoaded] = useState<{ session: ActiveSession | null; workspace: Workspace }>();

  useEffect(() => {
    (session ? openWorkspace(session, ports) : openDemoWorkspace(ports)).then(
      (workspace) => setLoaded({ session, workspace }),
      (error) => sessionManager.handleStorageFailure(error),
    );
  }, [session, ports, sessionManager]);

  if (loaded?.session !== session) return <Cover />;
  return <WorkspaceRoot workspace={loaded.workspace} onExitDemo={() => sessionManager.exitDemo()} />;
}

function SignedInRoot({ session }: { session: ActiveSession }): ReactElement {
  const isLockRequired = useStore(session.profile, ({ policy }) => policy.requireLock);
  const isLockEnabled = useIsLockEnabled();
  if (isLockRequired && !isLockEnabled) return <LockRequiredScreen />;
  return (
    <BackgroundCover>
      <WorkspaceLoader session={session} />
    </BackgroundCover>
  );
}

/** The system redraws the last frame before the app learns that it has resumed, so that frame must hold no data. */
function BackgroundCover({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useMayLockOnResume();
  return (
    <AreSheetsHiddenContext value={isCovered}>
      {children}
      {isCovered && <Cover />}
    </AreSheetsHiddenContext>
  );
}

/** Mounts workspace data only for an unlocked session or the demo. */
export function SessionGate(): ReactElement {
  const sessionManager = useSessionManager();
  const state = useStore(sessionManager.state);
  switch (state.status) {
    case 'starting':
      return <Cover />;
    case 'signedOut':
      return <AuthNavigator />;
    case 'locked':
      return <UnlockScreen />;
    case 'demo':
      return <WorkspaceLoader session={null} />;
    case 'active':
      return <SignedInRoot session={state.session} />;
    case 'storageFailed':
      return (
        <GateScreen
          title="Can't open your saved data"
          text="This phone may be out of storage. Free some up and retry. If that doesn't help, sign out and sign in again."
          action={{ label: 'Retry', onPress: () => void sessionManager.restoreSession() }}
        />
      );
  }
}
