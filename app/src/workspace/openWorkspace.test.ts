import { launchSession } from '../../test/launchSession';
import { SessionClosedError } from '../session/errors';
import { openWorkspace } from './openWorkspace';

test('an answer that arrives after the workspace was stopped is discarded', async () => {
  const app = await launchSession();
  const workspace = await openWorkspace(await app.signIn(), app.phone.ports);
  const { id } = await app.workspace.findDevice('SRV-DC-01');
  const stopWorkspace = workspace.start();
  const request = workspace.callEndpoint('getDevice', { id });

  stopWorkspace();

  await expect(request).rejects.toThrow(SessionClosedError);
  expect(await workspace.store.getRecords('device', [id])).toEqual([]);
});
