import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import { primaryKey, required } from './columns';

export const createIdempotencyKeys = (tx: Tx, ddl: Ddl) =>
  tx.schema
    .createTable('idempotencyKeys')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('keyHash', 'text', column => column.notNull().unique())
    .addColumn('requestHash', 'text', required)
    .addColumn('encryptedAnswer', 'bytea', required)
    .execute();
