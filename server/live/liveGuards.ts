import { excursionAt, judgeShift } from '@guard/core/judge/judgeShift';
import type { LiveGuard } from '@guard/core/schemas/live';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { InferResult } from 'kysely';
import type { Db } from '../db/tables';
import { toLocationPing } from '../evidence/pingRows';
import { eachPage } from '../http/paging';
import { readState } from '../judging/judgingState';
import { ON_MAP } from '../judging/saveJudgings';

/** Uploads get their turn between two reads of this many. */
export const ROWS_PER_READ = 250;
const REMOVED_MAX_ITEMS = 500;

const judgingsOf = (db: Db, agencyId: string) =>
  db
    .selectFrom('judgings')
    .innerJoin('shifts', 'shifts.key', 'judgings.shiftKey')
    .where('judgings.agencyId', '=', agencyId);

const onMap = (db: Db, agencyId: string) =>
  judgingsOf(db, agencyId)
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .select([
      'shiftKey',
      'shifts.id as shiftId',
      'memberId',
      'postId',
      'fullName',
      'version',
      'state',
    ])
    .where('leftMapNo', '=', ON_MAP);

type Row = InferResult<ReturnType<typeof onMap>>[number];

function toLiveGuard(row: Row): LiveGuard | null {
  const stored = readState(row);
  if (!stored) {
    // The timer is about to judge it afresh, which sends it as a change.
    return null;
  }
  const { facts, trail, judgedAt, lastPing, position } = stored;
  const state = judgeShift(facts, trail, judgedAt).liveState;
  const excursion = excursionAt(facts, trail, judgedAt);
  return (
    state && {
      memberId: row.memberId,
      fullName: row.fullName,
      shiftId: row.shiftId,
      postId: row.postId,
      state,
      startAt: toIso(facts.startAt),
      endAt: toIso(facts.endAt),
      clockInAt: toIsoOrNull(facts.clockInAt),
      lastPing: lastPing && toLocationPing(row.shiftId, lastPing),
      position: position && { ...position, at: toIso(position.at) },
      outsideSince: toIsoOrNull(excursion?.since ?? null),
      inBreach: excursion?.inBreach ?? false,
    }
  );
}

/** The guards on the map of whom there is news after `seenNo`. */
export async function* liveGuardBatches(
  db: Db,
  agencyId: string,
  seenNo: number,
) {
  const withNews = onMap(db, agencyId).where('liveNo', '>', seenNo);
  const order = { by: { shiftKey: 'integer' } } as const;
  for await (const rows of eachPage(withNews, ROWS_PER_READ, order)) {
    yield rows.map(toLiveGuard).filter(guard => guard !== null);
  }
}

/** The shifts that left the map after `seenNo`; null if they are too many to list. */
export async function loadRemovedIds(db: Db, agencyId: string, seenNo: number) {
  const rows = await judgingsOf(db, agencyId)
    .select('shifts.id')
    .where('leftMapNo', '>', seenNo)
    .where('leftMapNo', '<', ON_MAP)
    .limit(REMOVED_MAX_ITEMS)
    .execute();
  return rows.length < REMOVED_MAX_ITEMS ? rows.map(row => row.id) : null;
}
