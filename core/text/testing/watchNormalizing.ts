import { onTestFinished, vi } from 'vitest';

/**
 * Normalising takes the square of the longest run of combining marks. This
 * tells the longest run that the current test has had normalised.
 */
export function watchNormalizing() {
  const spy = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => spy.mockRestore());
  return () =>
    spy.mock.contexts
      .flatMap(text => String(text).match(/\p{M}+/gu) ?? [])
      .reduce((longest, run) => Math.max(longest, run.length), 0);
}
