import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { network } from '../../services/device/network';
import type { Permissions } from '../../services/device/systemPermissions';
import { dutyStore } from '../../services/duty/dutyStore';
import { permissionsStore } from '../../services/permissions/permissions';
import { positionStore } from '../../services/position/position';
import { Notice } from '../feedback/Notice';
import { useBiometricFault } from './useBiometricFault';

/** The gravest only: Permission Fix shows them all. */
function worstGapIn(permissions: Permissions | null) {
  const missing = (
    ['camera', 'backgroundLocation', 'notifications'] as const
  ).find(name => permissions && permissions[name] !== 'granted');
  return missing ?? (permissions?.batteryLimited ? 'battery' : null);
}

/** What about this phone would block a clock-in or cost minutes later. */
export function PhoneWarnings({ onDuty }: { onDuty: boolean }) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const biometricFault = useBiometricFault();
  const gap = useObservable(permissionsStore, worstGapIn);
  const mocked = useObservable(positionStore, ({ fix }) => fix?.mocked);
  const connected = useObservable(network.link, link => link.connected);
  const hasShifts = useObservable(dutyStore, duty => duty.shifts.length > 0);
  return (
    <>
      {biometricFault && (
        <Notice tone="bad" message={t(`check.failure.${biometricFault}`)} />
      )}
      {mocked && !onDuty && (
        <Notice
          tone="bad"
          title={t('notice.mocked.title')}
          message={t('notice.mocked.message')}
        />
      )}
      {gap && (
        <Notice
          tone={gap === 'camera' ? 'bad' : 'warn'}
          title={t(`notice.${gap}.title`)}
          message={t(`notice.${gap}.message`)}
          action={{
            label: t('notice.fix'),
            onPress: () => navigation.navigate('Permissions'),
          }}
        />
      )}
      {!connected && hasShifts && (
        <Notice icon={WifiOff} message={t('notice.offline')} />
      )}
    </>
  );
}
