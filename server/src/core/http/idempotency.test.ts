import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

const test = createWorkspaceTest({ fleetSize: 1, hasBackgroundWork: false });
const note = { deviceId: '1', body: 'Replaced the toner' };
const options = { idempotencyKey: 'first-key' };

test('requests with one key create one record, also in a race', async ({ workspace: { technician } }) => {
  const answers = await Promise.all(Array.from({ length: 5 }, () => technician.createNote(note, options)));
  const { items } = await technician.listNotes({ deviceId: note.deviceId });
  expect(items).toHaveLength(1);
  expect(answers).toEqual(Array(5).fill(items[0]));
});

test('a key cannot be reused for a different request', async ({ workspace: { technician } }) => {
  await technician.createNote(note, options);
  await expect(technician.createNote({ ...note, body: 'Replaced the drum' }, options)).rejects.toMatchObject({
    status: 422,
    code: 'idempotencyKeyReused',
  });
});

test('the keys of two accounts are independent', async ({ workspace: { technician, admin } }) => {
  await technician.createNote(note, options);
  expect(await admin.createNote(note, options)).toMatchObject({ authorId: admin.id });
});

test('without a key, each request creates a record', async ({ workspace: { technician } }) => {
  const first = await technician.createNote(note);
  expect((await technician.createNote(note)).id).not.toBe(first.id);
});

test('an overlong key is refused by name', async ({ workspace: { technician } }) => {
  await expect(technician.createNote(note, { idempotencyKey: 'k'.repeat(201) })).rejects.toMatchObject({
    status: 400,
    errors: [{ field: 'idempotency-key' }],
  });
});
