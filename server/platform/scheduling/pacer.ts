import { giveWay } from './giveWay';

/** On PostgreSQL a ping waits behind a slice at each of its round trips. */
const SLICE_MS = 0.5;

/** For steps whose cost varies widely: await it after each, and it gives way when a slice is used up. */
export function pacer() {
  let sliceEnd = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() > sliceEnd) {
      await giveWay();
      sliceEnd = performance.now() + SLICE_MS;
    }
  };
}
