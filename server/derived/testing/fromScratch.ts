import { expect } from 'vitest';
import type { TestAgency } from '../../testing/testAgency';
import type { TestServer } from '../../testing/testServer';
import { pricedPeriod } from '../pricing/pricePeriod';

/** All that follows from an agency's records, once a reader has asked for it. */
async function derivedData(
  { app, database }: TestServer,
  { id: agencyId }: TestAgency,
) {
  const { read } = database;
  await app.runDue();
  const periods = read
    .selectFrom('payPeriods')
    .select('id')
    .where('agencyId', '=', agencyId);
  for (const { id } of await periods.execute()) {
    await pricedPeriod(database, agencyId, id);
  }
  const ofAgency = (
    table: 'shifts' | 'flags' | 'timesheetLines' | 'lateLines',
  ) =>
    read
      .selectFrom(table)
      .selectAll()
      .where('agencyId', '=', agencyId)
      .orderBy('id');
  const ofPeriods = (table: 'timesheetRows' | 'differences' | 'lineCauses') =>
    read
      .selectFrom(table)
      .selectAll()
      .where('periodId', 'in', periods)
      .orderBy('periodId')
      .orderBy('memberId');
  return {
    shifts: await ofAgency('shifts').execute(),
    flags: await ofAgency('flags').execute(),
    lines: await ofAgency('timesheetLines').where('standing', '=', 1).execute(),
    lateLines: await ofAgency('lateLines').where('standing', '=', 1).execute(),
    totals: await ofPeriods('timesheetRows')
      .orderBy('scope')
      .orderBy('scopeKey')
      .execute(),
    causes: await ofPeriods('lineCauses')
      .orderBy('lineId')
      .orderBy('cause')
      .execute(),
    differences: await ofPeriods('differences').execute(),
  };
}

/** Forgets an agency's judgements, its open periods' pricing and its differences. */
export const forgetDerivedData = (
  { database }: TestServer,
  { id }: { id: string },
) =>
  database.write(async tx => {
    const periods = tx
      .selectFrom('payPeriods')
      .select('id')
      .where('agencyId', '=', id);
    const open = periods.where('lock', 'is', null);
    await tx
      .updateTable('judgings')
      .set({ version: 0, deadline: 0 })
      .where('agencyId', '=', id)
      .execute();
    await tx
      .updateTable('timesheetLines')
      .set({ pricing: null })
      .where('periodId', 'in', open)
      .execute();
    for (const table of ['timesheetRows', 'lineCauses'] as const) {
      await tx.deleteFrom(table).where('periodId', 'in', open).execute();
    }
    await tx
      .deleteFrom('differences')
      .where('periodId', 'in', periods)
      .execute();
    await tx
      .updateTable('payPeriods')
      .set({ sweepCursor: '' })
      .where('agencyId', '=', id)
      .execute();
  });

/** What the server kept current equals what it works out anew. */
export async function expectSameFromScratch(
  server: TestServer,
  agency: TestAgency,
) {
  const kept = await derivedData(server, agency);
  await forgetDerivedData(server, agency);
  expect(await derivedData(server, agency)).toEqual(kept);
}
