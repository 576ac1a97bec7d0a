import { type Entry, HOUR_COLUMNS } from './entries';
import {
  AMBER,
  type Cell,
  GREEN,
  INK,
  MUTED,
  PAGE,
  type Pen,
  WHITE,
} from './pen';

const X = {
  date: PAGE.left + 4,
  schedule: 88,
  timeIn: 143,
  timeOut: 179,
  hours: 211,
  remarks: 415,
  initials: 527,
};
const HOURS_WIDTH = 32.5;
const REMARKS = { size: 6.5, width: X.initials - X.remarks - 4, oneOff: true };
const REMARKS_MAX_HEIGHT = 46;
const ROW_HEIGHT = 21;
export const HEAD_HEIGHT = 20;
export const TOTAL_HEIGHT = 24;

const hourCells = (hours: string[]) =>
  hours.map((text, column): Cell => [
    text,
    X.hours + (column + 1) * HOURS_WIDTH,
    'right',
  ]);

const HEADINGS: Cell[] = [
  ['Date', X.date],
  ['Schedule', X.schedule],
  ['In', X.timeIn],
  ['Out', X.timeOut],
  ...hourCells(Object.keys(HOUR_COLUMNS)),
  ['Remarks', X.remarks],
  ['Initials', X.initials + 3],
];

export function drawHead(pen: Pen, y: number) {
  pen.band(y, HEAD_HEIGHT, GREEN);
  pen.cells(HEADINGS, y + 12.5, { size: 6.5, weight: 'Bold', color: WHITE });
}

const remarksHeight = (pen: Pen, remarks?: string) =>
  remarks ? Math.min(REMARKS_MAX_HEIGHT, pen.heightOf(remarks, REMARKS)) : 0;

export const heightOfEntry = (pen: Pen, { duty }: Entry) =>
  Math.max(ROW_HEIGHT, remarksHeight(pen, duty?.remarks) + 3);

export function drawEntry(
  pen: Pen,
  { day, duty }: Entry,
  y: number,
  height: number,
) {
  const baseline = y + height / 2 + 3;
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
  if (duty.remarks) {
    const top = y + (height - remarksHeight(pen, duty.remarks)) / 2;
    pen.paragraph(duty.remarks, X.remarks, top, {
      ...REMARKS,
      height: REMARKS_MAX_HEIGHT,
    });
  }
}

export function drawTotal(
  pen: Pen,
  hours: string[],
  daysWorked: number,
  y: number,
) {
  pen.band(y, TOTAL_HEIGHT);
  pen.rules(PAGE.left, [y], PAGE.width, INK, 0.8);
  const count = `${daysWorked} ${daysWorked === 1 ? 'shift' : 'shifts'} paid`;
  pen.cells(
    [['Total', X.date], [count, X.schedule], ...hourCells(hours)],
    y + 15,
    { weight: 'Bold' },
  );
}
