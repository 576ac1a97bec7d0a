import { timesheetCalls } from '@guard/core/api/timesheets';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { payrollForTest } from '../../../testing/payrollForTest';
import { sheetRows } from '../testing/sheetRows';

test('the workbook has real numbers and dates, under the names on the screen', async () => {
  const { agency, hr, period, work, override, download } =
    await payrollForTest();
  const guard = await agency.addGuard({
    fullName: 'Ben Sample',
    employeeNo: 'B-1',
    hourlyRate: '100',
  });
  const night = await work('01-18 18:00', '01-19 06:00', {
    guard,
    clockIn: '01-18 18:30',
  });
  await override(await night.line(), 720);
  await hr.call(timesheetCalls.adjust, {
    body: {
      periodId: period.id,
      memberId: guard.id,
      amount: '-250.10',
      reason: 'Overpaid',
    },
  });

  const file = await download('workbook');
  expect(await sheetRows(file, 'Payroll')).toEqual([
    {
      'Employee No': 'B-1',
      Name: 'Ben Sample',
      'Period Start': new Date('2027-01-16'),
      'Period End': new Date('2027-01-31'),
      Shifts: 1,
      'Overridden Shifts': 1,
      'Scheduled Hours': 12,
      'Verified Hours': 11.5,
      'Deducted Hours': 0,
      'Paid Hours': 12,
      'Gross Pay': 1200,
      Premiums: 190,
      'Total Pay': 1390,
      Adjustments: -250.1,
      'Ordinary Hours': 4,
      'Ordinary Night Hours': 4,
      'Ordinary Night OT Hours': 4,
    },
  ]);
  expect(await sheetRows(file, 'Shifts')).toMatchObject([
    {
      'Clock In': new Date('2027-01-18T18:30Z'),
      'Clock Out': new Date('2027-01-19T06:00Z'),
      'Late Minutes': 30,
      'Verified Hours': 11.5,
      'Paid Hours': 12,
      'Total Pay': 1390,
      'Ordinary Night OT Hours': 4,
    },
  ]);
  const frozen = { freezePane: { rows: 1, columns: 2 } };
  expect((await readXlsx(file)).sheets).toMatchObject([frozen, frozen]);
  expect(
    await sheetRows(await download('workbook', { client: 'Nobody' }), 'Shifts'),
  ).toEqual([]);
});

test('employee numbers and names stay the text that was typed', async () => {
  const { agency, miss, download } = await payrollForTest();
  const typed = [
    '00123',
    '123',
    '24E3',
    '1-2',
    '=1+1',
    '#N/A',
    '#REF!',
    '#7',
    '_x0041_',
    '<b>&"Peña"',
    'a\u0007\uFFFFb',
  ];
  for (const text of typed) {
    const guard = await agency.addGuard({ fullName: text, employeeNo: text });
    await miss('01-18 06:00', '01-18 07:00', { guard });
  }
  const file = await download('workbook');
  for (const { rows, cells } of (await readXlsx(file, { readStyles: true }))
    .sheets) {
    for (const column of [0, 1]) {
      expect(
        rows
          .slice(1)
          .map(row => (row[column] as string).trimEnd())
          .sort(),
      ).toEqual([...typed].sort());
      expect(
        new Set(rows.map((_, row) => cells!.get(`${row},${column}`)!.type)),
      ).toEqual(new Set(['string']));
    }
  }
});
