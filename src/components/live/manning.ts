import type { LiveGuard } from '@guard/core/schemas/live';
import type { Shift } from '@guard/core/schemas/shift';
import type { Tone } from '../../themes/colors';
import { stateRank } from '../maps/scene/guardStates';
import {
  isBeforeStart,
  isHeldOver,
  isOnTheWay,
  isOwed,
  isSeenOnPost,
  vouchingAt,
} from './orders';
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
  /** Shifts left before their end, while nobody is known to be on post. */
  departures: Shift[];
}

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

type Roll = Pick<LivePost, 'site' | 'guards' | 'departures'>;

function whyNobodyOwed(
  { site: { post }, guards, departures }: Roll,
  now: number,
): Manning {
  if (departures.length > 0 || (post.roundTheClock && post.active)) {
    return 'unmanned';
  }
  return guards.some(guard => isBeforeStart(guard, now)) ? 'due' : 'vacant';
}

function livePostOf(roll: Roll, now: number): LivePost {
  const { site, guards, departures } = roll;
  const isThere = (guard: LiveGuard) =>
    isSeenOnPost(guard) || vouchingAt(guard, now)?.kind === 'on_post';
  const onPost = guards.filter(isThere);
  const expected = guards.filter(guard => isThere(guard) || isOwed(guard, now));
  let manning: Manning;
  if (expected.length === 0) {
    manning = whyNobodyOwed(roll, now);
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
    departures: onPost.length > 0 ? [] : departures,
  };
}

/** Every post with its guards. A ping leaves their order alone, and with it the map's clusters. */
export function livePostsOf(
  sites: readonly Site[],
  guards: readonly LiveGuard[],
  departures: readonly Shift[],
  now: number,
) {
  const rolls = sites.map((site): Roll => ({
    site,
    guards: [],
    departures: [],
  }));
  const byPost = new Map(rolls.map(roll => [roll.site.post.id, roll]));
  guards.forEach(guard => byPost.get(guard.postId)?.guards.push(guard));
  for (const shift of departures) {
    const roll = byPost.get(shift.postId);
    // A deactivated post takes no reliever.
    if (roll?.site.post.active) {
      roll.departures.push(shift);
    }
  }
  return rolls.map(roll => livePostOf(roll, now));
}

export const worstFirst = (posts: readonly LivePost[]) =>
  WORST_FIRST.flatMap(manning =>
    posts.filter(each => each.manning === manning),
  );
