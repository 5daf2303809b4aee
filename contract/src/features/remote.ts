import type { EndpointTable } from '../core/endpoint';

export const remoteEndpoints = {} as const satisfies EndpointTable;
