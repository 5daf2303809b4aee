import {
  daysBySignInDuration,
  signInDurations,
  type EndpointInput,
  type WorkspacePolicy,
} from '@handrail/contract';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { QueryView } from '../../records/QueryView';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useResponse } from '../../workspace/queries/useResponse';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';
import { useWorkspace } from '../../workspace/Workspace';

type PolicyChanges = EndpointInput<'updateWorkspacePolicy'>;

interface PolicyFieldsProps {
  policy: WorkspacePolicy;
  changes: PolicyChanges;
  disabled: boolean;
  onChange: (change: PolicyChanges) => void;
}

function PolicyFields({ policy, changes, disabled, onChange }: PolicyFieldsProps): ReactElement {
  const maxDays = changes.maxSignInDuration
    ? daysBySignInDuration[changes.maxSignInDuration]
    : policy.maxSignInDays;
  return (
    <>
      <Section title="For everyone in this workspace">
        <SwitchRow
          icon={Mail}
          title="Require a sign-in code"
          subtitle="Signing in also needs an e-mailed code"
          value={changes.requireCode ?? policy.requireCode}
          disabled={disabled}
          onChange={(requireCode) => onChange({ requireCode })}
        />
        <SwitchRow
          icon={Lock}
          title="Require the app lock"
          subtitle="A phone with no passcode can't use Handrail"
          value={changes.requireLock ?? policy.requireLock}
          disabled={disabled}
          onChange={(requireLock) => onChange({ requireLock })}
        />
      </Section>
      <Section
        title="Longest sign-in"
        footer="A lower limit also signs out phones that have been signed in for longer, yours included."
      >
        {signInDurations.map((duration) => (
          <ChoiceRow
            key={duration}
            title={formatCount(daysBySignInDuration[duration], 'day')}
            checked={daysBySignInDuration[duration] === maxDays}
            disabled={disabled}
            onPress={() => onChange({ maxSignInDuration: duration })}
          />
        ))}
      </Section>
    </>
  );
}

/** Changes wait for "Save policy", because a stray tap could otherwise sign out a whole team. */
export function WorkspacePolicyScreen(): ReactElement {
  const { refresh } = useWorkspace();
  const query = useResponse('getWorkspacePolicy', {});
  const canUpdate = useHasPermission('workspace.update');
  const [changes, setChanges] = useState<PolicyChanges>({});
  const hasChanges = Object.keys(changes).length > 0;
  const updatePolicy = useWrite('updateWorkspacePolicy', {
    successMessage: 'Policy saved',
    showsErrorInline: true,
    // Also refreshes the profile, which applies the policy to this phone.
    onSuccess: () => refresh().then(() => setChanges({})),
  });

  const footer = (
    <>
      {updatePolicy.errorMessage ? <Notice tone="critical" text={updatePolicy.errorMessage} /> : null}
      {canUpdate && (
        <Button
          label="Save policy"
          loading={updatePolicy.isPending}
          disabled={updatePolicy.isDisabled || !hasChanges}
          onPress={() => updatePolicy.submit(changes)}
        />
      )}
    </>
  );
  return (
    <Screen onRefresh={refresh} footer={footer}>
      <QueryView query={query}>
        {(policy) => (
          <PolicyFields
            policy={policy}
            changes={changes}
            disabled={!canUpdate || updatePolicy.isDisabled || updatePolicy.isPending}
            onChange={(change) => setChanges({ ...changes, ...change })}
          />
        )}
      </QueryView>
      <DiscardGuard hasChanges={hasChanges && canUpdate && !updatePolicy.isPending} />
    </Screen>
  );
}
