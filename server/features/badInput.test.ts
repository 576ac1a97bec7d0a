import type { Call } from '@guard/core/api/call';
import { errorSchema, optionalText } from '@guard/core/schemas/fields';
import { watchNormalizing } from '@guard/core/text/testing/watchNormalizing';
import { DAY } from '@guard/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { dumpTables } from '../testing/dumpTables';
import { serverForTest } from '../testing/serverForTest';
import { startTestServer } from '../testing/testServer';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF,
} from '../testing/workingAgency';
import { spoiledRequests } from './testing/badValues';
import { nameOf, sampleRequests } from './testing/sampleRequests';
import { unboundedFields } from './testing/unboundedFields';

/** Of each call's requests, this many that its schema stops and this many that it lets by. */
const TRIES = Number(process.env.BAD_INPUT_TRIES ?? 25);
const SEED = 20270116;

function pick<Item>(items: Item[]) {
  const count = Math.min(TRIES, items.length);
  const subsets = fc.shuffledSubarray(items, {
    minLength: count,
    maxLength: count,
  });
  return fc.sample(subsets, { seed: SEED, numRuns: 1 })[0]!;
}

async function servedCalls() {
  const server = await startTestServer();
  await server.close();
  return server.app.calls.filter(
    call => call.params || call.query || call.body,
  );
}

const calls = await servedCalls();

test('no field of any call is worked on before its size is checked', () => {
  const unbounded = calls.flatMap(call =>
    [call.params, call.query, call.body].flatMap(part =>
      part ? unboundedFields(part, nameOf(call)) : [],
    ),
  );
  expect(unbounded).toEqual([]);
});

test('a field that is worked on first is found, however deep it lies', () => {
  const schema = z.object({
    sound: z.array(optionalText(9)).min(1).max(9),
    goesOn: z.string().max(9).normalize().optional(),
    late: z.string().normalize().max(9, { abort: true }),
    read: z.union([z.string(), z.number()]).transform(Number),
    list: z.array(z.int()),
    items: z.array(z.object({ text: z.string().regex(/a/) })).max(9),
  });
  expect(unboundedFields(schema, '')).toEqual([
    ' goesOn',
    ' late',
    ' read',
    ' list',
    ' items text',
  ]);
});

test.each(calls.map((call): [string, Call] => [nameOf(call), call]))(
  '%s answers bad input with no 500, and a refusal writes nothing',
  async (name, call) => {
    const server = await serverForTest({ now: JUST_AFTER_CUT_OFF });
    const agency = await createWorkingAgency(server);
    const { who, ...good } = sampleRequests(agency)[name]!;
    const client =
      who === 'anyone' ? server.client() : agency.byRole[who.at(-1)!];
    const longestMarkRun = watchNormalizing();
    const requests = spoiledRequests(call, good);
    let stored = await dumpTables(server.database);

    async function attempt({ input, label }: (typeof requests)[number]) {
      const reply = await client.send(call, input);
      expect.soft(reply.statusCode, label).toBeLessThan(500);
      const refused = reply.statusCode >= 400;
      if (refused) {
        expect
          .soft(errorSchema.safeParse(reply.json()).success, label)
          .toBe(true);
      } else if (typeof call.reply !== 'string' && reply.body) {
        expect
          .soft(call.reply.safeParse(reply.json()).error, label)
          .toBeUndefined();
      }
      return refused;
    }

    for (const request of pick(requests.filter(each => !each.passesSchema))) {
      expect.soft(await attempt(request), request.label).toBe(true);
    }
    expect(await dumpTables(server.database)).toEqual(stored);

    for (const request of pick(requests.filter(each => each.passesSchema))) {
      const refused = await attempt(request);
      // A refused event from the offline queue is kept on purpose, as an attempt.
      const isKept = request.label === 'body.queuedOffline = true';
      if (call.method !== 'GET') {
        const before = stored;
        stored = await dumpTables(server.database);
        if (refused && !isKept) {
          expect.soft(stored, request.label).toEqual(before);
        }
      }
    }
    for (const request of requests.filter(each => each.isSlowText)) {
      await attempt(request);
    }
    expect(longestMarkRun()).toBeLessThan(10);

    // What was accepted must not trip up the timer later.
    await server.advanceTo(JUST_AFTER_CUT_OFF + 2 * DAY);
  },
);
