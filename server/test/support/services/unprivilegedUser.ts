import { userInfo } from 'node:os';
import { execa } from 'execa';

/** The current user, or `nobody` in place of root, as whom PostgreSQL and Dovecot refuse to run. */
export async function getUnprivilegedUser() {
  const name = userInfo().uid === 0 ? 'nobody' : userInfo().username;
  const readId = async (flag: string) => (await execa('id', [flag, name])).stdout;
  return {
    name,
    group: await readId('-gn'),
    uid: Number(await readId('-u')),
    gid: Number(await readId('-g')),
  };
}
