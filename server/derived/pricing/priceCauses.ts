import { type OpenCause, openCauses } from '@guard/core/pay/causes';
import type { DayParts } from '@guard/core/pay/dayParts';
import { withGrant } from '@guard/core/pay/paidTime';
import { ruleOf } from '@guard/core/schemas/cause';
import { chunksOf } from '../../platform/db/chunks';
import { groupBy } from '../../platform/db/groupBy';
import type { Tx } from '../../platform/db/types';
import {
  inReview,
  type ReviewSettings,
  reviewStateOf,
} from '../../records/lineReview';
import { type Pricing, totalMinutes } from '../../records/lines';
import type { RepricedLine } from './periodLines';
import { priceLines } from './priceLines';

/** A doubt is worth its share of what the line pays. */
const doubtedPay = (
  { cause, minutes }: OpenCause,
  { pay, buckets }: Pricing,
) =>
  ruleOf(cause).about === 'doubt' && minutes > 0
    ? Math.round((pay.totalPay * minutes) / totalMinutes(buckets))
    : 0;

/**
 * One guard's lines of an open period, with their open causes. Unpaid time is
 * priced by paying it on all their lines at once, so that a group's pesos are
 * what its answer adds to the period, with any overtime that it moves.
 */
export function withCauses(
  lines: RepricedLine[],
  settings: ReviewSettings,
  dayParts: DayParts,
) {
  const open = lines.map(({ record, content, pricing }) =>
    record.review === 'reviewed'
      ? []
      : openCauses(inReview(record, settings, content)).map(each => ({
          ...each,
          pay: doubtedPay(each, pricing),
        })),
  );
  const payable = open.flat().filter(({ spans }) => spans.length > 0);
  for (const [cause, [first]] of groupBy(payable, each => each.cause)) {
    const own = open.map(causes => causes.find(each => each.cause === cause));
    const ifPaid = priceLines(
      lines.map(
        ({ content: { time, override }, pricing: { terms } }, index) => ({
          time,
          terms,
          override: own[index]
            ? withGrant(time, override, 'flags', own[index].spans)
            : override,
        }),
      ),
      lines[0]!.pricing.workDayBefore,
      dayParts,
    );
    let latest = first!;
    ifPaid.forEach(({ pay }, index) => {
      latest = own[index] ?? latest;
      latest.pay += pay.totalPay - lines[index]!.pricing.pay.totalPay;
    });
  }

  return lines.map((line, index) => {
    const { record, pricing } = line;
    const causes = open[index]!.map(({ cause, minutes, pay }) => ({
      cause,
      minutes,
      pay,
    }));
    const review =
      record.review === 'reviewed' ? record.review : reviewStateOf(causes);
    return {
      ...line,
      record: { ...record, review } as const,
      pricing: { ...pricing, causes },
      /** By a change of setting, or an upgrade. */
      isRelisted: review !== record.review,
    };
  });
}

export async function saveCauses(
  tx: Tx,
  periodId: string,
  memberIds: string[],
  lines: ReturnType<typeof withCauses>,
) {
  const relisted = lines.filter(line => line.isRelisted);
  for (const [review, some] of groupBy(relisted, line => line.record.review)) {
    await tx
      .updateTable('timesheetLines')
      .set({ review })
      .where(
        'id',
        'in',
        some.map(line => line.record.id),
      )
      .execute();
  }
  await tx
    .deleteFrom('lineCauses')
    .where('periodId', '=', periodId)
    .where('memberId', 'in', memberIds)
    .execute();
  const rows = lines.flatMap(({ record: { id, memberId, postId }, pricing }) =>
    pricing.causes.map(each => ({
      ...each,
      periodId,
      memberId,
      postId,
      lineId: id,
    })),
  );
  for (const chunk of chunksOf(rows)) {
    await tx.insertInto('lineCauses').values(chunk).execute();
  }
}
