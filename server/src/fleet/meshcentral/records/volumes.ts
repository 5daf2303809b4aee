import type { Volume } from '@handrail/contract';
import { z } from 'zod';
import { defineRows, defineSizeText, optionalText, parseRows, quantity, requiredText } from './fields';

const windowsFixedDriveType = 3;
/** Read-only images, memory and pseudo file systems, and network shares. */
const ignoredFileSystems =
  /^(squashfs|erofs|cramfs|iso9660|cd9660|udf|(dev)?tmpfs|ramfs|devfs|efivarfs|autofs|nullfs|fuse\..*|nfs4?|cifs|smbfs|afpfs)$/;
/** Snaps, removable media, container layers, and the macOS system volumes that share the root's container. */
const ignoredMountPoints =
  /^\/(snap|var\/lib\/(snapd|docker|containers)|media|run|System\/Volumes|Library\/Developer)\//;

const mountSchema = z.object({
  mount_point: requiredText.refine((path) => !ignoredMountPoints.test(path)),
  type: optionalText.refine((type) => !ignoredFileSystems.test(type ?? '')),
});

const hasCapacity = ({ totalBytes, freeBytes }: Volume): boolean => totalBytes > 0 && freeBytes <= totalBytes;

/** The total leaves out the blocks reserved for root, so that the percentage agrees with `df`. */
export const linuxVolumesSchema = defineRows(
  mountSchema
    .extend({ used: quantity, available: quantity })
    .transform(({ mount_point, used, available }) => ({
      name: mount_point,
      totalBytes: (used + available) * 1024,
      freeBytes: available * 1024,
    }))
    .refine(hasCapacity),
);

export const macosVolumesSchema = defineRows(
  mountSchema
    .extend({ size: defineSizeText(1000), available: defineSizeText(1000) })
    .transform(({ mount_point, size, available }) => ({
      name: mount_point,
      totalBytes: size,
      freeBytes: available,
    }))
    .refine((volume) => hasCapacity(volume) && !isDiskImage(volume)),
);

const windowsVolumeSchema = z
  .tuple([
    z.string().regex(/^[A-Z]$/i),
    z.object({ size: quantity, sizeremaining: quantity, dType: z.literal(windowsFixedDriveType) }),
  ])
  .transform(([letter, drive]) => ({
    name: `${letter}:`,
    totalBytes: drive.size,
    freeBytes: drive.sizeremaining,
  }))
  .refine(hasCapacity);

export const windowsVolumesSchema = z
  .record(z.string(), z.unknown())
  .transform((drives) => parseRows(windowsVolumeSchema, Object.entries(drives)));

/** The agent reports no read-only flag, so a mounted installer image is recognized by its path and size. */
function isDiskImage({ name, totalBytes }: Volume): boolean {
  return name.startsWith('/Volumes/') && totalBytes < 20e9;
}
