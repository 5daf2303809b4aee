import type { EndpointTable } from '../core/endpoint';

export const readingEndpoints = {} as const satisfies EndpointTable;
