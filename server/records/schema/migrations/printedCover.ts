import type { Tx } from '../../../platform/db/types';
import { belongsTo, required } from './columns';

export async function createPrintedCover(tx: Tx) {
  await tx.schema
    .createTable('printedCover')
    .addColumn('periodId', 'text', belongsTo('payPeriods.id'))
    .addColumn('postId', 'text', belongsTo('posts.id'))
    .addColumn('spans', 'text', required)
    .addPrimaryKeyConstraint('printedCover_key', ['periodId', 'postId'])
    .execute();
}
