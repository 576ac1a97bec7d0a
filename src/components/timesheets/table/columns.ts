import { displayPesos } from '@guard/core/money/pesos';
import type {
  TimesheetSort,
  TimesheetTotals,
} from '@guard/core/schemas/timesheet';
import type { Tone } from '../../../themes/colors';
import { hoursAndMinutes, isZeroPesos, signedPesos } from '../useWording';

export type Sums = Omit<TimesheetTotals, 'guards'>;

export interface Column {
  figure: TimesheetSort & keyof Sums;
  width: number;
  /** Null for a zero that is not worth reading. */
  textOf: (sums: Sums) => string | null;
  tone?: Tone;
  strong?: boolean;
  /** Where the window is narrow, the highest goes first. */
  dispensable?: number;
}

const time = (figure: Column['figure'] & `${string}Min`): Column => ({
  figure,
  width: 96,
  textOf: sums => hoursAndMinutes(sums[figure]),
});

const pesos = (figure: Column['figure'] & `${string}Pay`): Column => ({
  figure,
  width: 124,
  textOf: sums => displayPesos(sums[figure]),
});

const COLUMNS: Column[] = [
  { ...time('scheduledMin'), dispensable: 1 },
  time('verifiedMin'),
  {
    ...time('deductedMin'),
    tone: 'bad',
    textOf: sums =>
      sums.deductedMin ? hoursAndMinutes(sums.deductedMin) : null,
  },
  { ...time('paidMin'), strong: true },
  { ...pesos('grossPay'), dispensable: 3 },
  { ...pesos('premiumPay'), dispensable: 4 },
  { ...pesos('totalPay'), strong: true },
  {
    figure: 'adjustments',
    width: 112,
    textOf: sums =>
      isZeroPesos(sums.adjustments) ? null : signedPesos(sums.adjustments),
  },
  {
    figure: 'unreviewedLines',
    width: 92,
    tone: 'warn',
    dispensable: 2,
    textOf: sums => (sums.unreviewedLines ? `${sums.unreviewedLines}` : null),
  },
];

const NAME_MIN_WIDTH = 140;

/** The columns that fit. Adjustments take room only when there are some, and then never give it up. */
export function columnsFor(tableWidth: number, totals: Sums | undefined) {
  const wanted = COLUMNS.filter(
    column =>
      column.figure !== 'adjustments' || (totals && column.textOf(totals)),
  );
  const keeping = (level: number) =>
    wanted.filter(({ dispensable = 0 }) => dispensable <= level);
  const fits = (columns: Column[]) =>
    columns.reduce((sum, { width }) => sum + width, NAME_MIN_WIDTH) <=
    tableWidth;
  return [4, 3, 2, 1].map(keeping).find(fits) ?? keeping(0);
}
