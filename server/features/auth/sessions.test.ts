import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { DAY, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { dumpTables } from '../../testing/dumpTables';
import { tokenOf } from '../../testing/linkToken';
import { agencyForTest } from '../../testing/serverForTest';
import { signInAs } from '../../testing/testAgency';

async function signedIn() {
  const world = await agencyForTest();
  const anyone = world.server.client();
  return {
    ...world,
    ...world.guard.session,
    anyone,
    refresh: (refreshToken: string) =>
      anyone.call(authCalls.refresh, { body: { refreshToken } }),
    refreshStatus: async (refreshToken: string) =>
      (await anyone.send(authCalls.refresh, { body: { refreshToken } }))
        .statusCode,
    statusWith: async (accessToken: string) =>
      (await world.server.client(accessToken).send(authCalls.me)).statusCode,
  };
}

test('an access token is small and lasts 15 minutes', async () => {
  const { server, accessToken, statusWith } = await signedIn();
  expect(accessToken.length).toBeLessThan(130);
  await server.advance(15 * MINUTE - SECOND);
  expect(await statusWith(accessToken)).toBe(200);
  await server.advance(SECOND);
  expect(await statusWith(accessToken)).toBe(401);
});

test('only a token signed by this database is taken', async () => {
  const { accessToken, refreshToken, admin, statusWith } = await signedIn();
  const elsewhere = await signedIn();
  const [header, , signature] = accessToken.split('.');
  const adminClaims = admin.accessToken().split('.')[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [
    `${header}.${adminClaims}.${signature}`,
    `${unsigned}.${adminClaims}.`,
    elsewhere.server.app.accessTokenFor({ refreshToken }),
    refreshToken,
  ]) {
    expect(await statusWith(token)).toBe(401);
  }
});

test('a used refresh token works again until its successor is used', async () => {
  const { refreshToken: first, refresh, refreshStatus } = await signedIn();
  const lost = await refresh(first);
  const second = await refresh(first);
  expect(second.refreshToken).toBe(lost.refreshToken);
  expect(second.refreshToken).not.toBe(first);

  const third = await refresh(second.refreshToken);
  expect(await refreshStatus(first)).toBe(401);
  expect(await refreshStatus(third.refreshToken)).toBe(200);
});

test('a sign-in ends after 60 days without use', async () => {
  const { server, refreshToken, refresh, refreshStatus } = await signedIn();
  await server.advance(59 * DAY);
  const renewed = await refresh(refreshToken);
  await server.advance(59 * DAY);
  expect(await refreshStatus(renewed.refreshToken)).toBe(200);
  await server.advance(61 * DAY);
  expect(await refreshStatus(renewed.refreshToken)).toBe(401);
});

test('signing out ends both tokens of that device, and no other', async () => {
  const {
    server,
    guard,
    anyone,
    accessToken,
    refreshToken,
    refreshStatus,
    statusWith,
  } = await signedIn();
  const otherDevice = await signInAs(server.app, guard.id);
  await anyone.call(authCalls.signOut, { body: { refreshToken } });
  await anyone.call(authCalls.signOut, { body: { refreshToken } });
  expect(await statusWith(accessToken)).toBe(401);
  expect(await refreshStatus(refreshToken)).toBe(401);
  expect(await statusWith(otherDevice.accessToken())).toBe(200);
});

test('changing a password needs the old one and ends the other sign-ins', async () => {
  const { server, guard, anyone, statusWith } = await signedIn();
  const otherDevice = await signInAs(server.app, guard.id);
  await server.setPassword(guard.id, 'the old password');
  const body = { currentPassword: 'a guess', newPassword: 'the new password' };
  expect(await guard.refused(authCalls.changePassword, { body })).toMatchObject(
    { status: 422, field: 'currentPassword' },
  );

  await guard.call(authCalls.changePassword, {
    body: { ...body, currentPassword: 'the old password' },
  });
  expect(await statusWith(guard.accessToken())).toBe(200);
  expect(await statusWith(otherDevice.accessToken())).toBe(401);
  await anyone.call(authCalls.signIn, {
    body: { email: guard.member.email, password: body.newPassword },
  });
});

test('the first acknowledgement of the privacy notice is the one kept', async () => {
  const { server, guard } = await signedIn();
  const at = toIso(server.clock.now());
  await guard.call(authCalls.acknowledgePrivacy);
  await server.advance(DAY);
  expect(
    (await guard.call(authCalls.acknowledgePrivacy)).privacyAcknowledgedAt,
  ).toBe(at);
});

test('passwords, refresh tokens and links are stored only as hashes', async () => {
  const { server, hr, guard, refreshToken, refresh } = await signedIn();
  await server.setPassword(guard.id, 'a memorable password');
  const renewed = await refresh(refreshToken);
  const { link } = await hr.call(memberCalls.invite, {
    params: { id: guard.id },
  });
  const { token } = await server.setUpLink();

  const stored = JSON.stringify(await dumpTables(server.database));
  expect(stored).toContain('$argon2id$');
  for (const secret of [
    'a memorable password',
    refreshToken,
    renewed.refreshToken,
    tokenOf(link),
    token,
  ]) {
    expect(stored).not.toContain(secret.slice(-20));
  }
});

test('each member has their own allowance of requests a minute', async () => {
  const { server, hr, guard } = await agencyForTest({ rateLimitPerMin: 5 });
  for (let request = 0; request < 5; request += 1) {
    await guard.call(authCalls.me);
  }
  await server.advance(20 * SECOND);
  const reply = await guard.send(authCalls.me);
  expect([reply.statusCode, reply.headers['retry-after']]).toEqual([429, '40']);
  await hr.call(authCalls.me);
  await server.advance(40 * SECOND);
  await guard.call(authCalls.me);
});

test('a later privacy notice is acknowledged anew, and an earlier one never replaces it', async () => {
  const { server, guard } = await agencyForTest();
  async function acknowledge(version: number) {
    await server.advance(MINUTE);
    return guard.call(authCalls.acknowledgePrivacy, { query: { version } });
  }
  const [first, second] = [await acknowledge(1), await acknowledge(2)];
  expect([first, second].map(each => each.privacyNoticeVersion)).toEqual([
    1, 2,
  ]);
  expect(second.privacyAcknowledgedAt).not.toBe(first.privacyAcknowledgedAt);
  expect(await acknowledge(1)).toEqual(second);
});
