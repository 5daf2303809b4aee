import {
  deliveryChannels,
  type DeliveryChannel,
  type NotificationSettings,
  type ParsedInput,
} from '@handrail/contract';
import type { Selectable } from 'kysely';
import { recordAudit, type AuditEntry } from '../../../core/audit';
import type { Database, Tables } from '../../../core/database/database';
import type { DeliveryServices } from './createChannels';
import { deriveTopic } from './ntfyChannel';

type SettingsRow = Selectable<Tables['notificationSettings']>;

const defaults: Omit<SettingsRow, 'accountId'> = {
  minSeverity: 'warning',
  channels: [],
  quietHours: null,
  topicRevision: 0,
  testedAt: null,
};

function describeSettings({ channels, settings }: DeliveryServices, row: SettingsRow): NotificationSettings {
  const describeChannel = (channel: DeliveryChannel): NotificationSettings[DeliveryChannel] => ({
    isEnabled: row.channels.includes(channel),
    unavailableReason: channels[channel].unavailableError?.message ?? null,
  });
  return {
    minSeverity: row.minSeverity,
    email: describeChannel('email'),
    ntfy: describeChannel('ntfy'),
    ntfySubscription:
      settings.ntfy && row.channels.includes('ntfy')
        ? { serverUrl: settings.ntfy.url, topic: deriveTopic(settings.secretKey, row) }
        : null,
    quietHours: row.quietHours,
  };
}

/** Locks the account's row, applies `getChanges` to it and audits that. Nothing is saved if `getChanges` throws. */
export function changeSettingsRow(
  database: Database,
  accountId: string,
  audit: Pick<AuditEntry, 'action' | 'details'>,
  getChanges: (row: SettingsRow) => Partial<SettingsRow>,
): Promise<SettingsRow> {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('notificationSettings')
      .values({ accountId, ...defaults })
      .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ accountId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAudit(transaction, {
      ...audit,
      actorId: accountId,
      targetType: 'account',
      targetId: accountId,
    });
    return transaction
      .updateTable('notificationSettings')
      .set(getChanges(row))
      .where('accountId', '=', accountId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function loadSettings(
  services: DeliveryServices,
  accountId: string,
): Promise<NotificationSettings> {
  const row = await services.database
    .selectFrom('notificationSettings')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return describeSettings(services, row ?? { accountId, ...defaults });
}

export async function updateSettings(
  services: DeliveryServices,
  accountId: string,
  changes: ParsedInput<'updateNotificationSettings'>,
): Promise<NotificationSettings> {
  for (const channel of deliveryChannels) {
    const { unavailableError } = services.channels[channel];
    if (changes[channel] && unavailableError) throw unavailableError;
  }
  const audit = { action: 'notificationSettings.update', details: changes } as const;
  const row = await changeSettingsRow(services.database, accountId, audit, ({ channels }) => ({
    minSeverity: changes.minSeverity,
    quietHours: changes.quietHours,
    channels: deliveryChannels.filter((channel) => changes[channel] ?? channels.includes(channel)),
  }));
  return describeSettings(services, row);
}

export async function replaceNtfyTopic(
  services: DeliveryServices,
  accountId: string,
): Promise<NotificationSettings> {
  const { unavailableError } = services.channels.ntfy;
  if (unavailableError) throw unavailableError;
  const audit = { action: 'notificationSettings.replaceTopic' } as const;
  const row = await changeSettingsRow(services.database, accountId, audit, ({ topicRevision }) => ({
    topicRevision: topicRevision + 1,
  }));
  return describeSettings(services, row);
}
