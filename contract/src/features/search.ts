import type { EndpointTable } from '../core/endpoint';

export const searchEndpoints = {} as const satisfies EndpointTable;
