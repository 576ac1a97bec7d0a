import { randomUUID } from 'node:crypto';
import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, MINUTE, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { forgetDerivedData } from '../../derived/testing/fromScratch';
import { moveToPostgres } from '../../features/maintenance/moveToPostgres';
import { tokenOf } from '../../testing/linkToken';
import { serverForTest } from '../../testing/serverForTest';
import { storageAt } from '../../testing/sharedStorage';
import type { TestMember } from '../../testing/testAgency';
import { createPostgresSchema, postgresUrl } from '../../testing/testDatabase';
import { testPhone } from '../../testing/testPhone';
import { storageAtVersion } from './testing/storageAtVersion';
import { toTheCentimetre } from './testing/toTheCentimetre';
import version1 from './testing/version1.json';
import { expectReleasedAnswers, unpack, version2 } from './testing/version2';

test('a database at version 1 opens whole, with its sign-ins and a shift in progress', async () => {
  const { now, adminAccessToken, guardRefreshToken, activeShiftId } = version1;
  const storage = await storageAtVersion(1, version1.tables);
  const server = await serverForTest({
    ...(await storage.serverOptions()),
    now,
  });

  for (const [url, answer] of Object.entries(version1.answers)) {
    const reply = await server.app.http.inject({
      url,
      headers: { authorization: `Bearer ${adminAccessToken}` },
    });
    if (typeof answer === 'string') {
      expect(reply.body).toBe(answer);
    } else {
      expect(reply.json()).toMatchObject(toTheCentimetre(answer));
    }
  }

  const { accessToken } = await server.client().call(authCalls.refresh, {
    body: { refreshToken: guardRefreshToken },
  });
  const guard = server.client(accessToken);
  const phone = testPhone(server, guard as TestMember, { id: activeShiftId });
  await phone.stay(now + MINUTE, now + MINUTE);
  const flags = await guard.call(flagCalls.list, {
    query: { shiftId: activeShiftId },
  });
  expect(flags.items).toMatchObject([{ kind: 'aor_breach', durationSec: 300 }]);
  const trail = await guard.call(evidenceCalls.trail, {
    params: { id: activeShiftId },
  });
  expect(trail.points).toHaveLength(7);
});

test('a flag gets back the notes that were written over', async () => {
  const { now, adminAccessToken, tables } = structuredClone(version1) as any;
  const [flag] = tables.flags;
  const admin = tables.members.find(member => member.role === 'admin');
  flag.note = 'Second';
  for (const details of [
    [{ field: 'note', from: null, to: 'First' }],
    [{ field: 'state', from: 'open', to: 'acknowledged' }],
    [{ field: 'note', from: 'First', to: 'Second' }],
  ]) {
    tables.auditEntries.push({
      key: tables.auditEntries.length + 1,
      agencyId: flag.agencyId,
      at: now,
      actorId: admin.id,
      action: 'flag.changed',
      subjectId: flag.id,
      subject: 'Sample',
      details: JSON.stringify(details),
    });
  }
  const storage = await storageAtVersion(1, tables);
  const server = await serverForTest({
    ...(await storage.serverOptions()),
    now,
  });

  const { notes } = await server
    .client(adminAccessToken)
    .call(flagCalls.get, { params: flag });
  expect(notes).toEqual(
    ['First', 'Second'].map(text => ({
      at: toIso(now),
      byName: admin.fullName,
      text,
    })),
  );
});

test('a future shift that a clock once marked as missed is scheduled again', async () => {
  const { now, adminAccessToken, tables } = structuredClone(version1) as any;
  const missed = {
    ...tables.shifts[0],
    key: 100,
    id: randomUUID(),
    startAt: now + 9 * DAY,
    endAt: now + 9 * DAY + 480 * MINUTE,
    status: 'missed',
    clockInAt: null,
    closedAt: null,
    closedBy: null,
  };
  tables.shifts.push(missed);
  tables.judgings.push({
    ...tables.judgings[0],
    shiftKey: missed.key,
    deadline: null,
  });
  const storage = await storageAtVersion(1, tables);
  const server = await serverForTest({
    ...(await storage.serverOptions()),
    now,
  });
  await server.advance(0);
  expect(
    await server
      .client(adminAccessToken)
      .call(shiftCalls.get, { params: missed }),
  ).toMatchObject({ status: 'scheduled' });
});

/** Today's server on the data folder of 0.1.0, which on PostgreSQL is moved there first. */
async function serverAtVersion2() {
  const dataDir = await unpack('dataFolder');
  const databaseUrl = postgresUrl && (await createPostgresSchema(postgresUrl));
  if (databaseUrl) {
    await moveToPostgres(dataDir, databaseUrl);
  }
  const server = await serverForTest({
    ...(await storageAt(dataDir, databaseUrl).serverOptions()),
    now: version2.now,
  });
  await server.advance(0);
  return server;
}

test('the data folder of 0.1.0 gives the answers and photos that it gave then', async () => {
  const server = await serverAtVersion2();
  await expectReleasedAnswers(server, version2.adminAccessToken);
});

test('its shifts, judged and priced afresh, give the same again', async () => {
  const server = await serverAtVersion2();
  await forgetDerivedData(
    server,
    await server.database.read
      .selectFrom('agencies')
      .select('id')
      .executeTakeFirstOrThrow(),
  );
  await server.advance(0);
  await expectReleasedAnswers(server, version2.adminAccessToken);
});

test('its password, invite and sign-in work, and its shift goes on to the end', async () => {
  const { now, hrSignIn, inviteLink, guardRefreshToken } = version2;
  const server = await serverAtVersion2();
  const anyone = server.client();
  const params = { id: version2.activeShiftId };
  await anyone.call(authCalls.acceptInvite, {
    body: { token: tokenOf(inviteLink), password: hrSignIn.password },
  });

  const endAt = now + 45 * MINUTE;
  server.clock.set(endAt);
  const guard = await anyone.call(authCalls.refresh, {
    body: { refreshToken: guardRefreshToken },
  });
  const client = server.client(guard.accessToken) as TestMember;
  const phone = testPhone(server, client, params);
  await phone.stay(now + MINUTE, endAt);
  await phone.clockOut();

  const hr = await anyone.call(authCalls.signIn, { body: hrSignIn });
  const { line } = await server
    .client(hr.accessToken)
    .call(timesheetCalls.statement, { params });
  expect(line).toMatchObject({ verifiedMin: 55, grossPay: '91.67' });
});
