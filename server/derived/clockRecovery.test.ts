import { agencyCalls } from '@guard/core/api/agency';
import { authCalls } from '@guard/core/api/auth';
import { dutyCalls } from '@guard/core/api/duty';
import { flagCalls } from '@guard/core/api/flags';
import { liveCalls } from '@guard/core/api/live';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { postCalls } from '@guard/core/api/posts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, HOUR, MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { dumpTables } from '../testing/dumpTables';
import { tokenOf } from '../testing/linkToken';
import { agencyForTest, serverForTest } from '../testing/serverForTest';
import { at, dutyForTest } from '../testing/shiftForTest';
import { signInAs } from '../testing/testAgency';
import { OUTSIDE } from '../testing/testPhone';
import type { TestServer } from '../testing/testServer';

type Duty = Awaited<ReturnType<typeof dutyForTest>>;

/** Starts anew on the same database, which stays open when it closes. */
async function restart({ database }: TestServer, now: number) {
  const server = await serverForTest({
    database: { ...database, close: async () => {} },
    now,
  });
  await server.advance(0);
}

async function duringJump<Result>(
  server: TestServer,
  jump: number,
  work: () => Promise<Result>,
  { restarts = false } = {},
) {
  const now = server.clock.now();
  await server.advance(jump);
  const result = await work();
  server.clock.set(now);
  await (restarts ? restart(server, now) : server.advance(0));
  return result;
}

/** What everybody sees, without what tells two runs apart. */
async function seen({ commander, hr, guard }: Duty) {
  const flags = await commander.call(flagCalls.list);
  const { shift, upcoming, recent } = await guard.call(dutyCalls.myShift);
  const timesheets = [];
  for (const date of ['2027-01-18', '2027-02-01']) {
    const { items } = await hr.call(periodCalls.list, { query: { date } });
    const query = { period: items[0].id };
    timesheets.push(
      await hr.call(timesheetCalls.table, { query }),
      await hr.call(timesheetCalls.lines, { query }),
    );
  }
  const all = {
    flags: flags.items.filter(flag => !flag.withdrawn),
    map: (await commander.call(liveCalls.get)).guards,
    roster: { shift, upcoming, recent },
    timesheets,
  };
  return JSON.parse(JSON.stringify(all), (key, value) =>
    /^id$|Id$|Name$|^employeeNo$|^revision$/.test(key) ? undefined : value,
  );
}

async function workDay(jump: number, restarts: boolean) {
  const duty = await dutyForTest();
  const { server, agency, guard, post, phone } = duty;
  for (const days of [0.4, 1, 20]) {
    await agency.addShift({ guard, post, startAt: at('06:00') + days * DAY });
  }
  await phone.stay(at('06:01'), at('06:50'));
  await phone.stay(at('06:51'), at('07:00'), OUTSIDE);
  server.clock.set(at('07:01'));
  const walkBack = () => phone.send([phone.ping(at('07:01'))]);
  const { rejected } = await duringJump(server, jump, walkBack, { restarts });
  if (rejected.length > 0) {
    await walkBack();
  }
  const afterJump = await seen(duty);

  await phone.stay(at('07:02'), at('14:00'));
  await phone.clockOut();
  await server.advance(2 * DAY);
  return { afterJump, later: await seen(duty) };
}

test.each([
  ['5 minutes', 5 * MINUTE, false],
  ['9 hours', 9 * HOUR, false],
  ['30 days', 30 * DAY, false],
  ['30 days, until a restart,', 30 * DAY, true],
])('a clock that ran %s ahead leaves nothing', async (_, jump, restarts) => {
  const undisturbed = await workDay(0, false);
  expect(undisturbed.afterJump.roster.upcoming).toHaveLength(2);
  expect(await workDay(jump, restarts)).toEqual(undisturbed);
});

test('a live ping stays out of the index of what rests on the clock', async () => {
  const { server, phone } = await dutyForTest();
  const readings = () =>
    server.database.read.selectFrom('judgings').select('clockReadAt').execute();
  await server.advanceTo(at('06:01:30'));
  await phone.send([phone.ping(at('06:01'))]);
  expect(await readings()).toEqual([{ clockReadAt: null }]);
  await server.advanceTo(at('06:12'));
  expect(await readings()).toEqual([{ clockReadAt: at('06:12') }]);
});

test('phones fetch their roster again after a jump, but not after a plain restart', async () => {
  const { server, guard } = await dutyForTest();
  const version = async () =>
    (await guard.call(dutyCalls.myShift)).rosterVersion;
  const during = await duringJump(server, 30 * DAY, version);
  const after = await version();
  expect(after).toBeGreaterThan(during);
  await restart(server, server.clock.now());
  expect(await version()).toBe(after);
});

test('an AOR and a limit that were edited during the jump hold once it is over', async () => {
  const { server, admin, post, phone, live } = await dutyForTest();
  await duringJump(server, 30 * DAY, async () => {
    await admin.call(agencyCalls.update, { body: { accuracyLimitM: 100 } });
    await admin.call(postCalls.update, {
      params: { id: post.id },
      body: { center: { lat: OUTSIDE.lat, lng: OUTSIDE.lng } },
    });
  });
  await phone.stay(at('06:01'), at('06:01'), { accuracyM: 80 });
  expect(await live()).toMatchObject({ state: 'outside' });
});

test('sign-ins and invites outlive a jump, and get no longer life from it', async () => {
  const { server, admin, hr, guard, commander } = await agencyForTest();
  const anyone = server.client();
  const invite = async ({ id }: { id: string }) =>
    tokenOf((await admin.call(memberCalls.invite, { params: { id } })).link);
  const accept = async (token: string) => {
    const body = { token, password: 'a sample password' };
    return (await anyone.send(authCalls.acceptInvite, { body })).statusCode;
  };
  const refresh = async ({ refreshToken }: { refreshToken: string }) =>
    (await anyone.send(authCalls.refresh, { body: { refreshToken } }))
      .statusCode;

  const earlierInvite = await invite(commander);
  const during = await duringJump(server, 365 * DAY, async () => ({
    invite: await invite(hr),
    session: (await signInAs(server.app, guard.id)).session,
  }));
  expect(await refresh(guard.session)).toBe(200);
  expect(await accept(earlierInvite)).toBe(200);
  expect(
    await server.client(during.session.accessToken).refused(authCalls.me),
  ).toMatchObject({ status: 401 });

  await server.advance(61 * DAY);
  expect(await accept(during.invite)).toBe(422);
  expect(await refresh(during.session)).toBe(401);
});

test('wrong passwords during a jump lock nobody out after it', async () => {
  const { server, guard } = await agencyForTest();
  await server.setPassword(guard.id, 'a sample password');
  const signIn = async (password: string) => {
    const body = { email: guard.member.email, password };
    return (await server.client().send(authCalls.signIn, { body })).statusCode;
  };
  await duringJump(server, 30 * DAY, async () => {
    for (let guess = 0; guess < 5; guess++) {
      await signIn('a wrong password');
    }
  });
  expect(await signIn('a sample password')).toBe(200);
});

test('a server that starts with its clock years behind undoes nothing', async () => {
  const { server, admin, post } = await dutyForTest();
  await server.advance(DAY);
  await admin.call(postCalls.update, {
    params: { id: post.id },
    body: { radiusM: 500 },
  });
  await server.advance(0);
  const before = await dumpTables(server.database);
  await restart(server, Date.parse('2020-01-01'));
  expect(await dumpTables(server.database)).toEqual(before);
});
