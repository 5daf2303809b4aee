import { useEffect, useRef, type RefObject } from 'react';

/** For the callbacks of a request, which can outlive its component. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return isMounted;
}
