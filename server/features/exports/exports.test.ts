import { auditCalls } from '@guard/core/api/audit';
import { exportCalls, type ExportKind } from '@guard/core/api/exports';
import { memberCalls } from '@guard/core/api/members';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { displayPesos, parsePesos, toPesos } from '@guard/core/money/pesos';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../testing/payrollForTest';
import { pdfPages } from './testing/pdfText';

const sumOf = (amounts: string[]) =>
  toPesos(amounts.reduce((sum, amount) => sum + parsePesos(amount)!, 0));

test('acceptance check 10: CSV export', async () => {
  const { agency, work, override, csv, download } = await payrollForTest();
  const ana = await agency.addGuard({
    fullName: 'Ana Sample',
    employeeNo: 'A-1',
  });
  const ben = await agency.addGuard({
    fullName: 'Ben Sample',
    employeeNo: 'B-1',
    hourlyRate: '100',
  });
  await work('01-18 06:00', '01-18 14:00', {
    guard: ana,
    outside: ['01-18 10:00', '01-18 10:10'],
  });
  const night = await work('01-18 18:00', '01-19 06:00', {
    guard: ben,
    clockIn: '01-18 18:20',
  });
  await override(await night.line(), 720);

  expect(await csv('guards')).toMatchObject([
    {
      'Employee No': 'A-1',
      Name: 'Ana Sample',
      'Verified Hours': '7.83',
      'Verified Minutes': '470',
      'Gross Pay': '680.56',
    },
    {
      Name: 'Ben Sample',
      'Verified Hours': '12.00',
      'Gross Pay': '1200.00',
      'Total Pay': '1390.00',
      'Ordinary Minutes': '240',
      'Ordinary Night Minutes': '240',
      'Ordinary Night OT Minutes': '240',
      'Rest Day Minutes': '0',
    },
  ]);
  const [header, ...rest] = (await download('guards')).toString().split('\r\n');
  expect(header).toMatch(/^\uFEFFEmployee No,Name,/);
  expect(new Set(header.split(',')).size).toBe(55);
  expect(rest).toHaveLength(3);
});

test('two 15 min lines at 27.50 an hour make 13.75, on the screen and in both CSVs', async () => {
  const { agency, work, rows, csv } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '27.50' });
  await work('01-18 06:00', '01-18 07:00', { guard, clockOut: '01-18 06:15' });
  await work('01-19 06:00', '01-19 07:00', { guard, clockOut: '01-19 06:15' });
  expect(await rows()).toMatchObject([{ grossPay: '13.75' }]);
  expect(await csv('guards')).toMatchObject([{ 'Gross Pay': '13.75' }]);
  expect(await csv('shifts')).toMatchObject([
    { 'Gross Pay': '6.88' },
    { 'Gross Pay': '6.87' },
  ]);
});

test('names with ñ, commas, quotes or a formula are exported as the text they are', async () => {
  const { agency, miss, override, csv, download, hr, period } =
    await payrollForTest();
  const jun = await agency.addGuard({ fullName: 'Peña, José "Jun"' });
  const formula = await agency.addGuard({ fullName: '=1+1', employeeNo: '-7' });
  const post = await agency.addPost({ name: '@Gate', client: '+Client' });
  await miss('01-18 06:00', '01-18 07:00', { guard: jun });
  const { line } = await miss('01-18 06:00', '01-18 07:00', {
    guard: formula,
    post,
  });
  await override(await line(), 60, '=SUM(A1)\nsecond line');
  await hr.call(timesheetCalls.adjust, {
    body: {
      periodId: period.id,
      memberId: jun.id,
      amount: '-250',
      reason: 'Overpaid',
    },
  });

  expect((await download('guards')).toString()).toContain(
    ',"Peña, José ""Jun""",',
  );
  expect(await csv('guards')).toMatchObject([
    { Name: "'=1+1", 'Employee No': "'-7" },
    { Name: 'Peña, José "Jun"', Adjustments: '-250.00' },
  ]);
  expect((await csv('shifts'))[0]).toMatchObject({
    Post: "'@Gate",
    Client: "'+Client",
    'Override Reason': "'=SUM(A1)\nsecond line",
  });
  expect((await pdfPages(await download('dtr'))).join('\n')).toContain(
    'Peña, José "Jun"',
  );
});

test('screen, CSV and PDF agree to the centavo, for a guard at two clients', async () => {
  const { agency, work, rows, csv, download } = await payrollForTest();
  const guard = await agency.addGuard({ hourlyRate: '86.87', restDay: 2 });
  const bank = await agency.addPost({ client: 'A Sample Bank' });
  const mall = await agency.addPost({ client: 'B Sample Mall' });
  await work('01-18 18:00', '01-19 06:00', {
    guard,
    post: bank,
    clockIn: '01-18 18:07',
  });
  await work('01-19 14:00', '01-19 23:00', {
    guard,
    post: mall,
    silent: ['01-19 15:00', '01-19 15:13'],
  });
  await work('01-21 05:00', '01-21 15:00', {
    guard,
    post: bank,
    clockOut: '01-21 14:31',
  });

  const [screen] = await rows();
  const [guardsCsv] = await csv('guards');
  const shiftsCsv = await csv('shifts');
  const pages = await pdfPages(await download('dtr', { pay: true }));
  const byClient = [
    ...(await rows({ client: bank.client })),
    ...(await rows({ client: mall.client })),
  ];
  expect(pages).toHaveLength(2);
  for (const [figure, column, label] of [
    ['grossPay', 'Gross Pay', 'Gross pay'],
    ['premiumPay', 'Premium Pay', 'Premium pay'],
    ['totalPay', 'Total Pay', 'Total pay'],
  ] as const) {
    const printed = pages.map(
      page => new RegExp(`${label}\n(.*)`).exec(page)![1],
    );
    expect(printed).toEqual(byClient.map(row => displayPesos(row[figure])));
    expect(sumOf(printed)).toBe(screen[figure]);
    expect(guardsCsv[column]).toBe(screen[figure]);
    expect(sumOf(shiftsCsv.map(record => record[column]))).toBe(screen[figure]);
  }
  // 713 + 527 + 571 minutes at 86.87.
  expect(screen.grossPay).toBe('2622.03');
  expect(
    await pdfPages(await download('dtr', { postId: mall.id, pay: true })),
  ).toEqual([pages[1]]);
  expect(await csv('shifts', { client: bank.client })).toHaveLength(2);
});

test('the DTR shows every day, the times that HR entered, and three lines to sign', async () => {
  const { miss, work, download, hr } = await payrollForTest();
  await work('01-18 18:00', '01-19 06:00', { clockIn: '01-18 18:05' });
  const { line } = await miss('01-20 06:00', '01-20 14:00');
  await hr.call(timesheetCalls.overrideTimes, {
    params: { lineId: (await line()).id },
    body: {
      from: toIso(on('01-20 06:10')),
      to: toIso(on('01-20 14:00')),
      overrideReason: 'Phone stolen',
    },
  });
  const [page] = (await pdfPages(await download('dtr'))).map(text =>
    text.replace(/\s+/g, ' '),
  );
  expect(page).toContain(
    '18 Mon 18:00–06:00 18:05 06:00 +1 11:55 8:00 3:55 8:00 Late 5 min',
  );
  expect(page).toContain(
    '06:10* 14:00* 7:50 7:50 No clock-in. Times entered by HR: Phone stolen',
  );
  expect(page.match(/No duty/g)).toHaveLength(14);
  expect(page).toMatch(
    /Security guard.*Detachment commander.*Client's representative/,
  );
});

test('a crowded record runs onto a second page, loses no shift, and can be signed on both', async () => {
  const { miss, download } = await payrollForTest();
  for (let day = 16; day <= 31; day += 1) {
    await miss(`01-${day} 06:00`, `01-${day} 07:00`);
    await miss(`01-${day} 18:00`, `01-${day} 19:00`);
  }
  const pages = await pdfPages(await download('dtr'));
  expect(pages.map(page => page.includes('We certify'))).toEqual([true, true]);
  expect(pages.join('\n').match(/Absent/g)).toHaveLength(32);
});

test('the DTR prints the longest reason whole', async () => {
  const { agency, miss, override, download } = await payrollForTest();
  const guard = await agency.addGuard({ fullName: 'Magnolia '.repeat(11) });
  const short = await miss('01-18 06:00', '01-18 07:00', { guard });
  const long = await miss('01-19 06:00', '01-19 07:00', { guard });
  await override(await short.line(), 60, 'Logbook\nsigned\tin');
  const reason = `${'Checked the\nlogbook. '.repeat(47)}The end`;
  await override(await long.line(), 60, reason);
  const [page] = await pdfPages(await download('dtr'));
  expect(page).toMatch(
    /SECURITY GUARD\nMagnolia [^\n]*\n[^\n]*Magnolia\nEMPLOYEE/,
  );
  const prose = (text: string) => text.replace(/\s+/g, ' ');
  expect(prose(page)).toContain('Logbook signed in 19 Tue');
  expect(prose(page)).toContain(`${prose(reason)} 20 Wed`);
});

test('the DTR lists every hourly rate of the period', async () => {
  const { admin, guard, miss, download } = await payrollForTest();
  for (const day of [18, 19, 20, 21, 22]) {
    await admin.call(memberCalls.update, {
      params: { id: guard.id },
      body: { hourlyRate: `1${day}`, effectiveFrom: `2027-01-${day}` },
    });
    await miss(`01-${day} 06:00`, `01-${day} 07:00`);
  }
  expect(
    (await pdfPages(await download('dtr', { pay: true })))[0].replaceAll(
      '\n',
      ' ',
    ),
  ).toContain(
    'Hourly rate ₱118.00, ₱119.00, ₱120.00, ₱121.00, ₱122.00 Gross pay',
  );
});

test('an export says that it is a draft until the lock, and is recorded', async () => {
  const { lock, hr, admin, period, download, csv } = await payrollForTest();
  const fileName = async () =>
    (await hr.send(exportCalls.guards, { query: { period: period.id } }))
      .headers['content-disposition'];
  expect(await fileName()).toContain(
    '"payroll-2027-01-16-to-2027-01-31-draft.csv"',
  );
  expect(await pdfPages(await download('dtr'))).toEqual([
    expect.stringContaining('DRAFT'),
  ]);
  await lock();
  expect(await fileName()).toContain('"payroll-2027-01-16-to-2027-01-31.csv"');
  expect((await pdfPages(await download('dtr')))[0]).not.toMatch(/draft/i);
  expect(await csv('shifts')).toEqual([]);
  const audit = await admin.call(auditCalls.list, {
    query: { subjectId: period.id },
  });
  expect(
    audit.items.filter(entry => entry.action === 'period.exported'),
  ).toHaveLength(5);
});

test('the DTR shows money only when HR or an admin asks for it', async () => {
  const { work, period, commander, hr, admin } = await payrollForTest();
  await work('01-18 06:00', '01-18 14:00');
  const input = (pay?: string) => ({ query: { period: period.id, pay } });
  const textFor = async (member: typeof hr, pay?: string) =>
    (await pdfPages(await member.call(exportCalls.dtr, input(pay)))).join();

  for (const member of [commander, hr, admin]) {
    for (const pay of [undefined, 'false']) {
      const text = await textFor(member, pay);
      expect(text).toContain('8:00');
      expect(text).not.toMatch(/₱|86\.88|695\.04|\bpay\b|\brate\b/i);
    }
  }
  for (const member of [hr, admin]) {
    expect(await textFor(member, 'true')).toMatch(
      /WITH PAY.*₱86\.88.*₱695\.04/s,
    );
  }
  for (const [pay, status] of [
    ['true', 403],
    ['1', 403],
    ['maybe', 422],
  ] as const) {
    expect(await commander.refused(exportCalls.dtr, input(pay))).toMatchObject({
      status,
    });
  }
});

test('a file is named for the client, post or guard that it holds', async () => {
  const { agency, miss, lock, hr, period } = await payrollForTest();
  const guard = await agency.addGuard({
    fullName: 'Peña, José "Jun"',
    employeeNo: 'SG/7',
  });
  const post = await agency.addPost({
    name: '../Main Gate',
    client: 'Sample & Co.',
  });
  await miss('01-18 06:00', '01-18 07:00', { guard, post });
  await lock();
  await hr.call(memberCalls.update, {
    params: { id: guard.id },
    body: { fullName: 'Renamed Later' },
  });
  async function nameOf(kind: ExportKind, filter: object) {
    const query = { period: period.id, ...filter };
    const { headers } = await hr.send(exportCalls[kind], { query });
    return /"(.*)"/
      .exec(headers['content-disposition']!)![1]
      .replace('2027-01-16-to-2027-01-31', 'DATES');
  }

  expect([
    await nameOf('guards', { client: post.client }),
    await nameOf('shifts', { postId: post.id }),
    await nameOf('dtr', { memberId: guard.id, pay: true }),
    await nameOf('dtr', { client: '样本' }),
    await nameOf('guards', { search: 'pena', pay: true }),
  ]).toEqual([
    'payroll-DATES-client-sample-co.csv',
    'shifts-DATES-post-main-gate-sample-co.csv',
    'dtr-DATES-guard-sg-7-pena-jose-jun-with-pay.pdf',
    'dtr-DATES-client-6837672c.pdf',
    'payroll-DATES-matching-pena.csv',
  ]);
  const long = '样'.repeat(120);
  expect(
    (await nameOf('dtr', { client: long, search: long })).length,
  ).toBeLessThan(220);
});

test('letters that the font lacks print as a stand-in, and only that page says so', async () => {
  const { agency, miss, download, csv } = await payrollForTest();
  const names = ['A Nguyễn Ｐeña', 'B 王小明', 'C 김민수', 'D محمد', 'E 𠮷'];
  for (const fullName of names) {
    await miss('01-18 06:00', '01-18 07:00', {
      guard: await agency.addGuard({ fullName }),
    });
  }
  const pages = await pdfPages(await download('dtr'));
  expect(
    pages.map(page => [
      /SECURITY GUARD\n(.*)/.exec(page)![1],
      page.includes('“?” stands in for a letter'),
    ]),
  ).toEqual([
    ['A Nguyễn Peña', false],
    ['B ???', true],
    ['C ???', true],
    ['D ????', true],
    ['E ?', true],
  ]);
  expect((await csv('guards')).map(row => row.Name)).toEqual(names);
});
