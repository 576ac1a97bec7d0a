import type { LiveGuard } from '@guard/core/schemas/live';
import type { Tone } from '../../themes/colors';
import { stateRank } from '../maps/scene/guardStates';
import type { Site } from './sites';
import { mayBeAway } from './weakPing';

const WORST_FIRST = [
  'unmanned',
  'unconfirmed',
  'short',
  'vacant',
  'due',
  'manned',
] as const;
export type Manning = (typeof WORST_FIRST)[number];

export const manningTones: Record<Manning, Tone> = {
  unmanned: 'bad',
  unconfirmed: 'warn',
  short: 'warn',
  vacant: 'neutral',
  due: 'neutral',
  manned: 'good',
};

export interface LivePost {
  site: Site;
  manning: Manning;
  onPost: number;
  /** Those who should be there now. */
  expected: number;
  /** Worst first. */
  guards: LiveGuard[];
}

/** Listed because the clock-in window is open, but not yet owed to the post. */
const isEarly = (guard: LiveGuard, now: number) =>
  guard.state === 'not_clocked_in' && Date.parse(guard.startAt) > now;

const isAway = ({ state }: LiveGuard) =>
  state === 'outside' || state === 'not_clocked_in';

function livePostOf(site: Site, guards: LiveGuard[], now: number): LivePost {
  const expected = guards.filter(guard => !isEarly(guard, now));
  const onPost = expected.filter(
    guard => guard.state === 'on_post' && !mayBeAway(guard),
  ).length;
  let manning: Manning;
  if (expected.length === 0) {
    manning = guards.length > 0 ? 'due' : 'vacant';
  } else if (onPost > 0) {
    manning = onPost < expected.length ? 'short' : 'manned';
  } else {
    // A guard who is silent, or far off on weak GPS, may well be standing there.
    manning = expected.every(isAway) ? 'unmanned' : 'unconfirmed';
  }
  guards.sort(
    (one, other) =>
      stateRank(one.state) - stateRank(other.state) ||
      Number(one.fullName > other.fullName) -
        Number(one.fullName < other.fullName),
  );
  return { site, manning, onPost, expected: expected.length, guards };
}

/** Every post with its guards. A ping leaves their order alone, and with it the map's clusters. */
export function livePostsOf(
  sites: readonly Site[],
  guards: readonly LiveGuard[],
  now: number,
) {
  const byPost = new Map(sites.map(({ post }) => [post.id, [] as LiveGuard[]]));
  guards.forEach(guard => byPost.get(guard.postId)?.push(guard));
  return sites.map(site =>
    livePostOf(site, byPost.get(site.post.id) ?? [], now),
  );
}

export const worstFirst = (posts: readonly LivePost[]) =>
  WORST_FIRST.flatMap(manning =>
    posts.filter(each => each.manning === manning),
  );
