import type { BrightenScreen } from './screenLight';

/** A page has no say over the screen's brightness. */
export const brightenScreen = (() => () => {}) satisfies BrightenScreen;
