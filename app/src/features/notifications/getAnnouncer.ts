import type { Ports } from '../../ports/Ports';
import { Announcer } from './Announcer';
import { createPollingSource } from './createPollingSource';

const announcersByPorts = new WeakMap<Ports, Announcer>();

/** The listener and the background task need the same announcer, and have only `ports` in common. */
export function getAnnouncer(ports: Ports): Announcer {
  const announcer =
    announcersByPorts.get(ports) ?? new Announcer(createPollingSource(ports), ports.notifications);
  announcersByPorts.set(ports, announcer);
  return announcer;
}
