import type { Ports } from '../../ports/Ports';
import { isLockEnabled } from '../../session/storage/sessionKeys';
import { getAnnouncer } from './getAnnouncer';

/** The background task. It opens neither the session nor the store, so it never prompts. */
export function pollInBackground(ports: Ports): Promise<void> {
  return getAnnouncer(ports).announceNew(() => isLockEnabled(ports));
}
