import { randomUUID } from 'node:crypto';
import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { exportCalls } from '@guard/core/api/exports';
import { flagCalls } from '@guard/core/api/flags';
import { liveCalls } from '@guard/core/api/live';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { HOUR, MINUTE, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { holdLock } from './testing/holdLock';
import { outcomeOf, planDuty } from './testing/sampleDuties';
import { agencyForTest, serverForTest } from './testing/serverForTest';
import { createSharedStorage } from './testing/sharedStorage';
import type { TestMember } from './testing/testAgency';
import { OUTSIDE, testPhone } from './testing/testPhone';
import { TEST_START, type TestServer } from './testing/testServer';

const via = (server: TestServer, member: TestMember) =>
  server.client(member.accessToken());

async function twoServers() {
  const storage = await createSharedStorage();
  const world = await agencyForTest(await storage.serverOptions());
  const second = await serverForTest({
    clock: world.server.clock,
    ...(await storage.serverOptions()),
  });
  return { ...world, second };
}

/** Works a shift live. Every server gets each upload, and every timer runs, at once. */
async function workShift(servers: TestServer[]) {
  const [first] = servers as [TestServer];
  const agency = await first.createAgency();
  const duty = await planDuty(first, agency, TEST_START, 0);
  for (const { call, body, reports } of duty.uploads) {
    first.clock.set(Date.parse(reports.at(-1)!.at));
    await Promise.all(servers.map(server => server.app.runDue()));
    const replies = await Promise.all(
      servers.map(server => via(server, duty.guard).send(call, { body })),
    );
    expect(replies.filter(reply => reply.statusCode >= 300)).toEqual([]);
  }
  const { items } = await agency.hr.call(flagCalls.list);
  return { ...(await outcomeOf(agency, duty)), flagsOnRecord: items.length };
}

test('two servers give the same flags and minutes as one, with none doubled', async () => {
  const { server, second } = await twoServers();
  const outcome = await workShift([server, second]);
  expect(outcome).toEqual(await workShift([await serverForTest()]));
  expect(outcome).toMatchObject({ verifiedMin: 89, flagsOnRecord: 2 });
});

test('a live map on one sees uploads and redrawn AORs from the other', async () => {
  const { server, second, agency, commander, guard, post } = await twoServers();
  const phone = testPhone(
    server,
    guard,
    await agency.addShift({ guard, post }),
  );
  await phone.clockIn();
  let since: string | undefined;
  async function poll() {
    const live = await via(second, commander).call(liveCalls.get, {
      query: { since },
    });
    since = live.cursor;
    return live.guards.map(each => each.state);
  }
  expect(await poll()).toEqual(['on_post']);

  await phone.stay(TEST_START + MINUTE, TEST_START + MINUTE, OUTSIDE);
  expect(await poll()).toEqual(['outside']);

  await via(second, commander).call(postCalls.update, {
    params: { id: post.id },
    body: { radiusM: 1000 },
  });
  await phone.stay(TEST_START + 2 * MINUTE, TEST_START + 2 * MINUTE, OUTSIDE);
  expect(await poll()).toEqual(['on_post']);
});

test('a role change or deactivation on one holds at once on the other', async () => {
  const { second, admin, commander } = await twoServers();
  const params = { id: commander.id };
  await via(second, commander).call(authCalls.me);
  await admin.call(memberCalls.update, { params, body: { role: 'hr' } });
  expect((await via(second, commander).refused(postCalls.create)).status).toBe(
    403,
  );
  await admin.call(memberCalls.deactivate, { params });
  expect((await via(second, commander).refused(authCalls.me)).status).toBe(401);
});

test('of overlapping shifts saved on both at once, exactly one succeeds', async () => {
  const { server, second, commander, guard, post } = await twoServers();
  for (let day = 1; day <= 10; day += 1) {
    const startAt = TEST_START + day * 24 * HOUR;
    const body = {
      postId: post.id,
      memberId: guard.id,
      startAt: toIso(startAt),
      endAt: toIso(startAt + HOUR),
    };
    const replies = await Promise.all(
      [server, second].map(each =>
        via(each, commander).send(shiftCalls.create, { body }),
      ),
    );
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([201, 422]);
  }
});

test.each(['the same', 'another'])(
  'a long job on %s server holds up its own agency, and no other',
  async where => {
    const { server, second, agency, guard, post } = await twoServers();
    const waiting = testPhone(
      server,
      guard,
      await agency.addShift({ guard, post }),
    );
    await waiting.clockIn();
    const other = await server.createAgency();
    const otherGuard = await other.addGuard();
    await server.app.runDue();
    const { database } = where === 'another' ? second : server;
    const release = await holdLock(database, agency.id);

    await other.admin.call(memberCalls.create, {
      body: {
        role: 'hr',
        fullName: 'Sample Clerk',
        email: 'clerk@example.com',
      },
    });
    const shift = await other.addShift({
      guard: otherGuard,
      post: await other.addPost(),
    });
    const phone = testPhone(server, otherGuard, shift);
    const clockIn = phone.event('clock_in');
    await phone.sendEvent(clockIn);
    await phone.sendEvent(clockIn);
    const now = TEST_START + MINUTE;
    server.clock.set(now);
    let isAnswered = false;
    const held = waiting
      .send([waiting.ping(now)])
      .finally(() => (isAnswered = true));
    expect(
      await phone.send([phone.ping(now), waiting.ping(now)]),
    ).toMatchObject({
      accepted: 1,
      rejected: [{ code: 'not_found' }],
    });
    await phone.showCheck();
    await phone.clockOut();
    const query = { period: (await other.hr.call(periodCalls.due)).id };
    expect(
      (await other.hr.call(timesheetCalls.lines, { query })).items,
    ).toHaveLength(1);
    expect(
      (await other.hr.send(exportCalls.guards, { query })).statusCode,
    ).toBe(200);
    const body = await otherGuard.call(authCalls.refresh, {
      body: otherGuard.session,
    });
    await otherGuard.call(authCalls.signOut, { body });
    expect((await otherGuard.refused(authCalls.refresh, { body })).status).toBe(
      401,
    );

    expect(isAnswered).toBe(false);
    await release();
    expect((await held).accepted).toBe(1);
  },
);

test('an e-mail address or an event id that two agencies send at once goes to one', async () => {
  const { server, second, agency } = await twoServers();
  const sides = [
    { at: server, agency },
    { at: second, agency: await second.createAgency() },
  ];
  const codesOf = async replies =>
    (await Promise.all(replies)).flatMap(reply => reply.json().code ?? []);

  for (let round = 0; round < 5; round++) {
    const body = {
      role: 'hr',
      fullName: 'Sample Twin',
      email: `twin${round}@example.com`,
    };
    expect(
      await codesOf(
        sides.map(side => side.agency.admin.send(memberCalls.create, { body })),
      ),
    ).toEqual(['email_taken']);

    const id = randomUUID();
    const senders = [];
    for (const side of sides) {
      const guard = await side.agency.addGuard();
      const shift = await side.agency.addShift({
        guard,
        post: await side.agency.addPost(),
      });
      const event = testPhone(side.at, guard, shift).event('clock_in', { id });
      senders.push(() => guard.send(evidenceCalls.sendEvent, { body: event }));
    }
    expect(await codesOf(senders.map(send => send()))).toEqual(['id_taken']);
  }
});
