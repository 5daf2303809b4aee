import { expect, test } from 'vitest';
import { createPowerShellTerminal } from '../../../test/support/meshcentral/powerShellTerminal';
import { deviceIds } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import { observeOperation } from '../../../test/support/fleet/observeOperation';
import { buildProbe, evaluateProbe } from './deviceProbe';

test('the Windows probe passes through the connector', async () => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = createPowerShellTerminal();

  const { output, exitCode } = await observeOperation(fleet, deviceIds.windows, buildProbe('windows')).result;

  expect(evaluateProbe(output, exitCode).filter(({ passed }) => !passed)).toEqual([]);
});
