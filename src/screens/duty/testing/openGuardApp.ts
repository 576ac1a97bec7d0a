import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { shiftCalls } from '@guard/core/api/shifts';
import { offsetBy } from '@guard/core/geofence/distance';
import { HOUR } from '@guard/core/time/units';
import { launchApp, type LaunchedApp } from '../../../testing/launchApp';
import {
  fakePhone,
  type PhoneSettings,
} from '../../../testing/native/fakePhone';
import { startWorld } from '../../../testing/world';

export const CENTER = { lat: 14.5547, lng: 121.0244 };

/** So many metres east of the post's 100 m circle. */
export const outsideBy = (metres: number) => offsetBy(CENTER, 100 + metres, 0);

export const manila = (wallClock: string) =>
  Date.parse(`${wallClock.replace(' ', 'T')}+08:00`);

interface Options {
  now?: number;
  /** From now until the shift starts. */
  startsIn?: number;
  lasts?: number;
  phone?: Partial<PhoneSettings>;
  post?: object;
  firstRun?: boolean;
}

/** A guard with a shift, standing at the post with the app open. */
export async function openGuardApp(options: Options = {}) {
  const { now = manila('2027-01-18 06:00'), startsIn = 0 } = options;
  const world = await startWorld({ now });
  const { agency } = world;
  const guard = await agency.addGuard();
  const post = await agency.addPost({
    name: 'North Gate',
    center: CENTER,
    ...options.post,
  });
  const startAt = now + startsIn;
  const endAt = startAt + (options.lasts ?? 8 * HOUR);
  const shift = await agency.addShift({ guard, post, startAt, endAt });
  if (!options.firstRun) {
    guard.session.member = await guard.call(authCalls.acknowledgePrivacy);
  }
  fakePhone.set({ position: CENTER, ...options.phone });
  const params = { id: shift.id };
  return {
    world,
    guard,
    post,
    shift,
    app: await launchApp(world, { as: guard }),
    storedShift: () => agency.admin.call(shiftCalls.get, { params }),
    storedEvents: async () =>
      (await agency.admin.call(evidenceCalls.events, { params })).items,
  };
}

export async function clock(app: LaunchedApp, way: 'In' | 'Out') {
  // By its label: at a handover a second button shows the same words.
  await app.after(() =>
    app.fireEvent.press(app.screen.getByLabelText(`Clock ${way}`)),
  );
  await app.press('Take selfie');
  await app.press(`Confirm Clock ${way}`);
}
