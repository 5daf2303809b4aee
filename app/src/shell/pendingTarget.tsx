import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createOpenAction, parseTargetLink, targetSchema, type Target } from '../navigation/targets';
import { usePorts } from '../ports/PortsContext';
import { useMayLockOnResume } from '../session/SessionContext';

const PendingTargetContext = createContext<[Target | undefined, (target: undefined) => void] | null>(null);

/** Holds a tapped notification or link above the session gate, so that it waits for Unlock or Sign-in. */
export function PendingTargetProvider({ children }: { children: ReactNode }): ReactElement {
  const { links, notifications } = usePorts();
  const state = useState<Target>();
  const [, setTarget] = state;
  useEffect(() => links.subscribeToIncoming((url) => setTarget(parseTargetLink(url))), [links, setTarget]);
  useEffect(
    () => notifications.subscribeToTaps(({ data }) => setTarget(targetSchema.safeParse(data).data)),
    [notifications, setTarget],
  );
  return <PendingTargetContext value={state}>{children}</PendingTargetContext>;
}

/** Mounted once the navigator is ready. */
export function PendingTargetOpener(): null {
  const navigation = useNavigation();
  const [target, setTarget] = use(PendingTargetContext) ?? [];
  // iOS delivers a tap before the app becomes active, and so before the app decides whether to lock.
  const mayLock = useMayLockOnResume();
  useEffect(() => {
    if (!target || mayLock) return;
    setTarget?.(undefined);
    navigation.dispatch(createOpenAction(target));
  }, [navigation, target, setTarget, mayLock]);
  return null;
}
