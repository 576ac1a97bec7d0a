import { setTimeout } from 'node:timers/promises';
import { evidenceCalls } from '@guard/core/api/evidence';
import { shiftTrailSchema } from '@guard/core/schemas/ping';
import { HOUR } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commandForTest } from '../testing/command';
import { outcomeOf, planDuty, type PlannedDuty } from '../testing/sampleDuties';
import { serverForTest } from '../testing/serverForTest';
import { createSharedStorage } from '../testing/sharedStorage';
import { signInAs } from '../testing/testAgency';
import type { TestServer } from '../testing/testServer';

const GUARDS = 8;
const KILLS = fc.sample(
  fc.record({
    afterReplies: fc.integer({ min: 1, max: 6 }),
    thenMs: fc.nat(4),
  }),
  { seed: 7, numRuns: 20, unbiased: true },
);

/** Half the shifts are still open when their uploads come, and half are already missed. */
async function planAgency(server: TestServer) {
  const agency = await server.createAgency();
  const duties: PlannedDuty[] = [];
  for (let variant = 0; variant < GUARDS; variant += 1) {
    const startAt = server.clock.now() - (variant % 2 ? 2 : 6) * HOUR;
    duties.push(await planDuty(server, agency, startAt, variant));
  }
  return { agency, duties };
}

test(
  'nothing acknowledged is lost when the server is killed 20 times during uploads',
  { timeout: 300_000 },
  async () => {
    const now = Date.now();
    const command = await commandForTest();
    const storage = await createSharedStorage();
    const planner = await serverForTest({
      now,
      ...(await storage.serverOptions()),
    });
    const { agency, duties } = await planAgency(planner);
    // Each restart must find the files as the kill left them, with no one else holding them.
    await planner.database.close();
    const acknowledged = duties.map(() => 0);
    let server: Awaited<ReturnType<typeof command.serve>>;

    async function restartAndCheck() {
      server = await command.serve(storage.env);
      for (const [index, { guard, shift, uploads }] of duties.entries()) {
        const reply = await server.send(
          evidenceCalls.trail,
          { params: shift },
          guard.accessToken(),
        );
        const stored = shiftTrailSchema
          .parse(await reply.json())
          .points.map(point => point.id);
        const promised = uploads
          .slice(0, acknowledged[index])
          .flatMap(({ reports }) => reports.map(({ id }) => id));
        expect(stored).toEqual(expect.arrayContaining(promised));
      }
    }

    /** Every phone sends its queue until it is empty or the connection is cut. */
    const upload = (onReply = () => {}) =>
      Promise.all(
        duties.map(async ({ guard, uploads }, index) => {
          for (const { call, body } of uploads.slice(acknowledged[index])) {
            const reply = await server
              .send(call, { body }, guard.accessToken())
              .catch(() => null);
            if (!reply) {
              return 'cut off';
            }
            expect(reply.ok).toBe(true);
            acknowledged[index]! += 1;
            onReply();
          }
          return 'done';
        }),
      );

    let killsMidUpload = 0;
    for (const { afterReplies, thenMs } of KILLS) {
      await restartAndCheck();
      let replies = 0;
      const endings = await upload(() => {
        if (++replies === afterReplies) {
          void setTimeout(thenMs).then(() => server.kill('SIGKILL'));
        }
      });
      await server!.kill('SIGKILL');
      killsMidUpload += Number(endings.includes('cut off'));
    }
    expect(killsMidUpload).toBe(KILLS.length);
    await restartAndCheck();
    expect(await upload()).not.toContain('cut off');
    await server!.kill('SIGKILL');

    const survivor = await serverForTest({
      now,
      ...(await storage.serverOptions()),
    });
    const hr = await signInAs(survivor.app, agency.hr.id);
    const fresh = await planAgency(await serverForTest({ now }));
    for (const [index, twin] of fresh.duties.entries()) {
      for (const { call, body } of twin.uploads) {
        await twin.guard.send(call, { body });
      }
      const outcome = await outcomeOf({ hr }, duties[index]!);
      expect(outcome).toEqual(await outcomeOf(fresh.agency, twin));
      expect(outcome).toMatchObject({ status: 'completed', verifiedMin: 89 });

      const { items: events } = await hr.call(evidenceCalls.events, {
        params: { id: duties[index]!.shift.id },
      });
      for (const { id } of events) {
        expect(
          await hr.call(evidenceCalls.selfie, { params: { id } }),
        ).not.toHaveLength(0);
      }
    }
  },
);
