import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { Aor } from '@guard/core/geofence/aor';
import { offsetBy } from '@guard/core/geofence/distance';
import type { AgencyChange } from '@guard/core/schemas/agency';
import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { HOUR, SECOND } from '@guard/core/time/units';
import { sampleSelfie } from '../../../../server/demo/sampleSelfie';
import type { TestMember } from '../../../../server/testing/testAgency';
import {
  fakePhone,
  type PhoneSettings,
} from '../../../testing/native/fakePhone';
import { startWorld } from '../../../testing/world';

const CENTER = { lat: 14.5547, lng: 121.0244 };

/** Metres from the centre of the post's circle. */
export const place = (eastM: number, northM = 0) =>
  offsetBy(CENTER, eastM, northM);

/** An instant on the test's Monday in Manila. */
export const at = (time: string, day = 18) =>
  Date.parse(`2027-01-${day}T${time}+08:00`);

function loadServices() {
  return {
    ...(require('../../clock/trustedTime') as typeof import('../../clock/trustedTime')),
    ...(require('../../notes/phoneNotes') as typeof import('../../notes/phoneNotes')),
    ...(require('../../outbox/outbox') as typeof import('../../outbox/outbox')),
    ...(require('../../permissions/permissions') as typeof import('../../permissions/permissions')),
    ...(require('../../permissions/privacy') as typeof import('../../permissions/privacy')),
    ...(require('../../presence/presenceChecks') as typeof import('../../presence/presenceChecks')),
    ...(require('../../session/session') as typeof import('../../session/session')),
    ...(require('../../position/position') as typeof import('../../position/position')),
    ...(require('../../tracking/tracker') as typeof import('../../tracking/tracker')),
    ...(require('../dutyStore') as typeof import('../dutyStore')),
    ...(require('../nextStep') as typeof import('../nextStep')),
    ...(require('../recordClockEvent') as typeof import('../recordClockEvent')),
    ...(require('../../startDutyServices') as typeof import('../../startDutyServices')),
    ...(require('../../device/storage') as typeof import('../../device/storage')),
  };
}

interface Options {
  /** Both default to 06:00; the shift lasts eight hours. */
  now?: number;
  startAt?: number;
  endAt?: number;
  radiusM?: number;
  /** In place of the circle. */
  aor?: Aor;
  settings?: AgencyChange;
  phone?: Partial<PhoneSettings>;
}

/** A signed-in guard at their post, with the services running and no screen. */
export async function guardAtPost(options: Options = {}) {
  const { now = at('06:00'), startAt = at('06:00'), radiusM = 100 } = options;
  const endAt = options.endAt ?? startAt + 8 * HOUR;
  const world = await startWorld({ now, settings: options.settings });
  const { agency } = world;
  const guard = await agency.addGuard();
  const post = await agency.addPost({
    name: 'Sample Mall',
    ...(options.aor ?? { center: CENTER, radiusM }),
  });
  const shift = await agency.addShift({ guard, post, startAt, endAt });
  const ofShift = (id: string) => ({ params: { id }, query: {} });
  fakePhone.set({ os: 'android', position: CENTER, ...options.phone });

  async function launch(as?: TestMember) {
    const app = loadServices();
    app.registerBackgroundWork();
    await app.storage.unlock();
    await (as ? app.beginSession(as.session) : app.restoreSession());
    app.startDutyServices();
    await world.waitForIdle();
    return app;
  }

  const duty = {
    ...world,
    sampleSelfie,
    guard,
    post,
    shift,
    app: await launch(guard),
    passTo: (instant: number, stepMs?: number) =>
      world.pass(instant - world.now(), stepMs),
    async set(change: Partial<PhoneSettings>) {
      fakePhone.set(change);
      await world.waitForIdle();
    },
    async giveOneFix(fix: Partial<PhoneSettings>) {
      fakePhone.set(fix);
      await duty.set({ position: null });
    },
    async reopen() {
      duty.app = await launch();
    },
    async restart() {
      world.killApp();
      await duty.reopen();
    },
    home: () =>
      duty.app.nextStep(
        duty.app.dutyStore.get(),
        duty.app.positionStore.get(),
        duty.app.trustedNow(),
      ),
    /** The last step of Biometric Check, after `warmUpMs` with the screen open. */
    async clock(
      kind: ClockKind,
      { shiftId = shift.id, warmUpMs = 0, selfieBase64 = sampleSelfie() } = {},
    ) {
      const release = duty.app.holdPosition();
      jest.advanceTimersByTime(warmUpMs);
      let outcome:
        Awaited<ReturnType<typeof duty.app.recordClockEvent>> | undefined;
      void duty.app
        .recordClockEvent({ shiftId, kind, selfieBase64 })
        .then(result => (outcome = result));
      await world.waitForIdle();
      while (!outcome) {
        await world.pass(SECOND);
      }
      release();
      return outcome;
    },

    /** What the server holds. */
    stored: {
      shift: (id = shift.id) =>
        agency.admin.call(shiftCalls.get, { params: { id } }),
      events: async (id = shift.id) =>
        (await agency.admin.call(evidenceCalls.events, ofShift(id))).items,
      attempts: async (id = shift.id) =>
        (await agency.admin.call(evidenceCalls.attempts, ofShift(id))).items,
      pings: async (id = shift.id) =>
        (
          await agency.admin.call(evidenceCalls.trail, ofShift(id))
        ).points.filter(point => point.source === 'ping'),
      flags: async (shiftId = shift.id) =>
        (await agency.admin.call(flagCalls.list, { query: { shiftId } })).items,
      verifiedMin: async (id = shift.id) =>
        (await agency.hr.call(timesheetCalls.statement, { params: { id } }))
          .verifiedMin,
    },
  };
  return duty;
}
export type GuardAtPost = Awaited<ReturnType<typeof guardAtPost>>;

export const requestsTo = (path: string) =>
  fakePhone.requests.filter(request => request.path === path);

export const trayTitles = () => fakePhone.tray().map(({ title }) => title);
