import type { ParsedInput } from '@handrail/contract';
import { updatePolicy } from '../../features/accounts/updatePolicy';
import { selectPolicy } from '../../features/auth/policy';
import type { AdminContext } from '../context';
import { printTable } from '../output';

export async function runPolicy(
  context: AdminContext,
  changes: ParsedInput<'updateWorkspacePolicy'>,
): Promise<void> {
  const database = await context.getDatabase();
  if (Object.keys(changes).length > 0) {
    const mailer = changes.requireCode ? await context.getMailer() : null;
    await updatePolicy({ ...context, database, mailer }, null, changes);
  }

  const { requireCode, requireLock, maxSignInDays } = await selectPolicy(database).executeTakeFirstOrThrow();
  printTable([
    ['require-code', requireCode ? 'on' : 'off'],
    ['require-lock', requireLock ? 'on' : 'off'],
    ['max-sign-in-duration', `${maxSignInDays}d`],
  ]);
}
