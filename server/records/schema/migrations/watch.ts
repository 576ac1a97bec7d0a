import { sql, type SqlBool } from 'kysely';
import type { Tx } from '../../../platform/db/types';
import { addIndex, belongsTo } from './columns';

export async function addWatch(tx: Tx) {
  const flags = tx.schema.alterTable('flags');
  await flags.addColumn('outcome', 'text').execute();
  await flags.addColumn('ringsFrom', 'bigint').execute();
  await tx.schema
    .createIndex('flags_lasting')
    .on('flags')
    .columns(['agencyId', 'state', 'closedAt', 'key'])
    .where(sql<SqlBool>`"closedAt" is null`)
    .execute();
  await tx.schema.alterTable('claims').addColumn('flagKey', 'bigint').execute();

  await tx.schema
    .createTable('chosenPosts')
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addPrimaryKeyConstraint('chosenPosts_key', ['memberId', 'postId'])
    .execute();
  await addIndex(tx, 'chosenPosts', ['postId']);
}
