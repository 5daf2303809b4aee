import { deliveryChannels } from '@handrail/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useProfile } from '../../workspace/useProfile';
import { channelLabels } from './channelLabels';
import type { SettingsEditor } from './useSettingsEditor';

const icons = { email: Mail, ntfy: BellRing };

export function ChannelsSection({ settings, isDisabled, saveChanges }: SettingsEditor): ReactElement {
  const descriptions = {
    email: useProfile().user.email,
    ntfy: 'Push, through the free ntfy app',
  };
  return (
    <Section
      title="Also send by"
      footer="Your phone checks only now and then while Handrail is closed. Use these for anything that must reach you."
    >
      {deliveryChannels.map((channel) => {
        const { isEnabled, unavailableReason } = settings[channel];
        return (
          <SwitchRow
            key={channel}
            icon={icons[channel]}
            title={channelLabels[channel]}
            subtitle={unavailableReason ?? descriptions[channel]}
            value={isEnabled}
            disabled={isDisabled || (unavailableReason !== null && !isEnabled)}
            onChange={(value) => saveChanges({ [channel]: value })}
          />
        );
      })}
    </Section>
  );
}
