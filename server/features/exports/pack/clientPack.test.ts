import { claimCalls } from '@guard/core/api/claims';
import { dutyCalls } from '@guard/core/api/duty';
import { exportCalls } from '@guard/core/api/exports';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import type { ClaimKind } from '@guard/core/schemas/claim';
import { MINUTE, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { on, payrollForTest } from '../../../testing/payrollForTest';
import type { TestMember } from '../../../testing/testAgency';
import { testPhone } from '../../../testing/testPhone';
import { pdfProse } from '../testing/pdfText';

const reason = 'Sample reason';

async function packForTest() {
  const world = await payrollForTest();
  const { server, agency, commander, hr, download } = world;
  return {
    ...world,
    ana: await agency.addGuard({ fullName: 'Ana', employeeNo: 'A-1' }),
    ben: await agency.addGuard({ fullName: 'Ben', employeeNo: 'B-1' }),
    /** The total, then each row. */
    async unmanned(post = world.post) {
      const [sheet] = await pdfProse(
        await download('pack', { postId: post.id }),
      );
      const [, total, rows] = /unmanned: (\S+) (.*) Page 1/.exec(sheet)!;
      return [total, ...rows.split(/ (?=\w{3} \d+ (?:Jan|Feb))/).slice(1)];
    },
    async stand(
      guard: TestMember,
      shift: { id: string },
      from: string,
      to: string,
    ) {
      const phone = testPhone(server, guard, shift);
      await server.advanceTo(on(from));
      await phone.clockIn();
      await phone.stay(on(from) + MINUTE, on(to));
      return phone;
    },
    async accept(
      { id }: { id: string },
      kind: ClaimKind,
      from: string,
      to: string,
    ) {
      const params = { id };
      await commander.call(claimCalls.create, {
        params,
        body: { kind, from: toIso(on(from)), to: toIso(on(to)), reason },
      });
      const { line } = await hr.call(timesheetCalls.statement, { params });
      await hr.call(claimCalls.decide, {
        body: { lines: [{ id: line!.id }], accept: true, reason },
      });
    },
  };
}

test("a commander gets each client's post sheets and then its DTRs, with no money", async () => {
  const { agency, commander, period, work, miss, ana, ben } =
    await packForTest();
  const vault = await agency.addPost({ name: 'Vault', client: 'Bank' });
  const gate = await agency.addPost({ name: 'Gate', client: 'BANK' });
  const dock = await agency.addPost({ name: 'Dock', client: 'Mall' });
  await work('01-16 18:00', '01-17 06:00', { guard: ana, post: gate });
  await miss('01-17 06:00', '01-17 14:00', { guard: ben, post: gate });
  await work('01-18 06:00', '01-18 07:00', { guard: ben, post: vault });
  await work('01-19 06:00', '01-19 07:00', { guard: ana, post: dock });

  const query = { period: period.id, pay: true, memberId: ana.id };
  const pages = await pdfProse(
    await commander.call(exportCalls.pack, { query }),
  );
  expect(
    pages.map(page =>
      [/GUARD (\w+)/, /POST (.*?) We certify/].map(
        part => part.exec(page)?.[1],
      ),
    ),
  ).toEqual([
    [undefined, 'Gate'],
    [undefined, 'Vault'],
    ['Ana', 'Gate'],
    ['Ben', 'Gate, Vault'],
    [undefined, 'Dock'],
    ['Ana', 'Dock'],
  ]);
  expect(pages[0]).toMatch(
    /Ana A-1 12:00( –){15} 12:00 8:00 4:00 8:00 Ben B-1 – A( –){14} 0:00 Total, 2 guards 12:00( 0:00){15} 12:00 8:00 4:00 8:00 /,
  );
  for (const page of pages) {
    expect(page).toContain("Client's representative");
    expect(page).not.toMatch(/₱|86\.88|\bpay\b|\brate\b/i);
  }
});

test('a post is unmanned only while none of its guards is on it', async () => {
  const { work, miss, unmanned, ana, ben } = await packForTest();
  await work('01-18 06:00', '01-18 08:00', { guard: ana });
  await miss('01-18 06:00', '01-18 08:00', { guard: ben });
  expect(await unmanned()).toEqual(['none']);

  await work('01-19 22:00', '01-20 02:00', {
    guard: ana,
    outside: ['01-19 23:00', '01-20 00:30'],
  });
  await work('01-19 22:00', '01-20 02:00', {
    guard: ben,
    silent: ['01-19 23:45', '01-20 01:00'],
  });
  expect(await unmanned()).toEqual([
    '0:45',
    'Tue 19 Jan 23:45–00:30 +1 0:45 Outside the AOR: Ana. No signal, so not verified: Ben',
  ]);
});

test('an accepted claim mans the post if it was on post, and not if it was on orders', async () => {
  const { work, accept, unmanned, ana } = await packForTest();
  const { shift, line } = await work('01-18 06:00', '01-18 10:00', {
    guard: ana,
    outside: ['01-18 07:00', '01-18 07:30'],
    silent: ['01-18 08:00', '01-18 09:00'],
  });
  await accept(shift, 'on_orders', '01-18 06:30', '01-18 07:30');
  await accept(shift, 'on_post', '01-18 08:00', '01-18 09:00');
  expect((await line()).paidMin).toBe(240);
  expect(await unmanned()).toEqual([
    '0:30',
    'Mon 18 Jan 07:00–07:30 0:30 Away on orders: Ana',
  ]);
});

test('a move empties the old post, and a cancelled shift rosters nobody', async () => {
  const { agency, commander, schedule, miss, stand, unmanned, ana } =
    await packForTest();
  const other = await agency.addPost();
  const { shift } = await schedule('01-18 06:00', '01-18 09:00', {
    guard: ana,
  });
  await stand(ana, shift, '01-18 06:00', '01-18 07:00');
  await commander.call(dutyCalls.end, {
    params: { id: shift.id },
    body: {
      note: reason,
      moveTo: { postId: other.id, endAt: toIso(on('01-18 09:00')) },
    },
  });
  const mistake = await miss('01-19 06:00', '01-19 09:00', { guard: ana });
  await commander.call(shiftCalls.cancel, {
    params: { id: mistake.shift.id },
    body: { reason },
  });
  expect(await unmanned()).toEqual([
    '2:00',
    'Mon 18 Jan 07:00–09:00 2:00 Moved to another post: Ana',
  ]);
});

test('a reliever who starts after the cut-off mans the post, and a locked pack stays as printed', async () => {
  const world = await packForTest();
  const {
    server,
    commander,
    hr,
    schedule,
    stand,
    unmanned,
    download,
    ana,
    ben,
  } = world;
  const { shift } = await schedule('01-31 23:00', '02-01 02:00', {
    guard: ana,
  });
  await server.advanceTo(on('02-01 00:10'));
  const relief = await commander.call(shiftCalls.relieve, {
    params: { id: shift.id },
    body: { memberId: ben.id, reason, endAt: toIso(on('02-01 03:00')) },
  });
  const phone = await stand(ben, relief, '02-01 00:20', '02-01 02:30');
  const expected = [
    '1:20',
    'Sun 31 Jan 23:00–00:20 +1 1:20 Absent: Ana',
  ];
  expect(await unmanned()).toEqual(expected);

  await world.lock();
  const [first, second] = await Promise.all([
    download('pack'),
    download('pack'),
  ]);
  expect(second).toEqual(first);
  await phone.clockOut();
  const { line } = await hr.call(timesheetCalls.statement, {
    params: { id: relief.id },
  });
  await hr.call(timesheetCalls.overrideTimes, {
    params: { lineId: line!.id },
    body: {
      from: toIso(on('02-01 01:00')),
      to: toIso(on('02-01 02:00')),
      overrideReason: reason,
    },
  });
  expect(await download('pack')).toEqual(first);
  expect(await unmanned()).toEqual(expected);
});

test('a crowded post runs onto a second sheet, with its headings and lines to sign', async () => {
  const { agency, schedule, server, download } = await packForTest();
  for (let day = 16; day <= 31; day += 1) {
    await schedule(`01-${day} 06:00`, `01-${day} 07:00`, {
      guard: await agency.addGuard(),
    });
  }
  await server.advanceTo(on('01-31 08:00'));
  const sheets = (await pdfProse(await download('pack'))).filter(page =>
    page.includes('Post Summary'),
  );
  expect(sheets).toHaveLength(2);
  for (const sheet of sheets) {
    expect(sheet).toMatch(/We certify.*Security guard 16 17/);
  }
  expect(sheets.join().match(/1:00 Absent/g)).toHaveLength(16);
});
