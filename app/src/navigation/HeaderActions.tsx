import { useLayoutEffect, type ReactNode } from 'react';
import { Stack } from '../ui/Stack';
import { useAppNavigation } from './routes';

/** Renders its children at the trailing end of the screen's navigation header. */
export function HeaderActions({ children }: { children: ReactNode }): null {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <Stack direction="row">{children}</Stack> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}
