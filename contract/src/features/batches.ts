import type { EndpointTable } from '../core/endpoint';

export const batchEndpoints = {} as const satisfies EndpointTable;
