import { sql } from 'kysely';
import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import { addIndex, belongsTo, primaryKey, required } from './columns';

async function addOrders(tx: Tx) {
  const shifts = tx.schema.alterTable('shifts');
  await shifts.addColumn('orderedAt', 'bigint').execute();
  for (const name of [
    'endedHow',
    'reliefShiftId',
    'movedByName',
    'moveNote',
    'formerTerms',
  ]) {
    await shifts.addColumn(name, 'text').execute();
  }
  await sql`update "shifts" set "endedHow" = 'ended', "orderedAt" = "endedAt" where "endedAt" is not null`.execute(
    tx,
  );
  await tx.schema
    .alterTable('flags')
    .addColumn('withdrawnReason', 'text')
    .execute();
  await sql`update "flags" set "withdrawnReason" = 'disproved' where "withdrawn" = 1`.execute(
    tx,
  );
  await addIndex(tx, 'attempts', ['memberId', 'kind', 'at']);
}

async function createClaims(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('claims')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('id', 'text', column => column.notNull().unique())
    .addColumn('shiftKey', 'bigint', belongsTo('shifts.key'))
    .addColumn('source', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('from', 'bigint', required)
    .addColumn('to', 'bigint', required)
    .addColumn('reason', 'text', required)
    .addColumn('byName', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('active', 'integer', required)
    .execute();
  await addIndex(tx, 'claims', ['shiftKey']);
}

/** What was kept beside a locked line becomes a whole copy of it. */
async function createLateLines(tx: Tx) {
  const lines = tx.schema.alterTable('timesheetLines');
  await lines.addColumn('decisions', 'text').execute();
  await lines.addColumn('claimedMin', 'integer').execute();
  await tx.schema
    .createIndex('timesheetLines_claimed')
    .on('timesheetLines')
    .columns(['periodId', 'review', 'claimedMin'])
    .where('claimedMin', 'is not', null)
    .execute();
  await sql`create table "lateLines" as select * from "timesheetLines" where "evidenceAfterLock" is not null`.execute(
    tx,
  );
  await sql`update "lateLines" set "evidence" = "evidenceAfterLock", "revision" = "revision" + 1`.execute(
    tx,
  );
  await tx.schema.dropIndex('timesheetLines_afterLock').execute();
  for (const table of ['timesheetLines', 'lateLines']) {
    await tx.schema.alterTable(table).dropColumn('evidenceAfterLock').execute();
  }
  for (const column of ['id', 'shiftId']) {
    await tx.schema
      .createIndex(`lateLines_${column}`)
      .unique()
      .on('lateLines')
      .column(column)
      .execute();
  }
  await addIndex(tx, 'lateLines', ['periodId', 'memberId', 'startAt']);
}

async function createDifferences(tx: Tx) {
  await tx.schema
    .createTable('differences')
    .addColumn('periodId', 'text', belongsTo('payPeriods.id'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('amount', 'bigint', required)
    .addColumn('settled', 'bigint', required)
    .addColumn('causes', 'text', required)
    .addColumn('runsOn', 'integer', required)
    .addPrimaryKeyConstraint('differences_key', ['periodId', 'memberId'])
    .execute();
  const adjustments = tx.schema.alterTable('adjustments');
  await adjustments.addColumn('settlesPeriodId', 'text').execute();
  await adjustments.addColumn('settled', 'bigint').execute();
  await addIndex(tx, 'adjustments', ['settlesPeriodId', 'memberId']);
  await sql`update "adjustments" set "settlesPeriodId" = (select "periodId" from "lateLines" where "lateLines"."id" = "lineId")`.execute(
    tx,
  );
  await sql`update "payPeriods" set "sweepCursor" = '' where "lock" is not null`.execute(
    tx,
  );
}

export async function addClaimsAndDifferences(tx: Tx, ddl: Ddl) {
  await addOrders(tx);
  await createClaims(tx, ddl);
  await createLateLines(tx);
  await createDifferences(tx);
}
