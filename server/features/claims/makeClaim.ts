import { randomUUID } from 'node:crypto';
import { clockInOpensAt } from '@guard/core/judge/facts';
import { overlapOf } from '@guard/core/pay/otherShifts';
import type { AuditAction } from '@guard/core/schemas/audit';
import { CLAIM_REACH_MS, type ClaimKind } from '@guard/core/schemas/claim';
import type { Span } from '@guard/core/time/spans';
import { MINUTE, toIso } from '@guard/core/time/units';
import { claimsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { loadLinesOfShifts } from '../../records/currentLines';
import { decidedOn } from '../../records/lines';
import { nameOf } from '../../records/members';
import { loadTakenTime } from '../../records/nearbyShifts';
import { findShift, nameShift, type ShiftRow } from '../../records/shifts';

/** From the guard, and from commanders. */
const MAX_PER_SHIFT = 20;

type NewClaim = Span & { kind: ClaimKind; reason: string };

const sourceOf = ({ role }: Caller) =>
  role === 'guard' ? 'guard' : 'commander';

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

const auditClaim = (
  tx: Tx,
  caller: Caller,
  action: AuditAction,
  shift: ShiftRow,
  claim: NewClaim,
  at: number,
) =>
  recordAudit(tx, caller, {
    at,
    action,
    subjectId: shift.id,
    subject: nameShift(shift),
    details: detailsOf({
      startAt: toIso(claim.from),
      endAt: toIso(claim.to),
      reason: claim.reason,
    }),
  });

/** Returns the claim's id. The same claim made again is the same claim. */
export async function makeClaim(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  claim: NewClaim,
  now: number,
) {
  const source = sourceOf(caller);
  const earlier = await tx
    .selectFrom('claims')
    .selectAll()
    .where('shiftKey', '=', shift.key)
    .where('source', '=', source)
    .execute();
  const same = earlier.find(
    each => each.active && detailsOf({ ...claim }, each).length === 0,
  );
  if (same) {
    return same.id;
  }
  await assertFits(tx, shift, claim, now);
  if (earlier.length >= MAX_PER_SHIFT) {
    throw refusal('too_many', `A shift takes at most ${MAX_PER_SHIFT} claims.`);
  }
  const id = randomUUID();
  await tx
    .insertInto('claims')
    .values({
      ...claim,
      id,
      shiftKey: shift.key,
      source,
      byName: await nameOf(tx, caller.memberId),
      createdAt: now,
      active: 1,
    })
    .execute();
  await auditClaim(tx, caller, 'claim.made', shift, claim, now);
  await claimsChanged(tx, shift.id, now);
  return id;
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
  const { decisions } = decidedOn(
    (await loadLinesOfShifts(tx, [shift.id])).get(shift.id),
  );
  if (decisions.some(decision => decision.claimId === id)) {
    throw refusal(
      'claim_decided',
      'HR has decided this claim, so it cannot be withdrawn.',
    );
  }
  if (claim.active) {
    await tx
      .updateTable('claims')
      .set({ active: 0 })
      .where('key', '=', claim.key)
      .execute();
    await auditClaim(tx, caller, 'claim.withdrawn', shift, claim, now);
    await claimsChanged(tx, shift.id, now);
  }
  return shift.id;
}
