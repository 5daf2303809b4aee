import type { ReadingHistory, ReadingRange } from '@handrail/contract';
import type { Query } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';

const pollIntervalMs = 60_000;

export function useReadingHistory(deviceId: string, range: ReadingRange): Query<ReadingHistory> {
  return useResponse(
    'getReadingHistory',
    { id: deviceId, range },
    { getPollIntervalMs: () => pollIntervalMs },
  );
}
