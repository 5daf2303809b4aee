import { createContext } from 'react';

interface SwipeAction {
  label: string;
  isSwiping: boolean;
  onAction: () => void;
}

/** Passes a SwipeRow's action to the Row inside it, which is the element that a screen reader focuses. */
export const SwipeActionContext = createContext<SwipeAction | null>(null);
