import { clockInOpensAt } from '@guard/core/judge/facts';
import { overlapOf } from '@guard/core/pay/otherShifts';
import { CLAIM_REACH_MS } from '@guard/core/schemas/claim';
import type { Span } from '@guard/core/time/spans';
import { MINUTE } from '@guard/core/time/units';
import { claimsChanged, flagsChanged } from '../../derived/changes';
import { currentClaims } from '../../derived/current';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, refusal } from '../../platform/http/errors';
import { detailsOf } from '../../records/audit';
import { editFlag } from '../../records/flags';
import { loadTakenTime } from '../../records/nearbyShifts';
import { findShift, type ShiftRow } from '../../records/shifts';
import {
  isDecided,
  markWithdrawn,
  type NewClaim,
  recordClaim,
  sourceOf,
} from '../../records/statedClaims';

/** From the guard, and from commanders. */
const MAX_PER_SHIFT = 20;

async function assertFits(tx: Tx, shift: ShiftRow, claim: Span, now: number) {
  const badTimes = (message: string, field: string) =>
    refusal('claim_times', message, field);
  if (now < clockInOpensAt(shift)) {
    throw refusal('too_early', 'Time can be claimed once the shift has begun.');
  }
  if (claim.to - claim.from < MINUTE) {
    throw badTimes('The end must come after the start.', 'to');
  }
  if (claim.from < shift.startAt) {
    throw badTimes('A claim cannot begin before its shift.', 'from');
  }
  if (claim.to > shift.endAt + CLAIM_REACH_MS) {
    throw badTimes(
      "A claim can reach at most 12 hours past its shift's end.",
      'to',
    );
  }
  if (overlapOf([claim], await loadTakenTime(tx, shift.id, shift)).length > 0) {
    throw badTimes(
      "These times run into another of this guard's shifts.",
      'to',
    );
  }
}

/** The same claim made again is the same claim. */
async function addClaim(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  claim: NewClaim,
  now: number,
) {
  const earlier = await tx
    .selectFrom('claims')
    .selectAll()
    .where('shiftKey', '=', shift.key)
    .where('source', '=', sourceOf(caller))
    .where('flagKey', 'is', null)
    .execute();
  const same = earlier.find(
    each => each.active && detailsOf({ ...claim }, each).length === 0,
  );
  if (same) {
    return { id: same.id, shiftId: shift.id, isNew: false };
  }
  await assertFits(tx, shift, claim, now);
  if (earlier.length >= MAX_PER_SHIFT) {
    throw refusal('too_many', `A shift takes at most ${MAX_PER_SHIFT} claims.`);
  }
  const id = await recordClaim(tx, caller, shift, claim, now);
  return { id, shiftId: shift.id, isNew: true };
}

/** Claims time on each of these shifts, and returns the claims as they then stand. */
export async function makeClaims(
  tx: Tx,
  caller: Caller,
  wanted: { shift: ShiftRow; claim: NewClaim }[],
  now: number,
) {
  const added = [];
  for (const { shift, claim } of wanted) {
    added.push(await addClaim(tx, caller, shift, claim, now));
  }
  const changed = added.filter(each => each.isNew).map(each => each.shiftId);
  await claimsChanged(tx, changed, now);
  const claims = [];
  for (const { id, shiftId } of added) {
    const current = await currentClaims(tx, shiftId, now);
    claims.push(
      found(
        current.find(each => each.id === id),
        'claim',
      ),
    );
  }
  return claims;
}

/** Returns the id of its shift. */
export async function withdrawClaim(
  tx: Tx,
  caller: Caller,
  id: string,
  now: number,
) {
  const claim = found(
    await tx
      .selectFrom('claims')
      .innerJoin('shifts', 'shifts.key', 'claims.shiftKey')
      .selectAll('claims')
      .select('shifts.id as shiftId')
      .where('claims.id', '=', id)
      .where('agencyId', '=', caller.agencyId)
      .executeTakeFirst(),
    'claim',
  );
  const shift = await findShift(tx, caller, claim.shiftId);
  if (claim.source !== sourceOf(caller)) {
    throw refusal(
      'not_yours',
      "A guard's claim is the guard's to withdraw, and a commander's a commander's.",
    );
  }
  if (await isDecided(tx, shift.id, id)) {
    throw refusal(
      'claim_decided',
      'HR has decided this claim, so it cannot be withdrawn.',
    );
  }
  if (claim.active) {
    await markWithdrawn(tx, caller, shift, claim, now);
    await claimsChanged(tx, [shift.id], now);
    if (claim.flagKey !== null) {
      await editFlag(tx, claim.flagKey, { outcome: null });
      const flag = { shiftId: shift.id, shiftStatus: shift.status };
      await flagsChanged(tx, caller.agencyId, [flag], now);
    }
  }
  return shift.id;
}
