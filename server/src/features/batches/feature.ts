import type { batchEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { planAction } from '../actions/planAction';
import { cancelBatch } from './cancelBatch';
import { createBatch } from './createBatch';
import { previewBatch } from './previewBatch';
import { readBatch } from './readBatch';

export function createBatchesFeature(services: Services): Feature<typeof batchEndpoints> {
  const { database } = services;
  return {
    handlers: {
      previewBatch: async ({ deviceIds, ...input }, { actor }) =>
        previewBatch(database, actor, await planAction(database, actor, input), deviceIds),
      createBatch: (input, request) => createBatch(services, input, request),
      getBatch: ({ id }, { actor }) => readBatch(database, actor, id),
      cancelBatch: ({ id }, { actor }) => cancelBatch(services, actor, id),
    },
  };
}
