import type { Id, Timestamp } from './columns';

export interface NoteTables {
  notes: {
    id: Id;
    deviceId: string;
    authorId: string;
    body: string;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  favorites: { accountId: string; deviceId: string; addedAt: Timestamp };
  connections: { id: Id; deviceId: string; accountId: string; viewer: string; createdAt: Timestamp };
}
