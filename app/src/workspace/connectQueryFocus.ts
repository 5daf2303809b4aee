import { focusManager } from '@tanstack/react-query';
import type { AppLifecycle, Unsubscribe } from '../ports/environment';

/** TanStack Query detects focus only in a browser, so on a phone its polls would continue in the background. */
export function connectQueryFocus(lifecycle: AppLifecycle): Unsubscribe {
  const updateFocus = (): void => focusManager.setFocused(lifecycle.getState() === 'active');
  updateFocus();
  return lifecycle.subscribe(updateFocus);
}
