import { createSimulatedPhone } from '../../../dev/phone/simulatedPhone';
import { openStore } from './openStore';
import { listRecentConnections, saveRecentConnection } from './recentConnections';

async function listAfterConnecting(deviceIds: string[]) {
  const { store } = await openStore(await createSimulatedPhone().ports.databases.openInMemory());
  for (const deviceId of deviceIds) {
    await saveRecentConnection(store, {
      deviceId,
      viewer: 'alternative',
      connectedAt: '2027-01-08T09:00:00Z',
    });
  }
  return (await listRecentConnections(store)).map(({ deviceId }) => deviceId);
}

test('only the latest five connections are kept, newest first', async () => {
  expect(await listAfterConnecting(['1', '2', '3', '4', '5', '6'])).toEqual(['6', '5', '4', '3', '2']);
});

test('connecting to a listed device moves it to the top', async () => {
  expect(await listAfterConnecting(['1', '2', '3', '1'])).toEqual(['1', '3', '2']);
});
