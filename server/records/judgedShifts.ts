import type { InferResult } from 'kysely';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db } from '../platform/db/types';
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
      'keepsFirstRules',
      'startAt',
      'endAt',
      'status',
      'clockInAt',
      'closedAt',
      'closedBy',
      'endedAt',
      'orderedAt',
      'formerTerms',
      'movedByName',
      'version',
      'state',
      'deadline',
      'removedVersion',
      'queuedUntil',
      'backlogBeganAt',
    ]);

type Row = InferResult<ReturnType<typeof judgedShifts>>[number];

/** A shift, with how it was last judged. */
export type JudgedShift = Omit<Row, 'state'> & { state: JudgingState | null };

const rowsById = prepareForList('text', (db, ids: List<string>) =>
  judgedShifts(db).where('id', 'in', ids),
);

const rowsByKey = prepareForList('bigint', (db, keys: List<number>) =>
  judgedShifts(db).where('key', 'in', keys),
);

const toJudgedShift = (row: Row): JudgedShift => ({
  ...row,
  state: readState(row),
});

export const loadJudgedShifts = async (db: Db, ids: readonly string[]) =>
  (await rowsById(db, ids)).map(toJudgedShift);

export const loadJudgedShiftsByKey = async (db: Db, keys: readonly number[]) =>
  (await rowsByKey(db, keys)).map(toJudgedShift);

/** A `removedVersion` later than every real one. */
export const ON_MAP = Number.MAX_SAFE_INTEGER;
