import type { Stop } from '../../core/feature';
import type { Services } from '../../core/services';
import { applyDeviceEvents, type DeviceEvent } from './applyDeviceEvents';
import { reportNewConnection } from './fleetStatus';
import { reconcileFleet } from './reconcileFleet';
import { refreshFleetUsers } from './refreshFleetUsers';
import { collectSerialNumbers } from './serialNumbers';

export function followFleetEvents(services: Services): Stop {
  const controller = new AbortController();
  const { signal } = controller;
  const lastRunsByTask = new Map<string, Promise<void>>();
  const pendingEventsByDeviceId = new Map<string, DeviceEvent>();
  let hasNewConnection = false;

  /** Returns a function that requests a run. All requests made during one run share the next. */
  function coalesceRuns(task: string, run: () => Promise<void>): () => void {
    let isRequested = false;
    return () => {
      if (isRequested) return;
      isRequested = true;
      const nextRun = Promise.resolve(lastRunsByTask.get(task))
        .then(() => {
          isRequested = false;
          signal.throwIfAborted();
          return run();
        })
        .catch((err: unknown) => {
          if (!signal.aborted) services.logger.warn({ err, task }, 'Fleet event task failed');
        });
      lastRunsByTask.set(task, nextRun);
    };
  }

  const requestSerialNumbers = coalesceRuns('collectSerialNumbers', () =>
    collectSerialNumbers(services, signal),
  );
  const requestUserRefresh = coalesceRuns('refreshFleetUsers', () => refreshFleetUsers(services));
  const requestReconcile = coalesceRuns('reconcileFleet', async () => {
    if (hasNewConnection) {
      hasNewConnection = false;
      await reportNewConnection(services);
    }
    await reconcileFleet(services, signal);
    requestSerialNumbers();
  });
  const requestEventWrite = coalesceRuns('applyDeviceEvents', async () => {
    const events = [...pendingEventsByDeviceId.values()];
    pendingEventsByDeviceId.clear();
    let appliedCount = 0;
    try {
      appliedCount = await applyDeviceEvents(services, events);
    } finally {
      if (appliedCount < events.length) requestReconcile();
    }
  });

  const unsubscribe = services.fleet.subscribe((event) => {
    switch (event.type) {
      case 'deviceChanged':
        pendingEventsByDeviceId.set(event.device.id, event);
        return requestEventWrite();
      case 'deviceRemoved':
        pendingEventsByDeviceId.set(event.deviceId, event);
        return requestEventWrite();
      case 'usersChanged':
        return requestUserRefresh();
      case 'connected':
        hasNewConnection = true;
        return requestReconcile();
      // After `disconnected`, the failure of the reconcile is what reports the fleet as unreachable.
      case 'disconnected':
      case 'groupsChanged':
        return requestReconcile();
    }
  });

  return async () => {
    unsubscribe();
    controller.abort();
    await Promise.all(lastRunsByTask.values());
  };
}
