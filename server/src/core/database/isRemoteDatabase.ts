import pg from 'pg';
import { isLoopback } from '../serverUrls';

/** Resolves the host as pg does, PGHOST included, without connecting. Throws when pg cannot parse the string. */
export function isRemoteDatabase(connectionString: string | undefined): boolean {
  const { host } = new pg.Client({ connectionString });
  const isSocketDirectory = host.startsWith('/');
  return !isSocketDirectory && !isLoopback({ hostname: host });
}
