import { remove } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';
import { invariants } from './support/invariants';
import { pollOptions, requesterEmail } from './support/startDeployment';

type InvariantName = keyof typeof invariants;

const copiedDeviceColumns =
  'group_id, customer_id, os, platform, is_server, has_desktop, online, online_changed_at, search_text';

test('each invariant holds, and then fails once it is violated', async ({ deployment, workload }) => {
  const { database, fleet, mailSink, servers } = deployment;
  const runSql = (statement: string) => sql.raw(statement).execute(database);
  // Ordered so that no entry violates the invariant of a later one.
  const violators: Record<InvariantName, () => unknown> = {
    'each acknowledged write has one audit entry': () =>
      runSql(`delete from audit_entries where action = 'note.create'`),
    'each acknowledged write is stored once': () => runSql(`delete from notes where body = '[note 0]'`),
    'each alert update is applied and audited once': () =>
      runSql(`update alerts set state = case state when 'open' then 'acknowledged' else 'open' end`),
    'no job claims what its device did not do': () =>
      runSql(`update jobs set status = 'failed', status_detail = 'Nothing ran.' where source = '[action 0]'`),
    'each job ends': () => runSql(`update jobs set status = 'queued' where source = '[action 0]'`),
    'no action runs twice': () => fleet.executions.push(fleet.executions[0]!),
    'each real problem has one alert, and nothing else has any': () =>
      runSql(`insert into alerts (device_id, group_id, cause, severity, title, search_text, created_at)
        select id, group_id, 'offline', 'critical', '', '', now() from devices where name = 'web-03'`),
    // A reconcile would repair a changed row, but leaves a removed one.
    'the stored devices equal the fleet': () =>
      runSql(`insert into devices (fleet_id, name, removed_at, ${copiedDeviceColumns})
        select 'extra', 'extra', now(), ${copiedDeviceColumns} from devices where name = 'web-03'`),
    'each reply is mailed with one Message-ID, or shown as failed': () =>
      remove(mailSink.messages, ({ to }) => to === requesterEmail),
    'each notification is mailed': () =>
      remove(mailSink.messages, ({ to }) => to === workload.assignee.email),
    'each incoming mail is one message': () =>
      runSql(`insert into ticket_messages (ticket_id, kind, body, created_at)
        select ticket_id, kind, body, now() from ticket_messages where kind = 'incoming' limit 1`),
    'no server process crashes': () => servers[0]!.child!.kill('SIGKILL'),
    async 'no request gets an error that an outage does not explain'() {
      await runSql(`alter table notes add check (false) not valid`);
      await workload.startWriting();
    },
  };
  await expectRecovery(deployment, workload);

  for (const [name, violateInvariant] of Object.entries(violators)) {
    const listViolations = () => invariants[name as InvariantName](deployment, workload);
    expect(await listViolations(), name).toEqual([]);
    await violateInvariant();
    await expect.poll(listViolations, { ...pollOptions, message: name }).not.toEqual([]);
  }
});
