import type { PermissionKey, Profile } from '@handrail/contract';
import { useStore } from 'zustand';
import { useWorkspace } from './Workspace';

export function useProfile(): Profile {
  return useStore(useWorkspace().profile);
}

/** A control is rendered only when this is true. The demo has no permissions. */
export function useHasPermission(permission: PermissionKey): boolean {
  return useStore(useWorkspace().profile, ({ permissions }) =>
    permissions.some(({ key, allowed }) => key === permission && allowed),
  );
}
