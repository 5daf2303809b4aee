import type { EndpointTable } from '../core/endpoint';

export const favoriteEndpoints = {} as const satisfies EndpointTable;
