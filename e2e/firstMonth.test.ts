import { shiftCalls } from '@guard/core/api/shifts';
import { wallClockAt } from '@guard/core/time/calendar';
import { expect, test } from 'vitest';
import { chunksOf } from '../server/platform/db/chunks';
import {
  sampleGuardList,
  sampleGuardRows,
} from '../server/testing/sampleGuardList';
import { importGuards, printInviteSlips } from './steps/guardList';
import { fill, openTab } from './steps/operations';
import { countActions } from './support/countActions';
import { press, see } from './support/see';
import { siteForTest } from './support/site';

const GUARDS = 450;
const POSTS = 70;

test('450 guards are imported, invited and rostered for a month in few actions', async () => {
  const site = await siteForTest();
  const { admin, addPost } = await site.server.createAgency();
  const postName = (index: number) => `Sample Post ${101 + index}`;
  for (let index = 0; index < POSTS; index++) {
    await addPost({ name: postName(index) });
  }
  const page = await site.open({ as: admin });
  const actionsIn = await countActions(page);

  const onboarding = await actionsIn(async () => {
    await openTab(page, 'Guards');
    await importGuards(page, sampleGuardList(GUARDS));
    await printInviteSlips(page);
  });

  // 15 posts have eight guards, and 55 have six.
  const numbers = sampleGuardRows(GUARDS)
    .slice(1)
    .map(([number]) => `${number}\n`);
  const teams = [
    ...chunksOf(numbers.slice(0, 120), 4),
    ...chunksOf(numbers.slice(120), 3),
  ];
  const firstWeek = await actionsIn(async () => {
    await openTab(page, 'Roster');
    await press(page, 'Fill a week');
    for (let index = 0; index < POSTS; index++) {
      await page.getByRole('button', { name: postName(index) }).waitFor();
      await fill(page, 'Day guards', teams.shift()!.join(''));
      await fill(page, 'Night guards', teams.shift()!.join(''));
      await press(page, teams.length > 0 ? 'Save, then next post' : 'Save');
    }
  });

  const rotation = await actionsIn(async () => {
    await press(page, 'Copy forward');
    await page.getByRole('switch', { name: 'All posts' }).click();
    await page.getByRole('radio', { name: '2 weeks' }).last().click();
    await press(page, 'Preview');
    await see(page, 'Save 10,800 shifts?');
    await press(page, 'Yes, save');
    await page.getByText('10,800 shifts saved.').waitFor({ timeout: 120_000 });
  });

  expect(onboarding + rotation).toBeLessThanOrEqual(30);
  expect(firstWeek).toBe(2 + 3 * POSTS);
  const { read } = site.server.database;
  const invited = await read
    .selectFrom('links')
    .select('memberId')
    .distinct()
    .execute();
  expect(invited).toHaveLength(GUARDS);
  const { items } = await admin.call(shiftCalls.list, {
    query: { memberId: invited[0]!.memberId! },
  });
  const starts = items.map(({ startAt }) =>
    wallClockAt(Date.parse(startAt), 'Asia/Manila').slice(11),
  );
  expect(starts.map(start => start === starts[0])).toEqual(
    [true, true, false, false, true].flatMap(isAsEntered =>
      Array(6).fill(isAsEntered),
    ),
  );
});
