import { sql } from 'kysely';
import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import { addIndex, belongsTo, counter, primaryKey, required } from './columns';

/** No foreign keys, which each clock-in would pay for: the values are copied from an event. */
const selfieTable = (tx: Tx, name: string) =>
  tx.schema
    .createTable(name)
    .addColumn('eventId', 'text', required)
    .addColumn('agencyId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('shiftKey', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required);

async function createComparisons(tx: Tx, ddl: Ddl) {
  await selfieTable(tx, 'faceQueue')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('leasedAt', 'bigint', counter)
    .addColumn('leases', 'integer', counter)
    .execute();
  await selfieTable(tx, 'faceComparisons')
    .addColumn('result', 'text', required)
    .addColumn('referenceId', 'text')
    .addColumn('resemblesId', 'text')
    .addColumn('isGuard', 'integer')
    .addColumn('decidedByName', 'text')
    .addPrimaryKeyConstraint('faceComparisons_key', ['eventId'])
    .execute();
  await addIndex(tx, 'faceComparisons', ['memberId', 'result', 'at']);
  await addIndex(tx, 'faceComparisons', ['shiftKey']);
}

async function createReferences(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('faceReferences')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('id', 'text', column => column.notNull().unique())
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('photoPath', 'text', required)
    .addColumn('eventId', 'text')
    .addColumn('provisional', 'integer', required)
    .addColumn('template', 'bytea')
    .execute();
  await addIndex(tx, 'faceReferences', ['agencyId', 'provisional']);
  await addIndex(tx, 'faceReferences', ['memberId']);
  await addIndex(tx, 'faceReferences', ['photoPath']);
  await sql`
    insert into "faceReferences" ("id", "agencyId", "memberId", "photoPath", "provisional")
    select "id", "agencyId", "id", "referencePhotoPath", 0
    from "members" where "referencePhotoPath" is not null
  `.execute(tx);
}

export async function addFaces(tx: Tx, ddl: Ddl) {
  for (const [table, name] of [
    ['agencies', 'compareFaces'],
    ['members', 'privacyNoticeVersion'],
  ] as const) {
    await tx.schema
      .alterTable(table)
      .addColumn(name, 'integer', column => column.notNull().defaultTo(1))
      .execute();
  }
  await createComparisons(tx, ddl);
  await createReferences(tx, ddl);
}
