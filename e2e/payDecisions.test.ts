import { dutyCalls } from '@guard/core/api/duty';
import { flagCalls } from '@guard/core/api/flags';
import { holidayCalls } from '@guard/core/api/holidays';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { HOUR, MINUTE } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { testPhone } from '../server/testing/testPhone';
import { at, claim, cutOffDay, field } from './steps/cutOffDay';
import { press, see, seeNo } from './support/see';

type Day = Awaited<ReturnType<typeof cutOffDay>>;

const reason = (page: Page) => page.getByRole('textbox', { name: 'Reason' });
const lineOf = async ({ statement }: Day['steady']) =>
  (await statement()).line!;

/** As when HR comes back from another window. */
async function refetchInBackground({ site }: Day, page: Page) {
  await page.evaluate(`for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }`);
  await site.waitForIdle();
}

test('a guard claims time, HR decides it, and the guard sees what became of it', async () => {
  const { site, agency, openAsHr, reviewPath, absent, silent } =
    await cutOffDay();
  const roster = (startAt: number) =>
    agency.addShift({
      guard: absent.guard,
      post: { id: absent.shift.postId },
      startAt,
    });
  await roster(at('15:00'));
  const running = await roster(site.server.clock.now() - 20 * MINUTE);
  await testPhone(site.server, absent.guard, running).clockIn({
    at: site.server.clock.now(),
  });
  await claim(
    agency.commander,
    absent.shift,
    '06:00–10:00',
    'Saw him on my round',
  );
  await claim(silent.guard, silent.shift, '10:00–10:25', 'My battery died');

  const guard = await site.open({
    as: absent.guard,
    path: `statements/${running.id}`,
    size: 'phone',
  });
  await press(guard, 'Claim this time');
  await reason(guard).fill('No fix at the gate');
  await press(guard, 'Send claim');
  await see(guard, 'HR decides once the shift is over.');
  await see(guard, '20 min claimed');
  await guard.goto(`${site.url}/app/my-timesheet`);
  await press(guard, /^Previous period/);
  await press(guard, 'Claim several shifts');
  await guard.getByRole('checkbox', { name: /06:00–14:00/ }).click();
  await reason(guard).fill('My phone was stolen');
  await press(guard, 'Send claim');
  await see(guard, 'Not backed by a commander');

  const hr = await openAsHr(reviewPath);
  await see(hr, 'Saw him on my round');
  const ticks = hr.getByRole('button', {
    name: /^Mark reviewed: (Elmer|Carlo)/,
  });
  expect(await ticks.count()).toBe(0);
  await hr.getByRole('checkbox', { name: 'Select all 5' }).click();
  await see(hr, 'Mark reviewed (2)');
  await press(hr, 'Accept (3)');
  await see(hr, "On the guard's word alone");
  await hr.getByRole('radio', { name: "The commander's" }).click();
  await reason(hr).fill('The commander saw him');
  await press(hr, 'Accept');
  await see(hr, 'Claims accepted on 1 line: 4 h more.');
  await press(hr, 'Decline (3)');
  await reason(hr).fill('Not in the logbook');
  await press(hr, 'Decline');
  await see(hr, 'Select all 2');

  await hr.goto(`${site.url}/app/statements/${silent.shift.id}`);
  await press(hr, 'Take decision back');
  await reason(hr).fill('Wrong logbook');
  await press(hr, 'Take decision back');
  await see(hr, '25 min is claimed.');
  await press(hr, 'Accept');
  await reason(hr).fill('It is in the logbook');
  await press(hr, 'Accept');
  await see(hr, 'Paid time went from 7 h 35 min to 8 h.');

  await guard.reload();
  await press(guard, /^Previous period/);
  await see(guard, 'Not in the logbook');
  await press(guard, /4 h · ₱347.52/);
  await see(guard, 'Paid time went from 0 min to 4 h.');
  await see(guard, 'The commander saw him');
});

test('the sum adds up with time paid on another shift, and with the way to a new post', async () => {
  const day = await cutOffDay();
  const { site, agency, steady, silent, absent } = day;
  const { server } = site;
  const place = { guard: steady.guard, post: { id: steady.shift.postId } };
  const second = await agency.addShift({
    ...place,
    startAt: at('14:00'),
    endAt: at('17:00'),
  });
  await agency.hr.call(timesheetCalls.override, {
    params: { lineId: (await lineOf(steady)).id },
    body: { overrideMin: 540, overrideReason: 'Stayed an hour' },
  });
  const phone = testPhone(server, steady.guard, second);
  await phone.clockIn({ at: at('14:00') });
  await phone.send(phone.pings(at('14:01'), at('16:59')));
  await phone.clockOut({ at: at('17:00') });

  const startAt = at('08:00') + 24 * HOUR;
  const left = await agency.addShift({
    ...place,
    startAt,
    endAt: startAt + 2 * HOUR,
  });
  await testPhone(server, steady.guard, left).clockIn({ at: startAt });
  await server.advanceTo(startAt + 5 * MINUTE);
  await agency.commander.call(dutyCalls.end, {
    params: { id: left.id },
    body: {
      note: 'The bank needs a guard',
      moveTo: { postId: absent.shift.postId, endAt: left.endAt },
    },
  });
  await server.advanceTo(startAt + 3 * HOUR);
  await claim(silent.guard, silent.shift, '10:00–10:25', 'I had no signal');
  await day.uploadLate();

  const guard = await site.open({
    as: steady.guard,
    path: 'my-timesheet',
    size: 'phone',
  });
  await see(guard, /Scheduled2 hOn orders, not tracked− 1 h 55 min/);
  await see(guard, 'In 08:00 · Moved to another post');
  await press(guard, /^Previous period/);
  await see(
    guard,
    /Scheduled11 hChanges by HR\+ 1 hPaid on another shift− 1 h/,
  );
  await press(guard, /In 14:00 · Out 17:00/);
  await see(guard, /Verified3 hPaid on another shift− 1 hPaid2 h/);
  await see(guard, 'Those minutes are paid once.');

  const hr = await day.openAsHr(`statements/${left.id}`);
  await see(hr, 'A move to another post took the rest of this shift');
  await hr.goto(`${site.url}/app/statements/${silent.shift.id}`);
  await see(hr, 'Nothing to add');
  await seeNo(hr, 'Decline');
});

test('a decision on figures that have changed shows the change, and can be made again', async () => {
  const day = await cutOffDay();
  const { agency, silent, alsoSilent, wanderer, absent } = day;
  const page = await day.openAsHr(day.reviewPath);

  await press(page, /^Give back: Dina/);
  await reason(page).fill('Carrier outage');
  await alsoSilent.phone.send(alsoSilent.phone.pings(at('11:01'), at('11:15')));
  await refetchInBackground(day, page);
  await press(page, 'Give back');
  await see(page, 'was 7 h, now 7 h 15 min');
  expect((await lineOf(alsoSilent)).overrideKind).toBeNull();
  await press(page, 'Give back');
  await see(page, '45 min given back.');

  await wanderer.guard.call(flagCalls.explain, {
    params: { id: (await lineOf(wanderer)).deductions[0]!.flagId! },
    body: { explanation: 'I chased a snatcher' },
  });
  await press(page, /^Mark reviewed: Peña/);
  await see(page, "Guard's new explanation");
  expect((await lineOf(wanderer)).needsReview).toBe(true);
  await press(page, 'Mark reviewed');
  await seeNo(page, 'Peña');

  await page.getByRole('link', { name: /Carlo/ }).click();
  await press(page, 'Override');
  await field(page, 'Minutes to pay').fill('465');
  await reason(page).fill('Ten minutes back');
  await day.uploadLate();
  await refetchInBackground(day, page);
  await see(page, '₱695.04');
  await press(page, 'Save override');
  await see(page, 'was 7 h 35 min, now 8 h');
  expect(await reason(page).inputValue()).toBe('Ten minutes back');
  expect((await lineOf(silent)).paidMin).toBe(480);
  await press(page, 'Cancel');

  await page.goto(`${day.site.url}/app/timesheets`);
  await press(page, 'Lock period');
  await see(page, '1 line is not reviewed');
  await claim(agency.commander, wanderer.shift, '10:00–10:10', 'On my order');
  await agency.admin.call(timesheetCalls.override, {
    params: { lineId: (await lineOf(absent)).id },
    body: { overrideMin: 60, overrideReason: 'Came for an hour' },
  });
  await refetchInBackground(day, page);
  await press(page, 'Lock anyway');
  await see(page, 'changed from ₱2,765.68 to ₱2,852.56');
  await see(page, '1 line has undecided claims, for 10 min.');
  await press(page, 'Lock anyway');
  await see(page, 'Locked and final');
});

test('claims are accepted across several calls, but not one that HR has not seen', async () => {
  const { agency, openAsHr, groupsPath, absent } = await cutOffDay();
  const post = { id: absent.shift.postId };
  for (let count = 0; count < 51; count++) {
    const guard = await agency.addGuard();
    const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
    await claim(agency.commander, shift, '06:00–14:00', 'No phone');
  }
  await claim(agency.commander, absent.shift, '06:00–07:00', 'No phone');
  const page = await openAsHr(groupsPath);
  await press(page, "Accept: Commanders' claims");
  await reason(page).fill('The logbook agrees');
  await claim(absent.guard, absent.shift, '06:00–14:00', 'I stayed all day');
  await press(page, 'Accept');

  await see(page, '51 lines decided: 408 h more is paid.');
  await see(page, 'was 1 h, now 8 h');
  expect((await lineOf(absent)).paidMin).toBe(0);
  await press(page, 'Accept');
  await see(page, '1 line decided: 1 h more is paid.');
  await see(page, /Guards' claims.*7 h · claimed/);
});

test('a double click ticks one line, and Undo or a cleared override brings a line back', async () => {
  const { site, openAsHr, reviewPath, absent, alsoSilent } = await cutOffDay();
  const page = await openAsHr(reviewPath);
  await see(page, 'Select all 4');
  await press(page, /^Mark reviewed: Elmer/);
  await see(page, 'Select all 3');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await site.waitForIdle();
  const underPointer = page.locator('[role=button]:hover');
  expect(await underPointer.getAttribute('aria-label')).toMatch(
    /^Mark reviewed: Dina/,
  );
  expect((await lineOf(alsoSilent)).needsReview).toBe(true);

  await press(page, 'Undo');
  await see(page, 'Select all 4');
  await press(page, /^Override: Elmer/);
  await reason(page).fill('Signed the logbook');
  await press(page, 'Save override');
  await see(page, 'Select all 3');
  await page.getByRole('radio', { name: 'Reviewed' }).click();
  await page.getByRole('link', { name: /Elmer/ }).click();
  await press(page, 'Clear override');
  await page.getByRole('dialog').waitFor();
  await press(page, 'Clear override');
  await see(page, 'Paid time went from 8 h to 0 min.');
  await press(page, 'Back');
  await see(page, 'No line has been reviewed yet');
  await page.getByRole('radio', { name: 'All lines' }).click();
  await see(page, 'Select all 4');
  expect((await lineOf(absent)).needsReview).toBe(true);
});

test('what comes after the lock stays on Timesheets until it is decided and settled, once', async () => {
  const day = await cutOffDay();
  const { site, agency, period, steady, silent } = day;
  const cancelled = await agency.addShift({
    guard: steady.guard,
    post: { id: steady.shift.postId },
    startAt: at('15:00'),
    endAt: at('17:00'),
  });
  await agency.commander.call(shiftCalls.cancel, {
    params: { id: cancelled.id },
    body: { reason: 'Rostered by mistake' },
  });
  await day.lock();
  await day.uploadLate();
  const phone = testPhone(site.server, steady.guard, cancelled);
  await phone.send(phone.pings(at('15:00'), at('17:00')));

  const guard = await site.open({
    as: steady.guard,
    path: 'my-timesheet',
    size: 'phone',
  });
  await press(guard, /^Previous period/);
  await see(guard, 'with no clock-in and no selfie');
  await press(guard, /Came after the lock/);
  await see(guard, 'This shift had no line when the period was locked.');
  await seeNo(guard, 'This shift is not over');

  const page = await day.openAsHr('timesheets');
  await see(page, '1 line with claims to decide');
  await see(page, '+₱36.20 to settle with 1 guard');
  await press(page, 'Decide claims: Jan 1–15');
  await see(page, 'it would have paid 8 h, not 7 h 35 min');
  await press(page, /^Accept: Ana/);
  await reason(page).fill('She was not told');
  await press(page, 'Accept');
  await see(page, 'it would have paid 2 h, not 0 min');
  await press(page, 'Back');
  await press(page, 'Settle: Jan 1–15');

  await press(page, 'Settle: Carlo Sample');
  await see(page, 'Paid with the period');
  await agency.admin.call(periodCalls.settle, {
    params: { id: period.id },
    body: {
      periodId: period.nextId,
      reason: 'Late upload',
      memberIds: [silent.guard.id],
    },
  });
  await press(page, 'Settle');
  await see(page, 'Nothing was left to settle');
  await seeNo(page, 'Carlo Sample');

  await press(page, 'Settle all');
  await see(page, 'Paid with the period');
  await agency.hr.call(holidayCalls.create, {
    body: { date: '2027-01-15', name: 'Sample Day', kind: 'special' },
  });
  await refetchInBackground(day, page);
  await see(page, 'Holiday changed');
  await press(page, 'Settle');
  await see(page, 'The sum to settle has changed from ₱217.20');
  await press(page, 'Settle');
  await see(page, 'settled with 4 guards.');
  await press(page, 'Back to Timesheets');
  await see(page, 'Carlo Sample');
  await seeNo(page, 'but not settled');
  expect((await silent.statement()).adjustments).toMatchObject([
    { amount: '36.20' },
    { amount: '208.51' },
  ]);
});
