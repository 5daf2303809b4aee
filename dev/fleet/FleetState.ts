import { EventEmitter } from 'node:events';
import { roles, type ServiceState } from '@handrail/contract';
import type { Clock } from '../../server/src/core/services';
import type { FleetEvent } from '../../server/src/fleet/Fleet';
import { FleetError } from '../../server/src/fleet/FleetError';
import type { FleetOperation } from '../../server/src/fleet/operations';
import type {
  FleetGroup,
  FleetListing,
  FleetUser,
  GuestLink,
  GuestLinkRequest,
} from '../../server/src/fleet/records';
import { createDeviceGenerator, generateGroups, type DeviceGenerator } from './generateDevices';
import { convertToFleetDevice, type SimulatedDevice } from './SimulatedDevice';
import { createUser, defaultRightsByRole } from './users';

export interface SimulatedFleetOptions {
  size?: number;
  seed?: number;
  /** The delay before each chunk of an operation's output. A reboot takes about 30 steps. */
  stepMs?: number;
  clock?: Clock;
}

/** How the users of a group's devices answer a consent prompt. `pending` waits for another value. */
export type Consent = 'notRequired' | 'pending' | 'granted' | 'denied';

/** Replaces parts of what every operation does. An omitted field keeps the simulated behaviour. */
export interface OperationOverride {
  /** Emitted chunk by chunk, with no delay. */
  output?: Iterable<string> | AsyncIterable<string>;
  exitCode?: number | null;
  /** What follows the output. `hang` runs until aborted; a promise delays the exit until it resolves. */
  ending?: 'hang' | 'disconnect' | Promise<unknown>;
  /** By default an operation has its effect unless its exit code is nonzero. */
  hasEffect?: boolean;
}

export type SimulatedGuestLink = GuestLink & GuestLinkRequest & { deviceId: string; expiresAt: Date };

/** The mutable state behind the simulated fleet and its controls. */
export class FleetState {
  /** `event` is what subscribers receive. `change` wakes running operations, also while events are muted. */
  readonly emitter = new EventEmitter<{ event: [FleetEvent]; change: [] }>().setMaxListeners(0);
  readonly clock: Clock;
  readonly stepMs: number;
  readonly generator: DeviceGenerator;
  readonly groups: Map<string, FleetGroup>;
  readonly devices: Map<string, SimulatedDevice>;
  readonly usersByName: Map<string, FleetUser>;
  readonly consentByGroupId = new Map<string, Consent>();
  readonly operationLog: { deviceId: string; operation: FleetOperation }[] = [];
  readonly guestLinks = new Map<string, SimulatedGuestLink>();
  isReachable = true;
  areEventsMuted = false;
  operationOverride: OperationOverride = {};
  listingInterceptor: ((listing: FleetListing) => FleetListing | Promise<FleetListing>) | null = null;

  constructor({
    size = 150,
    seed = 1,
    stepMs = 400,
    clock = { getTime: () => new Date() },
  }: SimulatedFleetOptions) {
    this.clock = clock;
    this.stepMs = stepMs;
    this.groups = new Map(generateGroups(size).map((group) => [group.id, group]));
    this.generator = createDeviceGenerator(seed, this.groups.size, clock.getTime());
    this.devices = new Map(this.generator.generateFleet(size).map((device) => [device.id, device]));
    this.usersByName = new Map(
      roles.map((role) => [role, createUser(role, [...this.groups.keys()], defaultRightsByRole[role])]),
    );
  }

  emitEvent(event: FleetEvent): void {
    const isDeliverable = this.isReachable || event.type === 'disconnected';
    if (isDeliverable && !this.areEventsMuted) this.emitter.emit('event', event);
    this.emitter.emit('change');
  }

  assertReachable(): void {
    if (!this.isReachable) throw new FleetError('unreachable', 'The simulated fleet is unreachable');
  }

  getDevice(deviceId: string): SimulatedDevice {
    const device = this.devices.get(deviceId);
    if (!device) throw new FleetError('deviceOffline', `No device has the fleet id "${deviceId}"`);
    return device;
  }

  getOnlineDevice(deviceId: string): SimulatedDevice {
    this.assertReachable();
    const device = this.getDevice(deviceId);
    if (!device.online) throw new FleetError('deviceOffline', `Device ${device.name} is offline`);
    return device;
  }

  getConsent(device: SimulatedDevice): Consent {
    return this.consentByGroupId.get(device.groupId) ?? 'notRequired';
  }

  updateDevice(deviceId: string, patch: Partial<SimulatedDevice>): void {
    const device = this.getDevice(deviceId);
    if (patch.online === !device.online) device.lastSeenAt = patch.online ? null : this.clock.getTime();
    Object.assign(device, patch);
    this.emitEvent({ type: 'deviceChanged', device: convertToFleetDevice(device) });
  }

  setServiceState(deviceId: string, serviceName: string, serviceState: ServiceState): void {
    const device = this.getDevice(deviceId);
    device.serviceStates = { ...device.serviceStates, [serviceName]: serviceState };
  }
}
