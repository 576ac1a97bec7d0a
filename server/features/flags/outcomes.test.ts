import { claimCalls } from '@guard/core/api/claims';
import { flagCalls } from '@guard/core/api/flags';
import type { FlagChange } from '@guard/core/schemas/flag';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { expectSameFromScratch } from '../../derived/testing/fromScratch';
import { at, shiftForTest } from '../../testing/shiftForTest';
import { OUTSIDE } from '../../testing/testPhone';

const ON_ORDERS = {
  state: 'resolved',
  outcome: 'on_orders',
  note: 'Bank escort',
} as const;
const ON_POST = { ...ON_ORDERS, outcome: 'on_post' } as const;

async function worldForTest() {
  const world = await shiftForTest();
  const { commander, flags, params } = world;
  return {
    ...world,
    change: async (body: FlagChange, by = commander) =>
      by.call(flagCalls.update, {
        params: { id: (await flags())[0]!.id },
        body,
      }),
    claims: async () =>
      (await commander.call(claimCalls.list, { params })).items,
  };
}

/** Outside from 06:01, and it is now 06:05. */
async function breachForTest() {
  const world = await worldForTest();
  await world.phone.clockIn();
  await world.phone.stay(at('06:01'), at('06:05'), OUTSIDE);
  return world;
}

const times = (from: string, to: string) => ({
  from: toIso(at(from)),
  to: toIso(at(to)),
});

test('the claim for a flag that lasts ends with it, and covers no later one', async () => {
  const { server, agency, phone, change, claims, live } = await breachForTest();
  expect(await change(ON_ORDERS)).toMatchObject({ outcome: 'on_orders' });
  expect((await live())!.vouchedFor).toMatchObject([times('06:01', '14:00')]);

  await phone.stay(at('06:06'), at('06:20'), OUTSIDE);
  await phone.stay(at('06:21'), at('06:25'));
  await phone.stay(at('06:26'), at('06:35'), OUTSIDE);
  expect((await live())!.vouchedFor).toMatchObject([times('06:01', '06:21')]);
  await server.advanceTo(at('15:01'));
  expect(await claims()).toMatchObject([
    {
      ...times('06:01', '06:21'),
      source: 'commander',
      kind: 'on_orders',
      reason: 'Bank escort',
      claimedMin: 20,
    },
  ]);
  await expectSameFromScratch(server, agency);
});

test("a missed clock-in is claimed from the shift's start", async () => {
  const { server, phone, change, claims } = await worldForTest();
  await server.advanceTo(at('06:20'));
  await change(ON_POST);
  await server.advanceTo(at('06:40'));
  await phone.clockIn();
  expect(await claims()).toMatchObject([times('06:00', '06:40')]);
});

test('the first answer stands, until Reopen takes it back with its claim', async () => {
  const { admin, change, claims } = await breachForTest();
  const stands = { state: 'resolved', outcome: 'stands' } as const;
  await change(ON_ORDERS);
  await change(ON_ORDERS);
  expect(await change(stands, admin)).toMatchObject({ outcome: 'on_orders' });
  expect(await claims()).toHaveLength(1);

  expect(await change({ state: 'open' })).toMatchObject({ outcome: null });
  expect(await change(stands, admin)).toMatchObject({ outcome: 'stands' });
  expect(await claims()).toEqual([]);
});

test('withdrawing the claim takes the answer back', async () => {
  const { commander, change, claims, flags } = await breachForTest();
  await change(ON_ORDERS);
  const [claim] = await claims();
  await commander.call(claimCalls.withdraw, { params: { id: claim!.id } });
  expect(await flags()).toMatchObject([{ state: 'resolved', outcome: null }]);
});

test('Reopen takes away nothing that HR has granted', async () => {
  const { server, hr, phone, change, claims, statement } =
    await breachForTest();
  await phone.stay(at('06:06'), at('06:06'));
  await change(ON_ORDERS);
  await server.advanceTo(at('15:01'));
  await hr.call(claimCalls.decide, {
    body: {
      lines: [{ id: (await statement()).line!.id }],
      accept: true,
      reason: 'Logbook',
    },
  });
  await change({ state: 'open' });
  await change(ON_ORDERS);
  expect(await claims()).toMatchObject([{ state: 'accepted' }]);
  expect((await statement()).line).toMatchObject({
    verifiedMin: 1,
    paidMin: 6,
  });
});

test('a claim needs a reason, and an outcome a resolved flag', async () => {
  const { commander, flags } = await breachForTest();
  const params = { id: (await flags())[0]!.id };
  const refused = (body: FlagChange) =>
    commander.refused(flagCalls.update, { params, body });
  expect(await refused({ ...ON_POST, note: ' ' })).toMatchObject({
    field: 'note',
  });
  expect(await refused({ ...ON_POST, state: 'acknowledged' })).toMatchObject({
    field: 'outcome',
  });
  expect(await flags()).toMatchObject([{ state: 'open', outcome: null }]);
});

test('in bulk, only standing flags that cost pay take the answer', async () => {
  const { commander, phone, flags, claims } = await breachForTest();
  await phone.send([phone.ping(at('06:02:30')), phone.ping(at('06:03:30'))]);
  await phone.stay(at('06:06'), at('06:09'));
  await phone.stay(at('06:10'), at('06:14'), { mocked: true });
  await phone.stay(at('06:15'), at('06:15'));
  const ids = (await flags()).map(flag => flag.id);
  const { items } = await commander.call(flagCalls.updateMany, {
    body: { ...ON_POST, ids: [...ids, ...ids] },
  });
  expect(items[0]).toMatchObject({
    withdrawn: true,
    outcome: null,
    note: null,
  });
  expect(
    items
      .slice(1)
      .map(flag => `${flag.kind} ${flag.state} ${flag.outcome}`)
      .sort(),
  ).toEqual(['aor_breach resolved on_post', 'mock_location resolved null']);
  expect(await claims()).toMatchObject([times('06:10', '06:15')]);
});
