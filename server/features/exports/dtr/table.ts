import { type Entry, HOUR_COLUMNS } from './entries';
import { AMBER, GREEN, INK, MUTED, PAGE, type Pen, WHITE } from './pen';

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
const REMARKS = { size: 6.5, width: X.initials - X.remarks - 4 };
const REMARKS_MAX_HEIGHT = 46;
const ROW_HEIGHT = 21;
export const HEAD_HEIGHT = 20;
export const TOTAL_HEIGHT = 24;

function drawHours(
  pen: Pen,
  cells: string[],
  y: number,
  row: 'head' | 'day' | 'total',
) {
  cells.forEach((cell, column) =>
    pen.text(cell, X.hours + column * HOURS_WIDTH, y, {
      width: HOURS_WIDTH,
      align: 'right',
      size: row === 'head' ? 6.5 : 8,
      color: row === 'head' ? WHITE : INK,
      weight: row !== 'day' || column === 0 ? 'Bold' : 'Regular',
    }),
  );
}

export function drawHead(pen: Pen, y: number) {
  const style = { size: 6.5, weight: 'Bold', color: WHITE } as const;
  pen.band(y, HEAD_HEIGHT, GREEN);
  pen.text('Date', X.date, y + 12.5, style);
  pen.text('Schedule', X.schedule, y + 12.5, style);
  pen.text('In', X.timeIn, y + 12.5, style);
  pen.text('Out', X.timeOut, y + 12.5, style);
  drawHours(pen, Object.keys(HOUR_COLUMNS), y + 12.5, 'head');
  pen.text('Remarks', X.remarks, y + 12.5, style);
  pen.text('Initials', X.initials + 3, y + 12.5, style);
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
  pen.rule(PAGE.left, y + height, PAGE.width);
  if (!duty) {
    pen.text(day, X.date, baseline, { color: MUTED });
    pen.text('No duty', X.schedule, baseline, { color: MUTED });
    return;
  }
  const star = duty.enteredByHr ? '*' : '';
  const times = { color: duty.enteredByHr ? AMBER : INK, width: 38 };
  pen.text(day, X.date, baseline, { weight: 'Medium' });
  pen.text(duty.schedule, X.schedule, baseline, { color: MUTED });
  pen.text(duty.timeIn + star, X.timeIn, baseline, { ...times, width: 34 });
  pen.text(duty.timeOut + star, X.timeOut, baseline, times);
  drawHours(pen, duty.hours, baseline, 'day');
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
  pen.rule(PAGE.left, y, PAGE.width, INK, 0.8);
  pen.text('Total', X.date, y + 15, { weight: 'Bold' });
  pen.text(
    `${daysWorked} ${daysWorked === 1 ? 'shift' : 'shifts'} paid`,
    X.schedule,
    y + 15,
  );
  drawHours(pen, hours, y + 15, 'total');
}
