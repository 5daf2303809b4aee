import { expect, test } from 'vitest';
import { linuxVolumesSchema, macosVolumesSchema, windowsVolumesSchema } from './volumes';

test('Linux volumes leave out snaps, discs and memory file systems', () => {
  const full = { size: '50', used: '50', available: '0' };
  const volumes = linuxVolumesSchema.parse([
    { mount_point: '/', type: 'ext4', size: '105', used: '31', available: '69' },
    { mount_point: '/snap/core/1', type: 'squashfs', ...full },
    { mount_point: '/mnt/cdrom', type: 'iso9660', ...full },
    { mount_point: '/dev/shm', type: 'tmpfs', ...full },
    { mount_point: '/broken', type: 'ext4', used: '-', available: '-' },
    { mount_point: '/data', type: 'xfs', ...full },
  ]);
  expect(volumes).toEqual([
    { name: '/', totalBytes: 100 * 1024, freeBytes: 69 * 1024 },
    { name: '/data', totalBytes: 50 * 1024, freeBytes: 0 },
  ]);
});

test('Windows volumes are the fixed drives that report a size', () => {
  const volumes = windowsVolumesSchema.parse({
    C: { type: 'NTFS', size: 500e9, sizeremaining: 60e9, dType: 3 },
    D: { type: 'CDFS', size: 4e9, sizeremaining: 0, dType: 5 },
    E: { type: 'FAT32', size: 8e9, sizeremaining: 0, dType: 2 },
    F: { type: 'Unknown', size: 0, sizeremaining: 0, dType: 3 },
    G: null,
  });
  expect(volumes).toEqual([{ name: 'C:', totalBytes: 500e9, freeBytes: 60e9 }]);
});

test('macOS volumes leave out system volumes and disk images', () => {
  const volumes = macosVolumesSchema.parse([
    { mount_point: '/', type: 'apfs', size: '494G', available: '120G' },
    { mount_point: '/dev', type: 'devfs', size: '202k', available: '0B' },
    { mount_point: '/System/Volumes/Data', type: 'apfs', size: '494G', available: '120G' },
    { mount_point: '/Volumes/Installer', type: 'hfs', size: '310M', available: '0B' },
    { mount_point: '/Volumes/Archive', type: 'apfs', size: '2.0T', available: '0B' },
  ]);
  expect(volumes).toEqual([
    { name: '/', totalBytes: 494e9, freeBytes: 120e9 },
    { name: '/Volumes/Archive', totalBytes: 2e12, freeBytes: 0 },
  ]);
});
