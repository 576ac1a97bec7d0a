import { agencyCalls } from '@guard/core/api/agency';
import type { Call } from '@guard/core/api/call';
import { dutyCalls } from '@guard/core/api/duty';
import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { holidayCalls } from '@guard/core/api/holidays';
import { liveCalls } from '@guard/core/api/live';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { wageAreaCalls } from '@guard/core/api/wageAreas';
import { REST_DAY_RULES } from '@guard/core/schemas/agency';
import { FLAG_OUTCOMES } from '@guard/core/schemas/flag';
import { HOUR, MINUTE, toIso } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agencyForTest } from '../testing/serverForTest';
import type { LooseInput, TestClient } from '../testing/testClient';
import { OUTSIDE, testPhone } from '../testing/testPhone';
import { manila } from '../testing/testServer';
import { expectSameFromScratch } from './testing/fromScratch';

/** The afternoon before a cut-off, so that work days run into the next period. */
const START = manila('2027-01-15 16:00');
const DATES = ['2027-01-14', '2027-01-15', '2027-01-16', '2027-01-17'];
const STEPS = 120;

async function randomAgency(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20 * STEPS });
  const below = (limit: number) => draws.pop()! % limit;
  const pick = <Item>(items: readonly Item[]) => items[below(items.length)];

  const { server, agency, admin, ...first } = await agencyForTest({
    now: START,
  });
  const guards = [first.guard, await agency.addGuard({ restDay: 5 })];
  const posts = [first.post, await agency.addPost()];
  const now = () => server.clock.now();
  const hoursAway = (from: number, to: number) =>
    now() + (from + below(to - from)) * HOUR;
  const any = async (call: Call, query = {}) =>
    pick<any>((await admin.send(call, { query })).json().items);
  const anyPeriod = () => any(periodCalls.list, { date: pick(DATES) });
  const anyLine = async () =>
    any(timesheetCalls.lines, { period: (await anyPeriod()).id });

  /** A refusal is as good a step as any. */
  async function attempt(
    call: Call,
    input: LooseInput,
    member: TestClient = admin,
  ) {
    expect((await member.send(call, input)).statusCode).toBeLessThan(500);
  }
  const edit = (call: Call, record: any, body: unknown, member?: TestClient) =>
    record &&
    attempt(
      call,
      { params: { id: record.id, lineId: record.id }, body },
      member,
    );

  function addShift() {
    const startAt = hoursAway(-12, 3);
    return attempt(shiftCalls.create, {
      body: {
        memberId: pick(guards).id,
        postId: pick(posts).id,
        startAt: toIso(startAt),
        endAt: toIso(startAt + (2 + below(8)) * HOUR),
      },
    });
  }

  async function upload() {
    const shift = await any(shiftCalls.list);
    if (shift) {
      const guard = guards.find(({ id }) => id === shift.memberId)!;
      const phone = testPhone(server, guard, shift);
      const startAt = Date.parse(shift.startAt);
      const from = startAt + below(180) * MINUTE;
      const event = (kind: 'clock_in' | 'clock_out', at: number) => {
        const fields = { at, queuedOffline: true, deviceId: pick(['a', 'b']) };
        const body = phone.event(kind, fields);
        return attempt(evidenceCalls.sendEvent, { body }, guard);
      };
      await event('clock_in', startAt + below(30) * MINUTE);
      await phone.send(
        phone.pings(from, from + below(300) * MINUTE, pick([{}, {}, OUTSIDE])),
      );
      if (below(3) === 0) {
        await event('clock_out', Math.min(now(), Date.parse(shift.endAt)));
      }
    }
  }

  async function editWageArea() {
    const area = await any(wageAreaCalls.list);
    const fields = {
      name: `Sample ${below(9)}`,
      postIds: posts.filter(() => below(3) > 0).map(({ id }) => id),
      rates: DATES.filter(() => below(2) > 0).map(effectiveFrom => ({
        effectiveFrom,
        dailyRate: 650 + below(150),
      })),
    };
    const one = Object.fromEntries([pick(Object.entries(fields))]);
    await (!area
      ? attempt(wageAreaCalls.create, { body: fields })
      : below(6) > 0
        ? edit(wageAreaCalls.update, area, one)
        : edit(wageAreaCalls.remove, area, undefined));
  }

  const steps = [
    editWageArea,
    editWageArea,
    () =>
      attempt(agencyCalls.update, {
        body: { restDayRule: pick(REST_DAY_RULES) },
      }),
    async () => {
      const line = await anyLine();
      const { cause } = pick<any>(line?.causes ?? []) ?? {};
      const answer = pick(['pay', 'leave']);
      await attempt(timesheetCalls.answerCause, {
        body: { cause, answer, lines: [line], reason: 'Sample' },
      });
    },
    async () => edit(periodCalls.lock, await anyPeriod(), {}),
    addShift,
    addShift,
    upload,
    upload,
    upload,
    () => server.advance(below(240) * MINUTE),
    async () =>
      edit(
        shiftCalls.update,
        await any(shiftCalls.list),
        pick([
          { memberId: pick(guards).id },
          { postId: pick(posts).id },
          { startAt: toIso(hoursAway(-12, 0)) },
          { endAt: toIso(hoursAway(-4, 6)) },
        ]),
      ),
    async () =>
      edit(shiftCalls.cancel, await any(shiftCalls.list), { reason: 'Sample' }),
    async () =>
      edit(dutyCalls.end, await any(shiftCalls.list, { status: 'active' }), {
        note: 'Sample',
      }),
    async () =>
      edit(flagCalls.update, await any(flagCalls.list), {
        note: 'Sample',
        ...pick([
          { state: 'open' },
          { state: 'resolved', outcome: pick(FLAG_OUTCOMES) },
        ]),
      }),
    async () =>
      edit(
        flagCalls.explain,
        await any(flagCalls.list),
        { explanation: `Sample ${below(9)}` },
        pick(guards),
      ),
    () =>
      edit(memberCalls.update, pick(guards), {
        effectiveFrom: pick(DATES),
        ...pick([
          { fullName: `Sample ${below(9)}` },
          { hourlyRate: 80 + below(9) },
          { restDay: 5 + below(2) },
        ]),
      }),
    () =>
      edit(
        postCalls.update,
        pick(posts),
        pick([{ client: `Sample ${below(9)}` }, { radiusM: 90 + below(500) }]),
      ),
    () =>
      attempt(agencyCalls.update, {
        body: pick([
          { timezone: pick(['Asia/Manila', 'Asia/Dubai']) },
          { breachGraceSec: below(600) },
          { lateToleranceMin: below(30) },
        ]),
      }),
    () =>
      attempt(holidayCalls.create, {
        body: {
          date: pick(DATES),
          name: `Sample ${below(9)}`,
          kind: pick(['regular', 'special']),
          postIds: pick([[], [pick(posts).id]]),
        },
      }),
    async () =>
      edit(timesheetCalls.override, await anyLine(), {
        overrideMin: pick([null, below(120)]),
        overrideReason: 'Sample',
        markReviewed: pick([true, false]),
      }),
    async () =>
      attempt(timesheetCalls.adjust, {
        body: {
          periodId: (await anyPeriod()).id,
          memberId: pick(guards).id,
          amount: '50',
          reason: 'Sample',
        },
      }),
  ];
  return { server, agency, guards, step: () => pick(steps)() };
}

/** What a phone plans its day by. Statuses are left out: it judges those itself. */
async function rosterOf(guard: TestClient) {
  const mine = await guard.call(dutyCalls.myShift);
  const shifts = [mine.shift ?? [], mine.upcoming].flat();
  return {
    version: mine.rosterVersion,
    settings: mine.agency,
    shifts: new Map(
      shifts.map(({ id, startAt, endAt, postId }) => [
        id,
        [startAt, endAt, mine.posts.find(post => post.id === postId)],
      ]),
    ),
  };
}

test.each([1, 2, 3, 4, 5, 6])(
  'after any edits and uploads, all that is derived equals what is worked out from scratch (seed %i)',
  async seed => {
    const { server, agency, guards, step } = await randomAgency(seed);
    const { commander } = agency;
    let roster = await rosterOf(guards[0]);
    let map = await commander.call(liveCalls.get);

    for (let count = 1; count <= STEPS; count++) {
      await step();

      const fresh = await rosterOf(guards[0]);
      if (fresh.version === roster.version) {
        expect(fresh.settings).toEqual(roster.settings);
        for (const [id, shift] of fresh.shifts) {
          expect(shift).toEqual(roster.shifts.get(id) ?? shift);
        }
      }
      roster = fresh;

      const news = await commander.call(liveCalls.get, {
        query: { since: map.cursor },
      });
      const whole = await commander.call(liveCalls.get);
      if (!news.full) {
        const byShift = (all: typeof map.guards) =>
          new Map(all.map(guard => [guard.shiftId, guard]));
        const shown = byShift([...map.guards, ...news.guards]);
        news.removedShiftIds.forEach(id => shown.delete(id));
        expect(shown).toEqual(byShift(whole.guards));
        expect(map.posts).toEqual(whole.posts);
      }
      map = whole;

      if (count % 3 === 0) {
        await expectSameFromScratch(server, agency);
      }
    }
  },
);
