import type { ProcessItem, ServiceItem, ServiceState, SoftwareItem } from '@handrail/contract';
import type { FleetOperation, OperationObserver, OperationResult } from './operations';
import type {
  DiagnosticResult,
  FleetDevice,
  FleetInventory,
  FleetListing,
  FleetUser,
  GuestLink,
  GuestLinkRequest,
  HealthSample,
} from './records';

export type FleetEvent =
  /** Events may have been missed before `connected`, so the subscriber reconciles. */
  | { type: 'connected' | 'disconnected' }
  | { type: 'groupsChanged' | 'usersChanged' }
  | { type: 'deviceChanged'; device: FleetDevice }
  | { type: 'deviceRemoved'; deviceId: string };

/**
 * The source of real devices. Every method connects on demand and rejects with a FleetError.
 * All but `runOperation` have their own timeout and never prompt a device's user for consent.
 */
export interface Fleet {
  /** Rejects rather than return a partial listing. */
  listDevices(): Promise<FleetListing>;
  listUsers(): Promise<FleetUser[]>;
  /** Emits `connected` first and reconnects until the returned function is called. */
  subscribe(listener: (event: FleetEvent) => void): () => void;

  /** The current record, uncached. Null when the device does not exist. */
  readDevice(deviceId: string): Promise<FleetDevice | null>;
  /** Reading volumes is the expensive part; without `includeVolumes` they are null. */
  readHealth(deviceId: string, options: { includeVolumes: boolean }): Promise<HealthSample>;
  /** The last inventory that the device reported. Works while the device is offline. */
  readInventory(deviceId: string): Promise<FleetInventory>;
  readSoftware(deviceId: string): Promise<Omit<SoftwareItem, 'deviceId'>[]>;
  /** `skipsTerminal` leaves out what only a script can read: start types, and some systems' states. */
  readServices(
    deviceId: string,
    options?: { skipsTerminal: boolean },
  ): Promise<Omit<ServiceItem, 'deviceId'>[]>;
  readServiceState(deviceId: string, serviceName: string): Promise<ServiceState>;
  readProcesses(deviceId: string): Promise<ProcessItem[]>;
  /** The RustDesk id, or null when RustDesk is not running. `unsupported` when reading it would prompt. */
  readRemoteId(deviceId: string): Promise<string | null>;

  /**
   * Runs the operation at most once and resolves when its process exits. The caller confirms the effect
   * (a new boot time, a service state) and sets the deadline through `observer.signal`.
   */
  runOperation(
    deviceId: string,
    operation: FleetOperation,
    observer: OperationObserver,
  ): Promise<OperationResult>;

  /** A desktop-only link that keeps the consent prompt of the device's group. */
  createGuestLink(deviceId: string, request: GuestLinkRequest): Promise<GuestLink>;
  /** Resolves also when the link has already expired. */
  revokeGuestLink(deviceId: string, linkId: string): Promise<void>;

  /** Checks the connection and the service account's rights. Never rejects. */
  runDiagnostics(): Promise<DiagnosticResult[]>;
  close(): Promise<void>;
}
