import { isJobActive } from '@handrail/contract';
import { countBy, isEqual, sumBy, uniq, xor } from 'es-toolkit';
import { sql } from 'kysely';
import type { Deployment } from './startDeployment';
import type { Workload } from './startWorkload';

/** Returns a description of each violation. */
type Invariant = (deployment: Deployment, workload: Workload) => Promise<string[]>;

const auditActionsByAlertState = {
  acknowledged: 'alert.acknowledge',
  resolved: 'alert.resolve',
  open: 'alert.reopen',
};

/** Each record that an account created, with the action and record id of its audit entry. */
const createdRecords = sql`(
  select body as text, 'note.create' as action, id::text from notes
  union all select subject, 'ticket.create', id::text from tickets where assignee_id is not null
  union all select body, 'ticket.reply', id::text from ticket_messages where kind = 'reply'
  union all select source, 'job.create', id::text from jobs
)`;

function listWrongCounts(expectedTexts: string[], rows: { text: string }[]): string[] {
  const counts = countBy(rows, ({ text }) => text);
  return expectedTexts.flatMap((text) => (counts[text] === 1 ? [] : `${text}: ${counts[text] ?? 0} times`));
}

export const invariants = {
  async 'each acknowledged write is stored once'({ database }, { ledger }) {
    const { rows } = await sql<{ text: string }>`select text from ${createdRecords} as records`.execute(
      database,
    );
    return listWrongCounts(ledger.texts, rows);
  },

  async 'each acknowledged write has one audit entry'({ database }, { ledger }) {
    const { rows } = await sql<{ text: string }>`
      select text from ${createdRecords} as records join audit_entries using (action)
      where records.id = coalesce(details ->> 'messageId', target_id)`.execute(database);
    return listWrongCounts(ledger.texts, rows);
  },

  async 'each alert update is applied and audited once'({ database }, { ledger }) {
    const { state } = await database
      .selectFrom('alerts')
      .select('state')
      .orderBy('id')
      .executeTakeFirstOrThrow();
    const entries = await database
      .selectFrom('auditEntries')
      .select('action')
      .where('action', 'in', Object.values(auditActionsByAlertState))
      .orderBy('id')
      .execute();
    const expectedEntries = ledger.alertStates.map((expected) => ({
      action: auditActionsByAlertState[expected],
    }));
    if (state === ledger.alertStates.at(-1) && isEqual(entries, expectedEntries)) return [];
    return [`${state} with ${entries.length} audit entries after ${expectedEntries.length} updates`];
  },

  async 'no action runs twice'({ database, fleet }) {
    const jobs = await database.selectFrom('jobs').select('source').execute();
    const jobCounts = countBy(jobs, ({ source }) => String(source));
    return Object.entries(countBy(fleet.executions, ({ source }) => source))
      .filter(([source, executionCount]) => executionCount > (jobCounts[source] ?? 0))
      .map(([source, executionCount]) => `${source}: ${executionCount} executions`);
  },

  async 'each job ends'({ database }) {
    const jobs = await database.selectFrom('jobs').selectAll().execute();
    return jobs.filter(isJobActive).map(({ source, status }) => `${source}: ${status}`);
  },

  async 'no job claims what its device did not do'({ database, fleet }) {
    const output = sql<string | null>`(
      select string_agg(text, '' order by end_offset) from job_output_chunks where job_id = jobs.id)`;
    const jobs = await database.selectFrom('jobs').selectAll().select(output.as('output')).execute();
    function isAccurate(job: (typeof jobs)[number]) {
      const execution = fleet.executions.find(({ source }) => source === job.source);
      if (job.statusDetail?.startsWith('Outcome unknown.')) return job.status === 'failed';
      if (job.statusDetail?.endsWith('Nothing ran.')) return job.status === 'failed' && !execution;
      const expectedStatus = execution?.exitCode === 0 ? 'succeeded' : 'failed';
      return (
        job.status === expectedStatus &&
        job.exitCode === execution?.exitCode &&
        job.output === execution.output
      );
    }
    return jobs
      .filter((job) => !isJobActive(job) && !isAccurate(job))
      .map(
        ({ source, status, exitCode, statusDetail }) => `${source}: ${status}, ${exitCode}, ${statusDetail}`,
      );
  },

  async 'each real problem has one alert, and nothing else has any'({ database, fleet }) {
    const alerts = await database
      .selectFrom('alerts')
      .innerJoin('devices', 'devices.id', 'alerts.deviceId')
      .select(sql<string>`name || ' ' || cause`.as('text'))
      .execute();
    const falseAlerts = alerts.filter(({ text }) => !fleet.problems.has(text));
    return [...listWrongCounts([...fleet.problems], alerts), ...falseAlerts.map(({ text }) => text)];
  },

  async 'the stored devices equal the fleet'({ database, fleet }) {
    const devices = await database
      .selectFrom('devices')
      .innerJoin('deviceGroups', 'deviceGroups.id', 'devices.groupId')
      .select(['devices.name', 'online', 'deviceGroups.fleetId'])
      .execute();
    return xor(
      devices.map(({ name, fleetId, online }) => `${name} in ${fleetId}, online: ${online}`),
      fleet.peer.records.nodes.map(({ name, meshid, conn }) => `${name} in ${meshid}, online: ${conn === 1}`),
    );
  },

  async 'each reply is mailed with one Message-ID, or shown as failed'({ database, mailSink }) {
    const replies = await database
      .selectFrom('ticketMessages')
      .selectAll()
      .where('kind', '=', 'reply')
      .execute();
    return replies.flatMap(({ body, deliveryState, deliveryError }) => {
      const copies = mailSink.messages.filter(({ text }) => text.startsWith(body));
      const messageIdCount = uniq(copies.map(({ parsed }) => parsed.messageId)).length;
      const isSettled =
        deliveryState === 'sent' ? messageIdCount === 1 : deliveryState === 'failed' && deliveryError;
      return isSettled ? [] : `${body}: ${deliveryState}, ${messageIdCount} Message-IDs`;
    });
  },

  async 'each notification is mailed'({ database, mailSink }, { assignee }) {
    const notifications = await database
      .selectFrom('notifications')
      .select('title')
      .where('accountId', '=', assignee.id)
      .execute();
    const mailText = mailSink.messages.flatMap(({ subject, text }) => [subject, text]).join('\n');
    const unlisted = notifications.map(({ title }) => title).filter((title) => !mailText.includes(title));
    // A digest lists ten notifications and counts the rest.
    const countedCount = sumBy([...mailText.matchAll(/^and (\d+) more$/gm)], ([, count]) => Number(count));
    return unlisted.slice(countedCount);
  },

  async 'each incoming mail is one message'({ database }, { ledger }) {
    const messages = await database
      .selectFrom('ticketMessages')
      .select('body as text')
      .where('kind', '=', 'incoming')
      .execute();
    return listWrongCounts(ledger.incomingMailTexts, messages);
  },

  'no request gets an error that an outage does not explain': async (_deployment, { errors }) => errors,

  'no server process crashes': async ({ servers }) => servers.flatMap(({ crashReports }) => crashReports),
} satisfies Record<string, Invariant>;
