import { randomUUID } from 'node:crypto';
import { holidayCalls } from '@guard/core/api/holidays';
import type { Holiday } from '@guard/core/schemas/holiday';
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

export function registerHolidayRoutes({ route, database, clock }: Api) {
  const change = (actor: Actor, id: string, changes: Partial<Holiday>) =>
    database.write(async tx => {
      const before = await findHoliday(tx, actor.agencyId, id);
      return saveHoliday(
        tx,
        actor,
        { ...before, ...changes },
        before,
        clock.now(),
      );
    });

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

  route(holidayCalls.create, ({ caller, body }) => {
    const holiday = { id: randomUUID(), postIds: [], active: true, ...body };
    return database.write(tx =>
      saveHoliday(tx, caller, holiday, null, clock.now()),
    );
  });

  route(holidayCalls.update, ({ caller, params, body }) =>
    change(caller, params.id, body),
  );

  route(holidayCalls.remove, ({ caller, params }) =>
    change(caller, params.id, { active: false }),
  );
}
