// A locked line never changes. What comes later changes a copy in `lateLines`,
// and the copy, where there is one, is the line as it now stands.
import type { Period } from '@guard/core/periods/periodBook';
import { chunksOf } from '../platform/db/chunks';
import type { Db, Tx } from '../platform/db/types';
import type { LineRecord } from './lines';

type LineTable = 'timesheetLines' | 'lateLines';

export const linesIn = (db: Db, table: LineTable) =>
  db.selectFrom(`${table as 'timesheetLines'} as line`).selectAll('line');
type LineQuery = ReturnType<typeof linesIn>;

/** Lines as they now stand, whether they count or not. */
export async function loadCurrentLines(
  db: Db,
  narrow: (lines: LineQuery) => LineQuery,
): Promise<LineRecord[]> {
  const lines = await narrow(linesIn(db, 'timesheetLines')).execute();
  const late =
    lines.length > 0 ? await narrow(linesIn(db, 'lateLines')).execute() : [];
  return [
    ...new Map([...lines, ...late].map(line => [line.id, line])).values(),
  ];
}

export async function loadLinesOfShifts(db: Db, shiftIds: readonly string[]) {
  const lineOf = new Map<string, LineRecord>();
  for (const ids of chunksOf(shiftIds)) {
    for (const line of await loadCurrentLines(db, lines =>
      lines.where('shiftId', 'in', ids),
    )) {
      lineOf.set(line.shiftId, line);
    }
  }
  return lineOf;
}

/** Changes a line, or in a locked period its copy, and returns it as changed. */
export async function saveLine(
  tx: Tx,
  { lock }: Period,
  line: LineRecord,
  values: Partial<LineRecord>,
) {
  const saved = { ...line, ...values };
  await (
    lock
      ? tx
          .insertInto('lateLines')
          .values(saved)
          .onConflict(conflict => conflict.column('id').doUpdateSet(values))
      : tx.updateTable('timesheetLines').set(values).where('id', '=', line.id)
  ).execute();
  return saved;
}

/** Gives locked lines their copies, each a revision on, in one statement however many they are. */
export async function copyLines(tx: Tx, lines: LineQuery) {
  const first = await lines.limit(1).executeTakeFirst();
  if (first) {
    const columns = Object.keys(first) as (keyof LineRecord)[];
    const copies = lines
      .clearSelect()
      .select(eb =>
        columns.map(name =>
          (name === 'revision' ? eb(name, '+', 1) : eb.ref(name)).as(name),
        ),
      );
    await tx
      .insertInto('lateLines')
      .columns(columns)
      .expression(copies)
      .execute();
  }
}
