import type { accountEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectPolicy } from '../auth/policy';
import { loadAccountSecurity, updateAccountSecurity } from './accountSecurity';
import { changePassword, setPasswordWithCode } from './passwordChanges';
import { endOwnSession, listOwnSessions } from './phoneSessions';
import { updatePolicy } from './updatePolicy';

export function createAccountsFeature(services: Services): Feature<typeof accountEndpoints> {
  return {
    handlers: {
      setPassword: (input, { ipAddress }) => setPasswordWithCode(services, input, ipAddress),
      changePassword: (input, request) => changePassword(services, request, input),
      getAccountSecurity: (_input, { actor }) => loadAccountSecurity(services, actor.id),
      updateAccountSecurity: (input, request) => updateAccountSecurity(services, request, input),
      listSessions: async (_input, caller) => ({
        items: await listOwnSessions(services, caller),
        nextCursor: null,
      }),
      endSession: ({ id }, { actor }) => endOwnSession(services, actor.id, id),
      getWorkspacePolicy: () => selectPolicy(services.database).executeTakeFirstOrThrow(),
      updateWorkspacePolicy: (input, { actor }) => updatePolicy(services, actor.id, input),
    },
  };
}
