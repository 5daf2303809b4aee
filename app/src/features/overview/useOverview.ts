import type { Overview } from '@handrail/contract';
import type { Query } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';

const pollIntervalMs = 15_000;

export function useOverview(): Query<Overview> {
  return useResponse('getOverview', {});
}

/** When the workspace lost MeshCentral, or null while it is reachable. Its poll also refreshes `useOverview`. */
export function useFleetStaleSince(): string | null {
  const status = useResponse('getOverview', {}, { getPollIntervalMs: () => pollIntervalMs }).data
    ?.fleetStatus;
  return status && !status.reachable ? status.since : null;
}
