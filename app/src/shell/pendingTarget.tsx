import { parseTargetLink, targetSchema, type Target } from '@handrail/contract';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createOpenAction } from '../navigation/targets';
import { usePorts } from '../ports/PortsContext';
import { useMarkRead } from '../records/useMarkRead';
import { useMayLockOnResume } from '../session/SessionContext';
import { useConnection } from '../workspace/useWorkspaceStatus';

interface PendingTarget {
  target: Target;
  origin: 'notification' | 'link';
}

const PendingTargetContext = createContext<[PendingTarget | null, (pending: null) => void] | null>(null);

/** Holds a tapped notification or link above the session gate, so that it waits for Unlock or Sign-in. */
export function PendingTargetProvider({ children }: { children: ReactNode }): ReactElement {
  const { links, notifications } = usePorts();
  const state = useState<PendingTarget | null>(null);
  const [, setPending] = state;
  useEffect(() => {
    function holdTarget(target: Target | undefined, origin: PendingTarget['origin']): void {
      if (target) setPending({ target, origin });
    }
    const subscriptions = [
      links.subscribeToIncoming((url) => holdTarget(parseTargetLink(url), 'link')),
      notifications.subscribeToTaps(({ data }) =>
        holdTarget(targetSchema.safeParse(data).data, 'notification'),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [links, notifications, setPending]);
  return <PendingTargetContext value={state}>{children}</PendingTargetContext>;
}

/** Mounted once the navigator is ready. */
export function PendingTargetOpener(): null {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const [pending, setPending] = use(PendingTargetContext) ?? [];
  // iOS delivers a tap before the app becomes active, and so before the app decides whether to lock.
  const mayLock = useMayLockOnResume();
  // A target is a record of a real workspace, so in the demo it keeps waiting for Sign-in.
  const isDemo = useConnection() === 'demo';
  useEffect(() => {
    if (!pending || mayLock || isDemo) return;
    const { target, origin } = pending;
    setPending?.(null);
    navigation.dispatch(createOpenAction(target));
    // Any app or web page can send a link, so a link changes nothing.
    if (origin === 'notification') markRead({ target });
  }, [navigation, markRead, pending, setPending, mayLock, isDemo]);
  return null;
}
