import type { Cause } from '@guard/core/schemas/cause';
import type { ClaimKind, ClaimSource } from '@guard/core/schemas/claim';
import type { HolidayKind } from '@guard/core/schemas/holiday';
import type { OverrideStep } from '@guard/core/schemas/override';
import type { Generated } from 'kysely';

/** A period is stored once it holds something. */
interface PayPeriodsTable {
  id: string;
  agencyId: string;
  startDate: string;
  endDate: string;
  /** JSON; null while the period is open. */
  lock: string | null;
  /** Set while every guard has to be priced afresh: how far that has got. */
  sweepCursor: string | null;
}

export interface TimesheetLinesTable {
  id: string;
  agencyId: string;
  periodId: string;
  shiftId: string;
  memberId: string;
  postId: string;
  startAt: number;
  /** 0 while its shift has no line, and for one that came after the lock. */
  standing: 0 | 1;
  /** These four are JSON, read and written through `records/lines.ts`. */
  evidence: string;
  override: string | null;
  decisions: string | null;
  pricing: string | null;
  /** Null when it has no claims. */
  claimedMin: number | null;
  revision: number;
  changedSinceDecision: 0 | 1;
  /** The causes that HR has left as they are, separated by commas. */
  answered: string | null;
  review: 'clear' | 'unreviewed' | 'reviewed';
  stakeMin: number;
  reviewedAt: number | null;
  reviewedByName: string | null;
}

/** The sums of a guard's lines in one period: all of them, or those of one post or client. */
export interface TimesheetRowsTable {
  periodId: string;
  scope: 'all' | 'post' | 'client';
  scopeKey: string;
  scopeName: string;
  memberId: string;
  fullName: string;
  employeeNo: string | null;
  sortName: string;
  sortEmployeeNo: string;
  searchText: string;
  lines: number;
  unreviewedLines: number;
  overriddenLines: number;
  scheduledMin: number;
  verifiedMin: number;
  deductedMin: number;
  paidMin: number;
  grossPay: number;
  premiumPay: number;
  totalPay: number;
  adjustments: number;
  /** JSON. */
  buckets: string;
}

export interface PayrollTables {
  /** `calendar` is JSON. `timezone` is the one that the open periods were cut in. */
  payCalendars: { agencyId: string; calendar: string; timezone: string };
  payPeriods: PayPeriodsTable;
  timesheetLines: TimesheetLinesTable;
  /** A locked line never changes. Whatever comes later changes this copy of it. */
  lateLines: TimesheetLinesTable;
  claims: {
    key: Generated<number>;
    id: string;
    shiftKey: number;
    source: Exclude<ClaimSource, 'phone'>;
    kind: ClaimKind;
    /** The flag whose outcome it is. */
    flagKey: number | null;
    from: number;
    to: number;
    reason: string;
    byName: string;
    createdAt: number;
    active: 0 | 1;
  };
  /** What a locked period would have paid a guard, less what it did. */
  differences: {
    periodId: string;
    memberId: string;
    amount: number;
    settled: number;
    /** Separated by commas. */
    causes: string;
    /** It changes a work day that runs on into the next period, and so depends on that. */
    runsOn: 0 | 1;
  };
  timesheetRows: TimesheetRowsTable;
  /** The causes in each line's pricing, as rows that can be grouped. */
  lineCauses: {
    periodId: string;
    memberId: string;
    lineId: string;
    cause: Cause;
    postId: string;
    minutes: number;
    pay: number;
  };
  /** JSON: the time in which other periods' shifts manned a post, as a locked period's sheet counts it. */
  printedCover: { periodId: string; postId: string; spans: string };
  /** Guards whose pricing and rows are out of date. */
  staleTimesheets: { periodId: string; memberId: string };
  overrideSteps: {
    key: Generated<number>;
    id: string;
    lineId: string;
    /** Whose line it was at the time. */
    memberId: string;
    at: number;
    byName: string;
    kind: OverrideStep['kind'];
    fromMin: number;
    toMin: number;
    reason: string | null;
    fromAt: number | null;
    toAt: number | null;
  };
  adjustments: {
    key: Generated<number>;
    id: string;
    agencyId: string;
    periodId: string;
    memberId: string;
    lineId: string | null;
    amount: number;
    settlesPeriodId: string | null;
    /** The part that settles that period. Null on one from database version 2, until it is priced. */
    settled: number | null;
    reason: string;
    createdAt: number;
    createdByName: string;
    active: 0 | 1;
  };
  holidays: {
    id: string;
    agencyId: string;
    date: string;
    name: string;
    kind: HolidayKind;
    active: 0 | 1;
  };
  /** A holiday with none of these holds at every post. */
  holidayPosts: { holidayId: string; postId: string };
  wageAreas: {
    id: string;
    agencyId: string;
    name: string;
    sortName: string;
    /** JSON. */
    rates: string;
    active: 0 | 1;
    revision: number;
  };
  wageAreaPosts: { postId: string; wageAreaId: string };
}
