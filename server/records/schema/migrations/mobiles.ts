import type { Tx } from '../../../platform/db/types';

/** The table is altered in place, which SQLite can do from 3.53, so all references to it hold. */
export async function addMobiles(tx: Tx) {
  const members = tx.schema.alterTable('members');
  await members.alterColumn('email', column => column.dropNotNull()).execute();
  await members.addColumn('mobile', 'text').execute();
  await tx.schema
    .createIndex('members_mobile')
    .unique()
    .on('members')
    .column('mobile')
    .execute();
}
