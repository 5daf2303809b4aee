import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum for argon2id, which is the library's default algorithm. `memoryCost` is in KiB. */
const costParameters = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** A terminal and a phone keyboard can encode the same accented letter differently. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), costParameters);
}

/** Does the same work when `passwordHash` is null, so that the duration does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
