import type { LiveGuard, LiveState } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import { MINUTE, toIso } from '@guard/core/time/units';
import { livePostsOf, worstFirst } from './manning';
import { toSites } from './sites';

const NOW = Date.parse('2027-01-18T06:00:00+08:00');

const ROSTERS: Record<string, (LiveState | 'early' | 'far')[]> = {
  'a full post whose reliever is due': ['on_post', 'early'],
  'before its shift': ['early'],
  'nobody rostered': [],
  'one of two away': ['on_post', 'outside'],
  'one silent and one away': ['stale', 'outside'],
  'the only guard away': ['outside', 'early'],
  'the only guard far off on weak GPS': ['far'],
  'the only guard late': ['not_clocked_in'],
};

test('posts are ranked by whether anyone is known to be there', () => {
  const posts = Object.keys(ROSTERS).map(
    name =>
      ({
        id: name,
        name,
        shape: 'circle',
        center: { lat: 14.5, lng: 121 },
        radiusM: 50,
      }) as Post,
  );
  const guards = Object.entries(ROSTERS).flatMap(([postId, states]) =>
    states.map(
      state =>
        ({
          postId,
          state: state === 'early' ? 'not_clocked_in' : state,
          ...(state === 'far' && {
            state: 'on_post',
            lastPing: { verdict: 'unknown', outsideM: 9000, accuracyM: 51 },
          }),
          startAt: toIso(state === 'early' ? NOW + MINUTE : NOW),
        }) as LiveGuard,
    ),
  );
  expect(
    worstFirst(livePostsOf(toSites(posts), guards, NOW)).map(
      ({ site, manning }) => [site.post.name, manning],
    ),
  ).toEqual([
    ['the only guard away', 'unmanned'],
    ['the only guard late', 'unmanned'],
    ['one silent and one away', 'unconfirmed'],
    ['the only guard far off on weak GPS', 'unconfirmed'],
    ['one of two away', 'short'],
    ['nobody rostered', 'vacant'],
    ['before its shift', 'due'],
    ['a full post whose reliever is due', 'manned'],
  ]);
});
