import { flagCalls } from '@guard/core/api/flags';
import { memberCalls } from '@guard/core/api/members';
import { HOUR } from '@guard/core/time/units';
import { writeXlsx } from 'hucre/xlsx';
import { test } from 'vitest';
import { qrCodesIn } from '../server/features/members/testing/qrCodes';
import {
  sampleGuardList,
  sampleGuardRows,
} from '../server/testing/sampleGuardList';
import {
  chooseGuardList,
  importGuards,
  printInviteSlips,
} from './steps/guardList';
import { press, see, seeNo } from './support/see';
import { PASSWORD, signIn } from './support/signIn';
import { agencySiteForTest } from './support/site';

test('an imported guard joins from a slip, and signs in with a mobile number', async () => {
  const { site, hr } = await agencySiteForTest();
  const desk = await site.open({ as: hr, path: 'guards', size: 'desk' });
  await importGuards(desk, sampleGuardList(12));
  await see(desk, 'Sample Guard 00001');
  const [link] = qrCodesIn(await printInviteSlips(desk));
  await press(desk, 'Invite slips');
  await see(desk, 'Also the 13 guards who have not used their invite');

  const phone = await site.open();
  await phone.goto(link);
  await see(phone, 'Sample Guard 00001');
  await see(phone, 'sign in with it as 0917 000 0001');
  await phone.getByLabel('New password').fill(PASSWORD);
  await press(phone, 'Save and sign in');
  await seeNo(phone, 'Accept your invite');

  const again = await site.open();
  await again.goto(link);
  await see(again, 'This invite no longer works');
  await press(again, 'Sign in');
  await signIn(again, '0917-000-0001');
});

test('a list shows its problems by row, then its changes, and then a colleague’s', async () => {
  const { site, admin, hr, guard } = await agencySiteForTest();
  const { employeeNo } = guard.member;
  const page = await site.open({
    as: hr,
    path: 'import-guards',
    size: 'phone',
  });
  await page
    .getByLabel('Pasted cells', { exact: true })
    .fill('Employee No\tName\tMobile\tRate\n7\tSample\t9.17E+09\t695');
  await press(page, 'Check pasted cells');
  await see(page, '“Rate” could be by the day or by the hour');
  await see(page, 'Problem in row 2');
  await seeNo(page, /^Save/);

  await press(page, 'Start again');
  const rows = [...sampleGuardRows(2), [employeeNo, null, null, 720]];
  await chooseGuardList(
    page,
    await writeXlsx({ sheets: [{ name: 'Guards', rows }] }),
    'sample.xlsx',
  );
  await see(page, '2 to add · 1 to change · 0 unchanged');
  await see(page, 'Hourly rate: from 86.88 to 90.00');
  await admin.call(memberCalls.update, {
    params: guard,
    body: { hourlyRate: '95' },
  });
  await press(page, 'Save 3 guards');
  await see(page, 'A colleague has just changed a guard');
  await see(page, 'Hourly rate: from 95.00 to 90.00');
  await press(page, 'Save 3 guards');
  await see(page, '2 added, 1 changed');
});

test('a guard can be called from their sheet and their flag', async () => {
  const { site, server, agency, commander, post } = await agencySiteForTest();
  const guard = await agency.addGuard({ mobile: '09170000001' });
  await agency.addShift({ guard, post, startAt: server.clock.now() - HOUR });
  const [flag] = (await commander.call(flagCalls.list)).items;
  const page = await site.open({
    as: commander,
    path: `flags/${flag.id}`,
    size: 'desk',
  });
  await see(page, 'Call 0917 000 0001');

  await page.goto(`${site.url}/app/live`);
  await press(page, new RegExp(`^${guard.member.fullName}`));
  await see(page, 'Call 0917 000 0001');
});

test('the audit trail is narrowed by person, kind and date', async () => {
  const { site, admin, guard, post } = await agencySiteForTest();
  const { fullName } = guard.member;
  const page = await site.open({
    as: admin,
    path: 'settings/audit',
    size: 'phone',
  });
  await see(page, post.name);
  await press(page, 'Person: Anyone');
  await page.getByRole('radio', { name: fullName }).click();
  await seeNo(page, post.name);
  await press(page, 'Kind: Any kind');
  await page.getByRole('radio', { name: 'Member added' }).click();
  await page.getByLabel('From').fill('2027-01-18');
  await see(page, `Member added: ${fullName}`);

  await page.getByLabel('From').fill('2027-01-19');
  await see(page, 'No entry matches');
  await press(page, 'Show all');
  await see(page, post.name);
});
