import pg from 'pg';
import { SetupError } from './SetupError';

const urlExample = '  export DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/handrail_dev';

/** Converts a failure to connect, to log in or to create a database into a SetupError. Returns others as is. */
export function explainDatabaseError(error: unknown, { host, port, user }: pg.Client): unknown {
  if (!(error instanceof Error)) return error;
  const server = `PostgreSQL at ${host}, port ${port},`;
  const isMac = process.platform === 'darwin';
  const superuserPrefix = isMac ? '' : 'sudo -u postgres ';
  const sqlState = error instanceof pg.DatabaseError ? error.code : undefined;

  // pg raises the SASL error itself when the server asks for a password and none is set.
  if (sqlState === '28P01' || error.message.startsWith('SASL')) {
    return new SetupError(`${server} needs the correct password of user "${user}". Set it with:`, urlExample);
  }
  if (sqlState === '28000') {
    return new SetupError(
      `${server} refused the login: ${error.message}. Create the role with:`,
      `  ${superuserPrefix}createuser --createdb ${user}`,
      'Or log in as another user:',
      urlExample,
    );
  }
  if (sqlState === '42501') {
    return new SetupError(
      `${server} refused user "${user}": ${error.message}. Let it create a database of its own with:`,
      `  ${superuserPrefix}psql postgres -c 'alter role "${user}" createdb'`,
    );
  }
  if (sqlState) return error;
  return new SetupError(
    `${server} does not answer (${'code' in error ? String(error.code) : error.message}). Start it with:`,
    isMac ? '  brew services start postgresql' : '  sudo service postgresql start',
    'Or name another server:',
    urlExample,
  );
}
