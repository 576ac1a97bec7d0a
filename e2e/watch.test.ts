import { setTimeout as sleep } from 'node:timers/promises';
import { claimCalls } from '@guard/core/api/claims';
import { flagCalls } from '@guard/core/api/flags';
import { postCalls } from '@guard/core/api/posts';
import { DAY, HOUR } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { at } from '../server/testing/shiftForTest';
import { OUTSIDE, testPhone } from '../server/testing/testPhone';
import { fill, openTab, pick } from './steps/operations';
import { openDesk } from './support/desk';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

/** Two guards on duty since 06:00. The admin has chosen the second one's post. */
async function twoPostsForTest() {
  const world = await agencySiteForTest();
  const { server, agency, admin } = world;
  async function manned(name: string, fullName: string) {
    const post = await agency.addPost({ name });
    const guard = await agency.addGuard({ fullName });
    const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
    const phone = testPhone(server, guard, shift);
    await phone.clockIn();
    return { post, phone };
  }
  const mine = await manned('Ayala Bank', 'José Peña');
  const theirs = await manned('Taguig Depot', 'Ana Cruz');
  await admin.call(flagCalls.chooseMyPosts, {
    body: { postIds: [theirs.post.id] },
  });
  return { ...world, mine, theirs };
}

const ALLOW_SOUND = 'Sound is off. Tap to allow';

async function storageOnClosing(page: Page) {
  const stored = await page.evaluate<string>('JSON.stringify(sessionStorage)');
  await page.close();
  return stored;
}

test('with the tab hidden, a commander is alerted to a breach on their own post and not on another’s', async () => {
  const { site, admin, commander, mine, theirs } = await twoPostsForTest();
  const page = await site.open({ as: commander });
  await press(page, 'My posts');
  await press(page, 'Choose posts');
  await page.getByRole('checkbox', { name: 'Ayala Bank' }).click();
  await press(page, 'Done');
  await see(page, 'Your posts are saved.');
  const desk = await openDesk();
  const tab = await desk.restoreTab(
    `${site.url}/app/`,
    await storageOnClosing(page),
  );
  await tab.press(ALLOW_SOUND);
  await desk.openOtherTab();
  await expect.poll(tab.observe).toMatchObject({ hidden: true });

  await theirs.phone.stay(at('06:01'), at('06:04'), OUTSIDE);
  // Past the fifth, a chain of timers would be held to one a minute.
  const polls = async () => (await tab.observe()).polls;
  await expect
    .poll(polls, { timeout: 40_000 })
    .toBeGreaterThan((await polls()) + 5);
  expect(await admin.call(flagCalls.summary)).toMatchObject({
    ringing: [{ memberName: 'Ana Cruz' }],
  });
  expect(await tab.observe()).toMatchObject({
    title: expect.stringMatching(/^Live Map/),
    notices: [],
    hasSounded: false,
  });

  await mine.phone.stay(at('06:05'), at('06:08'), OUTSIDE);
  const alerted = {
    hidden: true,
    title: expect.stringMatching(/^\(1\) Live Map/),
    notices: ['AOR breach: José Peña · Ayala Bank'],
    isLoud: true,
  };
  await expect.poll(tab.observe).toMatchObject(alerted);
  await sleep(3000);
  await expect.poll(tab.observe).toMatchObject(alerted);

  const { ringing } = await commander.call(flagCalls.summary);
  await admin.call(flagCalls.update, {
    params: ringing[0]!,
    body: { state: 'acknowledged' },
  });
  await expect
    .poll(tab.observe)
    .toMatchObject({ hidden: true, notices: [], isLoud: false });
});

test('one of several tabs sounds, and a reload does not lose the alarm', async () => {
  const { site, commander, mine } = await twoPostsForTest();
  const stored = await storageOnClosing(await site.open({ as: commander }));
  await mine.phone.stay(at('06:01'), at('06:04'), OUTSIDE);
  const desk = await openDesk();
  const first = await desk.restoreTab(`${site.url}/app/roster`, stored);
  await first.press(ALLOW_SOUND);
  await expect.poll(first.observe).toMatchObject({ isLoud: true });

  const second = await desk.restoreTab(`${site.url}/app/posts`, stored);
  await second.press(ALLOW_SOUND);
  await sleep(1500);
  expect(await second.observe()).toMatchObject({ hasSounded: false });
  await first.close();
  await expect.poll(second.observe).toMatchObject({ isLoud: true });

  await second.reload();
  await expect.poll(second.observe).toMatchObject({ hasSounded: false });
  await expect
    .poll(second.observe)
    .toMatchObject({ notices: [expect.any(String)] });
  await second.press('Acknowledge');
  await expect.poll(second.observe).toMatchObject({ notices: [] });
});

test('the map, the flags and the count follow my posts, and an alarm is answered over a dialog', async () => {
  const { site, commander, mine, theirs } = await twoPostsForTest();
  await commander.call(flagCalls.chooseMyPosts, {
    body: { postIds: [mine.post.id] },
  });
  await theirs.phone.stay(at('06:01'), at('06:04'), OUTSIDE);
  const page = await site.open({ as: commander });
  const flagsTab = () => page.getByRole('tab', { name: 'Flags' }).innerText();
  await see(page, 'José Peña');
  await seeNo(page, 'Ana Cruz');
  await openTab(page, 'Flags');
  await see(page, 'Nothing to resolve on your posts');
  expect(await flagsTab()).toBe('Flags');

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await press(page, /^Resolve:/);
  await fill(page, 'Note', 'Half typed');
  await mine.phone.stay(at('06:05'), at('06:08'), OUTSIDE);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Acknowledge the alarm' })
    .click();
  await see(page, 'Acknowledged by');
  await seeNo(page, 'José Peña · Ayala Bank');
  expect(await page.getByLabel('Note', { exact: true }).inputValue()).toBe(
    'Half typed',
  );
  expect(await flagsTab()).toMatch(/1$/);
});

test('a post’s flags are resolved in bulk with one answer, beyond those that have loaded', async () => {
  const { site, agency, commander, guard, post } = await agencySiteForTest();
  for (let day = 1; day <= 55; day++) {
    await agency.addShift({ guard, post, startAt: at('06:00') - day * DAY });
  }
  const depot = await agency.addPost({ name: 'Taguig Depot' });
  await agency.addShift({
    guard,
    post: depot,
    startAt: at('06:00') - 9 * HOUR,
  });
  await commander.call(postCalls.deactivate, { params: post });
  const page = await site.open({ as: commander, path: 'flags' });
  await pick(page, 'Post', post.name);
  await page.reload();

  await press(page, 'Select');
  await press(page, 'Select all');
  await see(page, '55 selected');
  await page.getByRole('checkbox').first().click();
  await press(page, 'Resolve');
  await fill(page, 'Note', 'Has no phone');
  await press(page, 'Resolve');
  await see(page, 'Choose an answer first.');
  await page.getByRole('radio', { name: 'No, was on post' }).click();
  await press(page, 'Resolve');
  await see(page, '54 flags resolved.');

  const { items } = await commander.call(flagCalls.list);
  expect(items.filter(flag => flag.outcome === 'on_post')).toHaveLength(54);
  const claims = await commander.call(claimCalls.list, {
    params: { id: items.at(-1)!.shiftId },
  });
  expect(claims.items).toMatchObject([
    { claimedMin: 480, reason: 'Has no phone' },
  ]);
});
