import type { Shift, ShiftStatus } from '@guard/core/schemas/shift';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../themes/colors';
import type { BadgeProps } from '../text/Badge';

const STATUS_TONES: Partial<Record<ShiftStatus, Tone>> = {
  active: 'good',
  missed: 'bad',
};

/** What has become of a shift. One that is simply to come has none. */
export function badgesOf({ status, endedHow, claimedBy, overridden }: Shift) {
  const t = i18n.getFixedT(null, 'roster');
  const badges: BadgeProps[] = [];
  if (status !== 'scheduled' && !(status === 'completed' && endedHow)) {
    badges.push({ label: t(`status.${status}`), tone: STATUS_TONES[status] });
  }
  if (endedHow) {
    badges.push({ label: t(`ending.${endedHow}`) });
  }
  if (overridden) {
    badges.push({ label: t('paid'), tone: 'good' });
  } else if (claimedBy) {
    badges.push({ label: t(`claimedBy.${claimedBy}`), tone: 'warn' });
  }
  return badges;
}
