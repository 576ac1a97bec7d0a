import { sql } from 'kysely';
import type { Tx } from '../../../platform/db/types';
import { required } from './columns';

export async function addCauses(tx: Tx) {
  await tx.schema
    .createTable('lineCauses')
    .addColumn('periodId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('lineId', 'text', required)
    .addColumn('cause', 'text', required)
    .addColumn('postId', 'text', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('pay', 'bigint', required)
    .addPrimaryKeyConstraint('lineCauses_key', [
      'periodId',
      'memberId',
      'lineId',
      'cause',
    ])
    .execute();
  for (const table of ['timesheetLines', 'lateLines']) {
    await tx.schema.alterTable(table).addColumn('answered', 'text').execute();
  }
  await tx.schema
    .alterTable('agencies')
    .addColumn('lateToleranceMin', 'integer', column =>
      column.notNull().defaultTo(10),
    )
    .execute();
  await sql`update "payPeriods" set "sweepCursor" = '' where "lock" is null`.execute(
    tx,
  );
}
