import { listUnmetRequirements, type ReadAppFile } from './requirements';

export async function findSqliteOptionProblems(readFile: ReadAppFile): Promise<string[]> {
  const { 'op-sqlite': options } = JSON.parse(await readFile('package.json')) as {
    'op-sqlite'?: { sqlcipher?: boolean; fts5?: boolean };
  };
  return listUnmetRequirements({
    'op-sqlite.sqlcipher must be true in package.json': options?.sqlcipher,
    'op-sqlite.fts5 must be true in package.json': options?.fts5,
  });
}
