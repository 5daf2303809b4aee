import { expect } from 'vitest';
import { getDatabaseEnvironment, getMailEnvironment, runAdmin } from '../../../test/support/commandLine';
import { test } from '../../../test/support/fixtures';
import { getLatestCode, signIn, unauthenticated } from '../../../test/support/features/signIn';

const newPassword = crypto.randomUUID();

test('a person finishes a reset with the code that the command mailed', async ({ workspace }) => {
  const { technician, mailSink } = workspace;
  await runAdmin(getMailEnvironment(workspace), ['reset-password', technician.email]);

  await technician.setPassword({ email: technician.email, code: getLatestCode(mailSink), newPassword });

  expect((await signIn(technician, { password: newPassword })).user.id).toBe(technician.id);
});

test('a reset voids the old password and its sessions at once', async ({ workspace }) => {
  await runAdmin(getMailEnvironment(workspace), ['reset-password', workspace.technician.email]);

  await expect(signIn(workspace.technician)).rejects.toMatchObject({ code: 'invalidCredentials' });
  await expect(workspace.technician.getProfile({})).rejects.toMatchObject(unauthenticated);
});

test('a reset whose mail is refused leaves the password as it was', async ({ workspace }) => {
  const { technician, mailSink } = workspace;
  mailSink.setRejection(550);

  const result = await runAdmin(getMailEnvironment(workspace), ['reset-password', technician.email]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Recipient refused') });
  expect((await signIn(technician)).user.id).toBe(technician.id);
});

test('a reset without mail settings is refused with that reason', async ({ workspace }) => {
  const result = await runAdmin(getDatabaseEnvironment(workspace), [
    'reset-password',
    workspace.technician.email,
  ]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('SMTP_URL') });
});

test('set-password reads a line with a Windows line ending', async ({ workspace }) => {
  const { technician } = workspace;

  await runAdmin(getDatabaseEnvironment(workspace), ['set-password', technician.email], `${newPassword}\r\n`);

  expect((await signIn(technician, { password: newPassword })).user.id).toBe(technician.id);
});

test("sign-out ends all of a person's sessions", async ({ workspace }) => {
  const { technician } = workspace;
  await signIn(technician);

  const { stdout } = await runAdmin(getDatabaseEnvironment(workspace), ['sign-out', technician.email]);

  expect(stdout).toBe(`Signed ${technician.email} out on 2 phones.`);
  await expect(technician.getProfile({})).rejects.toMatchObject(unauthenticated);
});

test("disable revokes the person's guest link", async ({ workspace }) => {
  const { technician, fleet } = workspace;
  const { id } = await workspace.findDevice('ACCOUNTS-01');
  await technician.createRemoteSession({ id, viewer: 'companion' });
  expect(fleet.controls.listGuestLinks()).toHaveLength(1);

  await runAdmin(getDatabaseEnvironment(workspace), ['disable', technician.email]);
  await workspace.runPeriodicTask('reviewGuestLinks');

  expect(fleet.controls.listGuestLinks()).toEqual([]);
});

test("disable unassigns only the person's tickets", async ({ workspace }) => {
  const { technician, admin, database } = workspace;
  const { customerId } = await workspace.findDevice('SRV-DC-01');
  const ticket = {
    customerId,
    subject: 'Printer',
    searchText: 'printer',
    createdAt: new Date(),
    updatedAt: new Date(),
  };
  await database
    .insertInto('tickets')
    .values([technician, admin].map(({ id }, number) => ({ ...ticket, number, assigneeId: id })))
    .execute();

  await runAdmin(getDatabaseEnvironment(workspace), ['disable', technician.email]);

  expect(await database.selectFrom('tickets').select('assigneeId').orderBy('number').execute()).toEqual([
    { assigneeId: null },
    { assigneeId: admin.id },
  ]);
});

test('enable allows sign-in again, but does not revive the sessions', async ({ workspace }) => {
  const { technician } = workspace;
  await runAdmin(getDatabaseEnvironment(workspace), ['disable', technician.email]);

  await runAdmin(getDatabaseEnvironment(workspace), ['enable', technician.email]);

  expect((await signIn(technician)).user.id).toBe(technician.id);
  await expect(technician.getProfile({})).rejects.toMatchObject(unauthenticated);
});

test('an unknown address is an error', async ({ workspace }) => {
  const result = await runAdmin(getDatabaseEnvironment(workspace), ['disable', 'nobody@handrail.example']);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account has the address'),
  });
});
