import type { EndpointTable } from '../core/endpoint';

export const noteEndpoints = {} as const satisfies EndpointTable;
