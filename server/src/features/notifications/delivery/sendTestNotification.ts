import { ApiError, notificationListTarget, type EndpointResponse } from '@handrail/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { RateLimitError } from '../../../core/http/rateLimit';
import type { Message } from './Channel';
import type { DeliveryServices } from './createChannels';
import { changeSettingsRow } from './settings';

/** Tests count against the rate limits of the mail and ntfy servers, which real alerts need. */
const minIntervalSeconds = 10;

const testMessage: Message = {
  ...notificationListTarget,
  title: 'Test from Handrail',
  body: 'A critical alert will reach you like this.',
  severity: 'critical',
};

function getFailureReason(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  throw error;
}

/** Bypasses the outbox and quiet hours, so that the answer holds each channel's result. */
export async function sendTestNotification(
  { database, clock, channels }: DeliveryServices,
  accountId: string,
): Promise<EndpointResponse<'sendTestNotification'>> {
  const now = clock.getTime();
  const settings = await changeSettingsRow(database, accountId, { action: 'notification.test' }, (row) => {
    if (row.channels.length === 0)
      throw new ApiError(409, 'noChannelEnabled', 'Turn on e-mail or ntfy first');
    const retryAfterSeconds = row.testedAt ? minIntervalSeconds - differenceInSeconds(now, row.testedAt) : 0;
    if (retryAfterSeconds > 0) throw new RateLimitError('tooManyRequests', retryAfterSeconds);
    return { testedAt: now.toISOString() };
  });
  const { email } = await database
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();

  const results = settings.channels.map(async (channel) => ({
    channel,
    failureReason: await channels[channel]
      .sendMessage({ ...settings, email }, testMessage)
      .then(() => null, getFailureReason),
  }));
  return { results: await Promise.all(results) };
}
