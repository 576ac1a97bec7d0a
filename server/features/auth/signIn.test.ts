import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { DAY, MINUTE, SECOND } from '@guard/core/time/units';
import { describe, expect, test } from 'vitest';
import { tokenOf } from '../../testing/linkToken';
import { agencyForTest, serverForTest } from '../../testing/serverForTest';

const password = 'a long pässword';

const founding = {
  agencyName: ' Sample Agency ',
  fullName: 'Sample   Admin',
  email: ' Admin@Example.COM ',
  password,
};

describe('a set-up link', () => {
  test('creates an agency with the default settings and its admin, once', async () => {
    const server = await serverForTest();
    const { token } = await server.setUpLink();
    const body = { ...founding, token };
    const session = await server.client().call(authCalls.setUp, { body });

    expect(session.agency).toMatchObject({
      name: 'Sample Agency',
      timezone: 'Asia/Manila',
      pingIntervalSec: 60,
      breachGraceSec: 120,
      presenceChecks: 1,
      accuracyLimitM: 50,
      payPeriod: 'semi_monthly',
    });
    expect(
      await server.client(session.accessToken).call(authCalls.me),
    ).toMatchObject({
      role: 'admin',
      fullName: 'Sample Admin',
      email: 'admin@example.com',
    });
    const again = { ...body, email: 'other@example.com' };
    expect(
      await server.client().refused(authCalls.setUp, { body: again }),
    ).toMatchObject({ status: 422, code: 'dead_link' });
  });

  test('is not used up by a refused attempt', async () => {
    const { server, admin } = await agencyForTest();
    const body = { ...founding, token: (await server.setUpLink()).token };
    const taken = { ...body, email: admin.member.email };
    expect(
      await server.client().refused(authCalls.setUp, { body: taken }),
    ).toMatchObject({ status: 422, field: 'email' });
    await server.client().call(authCalls.setUp, { body });
  });

  test('is no invite, and an invite is no set-up link', async () => {
    const { server, hr, guard } = await agencyForTest();
    const invite = await hr.call(memberCalls.invite, {
      params: { id: guard.id },
    });
    const { token } = await server.setUpLink();
    const refusals = [
      await server
        .client()
        .refused(authCalls.acceptInvite, { body: { token, password } }),
      await server.client().refused(authCalls.setUp, {
        body: { ...founding, token: tokenOf(invite.link) },
      }),
    ];
    expect(refusals.map(({ code }) => code)).toEqual([
      'dead_link',
      'dead_link',
    ]);
  });
});

describe('an invite', () => {
  async function invited() {
    const world = await agencyForTest({
      publicUrl: 'https://guards.example.com',
    });
    const invite = async () =>
      (
        await world.hr.call(memberCalls.invite, {
          params: { id: world.guard.id },
        })
      ).link;
    const accept = (link: string) =>
      world.server.client().send(authCalls.acceptInvite, {
        body: { token: tokenOf(link), password },
      });
    return { ...world, invite, accept };
  }

  test('works once, even when opened twice at the same moment', async () => {
    const { invite, accept } = await invited();
    const link = await invite();
    expect(link).toMatch(
      /^https:\/\/guards\.example\.com\/app\/invite\?token=[\w-]{43}$/,
    );
    const replies = await Promise.all([accept(link), accept(link)]);
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([200, 422]);
  });

  test('expires after a week, and is replaced by a newer one', async () => {
    const { server, invite, accept } = await invited();
    const [replaced, latest] = [await invite(), await invite()];
    expect((await accept(replaced)).statusCode).toBe(422);
    await server.advance(7 * DAY);
    expect((await accept(latest)).statusCode).toBe(422);
  });

  test('resets a password and ends the sign-ins made with the old one', async () => {
    const { server, guard, invite, accept } = await invited();
    const { email } = guard.member;
    await server.setPassword(guard.id, 'the old password');
    await accept(await invite());

    expect((await guard.refused(authCalls.me)).status).toBe(401);
    const old = { email, password: 'the old password' };
    expect(
      (await server.client().refused(authCalls.signIn, { body: old })).status,
    ).toBe(401);
    await server.client().call(authCalls.signIn, { body: { email, password } });
  });
});

describe('signing in', () => {
  async function withPassword(options?: { behindProxy: boolean }) {
    const world = await agencyForTest(options);
    await world.server.setPassword(world.guard.id, password);
    const { email } = world.guard.member;
    const signIn = (body: object, remoteAddress = '192.0.2.1', headers = {}) =>
      world.server
        .client()
        .send(
          authCalls.signIn,
          { body: { email, password, ...body } },
          { remoteAddress, headers },
        );
    return { ...world, email, signIn };
  }
  const wrong = { password: 'a guess' };

  test('ignores case and spaces in the address, and how an accent was typed', async () => {
    const { guard, email, signIn } = await withPassword();
    const reply = await signIn({
      email: ` ${email.toUpperCase()} `,
      password: password.normalize('NFD'),
    });
    expect(reply.json().member.id).toBe(guard.id);
  });

  test('answers the same whether or not the address exists', async () => {
    const { hr, signIn } = await withPassword();
    const answersFor = async (body: object) => {
      const answers = [];
      for (let guess = 0; guess < 7; guess += 1) {
        const reply = await signIn({ ...wrong, ...body });
        answers.push([reply.statusCode, reply.body]);
      }
      return answers;
    };
    const known = await answersFor({});
    expect(await answersFor({ email: 'nobody@example.com' })).toEqual(known);
    expect(await answersFor({ email: hr.member.email })).toEqual(known);
  });

  test('slows guesses, sent at once or not, without locking the guard out', async () => {
    const { server, signIn } = await withPassword();
    const burst = await Promise.all(
      Array.from({ length: 20 }, () => signIn(wrong)),
    );
    expect(burst.filter(reply => reply.statusCode === 401)).toHaveLength(5);
    expect(burst.filter(reply => reply.statusCode === 429)).toHaveLength(15);

    const waits = [];
    for (let guess = 0; guess < 8; guess += 1) {
      const wait = Number((await signIn(wrong)).headers['retry-after']);
      waits.push(wait);
      await server.advance(wait * SECOND);
      await signIn(wrong);
    }
    expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    expect((await signIn({}, '192.0.2.2')).statusCode).toBe(200);
    await server.advance(MINUTE);
    expect((await signIn({})).statusCode).toBe(200);
  });

  test('counts only failures, since a detachment shares one address', async () => {
    const { signIn } = await withPassword();
    await Promise.all(
      Array.from({ length: 8 }, () =>
        signIn({ ...wrong, email: 'other@example.com' }),
      ),
    );
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => signIn({})),
    );
    expect(replies.map(reply => reply.statusCode)).toEqual(Array(8).fill(200));
  });

  test.each([
    { behindProxy: false, status: 429 },
    { behindProxy: true, status: 200 },
  ])(
    'believes a forwarded address only from a proxy (%o)',
    async ({ behindProxy, status }) => {
      const { signIn } = await withPassword({ behindProxy });
      const from = (body: object, address: string) =>
        signIn(body, '127.0.0.1', { 'x-forwarded-for': address });
      for (let guess = 0; guess < 5; guess += 1) {
        await from(wrong, `198.51.100.${guess}, 192.0.2.1`);
      }
      expect((await from({}, '192.0.2.1')).statusCode).toBe(429);
      expect((await from({}, '192.0.2.2')).statusCode).toBe(status);
    },
  );
});
