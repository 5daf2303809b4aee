import type { EndpointTable } from '../core/endpoint';

export const scriptEndpoints = {} as const satisfies EndpointTable;
