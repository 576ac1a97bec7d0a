import type { Block } from '../../../platform/pdf/paginate';
import {
  AMBER,
  type Cell,
  INK,
  MUTED,
  type Pen,
  PORTRAIT,
} from '../../../platform/pdf/pen';
import type { RowWithLines } from '../batches';
import { HOUR_COLUMNS, hoursOf } from '../hours';
import { counted } from '../wording';
import type { Entry } from './entries';

const X = {
  date: PORTRAIT.left + 4,
  schedule: 88,
  timeIn: 143,
  timeOut: 179,
  hours: 211,
  remarks: 415,
  initials: 527,
};
const HOURS_WIDTH = 32.5;
const ROW_HEIGHT = 21;
/** Three lines. Longer remarks run beneath the row's figures instead. */
const REMARKS_MAX_HEIGHT = 27;

const hourCells = (hours: string[]) =>
  hours.map((text, column): Cell => [
    text,
    X.hours + (column + 1) * HOURS_WIDTH,
    'right',
  ]);

export const HEADINGS: Cell[] = [
  ['Date', X.date],
  ['Schedule', X.schedule],
  ['In', X.timeIn],
  ['Out', X.timeOut],
  ...hourCells(Object.keys(HOUR_COLUMNS)),
  ['Remarks', X.remarks],
  ['Initials', X.initials + 3],
];

function remarksFrom(pen: Pen, x: number, remarks = '') {
  const style = { size: 6.5, width: X.initials - x - 4, oneOff: true };
  return {
    height: remarks ? pen.heightOf(remarks, style) : 0,
    draw: (top: number) => remarks && pen.paragraph(remarks, x, top, style),
  };
}

function drawFigures(pen: Pen, { day, duty }: Entry, baseline: number) {
  if (!duty) {
    pen.text(day, X.date, baseline, { color: MUTED });
    pen.text('No duty', X.schedule, baseline, { color: MUTED });
    return;
  }
  const star = duty.enteredByHr ? '*' : '';
  pen.text(day, X.date, baseline, { weight: 'Medium' });
  const cells: Cell[] = [
    [duty.schedule, X.schedule],
    [duty.timeIn + star, X.timeIn],
    [duty.timeOut + star, X.timeOut],
    ...hourCells(duty.hours),
  ];
  pen.cells(cells, baseline, { color: duty.enteredByHr ? AMBER : INK });
}

export function entryRow(pen: Pen, entry: Entry): Block {
  const beside = remarksFrom(pen, X.remarks, entry.duty?.remarks);
  const beneath =
    beside.height > REMARKS_MAX_HEIGHT &&
    remarksFrom(pen, X.schedule, entry.duty?.remarks);
  const height = beneath ? ROW_HEIGHT : Math.max(ROW_HEIGHT, beside.height + 3);
  return {
    height: beneath ? height + beneath.height : height,
    ruled: true,
    draw(y) {
      drawFigures(pen, entry, y + height / 2 + 3);
      if (beneath) {
        beneath.draw(y + height - 3);
      } else {
        beside.draw(y + (height - beside.height) / 2);
      }
    },
  };
}

export function totalCells({ row, lines }: RowWithLines): Cell[] {
  const paidShifts = lines.filter(line => line.paidMin > 0).length;
  return [
    ['Total', X.date],
    [`${counted(paidShifts, 'shift')} paid`, X.schedule],
    ...hourCells(hoursOf(row.buckets)),
  ];
}
