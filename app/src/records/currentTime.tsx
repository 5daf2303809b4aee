import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePorts } from '../ports/PortsContext';
import { useDateFormatter } from '../ui/dateFormatter';

const tickIntervalMs = 30_000;

const CurrentTimeContext = createContext(0);

/** One timer for every relative time on screen. */
export function CurrentTimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, lifecycle } = usePorts();
  const [nowMs, setNowMs] = useState(() => clock.getWallTime());
  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getWallTime());
    const timer = setInterval(updateTime, tickIntervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);
  return <CurrentTimeContext value={nowMs}>{children}</CurrentTimeContext>;
}

/** Milliseconds since the epoch, up to 30 seconds old. */
export function useCurrentTime(): number {
  return use(CurrentTimeContext);
}

export function useRelativeTime(timestamp: string): string {
  const { formatRelativeTime } = useDateFormatter();
  return formatRelativeTime(timestamp, useCurrentTime());
}
