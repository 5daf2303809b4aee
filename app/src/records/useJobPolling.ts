import { useEffect, useState } from 'react';
import { usePorts } from '../ports/PortsContext';

const pollIntervalMs = 3000;
const pollDurationMs = 10 * 60_000;

/** The interval at which a screen polls unfinished jobs. False once the screen has been open for 10 minutes. */
export function useJobPolling(): number | false {
  const { clock } = usePorts();
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    const expiresAtMs = clock.getMonotonicTime() + pollDurationMs;
    const timer = setInterval(() => setHasExpired(clock.getMonotonicTime() >= expiresAtMs), pollIntervalMs);
    return () => clearInterval(timer);
  }, [clock]);
  return !hasExpired && pollIntervalMs;
}
