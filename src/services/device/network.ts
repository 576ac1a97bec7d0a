import NetInfo from '@react-native-community/netinfo';
import { createObservable, type Observable } from '../observable';

export interface Network {
  /** A link says nothing of the server: only an upload's reply does. */
  link: Observable<{ connected: boolean }>;
  /** Starts following the link. */
  start: () => void;
}

// Its probe would call Google every minute, on the guard's mobile data. This
// runs at import, because configuring drops the listeners added before it.
NetInfo.configure({ reachabilityShouldRun: () => false });

const link = createObservable({ connected: true });

export const network: Network = {
  link,
  start() {
    NetInfo.addEventListener(({ isConnected }) =>
      link.set({ connected: isConnected !== false }),
    );
  },
};

/** Only the demo's simulated phone has to stop a request itself. */
export function assertRadioOn() {}
