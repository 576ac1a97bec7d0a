import { mkdir, readdir, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { evidenceCalls } from '@guard/core/api/evidence';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { expect, test } from 'vitest';
import { commandForTest } from '../../testing/command';
import { dumpTables } from '../../testing/dumpTables';
import { serverForTest } from '../../testing/serverForTest';
import {
  createSharedStorage,
  folderForTest,
} from '../../testing/sharedStorage';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF as now,
} from '../../testing/workingAgency';
import { backUp, restore } from './backup';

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
  };
}

test('a backup of a running server restores to the same rows, photos and sign-ins', async () => {
  const { storage, server, backupDir, agency } = await runningAgency();
  const { run } = await commandForTest();
  expect((await run(['backup', backupDir], storage.env)).stdout).toContain(
    'New photos: 3.',
  );
  const clockOut = await agency.phone.clockOut();
  expect((await run(['backup', backupDir], storage.env)).stdout).toContain(
    'New photos: 1.',
  );

  const target = await createSharedStorage();
  expect((await run(['restore', backupDir], target.env)).code).toBe(0);
  const restored = await serverForTest({
    now,
    ...(await target.serverOptions()),
  });
  expect(await dumpTables(restored.database)).toEqual(
    await dumpTables(server.database),
  );
  const hr = restored.client(agency.hr.accessToken());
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
});

test('a backup holds nothing of a write that is under way', async () => {
  const { storage, server, backupDir } = await runningAgency();
  const committed = await dumpTables(server.database);
  await server.database.write(async tx => {
    await tx.updateTable('members').set({ fullName: 'Half-written' }).execute();
    await backUp(storage.dataDir, backupDir);
  });
  const target = await createSharedStorage();
  await restore(backupDir, target.dataDir);
  expect(await dumpTables(await target.open())).toEqual(committed);
});

test('nothing is overwritten, and nothing unsound is restored', async () => {
  const { storage, backupDir } = await runningAgency();
  const empty = await folderForTest();
  await expect(backUp(empty, backupDir)).rejects.toThrow(
    'There is no database',
  );
  await expect(
    backUp(storage.dataDir, join(storage.dataDir, 'copy')),
  ).rejects.toThrow('outside DATA_DIR');
  await mkdir(backupDir);
  await expect(restore(backupDir, empty)).rejects.toThrow('There is no backup');

  await backUp(storage.dataDir, backupDir);
  await expect(restore(backupDir, storage.dataDir)).rejects.toThrow(
    'is not empty',
  );
  const snapshot = join(backupDir, 'backup.sqlite');
  await truncate(snapshot, 50_000);
  await expect(restore(backupDir, empty)).rejects.toThrow('is damaged');
  await writeFile(snapshot, '');
  await expect(restore(backupDir, empty)).rejects.toThrow('is damaged');
  expect(await readdir(empty)).toEqual([]);
});
