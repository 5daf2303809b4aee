import { join } from 'node:path';
import { pickBy } from 'es-toolkit';
import { execaNode, type Options, type ResultPromise } from 'execa';

export type Environment = Record<string, string | undefined>;

type SpawnOptions = Pick<Options, 'nodeOptions' | 'cwd' | 'env' | 'extendEnv' | 'ipc' | 'input'> & {
  reject: false;
};

/**
 * Runs a file of server/src. The child runs in a directory without a .env file, and inherits only the
 * variables of a PostgreSQL login.
 */
export function spawnEntry(
  entry: string,
  environment: Environment,
  commandArguments: string[],
  input = '',
): ResultPromise<SpawnOptions> {
  const inherited = pickBy(process.env, (_value, name) =>
    /^(PATH|HOME|USER|PG(?!DATABASE).*)$/.test(String(name)),
  );
  return execaNode<SpawnOptions>(join(import.meta.dirname, '../../server/src', entry), commandArguments, {
    nodeOptions: ['--import', 'tsx'],
    cwd: import.meta.dirname,
    env: { ...inherited, ...environment },
    extendEnv: false,
    ipc: false,
    reject: false,
    input,
  });
}
