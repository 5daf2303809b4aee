import type { AccountSecurity } from '@handrail/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from '../../records/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useResponse } from '../../workspace/queries/useResponse';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';
import { useWorkspace } from '../../workspace/Workspace';
import { DisableCodeSheet } from './DisableCodeSheet';

function getDisabledReason(security: AccountSecurity): string | undefined {
  if (security.isCodeRequiredByWorkspace) return 'Your workspace requires it';
  if (security.isCodeRequiredByMeshCentral) return 'Required because you use a second factor in MeshCentral';
  if (!security.canSendMail && !security.requiresCode) return "Your workspace isn't set up to send e-mail";
  return undefined;
}

function CodeRow({ security }: { security: AccountSecurity }): ReactElement {
  const [isDisabling, setIsDisabling] = useState(false);
  const { refresh } = useWorkspace();
  // Pending until the new value has been fetched, because the native switch would spring back meanwhile.
  const enableCode = useWrite('updateAccountSecurity', {
    successMessage: 'Sign-in code turned on',
    onSuccess: refresh,
  });
  const disabledReason = getDisabledReason(security);
  return (
    <>
      <SwitchRow
        icon={Mail}
        title="Sign-in code"
        subtitle={disabledReason ?? 'Also ask for an e-mailed code when you sign in'}
        value={
          enableCode.isPending ||
          security.requiresCode ||
          security.isCodeRequiredByWorkspace ||
          security.isCodeRequiredByMeshCentral
        }
        disabled={disabledReason !== undefined || enableCode.isDisabled || enableCode.isPending}
        onChange={(requiresCode) =>
          requiresCode ? enableCode.submit({ requiresCode }) : setIsDisabling(true)
        }
      />
      <DisableCodeSheet visible={isDisabling} onClose={() => setIsDisabling(false)} />
    </>
  );
}

export function SignInSection(): ReactElement | null {
  const { navigate } = useAppNavigation();
  const query = useResponse('getAccountSecurity', {});
  const canUpdate = useHasPermission('account.update');
  if (!canUpdate) return null;
  return (
    <Section title="Signing in">
      <Row chevron icon={KeyRound} title="Change password" onPress={() => navigate('ChangePassword')} />
      <QueryView query={query} compact>
        {(security) => <CodeRow security={security} />}
      </QueryView>
    </Section>
  );
}
