import { randomUUID } from 'node:crypto';
import { holidayCalls } from '@guard/core/api/holidays';
import type { Holiday } from '@guard/core/schemas/holiday';
import type { Tx } from '../../platform/db/types';
import { fetchPage } from '../../platform/http/paging';
import type { Actor } from '../../records/audit';
import {
  checkYear,
  findHoliday,
  presentHolidays,
  selectHolidays,
} from '../../records/holidays';
import type { Api } from '../api';
import { saveHoliday } from './saveHoliday';

async function change(
  tx: Tx,
  actor: Actor,
  id: string,
  changes: Partial<Holiday>,
  now: number,
) {
  const before = await findHoliday(tx, actor.agencyId, id);
  return saveHoliday(tx, actor, { ...before, ...changes }, before, now);
}

export function registerHolidayRoutes({ route, act, database }: Api) {
  route(holidayCalls.list, async ({ caller, query }) => {
    const page = await fetchPage(
      selectHolidays(database.read, caller.agencyId, query.year),
      query,
      {
        by: { date: 'text', id: 'text' },
      },
    );
    return { ...page, items: await presentHolidays(database.read, page.items) };
  });

  route(holidayCalls.year, ({ caller, params }) =>
    checkYear(database.read, caller.agencyId, params.year),
  );

  act(holidayCalls.create, (tx, { caller, body, now }) => {
    const holiday = { id: randomUUID(), postIds: [], active: true, ...body };
    return saveHoliday(tx, caller, holiday, null, now);
  });

  act(holidayCalls.update, (tx, { caller, params, body, now }) =>
    change(tx, caller, params.id, body, now),
  );

  act(holidayCalls.remove, (tx, { caller, params, now }) =>
    change(tx, caller, params.id, { active: false }, now),
  );
}
