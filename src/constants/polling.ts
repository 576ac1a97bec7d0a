import { SECOND } from '@guard/core/time/units';

export const POLL_INTERVAL = SECOND;

/** A poll that hangs holds up the next, so it is given up early. */
export const POLL_TIMEOUT = 8 * SECOND;
