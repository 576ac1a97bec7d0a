import { sql, type SqlBool } from 'kysely';
import type { Tx } from '../../../platform/db/types';
import { counter } from './columns';

/** What tells that a post is unmanned, or that its AOR does not fit. */
export async function addPostWatch(tx: Tx) {
  await tx.schema
    .alterTable('posts')
    .addColumn('roundTheClock', 'integer', counter)
    .execute();
  await tx.schema
    .createIndex('shifts_leftEarly')
    .on('shifts')
    .columns(['agencyId', 'endAt', 'key'])
    .where(sql<SqlBool>`"endAt" > coalesce("closedAt", "endedAt")`)
    .execute();
  await tx.schema
    .createIndex('flags_doubtful')
    .on('flags')
    .columns(['postId', 'openedAt'])
    .where(sql<SqlBool>`"possiblyGpsError" = 1 and "withdrawn" = 0`)
    .execute();
}
