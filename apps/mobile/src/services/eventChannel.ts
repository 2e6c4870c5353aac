export type Unsubscribe = () => void;

export type Subscribe<Event> = (listener: (event: Event) => void) => Unsubscribe;

interface EventChannel<Event> {
  subscribe: Subscribe<Event>;
  /** Calls the listeners synchronously, in subscription order. */
  emitEvent: (event: Event) => void;
  getListenerCount: () => number;
}

export function createEventChannel<Event>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event) {
      listeners.forEach((listener) => listener(event));
    },
    getListenerCount: () => listeners.size,
  };
}
