import type { AccountSecurity, ParsedInput } from '@handrail/contract';
import type { AuthenticatedRequest } from '../../core/feature';
import { assertCanSendMail } from '../../core/mail';
import type { Services } from '../../core/services';
import { loadCodeRequirements } from '../auth/policy';
import { assertCurrentPassword } from './passwordChanges';
import { updateAccount } from './saveAccount';

export async function loadAccountSecurity(
  { database, mailer }: Services,
  accountId: string,
): Promise<AccountSecurity> {
  return { ...(await loadCodeRequirements(database, accountId)), canSendMail: mailer !== null };
}

export async function updateAccountSecurity(
  services: Services,
  request: AuthenticatedRequest,
  { requiresCode, currentPassword }: ParsedInput<'updateAccountSecurity'>,
): Promise<AccountSecurity> {
  if (requiresCode) await assertCanSendMail(services);
  else await assertCurrentPassword(services, request, currentPassword);

  const accountId = request.actor.id;
  await updateAccount(services.database, { accountId, actorId: accountId }, { requiresCode });
  return loadAccountSecurity(services, accountId);
}
