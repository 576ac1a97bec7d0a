import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { network } from '../../services/device/network';
import { dutyStore } from '../../services/duty/dutyStore';
import { Notice } from '../feedback/Notice';
import { BatterySaverNotice } from './SwitchNotices';
import type { PhoneFaults } from './usePhoneFaults';

interface Props {
  faults: PhoneFaults;
  onDuty: boolean;
}

export function PhoneWarnings({ faults, onDuty }: Props) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const { biometric, permission, mocked, blocksClocking } = faults;
  const connected = useObservable(network.link, link => link.connected);
  const hasShifts = useObservable(dutyStore, duty => duty.shifts.length > 0);
  return (
    <>
      {biometric && (
        <Notice tone="bad" message={t(`check.failure.${biometric}`)} />
      )}
      {mocked && !onDuty && (
        <Notice
          tone="bad"
          title={t('notice.mocked.title')}
          message={t('notice.mocked.message')}
        />
      )}
      {permission && (
        <Notice
          tone={permission === 'camera' ? 'bad' : 'warn'}
          title={t(`notice.${permission}.title`)}
          message={t(`notice.${permission}.message`)}
          action={{
            label: t('notice.fix'),
            onPress: () => navigation.navigate('Permissions'),
          }}
        />
      )}
      {hasShifts && <BatterySaverNotice />}
      {!connected && hasShifts && !blocksClocking && (
        <Notice icon={WifiOff} message={t('notice.offline')} />
      )}
    </>
  );
}
