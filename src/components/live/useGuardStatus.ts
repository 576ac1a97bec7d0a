import { distanceOutsideM } from '@guard/core/geofence/boundary';
import type { LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../themes/colors';
import { distanceText } from '../maps/distanceText';
import { isEarly } from './manning';

/** A guard's state as one line: how far out, how long silent, how late. */
export function useGuardStatus(
  guard: LiveGuard,
  post: Post,
): { text: string; tone: Tone } {
  const { t } = useTranslation('live');
  const format = useFormat();
  const now = useNow(guard.state === 'on_post' ? MINUTE : 5 * SECOND);
  const since = (at: string | null) =>
    format.duration(at ? now - Date.parse(at) : 0);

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
          length: since(guard.outsideSince ?? guard.position?.at ?? null),
        }),
      };
    case 'stale':
      return {
        tone: 'warn',
        text: t('status.stale', {
          length: since(guard.lastPing?.at ?? guard.clockInAt),
        }),
      };
    case 'not_clocked_in':
      if (isEarly(guard, now)) {
        return {
          tone: 'neutral',
          text: t('status.due', { time: format.time(guard.startAt) }),
        };
      }
      return {
        tone: 'bad',
        text:
          now - Date.parse(guard.startAt) < MINUTE
            ? t('status.dueNow')
            : t('status.late', { length: since(guard.startAt) }),
      };
  }
}
