import { toPesos } from '@guard/core/money/pesos';
import type {
  TimesheetFilter,
  TimesheetRow,
  TimesheetSort,
  TimesheetTotals,
} from '@guard/core/schemas/timesheet';
import { holdsWords } from '../platform/db/search';
import { selectIn } from '../platform/db/selectIn';
import type { Db } from '../platform/db/types';
import { refusal } from '../platform/http/errors';
import {
  eachPage,
  fetchPage,
  type PageOrder,
  type PageRequest,
} from '../platform/http/paging';
import { bucketsJson, clientKey } from './lines';
import { presentBuckets, presentPay } from './pricedLines';
import type { TimesheetRowsTable } from './schema/payrollTables';

type Scope = Pick<TimesheetRowsTable, 'scope'> & { scopeKey?: string };

export function scopeOf({ postId, client }: TimesheetFilter): Scope {
  if (postId && client) {
    throw refusal(
      'invalid',
      'Filter by a post or by a client, not both.',
      'client',
    );
  }
  if (postId) {
    return { scope: 'post', scopeKey: postId };
  }
  return client
    ? { scope: 'client', scopeKey: clientKey(client) }
    : { scope: 'all', scopeKey: '' };
}

export function selectRows(
  db: Db,
  filter: TimesheetFilter,
  { scope, scopeKey } = scopeOf(filter),
) {
  const { period, memberId, search } = filter;
  let rows = db
    .selectFrom('timesheetRows')
    .where('periodId', '=', period)
    .where('scope', '=', scope);
  if (scopeKey !== undefined) {
    rows = rows.where('scopeKey', '=', scopeKey);
  }
  if (memberId) {
    rows = rows.where('memberId', '=', memberId);
  }
  return search
    ? rows.where(holdsWords('timesheetRows.searchText', search))
    : rows;
}

export const BY_NAME = { sortName: 'text', memberId: 'text' } as const;

function rowOrder(sort: TimesheetSort): PageOrder['by'] {
  switch (sort) {
    case 'fullName':
      return BY_NAME;
    case 'employeeNo':
      return { sortEmployeeNo: 'text', memberId: 'text' };
    default:
      return { [sort]: 'integer', ...BY_NAME };
  }
}

/** Each is also in the index `timesheetRows_sums`. */
const SUMMED = [
  'lines',
  'unreviewedLines',
  'scheduledMin',
  'verifiedMin',
  'deductedMin',
  'paidMin',
  'grossPay',
  'premiumPay',
  'totalPay',
  'adjustments',
] as const;
type Sums = Record<(typeof SUMMED)[number], number>;

const presentSums = (sums: Sums) => ({
  lines: sums.lines,
  unreviewedLines: sums.unreviewedLines,
  scheduledMin: sums.scheduledMin,
  verifiedMin: sums.verifiedMin,
  deductedMin: sums.deductedMin,
  paidMin: sums.paidMin,
  ...presentPay(sums),
  adjustments: toPesos(sums.adjustments),
});

export const presentRow = (row: TimesheetRowsTable): TimesheetRow => ({
  memberId: row.memberId,
  fullName: row.fullName,
  employeeNo: row.employeeNo,
  ...presentSums(row),
  overriddenLines: row.overriddenLines,
  buckets: presentBuckets(bucketsJson.read(row.buckets)),
});

/** Sorts ids alone and then reads the page, since sorting whole rows costs several times as much. */
export async function pageOfRows(
  db: Db,
  query: TimesheetFilter &
    PageRequest & { sort: TimesheetSort; order: 'asc' | 'desc' },
) {
  const { items, nextCursor } = await fetchPage(
    selectRows(db, query).select('memberId'),
    query,
    {
      by: rowOrder(query.sort),
      descending: query.order === 'desc',
    },
  );
  const memberIds = items.map(item => item.memberId);
  const rows = await selectIn(memberIds, ids =>
    selectRows(db, query).selectAll().where('memberId', 'in', ids),
  );
  const rowOf = new Map(rows.map(row => [row.memberId, presentRow(row)]));
  return { items: memberIds.flatMap(id => rowOf.get(id) ?? []), nextCursor };
}

export async function totalsOf(
  db: Db,
  filter: TimesheetFilter,
): Promise<TimesheetTotals> {
  const totals = await selectRows(db, filter)
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('guards'),
      ...SUMMED.map(column =>
        fn.coalesce(fn.sum<number>(column), lit(0)).as(column),
      ),
    ])
    .executeTakeFirstOrThrow();
  return { guards: totals.guards, ...presentSums(totals) };
}

const PLACES_PER_READ = 100;
const { compare } = new Intl.Collator('en', { numeric: true });

export const byName = (a: { name: string }, b: { name: string }) =>
  compare(a.name, b.name);

export async function placesOf(db: Db, period: string) {
  const placesIn = async (scope: 'post' | 'client') => {
    const named = selectRows(db, { period }, { scope })
      .select(({ fn }) => fn.min('scopeName').as('name'))
      .select('scopeKey')
      .groupBy('scopeKey');
    const places: { id: string; name: string }[] = [];
    for await (const page of eachPage(named, PLACES_PER_READ, {
      by: { scopeKey: 'text' },
    })) {
      places.push(
        ...page.map(({ scopeKey, name }) => ({ id: scopeKey, name })),
      );
    }
    return places.sort(byName);
  };
  return {
    posts: await placesIn('post'),
    clients: (await placesIn('client')).map(client => client.name),
  };
}
