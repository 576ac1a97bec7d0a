import type { LiveGuard } from '@guard/core/schemas/live';
import type { Tone } from '../../themes/colors';
import { stateRank } from '../maps/scene/guardStates';
import { isHeldOver, isOnTheWay, isSeenOnPost, vouchingAt } from './orders';
import type { Site } from './sites';

const WORST_FIRST = [
  'unmanned',
  'unconfirmed',
  'onTheWay',
  'short',
  'heldOver',
  'vouched',
  'vacant',
  'due',
  'manned',
] as const;
export type Manning = (typeof WORST_FIRST)[number];

export const manningTones: Record<Manning, Tone> = {
  unmanned: 'bad',
  unconfirmed: 'warn',
  onTheWay: 'warn',
  short: 'warn',
  heldOver: 'warn',
  vouched: 'neutral',
  vacant: 'neutral',
  due: 'neutral',
  manned: 'good',
};

export interface LivePost {
  site: Site;
  manning: Manning;
  /** By their phone, or by a commander's word. */
  onPost: number;
  /** Those who should be there now. */
  expected: number;
  /** Worst first. */
  guards: LiveGuard[];
}

/** Listed because the clock-in window is open, but not yet owed to the post. */
const isEarly = (guard: LiveGuard, now: number) =>
  guard.state === 'not_clocked_in' && Date.parse(guard.startAt) > now;

const isAway = (guard: LiveGuard, now: number) =>
  guard.state === 'outside' ||
  guard.state === 'not_clocked_in' ||
  vouchingAt(guard, now)?.kind === 'on_orders';

function whyEmpty(expected: LiveGuard[], now: number): Manning {
  // A guard who is silent, or far off on weak GPS, may well be standing there.
  if (!expected.every(guard => isAway(guard, now))) {
    return 'unconfirmed';
  }
  return expected.some(guard => isOnTheWay(guard, now))
    ? 'onTheWay'
    : 'unmanned';
}

function livePostOf(site: Site, guards: LiveGuard[], now: number): LivePost {
  const expected = guards.filter(guard => !isEarly(guard, now));
  const onPost = expected.filter(
    guard => isSeenOnPost(guard) || vouchingAt(guard, now)?.kind === 'on_post',
  );
  let manning: Manning;
  if (expected.length === 0) {
    manning = guards.length > 0 ? 'due' : 'vacant';
  } else if (onPost.length === 0) {
    manning = whyEmpty(expected, now);
  } else if (onPost.length < expected.length) {
    manning = 'short';
  } else if (onPost.every(guard => isHeldOver(guard, now))) {
    manning = 'heldOver';
  } else {
    manning = onPost.some(isSeenOnPost) ? 'manned' : 'vouched';
  }
  guards.sort(
    (one, other) =>
      stateRank(one.state) - stateRank(other.state) ||
      Number(one.fullName > other.fullName) -
        Number(one.fullName < other.fullName),
  );
  return {
    site,
    manning,
    onPost: onPost.length,
    expected: expected.length,
    guards,
  };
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
