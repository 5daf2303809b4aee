import type { LocalNotifications } from '../../ports/notifications';
import { buildDetailedNotifications, buildGenericNotifications } from './buildLocalNotifications';
import type { NotificationSource } from './NotificationSource';

/** Called after the fetch, because the app may have left the foreground during it. */
type MustHideText = () => Promise<boolean>;

/** Shows each new notification of a source once, as a local notification. */
export class Announcer {
  private lastRun: Promise<unknown> = Promise.resolve();
  /** Shown already, but the source returns them again because `markAnnounced` failed. */
  private unconfirmedIds = new Set<string>();

  constructor(
    private readonly source: NotificationSource,
    private readonly notifications: LocalNotifications,
  ) {}

  /** Calls run one at a time, so that the foreground and the background poll never fetch the same items. */
  announceNew(mustHideText: MustHideText): Promise<void> {
    const run = this.lastRun.then(() => this.fetchAndShow(mustHideText));
    this.lastRun = run.catch(() => undefined);
    return run;
  }

  private async fetchAndShow(mustHideText: MustHideText): Promise<void> {
    const fetched = await this.source.fetchNew();
    const ids = fetched.ids.filter((id) => !this.unconfirmedIds.has(id));
    const items = fetched.items.filter(({ id }) => !this.unconfirmedIds.has(id));

    if (ids.length > 0 && (await this.notifications.hasPermission())) {
      const buildNotifications = (await mustHideText())
        ? buildGenericNotifications
        : buildDetailedNotifications;
      for (const notification of buildNotifications({ ids, items })) {
        await this.notifications.showNotification(notification);
      }
    }

    this.unconfirmedIds = new Set(fetched.ids);
    if (fetched.ids.length > 0) await this.source.markAnnounced(fetched.ids);
    this.unconfirmedIds.clear();
  }
}
