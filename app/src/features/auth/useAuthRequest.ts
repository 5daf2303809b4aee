import { useRef, useState } from 'react';

interface AuthRequest {
  isPending: boolean;
  /** What the last request rejected with, or null. */
  error: unknown;
  /** Ignored while a request is pending, which absorbs a double tap or a repeated Return. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

/** The state of a request made while signed out, when there is no workspace for `useWrite`. */
export function useAuthRequest(): AuthRequest {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isPendingRef = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    await request().catch(setError);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, error, runRequest };
}
