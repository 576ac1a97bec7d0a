import type { DayParts } from '@guard/core/pay/dayParts';
import type { JudgedTime } from '@guard/core/pay/judgedTime';
import { shareOutPay } from '@guard/core/pay/money';
import { type Override, paidSpans } from '@guard/core/pay/paidTime';
import { sortMinutes, type WorkDay } from '@guard/core/pay/sortMinutes';
import type { Terms } from '../../records/lines';

export interface LineToPrice {
  time: JudgedTime;
  override: Override | null;
  terms: Terms;
}

/** Prices all of one guard's lines in one period, given in order. */
export function priceLines<Line extends LineToPrice>(
  lines: readonly Line[],
  carried: WorkDay | null,
  dayParts: DayParts,
) {
  let workDayAfter = carried;
  const sorted = lines.map((line, index) => {
    const { time, override, terms } = line;
    const paid = paidSpans(time, override);
    // The rest of a shift that was ended may belong to the next one.
    const nextAt = Math.max(
      lines[index + 1]?.time.startAt ?? Infinity,
      paid.at(-1)?.to ?? 0,
    );
    const workDayBefore = workDayAfter;
    const { buckets, workDay } = sortMinutes(
      {
        startAt: time.startAt,
        endAt: Math.min(time.endAt, nextAt),
        paid,
        restDay: terms.restDay,
        restDayRule: terms.restDayRule,
        dayTypeOn: date => terms.dayTypes[date] ?? 'ordinary',
      },
      workDayBefore,
      dayParts,
    );
    workDayAfter = workDay;
    return {
      line,
      hourlyRate: terms.hourlyRate,
      buckets,
      workDayBefore,
      workDayAfter,
    };
  });
  return shareOutPay(sorted).map((pay, index) => ({ ...sorted[index]!, pay }));
}
