import { createObservable } from '../observable';
import type { Network } from './network';
import { isSimulated, simulatedPhone } from './simulatedPhone';

const inAirplaneMode = () => isSimulated() && simulatedPhone.get().airplaneMode;

const link = createObservable({ connected: true });

function readLink() {
  const connected = navigator.onLine && !inAirplaneMode();
  if (connected !== link.get().connected) {
    link.set({ connected });
  }
}

export const network = {
  link,
  start() {
    window.addEventListener('online', readLink);
    window.addEventListener('offline', readLink);
    simulatedPhone.subscribe(readLink);
    readLink();
  },
} satisfies Network;

export function assertRadioOn() {
  if (inAirplaneMode()) {
    throw new Error('The simulated phone is in airplane mode.');
  }
}
