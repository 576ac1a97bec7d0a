// Pings go first. Other work can hold them up in three ways, each with one remedy:
//
// - It has the thread: await `giveWay()` between its steps.
// - It has the lock that they need: cut it into short jobs for
//   `database.writeUnhurried`, which lets waiting writes by and then gives way.
// - Much of it comes at once, and fills the memory or Node's worker threads:
//   let it in through a `createSemaphore`.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createSemaphore } from './semaphore';

/** On PostgreSQL a ping waits behind a slice at each of its round trips. */
const SLICE_MS = 0.5;
/** An upload takes a turn of the event loop each to be read, signed in, and stored. */
const TURNS_OF_AN_UPLOAD = 4;

const longTasks = createSemaphore();
let sliceEnd = 0;

/**
 * Costs next to nothing until the time slice is used up. Long tasks then resume
 * one by one, so a ping waits for one slice however many of them there are.
 */
export async function giveWay() {
  if (performance.now() > sliceEnd) {
    await longTasks.run(async () => {
      for (let turn = 0; turn < TURNS_OF_AN_UPLOAD; turn++) {
        await nextTurn();
      }
      sliceEnd = performance.now() + SLICE_MS;
    });
  }
}
