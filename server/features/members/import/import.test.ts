import { auditCalls } from '@guard/core/api/audit';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { HOUR, MINUTE } from '@guard/core/time/units';
import { expect, test, vi } from 'vitest';
import { DatabaseOutage } from '../../../platform/db/outage';
import { dumpTables } from '../../../testing/dumpTables';
import { asUpload, sampleGuardList } from '../../../testing/sampleGuardList';
import { agencyForTest } from '../../../testing/serverForTest';
import { testPhone } from '../../../testing/testPhone';

const HEADINGS = 'Employee No,Name,Mobile,Daily rate,Rest day';

async function importerForTest() {
  const made = await agencyForTest();
  return {
    ...made,
    send: (rows: string[], more = {}) =>
      made.hr.call(memberCalls.import, {
        body: { ...asUpload(rows.join('\n')), ...more },
      }),
    find: async (search: string) =>
      (await made.hr.call(memberCalls.list, { query: { search } })).items,
  };
}

test('a dry run tells what the import then does, and a second import changes nothing', async () => {
  const { server, send, find } = await importerForTest();
  const list = [sampleGuardList(120)];
  const before = await dumpTables(server.database);
  const preview = await send(list, { dryRun: true });
  expect(await dumpTables(server.database)).toEqual(before);

  expect(preview).toMatchObject({
    added: 120,
    updated: 0,
    unchanged: 0,
    problems: [],
  });
  expect(await send(list)).toEqual(preview);
  expect(await find('L-00120')).toMatchObject([
    {
      role: 'guard',
      mobile: '+639170000120',
      email: null,
      hourlyRate: '86.875',
      restDay: 7,
    },
  ]);
  const after = await dumpTables(server.database);
  expect(await send(list)).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 120,
  });
  expect(await dumpTables(server.database)).toEqual(after);
});

test('an update erases nothing, dates a rate today, and lets two guards swap numbers', async () => {
  const { admin, hr, send, find } = await importerForTest();
  await send([sampleGuardList(3)]);
  const report = await send([
    HEADINGS,
    ' l-00001,,09170000002,720,',
    'L-00002,Sample Renamed,09170000001,,Mon',
    'L-00003,,,,',
  ]);

  expect(report).toMatchObject({ added: 0, updated: 2, unchanged: 1 });
  const guards = await find('L-0000');
  expect(guards).toMatchObject([
    {
      employeeNo: 'L-00001',
      mobile: '+639170000002',
      hourlyRate: '90.00',
      restDay: 7,
    },
    {
      employeeNo: 'L-00003',
      mobile: '+639170000003',
      hourlyRate: '86.875',
      restDay: 7,
    },
    {
      fullName: 'Sample Renamed',
      mobile: '+639170000001',
      hourlyRate: '86.875',
      restDay: 1,
    },
  ]);
  expect(
    (await hr.call(memberCalls.payTerms, { params: guards[0] })).items,
  ).toMatchObject([
    { effectiveFrom: '2027-01-18', hourlyRate: '90.00' },
    { effectiveFrom: null, hourlyRate: '86.875' },
  ]);
  const trail = await admin.call(auditCalls.list, {
    query: { subjectId: guards[0].id },
  });
  expect(
    trail.items.map(({ action, details }) => [action, details[0]]),
  ).toEqual([
    [
      'member.rate_changed',
      { field: 'hourlyRate', from: '86.875', to: '90.00' },
    ],
    [
      'member.changed',
      { field: 'mobile', from: '+639170000001', to: '+639170000002' },
    ],
    ['member.created', { field: 'role', to: 'guard' }],
  ]);
});

test('the timesheet follows an imported rate and name', async () => {
  const { server, agency, hr, guard, post, send } = await importerForTest();
  const now = server.clock.now();
  const phone = testPhone(
    server,
    guard,
    await agency.addShift({ guard, post, endAt: now + HOUR }),
  );
  await phone.clockIn();
  server.clock.set(now + HOUR);
  await phone.stay(now + MINUTE, now + HOUR);
  await phone.clockOut();
  const query = { period: (await hr.call(periodCalls.list)).items[0].id };
  const row = async () =>
    (await hr.call(timesheetCalls.table, { query })).items[0];

  expect((await row()).grossPay).toBe('86.88');
  await send([HEADINGS, `${guard.member.employeeNo},,,800,`]);
  expect((await row()).grossPay).toBe('100.00');
  await send([HEADINGS, `${guard.member.employeeNo},Sample Renamed,,,`]);
  expect((await row()).fullName).toBe('Sample Renamed');
});

test('with any problem nothing is saved, and each is told by its row', async () => {
  const { server, agency, hr, send } = await importerForTest();
  await agency.addMember('admin', {
    fullName: 'Sample Owner',
    employeeNo: 'A-1',
  });
  await agency.addGuard({ employeeNo: '007', mobile: '09170000007' });
  await (
    await server.createAgency()
  ).addGuard({ employeeNo: '1', mobile: '09170000008' });
  const leaver = await agency.addGuard({
    fullName: 'Sample Leaver',
    mobile: '09170000009',
  });
  await hr.call(memberCalls.deactivate, { params: leaver });
  const before = await dumpTables(server.database);

  const faulty = {
    'A-1,,09170000002,,':
      'Sample Owner has that employee number, and is not a guard.',
    '7,Sample,09170000007,695,': '“7” seems to be “007” without its zeros.',
    '8,Sample,09170000008,695,': 'That mobile number is already in use.',
    '9,Sample,09170000009,695,': 'Sample Leaver, who is deactivated.',
    '10,Sample,,695,':
      'A new guard needs a mobile number or an e-mail address.',
    '11,Sample,09170000011,86.88,': 'The rate comes to ₱86.88 a day',
  };
  const report = await send([
    HEADINGS,
    '1,Sample,09170000001,2500/day,',
    ...Object.keys(faulty),
  ]);
  expect(report).toMatchObject({
    added: 0,
    problems: Object.values(faulty).map((message, index) => ({
      row: index + 3,
      message: expect.stringContaining(message),
    })),
  });
  expect(await dumpTables(server.database)).toEqual(before);

  const noRates = await send([
    'ID,Name,Mobile',
    '1,One,09170000001',
    '2,Two,09170000002',
  ]);
  expect(noRates.problems).toEqual([
    { row: 1, message: 'A new guard needs a daily or an hourly rate.' },
  ]);
});

test('a leaver in the list stays deactivated', async () => {
  const { hr, guard, send, find } = await importerForTest();
  await hr.call(memberCalls.deactivate, { params: guard });
  const { notes } = await send([
    HEADINGS,
    `${guard.member.employeeNo},Sample Leaver,,,`,
  ]);
  expect(notes).toEqual([
    { row: 2, message: 'Sample Leaver is deactivated, and stays so.' },
  ]);
  expect(await find('leaver')).toMatchObject([
    { active: false, email: guard.member.email },
  ]);
});

test('a colleague’s edit since the preview stops the import, if it is of a listed guard', async () => {
  const { agency, admin, guard, send } = await importerForTest();
  const list = [HEADINGS, `${guard.member.employeeNo},,,720,`];
  const stale = await send(list, { dryRun: true });
  await admin.call(memberCalls.update, {
    params: guard,
    body: { hourlyRate: '95' },
  });
  await expect(send(list, { revision: stale.revision })).rejects.toThrow(
    '"changed"',
  );

  const { revision } = await send(list, { dryRun: true });
  await agency.addGuard();
  expect(await send(list, { revision })).toMatchObject({ updated: 1 });
});

test('a write that gets in between the check and the job is neither lost nor doubled', async () => {
  const { server, agency, admin, guard, send, find } = await importerForTest();
  const other = await server.createAgency();
  const body = { email: 'new@example.com' };
  const races = {
    [`${guard.member.employeeNo},Listed,,,`]: () =>
      admin.call(memberCalls.update, { params: guard, body }),
    '1,Listed,09170000001,695,': () => agency.addGuard({ employeeNo: '1' }),
    '2,Listed,09170000002,695,': () =>
      other.addGuard({ mobile: '09170000002' }),
  };
  const { write } = server.database;
  for (const [row, race] of Object.entries(races)) {
    vi.spyOn(server.database, 'write').mockImplementationOnce(job =>
      race().then(() => write(job)),
    );
    await expect(send([HEADINGS, row])).rejects.toThrow('"changed"');
  }
  expect(await find('Listed')).toEqual([]);
  expect(await find(body.email)).toHaveLength(1);
});

test('an import that is cut off once accepted keeps its names, and is finished whole', async () => {
  const { server, agency, send, find } = await importerForTest();
  const other = await server.createAgency();
  const mobileOf = (number: number) => `0917${String(number).padStart(7, '0')}`;
  const listWith = (numberOf: (row: number) => number) => [
    HEADINGS,
    ...Array.from(
      { length: 250 },
      (_, row) => `N${row},Listed ${row},${mobileOf(numberOf(row))},695,`,
    ),
  ];
  await send(listWith(row => row));

  // The first guard takes the last one's number, who gets a new one.
  const { writeUnhurried } = server.database;
  vi.spyOn(server.database, 'writeUnhurried')
    .mockImplementationOnce(writeUnhurried)
    .mockRejectedValueOnce(new DatabaseOutage(new Error('The disk is gone.')));
  await expect(send(listWith(row => row + 249))).rejects.toThrow('503');

  await expect(agency.addGuard()).rejects.toThrow('is being saved');
  await expect(other.addGuard({ mobile: mobileOf(498) })).rejects.toThrow(
    'is being saved',
  );
  await other.addGuard({ mobile: mobileOf(499) });

  await server.app.runDue();
  for (const row of [0, 100, 249]) {
    expect(await find(mobileOf(row + 249))).toMatchObject([
      { employeeNo: `N${row}` },
    ]);
  }
  await agency.addGuard();
});
