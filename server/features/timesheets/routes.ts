import { timesheetCalls } from '@guard/core/api/timesheets';
import { pricedPeriod, statementOf } from '../../derived/current';
import type { Caller } from '../../platform/http/caller';
import { fetchPage, mapPage } from '../../platform/http/paging';
import {
  presentLine,
  selectLateLines,
  selectPricedLines,
} from '../../records/pricedLines';
import { pageOfRows, placesOf, totalsOf } from '../../records/timesheetRows';
import type { Api } from '../api';
import { memberInView } from './access';
import { registerAdjustmentRoutes } from './adjustmentRoutes';
import { registerDecisionRoutes } from './decisionRoutes';
import { reviewGroups, reviewList } from './reviewList';

export function registerTimesheetRoutes(api: Api) {
  const { route, database, clock } = api;
  const db = database.read;

  /** Prices what the query is about, and narrows a guard's to their own. */
  async function prepared<Query extends { period: string; memberId?: string }>(
    caller: Caller,
    query: Query,
  ) {
    const memberId = memberInView(caller, query.memberId);
    await pricedPeriod(
      database,
      caller.agencyId,
      query.period,
      memberId ? [memberId] : undefined,
    );
    return { ...query, memberId };
  }

  route(timesheetCalls.table, async ({ caller, query }) =>
    pageOfRows(db, await prepared(caller, query)),
  );

  route(timesheetCalls.totals, async ({ caller, query }) =>
    totalsOf(db, await prepared(caller, query)),
  );

  route(timesheetCalls.places, async ({ caller, query }) =>
    placesOf(db, (await prepared(caller, query)).period),
  );

  for (const [call, select] of [
    [timesheetCalls.lines, selectPricedLines],
    [timesheetCalls.lateLines, selectLateLines],
  ] as const) {
    route(call, async ({ caller, query }) => {
      const { period, memberId } = await prepared(caller, query);
      const lines = select(db, period);
      const page = await fetchPage(
        memberId ? lines.where('line.memberId', '=', memberId) : lines,
        query,
        { by: { memberId: 'text', startAt: 'integer', id: 'text' } },
      );
      return mapPage(page, presentLine);
    });
  }

  const priced = async ({ agencyId }: Caller, periodId: string) =>
    (await pricedPeriod(database, agencyId, periodId)).period;

  route(timesheetCalls.review, async ({ caller, query }) =>
    reviewList(db, await priced(caller, query.period), query),
  );

  route(timesheetCalls.causes, async ({ caller, query }) =>
    reviewGroups(db, await priced(caller, query.period), query),
  );

  route(timesheetCalls.statement, ({ caller, params }) =>
    statementOf(database, caller, params.id, clock.now()),
  );

  registerDecisionRoutes(api);
  registerAdjustmentRoutes(api);
}
