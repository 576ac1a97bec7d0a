import { fakePhone } from './fakePhone';

const subscriptions = new Set<() => void>();

const stateNow = () => ({
  isConnected: fakePhone.radio !== 'airplane',
  isInternetReachable: null,
});

export default {
  /** As in the library, this drops the listeners added so far. */
  configure: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  fetch: async () => stateNow(),
  addEventListener(listener: (state: ReturnType<typeof stateNow>) => void) {
    let last = stateNow();
    void Promise.resolve().then(() => listener(last));
    const unsubscribe = fakePhone.onChange(() => {
      if (stateNow().isConnected !== last.isConnected) {
        last = stateNow();
        listener(last);
      }
    });
    subscriptions.add(unsubscribe);
    return unsubscribe;
  },
};
