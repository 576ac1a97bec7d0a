import { existsSync } from 'node:fs';
import { evidenceCalls } from '@guard/core/api/evidence';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { databaseFileIn } from '../../platform/storage/dataDir';
import { commandForTest } from '../../testing/command';
import { dumpTables } from '../../testing/dumpTables';
import { serverForTest } from '../../testing/serverForTest';
import { createSharedStorage, storageAt } from '../../testing/sharedStorage';
import { createPostgresSchema, postgresUrl } from '../../testing/testDatabase';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF as now,
} from '../../testing/workingAgency';

async function embeddedAgency() {
  const embedded = await createSharedStorage({ embedded: true });
  const server = await serverForTest({
    now,
    ...(await embedded.serverOptions()),
  });
  const agency = await createWorkingAgency(server);
  const target = storageAt(
    embedded.dataDir,
    await createPostgresSchema(postgresUrl!),
  );
  const { run } = await commandForTest();
  return {
    server,
    agency,
    target,
    move: () => run(['move-to-postgres'], target.env),
  };
}

test('an agency moves to PostgreSQL row for row, and carries on mid-shift', async () => {
  const { server, agency, target, move } = await embeddedAgency();
  const rows = await dumpTables(server.database);
  expect((await move()).stderr).toBe(
    'The database is in use. Stop the server first.\n',
  );
  await server.database.close();
  expect(await move()).toMatchObject({ code: 0, stderr: '' });
  expect(existsSync(databaseFileIn(target.dataDir))).toBe(false);

  const moved = await serverForTest({ now, ...(await target.serverOptions()) });
  expect(await dumpTables(moved.database)).toEqual(rows);
  const guard = moved.client(agency.guard.accessToken());
  await guard.call(evidenceCalls.selfie, { params: { id: agency.event.id } });
  await guard.call(evidenceCalls.sendEvent, {
    body: agency.phone.event('clock_out'),
  });
  await moved.client(agency.commander.accessToken()).call(shiftCalls.create, {
    body: {
      ...agency.scheduled,
      startAt: toIso(now + 5 * DAY),
      endAt: toIso(now + 6 * DAY),
    },
  });
});

test('a PostgreSQL database that holds an agency is left alone', async () => {
  const { server, target, move } = await embeddedAgency();
  await server.database.close();
  const occupied = await serverForTest(await target.serverOptions());
  await occupied.createAgency();
  const rows = await dumpTables(occupied.database);

  expect((await move()).stderr).toContain('already holds an agency');
  expect(await dumpTables(occupied.database)).toEqual(rows);
  expect(existsSync(databaseFileIn(target.dataDir))).toBe(true);
});
