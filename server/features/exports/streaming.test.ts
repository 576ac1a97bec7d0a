import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { exportCalls } from '@guard/core/api/exports';
import { expect, test } from 'vitest';
import { chunksOf } from '../../platform/db/chunks';
import { payrollForTest } from '../../testing/payrollForTest';
import { urlOf } from '../../testing/testClient';
import { openTestDatabase } from '../../testing/testDatabase';
import { sheetRows } from './testing/sheetRows';

const COPIES = 5000;

/** A period with thousands of rows, and a count of those that have been read. */
async function longPayroll() {
  const database = await openTestDatabase();
  let rowsRead = 0;
  const read = database.read.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      rowsRead += result.rows.length;
      return result;
    },
  });
  const payroll = await payrollForTest({ database: { ...database, read } });
  await payroll.miss('01-18 06:00', '01-18 07:00');
  await payroll.rows();
  await database.write(async tx => {
    const row = await tx
      .selectFrom('timesheetRows')
      .selectAll()
      .where('scope', '=', 'all')
      .executeTakeFirstOrThrow();
    const guard = await tx
      .selectFrom('members')
      .selectAll()
      .where('id', '=', row.memberId)
      .executeTakeFirstOrThrow();
    const ids = Array.from({ length: COPIES }, () => randomUUID());
    for (const chunk of chunksOf(ids)) {
      await tx
        .insertInto('members')
        .values(
          chunk.map(id => ({
            ...guard,
            id,
            email: `${id}@example.com`,
            employeeKey: id,
          })),
        )
        .execute();
      await tx
        .insertInto('timesheetRows')
        .values(chunk.map(id => ({ ...row, memberId: id, fullName: id })))
        .execute();
    }
  });

  async function rowsReadOnceStill() {
    let before;
    do {
      before = rowsRead;
      await sleep(200);
    } while (rowsRead > before);
    return rowsRead;
  }
  const input = { query: { period: payroll.period.id } };
  return { ...payroll, input, rowsReadOnceStill };
}

test.each(['identity', 'gzip'])(
  'an export stops when its reader hangs up (%s)',
  async encoding => {
    const { server, hr, input, rowsReadOnceStill } = await longPayroll();
    const url = (await server.listen()) + urlOf(exportCalls.guards, input);
    const { body, status } = await fetch(url, {
      headers: {
        authorization: `Bearer ${hr.accessToken()}`,
        'accept-encoding': encoding,
      },
    });
    expect(status).toBe(200);
    await body!.cancel();
    expect(await rowsReadOnceStill()).toBeLessThan(COPIES / 2);
  },
);

test('an export waits for a slow reader, and then goes on to the end', async () => {
  const { hr, input, rowsReadOnceStill } = await longPayroll();
  const reply = await hr.send(exportCalls.guards, input, {
    payloadAsStream: true,
  });
  expect(await rowsReadOnceStill()).toBeLessThan(COPIES / 2);
  const records = (await buffer(reply.stream()))
    .toString()
    .trim()
    .split('\r\n');
  expect(new Set(records).size).toBe(COPIES + 2);
});

test('a workbook waits for a slow reader too', async () => {
  const { hr, input, rowsReadOnceStill } = await longPayroll();
  const reply = await hr.send(exportCalls.workbook, input, {
    payloadAsStream: true,
  });
  // It reads the rows once to size its sheets, then once for each.
  expect(await rowsReadOnceStill()).toBeLessThan(2 * COPIES);
  const rows = await sheetRows(await buffer(reply.stream()), 'Payroll');
  expect(rows).toHaveLength(COPIES + 1);
});
