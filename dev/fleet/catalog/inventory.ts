import type { FleetInventory } from '../../../server/src/fleet/records';
import { pickInteger, pickItem } from '../noise';
import type { SimulatedDevice } from '../SimulatedDevice';
import { profilesByKind } from './deviceKinds';

export function getMemoryGiB({ seed, kind }: SimulatedDevice): number {
  return pickItem(seed, 'memory', profilesByKind[kind].memorySizesGiB);
}

export function getMacAddress({ seed }: SimulatedDevice): string {
  const octets = [1, 2, 3, 4, 5].map((index) => pickInteger(seed, `mac${index}`, 16, 255).toString(16));
  return ['02', ...octets].join(':').toUpperCase();
}

export function getGatewayAddress({ ipAddress }: SimulatedDevice): string {
  return (ipAddress ?? '10.0.0.0').replace(/\d+$/, '1');
}

export function buildInventory(device: SimulatedDevice): FleetInventory {
  const { seed } = device;
  const { models, volumeSizesGiB } = profilesByKind[device.kind];
  const [manufacturer, model, processor] = pickItem(seed, 'model', models);
  const serialNumber = pickInteger(seed, 'serial', 36 ** 7, 36 ** 8 - 1)
    .toString(36)
    .toUpperCase();
  const valuesByCategory = {
    System: {
      Manufacturer: manufacturer,
      Model: model,
      'Serial number': serialNumber,
      'Operating system': device.os,
      Firmware: `1.${pickInteger(seed, 'firmware', 4, 28)}.0`,
    },
    Hardware: { Processor: processor, Memory: `${getMemoryGiB(device)} GB` },
    Storage: Object.fromEntries(Object.entries(volumeSizesGiB).map(([name, size]) => [name, `${size} GB`])),
    Network: {
      'IP address': device.ipAddress ?? 'None',
      Gateway: getGatewayAddress(device),
      'MAC address': getMacAddress(device),
    },
  };
  const items = Object.entries(valuesByCategory).flatMap(([category, values]) =>
    Object.entries(values).map(([label, value]) => ({ category, label, value })),
  );
  return { serialNumber, items };
}
