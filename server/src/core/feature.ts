import type { EndpointName, EndpointResponse, Endpoints, ParsedInput } from '@handrail/contract';
import type { TaskList } from 'graphile-worker';
import type { Actor } from './access/Actor';
import type { IdempotencyKey } from './idempotency';

export interface PublicRequest {
  ipAddress: string;
  /** Not verified. */
  bearerToken: string | null;
}

export interface Caller {
  actor: Actor;
  sessionId: string;
}

export interface AuthenticatedRequest extends PublicRequest, Caller {
  idempotencyKey: IdempotencyKey | null;
}

export type Handlers = {
  [Name in EndpointName]: (
    input: ParsedInput<Name>,
    request: Endpoints[Name]['permission'] extends 'public' ? PublicRequest : AuthenticatedRequest,
  ) => Promise<EndpointResponse<Name>>;
};

export type Stop = () => Promise<void>;

export interface PeriodicTask {
  name: string;
  /** The delay before the first run, and between the end of one run and the start of the next. */
  intervalMs: number;
  /** Skips the delay before the first run. */
  runsAtStart?: boolean;
  /** `signal` aborts at shutdown and when the process stops being the leader. */
  run(signal: AbortSignal): Promise<void>;
}

export interface BackgroundWork {
  /** Handlers for `enqueueTask`. The leader runs each at least once: it is retried after an error or a crash. */
  queuedTasks?: TaskList;
  /** Run by the one process that is the leader. */
  periodicTasks?: PeriodicTask[];
  /** Called whenever this process becomes the leader. */
  startAsLeader?(): Stop;
  /** Called once in every process. */
  start?(): Stop;
}

/** `Table` is the feature's endpoint table in the contract. */
export interface Feature<Table> extends BackgroundWork {
  handlers: Pick<Handlers, keyof Table & EndpointName>;
}
