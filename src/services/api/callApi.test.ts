import { agencyCalls } from '@guard/core/api/agency';
import { auditCalls } from '@guard/core/api/audit';
import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { sampleSelfie } from '../../../server/demo/sampleSelfie';
import { appSurroundings } from '../../testing/native/appSurroundings';
import { fakePhone } from '../../testing/native/fakePhone';
import { startWorld } from '../../testing/world';

const PAST_TOKEN_LIFE = 16 * MINUTE;
const JPEG = sampleSelfie();

async function loadClient() {
  const { storage } =
    require('../device/storage') as typeof import('../device/storage');
  await storage.unlock();
  return {
    storage,
    ...(require('./callApi') as typeof import('./callApi')),
    ...(require('./failureText') as typeof import('./failureText')),
    ...(require('../session/session') as typeof import('../session/session')),
    ...(require('../account/account') as typeof import('../account/account')),
  };
}

async function signedInAsHr() {
  const world = await startWorld();
  const client = await loadClient();
  await client.beginSession(world.agency.hr.session);
  return { world, hr: world.agency.hr, ...client };
}

const sentTo = (path: string) =>
  fakePhone.requests.filter(request => request.path === path).length;

/** Runs `change` as the request to `path` leaves; the server still answers it. */
function whenSending(path: string, change: () => void) {
  fakePhone.intercept = request => {
    if (request.path === path) {
      change();
    }
    return undefined;
  };
}

describe('an expired access token', () => {
  test('is refreshed once, however many calls are waiting', async () => {
    const { callApi, hr } = await signedInAsHr();
    jest.advanceTimersByTime(PAST_TOKEN_LIFE);

    const members = await Promise.all(
      Array.from({ length: 6 }, () => callApi(authCalls.me, {})),
    );

    expect(members.map(member => member.id)).toEqual(Array(6).fill(hr.id));
    expect(sentTo('/auth/refresh')).toBe(1);
    expect(sentTo('/me')).toBe(6);
  });

  test('is refreshed after a 401 when the phone took it for fresh', async () => {
    const { world, callApi, hr } = await signedInAsHr();
    world.server.clock.set(world.now() + PAST_TOKEN_LIFE);

    expect((await callApi(authCalls.me, {})).id).toBe(hr.id);
    expect(sentTo('/me')).toBe(2);
  });

  test('is refreshed again when the first reply was lost', async () => {
    const { callApi, session, hr } = await signedInAsHr();
    jest.advanceTimersByTime(PAST_TOKEN_LIFE);
    fakePhone.set({ radio: 'replies_lost' });

    await expect(callApi(authCalls.me, {})).rejects.toMatchObject({
      status: 0,
    });
    expect(sentTo('/auth/refresh')).toBe(1);
    expect(session.get()).not.toBeNull();

    fakePhone.set({ radio: 'online', intercept: null });
    expect((await callApi(authCalls.me, {})).id).toBe(hr.id);
  });

  test.each([429, 503])(
    'signs nobody out when the refresh answers %i',
    async status => {
      const { callApi, session } = await signedInAsHr();
      jest.advanceTimersByTime(PAST_TOKEN_LIFE);
      fakePhone.intercept = ({ path }) =>
        path === '/auth/refresh'
          ? { status, body: { code: 'busy', message: 'Try again.' } }
          : undefined;

      await expect(callApi(authCalls.me, {})).rejects.toMatchObject({ status });
      expect(session.get()).not.toBeNull();
    },
  );

  test('does not bring back a member who signed out during the refresh', async () => {
    const { callApi, session, endSession } = await signedInAsHr();
    jest.advanceTimersByTime(PAST_TOKEN_LIFE);
    whenSending('/auth/refresh', () => void endSession('signed_out'));

    await expect(callApi(authCalls.me, {})).rejects.toMatchObject({
      status: 401,
    });
    expect(session.get()).toBeNull();
    expect(fakePhone.keychain.has('tokens')).toBe(false);
  });

  test('is never retried as whoever signed in meanwhile', async () => {
    const { world, callApi, session, beginSession } = await signedInAsHr();
    const { admin } = world.agency;
    world.server.clock.set(world.now() + PAST_TOKEN_LIFE);
    whenSending('/auth/refresh', () => void beginSession(admin.session));

    await expect(callApi(authCalls.me, {})).rejects.toMatchObject({
      code: 'not_signed_in',
    });
    expect(sentTo('/me')).toBe(1);
    expect(session.get()?.member.id).toBe(admin.id);
  });
});

test('a deactivated member is signed out after one refused refresh', async () => {
  const { world, hr, callApi, session, sessionExpired } = await signedInAsHr();
  await world.agency.admin.call(memberCalls.deactivate, {
    params: { id: hr.id },
  });

  await expect(callApi(authCalls.me, {})).rejects.toMatchObject({
    status: 401,
  });
  expect(sentTo('/auth/refresh')).toBe(1);
  expect(session.get()).toBeNull();
  expect(sessionExpired()).toBe(true);
});

test("a call meant for another member's account is not sent", async () => {
  const { world, callApi } = await signedInAsHr();

  await expect(
    callApi(authCalls.me, {}, { asMemberId: world.agency.admin.id }),
  ).rejects.toMatchObject({ status: 401, code: 'not_signed_in' });
  expect(fakePhone.requests).toEqual([]);
});

test.each([200, 204, 401, 403, 502])(
  "a captive portal's %i is a network failure, and signs nobody out",
  async status => {
    const world = await startWorld();
    require('axios').defaults.adapter = async (config: object) => ({
      status,
      config,
      headers: { 'content-type': 'application/json' },
      data: '{"code":"login","message":"Sign in to Mall Wi-Fi"}',
    });
    const { callApi, beginSession, session } = await loadClient();
    await beginSession(world.agency.hr.session);

    await expect(callApi(authCalls.me, {})).rejects.toMatchObject({
      status: 0,
      code: 'network',
    });
    expect(session.get()).not.toBeNull();
  },
);

test('a call gives up after 20 s, unless it asks for longer', async () => {
  const { world, callApi, failureText } = await signedInAsHr();
  fakePhone.set({ radio: 'dead_wifi' });
  const failures: string[] = [];
  const note = (error: unknown) => failures.push(failureText(error));

  callApi(authCalls.me, {}).catch(note);
  callApi(authCalls.me, {}, { timeoutMs: 120 * SECOND }).catch(note);
  await world.waitForIdle();

  await world.pass(19 * SECOND);
  expect(failures).toEqual([]);
  await world.pass(SECOND);
  expect(failures).toEqual(['The server took too long to answer. Try again.']);
  await world.pass(100 * SECOND);
  expect(failures).toHaveLength(2);
});

test('a refusal keeps its status, field and message', async () => {
  const { hr, callApi, failureText } = await signedInAsHr();
  const body = { role: 'guard', fullName: 'Sample Guard' } as const;

  await expect(
    callApi(memberCalls.create, {
      body: {
        ...body,
        email: hr.member.email,
        employeeNo: '7',
        hourlyRate: 90,
      },
    }),
  ).rejects.toMatchObject({
    status: 422,
    field: 'email',
    message: expect.stringContaining('e-mail'),
  });
  expect(
    await callApi(auditCalls.list, { query: {} }).catch(failureText),
  ).toMatch(/^Not allowed/);
});

test('a file arrives byte for byte, and a refused one with its reason', async () => {
  const { world, callApi } = await signedInAsHr();
  const params = { id: (await world.agency.addGuard()).id };

  await expect(
    callApi(memberCalls.referencePhoto, { params }),
  ).rejects.toMatchObject({ status: 404 });

  await callApi(memberCalls.setReferencePhoto, {
    params,
    body: { photoBase64: JPEG },
  });
  expect(await callApi(memberCalls.referencePhoto, { params })).toMatchObject({
    base64: JPEG,
    contentType: 'image/jpeg',
  });
});

test("each reply corrects the phone's idea of the time", async () => {
  const { world, callApi } = await signedInAsHr();
  jest.setSystemTime(world.now() + 3 * MINUTE);

  await callApi(agencyCalls.get, {});

  expect(require('../clock/trustedTime').trustedNow()).toBe(world.now());
});

test('a release build refuses an http:// server before sending anything', async () => {
  await startWorld();
  expect(appSurroundings.settings.SERVER_URL).toMatch(/^http:/);
  Object.assign(globalThis, { __DEV__: false });
  const { callApi } = await loadClient().finally(() =>
    Object.assign(globalThis, { __DEV__: true }),
  );

  await expect(
    callApi(authCalls.signIn, { body: { email: 'a@b.ph', password: 'x' } }),
  ).rejects.toMatchObject({ code: 'server_address' });
  expect(fakePhone.requests).toEqual([]);
});

describe('the stored session', () => {
  test('comes back after a restart with no network', async () => {
    const { world, hr } = await signedInAsHr();
    world.killApp();
    fakePhone.set({ radio: 'airplane' });

    const { restoreSession, syncSession, session } = await loadClient();
    await restoreSession();
    await syncSession();

    expect(session.get()).toEqual({
      member: hr.member,
      agency: hr.session.agency,
    });
  });

  test('keeps its tokens in the keychain and nowhere else', async () => {
    const { hr } = await signedInAsHr();
    const files = [...fakePhone.files.values()].flatMap(file => [
      ...file.values(),
    ]);

    expect(fakePhone.keychain.get('tokens')).toContain(hr.session.refreshToken);
    expect(files.join()).toContain(hr.id);
    expect(files.join()).not.toContain(hr.session.refreshToken);
    expect(files.join()).not.toContain(hr.session.accessToken);
  });

  test('is not revived by a keychain that outlived a reinstall', async () => {
    const { world } = await signedInAsHr();
    world.killApp();
    fakePhone.files.clear();

    const { restoreSession, session, currentTokens } = await loadClient();
    await restoreSession();

    expect(session.get()).toBeNull();
    expect(currentTokens()).toBeUndefined();
  });

  test('goes with the cache on signing out, while the outbox stays', async () => {
    const { world, hr, storage, signOut } = await signedInAsHr();
    storage.cache.set('roster', 'shifts');
    storage.outbox.set('item', 'a ping');

    await signOut();
    await world.waitForIdle();

    expect(storage.cache.getAllKeys()).toEqual([]);
    expect(storage.outbox.getString('item')).toBe('a ping');
    expect(fakePhone.keychain.has('tokens')).toBe(false);
    const { refreshToken } = hr.session;
    expect(
      await world.server
        .client()
        .refused(authCalls.refresh, { body: { refreshToken } }),
    ).toMatchObject({ status: 401 });
  });
});
