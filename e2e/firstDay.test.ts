import { expect, test } from 'vitest';
import { serveAccounts } from '../server/demo/seedDemo';
import { clockIn, finishFirstRun } from './steps/guardPhone';
import { assignShift, createPost, fill, openTab } from './steps/operations';
import { press, see, seeNo } from './support/see';
import { PASSWORD } from './support/signIn';
import { siteForTest } from './support/site';

test("from an empty database to a guard's first clock-in", async () => {
  const site = await siteForTest({
    prepare: async ({ app }) => serveAccounts(app, () => []),
  });
  const desk = await site.open();
  // The link that the server prints when it starts with no agency.
  await desk.goto((await site.server.setUpLink(site.url)).link);
  await fill(desk, 'Agency name', 'Sample Agency');
  await fill(desk, 'Your full name', 'Sample Admin');
  await fill(desk, 'E-mail', 'admin@example.com');
  await fill(desk, 'Password', PASSWORD);
  await press(desk, 'Create agency');
  await see(desk, 'Three steps to your first clock-in');

  await createPost(desk, {
    name: 'Sample Bank',
    coordinates: '14.5547, 121.0244',
  });

  await openTab(desk, 'Guards');
  await press(desk, 'Add the first guard');
  await fill(desk, 'Full name', 'José Peña');
  await fill(desk, 'E-mail', 'jose@example.com');
  await fill(desk, 'Employee number', 'S-1');
  await fill(desk, 'Hourly rate', '₱86.88');
  await press(desk, 'Save');
  await press(desk, 'Create invite link');
  const invite = await desk
    .getByLabel('Invite link', { exact: true })
    .inputValue();
  await press(desk, 'Close');

  await assignShift(desk, {
    post: 'Sample Bank',
    guard: 'José Peña',
    start: '06:00',
    end: '14:00',
  });

  const phone = await site.open({ size: 'phone' });
  await phone.goto(invite);
  await fill(phone, 'New password', PASSWORD);
  await press(phone, 'Save and sign in');
  await finishFirstRun(phone);
  await see(phone, 'Ready to clock in');
  await clockIn(phone);
  await see(phone, 'You are on post. Your time is counting.');

  await openTab(desk, 'Live Map');
  await see(desk, 'On post until 14:00');
  await openTab(desk, 'Settings');
  await see(desk, 'Agency rules');
  await seeNo(desk, 'Three steps to your first clock-in');
  expect(phone.url()).not.toContain('token');
});
