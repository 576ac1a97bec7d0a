import { claimCalls } from '@guard/core/api/claims';
import { heldSpans } from '@guard/core/roster/heldTime';
import { currentClaims } from '../../derived/current';
import { found } from '../../platform/http/errors';
import { wholePage } from '../../platform/http/paging';
import { findShift } from '../../records/shifts';
import type { Api } from '../api';
import { makeClaim, withdrawClaim } from './makeClaim';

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

  async function claim(
    ...[tx, caller, shift, wanted, now]: Parameters<typeof makeClaim>
  ) {
    const id = await makeClaim(tx, caller, shift, wanted, now);
    return found(
      (await currentClaims(tx, shift.id, now)).find(each => each.id === id),
      'claim',
    );
  }

  act(claimCalls.create, async (tx, { caller, params, body, now }) => {
    const times = { from: Date.parse(body.from), to: Date.parse(body.to) };
    return claim(
      tx,
      caller,
      await findShift(tx, caller, params.id),
      { ...body, ...times },
      now,
    );
  });

  act(claimCalls.createForShifts, async (tx, { caller, body, now }) => {
    const { shiftIds, ...said } = body;
    const claims = [];
    for (const id of new Set(shiftIds)) {
      const shift = await findShift(tx, caller, id);
      const [times = { from: shift.startAt, to: shift.endAt }] =
        heldSpans(shift);
      claims.push(await claim(tx, caller, shift, { ...said, ...times }, now));
    }
    return wholePage(claims);
  });

  for (const call of [claimCalls.withdraw, claimCalls.withdrawOwn]) {
    act(call, async (tx, { caller, params, now }) => {
      const shiftId = await withdrawClaim(tx, caller, params.id, now);
      return wholePage(await currentClaims(tx, shiftId, now));
    });
  }
}
