import type { Tx } from '../../../platform/db/types';
import { addIndex, belongsTo, required } from './columns';

export async function addPresenceChecks(tx: Tx) {
  await tx.schema
    .alterTable('agencies')
    .addColumn('presenceChecks', 'integer', column =>
      required(column).defaultTo(1),
    )
    .execute();
  await tx.schema
    .createTable('checkRequests')
    .addColumn('shiftKey', 'bigint', belongsTo('shifts.key'))
    .addColumn('at', 'bigint', required)
    .addColumn('byName', 'text', required)
    .addPrimaryKeyConstraint('checkRequests_key', ['shiftKey', 'at'])
    .execute();
  await addIndex(tx, 'attendanceEvents', ['deviceId', 'kind', 'at']);
}
