import { expect, test } from 'vitest';
import { testPhone } from '../server/testing/testPhone';
import { fill, openTab } from './steps/operations';
import { press, see } from './support/see';
import { agencySiteForTest } from './support/site';

test('on a desk, pickers work by keyboard, and Back retraces every screen', async () => {
  const { site, agency, commander } = await agencySiteForTest();
  await agency.addGuard({ fullName: 'Liza Abad' });
  await agency.addGuard({ fullName: 'Liza Ramos' });
  const page = await site.open({ as: commander });
  const expectScreen = (name: string) =>
    page.getByRole('heading', { name, level: 1 }).waitFor();
  const focused = () => page.evaluate(() => document.activeElement!.ariaLabel);
  async function backTo(name: string) {
    await site.waitForIdle();
    await page.goBack();
    await expectScreen(name);
  }

  await openTab(page, 'Roster');
  await press(page, 'Assign a shift');
  await press(page, /^Guard:/);
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expectScreen('Assign a shift');

  await openTab(page, 'Posts');
  await expectScreen('Posts');
  await backTo('Assign a shift');
  await backTo('Roster');
  await backTo('Live Map');
  await page.goForward();

  await press(page, 'Assign a shift');
  await page.getByRole('button', { name: /^Guard:/ }).press('Enter');
  await expect.poll(focused).toBe('Search');
  await page.keyboard.type('liza');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect.poll(focused).toBe('Guard: Liza Ramos');

  await openTab(page, 'Posts');
  await press(page, 'Keep editing');
  await fill(page, 'Date', '2027-03-03');
  await press(page, 'Save');
  await see(page, 'Mar 1–7');
  await backTo('Live Map');
});

test('on a phone, Back closes the guard’s sheet and stays on the Live Map', async () => {
  const { site, server, agency, commander, guard, post } =
    await agencySiteForTest();
  await testPhone(
    server,
    guard,
    await agency.addShift({ guard, post }),
  ).clockIn();
  const page = await site.open({ as: commander, size: 'phone' });
  await press(page, `${guard.member.fullName}, On post`);
  const close = page.getByRole('button', { name: 'Close' });
  await close.waitFor();
  await page.goBack();
  await close.waitFor({ state: 'detached' });
  expect(page.url()).toContain('/app/live');
});
