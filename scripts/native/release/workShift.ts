import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { evidenceCalls } from '@guard/core/api/evidence';
import { memberCalls } from '@guard/core/api/members';
import { presenceCalls } from '@guard/core/api/presence';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { POST_CENTER } from '../../../server/testing/testAgency';
import {
  startTestServer,
  type TestServer,
} from '../../../server/testing/testServer';
import { APP_SCHEME, INVITE_PATH } from '../../../src/constants/links';
import { english } from '../../../src/i18n/english';
import { createPhone, type Phone } from './phone';
import { find, press, type } from './screen';
import { createDevice, type Platform } from './system/device';

// Controls are found by the app's own words, so rewording them breaks nothing here.
const { duty, permissions, presence, signIn } = english;

const STOPPED_ALARM = 'stopped';
const CHECK = 'check';

async function rosterGuard(server: TestServer) {
  const agency = await server.createAgency();
  const { admin } = agency;
  const guard = await agency.addGuard();
  const { id } = await agency.addShift({ guard, post: await agency.addPost() });
  const shift = { params: { id }, query: {} };
  return {
    async inviteLink() {
      const params = { id: guard.id };
      const { link } = await admin.call(memberCalls.invite, { params });
      return `${APP_SCHEME}${INVITE_PATH}?${link.match(/token=[\w-]+/)}`;
    },
    events: async () => (await admin.call(evidenceCalls.events, shift)).items,
    pingCount: async () =>
      (await admin.call(evidenceCalls.trail, shift)).points.filter(
        ({ source }) => source === 'ping',
      ).length,
    askForCheck: () => admin.call(presenceCalls.ask, shift),
    statement: () => admin.call(timesheetCalls.statement, shift),
  };
}
type Office = Awaited<ReturnType<typeof rosterGuard>>;

/** The first link opens the app. The second, which replaces it, finds the app running. */
async function firstRun(phone: Phone, office: Office) {
  phone.open(await office.inviteLink());
  await find(phone, signIn.newPassword);
  assert.ok(!phone.current().app.splashShown, 'The splash screen stayed');
  phone.open(await office.inviteLink());
  await type(phone, signIn.newPassword, 'a sample password');
  await press(phone, signIn.invite.accept);
  await press(phone, permissions.firstRun.agree);
  await press(phone, permissions.firstRun.continue);
}

async function clock(phone: Phone, kind: 'clock_in' | 'clock_out') {
  await press(phone, duty.event[kind]);
  await press(phone, duty.camera.shutter);
  await press(phone, duty.check.confirm[kind]);
  await phone.pass(5 * SECOND);
}

async function answerCheck(phone: Phone) {
  await press(phone, presence.answer);
  await press(phone, duty.camera.shutter);
  await press(phone, duty.camera.retake);
  await press(phone, duty.camera.shutter);
  await press(phone, duty.check.confirm.presence);
  await phone.pass(5 * SECOND);
}

async function workShift(
  platform: Platform,
  bundle: Script,
  server: TestServer,
) {
  const office = await rosterGuard(server);
  const device = createDevice(platform, POST_CENTER);
  const phone = createPhone(device, bundle, server);

  async function assertPingsEachMinute(when: string) {
    const before = await office.pingCount();
    await phone.pass(2 * MINUTE);
    const sent = (await office.pingCount()) - before;
    assert.equal(sent, 2, `${sent} pings came in 2 min ${when}`);
    assert.ok(!device.tray.has(STOPPED_ALARM), `A warning shows ${when}`);
  }

  await firstRun(phone, office);
  await clock(phone, 'clock_in');
  phone.lock();
  await office.askForCheck();
  await assertPingsEachMinute('with the phone locked');
  assert.ok(device.tray.has(CHECK), 'No presence check rang');

  phone.kill();
  await phone.pass(4.5 * MINUTE);
  // The alarm has woken an Android. On an iPhone only the guard can open the app.
  if (platform === 'ios') {
    assert.ok(device.tray.has(STOPPED_ALARM), 'No warning followed the kill');
    phone.open();
    await find(phone, duty.event.clock_out);
    await phone.pass(10 * SECOND);
    phone.lock();
  }
  await assertPingsEachMinute('after the kill');

  phone.open();
  await answerCheck(phone);
  await clock(phone, 'clock_out');
  phone.lock();
  await phone.pass(5 * SECOND);
  assert.ok(!phone.current().app.watching, 'Location is watched off duty');
  assert.deepEqual([...device.tray.keys(), ...device.alarms.keys()], []);

  const [clockIn, answer, clockOut] = await office.events();
  assert.equal(answer?.kind, 'presence');
  assert.ok(clockIn && clockOut, 'A clock event did not reach the server');
  const onDutyMs = Date.parse(clockOut.at) - Date.parse(clockIn.at);
  const { verifiedMin } = await office.statement();
  assert.equal(verifiedMin, Math.round(onDutyMs / MINUTE));
}

/** A new guard works a shift on the release bundle, against the real server. */
export async function checkShift(platform: Platform, bundlePath: string) {
  const source = readFileSync(bundlePath, 'utf8');
  const server = await startTestServer();
  try {
    await workShift(
      platform,
      new Script(source, { filename: bundlePath }),
      server,
    );
  } finally {
    await server.close();
  }
}
