import { MINUTE } from '@guard/core/time/units';
import type * as TestPhone from '../../../server/testing/testPhone';
import { launchApp } from '../../testing/launchApp';
import { fakePhone } from '../../testing/native/fakePhone';
import { startWorld } from '../../testing/world';

declare const outsideJest: { loadTestPhone: () => typeof TestPhone };

const PROFILE_LINK = 'guardattendance://profile';

const storedItems = () =>
  [...(fakePhone.files.get('outbox')?.keys() ?? [])].filter(key =>
    key.startsWith('item/'),
  );

test('with nothing at stake, signing out asks no question', async () => {
  const world = await startWorld();
  const app = await launchApp(world, {
    as: world.agency.hr,
    link: PROFILE_LINK,
  });

  await app.press('Sign out');

  expect(app.screen.getByText('Welcome')).toBeOnTheScreen();
});

test('signing out on duty with unsent items warns of both, and keeps the items', async () => {
  const world = await startWorld();
  const { agency } = world;
  const [guard, post] = [await agency.addGuard(), await agency.addPost()];
  const shift = await agency.addShift({ guard, post });
  const { testPhone } = outsideJest.loadTestPhone();
  await testPhone(world.server, guard, shift).clockIn();
  fakePhone.set({ position: post.shape === 'circle' ? post.center : null });
  const app = await launchApp(world, { as: guard, link: PROFILE_LINK });
  await app.after(() => fakePhone.set({ radio: 'airplane' }));
  await app.pass(3 * MINUTE);

  await app.press('Sign out');
  expect(
    app.screen.getByText(/You are on duty[^]*\d items have not been sent/),
  ).toBeOnTheScreen();
  await app.press('Stay signed in');
  expect(fakePhone.watching).toBe(true);

  const queued = storedItems();
  await app.press('Sign out');
  await app.press('Sign out anyway');

  expect(app.screen.getByText('Welcome')).toBeOnTheScreen();
  expect(fakePhone.watching).toBe(false);
  expect(queued.length).toBeGreaterThan(1);
  expect(storedItems()).toEqual(expect.arrayContaining(queued));
});
