import { disableAccount, enableAccount } from '../../features/accounts/accountStatus';
import { replacePassword } from '../../features/accounts/replacePassword';
import { saveCode, sendCode } from '../../features/auth/codes';
import { endSessions } from '../../features/auth/endSessions';
import { hashPassword } from '../../features/auth/passwords';
import { getCodeServices, type AdminContext } from '../context';
import { findAccount } from '../findAccount';
import { formatCount, printLine } from '../output';
import { readPassword } from '../readPassword';

export async function runResetPassword(context: AdminContext, email: string): Promise<void> {
  const services = await getCodeServices(context);
  const account = await findAccount(services.database, email);
  if (account.disabledAt) throw new Error(`${email} is disabled. Run "enable" first.`);

  // The mail goes first, so that the old password still works when it cannot be sent.
  const codeRow = await sendCode(services, account, 'passwordReset');
  await services.database.transaction().execute(async (transaction) => {
    await replacePassword(transaction, { accountId: account.id, actorId: null, passwordHash: null });
    await saveCode(transaction, codeRow);
  });
  printLine(`Sent a code to ${email}. The old password no longer works, and every phone is signed out.`);
}

export async function runSetPassword(context: AdminContext, email: string): Promise<void> {
  const database = await context.getDatabase();
  const { id } = await findAccount(database, email);
  const passwordHash = await hashPassword(await readPassword());
  await database
    .transaction()
    .execute((transaction) => replacePassword(transaction, { accountId: id, actorId: null, passwordHash }));
  printLine(`Set the password of ${email}. Every phone is signed out.`);
}

export async function runSignOut(context: AdminContext, email: string): Promise<void> {
  const database = await context.getDatabase();
  const { id } = await findAccount(database, email);
  const { endedCount } = await database
    .transaction()
    .execute((transaction) =>
      endSessions(transaction, 'signedOutByAdmin', (where) => where('accountId', '=', id)),
    );
  printLine(`Signed ${email} out on ${formatCount(endedCount, 'phone')}.`);
}

export async function runDisable(context: AdminContext, email: string): Promise<void> {
  const database = await context.getDatabase();
  const { id } = await findAccount(database, email);
  const { endedSessionCount, unassignedTicketCount } = await disableAccount(
    database,
    id,
    context.clock.getTime(),
  );
  printLine(
    `Disabled ${email}: signed out ${formatCount(endedSessionCount, 'phone')} ` +
      `and unassigned ${formatCount(unassignedTicketCount, 'ticket')}.`,
  );
}

export async function runEnable(context: AdminContext, email: string): Promise<void> {
  const database = await context.getDatabase();
  await enableAccount(database, (await findAccount(database, email)).id);
  printLine(`Enabled ${email}.`);
}
