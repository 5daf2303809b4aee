import { apiVersion, type Profile } from '@handrail/contract';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSessionManager } from '../../session/SessionContext';
import { SignOutSheet } from '../../session/SignOutSheet';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { ValueRow } from '../../ui/ValueRow';
import { useProfile } from '../../workspace/useProfile';
import { useWorkspace } from '../../workspace/Workspace';
import { PhonesSection } from './PhonesSection';
import { SignInSection } from './SignInSection';

const roleLabels: Record<Profile['user']['role'], string> = {
  admin: 'Admin',
  technician: 'Technician',
  helpdesk: 'Helpdesk',
  viewer: 'Viewer',
  unknown: 'Unknown',
};

function SignOutSection(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Section>
        <Row destructive icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      </Section>
      <SignOutSheet visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}

export function AccountScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const state = useStore(sessionManager.state);
  const profile = useProfile();
  const { refresh } = useWorkspace();

  if (state.status !== 'active') {
    return (
      <Screen>
        <EmptyState
          icon={CircleUser}
          title="You're exploring the demo"
          text="Sign in with your workspace account to manage real devices."
          action={{ label: 'Go to sign-in', onPress: () => sessionManager.exitDemo() }}
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={refresh}>
      {profile.apiVersion > apiVersion && (
        <Stack paddingHorizontal="lg" paddingVertical="sm">
          <Notice
            tone="warning"
            text="Your workspace is newer than this app. Update Handrail so that everything works."
          />
        </Stack>
      )}
      <Section>
        <ValueRow label="Name" value={profile.user.name} />
        <ValueRow label="E-mail" value={profile.user.email} />
        <ValueRow label="Role" value={roleLabels[profile.user.role]} />
        <ValueRow label="Workspace" value={state.session.workspaceHost.replace('https://', '')} />
      </Section>
      <SignInSection />
      <PhonesSection />
      <SignOutSection />
    </Screen>
  );
}
