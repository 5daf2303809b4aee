import { randomUUID } from 'node:crypto';
import { deviceRights, roles, type DeviceRight, type ServiceState } from '@handrail/contract';
import { omit } from 'es-toolkit';
import { FleetError } from '../../server/src/fleet/FleetError';
import type { FleetGroup, FleetUser, HealthSample } from '../../server/src/fleet/records';
import type { Consent, FleetState, OperationOverride, SimulatedGuestLink } from './FleetState';
import type { SimulatedDevice } from './SimulatedDevice';
import { createUser, defaultRightsByRole } from './users';

/** Changes the simulated fleet as its operator, its devices and its network would. Every id is a fleet id. */
export class FleetControls {
  constructor(private readonly state: FleetState) {}

  setReachable(isReachable: boolean): void {
    if (this.state.isReachable === isReachable) return;
    this.state.isReachable = isReachable;
    this.state.emitEvent({ type: isReachable ? 'connected' : 'disconnected' });
  }

  /** While muted, a subscriber learns of changes only from listings. */
  setEventsMuted(areEventsMuted: boolean): void {
    this.state.areEventsMuted = areEventsMuted;
  }

  /** The interceptor receives each listing after it was taken, and may delay, change or reject it. */
  interceptListings(interceptor: FleetState['listingInterceptor']): void {
    this.state.listingInterceptor = interceptor;
  }

  /** Lasts until `interceptListings(null)`. */
  failListings(): void {
    this.interceptListings(() => Promise.reject(new FleetError('timeout', 'The device listing timed out')));
  }

  listDevices(): SimulatedDevice[] {
    return [...this.state.devices.values()];
  }

  getDevice(deviceId: string): SimulatedDevice {
    return this.state.getDevice(deviceId);
  }

  /** By default an online workstation in the first group. Pass a removed device to restore it. */
  addDevice(fields: Partial<SimulatedDevice> = {}): SimulatedDevice {
    const device = this.state.generator.generateDevice({ groupIndex: 0, kind: 'workstation', ...fields });
    this.state.devices.set(device.id, device);
    this.state.updateDevice(device.id, {});
    return device;
  }

  /** A `groupId` in `patch` moves the device. */
  updateDevice(deviceId: string, patch: Partial<SimulatedDevice>): void {
    this.state.updateDevice(deviceId, patch);
  }

  removeDevice(deviceId: string): SimulatedDevice {
    const device = this.getDevice(deviceId);
    this.state.devices.delete(deviceId);
    this.state.emitEvent({ type: 'deviceRemoved', deviceId });
    return device;
  }

  /** Fixes the given readings; the others keep moving. */
  setHealth(deviceId: string, health: Partial<HealthSample>): void {
    this.getDevice(deviceId).healthOverride = health;
  }

  setServiceState(deviceId: string, serviceName: string, serviceState: ServiceState): void {
    this.state.setServiceState(deviceId, serviceName, serviceState);
  }

  findGroup(name: string): FleetGroup {
    const group = [...this.state.groups.values()].find((candidate) => candidate.name === name);
    if (!group) throw new Error(`No device group is named "${name}"`);
    return group;
  }

  /** The users named after roles get their default rights in the new group. */
  addGroup(name: string, id = `mesh//${randomUUID()}`): FleetGroup {
    this.state.groups.set(id, { id, name });
    for (const role of roles) {
      const user = this.state.usersByName.get(role);
      if (user) user.groupRights[id] = defaultRightsByRole[role];
    }
    this.state.emitEvent({ type: 'groupsChanged' });
    return { id, name };
  }

  renameGroup(groupId: string, name: string): void {
    this.state.groups.set(groupId, { id: groupId, name });
    this.state.emitEvent({ type: 'groupsChanged' });
  }

  /** Also removes the group's devices and every right in it. */
  removeGroup(groupId: string): void {
    this.state.groups.delete(groupId);
    for (const device of this.listDevices()) {
      if (device.groupId === groupId) this.state.devices.delete(device.id);
    }
    for (const user of this.state.usersByName.values()) user.groupRights = omit(user.groupRights, [groupId]);
    this.state.emitEvent({ type: 'groupsChanged' });
  }

  setConsent(groupId: string, consent: Consent): void {
    this.state.consentByGroupId.set(groupId, consent);
    this.state.emitter.emit('change');
  }

  /** By default the user has every right in every group. */
  addUser(name: string, fields: Partial<FleetUser> = {}): FleetUser {
    this.state.usersByName.set(name, createUser(name, [...this.state.groups.keys()], [...deviceRights]));
    this.updateUser(name, fields);
    return this.getUser(name);
  }

  updateUser(name: string, patch: Partial<FleetUser>): void {
    Object.assign(this.getUser(name), patch);
    this.state.emitEvent({ type: 'usersChanged' });
  }

  removeUser(name: string): void {
    this.state.usersByName.delete(name);
    this.state.emitEvent({ type: 'usersChanged' });
  }

  /** Null hides the group from the user. An empty array leaves it visible. */
  setGroupRights(userName: string, groupId: string, rights: readonly DeviceRight[] | null): void {
    const others = omit(this.getUser(userName).groupRights, [groupId]);
    this.updateUser(userName, { groupRights: rights ? { ...others, [groupId]: [...rights] } : others });
  }

  /** Null removes the device's own grant, so that its group's rights apply. */
  setDeviceRights(userName: string, deviceId: string, rights: readonly DeviceRight[] | null): void {
    const others = omit(this.getUser(userName).deviceRights, [deviceId]);
    this.updateUser(userName, { deviceRights: rights ? { ...others, [deviceId]: [...rights] } : others });
  }

  /** Applies to operations that start later. `{}` restores the simulated behaviour. */
  overrideOperations(override: OperationOverride): void {
    this.state.operationOverride = override;
  }

  /** Every operation that reached a device, oldest first. */
  listOperations(): FleetState['operationLog'] {
    return [...this.state.operationLog];
  }

  /** The links that are neither revoked nor expired. */
  listGuestLinks(): SimulatedGuestLink[] {
    return [...this.state.guestLinks.values()].filter(
      ({ expiresAt }) => expiresAt > this.state.clock.getTime(),
    );
  }

  private getUser(name: string): FleetUser {
    const user = this.state.usersByName.get(name);
    if (!user) throw new Error(`No fleet user is named "${name}"`);
    return user;
  }
}
