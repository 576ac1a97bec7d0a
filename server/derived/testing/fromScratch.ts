import { periodCalls } from '@guard/core/api/periods';
import { expect } from 'vitest';
import type { TestAgency } from '../../testing/testAgency';
import type { TestServer } from '../../testing/testServer';

/** All that follows from the records, once a reader has asked for it. */
async function derivedData({ app, database }: TestServer, agency: TestAgency) {
  const { read } = database;
  await app.runDue();
  for (const { id } of await read
    .selectFrom('payPeriods')
    .select('id')
    .execute()) {
    await agency.hr.call(periodCalls.lockCheck, { params: { id } });
  }
  return {
    shifts: await read.selectFrom('shifts').selectAll().orderBy('id').execute(),
    flags: await read.selectFrom('flags').selectAll().orderBy('id').execute(),
    lines: await read
      .selectFrom('timesheetLines')
      .selectAll()
      .where('standing', '=', 1)
      .orderBy('id')
      .execute(),
    totals: await read
      .selectFrom('timesheetRows')
      .selectAll()
      .orderBy('periodId')
      .orderBy('memberId')
      .orderBy('scope')
      .orderBy('scopeKey')
      .execute(),
  };
}

/** Forgets every judgement and every open period's pricing. */
export const forgetDerivedData = ({ database }: TestServer) =>
  database.write(async tx => {
    const open = tx
      .selectFrom('payPeriods')
      .select('id')
      .where('lock', 'is', null);
    await tx.updateTable('judgings').set({ version: 0, deadline: 0 }).execute();
    await tx
      .updateTable('timesheetLines')
      .set({ pricing: null })
      .where('periodId', 'in', open)
      .execute();
    await tx
      .deleteFrom('timesheetRows')
      .where('periodId', 'in', open)
      .execute();
    await tx
      .updateTable('payPeriods')
      .set({ sweepCursor: '' })
      .where('lock', 'is', null)
      .execute();
  });

/** For a server with one agency: what it kept current equals what it works out anew. */
export async function expectSameFromScratch(
  server: TestServer,
  agency: TestAgency,
) {
  const kept = await derivedData(server, agency);
  await forgetDerivedData(server);
  expect(await derivedData(server, agency)).toEqual(kept);
}
