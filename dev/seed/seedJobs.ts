import type { ActionInput, BuiltInScriptKey, Role } from '@handrail/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { zip } from 'es-toolkit';
import type { DeviceRow } from '../../server/src/core/access/authorize';
import { loadActor } from '../../server/src/core/access/loadActor';
import type { Database } from '../../server/src/core/database/database';
import { planAction } from '../../server/src/features/actions/planAction';
import { enqueueJobs } from '../../server/src/features/jobs/enqueueJobs';
import { finishJobs, type JobOutcome } from '../../server/src/features/jobs/finishJobs';
import { describeDisks, describeLargestDirectories, describeNetwork } from '../fleet/operations/diagnostics';
import type { SimulatedDevice } from '../fleet/SimulatedDevice';
import type { SeedContext } from './SeedContext';

interface PastRun {
  /** More than one makes a bulk run. */
  deviceNames: string[];
  author: Role;
  ageHours: number;
  durationSeconds: number;
  action: ActionInput | { script: BuiltInScriptKey; variables?: Record<string, string> };
  listLines: (device: SimulatedDevice, time: Date) => string[];
  /** Replaces success on the last device. */
  failure?: JobOutcome;
}

const pastRuns: PastRun[] = [
  {
    deviceNames: ['ACCOUNTS-01'],
    author: 'technician',
    ageHours: 48.1,
    durationSeconds: 143,
    action: { actionKey: 'reboot', parameters: {} },
    listLines: () => ['The device is back online with a new boot time.'],
  },
  {
    deviceNames: ['SRV-PRINT-01'],
    author: 'technician',
    ageHours: 31.4,
    durationSeconds: 9,
    action: { script: 'clearPrintQueue' },
    listLines: () => ['Cleared the print queue and started the Print Spooler.'],
  },
  {
    deviceNames: ['LT-SALES-01'],
    author: 'helpdesk',
    ageHours: 30.2,
    durationSeconds: 302,
    action: { actionKey: 'wake', parameters: {} },
    listLines: () => ['Asked 7 online devices to send wake packets.'],
    failure: { status: 'failed', statusDetail: "The device didn't come online." },
  },
  {
    deviceNames: ['ACCOUNTS-01', 'FRONTDESK-02', 'MAC-DESIGN-01', 'SRV-PRINT-01', 'WAREHOUSE-01'],
    author: 'admin',
    ageHours: 26.7,
    durationSeconds: 4,
    action: { actionKey: 'flushDns', parameters: {} },
    listLines: () => ['Flushed the DNS cache.'],
    failure: { status: 'failed', statusDetail: 'Outcome unknown. The device went offline.' },
  },
  {
    deviceNames: ['SRV-WEB-01'],
    author: 'technician',
    ageHours: 8.4,
    durationSeconds: 6,
    action: { actionKey: 'diagnoseNetwork', parameters: {} },
    listLines: describeNetwork,
  },
  {
    deviceNames: ['SRV-WEB-01'],
    author: 'technician',
    ageHours: 8.3,
    durationSeconds: 2,
    action: { actionKey: 'runCommand', parameters: { shell: 'sh', command: 'nginx -t' } },
    listLines: () => ['nginx: configuration file /etc/nginx/nginx.conf test is successful'],
  },
  {
    deviceNames: ['SRV-FILES-01'],
    author: 'admin',
    ageHours: 3.2,
    durationSeconds: 5,
    action: { actionKey: 'diagnoseDisk', parameters: {} },
    listLines: describeDisks,
  },
  {
    deviceNames: ['SRV-FILES-01'],
    author: 'technician',
    ageHours: 2.6,
    durationSeconds: 74,
    action: { script: 'largestDirectories', variables: { FOLDER: 'D:' } },
    listLines: (device) => describeLargestDirectories(device, 'D:'),
  },
];

async function resolveAction(
  database: Database,
  { action }: PastRun,
  { platform }: DeviceRow,
): Promise<ActionInput> {
  if ('actionKey' in action) return action;
  const script = await database
    .selectFrom('scripts')
    .select(['id as scriptId', 'version as scriptVersion'])
    .where('builtInKey', '=', action.script)
    .where('shell', '=', platform === 'windows' ? 'powershell' : 'sh')
    .executeTakeFirstOrThrow();
  return { actionKey: 'runScript', parameters: { ...script, variables: action.variables } };
}

async function seedRun({ services, fleet, accounts, devices }: SeedContext, run: PastRun): Promise<void> {
  const targets = devices.filter(({ name }) => run.deviceNames.includes(name));
  const lastTarget = targets.at(-1);
  if (!lastTarget) return;
  const authorId = accounts[run.author].id;
  const startedAt = subMinutes(services.clock.getTime(), run.ageHours * 60);
  const finishedAt = addSeconds(startedAt, run.durationSeconds);

  await services.database.transaction().execute(async (transaction) => {
    const input = await resolveAction(transaction, run, lastTarget);
    const plan = await planAction(transaction, await loadActor(transaction, authorId), input);
    const insertBatch = transaction.insertInto('batches').defaultValues().returning('id');
    const batchId = targets.length > 1 ? (await insertBatch.executeTakeFirstOrThrow()).id : null;
    const deviceIds = targets.map(({ id }) => id);
    const jobs = await enqueueJobs(transaction, { plan, deviceIds, authorId, batchId, now: startedAt });

    for (const [{ id: jobId }, target] of zip(jobs, targets)) {
      const text = `${run.listLines(fleet.controls.getDevice(target.fleetId), startedAt).join('\n')}\n`;
      const chunk = { jobId, text, endOffset: text.length, createdAt: finishedAt };
      await transaction.insertInto('jobOutputChunks').values(chunk).execute();
      const failure = target === lastTarget ? run.failure : undefined;
      await finishJobs(
        transaction,
        [jobId],
        failure ?? { status: 'succeeded', statusDetail: null, exitCode: 0 },
        finishedAt,
      );
      await transaction.updateTable('jobs').set({ startedAt }).where('id', '=', jobId).execute();
    }
  });
}

export async function seedJobs(context: SeedContext): Promise<void> {
  for (const run of pastRuns) await seedRun(context, run);
  await context.services.database
    .updateTable('notifications')
    .set({ read: true })
    .where('targetType', 'in', ['job', 'batch'])
    .execute();
}
