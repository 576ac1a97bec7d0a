import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { memberCalls } from '@guard/core/api/members';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, HOUR } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import {
  expectReleasedAnswers,
  unpack,
  version2,
} from '../../records/schema/testing/version2';
import { commandForTest } from '../../testing/command';
import { dumpTables } from '../../testing/dumpTables';
import { tokenOf } from '../../testing/linkToken';
import { serverForTest } from '../../testing/serverForTest';
import {
  createSharedStorage,
  folderForTest,
} from '../../testing/sharedStorage';
import { signInAs } from '../../testing/testAgency';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF as now,
} from '../../testing/workingAgency';
import { backUp } from './backup';
import { restore } from './restore';
import {
  nextSnapshot,
  outdated,
  snapshotsIn,
  type Snapshot,
} from './snapshots';

const SIGNED_OUT = { sessions: [], links: [] };

async function runningAgency() {
  const storage = await createSharedStorage();
  const server = await serverForTest({
    now,
    ...(await storage.serverOptions()),
  });
  const backupDir = join(await folderForTest(), 'backup');
  return {
    storage,
    server,
    backupDir,
    agency: await createWorkingAgency(server),
    backUpAt: (at: number) => backUp(storage.dataDir, backupDir, at),
  };
}

async function restoredRows(backupDir: string, number?: string) {
  const target = await createSharedStorage();
  await restore(backupDir, target.dataDir, number);
  return dumpTables(await target.open());
}

const filesIn = async (folder: string) =>
  (await readdir(folder, { recursive: true })).sort();

test('a backup of a running server restores to the same rows and photos, with nobody signed in', async () => {
  const { storage, server, backupDir, agency } = await runningAgency();
  const { run } = await commandForTest();
  expect((await run(['backup', backupDir], storage.env)).stdout).toContain(
    'New photos: 3.',
  );
  const clockOut = await agency.phone.clockOut();
  const { link } = await agency.hr.call(memberCalls.invite, {
    params: { id: agency.guard.id },
  });
  expect((await run(['backup', backupDir], storage.env)).stdout).toContain(
    'New photos: 1.',
  );
  expect((await run(['snapshots', backupDir])).stdout).toMatch(
    /^1 .* UTC\n2 .* UTC\n$/,
  );
  const { env } = await createSharedStorage();
  expect(
    (await run(['restore', backupDir, '--snapshot', '1'], env)).stdout,
  ).toContain('Photos: 3.');

  const target = await createSharedStorage();
  expect((await run(['restore', backupDir], target.env)).code).toBe(0);
  const restored = await serverForTest({
    now,
    ...(await target.serverOptions()),
  });
  expect(await dumpTables(restored.database)).toEqual({
    ...(await dumpTables(server.database)),
    ...SIGNED_OUT,
  });
  const earlier = restored.client(agency.hr.accessToken());
  expect([
    await earlier.refused(authCalls.me),
    await earlier.refused(authCalls.refresh, { body: agency.hr.session }),
    await earlier.refused(authCalls.acceptInvite, {
      body: { token: tokenOf(link), password: 'a sample password' },
    }),
  ]).toMatchObject([{ status: 401 }, { status: 401 }, { code: 'dead_link' }]);

  const hr = await signInAs(restored.app, agency.hr.id);
  const [selfie, table] = [
    { params: { id: clockOut.id } },
    { query: { period: agency.period.id } },
  ];
  expect(await hr.call(evidenceCalls.selfie, selfie)).toEqual(
    await agency.hr.call(evidenceCalls.selfie, selfie),
  );
  expect(await hr.call(timesheetCalls.table, table)).toEqual(
    await agency.hr.call(timesheetCalls.table, table),
  );
  expect((await run(['backup', backupDir], target.env)).code).toBe(0);
});

test('a server that lost its data and started afresh cannot touch the backup', async () => {
  const { backupDir, backUpAt } = await runningAgency();
  await backUpAt(now);
  const before = [await filesIn(backupDir), await restoredRows(backupDir)];

  const afresh = await createSharedStorage();
  await afresh.open();
  await expect(backUp(afresh.dataDir, backupDir, now)).rejects.toThrow(
    "another installation's backup",
  );
  await serverForTest(await afresh.serverOptions());
  const { run } = await commandForTest();
  expect(await run(['backup', backupDir], afresh.env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("another installation's backup"),
  });
  expect([await filesIn(backupDir), await restoredRows(backupDir)]).toEqual(
    before,
  );
});

test('hourly backups keep the last 24, and the first of each of 30 days', () => {
  const start = Date.parse('2027-01-01');
  let kept: Snapshot[] = [];
  function takeAt(at: number) {
    kept.push(nextSnapshot('', kept, at));
    const gone = outdated(kept);
    kept = kept.filter(snapshot => !gone.includes(snapshot));
  }
  for (let hour = 0; hour < 40 * 24; hour++) {
    takeAt(start + hour * HOUR);
  }
  expect(kept.map(({ takenAt }) => takenAt - start)).toEqual([
    ...Array.from({ length: 29 }, (_, day) => (10 + day) * DAY),
    ...Array.from({ length: 24 }, (_, hour) => 39 * DAY + hour * HOUR),
  ]);
  takeAt(start + 400 * DAY);
  expect(kept).toHaveLength(53);
});

test('old snapshots go, and the last one made is the newest, whatever the clock said', async () => {
  const { server, agency, backupDir, backUpAt } = await runningAgency();
  const first = await dumpTables(server.database);
  for (let count = 0; count < 25; count++) {
    await backUpAt(now + 30 * DAY);
  }
  await agency.phone.clockOut();
  await backUpAt(now);

  expect(await snapshotsIn(backupDir)).toHaveLength(25);
  await expect(restoredRows(backupDir, '2')).rejects.toThrow('no snapshot 2');
  expect(await restoredRows(backupDir, '1')).toEqual({
    ...first,
    ...SIGNED_OUT,
  });
  expect(await restoredRows(backupDir)).toEqual({
    ...(await dumpTables(server.database)),
    ...SIGNED_OUT,
  });
});

test('a backup removes the drafts of an interrupted one, but not of one under way', async () => {
  const { backupDir, backUpAt } = await runningAgency();
  const both = await Promise.allSettled([backUpAt(now), backUpAt(now)]);
  expect(both.filter(each => each.status === 'rejected')).toMatchObject([
    { reason: { message: expect.stringContaining('is under way') } },
  ]);

  const photo = (await filesIn(backupDir)).find(path => path.endsWith('.jpg'));
  for (const name of [
    `backup.sqlite.${randomUUID()}.draft`,
    `backup.sqlite.${randomUUID()}.draft-journal`,
    `${photo}.${randomUUID()}.draft`,
    'notes.draft',
  ]) {
    await writeFile(join(backupDir, name), 'half');
  }
  await backUpAt(now);
  expect(
    (await filesIn(backupDir)).filter(path => path.includes('.draft')),
  ).toEqual(['notes.draft']);
});

test('a restore names a photo that is missing, which then answers 404', async () => {
  const { agency, backupDir, backUpAt } = await runningAgency();
  await backUpAt(now);
  const ofGuard = { params: { id: agency.guard.id } };
  const { referencePhotoPath } = await agency.hr.call(memberCalls.get, ofGuard);
  const lost = join(backupDir, 'photos', referencePhotoPath!);
  await rm(lost);

  const target = await createSharedStorage();
  const { run } = await commandForTest();
  expect(await run(['restore', backupDir], target.env)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining(`Missing photo: ${lost}`),
  });
  const restored = await serverForTest(await target.serverOptions());
  const hr = await signInAs(restored.app, agency.hr.id);
  expect([
    await hr.refused(memberCalls.referencePhoto, ofGuard),
    await hr.refused(evidenceCalls.selfie, { params: { id: agency.event.id } }),
  ]).toMatchObject([{ status: 404 }, { status: 404 }]);
});

test('a backup that 0.1.0 made restores whole, and its folder takes new snapshots', async () => {
  const backupDir = await unpack('backupFolder');
  const target = await createSharedStorage();
  const { photos } = await restore(backupDir, target.dataDir);
  expect(photos.missing).toEqual([]);
  const server = await serverForTest({
    now: version2.now,
    ...(await target.serverOptions()),
  });
  const { id } = version2.answers.json['/members'].items.find(
    member => member.role === 'admin',
  );
  const admin = await signInAs(server.app, id);
  await expectReleasedAnswers(server, admin.accessToken());

  // Before the upgraded server's first start, and after it.
  await backUp(await unpack('dataFolder'), backupDir, now);
  await backUp(target.dataDir, backupDir, now);
  const snapshots = await snapshotsIn(backupDir);
  expect(snapshots.map(({ number }) => number)).toEqual([0, 1, 2]);
});

test('a backup holds nothing of a write that is under way', async () => {
  const { server, backupDir, backUpAt } = await runningAgency();
  const committed = await dumpTables(server.database);
  await server.database.write(async tx => {
    await tx.updateTable('members').set({ fullName: 'Half-written' }).execute();
    await backUpAt(now);
  });
  expect(await restoredRows(backupDir)).toEqual({
    ...committed,
    ...SIGNED_OUT,
  });
});

test('nothing is overwritten, and nothing unsound is restored', async () => {
  const { storage, backupDir, backUpAt } = await runningAgency();
  const empty = await folderForTest();
  await expect(backUp(empty, backupDir, now)).rejects.toThrow(
    'There is no database',
  );
  await expect(
    backUp(storage.dataDir, join(storage.dataDir, 'copy'), now),
  ).rejects.toThrow('outside DATA_DIR');
  await mkdir(backupDir);
  await expect(restore(backupDir, empty)).rejects.toThrow('There is no backup');

  const { snapshot } = await backUpAt(now);
  await expect(restore(backupDir, storage.dataDir)).rejects.toThrow(
    'is not empty',
  );
  await truncate(snapshot.file, 50_000);
  await expect(restore(backupDir, empty)).rejects.toThrow('is damaged');
  await writeFile(snapshot.file, '');
  await expect(restore(backupDir, empty)).rejects.toThrow('is damaged');
  expect(await readdir(empty)).toEqual([]);
  expect(await backUpAt(now)).toMatchObject({ snapshot: { number: 2 } });
});
