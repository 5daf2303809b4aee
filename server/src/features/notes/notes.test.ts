import type { Note } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

/** `note` is the technician's, on a device that helpdesk may not see. */
const test = createWorkspaceTest({ hasBackgroundWork: false }).extend<{ note: Note }>({
  note: async ({ workspace: { technician, findDevice } }, use) => {
    const { id: deviceId } = await findDevice('RECEPTION-01');
    await use(await technician.createNote({ deviceId, body: 'The door code is 4711' }));
  },
});

test('colleagues read notes newest first, with their authors', async ({ workspace, note: { deviceId } }) => {
  const { admin, technician, viewer } = workspace;
  await admin.createNote({ deviceId, body: "  Überwachung 微信\n\n<b>'; --\n" });
  expect((await viewer.listNotes({ deviceId })).items).toMatchObject([
    { body: "Überwachung 微信\n\n<b>'; --", authorName: admin.name },
    { body: 'The door code is 4711', authorName: technician.name },
  ]);
});

test('an edit persists and moves only updatedAt', async ({ workspace: { technician, clock }, note }) => {
  clock.advance(60_000);
  const edited = await technician.updateNote({ id: note.id, body: 'Ask at the desk' });
  expect(edited).toMatchObject({ body: 'Ask at the desk', createdAt: note.createdAt });
  expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(note.updatedAt));
  expect((await technician.listNotes({ deviceId: note.deviceId })).items).toEqual([edited]);
});

test('a deleted note is gone', async ({ workspace: { technician }, note: { id, deviceId } }) => {
  await technician.deleteNote({ id });
  expect((await technician.listNotes({ deviceId })).items).toEqual([]);
});

test("not even an admin changes another person's note", async ({ workspace: { admin }, note: { id } }) => {
  await expect(admin.updateNote({ id, body: 'Changed' })).rejects.toMatchObject({ status: 403 });
  await expect(admin.deleteNote({ id })).rejects.toMatchObject({ status: 403 });
});

test('a viewer cannot add a note', async ({ workspace: { viewer }, note: { deviceId } }) => {
  await expect(viewer.createNote({ deviceId, body: 'Hello' })).rejects.toMatchObject({ status: 403 });
});

test('the notes of a hidden device do not exist for the caller', async ({
  workspace: { helpdesk },
  note: { id, deviceId },
}) => {
  const notFound = { status: 404 };
  await expect(helpdesk.listNotes({ deviceId })).rejects.toMatchObject(notFound);
  await expect(helpdesk.createNote({ deviceId, body: 'Hello' })).rejects.toMatchObject(notFound);
  await expect(helpdesk.updateNote({ id, body: 'Hello' })).rejects.toMatchObject(notFound);
  await expect(helpdesk.deleteNote({ id })).rejects.toMatchObject(notFound);
});

test('a note of 4000 characters is stored whole', async ({
  workspace: { technician },
  note: { deviceId },
}) => {
  const body = 'é'.repeat(4000);
  expect(await technician.createNote({ deviceId, body })).toMatchObject({ body });
});

test.for([
  { description: 'blank', body: ' \n ' },
  { description: '4001 characters long', body: 'x'.repeat(4001) },
])('a body that is $description is refused', async ({ body }, { workspace: { technician }, note }) => {
  const refusal = { status: 400, errors: [{ field: 'body' }] };
  await expect(technician.createNote({ deviceId: note.deviceId, body })).rejects.toMatchObject(refusal);
  await expect(technician.updateNote({ id: note.id, body })).rejects.toMatchObject(refusal);
});

test('each change is audited without its body', async ({ workspace: { technician, database }, note }) => {
  await technician.updateNote({ id: note.id, body: 'The door code is 0815' });
  await technician.deleteNote({ id: note.id });
  const entries = await database
    .selectFrom('auditEntries')
    .select(['action', 'actorId', 'targetId', 'details'])
    .orderBy('id')
    .execute();
  expect(entries).toEqual(
    ['note.create', 'note.update', 'note.delete'].map((action) => ({
      action,
      actorId: technician.id,
      targetId: note.id,
      details: { deviceId: note.deviceId },
    })),
  );
});
