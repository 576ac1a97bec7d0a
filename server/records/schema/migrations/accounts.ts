import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import {
  addIndex,
  belongsTo,
  counter,
  makeAppendOnly,
  primaryKey,
  required,
} from './columns';

export async function createAccountTables(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('installation')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await tx.schema
    .createTable('agencies')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('pingIntervalSec', 'integer', required)
    .addColumn('breachGraceSec', 'integer', required)
    .addColumn('accuracyLimitM', 'integer', required)
    .addColumn('setupVersion', 'integer', counter)
    .addColumn('payPeriod', 'text', required)
    .addColumn('cutOff', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await tx.schema
    .createTable('agencyLimits')
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('effectiveAt', 'bigint', required)
    .addColumn('breachGraceSec', 'integer', required)
    .addColumn('accuracyLimitM', 'integer', required)
    .addPrimaryKeyConstraint('agencyLimits_key', ['agencyId', 'effectiveAt'])
    .execute();

  await tx.schema
    .createTable('members')
    .addColumn('id', 'text', primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('role', 'text', required)
    .addColumn('fullName', 'text', required)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('employeeNo', 'text')
    .addColumn('employeeKey', 'text')
    .addColumn('sortName', ddl.sortedText, required)
    .addColumn('searchText', 'text', required)
    .addColumn('referencePhotoPath', 'text')
    .addColumn('active', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('privacyAcknowledgedAt', 'bigint')
    .addColumn('rosterVersion', 'integer', counter)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('members_employeeKey', ['agencyId', 'employeeKey'])
    .execute();
  await addIndex(tx, 'members', ['agencyId', 'sortName', 'id']);

  await tx.schema
    .createTable('rates')
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('effectiveFrom', 'text', required)
    .addColumn('hourlyRate', 'integer', required)
    .addPrimaryKeyConstraint('rates_key', ['memberId', 'effectiveFrom'])
    .execute();

  await tx.schema
    .createTable('restDays')
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('effectiveFrom', 'text', required)
    .addColumn('restDay', 'integer')
    .addPrimaryKeyConstraint('restDays_key', ['memberId', 'effectiveFrom'])
    .execute();

  await tx.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('tokenHash', 'text', required)
    .addColumn('previousTokenHash', 'text')
    .addColumn('refreshedAt', 'bigint', required)
    .execute();
  await addIndex(tx, 'sessions', ['memberId']);

  await tx.schema
    .createTable('links')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('memberId', 'text', column =>
      column.unique().references('members.id'),
    )
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await tx.schema
    .createTable('auditEntries')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('actorId', 'text', column => column.references('members.id'))
    .addColumn('action', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('details', 'text', required)
    .execute();
  await addIndex(tx, 'auditEntries', ['agencyId', 'key']);
  await addIndex(tx, 'auditEntries', ['subjectId', 'key']);
  await makeAppendOnly(tx, ddl, 'auditEntries');
}
