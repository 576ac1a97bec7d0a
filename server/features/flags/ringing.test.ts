import { claimCalls } from '@guard/core/api/claims';
import { flagCalls } from '@guard/core/api/flags';
import { memberCalls } from '@guard/core/api/members';
import { shiftCalls } from '@guard/core/api/shifts';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { at, dutyForTest, shiftForTest } from '../../testing/shiftForTest';
import type { TestMember } from '../../testing/testAgency';
import { OUTSIDE } from '../../testing/testPhone';

const ringsFor = async (member: TestMember) =>
  (await member.call(flagCalls.summary)).ringing.map(
    ({ kind, why }) => `${kind} ${why}`,
  );

const choose = (member: TestMember, ...posts: { id: string }[]) =>
  member.call(flagCalls.chooseMyPosts, {
    body: { postIds: posts.map(post => post.id) },
  });

test('a flag rings for whoever chose its post, and after 10 minutes for everybody', async () => {
  const { agency, admin, commander, post, phone, flags } = await dutyForTest();
  await choose(commander, post);
  await choose(admin, await agency.addPost());
  const query = { since: (await admin.call(flagCalls.summary)).cursor };
  await phone.stay(at('06:01'), at('06:04'), OUTSIDE);
  await phone.stay(at('06:05'), at('06:13'), OUTSIDE);
  expect(await ringsFor(commander)).toEqual(['aor_breach my_post']);
  expect(await admin.call(flagCalls.summary, { query })).toMatchObject({
    openCount: 1,
    myOpenCount: 0,
    raised: [],
    ringing: [],
  });
  const mine = { query: { myPosts: true } };
  expect((await admin.call(flagCalls.list, mine)).items).toEqual([]);
  expect((await commander.call(flagCalls.list, mine)).items).toHaveLength(1);

  await phone.stay(at('06:14'), at('06:14'), OUTSIDE);
  expect(await ringsFor(admin)).toEqual(['aor_breach unanswered']);
  await admin.call(flagCalls.updateMany, {
    body: { ids: [(await flags())[0]!.id], state: 'acknowledged' },
  });
  expect(await ringsFor(commander)).toEqual([]);
});

test("a post is nobody's once its commander has left or no longer commands", async () => {
  const { server, agency, admin, commander, post } = await shiftForTest();
  const other = await agency.addMember('commander');
  await choose(commander, post);
  await choose(other, post);
  await server.advanceTo(at('06:16'));
  await admin.call(memberCalls.update, {
    params: { id: other.id },
    body: { role: 'hr' },
  });
  expect(await ringsFor(admin)).toEqual([]);
  await admin.call(memberCalls.deactivate, { params: { id: commander.id } });
  expect(await ringsFor(admin)).toEqual(['missed_clock_in unchosen_post']);
});

test("a silence gives its commander 10 minutes from when it is raised, and stops at the shift's end", async () => {
  const { server, admin, commander, post } = await dutyForTest();
  await choose(commander, post);
  await server.advanceTo(at('06:11'));
  expect(await ringsFor(commander)).toEqual(['stale_location my_post']);
  expect(await ringsFor(admin)).toEqual([]);
  await server.advanceTo(at('14:00'));
  expect(await ringsFor(commander)).toEqual([]);
});

test('a guard who is vouched for or relieved needs nobody, but their own word silences nothing', async () => {
  const { server, agency, commander, guard, params } = await shiftForTest();
  const claim = {
    params,
    body: {
      kind: 'on_post',
      from: toIso(at('06:00')),
      to: toIso(at('07:00')),
      reason: 'No phone',
    },
  } as const;
  await server.advanceTo(at('06:16'));
  await guard.call(claimCalls.create, claim);
  expect(await ringsFor(commander)).toHaveLength(1);
  await commander.call(claimCalls.create, claim);
  expect(await ringsFor(commander)).toEqual([]);
  await server.advanceTo(at('07:00'));
  expect(await ringsFor(commander)).toHaveLength(1);
  await commander.call(shiftCalls.relieve, {
    params,
    body: { memberId: (await agency.addGuard()).id, reason: 'Went home' },
  });
  expect(await ringsFor(commander)).toEqual([]);
});

test("a backlog's old breach does not ring, even between two of its parts", async () => {
  const { server, commander, phone, flags, flagLines } = await dutyForTest();
  await server.advanceTo(at('07:00'));
  await commander.call(flagCalls.updateMany, {
    body: { ids: [(await flags())[0]!.id], state: 'acknowledged' },
  });
  await phone.send(
    ['06:05', '06:10'].map(time => phone.ping(at(time), OUTSIDE)),
  );
  expect(await flagLines()).toContain('aor_breach lasting');
  expect(await ringsFor(commander)).toEqual([]);
  await phone.send(
    ['06:20', '06:30', '06:40', '06:50', '07:00'].map(time =>
      phone.ping(at(time)),
    ),
  );
  await server.advanceTo(at('07:05'));
  expect(await ringsFor(commander)).toEqual([]);
});

test('a reply that is held back comes when a flag rings, or when the server closes', async () => {
  const { server, commander } = await shiftForTest();
  const hold = async () =>
    commander.call(flagCalls.summary, {
      query: {
        since: (await commander.call(flagCalls.summary)).cursor,
        waitSec: 50,
      },
    });
  const soon = () => new Promise(resolve => setTimeout(resolve, 200, 'held'));

  const first = hold();
  expect(await Promise.race([first, soon()])).toBe('held');
  await server.advanceTo(at('06:16'));
  expect((await first).ringing).toHaveLength(1);

  const second = hold();
  expect(await Promise.race([second, soon()])).toBe('held');
  await server.app.http.close();
  expect((await second).ringing).toHaveLength(1);
});
