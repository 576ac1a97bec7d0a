import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import { belongsTo, primaryKey, required } from './columns';

export async function createImportSteps(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('importSteps')
    .addColumn('key', ddl.serial, primaryKey)
    .addColumn('agencyId', 'text', belongsTo('agencies.id'))
    .addColumn('step', 'text', required)
    .execute();
}
