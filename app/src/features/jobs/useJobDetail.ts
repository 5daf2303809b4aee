import { isJobActive, type Job, type JobDetail } from '@handrail/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CallEndpoint } from '../../session/ActiveSession';
import type { Query } from '../../workspace/queries/Query';
import { useServerQueryDefaults } from '../../workspace/queries/serverQuery';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';
import { getRequestPath, isAccessLost } from '../../workspace/requests';
import { ignoreStoreFailure } from '../../workspace/store/monitorWrites';
import { useWorkspace } from '../../workspace/Workspace';

/** The store keeps only the end of a longer output, because every poll rewrites the stored copy. */
const maxStoredLength = 256 * 1024;

export function isOutputPartial({ output, nextOffset }: JobDetail): boolean {
  return output.length < nextOffset;
}

/** Fetches only the output after that of `known`, and returns the job with all of its output. */
async function fetchJob(
  callEndpoint: CallEndpoint,
  id: string,
  known?: JobDetail | null,
): Promise<JobDetail> {
  const knownOutput = known && !isOutputPartial(known) ? known.output : '';
  const page = await callEndpoint('getJob', { id, offset: knownOutput.length });
  if (page.outputState !== 'available') return page;
  const job = { ...page, output: knownOutput + page.output };
  return job.hasMoreOutput && !isOutputPartial(job) ? fetchJob(callEndpoint, id, job) : job;
}

/** `detail` is undefined while only the job's record is stored, which has no output. */
export function useJobDetail(
  id: string,
  pollIntervalMs: number | false,
): Query<Job> & { detail?: JobDetail } {
  const { callEndpoint, store } = useWorkspace();
  const path = getRequestPath('getJob', { id });
  const storedRecords = useStoreQuery(['job', id], () => store.getRecords('job', [id]));
  const storedDetail = useStoreQuery(
    ['response', path],
    () => store.getResponse(path) as Promise<JobDetail | null>,
  );
  const server = useQuery<JobDetail>({
    ...useServerQueryDefaults(!storedDetail.isPending),
    queryKey: ['server', path],
    queryFn: ({ client, queryKey }) =>
      fetchJob(callEndpoint, id, client.getQueryData(queryKey) ?? storedDetail.data),
    refetchInterval: ({ state }) =>
      state.data !== undefined && isJobActive(state.data) && !isAccessLost(state.error) && pollIntervalMs,
  });

  const isGone = isAccessLost(server.error);
  const mustDelete = isGone && Boolean(storedDetail.data ?? storedRecords.data?.length);
  useEffect(() => {
    if (mustDelete) store.deleteRecord('job', id).catch(ignoreStoreFailure);
  }, [store, id, mustDelete]);
  useEffect(() => {
    if (!server.data || isGone) return;
    const output = server.data.output.slice(-maxStoredLength);
    store.saveResponse(path, { ...server.data, output }).catch(ignoreStoreFailure);
  }, [store, path, isGone, server.data]);

  if (isGone) return { data: undefined, isLoading: false, error: server.error };
  const detail = server.data ?? storedDetail.data ?? undefined;
  return {
    data: server.data ?? storedRecords.data?.[0] ?? detail,
    detail,
    isLoading: !detail && (storedDetail.isPending || server.isLoading),
    error: server.error,
  };
}
