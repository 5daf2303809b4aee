import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePorts } from '../../ports/PortsContext';
import { useCopyText } from '../../ports/useCopyText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { useWrite } from '../../workspace/queries/useWrite';

interface NtfyTopicSectionProps {
  serverUrl: string;
  topic: string;
  isDisabled: boolean;
}

/** Only ntfy's Android app handles this link. */
function buildSubscribeLink(serverUrl: string, topic: string): string {
  const isSecure = serverUrl.startsWith('https:');
  return `${serverUrl.replace(/^\w+:/, 'ntfy:')}/${topic}?display=Handrail${isSecure ? '' : '&secure=false'}`;
}

export function NtfyTopicSection({ serverUrl, topic, isDisabled }: NtfyTopicSectionProps): ReactElement {
  const { links, toasts } = usePorts();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const replaceTopic = useWrite('replaceNtfyTopic', {
    successMessage: 'Topic replaced',
    showsErrorInline: true,
    onSuccess: () => setIsConfirming(false),
  });

  async function openNtfy(): Promise<void> {
    const isOpened = await links.openUrl(buildSubscribeLink(serverUrl, topic));
    if (!isOpened) toasts.showError('Install the ntfy app first');
  }

  function openConfirmation(): void {
    replaceTopic.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <Section
        title="Your ntfy topic"
        action={{ label: 'Replace', disabled: isDisabled, onPress: openConfirmation }}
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
        visible={isConfirming}
        title="Replace your topic?"
        message="The old topic stops at once. You get nothing through ntfy until you subscribe to the new one."
        confirmLabel="Replace topic"
        destructive
        loading={replaceTopic.isPending}
        disabled={isDisabled}
        error={replaceTopic.errorMessage}
        onConfirm={() => replaceTopic.submit({})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
