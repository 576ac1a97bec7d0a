import type { Ddl } from '../../../platform/db/ddl';
import type { Tx } from '../../../platform/db/types';
import { belongsTo, makeAppendOnly, required } from './columns';

export async function addPhoneNotes(tx: Tx, ddl: Ddl) {
  await tx.schema
    .createTable('phoneNotes')
    .addColumn('shiftKey', 'bigint', belongsTo('shifts.key'))
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('batteryPct', 'smallint')
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('phoneNotes_key', ['shiftKey', 'at', 'kind'])
    .execute();
  await makeAppendOnly(tx, ddl, 'phoneNotes');

  const flags = tx.schema.alterTable('flags');
  await flags.addColumn('cause', 'text').execute();
  await flags.addColumn('batteryPct', 'smallint').execute();
}
