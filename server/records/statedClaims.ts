// What commanders and guards have claimed. Whoever writes one then calls `claimsChanged`.
import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@guard/core/schemas/audit';
import type { ClaimKind } from '@guard/core/schemas/claim';
import type { Span } from '@guard/core/time/spans';
import { toIso } from '@guard/core/time/units';
import type { Selectable } from 'kysely';
import type { Db, Tables, Tx } from '../platform/db/types';
import type { Caller } from '../platform/http/caller';
import { detailsOf, recordAudit } from './audit';
import { loadLinesOfShifts } from './currentLines';
import { decidedOn } from './lines';
import { nameOf } from './members';
import { nameShift, type ShiftRow } from './shifts';

export type NewClaim = Span & {
  kind: ClaimKind;
  reason: string;
  flagKey?: number | null;
};

export const sourceOf = ({ role }: Caller) =>
  role === 'guard' ? 'guard' : 'commander';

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

/** Returns the claim's id. */
export async function recordClaim(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  claim: NewClaim,
  now: number,
) {
  const id = randomUUID();
  await tx
    .insertInto('claims')
    .values({
      ...claim,
      id,
      shiftKey: shift.key,
      source: sourceOf(caller),
      byName: await nameOf(tx, caller.memberId),
      createdAt: now,
      active: 1,
    })
    .execute();
  await auditClaim(tx, caller, 'claim.made', shift, claim, now);
  return id;
}

export async function isDecided(db: Db, shiftId: string, claimId: string) {
  const lines = await loadLinesOfShifts(db, [shiftId]);
  const { decisions } = decidedOn(lines.get(shiftId));
  return decisions.some(decision => decision.claimId === claimId);
}

export async function markWithdrawn(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  claim: Selectable<Tables['claims']>,
  now: number,
) {
  await tx
    .updateTable('claims')
    .set({ active: 0 })
    .where('key', '=', claim.key)
    .execute();
  await auditClaim(tx, caller, 'claim.withdrawn', shift, claim, now);
}
