import { authCalls } from '@guard/core/api/auth';
import { ROLES, type Role } from '@guard/core/schemas/role';
import { expect, test } from 'vitest';
import { dumpTables } from '../testing/dumpTables';
import { serverForTest } from '../testing/serverForTest';
import type { TestMember } from '../testing/testAgency';
import type { TestServer } from '../testing/testServer';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF,
} from '../testing/workingAgency';
import { pdfPages } from './exports/testing/pdfText';
import {
  nameOf,
  SAMPLE_PASSWORD,
  sampleRequests,
} from './testing/sampleRequests';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function routeTable() {
  const server = await serverForTest({ now: JUST_AFTER_CUT_OFF });
  const agency = await createWorkingAgency(server);
  const samples = sampleRequests(agency);
  const guarded = server.app.calls.flatMap(call => {
    const { who, ...input } = samples[nameOf(call)]!;
    return who === 'anyone' ? [] : [{ call, name: nameOf(call), who, input }];
  });
  return { server, agency, guarded };
}
type Guarded = Awaited<ReturnType<typeof routeTable>>['guarded'];

const allRows = async ({ database }: TestServer) =>
  Object.values(await dumpTables(database)).flat();

/** Has outsiders make every call about records that are not theirs. */
async function expectNothingReached(
  server: TestServer,
  guarded: Guarded,
  outsiders: Partial<Record<Role, TestMember>>,
  secrets: string[],
) {
  const reveals = (text: string) =>
    secrets.some(secret => text.includes(secret));
  const before = (await allRows(server)).filter(reveals);
  for (const { call, name, who, input } of guarded) {
    for (const role of who.filter(each => outsiders[each])) {
      const { statusCode, body } = await outsiders[role]!.send(call, input);
      expect.soft(reveals(body), `${name} as ${role} gave ${body}`).toBe(false);
      expect.soft(statusCode, `${name} as ${role}`).toBeLessThan(500);
      if (reveals(JSON.stringify(input.params ?? {}))) {
        expect.soft(statusCode, `${name} as ${role}`).toBe(404);
      }
    }
  }
  expect((await allRows(server)).filter(reveals)).toEqual(before);
}

test('every route has a stated rule, and every rule a route', async () => {
  const server = await serverForTest({ now: JUST_AFTER_CUT_OFF });
  const samples = sampleRequests(await createWorkingAgency(server));
  const sorted = (who: string | readonly string[]) => [who].flat().sort();
  expect(
    Object.fromEntries(
      server.app.calls.map(call => [nameOf(call), sorted(call.access)]),
    ),
  ).toEqual(
    Object.fromEntries(
      Object.entries(samples).map(([name, { who }]) => [name, sorted(who)]),
    ),
  );
});

test('a route cannot be added without a rule', async () => {
  const { http } = (await serverForTest()).app;
  expect(() => http.get('/forgotten', async () => 'open')).toThrow(
    '/forgotten has no access rule',
  );
});

test('every call refuses the signed-out and the wrong roles, and changes nothing', async () => {
  const { server, agency, guarded } = await routeTable();
  const signedOut = await agency.addMember('admin');
  await signedOut.call(authCalls.signOut, { body: signedOut.session });
  const before = await allRows(server);

  for (const { call, name, who, input } of guarded) {
    for (const stranger of [server.client(), signedOut]) {
      expect
        .soft((await stranger.send(call, input)).statusCode, name)
        .toBe(401);
    }
    for (const role of ROLES.filter(each => !who.includes(each))) {
      const { statusCode } = await agency.byRole[role].send(call, input);
      expect.soft(statusCode, `${name} as ${role}`).toBe(403);
    }
  }
  expect(await allRows(server)).toEqual(before);
});

test(
  'every call serves each role that it is for',
  { timeout: 180_000 },
  async () => {
    const { server, agency: untouched, guarded } = await routeTable();
    for (const { call, name, who } of guarded) {
      for (const role of who) {
        const agency =
          call.method === 'GET' ? untouched : await createWorkingAgency(server);
        const member = agency.byRole[role];
        if (call === authCalls.changePassword) {
          await server.setPassword(member.id, SAMPLE_PASSWORD);
        }
        await expect
          .soft(member.call(call, sampleRequests(agency)[name] as never), role)
          .resolves.not.toThrow();
      }
    }
  },
);

test('no call shows or changes anything of another agency', async () => {
  const { server, agency, guarded } = await routeTable();
  const ids = new Set((await allRows(server)).join().match(UUID));
  const other = await createWorkingAgency(server);
  const secrets = [
    ...ids,
    agency.period.id,
    agency.guard.member.email,
    `"${agency.post.name}"`,
  ];
  await expectNothingReached(server, guarded, other.byRole, secrets);
});

test('no call shows a guard anything of another guard, or lets them change it', async () => {
  const { server, agency, guarded } = await routeTable();
  const { guard, finished, active, scheduled, event, flag, line, adjustment } =
    agency;
  const secrets = [
    guard,
    finished,
    active,
    scheduled,
    event,
    flag,
    line,
    adjustment,
  ].map(({ id }) => id);
  await expectNothingReached(
    server,
    guarded,
    { guard: await agency.addGuard() },
    secrets,
  );
});

test('no read shows a commander money', async () => {
  const { agency, guarded } = await routeTable();
  for (const { call, name, who, input } of guarded) {
    if (call.method === 'GET' && who.includes('commander')) {
      const query = { ...(input.query as object), pay: true };
      for (const asked of [input, { ...input, query }]) {
        const reply = await agency.byRole.commander.send(call, asked);
        const text = reply.body.startsWith('%PDF')
          ? (await pdfPages(reply.rawPayload)).join()
          : reply.body;
        expect.soft(text, name).not.toMatch(/₱|(Rate|[pP]ay|amount)":"/);
      }
    }
  }
});
