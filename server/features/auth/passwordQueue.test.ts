import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import { expect, test, vi } from 'vitest';
import { tokenOf } from '../../testing/linkToken';
import { agencyForTest } from '../../testing/serverForTest';
import { MAX_WAITING } from './passwordQueue';
import { passwordMatches } from './passwords';

/** A hash that takes as long as the test says, and tells the order of its work. */
const hasher = vi.hoisted(() => ({ seen: [], busy: Promise.resolve() }));
vi.mock('@node-rs/argon2', () => {
  async function hash(password: string) {
    hasher.seen.push(password);
    await hasher.busy;
    return `hash of ${password}`;
  }
  return {
    hash,
    verify: async (stored, typed) => stored === (await hash(typed)),
  };
});
vi.mock('./passwords', { spy: true });

const password = 'the real password';
const EXCESS = 30;
const patiently = { timeout: 30_000 };

async function withBusyHasher() {
  const world = await agencyForTest();
  const { server, guard } = world;
  const send = async (call, body: object, remoteAddress: string) =>
    (await server.client().send(call, { body }, { remoteAddress })).statusCode;
  const signIn = (address: string, email = guard.member.email) =>
    send(authCalls.signIn, { email, password }, address);
  await server.setPassword(guard.id, password);
  await signIn('192.0.2.9');
  let finish = () => {};
  hasher.busy = new Promise(resolve => (finish = resolve));
  hasher.seen = [];
  vi.mocked(passwordMatches).mockClear();

  /** Sends more than a line holds, and waits until the excess is refused. */
  async function flood(sendOne: (index: number) => Promise<number>) {
    const statuses: number[] = [];
    const sent = Array.from({ length: MAX_WAITING.each + EXCESS }, (_, index) =>
      sendOne(index).then(status => statuses.push(status)),
    );
    await expect
      .poll(() => statuses, patiently)
      .toEqual(Array(EXCESS).fill(429));
    return sent;
  }
  const untilWaiting = (count: number) =>
    vi.waitFor(
      () => expect(passwordMatches).toHaveBeenCalledTimes(count),
      patiently,
    );
  return { ...world, send, signIn, flood, untilWaiting, finish };
}

test.each([
  ['one address', () => '198.51.100.1'],
  ['one IPv6 network', (index: number) => `2001:db8::${index}`],
])(
  "a flood of guesses from %s costs another's sign-in one turn",
  async (_, addressOf) => {
    const { send, signIn, flood, untilWaiting, finish } =
      await withBusyHasher();
    const guesses = await flood(index =>
      send(
        authCalls.signIn,
        { email: `guess${index}@example.com`, password: 'a guess' },
        addressOf(index),
      ),
    );
    const real = signIn('::ffff:192.0.2.1');
    await untilWaiting(MAX_WAITING.each + 1);
    const underWay = hasher.seen.length;
    finish();

    expect(await real).toBe(200);
    expect(hasher.seen.indexOf(password)).toBe(underWay + 1);
    await Promise.all(guesses);
    expect(hasher.seen).toHaveLength(MAX_WAITING.each + 1);
    expect(await signIn(addressOf(0))).toBe(200);
  },
);

test('an invite sent over and over waits in the same bounded line', async () => {
  const { hr, guard, send, flood, finish } = await withBusyHasher();
  const { link } = await hr.call(memberCalls.invite, {
    params: { id: guard.id },
  });
  const body = { token: tokenOf(link), password };
  const sent = await flood(() =>
    send(authCalls.acceptInvite, body, '198.51.100.1'),
  );
  finish();
  await Promise.all(sent);
  expect(hasher.seen).toHaveLength(MAX_WAITING.each);
});

test('a detachment of 50 signs in at once from one address', async () => {
  const { server, agency, signIn, untilWaiting, finish } =
    await withBusyHasher();
  const guards = await Promise.all(
    Array.from({ length: 50 }, () => agency.addGuard()),
  );
  await server.database.write(tx =>
    tx
      .updateTable('members')
      .set({ passwordHash: `hash of ${password}` })
      .execute(),
  );
  const replies = guards.map(({ member }) => signIn('192.0.2.1', member.email));
  await untilWaiting(50);
  finish();
  expect(await Promise.all(replies)).toEqual(Array(50).fill(200));
});
