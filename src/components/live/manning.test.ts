import type { LiveGuard, LiveState } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import type { Shift } from '@guard/core/schemas/shift';
import { HOUR, MINUTE, toIso } from '@guard/core/time/units';
import { livePostsOf, worstFirst } from './manning';
import { toSites } from './sites';

const NOW = Date.parse('2027-01-18T06:00:00+08:00');

const vouched = (kind: string, to = NOW + MINUTE) => ({
  vouchedFor: [{ kind, from: toIso(NOW - HOUR), to: toIso(to) }],
});

const GUARDS = {
  early: { state: 'not_clocked_in', startAt: toIso(NOW + MINUTE) },
  far: {
    state: 'on_post',
    lastPing: { verdict: 'unknown', outsideM: 9000, accuracyM: 51 },
  },
  noPhone: { state: 'not_clocked_in', ...vouched('on_post') },
  lapsed: { state: 'not_clocked_in', ...vouched('on_post', NOW) },
  escorting: { state: 'stale', ...vouched('on_orders') },
  backEarly: { state: 'on_post', ...vouched('on_orders') },
  moved: { state: 'not_clocked_in', afterMove: true },
  lost: {
    state: 'not_clocked_in',
    afterMove: true,
    startAt: toIso(NOW - 2 * HOUR),
  },
  held: { state: 'on_post', endAt: toIso(NOW - MINUTE) },
  outBefore: { state: 'outside', startAt: toIso(NOW + MINUTE) },
  outAfter: { state: 'outside', endAt: toIso(NOW) },
  inEarly: { state: 'on_post', startAt: toIso(NOW + MINUTE) },
};

const ROSTERS: Record<string, (LiveState | keyof typeof GUARDS)[]> = {
  'a full post whose reliever is due': ['on_post', 'early'],
  'before its shift': ['early'],
  'nobody rostered': [],
  'one of two away': ['on_post', 'outside'],
  'one silent and one away': ['stale', 'outside'],
  'the only guard away': ['outside', 'early'],
  'the only guard far off on weak GPS': ['far'],
  'the only guard late': ['not_clocked_in'],
  'vouched for': ['noPhone'],
  'vouched for until now': ['lapsed'],
  'the only guard away on orders': ['escorting'],
  'back early from an escort': ['backEarly'],
  'a moved guard on the way': ['moved', 'not_clocked_in'],
  'two hours after a move': ['lost'],
  'held past the end': ['held'],
  'handing over': ['held', 'on_post'],
};

const postNamed = (name: string, fields?: object) =>
  ({
    id: name,
    name,
    active: true,
    shape: 'circle',
    center: { lat: 14.5, lng: 121 },
    radiusM: 50,
    ...fields,
  }) as Post;

const guardAt = (postId: string, state: string) =>
  ({
    postId,
    state,
    startAt: toIso(NOW),
    endAt: toIso(NOW + HOUR),
    vouchedFor: [],
    ...GUARDS[state],
  }) as LiveGuard;

test('posts are ranked by whether anyone is known to be there', () => {
  const posts = Object.keys(ROSTERS).map(name => postNamed(name));
  const guards = Object.entries(ROSTERS).flatMap(([postId, states]) =>
    states.map(state => guardAt(postId, state)),
  );
  expect(
    worstFirst(livePostsOf(toSites(posts), guards, [], NOW)).map(
      ({ site, manning }) => [site.post.name, manning],
    ),
  ).toEqual([
    ['the only guard away', 'unmanned'],
    ['the only guard away on orders', 'unmanned'],
    ['the only guard late', 'unmanned'],
    ['two hours after a move', 'unmanned'],
    ['vouched for until now', 'unmanned'],
    ['one silent and one away', 'unconfirmed'],
    ['the only guard far off on weak GPS', 'unconfirmed'],
    ['a moved guard on the way', 'onTheWay'],
    ['one of two away', 'short'],
    ['held past the end', 'heldOver'],
    ['vouched for', 'vouched'],
    ['nobody rostered', 'vacant'],
    ['before its shift', 'due'],
    ['a full post whose reliever is due', 'manned'],
    ['back early from an escort', 'manned'],
    ['handing over', 'manned'],
  ]);
});

const ALWAYS = { roundTheClock: true };

test.each([
  [{}, [], 1, 'unmanned'],
  [{}, ['early'], 1, 'unmanned'],
  [{}, ['moved'], 1, 'onTheWay'],
  [{}, ['inEarly'], 1, 'manned'],
  [{ active: false }, [], 1, 'vacant'],
  [ALWAYS, [], 0, 'unmanned'],
  [ALWAYS, ['early'], 0, 'unmanned'],
  [ALWAYS, ['held'], 0, 'heldOver'],
  [{ ...ALWAYS, active: false }, [], 0, 'vacant'],
  [{}, ['outBefore'], 0, 'due'],
  [{}, ['outAfter'], 0, 'vacant'],
  [{}, ['outAfter', 'on_post', 'outBefore'], 0, 'manned'],
])(
  'a post %j with guards %j and %i who left early is %s',
  (fields, states, left, manning) => {
    expect(
      livePostsOf(
        toSites([postNamed('gate', fields)]),
        states.map(state => guardAt('gate', state)),
        Array<Shift>(left).fill({ postId: 'gate' } as Shift),
        NOW,
      ),
    ).toMatchObject([{ manning }]);
  },
);
