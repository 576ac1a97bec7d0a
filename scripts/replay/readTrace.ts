import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { SECOND } from '@guard/core/time/units';
import { parse, type InfoRecord } from 'csv-parse/sync';

export interface TraceFix {
  /** From the trace's first fix. */
  afterMs: number;
  eastM: number;
  northM: number;
  accuracyM: number;
}

const COLUMNS = ['t_s', 'east_m', 'north_m', 'accuracy_m'] as const;
const DELIMITERS = [',', ';', '\t'];

const PLAIN_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const GROUPED_NUMBER = /^[-+]?\d{1,3}(,\d{3})+\.\d+$/;
/** Three digits after the comma could as well be thousands, so they are left out. */
const DECIMAL_COMMA = /^[-+]?\d+,(\d{1,2}|\d{4,})$/;

const headingOf = (cell: string) =>
  cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

function readNumber(cell: string, column: string, line: number) {
  let text = cell.replace(/\s/g, '').replace('−', '-');
  if (GROUPED_NUMBER.test(text)) {
    text = text.replaceAll(',', '');
  } else if (DECIMAL_COMMA.test(text)) {
    text = text.replace(',', '.');
  }
  if (!PLAIN_NUMBER.test(text)) {
    throw new Error(
      `Line ${line}: ${column} is "${cell}". Write it as a plain number, like 1234.5.`,
    );
  }
  return Number(text);
}

/** The heading row and the rows below it, under the delimiter that the headings use. */
function findTable(file: Buffer) {
  for (const delimiter of DELIMITERS) {
    const rows = parse(file, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as unknown as { record: string[]; info: InfoRecord }[];
    const top = rows.findIndex(({ record }) =>
      COLUMNS.every(column => record.map(headingOf).includes(column)),
    );
    if (top >= 0) {
      return {
        headings: rows[top]!.record.map(headingOf),
        rows: rows.slice(top + 1),
      };
    }
  }
  throw new Error(`The trace needs a heading row with ${COLUMNS.join(', ')}.`);
}

/** A trace's fixes in time order. */
export function readTrace(file: Buffer): TraceFix[] {
  const { headings, rows } = findTable(file);
  const fixes = rows
    .map(({ record, info: { lines } }) => {
      if (record.slice(headings.length).some(cell => cell.trim() !== '')) {
        throw new Error(
          `Line ${lines} has more values than headings. Write decimals with a point.`,
        );
      }
      const read = (column: (typeof COLUMNS)[number]) =>
        readNumber(record[headings.indexOf(column)] ?? '', column, lines);
      return {
        afterMs: Math.round(read('t_s') * SECOND),
        eastM: read('east_m'),
        northM: read('north_m'),
        accuracyM: read('accuracy_m'),
      };
    })
    .sort((a, b) => a.afterMs - b.afterMs);

  const [first] = fixes;
  if (!first) {
    throw new Error('The trace has no fixes below its heading row.');
  }
  if (fixes.at(-1)!.afterMs - first.afterMs > SHIFT_MAX_LENGTH) {
    throw new Error(
      'The trace is longer than a shift can be, 24 hours. Is t_s in seconds?',
    );
  }
  return fixes.map(fix => ({ ...fix, afterMs: fix.afterMs - first.afterMs }));
}
