import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import { addIndex, belongsTo, primaryKey, required } from './columns';

export async function createRosterTables(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('name', 'text', required)
    .addColumn('client', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('sortName', ddl.sortedText, required)
    .addColumn('searchText', 'text', required)
    .addColumn('aor', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(tx, 'posts', ['agencyId', 'sortName', 'id']);

  await tx.schema
    .createTable('postAors')
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addColumn('effectiveAt', 'bigint', required)
    .addColumn('aor', 'text', required)
    .addPrimaryKeyConstraint('postAors_key', ['postId', 'effectiveAt'])
    .execute();

  await tx.schema
    .createTable('shifts')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('id', 'text', column => column.notNull().unique())
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('clockInAt', 'bigint')
    .addColumn('closedAt', 'bigint')
    .addColumn('closedBy', 'text')
    .addColumn('cancelReason', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(tx, 'shifts', ['agencyId', 'startAt', 'key']);
  await addIndex(tx, 'shifts', ['agencyId', 'status', 'startAt']);
  await addIndex(tx, 'shifts', ['memberId', 'startAt']);
  await addIndex(tx, 'shifts', ['postId', 'startAt']);
}
