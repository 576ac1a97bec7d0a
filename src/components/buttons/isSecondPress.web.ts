import type { isSecondPress as phoneTwin } from './isSecondPress';

/** A browser counts the clicks itself, at the speed that the user has set. */
export const isSecondPress: typeof phoneTwin = press =>
  (press as unknown as UIEvent).detail > 1;
