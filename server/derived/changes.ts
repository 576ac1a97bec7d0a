// A feature writes a record, then calls one of these in the same transaction.
// Each works out all that follows from its fact. A locked period only gains differences.
import { hasLine } from '@guard/core/pay/hasLine';
import { type AreaTerms, changedMinimums } from '@guard/core/pay/minimumWage';
import type { Period } from '@guard/core/periods/periodBook';
import type { Agency } from '@guard/core/schemas/agency';
import type { Holiday } from '@guard/core/schemas/holiday';
import { chunksOf } from '../platform/db/chunks';
import type { Tx } from '../platform/db/types';
import { copyLines, linesIn } from '../records/currentLines';
import { unsettledIn } from '../records/differences';
import { loadShiftsAroundClockIns } from '../records/events';
import { queueSelfies } from '../records/faceQueue';
import type { FlagRow } from '../records/flags';
import {
  type JudgedShift,
  loadJudgedShifts,
  loadJudgedShiftsByKey,
} from '../records/judgedShifts';
import type { LineRecord } from '../records/lines';
import { type Book, loadBook } from '../records/periods';
import type { StoredPing } from '../records/pings';
import type { EventColumns } from '../records/schema/evidenceTables';
import type { Selfie } from '../records/schema/faceTables';
import { loadMisjudgedSharers } from '../records/sharedPhones';
import { incrementCounters } from './counters/changeCounters';
import { touchDepartures } from './counters/departures';
import {
  touchAgencyRosters,
  touchPostRosters,
  touchRosters,
  touchSetup,
} from './counters/versions';
import { compareAgain } from './faces/compareAgain';
import {
  foldAfresh,
  type FoldedShift,
  foldOnward,
  foldsOf,
} from './judging/fold';
import { judgeAfresh, judgeAndSave } from './judging/judgeAndSave';
import { saveSilenceReasons } from './judging/saveSilenceReasons';
import { recutPeriods } from './lines/recutPeriods';
import {
  updateClaimsAround,
  updateLines,
  updateNeighbours,
} from './lines/updateLines';
import { datesPaidBy } from './pricing/dayTypes';
import {
  markAllStale,
  markLateStale,
  markLinesStale,
  markRowsStale,
  markStale,
  markStaleAtPosts,
} from './pricing/staleness';

interface AgencyRecord {
  id: string;
  agencyId: string;
}

/** Settings on which the lines of open periods depend. */
const PRICING_SETTINGS: (keyof Agency)[] = ['restDayRule', 'lateToleranceMin'];

/** It was created, or these of its settings changed. */
export async function agencyChanged(
  tx: Tx,
  agencyId: string,
  settings: string[] = [],
) {
  await touchSetup(tx, agencyId);
  await touchAgencyRosters(tx, agencyId);
  await recutPeriods(tx, agencyId);
  await markLateStale(tx, agencyId);
  if (PRICING_SETTINGS.some(setting => settings.includes(setting))) {
    await markAllStale(tx, (await loadBook(tx, agencyId)).storedOpen);
  }
}

/** Their names, employee numbers, sign-in names or roles. */
export async function membersChanged(
  tx: Tx,
  agencyId: string,
  memberIds: string[],
) {
  for (const ids of chunksOf(memberIds)) {
    await touchSetup(tx, agencyId);
    await touchRosters(tx, ids);
    await markStale(tx, agencyId, ids);
  }
}

/** Their rates or rest days, from that date on. */
export async function payTermsChanged(
  tx: Tx,
  agencyId: string,
  memberIds: string[],
  fromDate: string,
) {
  for (const ids of chunksOf(memberIds)) {
    await markStale(tx, agencyId, ids, fromDate);
  }
}

export async function postChanged(tx: Tx, post: AgencyRecord, now: number) {
  const { storedOpen } = await loadBook(tx, post.agencyId);
  await touchSetup(tx, post.agencyId);
  await touchPostRosters(tx, post.id, now);
  await markStaleAtPosts(tx, storedOpen, [post.id]);
  await markLateStale(tx, post.agencyId);
}

const payEffectOf = ({ date, kind, active, postIds }: Holiday) =>
  [date, kind, active, postIds.toSorted()].join();

export async function holidayChanged(
  tx: Tx,
  agencyId: string,
  before: Holiday | null,
  after: Holiday,
) {
  if (before && payEffectOf(before) === payEffectOf(after)) {
    return;
  }
  const { stored } = await loadBook(tx, agencyId);
  await markLateStale(tx, agencyId);
  for (const { date, postIds } of before ? [before, after] : [after]) {
    const affected = stored.filter(period => {
      const { from, to } = datesPaidBy(period);
      return date >= from && date <= to;
    });
    await (postIds.length > 0
      ? markStaleAtPosts(tx, affected, postIds)
      : markAllStale(tx, affected));
  }
}

/** Whether a phone was shared at a clock-in depends on the other guard's shift. */
async function judgePhoneSharers(tx: Tx, shiftKeys: number[], now: number) {
  const keys = (await loadMisjudgedSharers(tx, shiftKeys)).map(
    ({ key }) => key,
  );
  if (keys.length > 0) {
    const shifts = await loadJudgedShiftsByKey(tx, keys);
    await judgeAfresh(tx, shifts, now, 'evidence');
  }
}

/** Its name, its posts or its rates. */
export async function wageAreaChanged(
  tx: Tx,
  agencyId: string,
  before: AreaTerms,
  after: AreaTerms,
) {
  const { stored, storedOpen } = await loadBook(tx, agencyId);
  await markLateStale(tx, agencyId);
  // Open lines also carry its name.
  await markStaleAtPosts(tx, storedOpen, after.postIds);
  for (const { postIds, from, until } of changedMinimums(before, after)) {
    const affected = stored.filter(
      period => period.endDate >= from && !(until && period.startDate >= until),
    );
    await markStaleAtPosts(tx, affected, postIds);
  }
}

/** They were added, edited, ended or cancelled. */
export async function shiftsChanged(
  tx: Tx,
  shifts: { id: string; memberId: string }[],
  now: number,
) {
  if (shifts.length > 0) {
    const ids = shifts.map(shift => shift.id);
    const changed = await loadJudgedShifts(tx, ids);
    await judgeAfresh(tx, changed, now, 'roster');
    await updateClaimsAround(tx, changed);
    const started = changed.filter(shift => shift.clockInAt !== null);
    await judgePhoneSharers(
      tx,
      started.map(shift => shift.key),
      now,
    );
    await touchDepartures(tx, changed, now);
    await touchRosters(
      tx,
      shifts.map(shift => shift.memberId),
    );
  }
}

/** A commander asked for a presence check. The guard's phone hears with its next upload. */
export const checkAsked = (tx: Tx, shift: { memberId: string }) =>
  touchRosters(tx, [shift.memberId]);

/** Events or attempts were stored. */
export async function eventsArrived(
  tx: Tx,
  events: EventColumns[],
  now: number,
) {
  const ids = events.map(event => event.id);
  const keys = events.map(event => event.shiftKey);
  // A clock-in closes the shift before it, and is what the next one's phone is compared with.
  const around = await loadShiftsAroundClockIns(tx, ids);
  const shifts = await loadJudgedShiftsByKey(tx, [
    ...keys,
    ...around.flatMap(({ key }) => key ?? []),
  ]);
  await judgeAfresh(tx, shifts, now, 'evidence');
  await judgePhoneSharers(tx, keys, now);
  await queueSelfies(tx, ids);
}

/** Staff added to a guard's references, or dropped some. The `distrusted` may not have shown the guard. */
export const referencesChanged = (
  tx: Tx,
  memberId: string,
  distrusted: { id: string }[],
  now: number,
) =>
  compareAgain(
    tx,
    memberId,
    distrusted.map(({ id }) => id),
    now,
  );

/** Staff said whether a selfie that has a flag, or now needs one, shows the guard. */
export async function faceDecided(
  tx: Tx,
  { agencyId, shiftKey }: Selfie,
  isGuard: boolean,
  now: number,
) {
  const shifts = await loadJudgedShiftsByKey(tx, [shiftKey]);
  await incrementCounters(tx, 'flagsVersion', [agencyId]);
  if (isGuard) {
    // One doubt fewer is no reason for HR to look at the line again.
    const keepsReview = true;
    await updateLines(tx, agencyId, [shifts[0]!.id], now, keepsReview);
  } else {
    await judgeAfresh(tx, shifts, now, 'evidence');
  }
}

/** Takes each shift as `foldsOf` gave it, with the pings stored since. */
export async function pingsArrived(
  tx: Tx,
  arrivals: (FoldedShift & { pings: StoredPing[] })[],
  now: number,
) {
  const inOrder: FoldedShift[] = [];
  const late: JudgedShift[] = [];
  for (const { shift, folded, pings } of arrivals) {
    const onward = foldOnward(folded, pings);
    if (onward) {
      inOrder.push({ shift, folded: onward });
    } else {
      late.push(shift);
    }
  }
  const refolded = await foldAfresh(tx, late);
  await judgeAndSave(tx, [...inOrder, ...refolded], now, 'evidence');
}

/** One guard's phone notes were stored for these shifts. */
export async function notesArrived(
  tx: Tx,
  shifts: JudgedShift[],
  notes: { shiftKey: number; kind: string }[],
  now: number,
) {
  const checked = shifts.filter(({ key }) =>
    notes.some(note => note.shiftKey === key && note.kind === 'check_shown'),
  );
  if (checked.length > 0) {
    await judgeAfresh(tx, checked, now, 'evidence');
  }
  for (const { key, id, agencyId, status } of shifts) {
    const changed = await saveSilenceReasons(tx, [key]);
    if (changed.length > 0 && hasLine(status)) {
      await updateLines(tx, agencyId, [id], now);
    }
  }
}

/** The state, outcome, notes or explanation of some of one agency's flags. */
export async function flagsChanged(
  tx: Tx,
  agencyId: string,
  flags: Pick<FlagRow, 'shiftId' | 'shiftStatus'>[],
  now: number,
) {
  await incrementCounters(tx, 'flagsVersion', [agencyId]);
  const shiftIds = flags
    .filter(flag => hasLine(flag.shiftStatus))
    .map(flag => flag.shiftId);
  if (shiftIds.length > 0) {
    await updateLines(tx, agencyId, [...new Set(shiftIds)], now);
  }
}

/** A commander or the guard made or withdrew claims of these shifts. */
export async function claimsChanged(tx: Tx, shiftIds: string[], now: number) {
  const shifts = await loadJudgedShifts(tx, shiftIds);
  await judgeAndSave(tx, await foldsOf(tx, shifts), now, 'time');
}

/** HR overrode or reviewed these lines, or decided their claims. */
export async function linesDecided(tx: Tx, book: Book, lines: LineRecord[]) {
  await updateNeighbours(
    tx,
    book,
    lines.map(line => line.shiftId),
  );
  await markLinesStale(tx, book, lines);
}

/** HR added or took back adjustments of these guards, which these periods pay or are settled by. */
export async function payAdjusted(
  tx: Tx,
  periods: Period[],
  memberIds: string[],
) {
  const [{ agencyId, startDate }] = periods.toSorted(
    (a, b) => a.startAt - b.startAt,
  ) as [Period];
  await markStale(tx, agencyId, memberIds, startDate);
}

/** HR paid these guards, or all, what was unsettled. The locked period need not be priced again for that. */
export async function differencesSettled(
  tx: Tx,
  { locked, paying }: { locked: Period; paying: Period },
  memberIds?: string[],
) {
  const owed = unsettledIn(tx, locked.id, memberIds).select('memberId');
  await markRowsStale(tx, paying.id, owed);
  await tx
    .updateTable('differences')
    .set(eb => ({ settled: eb.ref('amount') }))
    .where('periodId', '=', locked.id)
    .whereRef('amount', '<>', 'settled')
    .$if(!!memberIds, some => some.where('memberId', 'in', memberIds!))
    .execute();
  await tx
    .deleteFrom('differences')
    .where(eb =>
      eb.and({ periodId: locked.id, amount: 0, settled: 0, runsOn: 0 }),
    )
    .execute();
}

/** Undecided claims can still be decided, on copies of their lines. */
export async function periodLocked(tx: Tx, period: Period) {
  const claimed = linesIn(tx, 'timesheetLines')
    .where('periodId', '=', period.id)
    .where('review', '=', 'unreviewed')
    .where('claimedMin', '>', 0);
  await copyLines(tx, claimed);
  await markRowsStale(tx, period.id, claimed.clearSelect().select('memberId'));
}
