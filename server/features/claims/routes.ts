import { claimCalls } from '@guard/core/api/claims';
import { heldSpans } from '@guard/core/roster/heldTime';
import { currentClaims } from '../../derived/current';
import { wholePage } from '../../platform/http/paging';
import { findShift } from '../../records/shifts';
import type { Api } from '../api';
import { makeClaims, withdrawClaim } from './makeClaim';

export function registerClaimRoutes({
  route,
  act,
  database: { read },
  clock,
}: Api) {
  route(claimCalls.list, async ({ caller, params }) => {
    const { id } = await findShift(read, caller, params.id);
    return wholePage(await currentClaims(read, id, clock.now()));
  });

  act(claimCalls.create, async (tx, { caller, params, body, now }) => {
    const times = { from: Date.parse(body.from), to: Date.parse(body.to) };
    const shift = await findShift(tx, caller, params.id);
    const claim = { ...body, ...times };
    return (await makeClaims(tx, caller, [{ shift, claim }], now))[0]!;
  });

  act(claimCalls.createForShifts, async (tx, { caller, body, now }) => {
    const { shiftIds, ...said } = body;
    const wanted = [];
    for (const id of new Set(shiftIds)) {
      const shift = await findShift(tx, caller, id);
      const [times = { from: shift.startAt, to: shift.endAt }] =
        heldSpans(shift);
      wanted.push({ shift, claim: { ...said, ...times } });
    }
    return wholePage(await makeClaims(tx, caller, wanted, now));
  });

  for (const call of [claimCalls.withdraw, claimCalls.withdrawOwn]) {
    act(call, async (tx, { caller, params, now }) => {
      const shiftId = await withdrawClaim(tx, caller, params.id, now);
      return wholePage(await currentClaims(tx, shiftId, now));
    });
  }
}
