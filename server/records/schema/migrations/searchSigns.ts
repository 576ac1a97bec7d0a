import { sql } from 'kysely';
import type { Tx } from '../../../platform/db/types';

/** A search now ignores these. */
const SIGNS = " .'‘’ʼ`-‐–—";

export async function dropSearchSigns(tx: Tx) {
  const searchText = [...SIGNS].reduce(
    (text, sign) => sql<string>`replace(${text}, ${sign}, '')`,
    sql.ref<string>('searchText'),
  );
  for (const table of ['members', 'posts', 'timesheetRows'] as const) {
    await tx.updateTable(table).set({ searchText }).execute();
  }
}
