import { z } from 'zod';
import type { FleetInventory } from '../../records';
import { defineRows, optionalText, parseRows, requiredText } from './fields';
import type { Hardware } from './hardware';

type Entry = [label: string, value: string | null | undefined];

const addressSchema = z.object({
  address: requiredText.refine((address) => !/^(127\.|169\.254\.|::1$|fe80:)/i.test(address)),
  mac: optionalText,
});

export const networkInterfacesSchema = z
  .record(z.string(), z.unknown())
  .transform((interfaces) =>
    parseRows(z.tuple([requiredText, defineRows(addressSchema)]), Object.entries(interfaces)),
  )
  .catch([]);
type NetworkInterfaces = z.output<typeof networkInterfacesSchema>;

export function buildInventory(
  os: string | null,
  hardware: Hardware,
  interfaces: NetworkInterfaces,
): FleetInventory {
  const { identifiers, memoryBytes } = hardware;
  const serialNumber = identifiers.bios_serial ?? identifiers.board_serial;
  const disks = identifiers.storage_devices.map(({ Model, Size }) =>
    Size ? `${Model}, ${Math.round(Size / 1e9)} GB` : Model,
  );
  const entriesByCategory: Record<string, Entry[]> = {
    System: [
      ['Manufacturer', identifiers.board_vendor],
      ['Model', identifiers.product_name ?? identifiers.board_name],
      ['Serial number', serialNumber],
      ['Asset tag', identifiers.chassis_assettag],
      ['Firmware', [identifiers.bios_vendor, identifiers.bios_version].filter(Boolean).join(' ')],
      ['Boot mode', identifiers.bios_mode],
    ],
    'Operating system': [
      ['Name', os],
      ['Build', hardware.osBuild],
      ['Kernel', hardware.kernel],
      ['Architecture', hardware.architecture],
      ['Domain', hardware.domain],
    ],
    Hardware: [
      ['Processor', identifiers.cpu_name],
      ['Memory', memoryBytes ? `${Number((memoryBytes / 1024 ** 3).toFixed(1))} GB` : null],
      ...numberEntries('Graphics', identifiers.gpu_name),
      ...numberEntries('Disk', disks),
    ],
    Network: [
      ...interfaces.flatMap(([name, addresses]): Entry[] => [
        [name, addresses.map(({ address }) => address).join(', ')],
        [`${name} MAC address`, addresses[0]?.mac],
      ]),
      ['DNS servers', hardware.dnsServers.join(', ')],
    ],
  };
  const items = Object.entries(entriesByCategory).flatMap(([category, entries]) =>
    entries.flatMap(([label, value]) => (value ? [{ category, label, value }] : [])),
  );
  return { serialNumber, items };
}

function numberEntries(label: string, values: string[]): Entry[] {
  return values.map((value, index) => [values.length > 1 ? `${label} ${index + 1}` : label, value]);
}
