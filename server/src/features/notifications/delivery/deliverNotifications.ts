import { severities, type DeliveryChannel } from '@handrail/contract';
import { difference } from 'es-toolkit';
import pMap from 'p-map';
import { loadActor } from '../../../core/access/loadActor';
import { isAnyOf } from '../../../core/database/isAnyOf';
import type { Database } from '../../../core/database/database';
import { selectUnreadBySeverity, type NotificationRow } from '../selectNotifications';
import { buildMessages } from './buildMessages';
import type { DeliveryServices } from './createChannels';
import { isQuietTime } from './isQuietTime';
import { claimDeliveries, deleteDeliveries, listDueRecipients, type DueRecipient } from './outbox';

const concurrency = 4;

/** About 24 hours of attempts. */
const maxAttempts = 100;

/** Access, settings and the read mark may all have changed since a delivery was queued. */
async function listDeliverable(
  database: Database,
  { accountId, channels, minSeverity }: DueRecipient,
  channel: DeliveryChannel,
  ids: string[],
): Promise<NotificationRow[]> {
  const actor = await loadActor(database, accountId);
  const isAccountActive = actor.permissions.size > 0;
  if (!isAccountActive || !channels.includes(channel)) return [];
  return selectUnreadBySeverity(database, actor)
    .where(isAnyOf('id', ids))
    .where('severity', 'in', severities.slice(severities.indexOf(minSeverity)))
    .execute();
}

async function deliverToRecipient(
  { database, clock, channels }: DeliveryServices,
  recipient: DueRecipient,
  channel: DeliveryChannel,
): Promise<void> {
  const now = clock.getTime();
  const isCriticalOnly = isQuietTime(recipient.quietHours, now);
  if (isCriticalOnly && !recipient.hasCritical) return;

  const claims = await claimDeliveries(database, {
    accountId: recipient.accountId,
    channel,
    isCriticalOnly,
    now,
  });
  const claimedIds = claims.map(({ notificationId }) => notificationId);
  const unexpiredIds = claims.flatMap((claim) =>
    claim.attemptCount <= maxAttempts ? claim.notificationId : [],
  );
  const notifications = await listDeliverable(database, recipient, channel, unexpiredIds);
  const deliverableIds = notifications.map(({ id }) => id);
  await deleteDeliveries(database, channel, difference(claimedIds, deliverableIds));

  for (const message of buildMessages(notifications)) {
    await channels[channel].sendMessage(recipient, message);
    await deleteDeliveries(database, channel, message.notificationIds);
  }
}

/** Sends what is due, at least once. One recipient's failure does not affect the others. */
export async function deliverNotifications(
  services: DeliveryServices,
  channel: DeliveryChannel,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock, logger } = services;
  await pMap(
    await listDueRecipients(database, channel, clock.getTime()),
    async (recipient) => {
      if (signal.aborted) return;
      await deliverToRecipient(services, recipient, channel).catch((err: unknown) =>
        logger.warn({ err, channel, accountId: recipient.accountId }, 'Notification delivery failed'),
      );
    },
    { concurrency },
  );
}
