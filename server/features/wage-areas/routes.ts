import { randomUUID } from 'node:crypto';
import { wageAreaCalls } from '@guard/core/api/wageAreas';
import { NO_AREA } from '@guard/core/pay/minimumWage';
import type { WageArea } from '@guard/core/schemas/wageArea';
import type { Tx } from '../../platform/db/types';
import { fetchPage } from '../../platform/http/paging';
import type { Actor } from '../../records/audit';
import {
  findWageArea,
  presentWageAreas,
  wageAreasOf,
} from '../../records/wageAreas';
import type { Api } from '../api';
import { checkedTerms, saveWageArea } from './saveWageArea';
import { wageEffect } from './wageEffect';

async function change(
  tx: Tx,
  actor: Actor,
  id: string,
  changes: Partial<WageArea>,
  now: number,
) {
  const before = await findWageArea(tx, actor.agencyId, id);
  return saveWageArea(tx, actor, { ...before, ...changes }, before, now);
}

export function registerWageAreaRoutes({ route, act, database, clock }: Api) {
  const db = database.read;

  route(wageAreaCalls.list, async ({ caller, query }) => {
    const page = await fetchPage(wageAreasOf(db, caller.agencyId), query, {
      by: { sortName: 'text', id: 'text' },
    });
    return { ...page, items: await presentWageAreas(db, page.items) };
  });

  route(wageAreaCalls.effect, async ({ caller: { agencyId }, body }) => {
    const before = body.id
      ? await findWageArea(db, agencyId, body.id)
      : NO_AREA;
    const after = await checkedTerms(db, agencyId, { ...before, ...body });
    return wageEffect(db, agencyId, before, after, clock.now());
  });

  act(wageAreaCalls.create, (tx, { caller, body, now }) => {
    const blank = { ...NO_AREA, id: randomUUID(), active: true, revision: 0 };
    return saveWageArea(tx, caller, { ...blank, ...body }, null, now);
  });

  act(wageAreaCalls.update, (tx, { caller, params, body, now }) =>
    change(tx, caller, params.id, body, now),
  );

  act(wageAreaCalls.remove, (tx, { caller, params, now }) =>
    change(tx, caller, params.id, { active: false, postIds: [] }, now),
  );
}
