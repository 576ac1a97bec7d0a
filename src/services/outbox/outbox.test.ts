import { HOUR, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import {
  at,
  guardAtPost,
  place,
  requestsTo,
  trayTitles,
  type GuardAtPost,
} from '../duty/testing/guardAtPost';

const unsent = ({ app }: GuardAtPost) =>
  app.outboxStore.get().pingCount + app.outboxStore.get().events.length;

const pingAt = (duty: GuardAtPost, instant: number, lat = place(0).lat) => ({
  kind: 'ping' as const,
  id: crypto.randomUUID(),
  shiftId: duty.shift.id,
  at: instant,
  lat,
  lng: place(0).lng,
  accuracyM: 8,
  mocked: false,
  clockUnverified: false,
  batteryPct: null,
});

/** On duty, with three pings that the server has not had. */
async function withBacklog() {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane' });
  await duty.pass(3 * MINUTE);
  await duty.set({ position: null });
  return duty;
}

test('an event sent at once is not marked as queued, and has 120 s to upload', async () => {
  const duty = await guardAtPost();

  expect(await duty.clock('clock_in')).toEqual({ outcome: 'confirmed' });

  expect(await duty.stored.events()).toMatchObject([
    {
      kind: 'clock_in',
      queuedOffline: false,
      insideAor: true,
      deviceId: 'test-phone',
    },
  ]);
  expect(requestsTo('/attendance-events')).toMatchObject([
    { timeout: 120_000 },
  ]);
});

test('a whole shift worked offline and uploaded when already missed is paid in full', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  expect(await duty.clock('clock_in')).toEqual({ outcome: 'queued' });
  await duty.passTo(at('14:00:02'), 10 * MINUTE);
  await duty.clock('clock_out');
  await duty.passTo(at('16:00'), HOUR);
  expect((await duty.stored.shift()).status).toBe('missed');
  expect(duty.home().kind).toBe('done');
  expect(trayTitles()).toContain('Your attendance has not been sent');

  await duty.set({ radio: 'online' });

  expect(await duty.stored.events()).toMatchObject([
    { at: toIso(at('06:00')), queuedOffline: true },
    { at: toIso(at('14:00:02')), queuedOffline: true },
  ]);
  expect((await duty.stored.shift()).status).toBe('completed');
  expect(await duty.stored.verifiedMin()).toBe(480);
  // Raised while nothing was heard. The upload raised none of its own.
  expect(await duty.stored.flags()).toMatchObject([
    { kind: 'missed_clock_in', withdrawn: true },
  ]);
  expect(requestsTo('/pings')).toHaveLength(5);
  expect(trayTitles()).toEqual([]);
});

test('the first of 100 queued pings is refused, and the rest and the clock-out are stored', async () => {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane' });
  duty.app.enqueue(pingAt(duty, at('05:00')));
  await duty.pass(99 * MINUTE, 9 * MINUTE);
  await duty.pass(10 * SECOND);
  await duty.clock('clock_out');

  await duty.set({ radio: 'online' });

  expect(await duty.stored.pings()).toHaveLength(99);
  expect((await duty.stored.shift()).closedBy).toBe('clock_out');
  await duty.restart();
  const { rejected } = duty.app.outboxStore.get();
  expect(rejected).toMatchObject([
    {
      kind: 'ping',
      count: 1,
      message: expect.stringContaining('before the shift'),
    },
  ]);
  duty.app.dismissRejected(rejected[0]!.id);
  expect(duty.app.outboxStore.get().rejected).toEqual([]);
});

test.each(['dead_wifi', 'portal'] as const)(
  'a link that passes nothing to the server keeps the queue, which then drains by itself: %s',
  async radio => {
    const duty = await withBacklog();
    await duty.set({ radio });
    await duty.pass(MINUTE);
    expect(unsent(duty)).toBe(3);

    fakePhone.radio = 'online';
    await duty.pass(80 * SECOND);

    expect(unsent(duty)).toBe(0);
    expect(await duty.stored.pings()).toHaveLength(3);
  },
);

test('a batch whose reply is lost is sent again, and changes nothing', async () => {
  const duty = await withBacklog();
  await duty.set({ radio: 'replies_lost' });
  const committed = await duty.stored.pings();
  expect([committed.length, unsent(duty)]).toEqual([3, 3]);

  await duty.set({ radio: 'online' });
  await duty.pass(MINUTE);

  expect(await duty.stored.pings()).toEqual(committed);
  expect(duty.app.outboxStore.get()).toMatchObject({
    pingCount: 0,
    rejected: [],
  });
});

test.each([
  [408, { message: 'Too slow.', code: 'timeout' }],
  [429, { message: 'Slow down.', code: 'rate_limited' }],
  [500, { message: 'Something failed.', code: 'internal' }],
  [200, { accepted: 2, rejected: [], rosterVersion: 1 }],
])(
  'a %i that confirms nothing keeps the items, and backs off',
  async (status, body) => {
    const duty = await withBacklog();
    const intercept = ({ path }: { path: string }) =>
      path === '/pings' ? { status, body } : undefined;

    await duty.set({ radio: 'online', intercept });
    await duty.pass(5 * MINUTE);

    expect(duty.app.outboxStore.get()).toMatchObject({
      pingCount: 3,
      rejected: [],
    });
    expect(requestsTo('/pings').length).toBeGreaterThan(3);
    expect(requestsTo('/pings').length).toBeLessThan(13);
  },
);

test('a 401 that ends the session keeps the items, and tells the guard that tracking stopped', async () => {
  const duty = await withBacklog();
  const body = { message: 'Sign in again.', code: 'unauthorized' };
  await duty.set({ radio: 'online', intercept: () => ({ status: 401, body }) });
  expect(duty.app.session.get()).toBeNull();
  expect(trayTitles()).toEqual(['Tracking has stopped']);

  await duty.set({ intercept: null });
  await duty.app.beginSession(duty.guard.session);
  await duty.waitForIdle();

  expect(await duty.stored.pings()).toHaveLength(3);
});

test('a request refused whole costs only the ping that sank it', async () => {
  const duty = await withBacklog();
  duty.app.enqueue(
    pingAt(duty, at('06:02:30'), 13),
    pingAt(duty, at('06:02:40')),
  );

  await duty.set({
    radio: 'online',
    intercept: ({ body }) =>
      body?.pings?.some((ping: any) => ping.lat === 13)
        ? { status: 413, body: { message: 'Too large.', code: 'too_large' } }
        : undefined,
  });

  expect(await duty.stored.pings()).toHaveLength(4);
  expect(duty.app.outboxStore.get().rejected).toMatchObject([
    { at: at('06:02:30'), message: 'Too large.' },
  ]);
});

test("a guard's items outlast their sign-out, and never go out as the next guard", async () => {
  const duty = await guardAtPost();
  const colleague = await duty.agency.addGuard();
  await duty.set({ radio: 'airplane' });
  await duty.clock('clock_in');
  await duty.pass(2 * MINUTE);

  await duty.app.endSession('signed_out');
  await duty.set({ position: null });
  await duty.app.beginSession(colleague.session);
  await duty.set({ radio: 'online' });
  await duty.pass(2 * MINUTE);
  expect([unsent(duty), duty.home().kind]).toEqual([0, 'no_shift']);
  expect([
    ...requestsTo('/pings'),
    ...requestsTo('/attendance-events'),
  ]).toEqual([]);

  await duty.restart();
  await duty.app.beginSession(duty.guard.session);
  await duty.waitForIdle();
  expect(await duty.stored.events()).toHaveLength(1);
  expect(await duty.stored.pings()).toHaveLength(2);
  expect(duty.home().kind).toBe('on_duty');
});

test('on a full disk the guard is warned, and still clocked in and tracked', async () => {
  const duty = await guardAtPost();
  await duty.set({ diskFull: true, radio: 'airplane' });
  await duty.clock('clock_in');
  await duty.pass(2 * MINUTE);
  expect(duty.app.outboxStore.get().storageFull).toBe(true);
  expect(trayTitles()).toEqual(['Phone storage is full']);

  await duty.set({ diskFull: false });
  await duty.pass(MINUTE);
  await duty.restart();
  await duty.set({ radio: 'online' });

  expect(await duty.stored.events()).toHaveLength(1);
  expect(await duty.stored.pings()).toHaveLength(3);
  expect(trayTitles()).toEqual([]);
});

test('a damaged item or index never blocks the rest', async () => {
  const duty = await withBacklog();
  const file = fakePhone.files.get('outbox')!;
  file.set(`item/${duty.guard.id}/2`, '{"version":1,"val');
  file.delete(`index/${duty.guard.id}`);

  await duty.restart();
  await duty.set({ radio: 'online' });

  expect(await duty.stored.pings()).toHaveLength(2);
  expect(duty.app.outboxStore.get()).toMatchObject({
    pingCount: 0,
    rejected: [{ message: expect.stringContaining('damaged') }],
  });
});

test("a newer release's items are kept whole, and sent once a release can read them", async () => {
  const duty = await withBacklog();
  const file = fakePhone.files.get('outbox')!;
  const keys = (prefix: string) =>
    [...file.keys()].filter(key => key.startsWith(prefix));
  const setVersion = (key: string, version: number) =>
    file.set(key, JSON.stringify({ ...JSON.parse(file.get(key)!), version }));
  keys('item/')
    .slice(0, 2)
    .forEach(key => setVersion(key, 99));
  const earlierDamage = `damaged/${duty.guard.id}/1`;
  file.set(earlierDamage, '{}');

  await duty.restart();
  await duty.set({ radio: 'online' });
  expect(await duty.stored.pings()).toHaveLength(1);
  expect(duty.app.outboxStore.get().rejected).toMatchObject([{ count: 2 }]);
  expect(file.get(earlierDamage)).toBe('{}');

  keys('damaged/').forEach(key => setVersion(key, 1));
  await duty.restart();
  expect(await duty.stored.pings()).toHaveLength(3);
  await duty.set({ radio: 'airplane' });
  await duty.restart();
  expect(unsent(duty)).toBe(0);
});

test('a queue stored in version 1 is read and sent', async () => {
  const duty = await guardAtPost({
    now: at('06:05'),
    phone: { position: null },
  });
  duty.killApp();
  const report = `"shiftId":"${duty.shift.id}","lat":14.5547,"lng":121.0244,"accuracyM":8,"mocked":false,"clockUnverified":false`;
  const items = [
    `"kind":"clock_in","at":${at('06:00')},"deviceId":"old","selfieBase64":"${duty.sampleSelfie()}"`,
    `"kind":"ping","at":${at('06:01')},"batteryPct":50`,
  ];
  items.forEach((item, index) =>
    fakePhone.files
      .get('outbox')!
      .set(
        `item/${duty.guard.id}/${index}`,
        `{"version":1,"value":{"id":"${crypto.randomUUID()}",${report},${item}}}`,
      ),
  );

  await duty.reopen();

  expect(await duty.stored.events()).toMatchObject([{ deviceId: 'old' }]);
  expect(await duty.stored.pings()).toMatchObject([{ batteryPct: 50 }]);
});

test('queuing and start-up cost the same with a day of pings waiting as with one', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  async function costs() {
    let writes = 0;
    fakePhone.set({ beforeWrite: () => void writes++ });
    fakePhone.storageReads = 0;
    duty.app.enqueue(pingAt(duty, at('06:00')));
    const toQueue = { writes, reads: fakePhone.storageReads };
    fakePhone.storageReads = 0;
    await duty.restart();
    return { toQueue, readsToStart: fakePhone.storageReads };
  }
  const fill = async (count: number) => {
    duty.app.enqueue(
      ...Array.from({ length: count }, () => pingAt(duty, at('06:00'))),
    );
    await duty.waitForIdle();
  };

  await fill(1);
  const few = await costs();
  await fill(1440);
  const many = await costs();

  expect(many.toQueue).toEqual(few.toQueue);
  // The first upload reads one batch.
  expect(many.readsToStart).toBeLessThanOrEqual(few.readsToStart + 100);
});

test('the guard is warned before a clock-in expires, and days later the pings, though the app is closed', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  await duty.clock('clock_in');
  await duty.pass(2 * MINUTE, MINUTE);
  duty.killApp();
  const deadlinesAfter = (milliseconds: number) => {
    duty.sleep(milliseconds);
    return fakePhone
      .tray()
      .flatMap(({ body }) => body?.match(/before (.*), or/)?.[1] ?? []);
  };

  expect(deadlinesAfter(17 * HOUR)).toEqual([]);
  expect(deadlinesAfter(HOUR)).toEqual(['06:00']);
  expect(deadlinesAfter(125 * HOUR)).toEqual(['06:00']);
  expect(deadlinesAfter(HOUR)).toEqual(['06:00', 'Mon, Jan 25, 06:00']);
});

test('pings alone raise no alarm after a day, and still count', async () => {
  const duty = await withBacklog();
  duty.killApp();
  duty.sleep(48 * HOUR);
  expect(trayTitles()).not.toContain('Your attendance has not been sent');

  fakePhone.set({ radio: 'online' });
  await duty.reopen();

  expect(await duty.stored.pings()).toHaveLength(3);
});
