import { figuresOf } from '@guard/core/pay/account';
import { listBuckets } from '@guard/core/pay/buckets';
import type { Period } from '@guard/core/periods/periodBook';
import type {
  TimesheetFilter,
  TimesheetRow,
} from '@guard/core/schemas/timesheet';
import { chunksOf } from '../../platform/db/chunks';
import { groupBy } from '../../platform/db/groupBy';
import type { Db } from '../../platform/db/types';
import { eachPage } from '../../platform/http/paging';
import { statusOf } from '../../records/lineReview';
import {
  clientKey,
  decidedOn,
  evidenceJson,
  pricingJson,
  totalMinutes,
} from '../../records/lines';
import { selectPricedLines, type PricedLine } from '../../records/pricedLines';
import type { TimesheetRowsTable } from '../../records/schema/payrollTables';
import {
  BY_NAME,
  presentRow,
  scopeOf,
  selectRows,
} from '../../records/timesheetRows';

// Each batch takes a millisecond or two to read, and other requests run in between.
const ROWS_PER_BATCH = 100;
const GUARDS_WITH_LINES_PER_BATCH = 10;
/** About as much work as one guard's lines. */
const ROWS_PER_STEP = 10;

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

const LINE_COLUMNS = [
  'memberId',
  'postId',
  'evidence',
  'pricing',
  'override',
  'decisions',
] as const;
type StoredLine = Pick<PricedLine, (typeof LINE_COLUMNS)[number]>;

function readLine(record: StoredLine) {
  const evidence = evidenceJson.read(record.evidence);
  const pricing = pricingJson.read(record.pricing);
  const { override, decisions } = decidedOn(record);
  return {
    postId: record.postId,
    evidence,
    time: evidence.time,
    pricing,
    override,
    decisions,
    enteredTimes: override?.kind === 'times' ? override : null,
    paidMin: totalMinutes(pricing.buckets),
  };
}
export type Line = ReturnType<typeof readLine>;

export const wasAbsent = ({ evidence, time, paidMin }: Line) =>
  statusOf(evidence) === 'missed' &&
  paidMin === 0 &&
  figuresOf(time).absentMin > 0;

const isSummedIn = ({ scope, scopeKey }: TimesheetRowsTable, line: Line) =>
  scope === 'all' ||
  scopeKey ===
    (scope === 'post' ? line.postId : clientKey(line.pricing.client));

export interface RowWithLines {
  row: TimesheetRow;
  lines: Line[];
}

async function storedLinesOf(db: Db, periodId: string, memberIds: string[]) {
  const records = await selectPricedLines(db, periodId)
    .clearSelect()
    .select(LINE_COLUMNS)
    .where('line.memberId', 'in', memberIds)
    .$narrowType<{ pricing: string }>()
    .execute();
  return groupBy(records, record => record.memberId);
}

export async function* rowBatches(db: Db, filter: TimesheetFilter) {
  for await (const rows of pagesOfRows(db, filter, ROWS_PER_BATCH)) {
    for (const few of chunksOf(rows, ROWS_PER_STEP)) {
      yield few.map(presentRow);
    }
  }
}

/** Each row that sums any lines, with those lines. */
export async function* rowsWithLines(
  db: Db,
  filter: TimesheetFilter,
  scope = scopeOf(filter),
): AsyncGenerator<RowWithLines> {
  const limit = GUARDS_WITH_LINES_PER_BATCH;
  for await (const rows of pagesOfRows(db, filter, limit, scope)) {
    const memberIds = rows.map(row => row.memberId);
    const stored = await storedLinesOf(db, filter.period, memberIds);
    // Parsed as they are taken: a whole batch would outlive the quick collections of garbage.
    for (const row of rows) {
      const lines = (stored.get(row.memberId) ?? [])
        .map(readLine)
        .filter(line => isSummedIn(row, line))
        .sort((a, b) => a.time.startAt - b.time.startAt);
      if (lines.length > 0) {
        yield { row: presentRow(row), lines };
      }
    }
  }
}

const shiftEntry = (row: TimesheetRow, line: Line, zone: string) => ({
  row,
  line,
  zone,
  figures: figuresOf(line.time),
  buckets: listBuckets(line.pricing.buckets),
});
export type ShiftEntry = ReturnType<typeof shiftEntry>;

/** A guard's shifts at a time. */
export async function* shiftBatches(
  db: Db,
  { timezone }: Period,
  filter: TimesheetFilter,
) {
  for await (const { row, lines } of rowsWithLines(db, filter)) {
    yield lines.map(line => shiftEntry(row, line, timezone));
  }
}

/** Client by client, so that each one's pages can be taken off the pile together. */
export function timeRecords(db: Db, filter: TimesheetFilter) {
  const asked = scopeOf(filter);
  const scope = asked.scope === 'all' ? ({ scope: 'client' } as const) : asked;
  return rowsWithLines(db, filter, scope);
}
