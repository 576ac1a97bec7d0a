import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { flagCalls } from '@guard/core/api/flags';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { expect, test } from 'vitest';
import { storageAtVersion } from '../../records/schema/testing/storageAtVersion';
import { serverForTest } from '../../testing/serverForTest';
import { signInAs } from '../../testing/testAgency';
import { manila } from '../../testing/testServer';
import { forgetDerivedData } from '../testing/fromScratch';

/**
 * Sample data: the tables that release 0.1.0 wrote, and its lines. Never make it
 * again with later code.
 * - `locked` and `basement`, which is ticked: 5 min outside, 20 near, 10 at 0, 0,
 *   and 70 with a ping each 5 min. That release verified 85 of the 120.
 * - `slow`: a ping each 5 min, which was then the agency's interval.
 * - `ticked` and `away`: 40 and 20 min of far pings. `plain` has nothing amiss.
 */
const released = JSON.parse(
  brotliDecompressSync(
    readFileSync(new URL('../testing/weakFixes.json.br', import.meta.url)),
  ).toString(),
);

async function upgrade() {
  const storage = await storageAtVersion(2, released.tables);
  const server = await serverForTest({
    ...(await storage.serverOptions()),
    now: released.now,
  });
  const admin = await signInAs(server.app, released.adminId);
  const statement = (name: string) =>
    admin.call(timesheetCalls.statement, {
      params: { id: released.lines[name].shiftId },
    });
  const line = async (name: string) => (await statement(name)).line;
  return { server, admin, statement, line };
}

test('an upgrade judges the open period afresh, and undoes a tick only where figures change', async () => {
  const { server, line } = await upgrade();
  await server.advance(0);

  expect(await line('basement')).toMatchObject({
    verifiedMin: 115,
    marks: ['sparse_pings'],
    needsReview: true,
    reviewReasons: [
      'deducted',
      'long_unconfirmed',
      'marked',
      'evidence_changed',
    ],
  });
  expect(await line('ticked')).toMatchObject({
    marks: ['probably_away'],
    needsReview: false,
    reviewedAt: released.lines.ticked.reviewedAt,
  });
  expect(await line('away')).toMatchObject({
    marks: ['probably_away'],
    needsReview: true,
  });
  expect(await line('slow')).toMatchObject(released.lines.slow);
  expect(await line('plain')).toMatchObject(released.lines.plain);
});

test('a locked line gains no difference, even when its shift is judged again', async () => {
  const { server, admin, statement } = await upgrade();
  await server.advance(0);
  const { locked } = released.lines;
  const flags = async () =>
    (await admin.call(flagCalls.list, { query: { shiftId: locked.shiftId } }))
      .items;
  const before = await flags();

  await forgetDerivedData(server, admin.session.agency);
  await server.advance(0);

  expect(await flags()).toMatchObject(
    before.map(({ id, durationSec }) => ({ id, durationSec })),
  );
  expect(await statement('locked')).toMatchObject({
    line: locked,
    afterLock: null,
  });
});

test('a period that is locked before the timer has reached it is judged first', async () => {
  const { server, admin, line } = await upgrade();
  server.clock.set(manila('2027-02-01 00:00'));
  await admin.call(periodCalls.lock, {
    params: { id: released.lines.basement.periodId },
  });
  expect(await line('basement')).toMatchObject({ verifiedMin: 115 });
});
