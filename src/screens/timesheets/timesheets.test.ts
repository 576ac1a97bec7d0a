import { authCalls } from '@guard/core/api/auth';
import type * as LastShift from '../../../server/testing/lastShift';
import { launchApp } from '../../testing/launchApp';
import { appSurroundings } from '../../testing/native/appSurroundings';
import { fakePhone } from '../../testing/native/fakePhone';
import { startWorld } from '../../testing/world';

declare const outsideJest: { loadLastShift: () => typeof LastShift };

async function cutOffDay() {
  const { CUT_OFF_EVE, workLastShift } = outsideJest.loadLastShift();
  const world = await startWorld({ now: CUT_OFF_EVE });
  const day = await workLastShift(world.server, world.agency);
  jest.setSystemTime(world.now());
  return { world, ...day };
}

test('acceptance check 10: CSV export', async () => {
  const { world } = await cutOffDay();
  const app = await launchApp(world, { as: world.agency.hr });

  await app.after(() => fakePhone.set({ radio: 'portal' }));
  await app.press('Export CSV');
  expect(app.screen.getByRole('alert')).toHaveTextContent(/Could not reach/);
  expect(appSurroundings.shared).toEqual([]);

  await app.after(() => fakePhone.set({ radio: 'online' }));
  await app.press('Export CSV');
  const path = '/cache/payroll-2027-01-01-to-2027-01-15-draft.csv';
  expect(appSurroundings.shared).toEqual([
    { url: `file://${path}`, type: 'text/csv', failOnCancel: false },
  ]);
  const [header, ...rows] = String(appSurroundings.files[path])
    .trimEnd()
    .split('\r\n');
  expect(header).toMatch(/^\uFEFF.*Verified Hours.*Gross Pay/);
  expect(rows).toHaveLength(5);
  expect(rows[4]).toMatch(/"Peña, José ""Jun""".*7\.83.*680\.56/);
});

test('My Timesheet and its shifts can be read after a cold start with no signal', async () => {
  const { world, wanderer } = await cutOffDay();
  const openLastPeriod = async (as?: typeof wanderer.guard) => {
    await as?.call(authCalls.acknowledgePrivacy);
    const app = await launchApp(world, { as });
    await app.press('My Timesheet', 'tab');
    await app.press(/^Previous period/);
    return app;
  };
  const online = await openLastPeriod(wanderer.guard);
  expect(online.screen.queryByText(/No connection/)).toBeNull();
  online.kill();

  fakePhone.set({ radio: 'airplane' });
  const app = await openLastPeriod();
  const { getByText, getByLabelText } = app.screen;
  expect(getByText(/This is the copy from Jan 16, 08:00/)).toBeOnTheScreen();
  expect(getByText('₱680.56')).toBeOnTheScreen();

  await app.press(/^Previous period/);
  expect(app.screen.getByRole('alert')).toHaveTextContent(/Could not reach/);
  await app.press('Back to the current period');
  await app.press(/^Previous period/);

  await app.press(/In 06:00 · Out 14:00/);
  expect(
    getByText('Outside the AOR from 10:00 to 10:10: 10 min deducted.'),
  ).toBeOnTheScreen();

  await app.press('Explain');
  await app.type('What happened?', 'Escorted a customer');
  await app.press('Send');
  expect(getByLabelText('What happened?')).toHaveDisplayValue(
    'Escorted a customer',
  );
  await app.after(() => fakePhone.set({ radio: 'online' }));
  await app.press('Send');
  expect((await wanderer.statement()).notes).toMatchObject([
    { explanation: 'Escorted a customer' },
  ]);
});

test('a double tap ticks one line, though the next has moved under the finger', async () => {
  const { world, period } = await cutOffDay();
  const app = await launchApp(world, {
    as: world.agency.hr,
    link: `guardattendance://periods/${period.id}/review?show=unreviewed`,
  });
  async function tap(name: RegExp, timestamp: number) {
    app.fireEvent.press(app.screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 200, pageY: 300, timestamp },
    });
    await app.waitForIdle();
  }

  await tap(/^Mark reviewed: Elmer/, 1000);
  await tap(/^Mark reviewed: Dina/, 1200);
  expect(app.screen.getByText('Select all 3')).toBeOnTheScreen();
  await tap(/^Mark reviewed: Dina/, 1700);
  expect(app.screen.getByText('Select all 2')).toBeOnTheScreen();
});

test("the phone's pickers give the agency's wall clock, whatever the phone's zone", async () => {
  const { world, absent } = await cutOffDay();
  const app = await launchApp(world, {
    as: world.agency.hr,
    link: `guardattendance://statements/${absent.shift.id}`,
  });
  await app.press('Override');
  await app.press('To time: 14:00');
  const wheel = app.screen.UNSAFE_getByProps({ display: 'spinner' });
  expect(wheel.props.timeZoneName).toBe('UTC');
  expect(wheel.props.value.toISOString()).toContain('T14:00');
  await app.after(() =>
    wheel.props.onValueChange({}, new Date('2000-01-01T13:30:00Z')),
  );
  await app.press('Done');
  await app.type('Reason', 'Signed the logbook');
  await app.press('Save override');

  expect((await absent.statement()).line).toMatchObject({
    paidMin: 450,
    overrideTo: '2027-01-15T05:30:00.000Z',
  });
});
