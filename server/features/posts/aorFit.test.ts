import { postCalls } from '@guard/core/api/posts';
import { distanceM, offsetBy } from '@guard/core/geofence/distance';
import { DAY, MINUTE } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agencyForTest } from '../../testing/serverForTest';
import { at, dutyForTest, watchShift } from '../../testing/shiftForTest';
import { POST_CENTER } from '../../testing/testAgency';
import { WEAK } from '../../testing/testPhone';

const circle = (radiusM: number) =>
  ({ shape: 'circle', center: POST_CENTER, radiusM }) as const;
const east = (metres: number) => ({
  ...offsetBy(POST_CENTER, metres, 0),
  accuracyM: 40,
});

/** At a 100 m post: three doubtful breaches, a clear one, and a while near the edge. */
async function driftingDuty() {
  const world = await dutyForTest();
  const { commander, phone, post } = world;
  let minute = at('06:00');
  for (const metres of [110, 0, 110, 0, 130, 0, 400, 0, 90, 0]) {
    await phone.stay(minute + MINUTE, (minute += 5 * MINUTE), east(metres));
  }
  const params = { id: post.id };
  return {
    ...world,
    params,
    tried: (radiusM: number) =>
      commander.call(postCalls.tryAor, { params, body: circle(radiusM) }),
    doubted: async () => (await commander.call(postCalls.doubted)).items,
    positions: async () =>
      (await commander.call(postCalls.recentPings, { params })).positions,
  };
}

test('a trial says which breaches a shape would have spared or added, and changes nothing', async () => {
  const { tried, flagLines } = await driftingDuty();
  const before = await flagLines();
  for (const [radiusM, doubtful, clear, added] of [
    [100, 0, 0, 0],
    [120, 2, 0, 0],
    [140, 3, 0, 0],
    [500, 3, 1, 0],
    [80, 0, 0, 1],
  ]) {
    expect(await tried(radiusM), `${radiusM} m`).toEqual({
      doubtful: { total: 3, spared: doubtful },
      clear: { total: 1, spared: clear },
      added,
    });
  }
  expect(await flagLines()).toEqual(before);
});

test('a trial agrees with a post that really had that shape', async () => {
  const world = await agencyForTest({ now: at('08:00') });
  const { agency, commander } = world;
  async function work(radiusM: number, walk: number[]) {
    const post = await agency.addPost({ radiusM });
    const guard = await agency.addGuard();
    const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
    const { phone, flags } = watchShift(world, guard, shift);
    await phone.clockIn({ at: at('06:00') });
    await phone.send(
      walk.map((metres, step) =>
        phone.ping(at('06:01') + step * MINUTE, east(metres)),
      ),
    );
    const minutes = (await flags())
      .filter(flag => flag.kind === 'aor_breach')
      .map(({ openedAt, closedAt }) => [openedAt, closedAt ?? 'later']);
    return { post, minutes };
  }
  const apartFrom = (these: string[][], those: string[][]) =>
    these.filter(([from, to]) =>
      those.every(([start, end]) => end <= from || to <= start),
    ).length;

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(0, 75, 115, 135, 300), {
        minLength: 60,
        maxLength: 60,
      }),
      fc.constantFrom(50, 120, 150),
      async (walk, radiusM) => {
        const real = await work(100, walk);
        const other = await work(radiusM, walk);
        const { doubtful, clear, added } = await commander.call(
          postCalls.tryAor,
          {
            params: { id: real.post.id },
            body: circle(radiusM),
          },
        );
        expect(doubtful.spared + clear.spared).toBe(
          apartFrom(real.minutes, other.minutes),
        );
        expect(added).toBe(apartFrom(other.minutes, real.minutes));
      },
    ),
    { seed: 14, numRuns: 12 },
  );
});

test('a post is pointed out until its AOR is redrawn, and to its own agency alone', async () => {
  const { server, commander, post, params, doubted, tried } =
    await driftingDuty();
  expect(await doubted()).toEqual([{ postId: post.id, doubtfulBreaches: 3 }]);
  const other = await server.createAgency();
  expect((await other.commander.call(postCalls.doubted)).items).toEqual([]);

  await commander.call(postCalls.update, { params, body: circle(140) });
  expect(await doubted()).toEqual([]);
  expect((await tried(140)).doubtful).toEqual({ total: 3, spared: 3 });
});

test('what is more than two weeks old is left out', async () => {
  const { server, doubted, tried, positions } = await driftingDuty();
  await server.advanceTo(at('06:08') + 14 * DAY);
  expect((await tried(140)).doubtful).toEqual({ total: 2, spared: 2 });
  expect(await doubted()).toEqual([]);
  await server.advance(DAY);
  expect(await positions()).toEqual([]);
});

test('pings are thinned, with every stray kept and none that is weak or mocked', async () => {
  const { server, phone, positions } = await driftingDuty();
  server.clock.set(at('08:00'));
  await phone.send([
    phone.ping(at('06:51'), WEAK),
    phone.ping(at('06:52'), { ...east(900), mocked: true }),
  ]);
  await phone.send(
    Array.from({ length: 2000 }, (_, step) =>
      phone.ping(
        at('07:00') + step * 1000,
        offsetBy(
          POST_CENTER,
          (step % 45) * 3 - 66,
          Math.floor(step / 45) * 3 - 66,
        ),
      ),
    ),
  );
  const distances = (await positions()).map(position =>
    Math.round(distanceM(position, POST_CENTER)),
  );
  expect(distances.length).toBeGreaterThan(500);
  expect(distances.length).toBeLessThanOrEqual(1500);
  expect(distances.filter(metres => metres > 100).sort()).toEqual([
    110, 130, 400,
  ]);
});
