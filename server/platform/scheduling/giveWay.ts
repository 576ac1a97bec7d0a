import { setImmediate as nextTurn } from 'node:timers/promises';

/** An upload takes a turn each to be read, signed in, and stored. */
const TURNS_OF_AN_UPLOAD = 4;

/**
 * Await this between the slices of a long task. After a single turn, an upload
 * would wait behind another slice at each of its steps.
 */
export async function giveWay() {
  for (let turn = 0; turn < TURNS_OF_AN_UPLOAD; turn++) {
    await nextTurn();
  }
}
