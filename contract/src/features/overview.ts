import type { EndpointTable } from '../core/endpoint';

export const overviewEndpoints = {} as const satisfies EndpointTable;
