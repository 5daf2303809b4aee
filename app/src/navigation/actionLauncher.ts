import { createContext, use } from 'react';

export interface ActionRequest {
  /** More than one makes a bulk run. */
  deviceIds: readonly string[];
  /** Without it, the Actions menu opens first. */
  actionKey?: string;
  /**
   * `serviceName` for the service actions; `pid` and `processName` for `endProcess`. For `runScript`, a
   * `scriptId` or a `builtInKey` skips the script picker, provided that the library still has that script.
   */
  parameters?: Record<string, unknown>;
  /** Called once the job or the bulk run exists. */
  onStarted?: () => void;
}

type LaunchAction = (request: ActionRequest) => void;

export const ActionLauncherContext = createContext<LaunchAction | null>(null);

/** Opens the sheets that choose, confirm and start an action, over the current screen. */
export function useActionLauncher(): LaunchAction {
  const launchAction = use(ActionLauncherContext);
  if (!launchAction) throw new Error('useActionLauncher was called outside ActionLauncherContext');
  return launchAction;
}
