import type { z } from 'zod';
import { accountEndpoints } from './features/accounts';
import { actionEndpoints } from './features/actions';
import { alertEndpoints } from './features/alerts';
import { authEndpoints } from './features/auth';
import { batchEndpoints } from './features/batches';
import { customerEndpoints } from './features/customers';
import { deviceEndpoints } from './features/devices';
import { favoriteEndpoints } from './features/favorites';
import { jobEndpoints } from './features/jobs';
import { monitoringEndpoints } from './features/monitoring';
import { noteEndpoints } from './features/notes';
import { notificationEndpoints } from './features/notifications';
import { operationEndpoints } from './features/operations';
import { overviewEndpoints } from './features/overview';
import { readingEndpoints } from './features/readings';
import { remoteEndpoints } from './features/remote';
import { scriptEndpoints } from './features/scripts';
import { searchEndpoints } from './features/search';
import { syncEndpoints } from './features/sync';
import { ticketEndpoints } from './features/tickets';
import { timelineEndpoints } from './features/timeline';

/** The server's routes, the app's client and the OpenAPI file all derive from this table. */
export const endpoints = {
  ...accountEndpoints,
  ...actionEndpoints,
  ...alertEndpoints,
  ...authEndpoints,
  ...batchEndpoints,
  ...customerEndpoints,
  ...deviceEndpoints,
  ...favoriteEndpoints,
  ...jobEndpoints,
  ...monitoringEndpoints,
  ...noteEndpoints,
  ...notificationEndpoints,
  ...operationEndpoints,
  ...overviewEndpoints,
  ...readingEndpoints,
  ...remoteEndpoints,
  ...scriptEndpoints,
  ...searchEndpoints,
  ...syncEndpoints,
  ...ticketEndpoints,
  ...timelineEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type EndpointInput<Name extends EndpointName> = z.input<Endpoints[Name]['input']>;
export type ParsedInput<Name extends EndpointName> = z.output<Endpoints[Name]['input']>;
export type EndpointResponse<Name extends EndpointName> = z.output<Endpoints[Name]['response']>;

export const endpointNames = Object.keys(endpoints) as EndpointName[];
