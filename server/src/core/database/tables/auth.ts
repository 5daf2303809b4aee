import type { WorkspacePolicy } from '@handrail/contract';
import type { Id, Timestamp } from './columns';

export type CodePurpose = 'signIn' | 'setPassword';

export interface AuthTables {
  sessions: {
    id: Id;
    accountId: string;
    phoneName: string | null;
    accessTokenHash: string;
    accessExpiresAt: Timestamp;
    refreshFamilyHash: string;
    refreshTokenHash: string;
    previousRefreshTokenHash: string | null;
    rotationSalt: string | null;
    pollTokenHash: string;
    createdAt: Timestamp;
    lastActiveAt: Timestamp;
    expiresAt: Timestamp;
  };
  emailedCodes: {
    accountId: string;
    purpose: CodePurpose;
    codeHash: string;
    attemptCount: number;
    expiresAt: Timestamp;
  };
  guessCounters: { key: string; guessCount: number; expiresAt: Timestamp };
  knownNetworks: { key: string; expiresAt: Timestamp };
  workspacePolicy: WorkspacePolicy;
}
