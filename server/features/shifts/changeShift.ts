import type { ShiftChange } from '@guard/core/schemas/shift';
import { toIso } from '@guard/core/time/units';
import { shiftsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { formerTermsColumn, formerTermsOf } from '../../records/formerTerms';
import { nameOf } from '../../records/members';
import { assertPeriodsOpen } from '../../records/periods';
import { nameShift, type ShiftRow } from '../../records/shifts';
import { assertNoClash } from './clashes';
import {
  assertLength,
  assertNotCancelled,
  assertNotOverridden,
  nameOfActiveGuard,
  nameOfOpenPost,
} from './shiftChecks';

const hasPings = async (tx: Tx, { key }: ShiftRow) =>
  (await tx
    .selectFrom('pings')
    .select('at')
    .where('shiftKey', '=', key)
    .limit(1)
    .executeTakeFirst()) !== undefined;

/** What is on record belongs to this post from this start, so only the end may move. */
async function assertRecordStaysTrue(
  tx: Tx,
  before: ShiftRow,
  after: ShiftRow,
) {
  const moved = (['postId', 'startAt'] as const).find(
    field => after[field] !== before[field],
  );
  if (moved && before.clockInAt !== null) {
    throw refusal(
      'shift_started',
      'The guard has clocked in, so only the end of this shift can move.',
      moved,
    );
  }
  if (before.endedAt !== null && (moved || after.endAt > before.endAt)) {
    throw refusal(
      'shift_ended',
      'The guard was taken off this shift. Add a new one.',
      moved ?? 'endAt',
    );
  }
  if (moved && (before.claimedBy || (await hasPings(tx, before)))) {
    throw refusal(
      'shift_claimed',
      'Time is claimed on this shift, so only its end can move. Cancel it and add a new one; the claim is kept.',
      moved,
    );
  }
  if (after.endAt < (before.clockInAt ?? 0)) {
    throw refusal(
      'invalid',
      'The shift cannot end before its clock-in.',
      'endAt',
    );
  }
}

const auditedValues = (shift: ShiftRow) => ({
  post: shift.postName,
  guard: shift.memberName,
  startAt: toIso(shift.startAt),
  endAt: toIso(shift.endAt),
});

/** Changes a shift's post or times. It never changes its guard. */
export async function changeShift(
  tx: Tx,
  caller: Caller,
  before: ShiftRow,
  change: Omit<ShiftChange, 'memberId'>,
  now: number,
) {
  const { id, agencyId, memberId } = before;
  const { postId = before.postId } = change;
  const startAt = change.startAt ? Date.parse(change.startAt) : before.startAt;
  const endAt = change.endAt ? Date.parse(change.endAt) : before.endAt;
  const columns = { postId, startAt, endAt };
  const after = { ...before, ...columns };

  assertNotCancelled(before);
  await assertPeriodsOpen(tx, agencyId, [before.startAt, startAt]);
  if (detailsOf(columns, before).length === 0) {
    return;
  }
  assertLength(after);
  await assertRecordStaysTrue(tx, before, after);
  assertNotOverridden(before);
  if (before.clockInAt === null) {
    await nameOfActiveGuard(tx, agencyId, memberId);
  }
  if (postId !== before.postId) {
    after.postName = await nameOfOpenPost(tx, agencyId, postId);
  }
  if (before.endedAt === null) {
    await assertNoClash(tx, {
      agencyId,
      memberId,
      times: [after],
      exceptShiftId: id,
    });
  }

  const former = {
    startAt: before.startAt,
    endAt: before.endAt,
    postId: before.postId,
    changedAt: now,
    changedByName: await nameOf(tx, caller.memberId),
  };
  await tx
    .updateTable('shifts')
    .set({
      ...columns,
      ...formerTermsColumn([...formerTermsOf(before), former]),
    })
    .where('id', '=', id)
    .execute();
  await shiftsChanged(tx, [before], now);
  await recordAudit(tx, caller, {
    at: now,
    action: 'shift.changed',
    subjectId: id,
    subject: nameShift(after),
    details: detailsOf(auditedValues(after), auditedValues(before)),
  });
}
