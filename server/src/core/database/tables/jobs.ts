import type { ActionKey, JobStatus, Platform, ScriptParameter, Shell } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { FleetOperation } from '../../../fleet/operations';
import type { DefaultedJson, Id, Json, SynchronizedColumns, Timestamp } from './columns';

export interface JobTables {
  jobs: SynchronizedColumns & {
    deviceId: string;
    groupId: string;
    authorId: string;
    batchId: string | null;
    actionKey: ActionKey;
    parameters: DefaultedJson<Record<string, unknown>>;
    label: string;
    /** The text of a script or command, as its author confirmed it. */
    source: string | null;
    status: Generated<JobStatus>;
    statusDetail: string | null;
    exitCode: number | null;
    createdAt: Timestamp;
    startedAt: Timestamp | null;
    finishedAt: Timestamp | null;
  };
  jobRuns: {
    jobId: string;
    batchId: string | null;
    operation: Json<FleetOperation>;
    timeoutSeconds: number;
    /** A job that is still queued at this time fails, so that nothing runs long after it was confirmed. */
    startDeadline: Timestamp;
    /** A job is not started in a restored database, because it may have run after the backup. */
    databaseIdentity: string;
    /** Null until a process claims the job, and never null again. In PostgreSQL's time. */
    leaseExpiresAt: Timestamp | null;
    /** The operation has ended, and the job is waiting to observe its effect. */
    isConfirming: Generated<boolean>;
    cancelledById: string | null;
    currentLine: Generated<string>;
  };
  jobOutputChunks: {
    jobId: string;
    /** The length of the output up to and including `text`, in UTF-16 code units. */
    endOffset: number;
    text: string;
    createdAt: Timestamp;
  };
  batches: {
    id: Id;
    /** Keyed by device id. */
    skipReasons: DefaultedJson<Record<string, string>>;
  };
  scripts: {
    id: Id;
    builtInKey: string | null;
    name: string;
    description: string;
    shell: Shell;
    supportedOs: Platform[];
    source: string;
    parameters: Json<ScriptParameter[]>;
    timeoutSeconds: number;
    destructive: boolean;
    updatedAt: Timestamp;
    version: Generated<number>;
  };
}
