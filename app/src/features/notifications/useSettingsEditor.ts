import type { EndpointInput, NotificationSettings } from '@handrail/contract';
import { useState } from 'react';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';
import { useWorkspace } from '../../workspace/Workspace';

type SettingsChanges = EndpointInput<'updateNotificationSettings'>;

export interface SettingsEditor {
  settings: NotificationSettings;
  isDisabled: boolean;
  saveChanges: (changes: SettingsChanges) => void;
}

function applyChanges(settings: NotificationSettings, changes: SettingsChanges): NotificationSettings {
  return {
    ...settings,
    ...changes,
    email: { ...settings.email, isEnabled: changes.email ?? settings.email.isEnabled },
    ntfy: { ...settings.ntfy, isEnabled: changes.ntfy ?? settings.ntfy.isEnabled },
  };
}

/** Saves each change at once and shows it meanwhile. A refused change reverts. */
export function useSettingsEditor(savedSettings: NotificationSettings): SettingsEditor {
  const { refresh } = useWorkspace();
  const canUpdate = useHasPermission('notification.update');
  const [pendingChanges, setPendingChanges] = useState<SettingsChanges>({});
  const update = useWrite('updateNotificationSettings', { onSuccess: refresh });
  return {
    settings: update.isPending ? applyChanges(savedSettings, pendingChanges) : savedSettings,
    isDisabled: !canUpdate || update.isDisabled,
    saveChanges(changes) {
      setPendingChanges(update.isPending ? { ...pendingChanges, ...changes } : changes);
      update.submit(changes);
    },
  };
}
