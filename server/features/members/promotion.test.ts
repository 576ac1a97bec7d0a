import { PassThrough } from 'node:stream';
import { authCalls } from '@guard/core/api/auth';
import { ROLE_HEADER, type Call } from '@guard/core/api/call';
import { memberCalls } from '@guard/core/api/members';
import { STAFF, type Role } from '@guard/core/schemas/role';
import { expect, test } from 'vitest';
import { tokenOf } from '../../testing/linkToken';
import { agencyForTest } from '../../testing/serverForTest';
import type { LooseInput, TestClient } from '../../testing/testClient';

const password = 'a sample password';

async function officeForTest() {
  const world = await agencyForTest();
  const { server, admin } = world;
  const anyone = server.client();
  return {
    ...world,
    setRole: ({ id }: { id: string }, role: Role) =>
      admin.call(memberCalls.update, { params: { id }, body: { role } }),
    /** The inviter accepts their own invite. */
    async takeOver(inviter: TestClient, { id }: { id: string }) {
      const { link } = await inviter.call(memberCalls.invite, {
        params: { id },
      });
      const session = await anyone.call(authCalls.acceptInvite, {
        body: { token: tokenOf(link), password },
      });
      const client = server.client(session.accessToken);
      const { refreshToken, member } = session;
      const waysIn = async () =>
        [
          await client.send(authCalls.me),
          await anyone.send(authCalls.refresh, { body: { refreshToken } }),
          await anyone.send(authCalls.signIn, {
            body: { email: member.email, password },
          }),
        ].map(reply => reply.statusCode);
      return { client, waysIn };
    },
  };
}

/** Starts a request, and holds its body back once it has been let in. */
async function sendSlowly(client: TestClient, call: Call, input: LooseInput) {
  const payload = new PassThrough();
  const isAskedFor = new Promise(resolve => (payload._read = resolve));
  const reply = client.send(call, input, { payload }).then(sent => sent);
  await isAskedFor;
  return async () => {
    payload.end(JSON.stringify(input.body));
    return (await reply).statusCode;
  };
}

test.each(STAFF)(
  "HR, holding a guard's account, loses it when the guard becomes %s",
  async role => {
    const { admin, hr, guard, takeOver, setRole } = await officeForTest();
    const { waysIn } = await takeOver(hr, guard);
    await setRole(guard, 'guard');
    expect(await waysIn()).toEqual([200, 200, 200]);
    expect(await setRole(guard, role)).toMatchObject({ hasPassword: false });
    expect(await waysIn()).toEqual([401, 401, 401]);

    const { client } = await takeOver(admin, guard);
    expect(await client.call(authCalls.me)).toMatchObject({ role });
  },
);

test('staff who become admins stay signed in, unless their inviter is no longer one', async () => {
  const { agency, admin, hr, commander, takeOver, setRole } =
    await officeForTest();
  const former = await agency.addMember('admin');
  const held = await takeOver(former, commander);
  const own = await takeOver(admin, hr);
  await setRole(former, 'hr');
  await setRole(commander, 'admin');
  await setRole(hr, 'admin');
  expect(await held.waysIn()).toEqual([401, 401, 401]);
  expect(await own.waysIn()).toEqual([200, 200, 200]);
  const { headers } = await own.client.send(memberCalls.list);
  expect(headers[ROLE_HEADER]).toBe('admin');
});

test('a change of password that is under way does not outlive the promotion', async () => {
  const { hr, guard, takeOver, setRole } = await officeForTest();
  const { client } = await takeOver(hr, guard);
  const finish = await sendSlowly(client, authCalls.changePassword, {
    body: { currentPassword: password, newPassword: 'another password' },
  });
  const [status] = await Promise.all([finish(), setRole(guard, 'admin')]);
  expect(status).not.toBe(200);
  expect(await setRole(guard, 'admin')).toMatchObject({ hasPassword: false });
});

test('an admin cannot undo their demotion with a request that they held open', async () => {
  const { agency, setRole } = await officeForTest();
  const leaver = await agency.addMember('admin');
  const finish = await sendSlowly(leaver, memberCalls.update, {
    params: { id: leaver.id },
    body: { role: 'admin' },
  });
  await setRole(leaver, 'hr');
  expect(await finish()).toBe(403);
});
