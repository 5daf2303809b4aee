import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pMap from 'p-map';
import type { Logger } from 'pino';
import type { FleetEvent } from '../Fleet';
import type { ControlClient } from './control/ControlClient';
import { parseEvent, type ControlMessage } from './control/messages';
import { readDevice } from './readNode';

const minReconnectDelayMs = 500;
const maxReconnectDelayMs = 15_000;
const deviceReadConcurrency = 8;

const deviceActions = ['addnode', 'changenode', 'nodeconnect', 'nodemeshchange', 'removenode'];
const groupActions = ['createmesh', 'deletemesh', 'meshchange'];
const userActions = [
  ...groupActions,
  ...['accountcreate', 'accountchange', 'accountremove'],
  ...['createusergroup', 'usergroupchange', 'deleteusergroup'],
  // Rights on a directly linked device include those on its group.
  'nodemeshchange',
];

type Listener = (event: FleetEvent) => void;

export function subscribe(client: ControlClient, logger: Logger, listener: Listener): () => void {
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, client.closeSignal]);
  const emit: Listener = (event) => {
    if (!signal.aborted) listener(event);
  };
  const queueDeviceRead = createDeviceReadQueue(client, logger, emit);

  function handleMessage(message: ControlMessage): void {
    const event = parseEvent(message);
    if (!event) return;
    const deviceId = event.nodeid ?? event.node?._id;
    if (deviceId && deviceActions.includes(event.action))
      queueDeviceRead(deviceId, event.action === 'removenode');
    if (groupActions.includes(event.action)) emit({ type: 'groupsChanged' });
    if (userActions.includes(event.action)) emit({ type: 'usersChanged' });
  }

  async function followEvents(): Promise<void> {
    let reconnectDelayMs = minReconnectDelayMs;
    while (!signal.aborted) {
      try {
        const connection = await client.connect();
        reconnectDelayMs = minReconnectDelayMs;
        emit({ type: 'connected' });
        connection.on('message', handleMessage);
        await once(connection, 'close', { signal }).finally(() => connection.off('message', handleMessage));
        emit({ type: 'disconnected' });
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error }, 'Cannot connect to MeshCentral');
      }
      await delay(reconnectDelayMs, undefined, { signal }).catch(() => undefined);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, maxReconnectDelayMs);
    }
  }

  void followEvents();
  return () => controller.abort();
}

/**
 * Events carry only part of a device's record and no sequence number, so each one triggers a fresh read.
 * Reads of one device never overlap, and a burst of events about it costs at most two.
 */
function createDeviceReadQueue(
  client: ControlClient,
  logger: Logger,
  emit: Listener,
): (deviceId: string, isRemoval: boolean) => void {
  const isRemovalByDeviceId = new Map<string, boolean>();
  let isDraining = false;

  async function publishDevice([deviceId, isRemoval]: [string, boolean]): Promise<void> {
    try {
      const device = await readDevice(client, deviceId);
      if (device) emit({ type: 'deviceChanged', device });
      else if (isRemoval) emit({ type: 'deviceRemoved', deviceId });
    } catch (error) {
      logger.debug({ err: error, deviceId }, 'Cannot read a changed device; the next reconcile covers it');
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (isRemovalByDeviceId.size > 0) {
      const batch = [...isRemovalByDeviceId];
      isRemovalByDeviceId.clear();
      await pMap(batch, publishDevice, { concurrency: deviceReadConcurrency });
    }
    isDraining = false;
  }

  return (deviceId, isRemoval) => {
    if (!isRemovalByDeviceId.get(deviceId)) isRemovalByDeviceId.set(deviceId, isRemoval);
    if (!isDraining) void drainQueue();
  };
}
