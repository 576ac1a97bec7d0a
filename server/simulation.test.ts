// A few days of a small agency, against the five promises of docs/attendance-rules.md.
// `SEEDS=1-5000 npx vitest run --project server simulation` runs more of them.
import { randomUUID } from 'node:crypto';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { offsetBy } from '@guard/core/geofence/distance';
import { totalMs } from '@guard/core/time/spans';
import { DAY, HOUR, SECOND } from '@guard/core/time/units';
import { afterAll, expect, test } from 'vitest';
import { expectSameFromScratch } from './derived/testing/fromScratch';
import { placedShifts } from './records/nearbyShifts';
import { type Dice, diceFor } from './testing/simulation/dice';
import {
  type SimulatedGuard,
  simulateGuard,
  STEP,
} from './testing/simulation/guard';
import {
  expectGrantsKept,
  expectNoBlame,
  expectNothingPaidTwice,
  expectRecordedTimeShown,
  loadLines,
} from './testing/simulation/promises';
import { requestsOf } from './testing/simulation/staff';
import { storyOf } from './testing/simulation/story';
import { POST_CENTER } from './testing/testAgency';
import { startTestServer, type TestServer } from './testing/testServer';

const [FIRST, LAST = FIRST] = (process.env.SEEDS ?? '1-12')
  .split('-')
  .map(Number);
/** Seeds share a server, each with its own agency in a month of its own. */
const MONTHS = 24;

let server: TestServer;
afterAll(() => server.close());

async function openAgency(seed: number, dice: Dice) {
  const start = Date.UTC(2028, seed % MONTHS, 14, 16);
  if (!server || server.clock.now() > start) {
    await server?.close();
    server = await startTestServer({ now: start });
  }
  await server.advanceTo(start);
  const agency = await server.createAgency({ pingIntervalSec: STEP / SECOND });
  const posts = [
    await agency.addPost(),
    await agency.addPost({ center: offsetBy(POST_CENTER, 3000, 0) }),
  ];
  const guards: SimulatedGuard[] = [];
  while (guards.length < 3) {
    const guard = await agency.addGuard();
    guards.push(simulateGuard(server, guard, dice));
    for (
      let startAt = start + (1 + dice.below(10)) * HOUR;
      startAt < start + 40 * HOUR;
    ) {
      const endAt = startAt + dice.pick([4, 8, 12]) * HOUR;
      await agency.addShift({ guard, post: dice.pick(posts), startAt, endAt });
      startAt = endAt + dice.pick([0, 2, 8, 12]) * HOUR;
    }
  }
  const [period] = (await agency.hr.call(periodCalls.list)).items;
  return {
    start,
    agency,
    guards,
    period,
    nextRequest: requestsOf(
      agency,
      guards.map(guard => guard.member),
      posts,
      period,
      dice,
    ),
  };
}

test.each(
  Array.from({ length: LAST - FIRST + 1 }, (_, index) => FIRST + index),
)('the five promises hold (seed %i)', async seed => {
  const dice = diceFor(seed);
  const { start, agency, guards, period, nextRequest } = await openAgency(
    seed,
    dice,
  );
  const { read } = server.database;
  const lines = () => loadLines(server, agency.id);
  const auditTrail = () =>
    read
      .selectFrom('auditEntries')
      .select('key')
      .where('agencyId', '=', agency.id)
      .orderBy('key')
      .execute();
  const lockedLines = async () =>
    (
      await agency.hr.send(timesheetCalls.lines, {
        query: { period: period.id },
      })
    ).body;
  const grants = new Map();
  let locked: string | undefined;
  let earlierLines = await lines();

  async function pass(duration: number) {
    const until = server.clock.now() + duration;
    for (let at = server.clock.now() + STEP; at <= until; at += STEP) {
      guards.forEach(guard => guard.liveThrough(at));
    }
    server.clock.set(until);
    for (const guard of guards) {
      await guard.upload();
    }
    await server.advanceTo(until);
  }

  /** Several staff act at once, and some of them lose the reply and try again. */
  async function act() {
    const shifts = await placedShifts(read)
      .where('agencyId', '=', agency.id)
      .orderBy('key')
      .execute();
    const view = { now: server.clock.now(), shifts, lines: await lines() };
    const requests = [1, 2, 3]
      .flatMap(() => nextRequest(view) ?? [])
      .map(({ by, call, input }) => {
        const headers = { 'Idempotency-Key': randomUUID() };
        return { call, send: () => by.send(call, input, { headers }) };
      });
    const replies = await Promise.all(requests.map(request => request.send()));
    const [trail, decided] = [await auditTrail(), await lines()];
    for (const [index, { call, send }] of requests.entries()) {
      const { statusCode, body } = replies[index];
      expect(statusCode, body).toBeLessThan(500);
      if (statusCode < 300 && dice.oneIn(2)) {
        expect((await send()).body, 'the answer to a repeat').toBe(body);
      }
      if (statusCode < 300 && call.path.startsWith('/timesheets')) {
        decided
          .filter(line => body.includes(line.id))
          .forEach(line => grants.set(line.id, line));
      }
      if (statusCode < 300 && call === periodCalls.lock) {
        locked ??= await lockedLines();
      }
    }
    expect(await auditTrail(), 'done by a repeat').toEqual(trail);
    expectNothingPaidTwice(decided);
    return decided;
  }

  /** HR overrides from a screen that has been open for hours. */
  async function expectStaleRefused(present: typeof earlierLines) {
    const figures = ({ paid, claimedMin, content }: (typeof present)[number]) =>
      [totalMs(paid), claimedMin, content.time.verifiedMin].join();
    const seen = earlierLines.find(before =>
      present.some(
        line => line.id === before.id && figures(line) !== figures(before),
      ),
    );
    if (seen) {
      const { code } = await agency.hr.refused(timesheetCalls.override, {
        params: { lineId: seen.id },
        body: {
          overrideMin: 1,
          overrideReason: 'Sample',
          revision: seen.revision,
        },
      });
      expect(['changed', 'period_locked']).toContain(code);
    }
    earlierLines = present;
  }

  const hear = async () => {
    for (const guard of guards) {
      await guard.hear();
    }
  };
  while (server.clock.now() < start + 2 * DAY) {
    await hear();
    guards
      .filter(() => dice.oneIn(3))
      .forEach(guard => guard.setOnline(dice.oneIn(2)));
    await pass((1 + dice.below(96)) * STEP);
    await expectStaleRefused(await act());
    if (dice.oneIn(15)) {
      const jump = dice.pick([10 * HOUR, 30 * DAY]);
      await server.advance(jump);
      await server.advance(-jump);
    }
  }
  await hear();
  guards.forEach(guard => guard.setOnline(true));
  await pass(20 * HOUR);

  const last = await lines();
  expectNothingPaidTwice(last);
  expectGrantsKept(last, grants);
  for (const guard of guards) {
    try {
      expectRecordedTimeShown(last, guard);
      await expectNoBlame(last, guard);
    } catch (error) {
      throw new Error(
        `${error}\n${JSON.stringify(error.actual)}\n${await storyOf(server, guard, start)}`,
      );
    }
  }
  if (locked) {
    expect(await lockedLines(), 'a locked period').toBe(locked);
  }
  await expectSameFromScratch(server, agency);
});
