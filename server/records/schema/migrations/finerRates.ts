import { sql } from 'kysely';
import type { Tx } from '../../../platform/db/types';

/** From centavos to thousandths of one, which outgrow PostgreSQL's `integer`. */
export async function refineRates(tx: Tx) {
  const rates = tx.schema.alterTable('rates');
  await rates.renameColumn('hourlyRate', 'centavos').execute();
  await rates
    .addColumn('hourlyRate', 'bigint', column => column.notNull().defaultTo(0))
    .execute();
  await tx
    .updateTable('rates')
    .set({ hourlyRate: sql`cast(centavos as bigint) * 1000` })
    .execute();
  await rates.dropColumn('centavos').execute();
}
