import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import {
  sampleGuardList,
  sampleGuardRows,
} from '../../../testing/sampleGuardList';
import { readList } from './readList';

const read = (file: string | Uint8Array) => readList(Buffer.from(file));

const SAMPLE = {
  employeeNo: '007',
  fullName: 'Sample Niño, Jr.',
  mobile: '+639170000007',
  email: undefined,
  hourlyRate: '135.625',
  restDay: 4,
};

async function expectSample(file: string | Uint8Array, row: number) {
  const { guards, problems } = await read(file);
  expect(problems).toEqual([]);
  expect([...guards.values()]).toMatchObject([{ ...SAMPLE, row }]);
}

test('a list reads alike whatever its headings, order, separator, title and encoding', async () => {
  const column = (headings: string[], values: string[]) =>
    fc.tuple(fc.constantFrom(...headings), fc.constantFrom(...values));
  const one = (headings: string[], values: string[]) =>
    fc.tuple(column(headings, values));
  const columns = fc
    .tuple(
      one(['Employee No.', 'EMP #', 'ID\nNumber'], ['007', " '007", '="007"']),
      fc.oneof(
        one(
          ['Name', "Guard's name", 'Pangalan'],
          [' Sample\u00A0 Nin\u0303o, Jr.'],
        ),
        fc.tuple(
          column(['First Name'], ['Sample']),
          column(['SURNAME'], ['Niño, Jr.']),
        ),
      ),
      one(['Mobile', 'CP No.', 'Contact #'], ['9170000007', '0917-000-0007']),
      one(['E-mail', 'Email Address'], ['', 'N/A', '—']),
      fc.oneof(
        one(
          ['Rate/day', 'Daily wage (₱)', 'Rate (daily)'],
          ['₱1,085.00', 'PHP 1085'],
        ),
        one(['Hourly rate', 'rate_per_hr'], ['135.625', '1085/day']),
      ),
      one(['Rest day', 'Day-off'], ['Thurs.', 'THU', 'Huwebes']),
      one(['No.', 'SSS No.', 'Emergency contact no.'], ['1', 'a; b, "c" | d']),
    )
    .map(groups => groups.flat())
    .chain(all => fc.shuffledSubarray(all, { minLength: all.length }));
  const form = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
  });
  const title = fc.constantFrom(
    [],
    [['Sample Agency, Inc.'], [''], ['Company ID', 'Phone']],
  );
  const encode = fc.constantFrom(
    (text: string) => Buffer.from(text),
    (text: string) => Buffer.from(`\uFEFF${text}`),
    (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  );
  await fc.assert(
    fc.asyncProperty(
      columns,
      form,
      title,
      encode,
      (table, options, above, toBytes) => {
        const rows = [0, 1].map(index => table.map(cells => cells[index]));
        const text = stringify([...above, ...rows, [''], ['Total: 1']], {
          ...options,
          quoted_match: /\n/,
        });
        return expectSample(toBytes(text), above.length + 2);
      },
    ),
    { seed: 20270118 },
  );
});

test('a workbook gives a number the zeros that it shows, and a rate unrounded', async () => {
  const headings = ['Emp ID', 'Name', 'Mobile', 'Hourly rate', 'Rest day'];
  const rows = [
    ['Sample'],
    [],
    headings,
    [7, SAMPLE.fullName, 9170000007, 135.625, 'Thu'],
  ];
  const cells = new Map([
    ['3,0', { style: { numFmt: '000' } }],
    ['3,3', { style: { numFmt: '#,##0.00' } }],
  ]);
  const sheets = [
    { name: 'Cover', rows: [['Sample']] },
    { name: 'Old', rows: sampleGuardRows(1), hidden: true },
    { name: 'Guards', rows, cells },
  ];
  await expectSample(await writeXlsx({ sheets }), 4);

  sheets[1].hidden = false;
  await expect(read(await writeXlsx({ sheets }))).rejects.toThrow(
    '“Old” and “Guards”',
  );
});

test.each([
  ['Rate\n7,695', 1, '“Rate” could be by the day or by the hour'],
  ['Mobile,Cellphone', 1, '“Mobile” and “Cellphone” mean the same'],
  ['Name\n,Sample', 2, 'Enter the employee number'],
  ['Name\na7,One\n\nA7,Two', 4, 'Row 2 has the same employee number'],
  ['Mobile\n7,09170000007\n8,9170000007', 3, 'Row 2 has the same mobile'],
  ['Mobile\n7,9.17E+09', 2, 'turned a cell into “9.17E+09”'],
  ['Name\n7,#REF!', 2, 'turned a cell into “#REF!”'],
  ['Name\n7,NiÃ±o', 2, 'another encoding'],
  ['Name\n7,NIÃ‘O', 2, 'another encoding'],
  ['Name\n7,Ni?o', 2, 'another encoding'],
  ['Name\n7,Sample, Jr.', 2, 'more cells than there are headings'],
  ['Name,Notes\n7,One,\n8,Two,"open\n9,Three,', 3, 'never closed'],
  ['Rest day\n7,1', 2, '“1” is not one day of the week'],
  ['Rest day\n7,S', 2, '“S” is not one day of the week'],
  ['Hourly rate\n7,"86,88"', 2, '“86,88” is not a rate'],
  ['Daily rate,Hourly rate\n7,695,86.88\n8,695,90', 3, 'not 8 times'],
])('Employee No,%j has a problem in row %i: %s', async (rest, row, message) => {
  expect((await read(`Employee No,${rest}`)).problems).toEqual([
    { row, message: expect.stringContaining(message) },
  ]);
});

test('text in another encoding is refused with the cause', async () => {
  const text = 'Employee No,Name\n7,Niño';
  expect((await read(Buffer.from(text, 'latin1'))).problems).toEqual([
    { row: 2, message: expect.stringContaining('save the file as CSV UTF-8') },
  ]);
  await expect(read(Buffer.from(text, 'utf16le'))).rejects.toThrow(
    'Save it as CSV UTF-8',
  );
});

test('a file past a limit, damaged or without headings is refused', async () => {
  const part = new Uint8Array(21 * 1024 * 1024);
  const workbook = await writeXlsx({
    sheets: [{ name: 'A', rows: sampleGuardRows(1) }],
  });
  for (const [file, code] of [
    [sampleGuardList(20_001), 'too_large'],
    [zipSync({ one: part, two: part }, { level: 1 }), 'too_large'],
    [workbook.subarray(0, 500), 'unreadable'],
    ['7,Sample,695', 'no_headings'],
    ['', 'no_headings'],
  ]) {
    await expect(read(file)).rejects.toMatchObject({ code });
  }
});
