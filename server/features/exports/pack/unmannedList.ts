import { minutesIn } from '@guard/core/judge/minutes';
import type { AbsenceCause } from '@guard/core/pay/unmanned';
import { dateAt } from '@guard/core/time/calendar';
import { groupBy } from '../../../platform/db/groupBy';
import { under, type Block } from '../../../platform/pdf/paginate';
import { INK, LANDSCAPE, MUTED, type Pen } from '../../../platform/pdf/pen';
import { asHours } from '../hours';
import { clockOn, distinct, formatDate, SEGMENT_NAMES } from '../wording';
import type { PostRecord } from './postRecord';

const CAUSE_NAMES: Record<AbsenceCause, string> = {
  ...SEGMENT_NAMES,
  stale: 'No signal, so not verified',
  on_orders: 'Away on orders',
  moved: 'Moved to another post',
  ended: 'Duty ended by the commander',
  withheld: 'Outside the times entered by HR',
};

const X = { date: LANDSCAPE.left + 4, times: 104, length: 222, why: 240 };
const SIZE = { size: 7.5 };
const WHY = { ...SIZE, width: LANDSCAPE.right - X.why, oneOff: true };

type Gap = PostRecord['unmanned'][number];

const whyOf = ({ absences }: Gap) =>
  [...groupBy(absences, absence => absence.cause)]
    .map(([cause, all]) => {
      const names = distinct(all.map(({ guard }) => guard.fullName));
      return `${CAUSE_NAMES[cause]}: ${names}`;
    })
    .join('. ');

/** The times when the post was rostered and nobody was on it. */
export function unmannedList(pen: Pen, zone: string, gaps: Gap[]): Block[] {
  const heading: Block = {
    height: 28,
    draw(y) {
      const total = gaps.length > 0 ? asHours(minutesIn(gaps)) : 'none';
      pen.text(`Rostered but unmanned: ${total}`, LANDSCAPE.left, y + 21, {
        size: 10.5,
        weight: 'Bold',
      });
      pen.text(
        gaps.length > 0
          ? `No guard at all was verified on post, or accepted by HR as on post. Times are in ${zone}; +1 is the next day.`
          : 'Throughout these shifts, at least one guard was verified on post, or accepted by HR as on post.',
        X.why,
        y + 21,
        { ...SIZE, color: MUTED },
      );
      pen.rules(LANDSCAPE.left, [y + 28], LANDSCAPE.width, INK);
    },
  };
  const rows = gaps.map((gap): Block => {
    const why = whyOf(gap);
    const date = dateAt(gap.from, zone);
    const clock = clockOn(date, zone);
    return {
      height: pen.heightOf(why, WHY) + 3,
      ruled: true,
      draw(y) {
        pen.cells(
          [
            [formatDate(date, 'ddd D MMM'), X.date],
            [`${clock(gap.from)}–${clock(gap.to)}`, X.times],
            [asHours(minutesIn([gap])), X.length, 'right'],
          ],
          y + 9.5,
          SIZE,
        );
        pen.paragraph(why, X.why, y + 1.5, WHY);
      },
    };
  });
  return rows.length > 0 ? under(heading, rows) : [heading];
}
