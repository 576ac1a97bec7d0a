import { randomUUID } from 'node:crypto';
import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { postCalls } from '@guard/core/api/posts';
import { DAY, HOUR, SECOND } from '@guard/core/time/units';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dumpTables } from '../testing/dumpTables';
import { agencyForTest, serverForTest } from '../testing/serverForTest';
import { createSharedStorage } from '../testing/sharedStorage';
import { POST_CENTER } from '../testing/testAgency';
import type { TestClient } from '../testing/testClient';
import {
  createWorkingAgency,
  JUST_AFTER_CUT_OFF,
} from '../testing/workingAgency';
import {
  nameOf,
  SAMPLE_PASSWORD,
  sampleRequests,
} from './testing/sampleRequests';

const keyed = (key: string = randomUUID()) => ({
  headers: { 'Idempotency-Key': key },
});

const gate = {
  name: 'Gate',
  client: 'Sample',
  type: 'bank',
  shape: 'circle',
  center: POST_CENTER,
  radiusM: 80,
};
const addGate = (member: TestClient, key: object, fields = {}) =>
  member.send(postCalls.create, { body: { ...gate, ...fields } }, key);
const countGates = async (member: TestClient) =>
  (await member.call(postCalls.list, { query: { search: 'Gate' } })).items
    .length;

/** Evidence has ids of its own, and a look for clashes or at an AOR writes nothing. */
const UNKEYED = [
  'POST /attendance-events',
  'POST /pings',
  'POST /phone-notes',
  'POST /wage-areas/effect',
  'POST /posts/:id/aor-trial',
  'POST /shifts/clashes',
];

test(
  'every signed-in write that is sent again changes nothing more',
  { timeout: 360_000 },
  async () => {
    const server = await serverForTest({ now: JUST_AFTER_CUT_OFF });
    const writes = server.app.calls.filter(
      call =>
        call.method !== 'GET' &&
        call.access !== 'anyone' &&
        !UNKEYED.includes(nameOf(call)),
    );
    expect(writes.length).toBeGreaterThan(30);

    for (const call of writes) {
      const name = nameOf(call);
      const agency = await createWorkingAgency(server);
      const { who, ...input } = sampleRequests(agency)[name];
      const member = agency.byRole[who.at(-1)];
      if (call === authCalls.changePassword) {
        await server.setPassword(member.id, SAMPLE_PASSWORD);
      }
      const key = keyed();
      const first = await member.send(call, input, key);
      const stored = await dumpTables(server.database);
      const again = await member.send(call, input, key);

      const status = call.status ?? 200;
      expect
        .soft([first.statusCode, again.statusCode], name)
        .toEqual([status, status]);
      expect.soft(again.body, name).toBe(first.body);
      expect.soft(await dumpTables(server.database), name).toEqual(stored);
      // A write that is harmless twice in a row still undoes one made in between.
      const other = await (call === authCalls.acknowledgePrivacy
        ? addGate(member, key)
        : member.send(authCalls.acknowledgePrivacy, {}, key));
      expect
        .soft(other.json().code, `${name} keeps its key`)
        .toBe('key_reused');
    }
  },
);

test('copies sent at once, or later to another server, write once and get the first answer', async () => {
  const storage = await createSharedStorage();
  const { admin } = await agencyForTest(await storage.serverOptions());
  const key = keyed();
  const copies = await Promise.all([addGate(admin, key), addGate(admin, key)]);
  const other = await serverForTest(await storage.serverOptions());
  copies.push(await addGate(other.client(admin.accessToken()), key));

  expect(copies.map(copy => copy.statusCode)).toEqual([201, 201, 201]);
  expect(new Set(copies.map(copy => copy.body)).size).toBe(1);
  expect(await countGates(admin)).toBe(1);
});

test('a key belongs to one member and one request, and a refusal does not use it up', async () => {
  const { admin, commander, post } = await agencyForTest();
  const key = keyed();
  const missing = { params: { id: randomUUID() } };
  const remove = (input: object) =>
    admin.send(postCalls.deactivate, input, key);

  expect((await remove(missing)).statusCode).toBe(404);
  expect((await addGate(admin, key)).statusCode).toBe(201);
  for (const reply of [
    await addGate(admin, key, { radiusM: 90 }),
    await remove({ params: { id: post.id } }),
  ]) {
    expect([reply.statusCode, reply.json().code]).toEqual([422, 'key_reused']);
  }
  expect((await addGate(admin, keyed('x'.repeat(256)))).statusCode).toBe(422);
  await addGate(commander, key);
  expect(await countGates(admin)).toBe(2);
});

test('a repeat gets its answer although the first has made it unfit to prepare', async () => {
  const { server, guard } = await agencyForTest();
  const body = {
    currentPassword: 'an old password',
    newPassword: 'a new password',
  };
  await server.setPassword(guard.id, body.currentPassword);
  const key = keyed();
  const change = async (options: object) =>
    (await guard.send(authCalls.changePassword, { body }, options)).statusCode;

  expect(await change(key)).toBe(200);
  expect(await change(key)).toBe(200);
  expect(await change(keyed())).toBe(422);
});

test('a repeated invite gives the same link, which the database does not reveal', async () => {
  const { server, hr, guard } = await agencyForTest();
  const key = randomUUID();
  const params = { id: guard.id };
  const invite = async () =>
    (await hr.send(memberCalls.invite, { params }, keyed(key))).json().link;
  const link = await invite();
  expect(await invite()).toBe(link);

  const token = new URL(link).searchParams.get('token')!;
  const row = await server.database.read
    .selectFrom('idempotencyKeys')
    .selectAll()
    .executeTakeFirstOrThrow();
  expect(Object.values(row).join()).not.toMatch(new RegExp(`${token}|${key}`));
  await server.client().call(authCalls.acceptInvite, {
    body: { token, password: 'a long password' },
  });
});

test('keys are purged after a day of uptime, whatever the clock says', async () => {
  let uptime = 0;
  const spy = vi.spyOn(process, 'uptime');
  spy.mockImplementation(() => uptime / SECOND);
  onTestFinished(() => spy.mockRestore());
  const { server, admin } = await agencyForTest();
  const [old, recent] = [keyed(), keyed()];
  await addGate(admin, old);
  await addGate(admin, keyed());
  await server.advance(0);

  uptime = 23 * HOUR;
  await server.advance(400 * DAY);
  await addGate(admin, old);
  await addGate(admin, recent);
  expect(await countGates(admin)).toBe(3);

  uptime = 25 * HOUR;
  await server.advance(-400 * DAY);
  await addGate(admin, recent);
  expect(await countGates(admin)).toBe(3);
  await addGate(admin, old);
  expect(await countGates(admin)).toBe(4);
});
