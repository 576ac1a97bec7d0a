import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { systemPermissions } from '../../services/device/systemPermissions';
import { batterySaverOn, locationOff } from '../../services/position/switches';
import { Notice } from '../feedback/Notice';
import { positionGuidance } from './positionWords';

// The phone's own switches stop tracking whatever the app is allowed.

export function LocationOffNotice() {
  const { t } = useTranslation('permissions');
  const { title, message } = positionGuidance({
    kind: 'finding',
    trouble: 'unavailable',
  });
  return (
    useObservable(locationOff) && (
      <Notice
        tone="bad"
        icon={LocateOff}
        title={title}
        message={message}
        action={{
          label: t('openLocationSettings'),
          onPress: systemPermissions.openLocationSettings,
        }}
      />
    )
  );
}

export function BatterySaverNotice() {
  const { t } = useTranslation('duty', { keyPrefix: 'notice.batterySaver' });
  return (
    useObservable(batterySaverOn) && (
      <Notice
        tone="warn"
        icon={BatteryWarning}
        title={t('title')}
        message={t('message')}
      />
    )
  );
}
