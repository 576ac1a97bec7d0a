import { once } from 'node:events';
import { request } from 'node:http';
import { promisify } from 'node:util';
import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { expect, test, vi } from 'vitest';
import { shiftForTest } from '../../testing/shiftForTest';
import type { TestMember } from '../../testing/testAgency';
import { DEFAULT_BODY_LIMIT, PHOTO_BODY_LIMIT } from './route';

const patiently = { timeout: 30_000 };

async function uploadsForTest() {
  const world = await shiftForTest();
  const url = await world.server.listen();
  const listener = world.server.app.http.server;

  /** Starts uploads on connections of their own, and finishes none. */
  function start(count: number, path: string, headers: object) {
    const statuses: number[] = [];
    const uploads = Array.from({ length: count }, () => {
      const upload = request(url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
      });
      upload.on('response', reply => statuses.push(reply.statusCode));
      upload.on('error', () => {}).flushHeaders();
      return upload;
    });
    return {
      uploads,
      statuses,
      untilRefused: (refused: number) =>
        expect
          .poll(() => statuses, patiently)
          .toEqual(Array(refused).fill(429)),
      async hangUp() {
        uploads.forEach(upload => upload.destroy());
        const connections = promisify(listener.getConnections.bind(listener));
        await expect.poll(() => connections(), patiently).toBe(0);
      },
    };
  }
  const startSelfies = (
    count: number,
    guard: TestMember,
    length: object = { 'content-length': PHOTO_BODY_LIMIT },
  ) =>
    start(count, evidenceCalls.sendEvent.path, {
      authorization: `Bearer ${guard.accessToken()}`,
      ...length,
    });
  const largeClockIn = JSON.stringify(world.phone.event('clock_in')).padEnd(
    PHOTO_BODY_LIMIT,
  );

  /** Of nine at once one is refused, and the other eight are then stored. */
  async function expectRoomForEight() {
    const { uploads, statuses, untilRefused } = startSelfies(9, world.guard);
    await untilRefused(1);
    uploads.forEach(upload => upload.end(largeClockIn));
    await expect
      .poll(() => statuses, patiently)
      .toEqual([429, ...Array(8).fill(201)]);
  }
  return {
    ...world,
    listener,
    start,
    startSelfies,
    largeClockIn,
    expectRoomForEight,
  };
}

test("a member's unfinished uploads are bounded, and cost the others nothing", async () => {
  const { agency, startSelfies, expectRoomForEight } = await uploadsForTest();
  const greedy = await agency.addGuard();
  await startSelfies(60, greedy).untilRefused(52);
  await greedy.call(evidenceCalls.sendPings, { body: { pings: [] } });
  await expectRoomForEight();
  await expectRoomForEight();
});

test('several members together cannot shut out a clock-in, nor all of them a ping', async () => {
  const { agency, guard, phone, startSelfies, largeClockIn } =
    await uploadsForTest();
  const refusals: number[][] = [];
  async function hold(members: number, each: number, refusedInAll: number) {
    for (let member = 0; member < members; member++) {
      refusals.push(startSelfies(each, await agency.addGuard()).statuses);
    }
    await expect
      .poll(() => refusals.flat(), patiently)
      .toEqual(Array(refusedInAll).fill(429));
  }
  await hold(3, 9, 3);
  await hold(5, 9, 3 + 5 * 8);
  const [upload] = startSelfies(1, guard).uploads;
  expect((await once(upload.end(largeClockIn), 'response'))[0].statusCode).toBe(
    201,
  );

  // 29 of the 50 places are taken.
  await hold(23, 1, 43 + 2);
  expect((await phone.send([])).rejected).toEqual([]);
});

test('a body that declares no length is counted as it comes', async () => {
  const { guard, startSelfies, largeClockIn, expectRoomForEight } =
    await uploadsForTest();
  const { uploads, statuses, hangUp } = startSelfies(12, guard, {});
  // The refusal closes the connection, which the sender may notice first.
  uploads.forEach(upload => upload.write(largeClockIn));
  await expect
    .poll(
      () => uploads.filter(upload => upload.res || upload.destroyed).length,
      patiently,
    )
    .toBeGreaterThanOrEqual(4);
  expect(statuses.filter(status => status !== 429)).toEqual([]);
  await hangUp();

  const [whole] = startSelfies(1, guard, {}).uploads;
  expect((await once(whole.end(largeClockIn), 'response'))[0].statusCode).toBe(
    201,
  );
  await expectRoomForEight();
});

test('room comes back when a sender hangs up, however early', async () => {
  const { guard, listener, startSelfies, expectRoomForEight } =
    await uploadsForTest();
  const midway = startSelfies(9, guard);
  await midway.untilRefused(1);
  await midway.hangUp();

  listener.once('request', incoming => incoming.destroy());
  const [early] = startSelfies(1, guard).uploads;
  await once(early, 'error');
  await expectRoomForEight();
});

test.each([authCalls.signIn.path, '/no-such-call'])(
  "a stranger's unfinished bodies to %s are bounded, and hold up no sign-in",
  async path => {
    const { server, guard, start } = await uploadsForTest();
    await start(20, path, {
      'content-length': DEFAULT_BODY_LIMIT,
    }).untilRefused(4);
    const body = { email: guard.member.email, password: 'a long password' };
    await server.setPassword(guard.id, body.password);
    await server.client().call(authCalls.signIn, { body });
  },
);

test('room comes back when the sender of a call with no reply hangs up while it runs', async () => {
  const { server, start } = await uploadsForTest();
  const payload = '{"refreshToken":"unknown"}'.padEnd(DEFAULT_BODY_LIMIT);
  let finish = () => {};
  const busy = new Promise(resolve => (finish = resolve));
  void server.database.write(() => busy);
  const flush = vi.spyOn(server.database, 'flush');
  const { uploads, hangUp } = start(16, authCalls.signOut.path, {
    'content-length': payload.length,
  });
  uploads.forEach(upload => upload.end(payload));
  await expect.poll(() => flush.mock.calls.length, patiently).toBe(16);
  await hangUp();
  finish();
  await server.database.flush();

  const reply = await server
    .client()
    .send(authCalls.signOut, { body: {} }, { payload });
  expect(reply.statusCode).toBeLessThan(300);
});
