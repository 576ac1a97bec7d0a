import type { Fix } from '@guard/core/geofence/aor';
import { fakePhone } from '../../../testing/native/fakePhone';
import type { GuardAtPost } from '../../duty/testing/guardAtPost';

/**
 * The GPS gives these fixes, each at its time, and no other. No request is
 * waited for, so the phone should have no signal.
 */
export function playFixes(
  duty: GuardAtPost,
  fixes: readonly (Fix & { at: number })[],
) {
  fakePhone.set({ position: null });
  for (const { at, lat, lng, accuracyM, mocked = false } of fixes) {
    jest.advanceTimersByTime(at - duty.now());
    fakePhone.set({ position: { lat, lng }, accuracyM, mocked });
    fakePhone.set({ position: null });
  }
  return duty.waitForIdle();
}
