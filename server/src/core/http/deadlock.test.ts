import { sql } from 'kysely';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

const test = createWorkspaceTest({ fleetSize: 1, hasBackgroundWork: false });

test('a request that PostgreSQL rolls back to resolve a deadlock is repeated', async ({ workspace }) => {
  // A sequence is not rolled back, so only the first attempt fails.
  await sql`
    create sequence attempts;
    create function fail_first_attempt() returns trigger language plpgsql as $$
    begin
      if nextval('attempts') = 1 then raise deadlock_detected; end if;
      return new;
    end $$;
    create trigger fail_first_attempt after insert on notes execute function fail_first_attempt()
  `.execute(workspace.database);

  const note = await workspace.technician.createNote({ deviceId: '1', body: 'Replaced the toner' });

  expect((await workspace.technician.listNotes({ deviceId: '1' })).items).toEqual([note]);
});
