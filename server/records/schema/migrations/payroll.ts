import { sql } from 'kysely';
import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import {
  addIndex,
  belongsTo,
  makeAppendOnly,
  primaryKey,
  required,
} from './columns';

async function createPeriodTables(tx: Tx) {
  await tx.schema
    .createTable('payCalendars')
    .addColumn('agencyId', 'text', column =>
      primaryKey(column).references('agencies.id'),
    )
    .addColumn('calendar', 'text', required)
    .addColumn('timezone', 'text', required)
    .execute();

  await tx.schema
    .createTable('payPeriods')
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('lock', 'text')
    .addColumn('sweepCursor', 'text')
    .execute();
  await addIndex(tx, 'payPeriods', ['agencyId', 'startDate']);
}

async function createLineTables(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('timesheetLines')
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('periodId', 'text', required)
    .addColumn('shiftId', 'text', column =>
      belongsTo('shifts.id')(column).unique(),
    )
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('standing', 'integer', required)
    .addColumn('evidence', 'text', required)
    .addColumn('evidenceAfterLock', 'text')
    .addColumn('override', 'text')
    .addColumn('pricing', 'text')
    .addColumn('revision', 'integer', required)
    .addColumn('changedSinceDecision', 'integer', required)
    .addColumn('review', 'text', required)
    .addColumn('stakeMin', 'integer', required)
    .addColumn('reviewedAt', 'bigint')
    .addColumn('reviewedByName', 'text')
    .execute();
  await addIndex(tx, 'timesheetLines', ['periodId', 'memberId', 'startAt']);
  await addIndex(tx, 'timesheetLines', [
    'periodId',
    'review',
    'stakeMin',
    'startAt',
    'id',
  ]);
  await tx.schema
    .createIndex('timesheetLines_afterLock')
    .on('timesheetLines')
    .columns(['periodId', 'stakeMin', 'startAt', 'id'])
    .where(sql.ref('evidenceAfterLock'), 'is not', null)
    .execute();

  await tx.schema
    .createTable('overrideSteps')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('id', 'text', required)
    .addColumn('lineId', 'text', belongsTo('timesheetLines.id'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('byName', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('fromMin', 'integer', required)
    .addColumn('toMin', 'integer', required)
    .addColumn('reason', 'text')
    .addColumn('fromAt', 'bigint')
    .addColumn('toAt', 'bigint')
    .execute();
  await addIndex(tx, 'overrideSteps', ['lineId', 'key']);
  await makeAppendOnly(tx, ddl, 'overrideSteps');

  await tx.schema
    .createTable('adjustments')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('id', 'text', column => column.notNull().unique())
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('periodId', 'text', belongsTo('payPeriods.id'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('lineId', 'text', column =>
      column.references('timesheetLines.id'),
    )
    .addColumn('amount', 'bigint', required)
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('createdByName', 'text', required)
    .addColumn('active', 'integer', required)
    .execute();
  await addIndex(tx, 'adjustments', ['periodId', 'memberId']);
  await addIndex(tx, 'adjustments', ['lineId']);
}

async function createRowTables(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('timesheetRows')
    .addColumn('periodId', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('scopeKey', ddl.sortedText, required)
    .addColumn('sortName', ddl.sortedText, required)
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('scopeName', 'text', required)
    .addColumn('fullName', 'text', required)
    .addColumn('employeeNo', 'text')
    .addColumn('sortEmployeeNo', ddl.sortedText, required)
    .addColumn('searchText', 'text', required)
    .addColumn('lines', 'integer', required)
    .addColumn('unreviewedLines', 'integer', required)
    .addColumn('overriddenLines', 'integer', required)
    .addColumn('scheduledMin', 'integer', required)
    .addColumn('verifiedMin', 'integer', required)
    .addColumn('deductedMin', 'integer', required)
    .addColumn('paidMin', 'integer', required)
    .addColumn('grossPay', 'bigint', required)
    .addColumn('premiumPay', 'bigint', required)
    .addColumn('totalPay', 'bigint', required)
    .addColumn('adjustments', 'bigint', required)
    .addColumn('buckets', 'text', required)
    .addPrimaryKeyConstraint('timesheetRows_key', [
      'periodId',
      'memberId',
      'scope',
      'scopeKey',
    ])
    .execute();
  await addIndex(tx, 'timesheetRows', [
    'periodId',
    'scope',
    'scopeKey',
    'sortName',
    'memberId',
  ]);

  await tx.schema
    .createTable('staleTimesheets')
    .addColumn('periodId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addPrimaryKeyConstraint('staleTimesheets_key', ['periodId', 'memberId'])
    .modifyEnd(ddl.clustered)
    .execute();
}

async function createHolidayTables(tx: Tx) {
  await tx.schema
    .createTable('holidays')
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('date', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('active', 'integer', required)
    .execute();
  await addIndex(tx, 'holidays', ['agencyId', 'date', 'id']);

  await tx.schema
    .createTable('holidayPosts')
    .addColumn('holidayId', 'text', belongsTo('holidays.id'))
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addPrimaryKeyConstraint('holidayPosts_key', ['holidayId', 'postId'])
    .execute();
}

export async function createPayrollTables(tx: Tx, ddl: Ddl) {
  await createPeriodTables(tx);
  await createLineTables(tx, ddl);
  await createRowTables(tx, ddl);
  await createHolidayTables(tx);
}
