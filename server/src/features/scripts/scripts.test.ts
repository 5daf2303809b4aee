import type { EndpointInput, Script } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import type { Workspace } from '../../../test/support/workspace';
import { claimJobs } from '../jobs/execution/leases';

const test = createWorkspaceTest({ hasBackgroundWork: false });

const input = {
  name: 'Greet',
  shell: 'sh',
  supportedOs: ['linux'],
  source: 'echo "$GREETING $PERSON"',
  parameters: [
    { name: ' person ', label: 'Person' },
    { name: 'GREETING', label: 'Greeting', defaultValue: 'Hello' },
  ],
  timeoutSeconds: 30,
} satisfies EndpointInput<'createScript'>;

async function runScript(
  workspace: Workspace,
  script: Script,
  variables: Record<string, string> = { PERSON: 'Ada' },
) {
  const { id } = await workspace.findDevice('SRV-WEB-01');
  const parameters = { scriptId: script.id, scriptVersion: script.version, variables };
  return workspace.technician.runAction({ id, actionKey: 'runScript', parameters });
}

test('an admin adds, edits and deletes a script, and each step is audited', async ({ workspace }) => {
  const { admin, technician, database } = workspace;
  const { id } = await admin.createScript(input);
  await admin.updateScript({ ...input, id, source: 'date' });
  expect(await technician.getScript({ id })).toMatchObject({ source: 'date', version: 2 });
  await admin.deleteScript({ id });
  await expect(technician.getScript({ id })).rejects.toMatchObject({ status: 404 });

  const query = database
    .selectFrom('auditEntries')
    .selectAll()
    .where('targetType', '=', 'script')
    .orderBy('id');
  expect(await query.execute()).toMatchObject([
    { action: 'script.create', details: { source: input.source } },
    { action: 'script.update', details: { source: 'date' } },
    { action: 'script.delete' },
  ]);
});

test('a technician cannot change the library, and helpdesk cannot read it', async ({ workspace }) => {
  await expect(workspace.technician.createScript(input)).rejects.toMatchObject({ status: 403 });
  await expect(workspace.helpdesk.listScripts({})).rejects.toMatchObject({ status: 403 });
});

test('an edit of a stale copy is refused', async ({ workspace }) => {
  const { id, version } = await workspace.admin.createScript(input);
  const saveEdit = () => workspace.admin.updateScript({ ...input, id, expectedVersion: version });
  await saveEdit();
  await expect(saveEdit()).rejects.toMatchObject({ code: 'staleVersion' });
});

test('an invalid script is refused with the field at fault', async ({ workspace }) => {
  const reservedNames = [
    'PATH',
    'path',
    'LD_PRELOAD',
    'BASH_ENV',
    'IFS',
    'PSModulePath',
    'COR_PROFILER',
    'A=B',
  ];
  const cases: [Partial<EndpointInput<'createScript'>>, string][] = [
    [{ supportedOs: ['windows'] }, 'supportedOs'],
    [{ name: 'clear print QUEUE' }, 'name'],
    [{ timeoutSeconds: 0 }, 'timeoutSeconds'],
    [{ parameters: [...input.parameters, { name: 'Person', label: 'Again' }] }, 'parameters.2.name'],
  ];
  for (const name of reservedNames)
    cases.push([{ parameters: [{ name, label: name }] }, 'parameters.0.name']);
  for (const [patch, field] of cases) {
    await expect(workspace.admin.createScript({ ...input, ...patch })).rejects.toMatchObject({
      errors: [{ field }],
    });
  }
});

test('values reach the device as data beside the unchanged source, with defaults filled in', async ({
  workspace,
}) => {
  const value = ' "\'; $(id) `id`\n微 ';
  await runScript(workspace, await workspace.admin.createScript(input), { PERSON: value });
  expect(await claimJobs(workspace.services, 1)).toMatchObject([
    {
      timeoutSeconds: 30,
      operation: { source: input.source, parameters: { PERSON: value, GREETING: 'Hello' } },
    },
  ]);
});

test('a missing value and an undeclared one are refused', async ({ workspace }) => {
  const script = await workspace.admin.createScript(input);
  await expect(runScript(workspace, script, {})).rejects.toThrow('parameters.variables.PERSON');
  await expect(runScript(workspace, script, { PERSON: 'Ada', OTHER: '1' })).rejects.toThrow('OTHER');
});

test('a queued job keeps the version that was confirmed', async ({ workspace }) => {
  const script = await workspace.admin.createScript(input);
  await runScript(workspace, script);
  await workspace.admin.updateScript({ ...input, id: script.id, source: 'date' });
  expect(await claimJobs(workspace.services, 1)).toMatchObject([{ operation: { source: input.source } }]);
});

test('a script that was edited after it was chosen does not run', async ({ workspace }) => {
  const script = await workspace.admin.createScript(input);
  await workspace.admin.updateScript({ ...input, id: script.id, source: 'date' });
  await expect(runScript(workspace, script)).rejects.toMatchObject({ status: 409, code: 'staleVersion' });
});
