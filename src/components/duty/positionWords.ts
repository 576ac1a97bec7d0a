import { compassPointOf } from '@guard/core/geofence/distance';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { Readiness } from '../../services/duty/readiness';
import type { GuidanceProps } from './Guidance';

/** Never "0 m", which would read as being there. */
export function distanceWords(metres: number) {
  const length = Math.max(1, Math.round(metres));
  return length < 1000
    ? i18n.t('maps:metres', { length })
    : i18n.t('maps:kilometres', { length: (length / 1000).toFixed(1) });
}

export const directionWords = (bearingDeg: number) =>
  i18n.t(`duty:compass.${compassPointOf(bearingDeg)}`);

/** What stands between the guard and a usable fix. */
export function positionGuidance(
  readiness: Exclude<Readiness, { kind: 'ready' }>,
): GuidanceProps {
  const t = i18n.getFixedT(null, 'duty', 'position');
  switch (readiness.kind) {
    case 'finding': {
      const cause = readiness.trouble ?? 'finding';
      const hasNoShade = cause === 'unavailable' && Platform.OS === 'ios';
      return {
        tone: readiness.trouble ? 'warn' : 'neutral',
        icon: readiness.trouble ? LocateOff : LocateFixed,
        title: t(`${cause}.title`),
        message: t(hasNoShade ? 'unavailable.onIos' : `${cause}.message`),
      };
    }
    case 'weak':
      return {
        tone: 'warn',
        icon: DoorOpen,
        title: t('weak.title'),
        message: t('weak.message', {
          // Rounded up, so that it never seems to meet the limit.
          accuracy: distanceWords(Math.ceil(readiness.accuracyM)),
          needed: distanceWords(readiness.neededM),
        }),
      };
    case 'outside':
      return {
        tone: 'bad',
        icon: Navigation2,
        turnDeg: readiness.bearingDeg,
        title: t('outside.title', {
          distance: distanceWords(readiness.distanceM),
        }),
        message: t('outside.message', {
          direction: directionWords(readiness.bearingDeg),
        }),
      };
  }
}
