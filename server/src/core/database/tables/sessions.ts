import type { Id, Timestamp } from './columns';

export interface SessionTables {
  sessions: {
    id: Id;
    accountId: string;
    phoneName: string | null;
    accessTokenHash: string;
    accessExpiresAt: Timestamp;
    refreshTokenHash: string;
    pollTokenHash: string;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
}
