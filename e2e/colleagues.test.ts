import { agencyCalls } from '@guard/core/api/agency';
import { flagCalls } from '@guard/core/api/flags';
import { holidayCalls } from '@guard/core/api/holidays';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { HOUR } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { fill } from './steps/operations';
import { press, see } from './support/see';
import { agencySiteForTest } from './support/site';

/** The server does the next write, and the page never hears of it. */
async function saveAndLoseReply(page: Page) {
  await page.route('**', async route => {
    if (route.request().method() === 'GET') {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });
  await press(page, 'Save');
  await see(page, 'Could not reach the server');
  await page.unrouteAll({ behavior: 'wait' });
}

test("saving a form leaves a colleague's change to its other fields", async () => {
  const { site, agency, admin, post } = await agencySiteForTest();
  const page = await site.open({ as: admin });
  const open = (path: string) => page.goto(`${site.url}/app/${path}`);
  async function saveAndExpect(read: () => Promise<unknown>, record: object) {
    await press(page, 'Save');
    await expect.poll(read).toMatchObject(record);
  }

  const other = { params: { id: (await agency.addMember('admin')).id } };
  await open(`member-form?memberId=${other.params.id}`);
  await fill(page, 'Full name', 'Sample Renamed');
  await admin.call(memberCalls.update, { ...other, body: { role: 'hr' } });
  await saveAndExpect(() => admin.call(memberCalls.get, other), {
    fullName: 'Sample Renamed',
    role: 'hr',
  });

  await open(`post?postId=${post.id}`);
  await fill(page, 'Post name', 'Sample Gate');
  await admin.call(postCalls.update, { params: post, body: { radiusM: 250 } });
  await saveAndExpect(() => admin.call(postCalls.get, { params: post }), {
    name: 'Sample Gate',
    radiusM: 250,
  });

  await open('settings/agency');
  await fill(page, 'Ping interval (seconds)', '30');
  await admin.call(agencyCalls.update, { body: { breachGraceSec: 300 } });
  await saveAndLoseReply(page);
  // Back to what the form opened with, which the server no longer has.
  await fill(page, 'Ping interval (seconds)', '60');
  await saveAndExpect(() => admin.call(agencyCalls.get), {
    pingIntervalSec: 60,
    breachGraceSec: 300,
  });

  const newYear = async () =>
    (await admin.call(holidayCalls.list, { query: { year: 2027 } })).items[0];
  await open('holidays');
  await press(page, /New Year's Day/);
  await fill(page, 'Name', 'Bagong Taon');
  await admin.call(holidayCalls.update, {
    params: await newYear(),
    body: { date: '2027-01-02' },
  });
  await saveAndExpect(newYear, { name: 'Bagong Taon', date: '2027-01-02' });
});

test('a second holiday on a date is asked about, and added once although a reply is lost', async () => {
  const { site, hr } = await agencySiteForTest();
  const page = await site.open({ as: hr, path: 'holidays' });
  const countOn = async (date: string) =>
    (await hr.call(holidayCalls.list)).items.filter(each => each.date === date)
      .length;

  await press(page, 'Add holiday');
  await fill(page, 'Name', 'Day of Valor');
  await fill(page, 'Date', '2027-04-09');
  await page.getByRole('radio', { name: 'Regular holiday' }).click();
  await press(page, 'Save');
  await see(page, 'already on the list for that date, as Araw ng Kagitingan');

  await fill(page, 'Name', "Eid'l Fitr");
  await press(page, 'Save');
  await see(page, 'work pays 300% instead of 200%');
  expect(await countOn('2027-04-09')).toBe(1);
  await press(page, 'Keep both');
  await see(page, "Eid'l Fitr saved.");
  expect(await countOn('2027-04-09')).toBe(2);

  await press(page, 'Add holiday');
  await fill(page, 'Name', 'Sample Fiesta');
  await fill(page, 'Date', '2027-07-01');
  await saveAndLoseReply(page);
  await press(page, 'Save');
  await see(page, 'Sample Fiesta saved.');
  expect(await countOn('2027-07-01')).toBe(1);
});

test('acknowledging a flag that was just resolved leaves it so, with both notes', async () => {
  const { site, server, agency, admin, commander, guard, post } =
    await agencySiteForTest();
  await agency.addShift({ guard, post, startAt: server.clock.now() - HOUR });
  const [flag] = (await admin.call(flagCalls.list)).items;
  const page = await site.open({ as: commander, path: `flags/${flag.id}` });

  await press(page, /^Acknowledge:/);
  await fill(page, 'Note', 'Calling the guard.');
  await admin.call(flagCalls.update, {
    params: flag,
    body: { state: 'resolved', note: 'In hospital.' },
  });
  await press(page, 'Acknowledge');
  await see(page, 'so it stays resolved');
  await see(page, `Note by ${admin.member.fullName}, Jan 18`);
  await see(page, 'In hospital.');
  await see(page, `Note by ${commander.member.fullName}, Jan 18`);
  await see(page, 'Reopen');
});
