import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ActionLauncherContext, type ActionRequest } from '../../navigation/actionLauncher';
import { ActionFlow } from './ActionFlow';

export function ActionLauncherProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ActionRequest | null>(null);
  // A second tap that lands before the sheet appears must not change the target of the first.
  const launchAction = useCallback((next: ActionRequest) => setRequest((current) => current ?? next), []);
  return (
    <ActionLauncherContext value={launchAction}>
      {children}
      {request && <ActionFlow request={request} onEnd={() => setRequest(null)} />}
    </ActionLauncherContext>
  );
}
