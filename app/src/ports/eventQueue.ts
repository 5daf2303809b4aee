import type { Unsubscribe } from './environment';

interface EventQueue<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Buffers events until a listener subscribes, like the tap or link that launches an app. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];
  return {
    emit(event) {
      if (listeners.size === 0) bufferedEvents.push(event);
      for (const listener of [...listeners]) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const event of bufferedEvents.splice(0)) listener(event);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
