import type { JobStatus } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { DefaultedJson, SynchronizedColumns, Timestamp } from './columns';

export interface JobTables {
  jobs: SynchronizedColumns & {
    deviceId: string;
    groupId: string;
    authorId: string;
    batchId: string | null;
    actionKey: string;
    parameters: DefaultedJson<Record<string, unknown>>;
    label: string;
    status: Generated<JobStatus>;
    statusDetail: string | null;
    exitCode: number | null;
    createdAt: Timestamp;
    startedAt: Timestamp | null;
    finishedAt: Timestamp | null;
  };
}
