import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { idSchema, timestampSchema } from '../core/fields';
import { definePage, maxPageSize, pageRequestSchema } from '../core/paging';
import { deviceSchema } from './devices';

/** One page holds them all, so one request tells whether any device is starred. */
export const maxFavoriteCount = maxPageSize;

const favoriteSchema = deviceSchema.extend({ deviceId: z.string(), addedAt: timestampSchema });

const favoriteInputSchema = z.object({ deviceId: idSchema });

export const favoriteEndpoints = {
  listFavorites: {
    method: 'GET',
    path: '/favorites',
    summary: "The caller's starred devices, by name",
    permission: 'signedIn',
    input: pageRequestSchema.extend({
      limit: pageRequestSchema.shape.limit.unwrap().default(maxFavoriteCount),
    }),
    response: definePage(favoriteSchema),
  },
  addFavorite: {
    method: 'PUT',
    path: '/favorites/:deviceId',
    summary: 'Star a device',
    permission: 'favorite.update',
    input: favoriteInputSchema,
    response: z.void(),
  },
  removeFavorite: {
    method: 'DELETE',
    path: '/favorites/:deviceId',
    summary: 'Unstar a device',
    permission: 'favorite.update',
    input: favoriteInputSchema,
    response: z.void(),
  },
} as const satisfies EndpointTable;
