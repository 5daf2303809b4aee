import type { EndpointTable } from '../core/endpoint';

export const actionEndpoints = {} as const satisfies EndpointTable;
