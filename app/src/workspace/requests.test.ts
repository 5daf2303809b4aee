import { ApiError } from '@handrail/contract';
import { createSimulatedPhone } from '../../../dev/phone/simulatedPhone';
import { openStore } from './openStore';
import { storeResponse } from './requests';

const path = '/tickets/7/messages';

async function startSlowRequest() {
  const { store } = await openStore(await createSimulatedPhone().ports.databases.openInMemory());
  let resolveRequest!: (response: string) => void;
  const request = storeResponse(store, path, new Promise<string>((resolve) => (resolveRequest = resolve)));
  async function finishSlowRequest() {
    resolveRequest('older');
    await request;
  }
  return { store, finishSlowRequest };
}

test('a late answer does not replace the answer to a later request', async () => {
  const { store, finishSlowRequest } = await startSlowRequest();
  await storeResponse(store, path, Promise.resolve('newer'));

  await finishSlowRequest();

  expect(await store.getResponse(path)).toBe('newer');
});

test('a late answer does not restore a response after access to it was lost', async () => {
  const { store, finishSlowRequest } = await startSlowRequest();
  const refusal = new ApiError(404, 'notFound', 'Not found');
  await expect(storeResponse(store, path, Promise.reject(refusal))).rejects.toBe(refusal);

  await finishSlowRequest();

  expect(await store.getResponse(path)).toBeNull();
});
