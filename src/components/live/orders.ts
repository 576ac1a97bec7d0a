// What the roster and the commander say of a guard, beside what the phone says.
import { TRAVEL_MS } from '@guard/core/judge/limits';
import type { LiveGuard } from '@guard/core/schemas/live';
import { MINUTE } from '@guard/core/time/units';
import { useMemo } from 'react';
import { useClock } from '../../hooks/useNow';
import { mayBeAway } from './weakPing';

const PAST_END_AFTER = MINUTE;

export const isSeenOnPost = (guard: LiveGuard) =>
  guard.state === 'on_post' && !mayBeAway(guard);

/** A commander's latest word on a guard whom the phone does not place on post. */
export const vouchingAt = (guard: LiveGuard, now: number) =>
  isSeenOnPost(guard)
    ? undefined
    : guard.vouchedFor
        .filter(
          ({ from, to }) => Date.parse(from) <= now && now < Date.parse(to),
        )
        .at(-1);

export const isOnTheWay = (guard: LiveGuard, now: number) =>
  guard.afterMove &&
  guard.state === 'not_clocked_in' &&
  now < Date.parse(guard.startAt) + TRAVEL_MS;

export const isBeforeStart = (guard: LiveGuard, now: number) =>
  now < Date.parse(guard.startAt);

/** Only between the start and the end is a guard owed to the post, or deducted from. */
export const isOwed = (guard: LiveGuard, now: number) =>
  !isBeforeStart(guard, now) && now < Date.parse(guard.endAt);

export const isPastEnd = (guard: LiveGuard, now: number) =>
  now >= Date.parse(guard.endAt) + PAST_END_AFTER;

/** Still standing there, and no longer paid for it. */
export const isHeldOver = (guard: LiveGuard, now: number) =>
  isSeenOnPost(guard) && isPastEnd(guard, now);

function turningPointsOf(guards: readonly LiveGuard[]) {
  const parsed = (instants: string[]) => [...new Set(instants)].map(Date.parse);
  const vouched = guards.flatMap(guard => guard.vouchedFor);
  return [
    ...parsed(guards.map(guard => guard.startAt)).flatMap(startAt => [
      startAt,
      startAt + TRAVEL_MS,
    ]),
    ...parsed(guards.map(guard => guard.endAt)).flatMap(endAt => [
      endAt,
      endAt + PAST_END_AFTER,
    ]),
    ...parsed(vouched.flatMap(({ from, to }) => [from, to])),
  ];
}

/** The time, moving on only when it changes one of the above, or a guard falls due. */
export function useLastTurningPoint(guards: LiveGuard | readonly LiveGuard[]) {
  const points = useMemo(() => turningPointsOf([guards].flat()), [guards]);
  return useClock(now => Math.max(0, ...points.filter(at => at <= now)));
}
