import { memberCalls } from '@guard/core/api/members';
import { DAY } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { testPhone } from '../server/testing/testPhone';
import { press, see, seeNo } from './support/see';
import { PASSWORD } from './support/signIn';
import { agencySiteForTest, siteForTest } from './support/site';

const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

test('a set-up link makes an agency, and an invite works once', async () => {
  const site = await siteForTest({ demo: false });
  const page = await site.open({ size: 'desk' });
  await page.goto((await site.server.setUpLink(site.url)).link);
  await fill(page, {
    'Agency name': 'Sample Agency',
    'Your full name': 'Sample Admin',
    'E-mail': 'admin@example.com',
    Password: PASSWORD,
  });
  await press(page, 'Create agency');
  await see(page, 'Three steps to your first clock-in');
  expect(page.url()).not.toContain('token');

  await press(page, /^Staff/);
  await press(page, 'Add staff');
  await fill(page, { 'Full name': 'Sample HR', 'E-mail': 'hr@example.com' });
  await page.getByRole('radio', { name: 'HR' }).click();
  await press(page, 'Save');
  await press(page, 'Create invite link');
  const link = await field(page, 'Invite link').inputValue();

  const invited = await site.open();
  await press(invited, 'I have an invite link');
  await fill(invited, {
    'Invite link': `Open this: ${link} Thanks!`,
    'New password': PASSWORD,
  });
  await see(invited, 'Sample Agency');
  await see(invited, 'Sample HR');
  await press(invited, 'Save and sign in');
  await invited.getByRole('tab', { name: 'Guards' }).waitFor();

  const late = await site.open();
  await late.goto(link);
  await see(late, 'This invite no longer works');
  await seeNo(late, 'New password');
  await press(late, 'Sign in');
  await see(late, 'Mobile number or e-mail');
});

test('a guard is added as people type, with refusals inline and nothing lost', async () => {
  const { site, hr, guard } = await agencySiteForTest();
  const page = await site.open({ as: hr, path: 'guards', size: 'phone' });
  await press(page, 'Add guard');
  await press(page, 'Save');
  await see(page, 'Enter the rate.');

  await page.getByRole('radio', { name: 'By the day' }).click();
  await fill(page, {
    'Full name': ' José  Peña ',
    'E-mail': ' Jose@Example.com ',
    'Employee number': ` ${guard.member.employeeNo?.toLowerCase()} `,
    'Daily rate': '₱1,086.50',
  });
  await press(page, 'Save');
  await see(page, `That employee number belongs to ${guard.member.fullName}.`);

  await press(page, 'Back');
  await press(page, 'Keep editing');
  await page.goBack();
  await press(page, 'Keep editing');
  await fill(page, { 'Employee number': 'S-7' });
  await page.context().setOffline(true);
  await press(page, 'Save');
  await see(page, 'Could not reach the server');
  await page.context().setOffline(false);
  await press(page, 'Save');
  await see(page, 'Create invite link');

  const query = { search: 'pena' };
  expect((await hr.call(memberCalls.list, { query })).items).toMatchObject([
    {
      fullName: 'José Peña',
      email: 'jose@example.com',
      hourlyRate: '135.8125',
    },
  ]);
  await press(page, 'Back');
  await see(page, 'S-7 · ₱135.8125 an hour');
  await fill(page, { 'Search name or number': 'PENA' });
  await seeNo(page, guard.member.fullName);
});

test('HR dates a raise, enrols selfies both ways, then deactivates and reactivates', async () => {
  const { site, server, agency, hr, guard, post } = await agencySiteForTest();
  const shift = await agency.addShift({ guard, post });
  await testPhone(server, guard, shift).clockIn();
  for (const days of [1, 2]) {
    const startAt = server.clock.now() + days * DAY;
    await agency.addShift({ guard, post, startAt });
  }
  const stored = () => hr.call(memberCalls.get, { params: { id: guard.id } });
  const page = await site.open({ as: hr, path: `members/${guard.id}` });

  await press(page, 'Edit details');
  await fill(page, { 'Hourly rate': '95', 'Effective from': '2027-02-01' });
  await press(page, 'Save');
  await see(page, 'From Feb 1, 2027');
  expect((await stored()).hourlyRate).toBe('86.88');

  await press(page, /^Use a clock-in selfie/);
  await press(page, 'Use this selfie');
  await see(page, 'Edit details');
  const adopted = (await stored()).referencePhotoPath;
  expect(adopted).not.toBeNull();

  await press(page, /^Take reference selfie/);
  await press(page, 'Take selfie');
  await press(page, 'Use this selfie');
  await see(page, 'Edit details');
  expect((await stored()).referencePhotoPath).not.toBe(adopted);

  await press(page, 'Deactivate');
  await see(page, '2 future shifts will be cancelled.');
  await see(page, 'They are on duty now');
  await press(page, 'Deactivate');
  await see(page, 'Deactivated');
  expect((await stored()).active).toBe(false);
  await press(page, 'Reactivate');
  await expect.poll(async () => (await stored()).active).toBe(true);
});

test('settings are checked, saved and audited, and the last admin stays one', async () => {
  const { site, admin } = await agencySiteForTest();
  const page = await site.open({ as: admin, size: 'phone' });
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Settings');
  await press(page, /^Agency rules/);
  await fill(page, { 'Ping interval (seconds)': '5' });
  await press(page, 'Save');
  await see(page, 'The ping interval runs from 15 to 300 seconds.');
  await fill(page, { 'Ping interval (seconds)': '30' });
  await press(page, 'Save');
  await see(page, 'Ping every 30 s');

  await press(page, /^Audit trail/);
  await see(page, 'Ping interval (s): from 60 to 30');
  await see(page, /^Role: Guard$/);
  await page.goBack();

  await press(page, /^Staff/);
  await press(page, /Sample Admin/);
  await press(page, 'Edit details');
  await page.getByRole('radio', { name: 'HR' }).click();
  await press(page, 'Save');
  await see(page, 'This is the only admin.');
});

test("a role cannot open another's screen by its address", async () => {
  const { site, commander } = await agencySiteForTest();
  const page = await site.open({ as: commander, path: 'settings/audit' });

  await expect.poll(() => page.url()).toBe(`${site.url}/app/live`);
});

test('the profile keeps its choices over a reload, and signing out leaves nothing behind', async () => {
  const { site, hr } = await agencySiteForTest();
  const page = await site.open({ as: hr, path: 'profile' });
  await press(page, 'Change password');
  await fill(page, { 'Current password': 'x', 'New password': 'a new one!' });
  await press(page, 'Change password');
  await see(page, 'That is not your current password.');
  await fill(page, { 'Current password': PASSWORD });
  await press(page, 'Change password');
  await see(page, 'Password changed');

  await page.getByRole('switch', { name: 'Dark mode' }).click();
  await page.getByRole('radio', { name: 'Filipino' }).click();
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .toContain('fil');
  await page.reload();
  await see(page, 'Palitan ang password');
  expect(await page.getByRole('switch').isChecked()).toBe(false);

  await press(page, 'Mag-sign out');
  await see(page, 'Maligayang pagdating');
  expect(await page.evaluate('JSON.stringify(sessionStorage)')).not.toContain(
    hr.id,
  );
  await fill(page, {
    'Numero ng cellphone o e-mail': hr.member.email,
    Password: 'a new one!',
  });
  await press(page, 'Mag-sign in');
  await page.getByRole('tab', { name: 'Guwardiya' }).waitFor();
});

test('a promoted guard is signed out, and their page offers the new invite', async () => {
  const { site, admin, guard } = await agencySiteForTest();
  await site.server.setPassword(guard.id, PASSWORD);
  const page = await site.open({ as: admin, path: `members/${guard.id}` });
  await press(page, 'Edit details');
  await page.getByRole('radio', { name: 'Commander' }).click();
  await press(page, 'Save');
  await see(page, 'need a new invite to sign in');
  await press(page, 'Change role');
  await see(page, 'can sign in only after a new invite');
  await press(page, 'Create invite link');
  expect(await field(page, 'Invite link').inputValue()).toContain('token=');
});
