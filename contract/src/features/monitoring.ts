import type { EndpointTable } from '../core/endpoint';

export const monitoringEndpoints = {} as const satisfies EndpointTable;
