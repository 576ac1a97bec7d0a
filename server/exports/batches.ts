import type { TimesheetFilter } from '@guard/core/schemas/timesheet';
import type { TimesheetRowsTable } from '../db/payrollTables';
import type { Db } from '../db/tables';
import { eachPage } from '../http/paging';
import { groupBy } from '../db/groupBy';
import { presentLine, selectPricedLines } from '../timesheets/lines/readLines';
import { clientKey } from '../timesheets/pricing/sumRows';
import { BY_NAME, presentRow, scopeOf, selectRows } from '../timesheets/rows';
import type { TimeRecord } from './dtr/frame';

// Each batch is a few milliseconds of work, and other requests run in between.
const ROWS_PER_BATCH = 100;
const GUARDS_WITH_LINES_PER_BATCH = 10;

function pagesOfRows(
  db: Db,
  filter: TimesheetFilter,
  limit: number,
  scope = scopeOf(filter),
) {
  const rows = selectRows(db, filter, scope).selectAll();
  const by =
    scope.scopeKey === undefined
      ? ({ scopeKey: 'text', ...BY_NAME } as const)
      : BY_NAME;
  return eachPage(rows, limit, { by });
}

/** Each row with the lines that it sums. */
async function withLines(db: Db, periodId: string, rows: TimesheetRowsTable[]) {
  const records = await selectPricedLines(db, periodId)
    .where(
      'line.memberId',
      'in',
      rows.map(row => row.memberId),
    )
    .execute();
  const linesOf = groupBy(
    records.sort((a, b) => a.startAt - b.startAt).map(presentLine),
    line => line.memberId,
  );
  return rows.map(row => ({
    row,
    lines: (linesOf.get(row.memberId) ?? []).filter(
      line =>
        row.scope === 'all' ||
        row.scopeKey ===
          (row.scope === 'post' ? line.postId : clientKey(line.client)),
    ),
  }));
}

export async function* rowBatches(db: Db, filter: TimesheetFilter) {
  for await (const rows of pagesOfRows(db, filter, ROWS_PER_BATCH)) {
    yield rows.map(presentRow);
  }
}

export async function* lineBatches(db: Db, filter: TimesheetFilter) {
  for await (const rows of pagesOfRows(
    db,
    filter,
    GUARDS_WITH_LINES_PER_BATCH,
  )) {
    yield (await withLines(db, filter.period, rows)).flatMap(
      each => each.lines,
    );
  }
}

/** Client by client, so that each one's pages can be taken off the pile together. */
export async function* timeRecords(
  db: Db,
  filter: TimesheetFilter,
): AsyncGenerator<TimeRecord> {
  const asked = scopeOf(filter);
  const scope = asked.scope === 'all' ? ({ scope: 'client' } as const) : asked;
  for await (const rows of pagesOfRows(
    db,
    filter,
    GUARDS_WITH_LINES_PER_BATCH,
    scope,
  )) {
    for (const { row, lines } of await withLines(db, filter.period, rows)) {
      if (lines[0]) {
        yield { client: lines[0].client, row: presentRow(row), lines };
      }
    }
  }
}
