import { ApiError, endpoints, MalformedResponseError } from '@handrail/contract';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports/Ports';
import type { ActiveSession, CallEndpoint } from '../session/ActiveSession';
import { UnreachableError } from '../session/errors';
import { extractRecords } from './extractRecords';
import { openStore } from './openStore';
import type { Workspace, WorkspaceStatus } from './Workspace';

const reconnectIntervalMs = 5000;

export async function openWorkspace(
  session: ActiveSession,
  { connectivity, lifecycle }: Ports,
): Promise<Workspace> {
  const { store, queryClient } = await openStore(session.database);
  const status = createStore<WorkspaceStatus>(() => ({
    connection: connectivity.isConnected() ? 'online' : 'noNetwork',
    hasStoreFailed: false,
  }));

  async function trackConnection<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      status.setState({ connection: 'online' });
      return result;
    } catch (error) {
      if (error instanceof ApiError) status.setState({ connection: 'online' });
      // A body that is not JSON came from a captive portal or a proxy, not from the workspace server.
      const isIntercepted = error instanceof MalformedResponseError && error.cause instanceof SyntaxError;
      if (error instanceof UnreachableError || isIntercepted) {
        status.setState({ connection: connectivity.isConnected() ? 'unreachable' : 'noNetwork' });
      }
      throw error;
    }
  }

  const callEndpoint: CallEndpoint = async (name, input, options) => {
    const response = await trackConnection(session.callEndpoint(name, input, options));
    // The server has acted, so a failure to store its answer must not fail the call.
    await store.saveRecords(extractRecords(endpoints[name].response, response)).catch(() => {
      status.setState({ hasStoreFailed: true });
    });
    return response;
  };

  async function checkConnection(): Promise<void> {
    await trackConnection(session.refreshProfile()).catch(() => undefined);
  }

  async function refresh(): Promise<void> {
    await Promise.all([checkConnection(), queryClient.invalidateQueries({ queryKey: ['server'] })]);
  }

  function start(): () => void {
    void checkConnection();
    const reconnectTimer = setInterval(() => {
      if (status.getState().connection === 'unreachable') void checkConnection();
    }, reconnectIntervalMs);
    const unsubscribeFromNetwork = connectivity.subscribe((isConnected) => {
      if (isConnected) void refresh();
      else status.setState({ connection: 'noNetwork' });
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe((state) => {
      if (state === 'active') void refresh();
    });
    return () => {
      clearInterval(reconnectTimer);
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  }

  return { profile: session.profile, status, store, queryClient, callEndpoint, refresh, start };
}
