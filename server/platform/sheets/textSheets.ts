import { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { decodeCsvInput } from 'hucre/csv';
import { refusal, tooLarge } from '../http/errors';
import { giveWay } from '../scheduling/giveWay';
import { MAX_COLUMNS, type Sheet, type SheetRow } from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const SLICE_BYTES = 2048;
const MAX_EMPTY_ROWS = 100_000;

async function* slicesOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await giveWay();
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

async function firstRows(utf8: Buffer, delimiter: string, count: number) {
  let isUnclosed = false;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
  }).on('skip', () => (isUnclosed = true));
  const records: AsyncIterable<string[]> = Readable.from(slicesOf(utf8)).pipe(
    parser,
  );

  const rows: SheetRow[] = [];
  let number = 0;
  for await (const record of records) {
    number += 1;
    const cells = record.slice(0, MAX_COLUMNS);
    if (
      cells.some(cell => cell.trim()) &&
      rows.push({ number, cells }) === count
    ) {
      return rows;
    }
    if (number - rows.length > MAX_EMPTY_ROWS) {
      throw tooLarge(
        'The file has too many empty rows. Copy the list alone into a new one.',
      );
    }
  }
  return isUnclosed
    ? [...rows, { number: number + 1, cells: [], isUnclosed }]
    : rows;
}

/** The text as each separator would split it. Its headings tell which is right. */
export function textSheets(file: Buffer): Sheet[] {
  const text = decodeCsvInput(file);
  if (text.includes('\0')) {
    throw refusal(
      'unreadable',
      'This kind of file cannot be read. Save it as CSV UTF-8, or as an Excel workbook (.xlsx) with no password.',
    );
  }
  const utf8 = Buffer.from(text);
  return SEPARATORS.map(separator => ({
    name: separator,
    rows: count => firstRows(utf8, separator, count),
  }));
}
