import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePorts } from '../../ports/PortsContext';
import { useCopyText } from '../../ports/useCopyText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';
import { useHasPermission } from '../../workspace/useProfile';

interface NtfyTopicSectionProps {
  serverUrl: string;
  topic: string;
}

/** Only ntfy's Android app handles this link. */
function buildSubscribeLink(serverUrl: string, topic: string): string {
  const isSecure = serverUrl.startsWith('https:');
  return `${serverUrl.replace(/^\w+:/, 'ntfy:')}/${topic}?display=Handrail${isSecure ? '' : '&secure=false'}`;
}

export function NtfyTopicSection({ serverUrl, topic }: NtfyTopicSectionProps): ReactElement {
  const { links, toasts } = usePorts();
  const copyText = useCopyText();
  const canUpdate = useHasPermission('notification.update');
  const replaceTopic = useConfirmedWrite('replaceNtfyTopic', {}, { successMessage: 'Topic replaced' });

  async function openNtfy(): Promise<void> {
    const isOpened = await links.openUrl(buildSubscribeLink(serverUrl, topic));
    if (!isOpened) toasts.showError('Install the ntfy app first');
  }

  return (
    <>
      <Section
        title="Your ntfy topic"
        action={canUpdate ? { label: 'Replace', ...replaceTopic.triggerProps } : undefined}
        footer="In the ntfy app, subscribe to this topic on this server. Keep the topic secret, like a password."
      >
        <ValueRow
          label="Topic"
          value={topic}
          mono
          icon={Copy}
          onPress={() => copyText(topic, 'Topic copied')}
        />
        <ValueRow
          label="Server"
          value={serverUrl}
          mono
          icon={Copy}
          onPress={() => copyText(serverUrl, 'Server copied')}
        />
        {Platform.OS === 'android' && (
          <Row
            icon={ExternalLink}
            iconTone="accent"
            title="Subscribe in ntfy"
            onPress={() => void openNtfy()}
          />
        )}
      </Section>
      <ConfirmSheet
        {...replaceTopic.sheetProps}
        title="Replace your topic?"
        message="The old topic stops at once. You get nothing through ntfy until you subscribe to the new one."
        confirmLabel="Replace topic"
        destructive
      />
    </>
  );
}
