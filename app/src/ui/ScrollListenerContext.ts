import { createContext } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Receives the scroll events of the Screen or List inside its provider. */
export const ScrollListenerContext = createContext<ScrollViewProps['onScroll']>(undefined);
