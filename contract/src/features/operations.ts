import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';

const statusSchema = z.object({ status: z.literal('ok'), apiVersion: z.number() });

export const operationEndpoints = {
  getLiveness: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the server process is running',
    permission: 'public',
    input: z.object({}),
    response: statusSchema,
  },
  getReadiness: {
    method: 'GET',
    path: '/ready',
    summary: 'Answers 200 while the server can reach PostgreSQL, and 503 otherwise',
    permission: 'public',
    input: z.object({}),
    response: statusSchema,
  },
} as const satisfies EndpointTable;
