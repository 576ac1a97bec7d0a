import { displayPesos } from '@guard/core/money/pesos';
import type { TimesheetLine } from '@guard/core/schemas/line';
import type { Statement } from '@guard/core/schemas/statement';
import type { Block } from '../../../platform/pdf/paginate';
import { PORTRAIT, type Pen } from '../../../platform/pdf/pen';
import { bucketName, OVERRIDE_NAMES, SEGMENT_NAMES } from '../wording';
import { drawTitle, TITLE_HEIGHT } from './sections';
import { duration } from './words';

type Row = [label: string, value: string, weight?: 'Bold'];

const ROW_HEIGHT = 13;
const WIDTH = PORTRAIT.width / 2 - 14;

const TAKEN_OFF = [
  ['absentMin', SEGMENT_NAMES.absent],
  ['lateMin', SEGMENT_NAMES.late],
  ['leftEarlyMin', SEGMENT_NAMES.left_early],
  ['excusedMin', SEGMENT_NAMES.excused],
  ['deductedMin', 'Outside the AOR, or no signal'],
  ['remainingMin', SEGMENT_NAMES.remaining],
] as const;

const change = (label: string, minutes: number): Row[] =>
  minutes === 0
    ? []
    : [[label, `${minutes < 0 ? '−' : '+'} ${duration(Math.abs(minutes))}`]];

function paidRows(line: TimesheetLine): Row[] {
  const { overrideKind, paidMin, verifiedMin } = line;
  const elsewhereMin = overrideKind
    ? line.paidElsewhereMin
    : verifiedMin - paidMin;
  const overriddenMin = paidMin + elsewhereMin - verifiedMin;
  return [
    ...(overrideKind
      ? change(OVERRIDE_NAMES[overrideKind], overriddenMin)
      : []),
    ...change('Paid on another shift', -elsewhereMin),
    ['Paid', duration(paidMin), 'Bold'],
  ];
}

const timeRows = (statement: Statement): Row[] => [
  ['Scheduled', duration(statement.scheduledMin)],
  ...TAKEN_OFF.flatMap(([figure, label]) => change(label, -statement[figure])),
  ['Verified', duration(statement.verifiedMin), 'Bold'],
  ...(statement.line ? paidRows(statement.line) : []),
];

function payRows({ line, lateLine, status }: Statement): Row[] {
  if (!line) {
    const why = lateLine
      ? 'had no line when its period was locked'
      : status === 'cancelled'
        ? 'was cancelled, and pays nothing'
        : 'is not over, so its figures are running ones';
    return [[`This shift ${why}.`, '']];
  }
  return [
    [
      line.wageArea ? 'Hourly rate, the post’s minimum' : 'Hourly rate',
      displayPesos(line.hourlyRate),
    ],
    ...line.buckets.map((bucket): Row => [
      `${bucketName(bucket)} × ${bucket.multiplier}`,
      duration(bucket.minutes),
    ]),
    ['Gross pay', displayPesos(line.grossPay)],
    ['Premiums', displayPesos(line.premiumPay)],
    ['Total pay', displayPesos(line.totalPay), 'Bold'],
  ];
}

/** From scheduled to paid time, and beside it what that time pays. */
export function sums(pen: Pen, statement: Statement): Block {
  const columns = [
    ['The sum', PORTRAIT.left, timeRows(statement)],
    ['Pay', PORTRAIT.right - WIDTH, payRows(statement)],
  ] as const;
  const longest = Math.max(...columns.map(([, , rows]) => rows.length));
  return {
    height: TITLE_HEIGHT + longest * ROW_HEIGHT + 2,
    draw(y) {
      for (const [title, left, rows] of columns) {
        drawTitle(pen, title, y, { left, width: WIDTH });
        rows.forEach(([label, value, weight], index) =>
          pen.cells(
            [
              [label, left],
              [value, left + WIDTH, 'right'],
            ],
            y + TITLE_HEIGHT + (index + 1) * ROW_HEIGHT - 1,
            { weight },
          ),
        );
      }
    },
  };
}
