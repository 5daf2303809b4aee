import type { EndpointTable } from '../core/endpoint';

export const syncEndpoints = {} as const satisfies EndpointTable;
