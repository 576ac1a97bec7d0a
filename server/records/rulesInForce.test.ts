import { evidenceCalls } from '@guard/core/api/evidence';
import { postCalls } from '@guard/core/api/posts';
import { expect, test, vi } from 'vitest';
import { touchSetup } from '../derived/counters/versions';
import { createPingIntake } from '../features/evidence/pingIntake';
import { DatabaseOutage } from '../platform/db/outage';
import { serverForTest } from '../testing/serverForTest';
import { createSharedStorage } from '../testing/sharedStorage';
import { at, dutyForTest } from '../testing/shiftForTest';
import { signInAs } from '../testing/testAgency';
import { OUTSIDE } from '../testing/testPhone';

type World = Awaited<ReturnType<typeof dutyForTest>>;

const verdictsIn = async ({ guard, params }: World) =>
  (await guard.call(evidenceCalls.trail, { params })).points
    .filter(point => point.source === 'ping')
    .map(point => point.verdict);

test('an AOR redrawn on one server holds from the next ping on another', async () => {
  const storage = await createSharedStorage();
  const world = await dutyForTest(await storage.serverOptions());
  const { server, admin, post, phone } = world;
  const other = await serverForTest({
    ...(await storage.serverOptions()),
    clock: server.clock,
  });
  await phone.stay(at('06:01'), at('06:01'), OUTSIDE);

  server.clock.set(at('06:01:30'));
  const adminElsewhere = await signInAs(other.app, admin.id);
  await adminElsewhere.call(postCalls.update, {
    params: { id: post.id },
    body: { radiusM: 2000 },
  });
  await phone.stay(at('06:02'), at('06:02'), OUTSIDE);
  expect(await verdictsIn(world)).toEqual(['outside', 'inside']);
});

test('an AOR whose commit failed judges no later ping', async () => {
  const world = await dutyForTest();
  const { server, agency, guard, post, phone } = world;
  // In the same queue as the pings.
  const write = job => server.database.write(job, () => [agency.id]);
  const receive = createPingIntake(server.app.api);
  server.clock.set(at('06:02'));
  const pingOutside = () =>
    receive({ agencyId: agency.id, memberId: guard.id }, [
      phone.ping(at('06:01'), OUTSIDE),
    ]);
  const aor = JSON.stringify({ shape: 'circle', center: OUTSIDE, radiusM: 50 });

  // The three share a commit only if they are quick, so the clock stands still.
  const timer = vi.spyOn(performance, 'now').mockReturnValue(0);
  const results = await Promise.allSettled([
    write(async tx => {
      await tx
        .insertInto('postAors')
        .values({ postId: post.id, effectiveAt: at('06:00'), aor })
        .execute();
      await touchSetup(tx, agency.id);
    }),
    pingOutside(),
    write(async () => {
      throw new DatabaseOutage(new Error('The disk is gone.'));
    }),
  ]);
  timer.mockRestore();
  expect(results.map(result => result.status)).not.toContain('fulfilled');

  await write(tx => touchSetup(tx, agency.id));
  await pingOutside();
  expect(await verdictsIn(world)).toEqual(['outside']);
});
