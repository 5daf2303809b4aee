import { z } from 'zod';

export const roles = ['admin', 'technician', 'helpdesk', 'viewer'] as const;
export type Role = (typeof roles)[number];

const viewerPermissions = ['account.update', 'favorite.update', 'notification.update'] as const;

const helpdeskPermissions = [
  ...viewerPermissions,
  'alert.update',
  'device.action.diagnoseDisk',
  'device.action.diagnoseNetwork',
  'device.action.flushDns',
  'device.action.refreshInventory',
  'device.action.wake',
  'device.connect',
  'job.cancel',
  'note.update',
  'ticket.create',
  'ticket.update',
] as const;

const technicianPermissions = [
  ...helpdeskPermissions,
  'batch.create',
  'device.action.endProcess',
  'device.action.reboot',
  'device.action.restartService',
  'device.action.runCommand',
  'device.action.runScript',
  'device.action.shutdown',
  'device.action.startService',
  'device.action.stopService',
  'device.watch',
  'maintenance.update',
] as const;

export const permissionKeys = [
  ...technicianPermissions,
  'customer.update',
  'device.update',
  'script.update',
  'threshold.update',
  'workspace.update',
] as const;

export type PermissionKey = (typeof permissionKeys)[number];

export const permissionsByRole: Record<Role, readonly PermissionKey[]> = {
  admin: permissionKeys,
  technician: technicianPermissions,
  helpdesk: helpdeskPermissions,
  viewer: viewerPermissions,
};

export const permissionSchema = z.object({ key: z.string(), allowed: z.boolean() });
export type Permission = z.output<typeof permissionSchema>;
