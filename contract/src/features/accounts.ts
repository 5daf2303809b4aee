import type { EndpointTable } from '../core/endpoint';

export const accountEndpoints = {} as const satisfies EndpointTable;
