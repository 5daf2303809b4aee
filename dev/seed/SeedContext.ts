import type { Role } from '@handrail/contract';
import type { DeviceRow } from '../../server/src/core/access/authorize';
import type { Services } from '../../server/src/core/services';
import type { SimulatedFleet } from '../fleet/simulatedFleet';
import type { Account } from '../workspace/accounts';

export interface SeedContext {
  services: Services;
  fleet: SimulatedFleet;
  accounts: Record<Role, Account>;
  /** The devices that get a history, in the fleet's order. A small FLEET_SIZE omits some fixed devices. */
  devices: DeviceRow[];
}
