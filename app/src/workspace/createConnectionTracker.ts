import { ApiError, MalformedResponseError } from '@handrail/contract';
import type { Ports } from '../ports/Ports';
import { UnreachableError } from '../session/errors';
import type { Connection } from './Workspace';

interface ConnectionTracker {
  trackRequest<Result>(request: Promise<Result>): Promise<Result>;
  reportNetworkLoss(): void;
}

function isConnectionFailure(error: unknown): boolean {
  // A body that is not JSON came from a captive portal or a proxy, not from the workspace server.
  const isIntercepted = error instanceof MalformedResponseError && error.cause instanceof SyntaxError;
  return error instanceof UnreachableError || isIntercepted;
}

/**
 * Derives the connection state from request results. Requests finish out of order, so a result is ignored when
 * a request that started later has already finished, or when the network was lost after it started.
 */
export function createConnectionTracker(
  connectivity: Pick<Ports['connectivity'], 'isConnected'>,
  onChange: (connection: Connection) => void,
): ConnectionTracker {
  let lastSequence = 0;
  let appliedSequence = 0;

  function applyConnection(connection: Connection, sequence: number): void {
    if (sequence < appliedSequence) return;
    appliedSequence = sequence;
    onChange(connection);
  }

  async function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    const sequence = ++lastSequence;
    try {
      const result = await request;
      applyConnection('online', sequence);
      return result;
    } catch (error) {
      if (error instanceof ApiError) applyConnection('online', sequence);
      if (isConnectionFailure(error)) {
        applyConnection(connectivity.isConnected() ? 'unreachable' : 'noNetwork', sequence);
      }
      throw error;
    }
  }

  return { trackRequest, reportNetworkLoss: () => applyConnection('noNetwork', ++lastSequence) };
}
