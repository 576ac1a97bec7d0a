import { presenceCalls } from '@guard/core/api/presence';
import { toIso } from '@guard/core/time/units';
import { fetchPage, mapPage, wholePage } from '../../platform/http/paging';
import { loadChecks } from '../../records/presenceChecks';
import { phoneSharersOf } from '../../records/sharedPhones';
import { loadFacts } from '../../records/shiftEvidence';
import { findShift } from '../../records/shifts';
import type { Api } from '../api';
import { askForCheck } from './askForCheck';

export function registerPresenceRoutes({ route, act, database, clock }: Api) {
  const { read } = database;

  route(presenceCalls.checks, async ({ params, caller }) => {
    const shift = await findShift(read, caller, params.id);
    const [loaded] = await loadFacts(read, [shift]);
    return wholePage(await loadChecks(read, loaded!, clock.now()));
  });

  act(presenceCalls.ask, async (tx, { params, caller, now }) =>
    askForCheck(tx, caller, await findShift(tx, caller, params.id), now),
  );

  route(presenceCalls.phoneSharers, async ({ params, query, caller }) => {
    const { key } = await findShift(read, caller, params.id);
    const page = await fetchPage(phoneSharersOf(read, key), query, {
      by: { 'other.at': 'integer', 'other.id': 'text' },
    });
    return mapPage(page, row => ({
      eventId: row.id,
      at: toIso(row.at),
      shiftId: row.shiftId,
      memberId: row.memberId,
      memberName: row.memberName,
      postName: row.postName,
    }));
  });
}
