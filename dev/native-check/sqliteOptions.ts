import { listUnmetRequirements, type ReadAppFile } from './requirements';

export async function findSqliteOptionProblems(readFile: ReadAppFile): Promise<string[]> {
  const { 'op-sqlite': options } = JSON.parse(await readFile('package.json')) as {
    'op-sqlite'?: { sqlcipher?: boolean };
  };
  return listUnmetRequirements({
    'op-sqlite.sqlcipher must be true in package.json': options?.sqlcipher,
  });
}
