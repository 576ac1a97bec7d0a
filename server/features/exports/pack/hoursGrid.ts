import {
  addBuckets,
  listBuckets,
  type BucketMinutes,
} from '@guard/core/pay/buckets';
import type { Period } from '@guard/core/periods/periodBook';
import { datesOf } from '@guard/core/periods/payCalendar';
import { under, type Block } from '../../../platform/pdf/paginate';
import {
  type Cell,
  GREEN,
  INK,
  LANDSCAPE,
  type Pen,
  SMALL_PRINT,
} from '../../../platform/pdf/pen';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { asHours, HOUR_COLUMNS, hoursOf } from '../hours';
import { closedBy, drawTotal, HEAD_TEXT, TOTAL_HEIGHT } from '../pdf/table';
import { counted, formatDate } from '../wording';
import type { GuardAtPost, GuardDay } from './postRecord';

const NAME_X = LANDSCAPE.left + 4;
const NAME_WIDTH = 112;
const DAYS_X = NAME_X + NAME_WIDTH;
const KIND_WIDTH = 33;
const KINDS = Object.keys(HOUR_COLUMNS);
const KINDS_X = LANDSCAPE.right - 4 - KINDS.length * KIND_WIDTH;
const NUMBER = { ...SMALL_PRINT, width: NAME_WIDTH, oneOff: true };
const NAME = { ...NUMBER, size: 7.5, weight: 'Medium', color: INK } as const;
const FIGURES = { size: 7 };

const dayText = (day?: GuardDay) =>
  !day
    ? '–'
    : day.absent
      ? 'A'
      : `${day.overridden ? '*' : ''}${asHours(day.paidMin)}`;

const columns = (texts: string[], x: number, width: number) =>
  texts.map((text, index): Cell => [text, x + (index + 1) * width, 'right']);

const kindCells = (texts: string[]) => columns(texts, KINDS_X, KIND_WIDTH);

const hoursByKind = (buckets: BucketMinutes) => hoursOf(listBuckets(buckets));

/** Guards by days, with each one's hours by kind at the right. */
export async function hoursGrid(
  pen: Pen,
  period: Period,
  guards: GuardAtPost[],
) {
  const worked = guards.flatMap(guard => [...guard.days.keys()]);
  const dates = [...new Set([...datesOf(period), ...worked])].sort();
  const dayWidth = (KINDS_X - 8 - DAYS_X) / dates.length;
  const dayCells = (textOf: (date: string) => string) =>
    columns(dates.map(textOf), DAYS_X, dayWidth);

  const head: Block = {
    height: 24,
    draw(y) {
      pen.band(LANDSCAPE, y, 24, GREEN);
      pen.cells(
        [['', NAME_X], ...dayCells(date => formatDate(date, 'ddd'))],
        y + 10,
        { ...HEAD_TEXT, weight: 'Regular' },
      );
      pen.cells(
        [
          ['Security guard', NAME_X],
          ...dayCells(date => formatDate(date, 'D')),
          ...kindCells(KINDS),
        ],
        y + 19,
        HEAD_TEXT,
      );
    },
  };

  function rowOf(guard: GuardAtPost): Block {
    const number = guard.employeeNo ?? '';
    const nameHeight = pen.heightOf(guard.fullName, NAME);
    const height = nameHeight + pen.heightOf(number, NUMBER) + 2;
    return {
      height,
      ruled: true,
      draw(y) {
        pen.paragraph(guard.fullName, NAME_X, y + 1, NAME);
        pen.paragraph(number, NAME_X, y + nameHeight, NUMBER);
        pen.cells(
          [
            ['', NAME_X],
            ...dayCells(date => dayText(guard.days.get(date))),
            ...kindCells(hoursByKind(guard.buckets)),
          ],
          y + height / 2 + 2.5,
          FIGURES,
        );
      },
    };
  }

  const paidOn = (date: string) =>
    guards.reduce((sum, { days }) => sum + (days.get(date)?.paidMin ?? 0), 0);

  const total: Block = {
    height: TOTAL_HEIGHT + 16,
    draw(y) {
      // One by one, so that a large post's sums are set smaller to fit.
      const drawSums = (cells: Cell[], width: number) =>
        cells.forEach(([text, right]) =>
          pen.text(text, right - width + 2, y + 15, {
            ...FIGURES,
            weight: 'Bold',
            width: width - 2,
            align: 'right',
            smallest: 0,
          }),
        );
      const label = `Total, ${counted(guards.length, 'guard')}`;
      const buckets = addBuckets(guards.map(guard => guard.buckets));
      drawTotal(pen, LANDSCAPE, [[label, NAME_X]], y);
      drawSums(
        dayCells(date => asHours(paidOn(date))),
        dayWidth,
      );
      drawSums(kindCells(hoursByKind(buckets)), KIND_WIDTH);
      pen.text(
        'Paid hours as h:mm, under the day on which the shift began. Night, rest-day and holiday hours are part of the paid hours. A is absent. * Decided by HR; the guard’s Daily Time Record gives the reason.',
        LANDSCAPE.left,
        y + TOTAL_HEIGHT + 11,
        SMALL_PRINT,
      );
    },
  };

  const rows: Block[] = [];
  for (const guard of guards) {
    rows.push(rowOf(guard));
    await giveWay();
  }
  return under(head, closedBy(rows, total));
}
