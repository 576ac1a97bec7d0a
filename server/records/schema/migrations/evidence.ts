import { sql, type SqlBool } from 'kysely';
import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import {
  addIndex,
  belongsTo,
  makeAppendOnly,
  primaryKey,
  required,
} from './columns';

const eventTable = (tx: Tx, name: string) =>
  tx.schema
    .createTable(name)
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('shiftKey', 'bigint', belongsTo('shifts.key'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'double precision', required)
    .addColumn('insideAor', 'integer', required)
    .addColumn('mocked', 'integer', required)
    .addColumn('biometricOk', 'integer', required)
    .addColumn('queuedOffline', 'integer', required)
    .addColumn('clockUnverified', 'integer', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('selfiePath', 'text', required)
    .addColumn('receivedAt', 'bigint', required);

async function createEvents(tx: Tx) {
  await eventTable(tx, 'attendanceEvents')
    .addColumn('graceSec', 'integer', required)
    .addUniqueConstraint('attendanceEvents_selfie', ['selfiePath', 'agencyId'])
    .execute();
  await addIndex(tx, 'attendanceEvents', ['shiftKey', 'at']);
  await addIndex(tx, 'attendanceEvents', ['memberId', 'kind', 'at']);

  await eventTable(tx, 'attempts')
    .addColumn('code', 'text', required)
    .addColumn('reason', 'text', required)
    .execute();
  await addIndex(tx, 'attempts', ['shiftKey', 'at']);
}

/**
 * The column order leaves PostgreSQL no padding. There is no foreign key, which
 * it would check row by row: a ping is only written under its loaded shift.
 */
const createPings = (tx: Tx, ddl: Ddl) =>
  tx.schema
    .createTable('pings')
    .addColumn('at', 'bigint', required)
    .addColumn('shiftKey', 'integer', required)
    .addColumn('latE7', 'integer', required)
    .addColumn('lngE7', 'integer', required)
    .addColumn('accuracyCm', 'integer', required)
    .addColumn('marks', 'smallint', required)
    .addColumn('batteryPct', 'smallint')
    .addColumn('id', 'bytea', required)
    .addPrimaryKeyConstraint('pings_key', ['shiftKey', 'at'])
    .modifyEnd(ddl.clustered)
    .execute();

async function createJudgings(tx: Tx) {
  const shifts = tx.schema.alterTable('shifts');
  await shifts.addColumn('endedAt', 'bigint').execute();
  await shifts.addColumn('endNote', 'text').execute();
  await shifts
    .addColumn('breachShrank', 'integer', column =>
      column.notNull().defaultTo(0),
    )
    .execute();

  await tx.schema
    .createTable('judgings')
    .addColumn('shiftKey', 'integer', column =>
      primaryKey(column).references('shifts.key'),
    )
    .addColumn('agencyId', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('deadline', 'bigint')
    .addColumn('liveNo', 'bigint', required)
    .addColumn('leftMapNo', 'bigint', required)
    .addColumn('state', 'text', required)
    .execute();
  await tx.schema
    .createIndex('judgings_due')
    .on('judgings')
    .column('deadline')
    .where('deadline', 'is not', null)
    .execute();
  await addIndex(tx, 'judgings', ['agencyId', 'leftMapNo', 'shiftKey']);

  await tx.schema
    .createTable('changeCounters')
    .addColumn('agencyId', 'text', column =>
      primaryKey(column).references('agencies.id'),
    )
    .addColumn('liveNo', 'bigint', required)
    .addColumn('flagsNo', 'bigint', required)
    .execute();
}

async function createFlags(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('flags')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('id', 'text', column => column.notNull().unique())
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('shiftKey', 'bigint', belongsTo('shifts.key'))
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addColumn('kind', 'text', required)
    .addColumn('openedAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('withdrawn', 'integer', required)
    .addColumn('possiblyGpsError', 'integer', required)
    .addColumn('raisedNo', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('note', 'text')
    .addColumn('acknowledgedAt', 'bigint')
    .addColumn('acknowledgedBy', 'text', column =>
      column.references('members.id'),
    )
    .addColumn('resolvedAt', 'bigint')
    .addColumn('resolvedBy', 'text', column => column.references('members.id'))
    .addColumn('explanation', 'text')
    .addColumn('explainedAt', 'bigint')
    .execute();
  await addIndex(tx, 'flags', ['agencyId', 'raisedNo']);

  // Each filter of the list has an index that is already in the list's order.
  const newest = ['openedAt', 'key'];
  await addIndex(tx, 'flags', ['agencyId', ...newest]);
  for (const filter of ['state', 'kind', 'postId', 'memberId']) {
    await addIndex(tx, 'flags', ['agencyId', filter, ...newest]);
  }
  for (const filters of [[], ['kind'], ['postId']]) {
    await tx.schema
      .createIndex(['flags_unresolved', ...filters].join('_'))
      .on('flags')
      .columns(['agencyId', ...filters, ...newest])
      .where(sql<SqlBool>`state <> 'resolved'`)
      .execute();
  }
  // Made last, because SQLite takes the newest of equally good indexes.
  await addIndex(tx, 'flags', ['shiftKey', 'agencyId', ...newest]);
}

export async function createEvidenceTables(tx: Tx, ddl: Ddl) {
  await createEvents(tx);
  await createPings(tx, ddl);
  await createJudgings(tx);
  await createFlags(tx, ddl);
  for (const evidence of ['attendanceEvents', 'attempts', 'pings']) {
    await makeAppendOnly(tx, ddl, evidence);
  }
}
