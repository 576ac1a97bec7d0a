import { MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { testPhone } from '../server/testing/testPhone';
import { answerCheck, clockIn, finishFirstRun } from './steps/guardPhone';
import { seriousFaults } from './support/accessibility';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

test('a commander who sees a shared phone asks for a check, and watches it shown and answered', async () => {
  const { site, server, agency, commander, guard, post } =
    await agencySiteForTest();
  const friend = await agency.addGuard();
  const theirs = await agency.addShift({ guard: friend, post });
  await testPhone(server, friend, theirs).clockIn({
    deviceId: 'simulated-phone',
  });
  await agency.addShift({ guard, post });
  const phone = await site.open({ as: guard, size: 'phone' });
  await finishFirstRun(phone);
  await clockIn(phone);
  const timesheetTab = phone.getByRole('tab', { name: 'My Timesheet' });
  await timesheetTab.click();

  const desk = await site.open({ as: commander });
  await press(desk, new RegExp(guard.member.fullName));
  await see(desk, `Same phone as ${friend.member.fullName}`);
  await press(desk, 'Ask for a check now');
  await see(desk, `${commander.member.fullName} asked at`);
  await site.pass(1.5 * MINUTE);
  await see(desk, 'Ringing on the phone');
  expect(await seriousFaults(phone)).toEqual([]);
  expect(await seriousFaults(desk)).toEqual([]);

  await answerCheck(phone);

  await seeNo(phone, 'Answer now');
  expect(await timesheetTab.getAttribute('aria-selected')).toBe('true');
  await see(desk, /Answered at \d\d:\d\d/);
  await see(desk, /^Check, \d\d:\d\d/);
});
