import { addDays, instantAt } from '../time/calendar';
import { clipSpans, type Span, subtractSpans } from '../time/spans';
import { DAY } from '../time/units';

/** The time of consecutive dates that nobody holds. A gap of over a day is cut at each midnight. */
export function gapsOn(dates: string[], held: readonly Span[], zone: string) {
  const days = dates.map(date => ({
    from: instantAt(date, '00:00', zone),
    to: instantAt(addDays(date, 1), '00:00', zone),
  }));
  return subtractSpans(days, held).flatMap(gap =>
    gap.to - gap.from > DAY ? clipSpans(days, gap) : [gap],
  );
}
