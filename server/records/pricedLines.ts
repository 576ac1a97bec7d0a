import { minutesIn } from '@guard/core/judge/minutes';
import { toPesos } from '@guard/core/money/pesos';
import { toRate } from '@guard/core/money/rates';
import { figuresOf, shortfallsOf } from '@guard/core/pay/account';
import {
  type BucketMinutes,
  listBuckets,
  MULTIPLIER_SCALE,
  multiplierOf,
} from '@guard/core/pay/buckets';
import type { JudgedTime } from '@guard/core/pay/judgedTime';
import type { Pay } from '@guard/core/pay/money';
import { isGivenBack, type Override } from '@guard/core/pay/paidTime';
import { reviewOf } from '@guard/core/pay/review';
import type { Deduction, TimesheetLine } from '@guard/core/schemas/line';
import type { Span } from '@guard/core/time/spans';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { Db } from '../platform/db/types';
import { presentClaims } from './claims';
import { linesIn } from './currentLines';
import { reviewFactsOf, statusOf } from './lineReview';
import { contentOf, type LineRecord, pricingJson, totalMinutes } from './lines';

/** Lines that count, each with its guard's name as the period has it. */
export const selectPricedLines = (db: Db, periodId: string) =>
  db
    .selectFrom('timesheetLines as line')
    .selectAll('line')
    .select(({ selectFrom }) => {
      const row = selectFrom('timesheetRows as row')
        .whereRef('row.periodId', '=', 'line.periodId')
        .whereRef('row.memberId', '=', 'line.memberId')
        .where('scope', '=', 'all')
        .where('scopeKey', '=', '');
      return [
        row.select('fullName').as('fullName'),
        row.select('employeeNo').as('employeeNo'),
      ];
    })
    .where('line.periodId', '=', periodId)
    .where('standing', '=', 1)
    .where('pricing', 'is not', null)
    .$narrowType<{ pricing: string }>();

/** The copies of a locked period's lines, priced as they would have been. */
export const selectLateLines = (db: Db, periodId: string) =>
  linesIn(db, 'lateLines')
    .select(({ selectFrom }) => {
      const guard = selectFrom('members').whereRef(
        'members.id',
        '=',
        'line.memberId',
      );
      return [
        guard.select('fullName').as('fullName'),
        guard.select('employeeNo').as('employeeNo'),
      ];
    })
    .where('line.periodId', '=', periodId)
    .where('standing', '=', 1)
    .where('pricing', 'is not', null)
    .$narrowType<{ pricing: string }>();

export type PricedLine = LineRecord & {
  pricing: string;
  fullName: string | null;
  employeeNo: string | null;
};

export const presentSpan = <Stretch extends Span>(span: Stretch) => ({
  ...span,
  from: toIso(span.from),
  to: toIso(span.to),
});

export const presentBuckets = (buckets: BucketMinutes) =>
  listBuckets(buckets).map(bucket =>
    Object.assign(bucket, {
      multiplier: multiplierOf(bucket) / MULTIPLIER_SCALE,
    }),
  );

export const presentPay = ({ grossPay, premiumPay, totalPay }: Pay) => ({
  grossPay: toPesos(grossPay),
  premiumPay: toPesos(premiumPay),
  totalPay: toPesos(totalPay),
});

export const presentDeductions = (
  time: JudgedTime,
  override: Override | null,
): Deduction[] =>
  shortfallsOf(time).map(shortfall =>
    Object.assign(presentSpan(shortfall), {
      givenBack: isGivenBack(shortfall, override),
    }),
  );

export function presentLine(line: PricedLine): TimesheetLine {
  const evidence = contentOf(line);
  const { time, override } = evidence;
  const { postName, client, terms, buckets, pay, causes } = pricingJson.read(
    line.pricing,
  );

  const times = override?.kind === 'times' ? presentSpan(override) : null;
  const paidMin = totalMinutes(buckets);
  return {
    id: line.id,
    shiftId: line.shiftId,
    periodId: line.periodId,
    memberId: line.memberId,
    fullName: line.fullName ?? '',
    employeeNo: line.employeeNo,
    postId: line.postId,
    postName,
    client,
    status: statusOf(evidence),
    startAt: toIso(time.startAt),
    endAt: toIso(time.endAt),
    clockInAt: toIsoOrNull(evidence.clockInAt),
    clockOutAt: toIsoOrNull(evidence.clockOutAt),
    ...figuresOf(time),
    deductions: presentDeductions(time, override),
    marks: evidence.marks,
    overrideMin: override && paidMin,
    overrideReason: override?.reason ?? null,
    overrideKind: override?.kind ?? null,
    overrideFrom: times?.from ?? null,
    overrideTo: times?.to ?? null,
    paidMin,
    paidElsewhereMin: minutesIn(time.paidElsewhere),
    claims: presentClaims(line.shiftId, evidence),
    claimedMin: line.claimedMin ?? 0,
    hourlyRate: toRate(terms.hourlyRate),
    wageArea: terms.wageArea,
    buckets: presentBuckets(buckets),
    ...presentPay(pay),
    reviewReasons: reviewOf(reviewFactsOf(evidence, line.changedSinceDecision))
      .reasons,
    causes: causes.map(each => ({ ...each, pay: toPesos(each.pay) })),
    needsReview: line.review === 'unreviewed',
    reviewedAt: toIsoOrNull(line.reviewedAt),
    reviewedByName: line.reviewedByName,
    revision: line.revision,
  };
}
