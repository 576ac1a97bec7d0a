import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { systemPermissions } from '../../services/device/systemPermissions';
import { permissionsStore } from '../../services/permissions/permissions';
import { alarm } from '../../services/watch/alarm';
import { testAlarm } from '../../services/watch/ringer';
import { onWatch } from '../../services/watch/watch';
import { PillButton } from '../buttons/PillButton';
import { Notice } from '../feedback/Notice';
import { SwitchRow } from '../inputs/ToggleRows';
import { Section } from '../layout/Section';
import { Txt } from '../text/Txt';

export function AlarmSettings() {
  const { t } = useTranslation('watch');
  const obstacle = useObservable(alarm.obstacle);
  const isOn = useObservable(onWatch);
  const batteryLimited = useObservable(permissionsStore)?.batteryLimited;
  const offScreen = alarm.offScreen();

  function switchTo(on: boolean) {
    onWatch.set(on);
    if (on && obstacle) {
      void alarm.allow();
    }
  }

  return (
    <Section title={t('thisDevice')}>
      {offScreen === 'on_watch' ? (
        <SwitchRow
          label={t('onWatch')}
          detail={t('offScreen.on_watch')}
          value={isOn}
          onChange={switchTo}
        />
      ) : offScreen === 'never' ? (
        <Notice tone="warn" message={t('offScreen.never')} />
      ) : (
        <Txt tone="muted">{t('offScreen.always')}</Txt>
      )}
      {obstacle && (
        <Notice
          tone="warn"
          message={t(`obstacleMeans.${obstacle}`)}
          action={
            obstacle === 'notifications_blocked'
              ? undefined
              : { label: t('allow'), onPress: alarm.allow }
          }
        />
      )}
      {isOn && batteryLimited && (
        <Notice
          tone="warn"
          message={t('battery')}
          action={{
            label: t('batterySettings'),
            onPress: systemPermissions.openBatterySettings,
          }}
        />
      )}
      <PillButton
        variant="secondary"
        icon={BellRing}
        label={t('test.action')}
        onPress={testAlarm}
      />
    </Section>
  );
}
