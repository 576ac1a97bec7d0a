import { dutyCalls } from '@guard/core/api/duty';
import { MINUTE } from '@guard/core/time/units';
import { fakePhone } from '../testing/native/fakePhone';
import { unknownIn } from '../testing/unknownIn';
import { at, guardAtPost, trayTitles } from './duty/testing/guardAtPost';

test.each(['payPeriod', 'cutOff', 'role'])(
  'an unknown %s leaves the member signed in after a restart',
  async field => {
    const duty = await guardAtPost({
      phone: { rewriteReply: unknownIn(field) },
    });
    await require('./account/account').syncSession();

    await duty.set({ radio: 'airplane' });
    await duty.restart();

    const { member, agency } = duty.app.session.get()!;
    expect({ ...member, ...agency }).toMatchObject({ [field]: 'brand_new' });
  },
);

test('an unknown cause closes a shift as a commander does, and the roster carries on', async () => {
  const duty = await guardAtPost({
    phone: { rewriteReply: unknownIn('closedBy', 'status', 'type') },
  });
  await duty.clock('clock_in');
  await duty.pass(2 * MINUTE);
  await duty.agency.commander.call(dutyCalls.end, {
    params: { id: duty.shift.id },
    body: { note: 'Relieved.' },
  });
  const { guard, post } = duty;
  const next = await duty.agency.addShift({
    guard,
    post,
    startAt: at('06:00', 19),
  });

  await duty.pass(2 * MINUTE);

  expect(trayTitles()).toEqual(['Your duty has ended']);
  expect(fakePhone.watching).toBe(false);
  await duty.set({ radio: 'airplane' });
  await duty.restart();
  expect(duty.app.dutyStore.get().shifts).toMatchObject([
    { closedBy: 'brand_new', closedAt: at('06:02') },
    { id: next.id },
  ]);
  expect(duty.home().kind).toBe('done');
});

test('receipts with unknown values still empty the queue', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  await duty.clock('clock_in');
  await duty.pass(2 * MINUTE);

  await duty.set({
    radio: 'online',
    rewriteReply: unknownIn('kind', 'status'),
  });

  expect(await duty.stored.pings()).toHaveLength(2);
  expect(duty.app.outboxStore.get()).toMatchObject({
    pingCount: 0,
    events: [],
    rejected: [],
  });
  expect(duty.home().kind).toBe('on_duty');
});

test('a timesheet with unknown values opens offline, and its shifts are fetched only once', async () => {
  const rewriteReply = unknownIn(
    'kind',
    'state',
    'status',
    'marks',
    'reviewReasons',
  );
  const duty = await guardAtPost({ phone: { rewriteReply } });
  duty.sleep(at('16:00') - duty.now());
  await duty.server.app.runDue();
  async function openTimesheet() {
    const timesheet = await require('./timesheets/records').fetchGuardTimesheet(
      duty.guard.id,
    );
    require('./timesheets/offlineCopies').keepTimesheet(
      duty.guard.id,
      timesheet,
    );
    await duty.waitForIdle();
  }

  await openTimesheet();
  await openTimesheet();
  await duty.set({ radio: 'airplane' });
  await duty.restart();

  const copies = require('./timesheets/offlineCopies');
  expect(copies.readTimesheetCopy(duty.guard.id).data).toMatchObject({
    period: { state: 'brand_new' },
    lines: [{ marks: ['brand_new'], reviewReasons: ['missed', 'brand_new'] }],
  });
  expect(copies.readShiftCopy(duty.shift.id).data.flags).toMatchObject([
    { kind: 'brand_new' },
  ]);
  expect(
    fakePhone.requests.filter(({ path }) => path.includes(duty.shift.id)),
  ).toHaveLength(1);
});
