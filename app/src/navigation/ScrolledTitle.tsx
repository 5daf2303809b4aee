import { useCallback, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { ScrollListenerContext } from '../ui/ScrollListenerContext';
import { useAppNavigation } from './routes';

/** The screen's margin and one line of a record's name. */
const nameEndOffset = 44;

/** Shows `title` in the navigation header, in place of the route's name, once the record's name has scrolled away. */
export function ScrolledTitle({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > nameEndOffset),
    [],
  );
  useLayoutEffect(() => {
    if (!isScrolled) return;
    navigation.setOptions({ title });
    return () => navigation.setOptions({ title: undefined });
  }, [navigation, isScrolled, title]);
  return <ScrollListenerContext value={handleScroll}>{children}</ScrollListenerContext>;
}
