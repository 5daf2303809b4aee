import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hardwareSchema } from './hardware';
import { networkInterfacesSchema } from './inventory';
import { nodeSchema } from './nodes';
import { parseAgentProcesses, parseScriptProcesses } from './processes';
import { parseAgentServices, parseScriptServices } from './services';
import { parseSoftware } from './software';
import { utilizationSchema } from './utilization';
import { linuxVolumesSchema, windowsVolumesSchema } from './volumes';

const text = fc.string({ unit: fc.constantFrom('\0', '\ud83d', '\t', '\n', '1', '.', '/', 'G', 'é', ' ') });
const value = fc.oneof(text, fc.jsonValue());

const parsers: Record<string, (first: unknown, second: unknown) => unknown> = {
  node: (osdesc, other) =>
    nodeSchema.parse({
      _id: 'id',
      name: 'name',
      osdesc,
      users: [other],
      lastbootuptime: other,
      agent: other,
    }),
  software: (name, date) => parseSoftware([name, { name, date, version: date }]),
  services: (name, state) => parseAgentServices([name, { name, state, status: state, description: state }]),
  processes: (cmd, user) => parseAgentProcesses({ 1: cmd, 2: { cmd, user } }, 'linux'),
  utilization: (total, memory) => utilizationSchema.parse({ cpu: { total }, memory }),
  interfaces: (address, mac) => networkInterfacesSchema.parse({ eth0: [{ address, mac }], eth1: mac }),
  hardware: (size, name) =>
    hardwareSchema.parse({
      identifiers: { cpu_name: name, storage_devices: [{ Model: name, Size: size }] },
      darwin: { memory: size, volumes: [{ mount_point: name, size, available: size }] },
      network: size,
    }),
  volumes: (name, size) => [
    linuxVolumesSchema.parse([name, { mount_point: name, type: size, used: 1, available: 1 }]),
    windowsVolumesSchema.parse({ C: name, D: { size, sizeremaining: size, dType: 3 } }),
  ],
  'script output': (...cells) => {
    const output = ['1', '1', '1', ...cells.filter((cell) => typeof cell === 'string')].join('\t');
    return [parseScriptProcesses(output), parseScriptServices(output)];
  },
};

test.each(Object.entries(parsers))(
  'any %s record parses to text that PostgreSQL can store',
  (_name, parse) => {
    fc.assert(
      fc.property(value, value, (first, second) => {
        // JSON.stringify escapes NUL and lone surrogates.
        expect(JSON.stringify(parse(first, second))).not.toMatch(/\\u0000|\\ud83d/);
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);
