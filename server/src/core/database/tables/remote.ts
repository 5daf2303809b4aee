import type { Timestamp } from './columns';

export interface RemoteTables {
  remoteIdSources: { deviceId: string; isManual: boolean; checkedAt: Timestamp };
  guestLinks: {
    fleetLinkId: string;
    deviceId: string;
    sessionId: string | null;
    viewOnly: boolean;
    checkedEpoch: string | null;
    expiresAt: Timestamp;
  };
}
