import { addDays, instantAt, wallClockAt } from '../time/calendar';
import { type Span, subtractSpans } from '../time/spans';

/** The time of consecutive dates that nobody holds, cut at the post's usual changes of shift. */
export function gapsOn(dates: string[], held: readonly Span[], zone: string) {
  const starts = held.map(({ from }) => wallClockAt(from, zone).slice(11));
  const usual = starts.filter((time, index) => starts.indexOf(time) < index);
  const changes = usual.length > 0 ? [...new Set(usual)].sort() : ['00:00'];
  const edges = [
    instantAt(dates[0]!, '00:00', zone),
    ...dates.flatMap(date => changes.map(time => instantAt(date, time, zone))),
    instantAt(addDays(dates[0]!, dates.length), '00:00', zone),
  ];
  return edges
    .slice(1)
    .flatMap((to, index) => subtractSpans([{ from: edges[index]!, to }], held));
}
