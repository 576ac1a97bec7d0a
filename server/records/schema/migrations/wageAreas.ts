import type { Tx } from '../../../platform/db/types';
import { addIndex, belongsTo, primaryKey, required } from './columns';

export async function addWageAreas(tx: Tx) {
  await tx.schema
    .createTable('wageAreas')
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('rates', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('revision', 'integer', required)
    .execute();
  await addIndex(tx, 'wageAreas', ['agencyId', 'sortName', 'id']);

  await tx.schema
    .createTable('wageAreaPosts')
    .addColumn('postId', 'text', column =>
      belongsTo('posts.id')(column).primaryKey(),
    )
    .addColumn('wageAreaId', 'text', belongsTo('wageAreas.id'))
    .execute();
  await addIndex(tx, 'wageAreaPosts', ['wageAreaId']);

  await tx.schema
    .alterTable('agencies')
    .addColumn('restDayRule', 'text', column =>
      column.notNull().defaultTo('calendar_day'),
    )
    .execute();
}
