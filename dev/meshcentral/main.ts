import type { Stop } from '../../server/src/core/feature';
import { createMeshCentralFleet } from '../../server/src/fleet/meshcentral/createMeshCentralFleet';
import { createLogger } from '../../server/src/startup/createLogger';
import { createDatabase, dropDatabase, generateDatabaseName } from '../workspace/databases';
import { runDevWorkspace } from '../workspace/runDevWorkspace';
import { SetupError } from '../workspace/SetupError';
import { startMeshCentral } from './startMeshCentral';

const stops: Stop[] = [];
try {
  console.log('Starting MeshCentral and a sandboxed agent.');
  const meshCentral = await startMeshCentral();
  const fleet = createMeshCentralFleet(meshCentral.settings, createLogger('warn'));
  stops.push(meshCentral.stop, fleet.close);

  // MeshCentral's ids are new on every run, so the database is not kept either.
  const databaseName = generateDatabaseName('meshcentral');
  const databaseUrl = await createDatabase(databaseName);
  stops.push(() => dropDatabase(databaseName));

  await runDevWorkspace({ fleet, databaseUrl });
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  for (const stop of stops.toReversed()) await stop();
}
