import { distanceOutsideM } from '@guard/core/geofence/boundary';
import { hasPosition } from '@guard/core/geofence/verdict';
import type { LiveGuard } from '@guard/core/schemas/live';
import type { LocationPing } from '@guard/core/schemas/ping';
import type { Post } from '@guard/core/schemas/post';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { roundedDown, useClock } from '../../hooks/useNow';
import { i18n, plainWords } from '../../i18n/i18n';
import type { Tone } from '../../themes/colors';
import { distanceText } from '../maps/scene/distanceText';
import {
  isBeforeStart,
  isHeldOver,
  isOnTheWay,
  isOwed,
  useLastTurningPoint,
  vouchingAt,
} from './orders';
import { weakPingOf } from './weakPing';

/** When the guard's present state began, for the states that are timed. */
export const beganAt = (guard: LiveGuard) =>
  ({
    on_post: guard.weakSince,
    outside: guard.outsideSince ?? guard.position?.at,
    stale: guard.lastPing?.at ?? guard.clockInAt,
    not_clocked_in: guard.startAt,
  })[guard.state];

/** As finely as it is shown, and -1 until then. */
const useTimeSince = (instant: string | null | undefined) =>
  useClock(now => {
    const span = instant ? now - Date.parse(instant) : 0;
    return span < 0
      ? -1
      : roundedDown(span, span < MINUTE ? 5 * SECOND : MINUTE);
  });

const placeOf = (ping: LocationPing) =>
  hasPosition(ping)
    ? i18n.t(`live:place.${ping.outsideM ? 'outside' : 'inside'}`, {
        distance: distanceText(ping.outsideM ?? 0),
        accuracy: distanceText(ping.accuracyM),
      })
    : i18n.t('live:place.none');

interface Status {
  text: string;
  tone: Tone;
  /** What the phone says, where a commander's word has taken its place. */
  evidence?: string;
}

/** A guard's state as one line. */
export function useGuardStatus(guard: LiveGuard, post: Post): Status {
  const format = useFormat();
  const now = useLastTurningPoint(guard);
  const status = useRecordedStatus(guard, post, now);
  const vouching = vouchingAt(guard, now);
  return vouching
    ? {
        tone: 'neutral',
        text: i18n.t(`live:vouched.${vouching.kind}`, {
          time: format.time(vouching.to),
          reason: vouching.reason,
        }),
        evidence: guard.clockInAt ? status.text : undefined,
      }
    : status;
}

/** How far out, how long silent, how late. */
function useRecordedStatus(guard: LiveGuard, post: Post, now: number): Status {
  const { t } = useTranslation('live');
  const format = useFormat();
  const heldOver = isHeldOver(guard, now);
  const span = useTimeSince(heldOver ? guard.endAt : beganAt(guard));

  if (heldOver) {
    return {
      tone: 'warn',
      text: t('status.heldOver', { length: format.duration(span) }),
    };
  }
  if (isOnTheWay(guard, now)) {
    return {
      tone: 'neutral',
      text: t('status.onTheWay', { time: format.time(guard.startAt) }),
    };
  }
  if (
    guard.state === 'outside' &&
    !isOwed(guard, now) &&
    !guard.lastPing?.mocked
  ) {
    return {
      tone: 'neutral',
      text: isBeforeStart(guard, now)
        ? t('status.outsideBefore', { time: format.time(guard.startAt) })
        : t('status.outsideAfter', { time: format.time(guard.endAt) }),
    };
  }

  const weak = weakPingOf(guard);
  if (weak && (guard.state === 'on_post' || guard.state === 'outside')) {
    const words = {
      place: placeOf(weak),
      length: format.duration(Math.max(0, span)),
    };
    if (guard.state === 'outside') {
      return { tone: 'bad', text: t('status.lastSeenOutside', words) };
    }
    return {
      // Near pings are what any guard indoors sends, so they raise no alarm.
      tone: weak.proximity === 'near' ? 'neutral' : 'warn',
      text: t(weak.proximity === 'far' ? 'status.far' : 'status.weak', words),
    };
  }

  switch (guard.state) {
    case 'on_post':
      return {
        tone: 'good',
        text: t('status.onPost', { time: format.time(guard.endAt) }),
      };
    case 'outside':
      return {
        tone: 'bad',
        text: t(guard.lastPing?.mocked ? 'status.mocked' : 'status.outside', {
          distance: distanceText(
            guard.position ? distanceOutsideM(post, guard.position) : 0,
          ),
          length: format.duration(span),
        }),
      };
    case 'stale':
      return {
        tone: 'warn',
        text: t('status.stale', { length: format.duration(span) }),
      };
    case 'not_clocked_in':
      if (span < 0) {
        return {
          tone: 'neutral',
          text: t('status.due', { time: format.time(guard.startAt) }),
        };
      }
      return {
        tone: 'bad',
        text:
          span < MINUTE
            ? t('status.dueNow')
            : t('status.late', { length: format.duration(span) }),
      };
    default:
      return { tone: 'neutral', text: plainWords(guard.state) };
  }
}
