import type { AdminContext } from '../context';
import { listAccounts } from '../listAccounts';
import { printLine, printTable } from '../output';

export async function runList(context: AdminContext, { json }: { json?: true }): Promise<void> {
  const accounts = await listAccounts(await context.getDatabase(), context.clock.getTime());
  if (json) return printLine(JSON.stringify(accounts));
  if (accounts.length === 0) return printLine('No accounts yet. Start with "create".');

  printTable([
    ['E-MAIL', 'NAME', 'ROLE', 'STATUS', 'MESHCENTRAL USER', 'PHONES', 'CUSTOMERS'],
    ...accounts.map(({ email, name, role, status, meshCentralUser, phoneCount, customers }) => [
      email,
      name,
      role,
      status,
      meshCentralUser ?? '(not linked)',
      String(phoneCount),
      customers ? customers.join('; ') || '(none)' : '(all)',
    ]),
  ]);
}
