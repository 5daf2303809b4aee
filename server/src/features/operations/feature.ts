import { apiVersion, type operationEndpoints } from '@handrail/contract';
import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { deleteExpiredRecords } from './deleteExpiredRecords';

const okStatus = { status: 'ok', apiVersion } as const;

export function createOperationsFeature(services: Services): Feature<typeof operationEndpoints> {
  return {
    handlers: {
      getLiveness: async () => okStatus,
      // MeshCentral is not checked: tickets and stored device data are served without it.
      async getReadiness() {
        await sql`select`.execute(services.database);
        return okStatus;
      },
    },
    periodicTasks: [
      { name: 'deleteExpiredRecords', intervalMs: 10 * 60_000, run: () => deleteExpiredRecords(services) },
    ],
  };
}
