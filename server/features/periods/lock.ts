import { displayPesos } from '@guard/core/money/pesos';
import type { Period } from '@guard/core/periods/periodBook';
import {
  BLOCKING_SHIFTS_LISTED,
  type LockCheck,
  lockSchema,
} from '@guard/core/schemas/period';
import { toIso } from '@guard/core/time/units';
import { z } from 'zod';
import { periodLocked } from '../../derived/changes';
import {
  finishPricing,
  pricedPeriod,
  rejudgeSome,
} from '../../derived/current';
import type { Database } from '../../platform/db/database';
import type { Db, Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { giveWay } from '../../platform/scheduling/giveWay';
import { recordAudit } from '../../records/audit';
import { checkYear } from '../../records/holidays';
import { causesIn, undecidedOf } from '../../records/lineCauses';
import { nameOf } from '../../records/members';
import {
  type Book,
  findPeriod,
  lockJson,
  periodName,
  presentPeriod,
  storePeriod,
} from '../../records/periods';
import { totalsOf } from '../../records/timesheetRows';
import { countUndecided } from './differences';

/** Late evidence can make a locked period's shift active again, which blocks nothing. */
async function unfinishedShifts(
  db: Db,
  period: Period,
  status: 'scheduled' | 'active',
) {
  if (period.lock) {
    return { count: 0, first: [] };
  }
  const shifts = db
    .selectFrom('shifts')
    .where('shifts.agencyId', '=', period.agencyId)
    .where('status', '=', status)
    .where('startAt', '>=', period.startAt)
    .where('startAt', '<', period.endAt);
  const { count } = await shifts
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  // Asking for keys alone keeps SQLite on the index by status, off the finished shifts.
  const firstKeys = shifts
    .select('key')
    .orderBy('startAt')
    .limit(BLOCKING_SHIFTS_LISTED);
  const first = await db
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .innerJoin('posts', 'posts.id', 'shifts.postId')
    .select([
      'shifts.id as shiftId',
      'fullName',
      'posts.name as postName',
      'startAt',
      'endAt',
    ])
    .where('shifts.key', 'in', firstKeys)
    .orderBy('startAt')
    .execute();
  return {
    count,
    first: first.map(shift => ({
      ...shift,
      startAt: toIso(shift.startAt),
      endAt: toIso(shift.endAt),
      status,
    })),
  };
}

async function blockersOf(db: Db, period: Period, now: number) {
  const active = await unfinishedShifts(db, period, 'active');
  const scheduled = await unfinishedShifts(db, period, 'scheduled');
  return {
    ended: now >= period.endAt,
    activeShifts: active.count,
    scheduledShifts: scheduled.count,
    blockingShifts: [...active.first, ...scheduled.first].slice(
      0,
      BLOCKING_SHIFTS_LISTED,
    ),
  };
}

export async function checkLock(
  db: Db,
  book: Book,
  period: Period,
  now: number,
): Promise<LockCheck> {
  const blockers = await blockersOf(db, period, now);
  const years = new Set(
    [period.startDate, period.endDate].map(date => Number(date.slice(0, 4))),
  );
  const holidayYears = await Promise.all(
    [...years].map(year => checkYear(db, period.agencyId, year)),
  );
  const totals = await totalsOf(db, { period: period.id });
  await giveWay();
  const { undecidedPay, doubtedPay } = await undecidedOf(
    db,
    causesIn(db, period.id),
  );
  await giveWay();
  return {
    ...blockers,
    period: presentPeriod(book, period),
    canLock:
      !period.lock && blockers.ended && blockers.blockingShifts.length === 0,
    totalPay: totals.totalPay,
    unreviewedLines: totals.unreviewedLines,
    undecidedPay,
    doubtedPay,
    ...(await countUndecided(db, period)),
    incompleteHolidayYears: holidayYears
      .filter(each => !each.complete)
      .map(each => each.year),
  };
}

async function assertLockable(tx: Tx, period: Period, now: number) {
  if (now < period.endAt) {
    throw refusal(
      'period_not_over',
      `This period can be locked once its last day, ${period.endDate}, is over.`,
    );
  }
  const { activeShifts, scheduledShifts } = await blockersOf(tx, period, now);
  const count = activeShifts + scheduledShifts;
  if (count > 0) {
    throw refusal(
      'period_has_open_shifts',
      `This period still has ${count} ${count === 1 ? 'shift that is' : 'shifts that are'} scheduled or active.`,
    );
  }
}

async function assertAsSeen(
  tx: Tx,
  period: Period,
  seen: z.output<typeof lockSchema>,
) {
  const { totalPay, unreviewedLines } = await totalsOf(tx, {
    period: period.id,
  });
  if (seen.totalPay !== undefined && seen.totalPay !== totalPay) {
    throw refusal(
      'changed',
      `The total pay has changed from ${displayPesos(seen.totalPay)} to ${displayPesos(totalPay)}. Look at it again.`,
    );
  }
  if (unreviewedLines > (seen.unreviewedLines ?? Infinity)) {
    throw refusal(
      'changed',
      `More lines need review now: ${unreviewedLines}. Look at them first.`,
    );
  }
}

/**
 * Lines and rows already hold all that an export shows, so the lock is one small
 * write. It shares a job with the last of the pricing: any other change comes
 * wholly before it or wholly after.
 */
export async function lockPeriod(
  tx: Tx,
  caller: Caller,
  periodId: string,
  seen: z.output<typeof lockSchema>,
  now: number,
) {
  const { book, period } = await findPeriod(tx, caller.agencyId, periodId);
  if (period.lock) {
    return;
  }
  await assertLockable(tx, period, now);
  await finishPricing(tx, book, period);
  await assertAsSeen(tx, period, seen);

  const lock = {
    at: now,
    byName: await nameOf(tx, caller.memberId),
    agencyName: book.agency.name,
    timezone: period.timezone,
    restDayRule: period.restDayRule,
    startAt: period.startAt,
    endAt: period.endAt,
  };
  await storePeriod(tx, book, period);
  await tx
    .updateTable('payPeriods')
    .set({ lock: lockJson.write(lock) })
    .where('id', '=', period.id)
    .execute();
  await periodLocked(tx, { ...period, lock });
  await recordAudit(tx, caller, {
    at: now,
    action: 'period.locked',
    subjectId: period.id,
    subject: periodName(period),
  });
}

/** Does beforehand, in short jobs, the judging and pricing that the lock depends on. */
export async function prepareLock(
  database: Database,
  agencyId: string,
  periodId: string,
  now: number,
) {
  const { period } = await findPeriod(database.read, agencyId, periodId);
  if (period.lock) {
    return;
  }
  while (
    !(await database.writeUnhurried(
      tx => rejudgeSome(tx, now, period),
      agencyId,
    ))
  ) {}
  await pricedPeriod(database, agencyId, periodId);
}
