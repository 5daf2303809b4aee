import { endpoints } from '@handrail/contract';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports/Ports';
import type { ActiveSession, CallEndpoint } from '../session/ActiveSession';
import { SessionClosedError } from '../session/errors';
import { createConnectionTracker } from './createConnectionTracker';
import { createStoringCaller } from './createStoringCaller';
import { openStore } from './openStore';
import { monitorWrites } from './store/monitorWrites';
import { createSynchronizer } from './sync/createSynchronizer';
import { loadSyncState } from './sync/syncNextPage';
import type { Workspace, WorkspaceStatus } from './Workspace';

const reconnectIntervalMs = 5000;
const syncIntervalMs = 15_000;

export async function openWorkspace(
  session: ActiveSession,
  { clock, connectivity, lifecycle, settings }: Ports,
): Promise<Workspace> {
  const status = createStore<WorkspaceStatus>(() => ({
    connection: connectivity.isConnected() ? 'online' : 'noNetwork',
    hasStoreFailed: false,
  }));
  const database = monitorWrites(session.database, (hasStoreFailed) => status.setState({ hasStoreFailed }));
  const { store, queryClient } = await openStore(database, settings.appVersion);
  status.setState({ sync: await loadSyncState(store) });

  const { trackRequest, reportNetworkLoss } = createConnectionTracker(connectivity, (connection) =>
    status.setState({ connection }),
  );

  async function refreshProfile(): Promise<void> {
    await trackRequest(session.refreshProfile()).catch(() => undefined);
  }

  let isStopped = false;
  const callAndStore = createStoringCaller(async (name, input, options) => {
    const response = await trackRequest(session.callEndpoint(name, input, options));
    // The session can outlive this workspace and open another one on the same database.
    if (isStopped) throw new SessionClosedError();
    return response;
  }, store);
  const synchronize = createSynchronizer(
    { store, clock, callEndpoint: callAndStore, onReset: () => void refreshProfile() },
    session.profile.getState().user.id,
    (sync) => status.setState({ sync }),
  );

  const callEndpoint: CallEndpoint = async (name, input, options) => {
    const response = await callAndStore(name, input, options);
    // A write also changes records that are not in its answer, as resolving an alert does to its device.
    if (endpoints[name].method !== 'GET') void synchronize();
    return response;
  };

  async function refresh(): Promise<void> {
    void synchronize();
    await Promise.all([refreshProfile(), queryClient.invalidateQueries({ queryKey: ['server'] })]);
  }

  function repeatWhile(
    connection: WorkspaceStatus['connection'],
    intervalMs: number,
    task: () => Promise<void>,
  ): () => void {
    const timer = setInterval(() => {
      if (lifecycle.getState() === 'active' && status.getState().connection === connection) void task();
    }, intervalMs);
    return () => clearInterval(timer);
  }

  function start(): () => void {
    isStopped = false;
    void refreshProfile();
    void synchronize();
    const cleanups = [
      repeatWhile('online', syncIntervalMs, synchronize),
      repeatWhile('unreachable', reconnectIntervalMs, refreshProfile),
      // iOS does not report a network that returned while the app was suspended.
      repeatWhile('noNetwork', reconnectIntervalMs, refreshProfile),
      status.subscribe(({ connection }, previous) => {
        if (connection === 'online' && previous.connection !== 'online') void synchronize();
      }),
      connectivity.subscribe((isConnected) => {
        if (isConnected) void refresh();
        else reportNetworkLoss();
      }),
      lifecycle.subscribe((state) => {
        if (state === 'active') void refresh();
      }),
    ];
    return () => {
      isStopped = true;
      cleanups.forEach((cleanup) => cleanup());
    };
  }

  return { profile: session.profile, status, store, queryClient, callEndpoint, refresh, start };
}
