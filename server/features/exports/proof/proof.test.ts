import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { auditCalls } from '@guard/core/api/audit';
import { claimCalls } from '@guard/core/api/claims';
import { proofCalls } from '@guard/core/api/exports';
import { flagCalls } from '@guard/core/api/flags';
import { memberCalls } from '@guard/core/api/members';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { createPhotoStore } from '../../../platform/storage/photoStore';
import { on, payrollForTest } from '../../../testing/payrollForTest';
import { folderForTest } from '../../../testing/sharedStorage';
import type { TestMember } from '../../../testing/testAgency';
import { pdfProse } from '../testing/pdfText';
import { sheetRows } from '../testing/sheetRows';

const proofOf = ({ id }: { id: string }, reader: TestMember) =>
  reader.call(proofCalls.shiftProof, { params: { id } });

const textOf = async (shift: { id: string }, reader: TestMember) =>
  (await pdfProse(await proofOf(shift, reader))).join(' ');

const photosIn = (pdf: Buffer) =>
  pdf.toString('latin1').split('/Subtype /Image').length - 1;

test("a guard's proof has the sum, every note and decision, the trail and the selfies", async () => {
  const { guard, commander, hr, work } = await payrollForTest();
  const { shift, line } = await work('01-18 22:00', '01-19 02:00', {
    clockIn: '01-18 22:05',
    outside: ['01-18 23:00', '01-18 23:10'],
    silent: ['01-19 00:30', '01-19 01:00'],
  });
  const { id, deductions } = await line();
  const params = { id: deductions[1].flagId! };
  await guard.call(flagCalls.explain, {
    params,
    body: { explanation: 'Bought water' },
  });
  await commander.call(flagCalls.update, {
    params,
    body: { state: 'acknowledged', note: 'Rang him' },
  });
  await commander.call(flagCalls.update, {
    params,
    body: { state: 'resolved', outcome: 'stands', note: 'Not allowed' },
  });
  await guard.call(claimCalls.create, {
    params: { id: shift.id },
    body: {
      kind: 'on_post',
      from: toIso(on('01-19 00:30')),
      to: toIso(on('01-19 01:00')),
      reason: 'Flat battery',
    },
  });
  await hr.call(claimCalls.decide, {
    body: { lines: [{ id }], accept: true, reason: 'Logbook agrees' },
  });

  const text = await textOf(shift, guard);
  expect(text).toContain(
    'Scheduled 4 h Late − 5 min Outside the AOR, or no signal − 40 min Verified 3 h 15 min Claim accepted by HR + 30 min Paid 3 h 45 min',
  );
  expect(text).toContain(`Total pay ₱${(await line()).totalPay}`);
  expect(text).toMatch(
    /23:00–23:10 Outside the AOR 10 min.*“Bought water”.*“Rang him”.*“Not allowed”.*The deduction stands\. 00:30 \+1 – 01:00 \+1 No signal 30 min/,
  );
  expect(text).toMatch(
    /according to the guard.*“Flat battery”.*Accepted by.*“Logbook agrees”/,
  );
  expect(text).toMatch(
    /Outside: 10 positions.*The farthest was \d+ m outside, at 23:00/,
  );
  expect(photosIn(await proofOf(shift, guard))).toBe(2);
  expect(await textOf(shift, hr)).toBe(text);
});

test('the longest notes run over several pages, and lose no word', async () => {
  const { commander, hr, work } = await payrollForTest();
  const { shift, line } = await work('01-18 06:00', '01-18 07:00', {
    silent: ['01-18 06:10', '01-18 06:40'],
  });
  const params = { id: (await line()).deductions[0].flagId! };
  for (let count = 0; count < 12; count++) {
    const note = `${count} ${'WWW\n'.repeat(248)}`;
    await commander.call(flagCalls.update, {
      params,
      body: { state: 'acknowledged', note },
    });
  }
  const pages = await pdfProse(await proofOf(shift, hr));
  expect(pages.join().match(/WWW/g)).toHaveLength(12 * 248);
  pages.forEach((page, index) =>
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`),
  );
});

test('a lost or damaged photo is named, and fails nothing', async () => {
  const folder = await folderForTest();
  const { server, hr, work } = await payrollForTest({
    photos: createPhotoStore(folder),
  });
  const { shift } = await work('01-18 06:00', '01-18 07:00');
  const [lost, damaged] = await server.database.read
    .selectFrom('attendanceEvents')
    .select('selfiePath')
    .orderBy('at')
    .execute();
  await rm(join(folder, lost.selfiePath));
  await writeFile(
    join(folder, damaged.selfiePath),
    Buffer.from('ffd8ffe0', 'hex'),
  );
  expect(await textOf(shift, hr)).toMatch(
    /Clock-in 06:00 Photo not on file.*Clock-out 07:00 Photo unreadable/,
  );
});

test('a shift has a proof before it starts and while it runs, with presence checks and wild fixes', async () => {
  const { server, guard, schedule } = await payrollForTest();
  const { shift, phone } = await schedule('01-19 06:00', '01-19 14:00');
  expect(await textOf(shift, guard)).toMatch(/Not clocked in.*is not over/);

  await server.advanceTo(on('01-19 06:00'));
  await phone.clockIn();
  await server.advanceTo(on('01-19 06:05'));
  await phone.send([
    phone.ping(on('01-19 06:01'), { lat: 0, lng: 0 }),
    phone.ping(on('01-19 06:02'), { lat: -90, lng: -180, mocked: true }),
  ]);
  await phone.sendEvent(phone.event('presence'));
  expect(await textOf(shift, guard)).toMatch(
    /On duty.*Mock location.*Beyond the edge of this plan: 2 positions.*Presence check 06:05/,
  );
});

test('a locked shift reads as it was paid, and says what came later', async () => {
  const { hr, work, lock } = await payrollForTest();
  const { shift, phone } = await work('01-31 06:00', '01-31 08:00', {
    silent: ['01-31 06:30', '01-31 07:30'],
  });
  await lock();
  await phone.send(phone.pings(on('01-31 06:31'), on('01-31 07:29')));
  expect(await textOf(shift, hr)).toMatch(
    /FINAL.*Paid 1 h .*Withdrawn.*would have paid 2 h, not 1 h\. For the whole period, ₱86\.88 is still owed/,
  );
});

test('HR exports the shifts of a guard who has left, across periods, and it is recorded', async () => {
  const { agency, guard, hr, admin, work, miss, lock } = await payrollForTest();
  await work('01-29 23:00', '01-30 00:00');
  await work('01-30 00:00', '01-30 01:00');
  await miss('01-31 06:00', '01-31 07:00');
  await miss('01-31 06:00', '01-31 07:00', { guard: await agency.addGuard() });
  await lock();
  await work('02-02 23:00', '02-03 00:00');
  await work('02-03 00:00', '02-03 01:00');
  const params = { id: guard.id };
  await hr.call(memberCalls.deactivate, { params });

  const input = { params, query: { from: '2027-01-30', to: '2027-02-02' } };
  const [list, ...proofs] = await pdfProse(
    await hr.call(proofCalls.guardProof, input),
  );
  expect(list).toContain('Total, 3 shifts 3:00 2:00 2:00 ₱191.14');
  expect(
    proofs.map(page => /(FINAL|DRAFT).*?day, (\d+ \w+)/.exec(page)!.slice(1)),
  ).toEqual([
    ['FINAL', '30 January'],
    ['FINAL', '31 January'],
    ['DRAFT', '2 February'],
  ]);
  const rows = await sheetRows(
    await hr.call(proofCalls.guardShifts, input),
    'Shifts',
  );
  expect(rows.map(row => row['Scheduled Start'])).toEqual(
    ['01-30T00', '01-31T06', '02-02T23'].map(
      start => new Date(`2027-${start}:00Z`),
    ),
  );
  const audit = await admin.call(auditCalls.list, {
    query: { subjectId: guard.id },
  });
  expect(
    audit.items.filter(entry => entry.action === 'member.exported'),
  ).toHaveLength(2);

  const between = (from: string, to: string) => ({
    params,
    query: { from, to },
  });
  expect(
    await pdfProse(
      await hr.call(proofCalls.guardProof, between('2000-01-01', '2020-01-01')),
    ),
  ).toEqual([expect.stringContaining('There are no shifts to record.')]);
  expect(
    await hr.refused(
      proofCalls.guardProof,
      between('2027-02-02', '2027-02-01'),
    ),
  ).toMatchObject({ status: 422, field: 'to' });
});
