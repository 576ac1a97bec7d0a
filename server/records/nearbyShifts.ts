import { type ShiftShare, takenBy } from '@guard/core/pay/otherShifts';
import { earnedSpans } from '@guard/core/pay/paidTime';
import { heldSpans } from '@guard/core/roster/heldTime';
import type { Span } from '@guard/core/time/spans';
import { DAY } from '@guard/core/time/units';
import type { InferResult } from 'kysely';
import type { Db } from '../platform/db/types';
import { loadLinesOfShifts } from './currentLines';
import { evidenceJson, type LineRecord, overrideOf } from './lines';

/** Shifts that start further apart cannot pay the same time, by any override or claim. */
export const SHIFT_REACH = 3 * DAY;

export const placedShifts = (db: Db) =>
  db
    .selectFrom('shifts')
    .select([
      'id',
      'agencyId',
      'memberId',
      'postId',
      'startAt',
      'endAt',
      'endedAt',
      'status',
    ]);

export type ShiftWithLine = InferResult<
  ReturnType<typeof placedShifts>
>[number] & { line: LineRecord | undefined };

export async function withLines(
  db: Db,
  query: ReturnType<typeof placedShifts>,
): Promise<ShiftWithLine[]> {
  const shifts = await query.execute();
  const lineOf = await loadLinesOfShifts(
    db,
    shifts.map(shift => shift.id),
  );
  return shifts.map(shift => ({ ...shift, line: lineOf.get(shift.id) }));
}

/** An override still counts while a late clock-in keeps its shift open. */
const storedTime = ({ line, status }: ShiftWithLine) =>
  line && (line.standing || (line.override && status !== 'cancelled'))
    ? evidenceJson.read(line.evidence).time
    : null;

export function shareOf(
  shift: ShiftWithLine,
  time = storedTime(shift),
): ShiftShare {
  const { startAt, status, line } = shift;
  return {
    startAt,
    status,
    held: heldSpans(shift),
    earned: time ? earnedSpans(time, line ? overrideOf(line) : null) : [],
  };
}

/** What a guard's shifts around these times hold and pay, apart from one of them. */
export async function loadOtherShares(
  db: Db,
  memberId: string,
  around: Span,
  exceptShiftId?: string,
) {
  const shifts = await withLines(
    db,
    placedShifts(db)
      .where('memberId', '=', memberId)
      .where('startAt', '>', around.from - SHIFT_REACH)
      .where('startAt', '<', around.to + SHIFT_REACH),
  );
  return shifts
    .filter(shift => shift.id !== exceptShiftId)
    .map(shift => shareOf(shift));
}

/** The time that no override or claim of this shift may pay. */
export const loadTakenTime = async (
  db: Db,
  shiftId: string,
  { memberId, startAt }: { memberId: string; startAt: number },
) =>
  takenBy(
    await loadOtherShares(
      db,
      memberId,
      { from: startAt, to: startAt },
      shiftId,
    ),
  );
