import { excursionAt, judgeShift } from '@guard/core/judge/judgeShift';
import type { LiveGuard } from '@guard/core/schemas/live';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { Selectable } from 'kysely';
import { foldsOf } from '../../derived/current';
import { type List, prepareForList } from '../../platform/db/prepared';
import type { Db, Tables } from '../../platform/db/types';
import { eachPage } from '../../platform/http/paging';
import { loadStatedClaims } from '../../records/claims';
import { loadJudgedShiftsByKey, ON_MAP } from '../../records/judgedShifts';
import { type JudgingState, readState } from '../../records/judgingState';
import { toLocationPing } from '../../records/pings';
import { presentSpan } from '../../records/pricedLines';
import type { JudgingsTable } from '../../records/schema/evidenceTables';

/** Uploads get their turn between two reads of this many. */
export const ROWS_PER_READ = 100;
const REMOVED_MAX_ITEMS = 500;

const judgingsOf = (db: Db, agencyId: string) =>
  db.selectFrom('judgings').where('judgings.agencyId', '=', agencyId);

/** Not joined to the judgings, or PostgreSQL walks every past shift to keep their order. */
const loadNames = prepareForList('integer', (db, shiftKeys: List<number>) =>
  db
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .select(['key', 'shifts.id as shiftId', 'memberId', 'postId', 'fullName'])
    .where('key', 'in', shiftKeys),
);

type Names = Awaited<ReturnType<typeof loadNames>>[number];

/** By shift. One that another release left is folded here, so the map never waits for the timer. */
async function statesOf(
  db: Db,
  rows: Pick<JudgingsTable, 'shiftKey' | 'version' | 'state'>[],
  now: number,
) {
  const states = new Map(rows.map(row => [row.shiftKey, readState(row)]));
  const unread = [...states.keys()].filter(key => !states.get(key));
  const shifts = await loadJudgedShiftsByKey(db, unread);
  for (const { shift, folded } of await foldsOf(db, shifts)) {
    states.set(shift.key, { ...folded, judgedAt: now });
  }
  return states;
}

function toLiveGuard(
  stored: JudgingState,
  row: Names,
  claims: Selectable<Tables['claims']>[] = [],
): LiveGuard | null {
  const { facts, trail, judgedAt, lastPing, position } = stored;
  const state = judgeShift(facts, trail, judgedAt).liveState;
  const excursion = excursionAt(facts, trail, judgedAt);
  const isPlaced = position && (trail.run || position.at === trail.insideAt);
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
      position: isPlaced ? { ...position, at: toIso(position.at) } : null,
      weakSince: toIsoOrNull(trail.weak?.from ?? null),
      outsideSince: toIsoOrNull(excursion?.since ?? null),
      inBreach: excursion?.inBreach ?? false,
      afterMove: facts.afterMove ?? false,
      vouchedFor: claims
        .filter(claim => claim.source === 'commander')
        .map(({ kind, from, to, reason, byName }) =>
          presentSpan({ kind, from, to, reason, byName }),
        ),
    }
  );
}

/** The guards on the map of whom there is news after `seenVersion`. */
export async function* liveGuardBatches(
  db: Db,
  agencyId: string,
  seenVersion: number,
  now: number,
) {
  const withNews = judgingsOf(db, agencyId)
    .select(['shiftKey', 'version', 'state'])
    .where('removedVersion', '=', ON_MAP)
    .where('liveVersion', '>', seenVersion);
  const order = { by: { shiftKey: 'integer' } } as const;
  for await (const rows of eachPage(withNews, ROWS_PER_READ, order)) {
    const keys = rows.map(row => row.shiftKey);
    const shifts = await loadNames(db, keys);
    const claims = await loadStatedClaims(db, keys);
    const names = new Map(shifts.map(shift => [shift.key, shift]));
    const states = await statesOf(db, rows, now);
    yield rows
      .map(({ shiftKey }) =>
        toLiveGuard(
          states.get(shiftKey)!,
          names.get(shiftKey)!,
          claims.get(shiftKey),
        ),
      )
      .filter(guard => guard !== null);
  }
}

/** The shifts that left the map after `seenVersion`; null if they are too many to list. */
export async function loadRemovedIds(
  db: Db,
  agencyId: string,
  seenVersion: number,
) {
  const rows = await judgingsOf(db, agencyId)
    .innerJoin('shifts', 'shifts.key', 'judgings.shiftKey')
    .select('shifts.id')
    .where('removedVersion', '>', seenVersion)
    .where('removedVersion', '<', ON_MAP)
    .limit(REMOVED_MAX_ITEMS)
    .execute();
  return rows.length < REMOVED_MAX_ITEMS ? rows.map(row => row.id) : null;
}
