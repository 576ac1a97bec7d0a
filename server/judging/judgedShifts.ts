import type { InferResult } from 'kysely';
import { selectIn } from '../db/selectIn';
import type { Db } from '../db/tables';
import { readState, type JudgingState } from './judgingState';

const judgedShifts = (db: Db) =>
  db
    .selectFrom('shifts')
    .leftJoin('judgings', 'judgings.shiftKey', 'shifts.key')
    .select([
      'key',
      'id',
      'shifts.agencyId',
      'memberId',
      'postId',
      'startAt',
      'endAt',
      'status',
      'clockInAt',
      'closedAt',
      'closedBy',
      'endedAt',
      'version',
      'state',
      'leftMapNo',
    ]);

type Row = InferResult<ReturnType<typeof judgedShifts>>[number];

/** A shift, with how it was last judged. */
export type JudgedShift = Omit<Row, 'state'> & { state: JudgingState | null };

export async function loadJudgedShifts(
  db: Db,
  by: 'id' | 'key',
  values: readonly (string | number)[],
): Promise<JudgedShift[]> {
  const rows = await selectIn(values, chunk =>
    judgedShifts(db).where(by, 'in', chunk),
  );
  return rows.map(row => ({ ...row, state: readState(row) }));
}
