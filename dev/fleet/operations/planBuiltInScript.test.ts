import { expect } from 'vitest';
import { test } from '../../../server/test/support/fixtures';
import { waitForJob } from '../../../server/test/support/features/jobs';

test("the server's clean-up script frees the full disk", async ({
  workspace: { technician, fleet, findDevice },
}) => {
  const { id, fleetId } = await findDevice('SRV-FILES-01');
  const readFreeFraction = async () => {
    const { freeBytes, totalBytes } = (await fleet.readHealth(fleetId, { includeVolumes: true })).volumes!.at(
      -1,
    )!;
    return freeBytes / totalBytes;
  };
  expect(await readFreeFraction()).toBeLessThan(0.05);
  const script = (await technician.listScripts({})).items.find(
    ({ builtInKey, shell }) => builtInKey === 'clearTempFiles' && shell === 'powershell',
  )!;
  const job = await technician.runAction({
    id,
    actionKey: 'runScript',
    parameters: { scriptId: script.id, scriptVersion: script.version },
  });
  await waitForJob(technician, job);
  expect(await readFreeFraction()).toBeGreaterThan(0.25);
});
