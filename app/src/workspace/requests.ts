import { ApiError, buildRequest, type EndpointInput, type EndpointName } from '@handrail/contract';
import { ignoreStoreFailure } from './store/monitorWrites';
import type { RecordStore } from './store/RecordStore';

export const recordEndpoints = {
  device: 'getDevice',
  customer: 'getCustomer',
  alert: 'getAlert',
  ticket: 'getTicket',
  job: 'getJob',
  notification: 'getNotification',
} as const;

/** Identifies a read, both in the query cache and among the stored responses. */
export function getRequestPath<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): string {
  return buildRequest(name, input, { baseUrl: '' }).url;
}

/** True when the server no longer lets this person read the data, so the stored copy must go too. */
export function isAccessLost(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Saves the answer to `request` without waiting for the write, or deletes the saved one when access is lost. */
export async function storeResponse<Data>(
  store: RecordStore,
  path: string,
  request: Promise<Data>,
): Promise<Data> {
  const sequence = store.takeSequence();
  try {
    const response = await request;
    store.saveResponse(path, response, sequence).catch(ignoreStoreFailure);
    return response;
  } catch (error) {
    if (isAccessLost(error)) store.saveResponse(path, null, sequence).catch(ignoreStoreFailure);
    throw error;
  }
}
