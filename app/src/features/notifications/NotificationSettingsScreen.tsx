import { severities, type NotificationSettings, type Severity } from '@handrail/contract';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { QueryView } from '../../records/QueryView';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useResponse } from '../../workspace/queries/useResponse';
import { useConnection } from '../../workspace/useWorkspaceStatus';
import { useWorkspace } from '../../workspace/Workspace';
import { ChannelsSection } from './ChannelsSection';
import { NtfyTopicSection } from './NtfyTopicSection';
import { PermissionNotice } from './PermissionNotice';
import { QuietHoursSection } from './QuietHoursSection';
import { TestSection } from './TestSection';
import { useSettingsEditor } from './useSettingsEditor';

const severityOptions: Record<Severity, { title: string; subtitle?: string }> = {
  info: { title: 'Everything', subtitle: 'Includes ticket activity and finished jobs' },
  warning: { title: 'Warnings and critical' },
  critical: { title: 'Critical only' },
};

function DeliverySettings({ savedSettings }: { savedSettings: NotificationSettings }): ReactElement {
  const editor = useSettingsEditor(savedSettings);
  const { minSeverity, email, ntfy, ntfySubscription } = editor.settings;
  return (
    <>
      <ChannelsSection {...editor} />
      {ntfySubscription && <NtfyTopicSection {...ntfySubscription} />}
      {(email.isEnabled || ntfy.isEnabled) && (
        <>
          <Section title="What to send">
            {severities.map((severity) => (
              <ChoiceRow
                key={severity}
                {...severityOptions[severity]}
                checked={severity === minSeverity}
                disabled={editor.isDisabled}
                onPress={() => editor.saveChanges({ minSeverity: severity })}
              />
            ))}
          </Section>
          <QuietHoursSection {...editor} />
          <TestSection isDisabled={editor.isDisabled} />
        </>
      )}
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { refresh } = useWorkspace();
  const query = useResponse('getNotificationSettings', {});
  if (useConnection() === 'demo') {
    return (
      <Screen>
        <EmptyState
          icon={Bell}
          title="The demo sends no notifications"
          text="In your own workspace they can also reach you by e-mail or through the ntfy app, from a severity you choose, with quiet hours that critical alerts break through."
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={refresh}>
      <PermissionNotice />
      <QueryView query={query}>{(settings) => <DeliverySettings savedSettings={settings} />}</QueryView>
    </Screen>
  );
}
