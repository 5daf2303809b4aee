import { recordKinds, type searchEndpoints } from '@handrail/contract';
import { createValidationError } from '../../core/errors';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { emptyPage, searchRecords } from './searchRecords';

export function createSearchFeature({ database }: Services): Feature<typeof searchEndpoints> {
  return {
    handlers: {
      async search({ kind: requestedKind, ...request }, { actor }) {
        if (request.cursor && !requestedKind) {
          throw createValidationError({ field: 'kind', message: 'Required with a cursor' });
        }
        const groups = recordKinds.map(async (kind) => [
          `${kind}s`,
          kind === (requestedKind ?? kind) ? await searchRecords(database, actor, kind, request) : emptyPage,
        ]);
        return Object.fromEntries(await Promise.all(groups));
      },
    },
  };
}
