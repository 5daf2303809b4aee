import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FleetGroup } from '../../server/src/fleet/records';
import { profilesByKind, type DeviceKind } from './catalog/deviceKinds';
import { familyNames, getCustomerName, givenNames } from './catalog/names';
import { diskFillDurationMs } from './computeHealth';
import { getNoise, pickInteger, pickItem } from './noise';
import type { Fault, SimulatedDevice } from './SimulatedDevice';

const minGroupCount = 8;
const devicesPerGroup = 100;

const kindDistribution: DeviceKind[] = [
  ...Array<DeviceKind>(8).fill('workstation'),
  ...Array<DeviceKind>(5).fill('laptop'),
  ...Array<DeviceKind>(3).fill('windowsServer'),
  ...Array<DeviceKind>(2).fill('linuxServer'),
  ...Array<DeviceKind>(2).fill('mac'),
];

function getGroupId(index: number): string {
  return `mesh//${index + 1}`;
}

export function generateGroups(deviceCount: number): FleetGroup[] {
  const length = Math.max(minGroupCount, Math.round(deviceCount / devicesPerGroup));
  return Array.from({ length }, (_, index) => ({ id: getGroupId(index), name: getCustomerName(index) }));
}

/** Shares the channel of the device's name, so that a laptop is named after its user. */
function generateUserName(seed: number): string {
  return `${pickItem(seed, 'user', givenNames)}.${pickItem(seed, 'name', familyNames)}`;
}

type DeviceTemplate = Partial<SimulatedDevice> & { groupIndex?: number };

/** The first devices of every fleet, whatever its seed. */
function listFixedDevices(now: Date): DeviceTemplate[] {
  const createFault = (resource: Fault['resource'], ageMs: number): Fault => ({
    resource,
    startTime: now.getTime() - ageMs,
    endTime: Infinity,
  });
  return [
    { groupIndex: 0, kind: 'windowsServer', name: 'SRV-PRINT-01', serviceStates: { Spooler: 'stopped' } },
    { groupIndex: 0, kind: 'windowsServer', name: 'SERVER01' },
    { groupIndex: 1, kind: 'windowsServer', name: 'SERVER01' },
    { groupIndex: 0, kind: 'windowsServer', name: 'SRV-DC-01' },
    { groupIndex: 0, kind: 'linuxServer', name: 'SRV-WEB-01' },
    { groupIndex: 0, kind: 'workstation', name: 'ACCOUNTS-01' },
    { groupIndex: 0, kind: 'mac', name: 'MAC-DESIGN-01' },
    { groupIndex: 0, kind: 'laptop', name: 'LT-SALES-01', online: false },
    { groupIndex: 0, kind: 'workstation', name: 'WAREHOUSE-01', remoteId: null },
    { groupIndex: 1, kind: 'workstation', name: 'RECEPTION-01' },
    { groupIndex: 2, kind: 'linuxServer', name: 'SRV-BUILD-01', libraryCount: 3000 },
    {
      groupIndex: 0,
      kind: 'workstation',
      name: 'FRONTDESK-02',
      remoteId: '482115907',
      fault: createFault('cpu', 40 * millisecondsInMinute),
    },
    {
      groupIndex: 1,
      kind: 'windowsServer',
      name: 'SRV-FILES-01',
      fault: createFault('disk', diskFillDurationMs),
    },
    {
      groupIndex: 2,
      kind: 'windowsServer',
      name: 'SRV-SQL-01',
      fault: createFault('ram', 5 * millisecondsInHour),
    },
  ];
}

export interface DeviceGenerator {
  /** The next device of the seeded sequence. Fields of `template` replace the generated ones. */
  generateDevice(template?: DeviceTemplate): SimulatedDevice;
  generateFleet(size: number): SimulatedDevice[];
}

export function createDeviceGenerator(fleetSeed: number, groupCount: number, now: Date): DeviceGenerator {
  const counters = new Map<string, number>();
  const incrementCounter = (key: string): number => {
    const value = (counters.get(key) ?? 0) + 1;
    counters.set(key, value);
    return value;
  };
  const subtractMinutes = (minutes: number): Date => new Date(now.getTime() - minutes * millisecondsInMinute);

  function generateName(prefix: string): string {
    // Numbers 01 and 02 are reserved for the fixed devices.
    return `${prefix}-${String(incrementCounter(prefix) + 2).padStart(2, '0')}`;
  }

  function generateIpAddress(groupIndex: number): string {
    const network = `10.${10 + (groupIndex % 240)}`;
    const hostIndex = incrementCounter(network);
    return `${network}.${Math.floor(hostIndex / 200)}.${10 + (hostIndex % 200)}`;
  }

  function generateDevice(template: DeviceTemplate = {}): SimulatedDevice {
    const number = incrementCounter('device');
    const seed = getNoise(fleetSeed, 'device', number) * 2 ** 32;
    const {
      groupIndex = number % groupCount,
      kind = pickItem(seed, 'kind', kindDistribution),
      ...fields
    } = template;
    const { platform, isServer, namePrefixes, systems, offlineProbability } = profilesByKind[kind];
    const online = fields.online ?? getNoise(seed, 'online') >= offlineProbability;
    const hasDesktop = platform !== 'linux';
    const hasRustDesk = hasDesktop && (fields.name !== undefined || getNoise(seed, 'rustDesk') < 0.9);
    return {
      id: `node//${number}`,
      groupId: getGroupId(groupIndex),
      name: fields.name ?? generateName(pickItem(seed, 'name', namePrefixes)),
      os: pickItem(seed, 'os', systems),
      platform,
      isServer,
      hasDesktop,
      online,
      lastSeenAt: online ? null : subtractMinutes(pickInteger(seed, 'lastSeen', 30, 4000)),
      bootedAt: subtractMinutes(pickInteger(seed, 'boot', 11_000, isServer ? 90_000 : 20_000)),
      ipAddress: generateIpAddress(groupIndex),
      signedInUser: isServer ? null : generateUserName(seed),
      seed,
      kind,
      remoteId: hasRustDesk ? String(pickInteger(seed, 'remoteId', 100_000_000, 999_999_999)) : null,
      ...fields,
    };
  }

  function generateFleet(size: number): SimulatedDevice[] {
    const templates = listFixedDevices(now);
    return Array.from({ length: size }, (_, index) => generateDevice(templates[index]));
  }

  return { generateDevice, generateFleet };
}
