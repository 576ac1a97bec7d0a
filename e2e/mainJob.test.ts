import { MINUTE, SECOND } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { at } from '../server/testing/shiftForTest';
import {
  clockIn,
  clockOut,
  finishFirstRun,
  goInside,
  walkOutside,
} from './steps/guardPhone';
import { fill, openTab, pick } from './steps/operations';
import { download, rowsOf } from './support/download';
import { press, see } from './support/see';
import { agencySiteForTest } from './support/site';

const NAME = 'José Peña';
const ON_POST = 'You are on post. Your time is counting.';
/** Two of these are still under the ten minutes that make a phone stale. */
const COARSE_STEP = 4.5 * MINUTE;

/** José has clocked in a little before 06:00. */
async function onDutyUntil(end: string) {
  const world = await agencySiteForTest({ now: at('05:50') });
  const { site, server, agency, post } = world;
  const guard = await agency.addGuard({ fullName: NAME });
  await agency.addShift({ guard, post, startAt: at('06:00'), endAt: at(end) });
  const phone = await site.open({ as: guard });
  await finishFirstRun(phone);
  await see(phone, 'Ready to clock in');
  await clockIn(phone);
  const passUntil = (time: string) =>
    site.pass(at(time) - server.clock.now(), COARSE_STEP);
  return { ...world, phone, passUntil };
}

test('a walk outside turns the guard red, opens a flag and is deducted in the export', async () => {
  const { site, commander, hr, phone, passUntil } = await onDutyUntil('07:00');
  const desk = await site.open({ as: commander });
  const pin = (state: string) =>
    desk.getByRole('button', { name: `${NAME}, ${state}` }).waitFor();
  await pin('On post');

  await passUntil('06:20');
  await walkOutside(phone);
  await see(phone, 's to get back');
  await pin('Outside AOR');
  await site.pass(150 * SECOND, 50 * SECOND);
  await see(phone, 'This time is being deducted.');
  await see(desk, '1 post is unmanned');
  await openTab(desk, 'Flags');
  await desk.getByRole('button', { name: /^AOR breach Open/ }).waitFor();
  await see(desk, 'still going');

  await passUntil('06:35');
  await goInside(phone);
  await see(phone, ON_POST);
  await see(desk, /lasted 1[45] min/);
  await openTab(desk, 'Live Map');
  await pin('On post');
  await passUntil('07:00');
  await clockOut(phone);

  const payroll = await site.open({ as: hr });
  await see(payroll, '1 line needs review');
  const { bytes } = await download(payroll, 'Export CSV');
  expect(rowsOf(bytes)).toMatchObject([
    { Name: NAME, 'Verified Hours': '0.75', 'Gross Pay': '65.16' },
  ]);
  await press(payroll, 'Review');
  await payroll.getByRole('link', { name: /Outside AOR/ }).click();
  await see(payroll, /Outside the AOR from .*: 15 min deducted/);
});

test('acceptance check 4: breach deduction', async () => {
  const { phone, passUntil } = await onDutyUntil('14:00');
  await passUntil('10:00');
  await walkOutside(phone);
  await see(phone, 's to get back');
  await passUntil('10:10');
  await goInside(phone);
  await see(phone, ON_POST);
  await passUntil('14:00');
  await clockOut(phone);

  await press(phone, 'See my minutes');

  await see(phone, /Outside the AOR from .*: 10 min deducted/);
  // 470 minutes at ₱86.88 an hour.
  await see(phone, '7 h 50 min');
  await see(phone, '₱680.56');
});

test("the phone follows a commander's extension and move by itself", async () => {
  const { site, agency, commander, phone, passUntil } =
    await onDutyUntil('14:00');
  await agency.addPost({ name: 'Ayala Bank' });
  await passUntil('07:10');
  const desk = await site.open({ as: commander });
  await press(desk, /^José Peña On post until 14:00/);
  await press(desk, 'Extend shift');
  await desk.getByRole('radio', { name: '+2 h' }).click();
  await press(desk, 'Extend');
  await see(desk, '06:00–16:00');
  await site.pass(2 * MINUTE, MINUTE);
  await see(phone, '06:00–16:00');

  await press(desk, 'End duty');
  await desk.getByRole('switch', { name: 'Move to another post' }).click();
  await pick(desk, 'New post', 'Ayala Bank');
  await fill(desk, 'Reason', 'The bank has nobody.');
  await press(desk, 'End and move');
  await see(desk, `${NAME} is moved`);
  await site.pass(2 * MINUTE, MINUTE);

  await see(phone, 'Ayala Bank');
  await goInside(phone);
  await see(phone, 'Ready to clock in');
  await clockIn(phone);
  await see(phone, ON_POST);
});
