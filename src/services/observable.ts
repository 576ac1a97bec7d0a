/** State that a service owns and screens subscribe to. */
export interface Observable<T> {
  get: () => T;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

interface WritableObservable<T> extends Observable<T> {
  set: (next: T) => void;
}

export function createObservable<T>(initial: T): WritableObservable<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (!Object.is(next, value)) {
        value = next;
        [...listeners].forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
