import type { EndpointTable } from '../core/endpoint';

export const timelineEndpoints = {} as const satisfies EndpointTable;
