import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { definePage, pageRequestSchema } from '../core/paging';
import { recordKinds, recordSchemas } from '../records';

export const minQueryLength = 2;
export const maxQueryLength = 200;
export const searchGroupSize = 5;

const searchResultsSchema = z.object({
  devices: definePage(recordSchemas.device),
  customers: definePage(recordSchemas.customer),
  alerts: definePage(recordSchemas.alert),
  tickets: definePage(recordSchemas.ticket),
  jobs: definePage(recordSchemas.job),
  notifications: definePage(recordSchemas.notification),
});
export type SearchResults = z.output<typeof searchResultsSchema>;

export const searchEndpoints = {
  search: {
    method: 'GET',
    path: '/search',
    summary:
      'Search every kind of record, best match first. To page one group, pass `kind` and its `cursor`.',
    permission: 'signedIn',
    input: pageRequestSchema.extend({
      query: z.string().trim().min(minQueryLength).max(maxQueryLength),
      /** Leaves the other groups empty. */
      kind: z.enum(recordKinds).optional(),
      limit: pageRequestSchema.shape.limit.unwrap().default(searchGroupSize),
    }),
    response: searchResultsSchema,
  },
} as const satisfies EndpointTable;
