import type { EndpointTable } from '../core/endpoint';

export const operationEndpoints = {} as const satisfies EndpointTable;
