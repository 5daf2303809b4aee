import { sum } from 'es-toolkit';
import { z } from 'zod';
import { defineRows, defineSizeText, optionalText, quantity, requiredText } from './fields';
import { linuxVolumesSchema, macosVolumesSchema, windowsVolumesSchema } from './volumes';

// These schemas are an allowlist. The same reply carries BitLocker recovery keys, which parsing discards.

/** Firmware fills unset fields with placeholders. */
const firmwareText = requiredText
  .refine(
    (text) =>
      !/^(unknown|none|not specified|default string|to be filled.*|system (serial|product).*|0+)$/i.test(
        text,
      ),
  )
  .nullable()
  .catch(null);

const identifiersSchema = z.object({
  product_name: firmwareText,
  board_vendor: firmwareText,
  board_name: firmwareText,
  board_serial: firmwareText,
  bios_serial: firmwareText,
  bios_vendor: firmwareText,
  bios_version: firmwareText,
  bios_mode: optionalText,
  chassis_assettag: firmwareText,
  cpu_name: optionalText,
  gpu_name: defineRows(requiredText).catch([]),
  storage_devices: defineRows(
    z.object({ Model: requiredText, Size: quantity.or(defineSizeText(1000)).nullable().catch(null) }),
  ).catch([]),
});

const memorySlotsSchema = defineRows(z.object({ Size: defineSizeText(1024) }).transform(({ Size }) => Size));

const windowsSchema = z.object({
  volumes: windowsVolumesSchema.nullable().catch(null),
  memory: defineRows(z.object({ Capacity: quantity }).transform(({ Capacity }) => Capacity)).catch([]),
  osinfo: z
    .object({
      Version: optionalText,
      BuildRevision: optionalText,
      OSArchitecture: optionalText,
      Domain: optionalText,
    })
    .nullable()
    .catch(null),
});

const linuxSchema = z.object({
  volumes: linuxVolumesSchema.nullable().catch(null),
  memory: z
    .object({ Memory_Device: memorySlotsSchema })
    .transform(({ Memory_Device }) => Memory_Device)
    .catch([]),
  kernel_release: optionalText,
  arch: optionalText,
});

const macosSchema = z.object({
  volumes: macosVolumesSchema.nullable().catch(null),
  memory: memorySlotsSchema.catch([]),
});

export const hardwareSchema = z
  .object({
    identifiers: identifiersSchema.catch(() => identifiersSchema.parse({})),
    windows: windowsSchema.nullable().catch(null),
    linux: linuxSchema.nullable().catch(null),
    darwin: macosSchema.nullable().catch(null),
    network: z.object({ dns: defineRows(requiredText) }).catch({ dns: [] }),
  })
  .transform(({ identifiers, windows, linux, darwin, network }) => {
    const system = windows ?? linux ?? darwin;
    return {
      identifiers,
      volumes: system?.volumes ?? null,
      memoryBytes: sum(system?.memory ?? []) || null,
      osBuild: windows?.osinfo?.BuildRevision ?? windows?.osinfo?.Version,
      kernel: linux?.kernel_release,
      architecture: windows?.osinfo?.OSArchitecture ?? linux?.arch,
      domain: windows?.osinfo?.Domain,
      dnsServers: network.dns,
    };
  });
export type Hardware = z.output<typeof hardwareSchema>;
