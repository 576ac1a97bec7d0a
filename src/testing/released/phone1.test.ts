import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { toIso } from '@guard/core/time/units';
import { at } from '../../services/duty/testing/guardAtPost';
import { launchApp } from '../launchApp';
import { fakePhone } from '../native/fakePhone';
import { startBareWorld } from '../world';
// phone1.json is all that a sample guard's phone stored after a shift worked
// offline, and phone1.server.sql is its server's database at that moment. Both
// were made by the release at 333536b, and must never be regenerated.
import phone from './phone1.json';

const mapOf = (values: object) => new Map(Object.entries(values));

async function updateTheApp() {
  const world = await startBareWorld({
    now: at('09:00'),
    databaseDump: `${__dirname}/phone1.server.sql`,
  });
  fakePhone.set({ os: 'android', radio: 'airplane' });
  fakePhone.keychain = mapOf(phone.keychain);
  Object.entries(phone.files).forEach(([name, values]) =>
    fakePhone.files.set(name, mapOf(values)),
  );
  return launchApp(world);
}

test('with no signal, all that version 1 stored opens', async () => {
  const app = await updateTheApp();

  expect(require('../../services/session/session').session.get()).toMatchObject(
    {
      member: { id: phone.guardId },
    },
  );
  expect(
    require('../../redux/store').store.getState().preferences,
  ).toMatchObject({ theme: 'light', language: 'fil' });
  expect(
    require('../../services/duty/dutyStore').dutyStore.get().shifts,
  ).toMatchObject([
    { id: phone.shiftId, clockInAt: at('06:00'), closedAt: at('07:00') },
  ]);
  expect(
    require('../../services/outbox/outbox').outboxStore.get(),
  ).toMatchObject({
    pingCount: 28,
    events: [{ kind: 'clock_in' }, { kind: 'clock_out' }],
    rejected: [{ message: expect.stringContaining('before the shift') }],
  });
  const copies = require('../../services/timesheets/offlineCopies');
  const [line] = copies.readTimesheetCopy(phone.guardId).data.lines;
  expect(copies.readShiftCopy(line.shiftId).data).toMatchObject({
    statement: { absentMin: 480 },
    flags: [{ kind: 'missed_clock_in' }],
  });
  // The notice that this guard acknowledged did not tell of faces being compared.
  await app.press('Nabasa ko ang privacy notice', 'checkbox');
  await app.press('Payagan at magpatuloy');
  expect(app.screen.getAllByText(/Sample Mall/)).not.toEqual([]);

  await app.press('Timesheet Ko', 'tab');
  await app.press(/0 min · ₱0.00/);
  expect(app.screen.getByText(/^Walang clock-in, kaya/)).toBeOnTheScreen();
});

test('its whole queue uploads, and is paid as that release paid it', async () => {
  const app = await updateTheApp();

  await app.after(() => fakePhone.set({ radio: 'online' }));

  expect(
    require('../../services/outbox/outbox').outboxStore.get(),
  ).toMatchObject({
    pingCount: 0,
    events: [],
    rejected: [{ count: 1 }],
  });
  const { callApi } = require('../../services/api/callApi');
  const shift = {
    params: { id: phone.shiftId },
    query: { shiftId: phone.shiftId },
  };
  const events = (await callApi(evidenceCalls.events, shift)).items;
  expect(events).toMatchObject([
    { at: toIso(at('06:00')), queuedOffline: true, clockUnverified: false },
    { at: toIso(at('07:00')), queuedOffline: true },
  ]);
  const selfie = await callApi(evidenceCalls.selfie, { params: events[0] });
  expect(JSON.stringify(phone)).toContain(`"${selfie.base64}\\"`);
  expect((await callApi(evidenceCalls.trail, shift)).points).toHaveLength(30);
  const flags = (await callApi(flagCalls.list, shift)).items;
  expect(flags.filter((flag: any) => !flag.withdrawn)).toMatchObject([
    { kind: 'aor_breach', durationSec: 235 },
  ]);
  expect((await callApi(timesheetCalls.statement, shift)).verifiedMin).toBe(56);
  const { member } = require('../../services/session/session').session.get();
  expect(member.privacyAcknowledgedAt).not.toBeNull();
  expect(member.privacyNoticeVersion).toBe(1);
});
