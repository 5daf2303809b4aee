import { z } from 'zod';
import { createSimulatedFleet } from './fleet/simulatedFleet';
import { seedWorkspace } from './seed/seedWorkspace';
import { claimDevDatabase } from './workspace/devDatabase';
import { runDevWorkspace } from './workspace/runDevWorkspace';
import { SetupError } from './workspace/SetupError';

const maxFleetSize = 1_000_000;

function readFleetSize(): number | undefined {
  const text = process.env.FLEET_SIZE;
  if (!text) return undefined;
  const size = z
    .int()
    .min(1)
    .max(maxFleetSize)
    .safeParse(Number(text.replace(/[\s,_]/g, '')));
  if (size.success) return size.data;
  throw new SetupError(`FLEET_SIZE must be an integer from 1 to ${maxFleetSize}, but is "${text}".`);
}

try {
  const fleet = createSimulatedFleet({ size: readFleetSize() });
  await runDevWorkspace({
    fleet,
    databaseUrl: await claimDevDatabase(),
    seed: (services, accounts) => seedWorkspace({ services, accounts, fleet }),
    setFleetReachable: (reachable) => fleet.controls.setReachable(reachable),
  });
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
