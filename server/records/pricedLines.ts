import { toPesos } from '@guard/core/money/pesos';
import { toRate } from '@guard/core/money/rates';
import { figuresOf, shortfallsOf } from '@guard/core/pay/account';
import {
  listBuckets,
  MULTIPLIER_SCALE,
  multiplierOf,
  type BucketMinutes,
} from '@guard/core/pay/buckets';
import type { JudgedTime } from '@guard/core/pay/judgedTime';
import type { Pay } from '@guard/core/pay/money';
import { isGivenBack, type Override } from '@guard/core/pay/paidTime';
import type { Deduction, TimesheetLine } from '@guard/core/schemas/line';
import type { Span } from '@guard/core/time/spans';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { Db } from '../platform/db/types';
import { reviewOfEvidence, statusOf } from './lineReview';
import {
  evidenceJson,
  overrideOf,
  pricingJson,
  totalMinutes,
  type LineRecord,
} from './lines';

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
      givenBack: shortfall.flagId !== null && isGivenBack(shortfall, override),
    }),
  );

export function presentLine(line: PricedLine): TimesheetLine {
  const evidence = evidenceJson.read(line.evidence);
  const { time } = evidence;
  const { postName, client, terms, buckets, pay } = pricingJson.read(
    line.pricing,
  );
  const override = overrideOf(line);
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
    hourlyRate: toRate(terms.hourlyRate),
    buckets: presentBuckets(buckets),
    ...presentPay(pay),
    reviewReasons: reviewOfEvidence(evidence, line.changedSinceDecision)
      .reasons,
    needsReview: line.review === 'unreviewed',
    reviewedAt: toIsoOrNull(line.reviewedAt),
    reviewedByName: line.reviewedByName,
    revision: line.revision,
  };
}
