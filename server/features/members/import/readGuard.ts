import {
  dailyRateOf,
  isLikelyRate,
  joinRate,
  splitRate,
  type RateBasis,
} from '@guard/core/money/rates';
import { NAME_MAX_LENGTH } from '@guard/core/schemas/fields';
import {
  emailSchema,
  EMPLOYEE_NO_MAX_LENGTH,
  NEEDS_EMPLOYEE_NO,
} from '@guard/core/schemas/member';
import { typedRateSchema } from '@guard/core/schemas/payTerms';
import { parseMobile } from '@guard/core/text/mobile';
import type { Columns, Field } from './headings';

/** Longer than any field may be. */
const CELL_MAX_LENGTH = 300;

const NOTHING = /^(n[/.]a\.?|none|null|wala|tba|[\p{Pd}_.]+)$/iu;
/** What a spreadsheet makes of an error, a long number, or a number that looks like a date. */
const CONVERTED =
  /^#(N\/A|[A-Z/0]+[!?]|#+)$|^\d([.,]\d+)?E\+\d+$|T[\d:.]{12}Z$/i;
/** What ñ and its like become in the wrong encoding. */
const GARBLED = /[\uFFFD\p{Cc}?√]|[ÃÂ][^\0-\x7FÀ-ÿ]|â[€‚]/u;

const WEEKDAYS = [
  ['mondays', 'lunes'],
  ['tuesdays', 'martes'],
  ['wednesdays', 'weds', 'miyerkules', 'miyerkoles'],
  ['thursdays', 'huwebes'],
  ['fridays', 'biyernes'],
  ['saturdays', 'sabado'],
  ['sundays', 'linggo'],
];

/** A number is not taken, since people start the week on different days. */
function parseWeekday(text: string) {
  const typed = text.toLowerCase().replace(/\.$/, '');
  const days = WEEKDAYS.flatMap((names, index) =>
    names.some(name => name.startsWith(typed)) ? index + 1 : [],
  );
  return days.length === 1 ? days[0] : undefined;
}

/** Also without the `'` or `="…"` that keeps a number as text. */
export const cleanCell = (cell = '') =>
  cell
    .trim()
    .slice(0, CELL_MAX_LENGTH)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^="(.*)"$|^'(?=[\d=+@-])/, '$1')
    .trim()
    .normalize();

/** What one row says of a guard. A blank cell, or one with a fault, is undefined. */
export function readGuard(cells: string[], columns: Columns) {
  const faults: string[] = [];
  const fault = (message: string) => void faults.push(message);

  function textOf(field: Field) {
    const text = field in columns ? cleanCell(cells[columns[field]!]) : '';
    if (CONVERTED.test(text)) {
      return fault(
        `The spreadsheet has turned a cell into “${text}”. Format its column as text, and type it again.`,
      );
    }
    if (GARBLED.test(text)) {
      return fault(
        `“${text}” has a letter that was saved in another encoding. Check it, and save the file as CSV UTF-8 or as an Excel workbook.`,
      );
    }
    // Na is also a surname.
    const isBlank =
      !text ||
      NOTHING.test(text) ||
      (field !== 'lastName' && /^na$/i.test(text));
    return isBlank ? undefined : text;
  }

  function valueOf<Value>(
    field: Field,
    parse: (text: string) => Value | null | undefined,
    expected: string,
  ) {
    const text = textOf(field);
    return text === undefined
      ? undefined
      : (parse(text) ?? fault(`“${text}” is not ${expected}.`));
  }

  const upTo = (length: number, text: string | undefined) =>
    text && text.length > length
      ? fault(`“${text}” is longer than ${length} characters.`)
      : text;

  function nameOf() {
    const whole = textOf('fullName');
    const last = textOf('lastName');
    // Beside "Surname" alone, "Name" may be the first name.
    const isWhole =
      !('lastName' in columns) ||
      'firstName' in columns ||
      (last && ` ${whole?.replace(',', '')} `.includes(` ${last} `));
    if (whole && isWhole) {
      return whole;
    }
    const first = whole ?? textOf('firstName');
    const parts = [first, textOf('middleName'), last, textOf('suffix')];
    return first && last && parts.filter(Boolean).join(' ');
  }

  let isRateExplicit = false;
  const rateIn = (field: Field, basis: RateBasis) =>
    valueOf(
      field,
      text => {
        const isByTheDay = splitRate(text).basis === 'day';
        isRateExplicit ||= isByTheDay;
        return typedRateSchema.safeParse(
          isByTheDay ? text : joinRate(text, basis),
        ).data;
      },
      'a rate in pesos, like 695 or 86.875',
    );

  function rateOf() {
    const daily = rateIn('dailyRate', 'day');
    const hourly = rateIn('hourlyRate', 'hour');
    // The hourly one is often the daily one, rounded.
    return daily && hourly && Math.abs(Number(daily) - Number(hourly)) >= 0.01
      ? fault('The daily rate is not 8 times the hourly rate. Clear one.')
      : (daily ?? hourly);
  }

  const employeeNo = upTo(EMPLOYEE_NO_MAX_LENGTH, textOf('employeeNo'));
  if (!employeeNo && faults.length === 0) {
    fault(NEEDS_EMPLOYEE_NO);
  }
  const fullName = upTo(NAME_MAX_LENGTH, nameOf());
  const mobile = valueOf(
    'mobile',
    parseMobile,
    'one mobile number, like 0917 123 4567',
  );
  const email = valueOf(
    'email',
    text => emailSchema.safeParse(text).data,
    'an e-mail address',
  );
  const hourlyRate = rateOf();
  const restDay = valueOf(
    'restDay',
    parseWeekday,
    'one day of the week, like Sunday',
  );
  /** A fault only if the rate is new to the guard. */
  const rateDoubt =
    hourlyRate && !isRateExplicit && !isLikelyRate(hourlyRate)
      ? `The rate comes to ₱${dailyRateOf(hourlyRate)} a day, which is unusual. Correct it, or write “${dailyRateOf(hourlyRate)}/day” if it is right.`
      : undefined;
  return {
    employeeNo,
    fullName,
    mobile,
    email,
    hourlyRate,
    restDay,
    rateDoubt,
    faults,
  };
}
