import { excusedUntil } from '@guard/core/judge/excuses';
import { MISSED_CLOCK_IN_MS } from '@guard/core/judge/limits';
import type { Flag, FlagListQuery } from '@guard/core/schemas/flag';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { SECOND, toIso, toIsoOrNull } from '@guard/core/time/units';
import {
  sql,
  type InferResult,
  type Selectable,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { z } from 'zod';
import { groupBy } from '../platform/db/groupBy';
import { selectIn } from '../platform/db/selectIn';
import type { Db, Tx } from '../platform/db/types';
import type { Caller } from '../platform/http/caller';
import { found } from '../platform/http/errors';
import type { FlagsTable } from './schema/evidenceTables';

/** The flags that the caller may see, with the names that `toFlag` needs. */
export const flagsOf = (db: Db, caller: Caller) =>
  db
    .selectFrom('flags')
    .innerJoin('shifts', 'shifts.key', 'flags.shiftKey')
    .innerJoin('members', 'members.id', 'flags.memberId')
    .innerJoin('posts', 'posts.id', 'flags.postId')
    .leftJoin('members as acknowledger', 'acknowledger.id', 'acknowledgedBy')
    .leftJoin('members as resolver', 'resolver.id', 'resolvedBy')
    .selectAll('flags')
    .select([
      'shifts.id as shiftId',
      'shifts.status as shiftStatus',
      'shifts.startAt',
      'shifts.clockInAt',
      'shifts.endedAt',
      'shifts.movedByName',
      'members.fullName as memberName',
      'posts.name as postName',
      'acknowledger.fullName as acknowledgedByName',
      'resolver.fullName as resolvedByName',
    ])
    .where('flags.agencyId', '=', caller.agencyId)
    .$if(caller.role === 'guard', own =>
      own.where('flags.memberId', '=', caller.memberId),
    );

type FlagQuery = ReturnType<typeof flagsOf>;
export type FlagRow = InferResult<FlagQuery>[number];

export function filterFlags(all: FlagQuery, query: FlagListQuery) {
  let flags = all;
  for (const field of ['memberId', 'postId', 'kind'] as const) {
    if (query[field]) {
      flags = flags.where(`flags.${field}`, '=', query[field]);
    }
  }
  if (query.shiftId) {
    flags = flags.where('shifts.id', '=', query.shiftId);
  }
  if (query.state && query.state !== 'unresolved') {
    flags = flags.where('flags.state', '=', query.state);
  }
  if (query.state && query.state !== 'resolved') {
    // Spelt as in the partial indexes, which skip the history of handled flags.
    flags = flags.where(sql<SqlBool>`flags.state <> 'resolved'`);
  }
  return flags;
}

export const findFlag = async (db: Db, caller: Caller, id: string) =>
  found(
    await flagsOf(db, caller).where('flags.id', '=', id).executeTakeFirst(),
    'flag',
  );

export async function findFlags(db: Db, caller: Caller, ids: string[]) {
  const flags: FlagRow[] = [];
  // One by one: given a list, SQLite walks all of the agency's flags instead.
  for (const id of new Set(ids)) {
    flags.push(await findFlag(db, caller, id));
  }
  return flags;
}

export const editFlag = (tx: Tx, key: number, edit: Updateable<FlagsTable>) =>
  tx.updateTable('flags').set(edit).where('key', '=', key).execute();

export const notesJson = columnFormat(
  z.array(z.object({ at: z.number(), byName: z.string(), text: z.string() })),
);

export const notesOf = ({ notes }: FlagRow) =>
  notes === null ? [] : notesJson.read(notes);

function endOfLateness({ clockInAt, endedAt, closedAt }: FlagRow) {
  if (clockInAt !== null) {
    return 'clock_in';
  }
  if (endedAt !== null) {
    return 'relief';
  }
  return closedAt === null ? null : 'shift_end';
}

const latenessOf = (row: FlagRow): Flag['lateness'] => ({
  since: toIso(
    excusedUntil({
      startAt: row.startAt,
      afterMove: row.movedByName !== null,
      unawareUntil: row.openedAt - MISSED_CLOCK_IN_MS,
    }),
  ),
  endedBy: endOfLateness(row),
});

export const toFlag = (row: FlagRow): Flag => ({
  id: row.id,
  shiftId: row.shiftId,
  memberId: row.memberId,
  memberName: row.memberName,
  postId: row.postId,
  postName: row.postName,
  kind: row.kind,
  openedAt: toIso(row.openedAt),
  closedAt: toIsoOrNull(row.closedAt),
  durationSec:
    row.closedAt === null
      ? null
      : Math.round((row.closedAt - row.openedAt) / SECOND),
  lateness:
    row.kind === 'missed_clock_in' && !row.withdrawn ? latenessOf(row) : null,
  withdrawn: row.withdrawn === 1,
  withdrawnReason: row.withdrawnReason,
  possiblyGpsError: row.possiblyGpsError === 1,
  cause: row.withdrawn ? null : row.cause,
  batteryPct: row.withdrawn ? null : row.batteryPct,
  state: row.state,
  outcome: row.outcome,
  note: row.note,
  notes: notesOf(row).map(note => ({ ...note, at: toIso(note.at) })),
  acknowledgedAt: toIsoOrNull(row.acknowledgedAt),
  acknowledgedByName: row.acknowledgedByName,
  resolvedAt: toIsoOrNull(row.resolvedAt),
  resolvedByName: row.resolvedByName,
  explanation: row.explanation,
  explainedAt: toIsoOrNull(row.explainedAt),
});

export type StandingFlag = Selectable<FlagsTable>;

/** The time that a flag's outcome is about. A clock-in is late from the start, though it is flagged only later. */
export const timeOfFlag = (
  { kind, openedAt, closedAt }: StandingFlag,
  shift: { startAt: number; endAt: number },
) => ({
  from: kind === 'missed_clock_in' ? shift.startAt : openedAt,
  to: closedAt ?? shift.endAt,
});

/** Each shift's flags that are not withdrawn, oldest first. */
export async function loadStandingFlags(db: Db, shiftKeys: number[]) {
  const flags = await selectIn(shiftKeys, keys =>
    db
      .selectFrom('flags')
      .selectAll()
      .where('shiftKey', 'in', keys)
      .where('withdrawn', '=', 0)
      .orderBy('openedAt')
      .orderBy('key'),
  );
  return groupBy(flags, flag => flag.shiftKey);
}
