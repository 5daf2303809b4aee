import { ApiError, maxFavoriteCount, type Device, type favoriteEndpoints } from '@handrail/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import type { Database, Tables } from '../../core/database/database';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectDevices } from '../devices/selectDevices';

/** The star of a hidden or removed device is kept, and shows again when the device does. */
function selectFavorites(
  database: Database,
  actor: Actor,
): SelectQueryBuilder<Tables, 'devices' | 'favorites', Device & { deviceId: string; addedAt: string }> {
  return selectDevices(database, actor)
    .innerJoin('favorites', 'favorites.deviceId', 'devices.id')
    .select(['favorites.deviceId', 'addedAt'])
    .where('accountId', '=', actor.id)
    .where('removedAt', 'is', null);
}

export function createFavoritesFeature({ database, clock }: Services): Feature<typeof favoriteEndpoints> {
  return {
    handlers: {
      listFavorites: (page, { actor }) =>
        selectPage(selectFavorites(database, actor), page, { name: 'devices.sortName', id: 'devices.id' }),

      async addFavorite({ deviceId }, { actor }) {
        await authorizeDevice(database, actor, deviceId);
        const others = await selectFavorites(database, actor)
          .clearSelect()
          .select('devices.id')
          .where('devices.id', '<>', deviceId)
          .execute();
        if (others.length >= maxFavoriteCount) {
          throw new ApiError(
            409,
            'tooManyFavorites',
            `You can star up to ${maxFavoriteCount} devices. Unstar one first.`,
          );
        }
        await database
          .insertInto('favorites')
          .values({ accountId: actor.id, deviceId, addedAt: clock.getTime() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      },

      async removeFavorite({ deviceId }, { actor }) {
        await authorizeDevice(database, actor, deviceId);
        await database
          .deleteFrom('favorites')
          .where('accountId', '=', actor.id)
          .where('deviceId', '=', deviceId)
          .execute();
      },
    },
  };
}
