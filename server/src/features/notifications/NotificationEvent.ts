import type { Severity, Target } from '@handrail/contract';
import type { RecordScope } from '../../core/access/listViewerIds';

export interface NotificationEvent extends Target {
  title: string;
  body: string;
  severity: Severity;
  createdAt: Date;
  /** The scope of the target. Null for an event about the workspace itself, which goes to its admins. */
  scope: RecordScope | null;
  /** Narrows the recipients. By default they are all the accounts that may see the target. */
  accountIds?: readonly string[];
  /** The notification replaces each recipient's older one with the same key, so that reminders do not pile up. */
  replacesKey?: string;
}
