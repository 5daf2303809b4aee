import { randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { computeKeyedHash, hashText } from '../../core/hashing';

const accessTokenMinutes = 15;

interface TokenPair {
  accessToken: string;
  /** `<family>.<secret>`. Rotation keeps the family. */
  refreshToken: string;
}

interface TokenColumns {
  accessTokenHash: string;
  accessExpiresAt: Date;
  refreshTokenHash: string;
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

function getRefreshFamily(refreshToken: string): string {
  return refreshToken.replace(/\..*/s, '');
}

export function hashRefreshFamily(refreshToken: string): string {
  return hashText(getRefreshFamily(refreshToken));
}

export function generateTokenPair(): TokenPair {
  return { accessToken: generateToken(), refreshToken: `${generateToken()}.${generateToken()}` };
}

/** Deterministic, so that a repeated refresh gets the same answer although only hashes are stored. */
export function deriveNextTokenPair(secretKey: string, refreshToken: string, salt: string): TokenPair {
  const deriveToken = (purpose: string): string =>
    computeKeyedHash(secretKey, purpose, `${salt}\n${refreshToken}`);
  return {
    accessToken: deriveToken('accessToken'),
    refreshToken: `${getRefreshFamily(refreshToken)}.${deriveToken('refreshToken')}`,
  };
}

export function buildTokenColumns({ accessToken, refreshToken }: TokenPair, now: Date): TokenColumns {
  return {
    accessTokenHash: hashText(accessToken),
    accessExpiresAt: addMinutes(now, accessTokenMinutes),
    refreshTokenHash: hashText(refreshToken),
  };
}
