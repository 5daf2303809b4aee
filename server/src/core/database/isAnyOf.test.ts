import { range } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { isAnyOf } from './isAnyOf';

const test = createWorkspaceTest({ fleetSize: 0, hasBackgroundWork: false });

test.for([0n, 2n ** 60n])(
  'isAnyOf holds for exactly the listed ids above %s',
  async (offset, { workspace }) => {
    const ids = fc.shuffledSubarray(
      range(1, 300).map((index) => String(offset + BigInt(index))),
      { minLength: 90 },
    );
    const property = fc.asyncProperty(ids, async (expected) => {
      const { rows } = await sql<{ id: string }>`
      select id from generate_series(${offset}::bigint, ${offset + 300n}::bigint) as id
      where ${isAnyOf('id', expected)}`.execute(workspace.database);
      expect(rows.map(({ id }) => id).sort()).toEqual(expected.toSorted());
    });

    await fc.assert(property, { seed: 1 });
  },
);
