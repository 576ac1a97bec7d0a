import { auditCalls } from '@guard/core/api/audit';
import { flagCalls } from '@guard/core/api/flags';
import { offsetBy } from '@guard/core/geofence/distance';
import type { FlagListQuery, FlagState } from '@guard/core/schemas/flag';
import { MINUTE, toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { at, dutyForTest } from '../../testing/shiftForTest';
import { POST_CENTER } from '../../testing/testAgency';
import { OUTSIDE } from '../../testing/testPhone';

async function breachForTest(fix = OUTSIDE) {
  const world = await dutyForTest();
  await world.phone.stay(at('06:01'), at('06:05'), fix);
  const [flag] = await world.flags();
  return { ...world, flag: flag!, flagId: { id: flag!.id } };
}

test('acknowledging and resolving record who, when and why, and change no minute', async () => {
  const { server, admin, commander, flagId, phone, live, statement } =
    await breachForTest();
  await commander.call(flagCalls.update, {
    params: flagId,
    body: { state: 'acknowledged', note: ' Calling him ' },
  });
  await server.advance(MINUTE);
  expect(
    await admin.call(flagCalls.update, {
      params: flagId,
      body: { state: 'resolved' },
    }),
  ).toMatchObject({
    state: 'resolved',
    note: 'Calling him',
    acknowledgedAt: toIso(at('06:05')),
    acknowledgedByName: commander.member.fullName,
    resolvedAt: toIso(at('06:06')),
    resolvedByName: admin.member.fullName,
    closedAt: null,
  });
  const actions = (await admin.call(auditCalls.list)).items.map(
    entry => entry.action,
  );
  expect(actions.slice(0, 2)).toEqual(['flag.resolved', 'flag.acknowledged']);

  await phone.stay(at('06:06'), at('06:11'), OUTSIDE);
  expect(await live()).toMatchObject({ state: 'outside', inBreach: true });
  expect(await statement()).toMatchObject({ deductedMin: 10 });
});

test('only Reopen takes a resolved flag back, and every note stays', async () => {
  const { server, admin, commander, flagId } = await breachForTest();
  async function move(by: typeof admin, state: FlagState, note?: string) {
    await server.advance(MINUTE);
    return by.call(flagCalls.update, { params: flagId, body: { state, note } });
  }
  const noteBy = ({ member }: typeof admin, time: string, text: string) => ({
    at: toIso(at(time)),
    byName: member.fullName,
    text,
  });

  await move(commander, 'resolved', 'Sent to the gate');
  await move(commander, 'resolved', 'Sent to the gate');
  expect(await move(admin, 'acknowledged', 'Calling him')).toMatchObject({
    state: 'resolved',
    resolvedAt: toIso(at('06:06')),
    resolvedByName: commander.member.fullName,
  });
  expect(await move(admin, 'open')).toMatchObject({
    state: 'open',
    resolvedAt: null,
    note: 'Calling him',
    notes: [
      noteBy(commander, '06:06', 'Sent to the gate'),
      noteBy(admin, '06:08', 'Calling him'),
    ],
  });
});

test('a withdrawn flag cannot be reopened', async () => {
  const { commander, flagId, phone } = await breachForTest();
  await phone.send([phone.ping(at('06:02:30'))]);
  await phone.send([phone.ping(at('06:03:30'))]);
  expect(
    await commander.refused(flagCalls.update, {
      params: flagId,
      body: { state: 'open' },
    }),
  ).toMatchObject({
    code: 'flag_withdrawn',
  });
});

test('a breach within its own accuracy is possibly GPS error, until a ping is further out', async () => {
  const { flag, flags, phone } = await breachForTest({
    ...offsetBy(POST_CENTER, 120, 0),
    accuracyM: 30,
  });
  expect(flag.possiblyGpsError).toBe(true);
  await phone.stay(at('06:06'), at('06:06'), OUTSIDE);
  expect(await flags()).toMatchObject([
    { id: flag.id, possiblyGpsError: false },
  ]);
});

test("a guard sees and explains their own flags, and nobody else's", async () => {
  const { server, agency, guard, hr, flagId } = await breachForTest();
  const explain = {
    params: flagId,
    body: { explanation: 'Chased a shoplifter' },
  };
  await guard.call(flagCalls.explain, explain);
  expect(await hr.call(flagCalls.get, { params: flagId })).toMatchObject({
    explanation: 'Chased a shoplifter',
    explainedAt: toIso(at('06:05')),
  });

  const colleague = await agency.addGuard();
  const { commander: stranger } = await server.createAgency();
  expect(await colleague.refused(flagCalls.explain, explain)).toMatchObject({
    status: 404,
  });
  for (const outsider of [colleague, stranger]) {
    expect((await outsider.call(flagCalls.list)).items).toEqual([]);
    expect(
      await outsider.refused(flagCalls.get, { params: flagId }),
    ).toMatchObject({ status: 404 });
  }
});

test('the list is newest first, filtered and paged', async () => {
  const world = await breachForTest();
  const { server, agency, commander, flagId } = world;
  const [guard, post] = [await agency.addGuard(), await agency.addPost()];
  await agency.addShift({ guard, post });
  await server.advanceTo(at('06:30'));
  await commander.call(flagCalls.update, {
    params: flagId,
    body: { state: 'resolved' },
  });
  const kinds = async (query: Partial<FlagListQuery>) =>
    (await commander.call(flagCalls.list, { query })).items.map(
      flag => flag.kind,
    );

  expect(await kinds({})).toEqual([
    'missed_clock_in',
    'stale_location',
    'aor_breach',
  ]);
  expect(await kinds({ state: 'unresolved' })).toEqual([
    'missed_clock_in',
    'stale_location',
  ]);
  expect(await kinds({ state: 'resolved' })).toEqual(['aor_breach']);
  expect(await kinds({ state: 'open', kind: 'stale_location' })).toEqual([
    'stale_location',
  ]);
  expect(await kinds({ postId: post.id })).toEqual(['missed_clock_in']);
  expect(await kinds({ memberId: guard.id })).toEqual(['missed_clock_in']);
  const { nextCursor } = await commander.call(flagCalls.list, {
    query: { limit: 2 },
  });
  expect(await kinds({ cursor: nextCursor! })).toEqual(['aor_breach']);
});

test('the summary tells of each raised flag once, and its cursor moves only with a flag', async () => {
  const { commander, phone } = await dutyForTest();
  let since: string | undefined;
  const poll = async () => {
    const summary = await commander.call(flagCalls.summary, {
      query: { since },
    });
    const moved = summary.cursor !== since;
    since = summary.cursor;
    return { ...summary, moved };
  };
  await poll();
  await phone.stay(at('06:01'), at('06:01'), OUTSIDE);
  expect(await poll()).toMatchObject({ openCount: 0, moved: false });

  await phone.stay(at('06:02'), at('06:05'), OUTSIDE);
  expect(await poll()).toMatchObject({
    openCount: 1,
    raised: [{ kind: 'aor_breach' }],
  });
  await phone.stay(at('06:06'), at('06:06'));
  expect(await poll()).toMatchObject({ openCount: 1, raised: [], moved: true });
});
