import type { Uptime } from './uptime';

/** A browser has no clock that outlasts both sleep and a reload. */
export const uptime = (() => null) satisfies Uptime;
