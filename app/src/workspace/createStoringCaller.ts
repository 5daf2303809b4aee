import { endpoints } from '@handrail/contract';
import type { CallEndpoint } from '../session/ActiveSession';
import { extractRecords } from './extractRecords';
import { ignoreStoreFailure } from './store/monitorWrites';
import type { RecordStore } from './store/RecordStore';

/**
 * Saves the records in each answer. An answer that was in flight while records were removed could bring them
 * back, so it is not saved, and a read is sent again.
 */
export function createStoringCaller(callServer: CallEndpoint, store: RecordStore): CallEndpoint {
  const callAndStore: CallEndpoint = async (name, input, options) => {
    const { method, response: responseSchema } = endpoints[name];
    const sequence = store.takeSequence();
    const response = await callServer(name, input, options);
    if (!store.hasRemovedSince(sequence)) {
      await store.saveRecords(extractRecords(responseSchema, response), sequence).catch(ignoreStoreFailure);
    }
    return method === 'GET' && store.hasRemovedSince(sequence)
      ? callAndStore(name, input, options)
      : response;
  };
  return callAndStore;
}
