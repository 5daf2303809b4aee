import type { ReactElement, ReactNode } from 'react';
import { ActionLauncherContext } from '../../navigation/actionLauncher';

export function ActionLauncherProvider({ children }: { children: ReactNode }): ReactElement {
  return <ActionLauncherContext value={() => undefined}>{children}</ActionLauncherContext>;
}
