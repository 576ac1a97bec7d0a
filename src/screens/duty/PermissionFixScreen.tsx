import Check from 'lucide-react-native/icons/check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { BatterySteps } from '../../components/duty/BatterySteps';
import { PermissionRow } from '../../components/duty/PermissionRow';
import {
  BatterySaverNotice,
  LocationOffNotice,
} from '../../components/duty/SwitchNotices';
import { UnsentPill } from '../../components/duty/UnsentPill';
import { useBiometricFault } from '../../components/duty/useBiometricFault';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Divider } from '../../components/layout/Divider';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Badge } from '../../components/text/Badge';
import { Txt } from '../../components/text/Txt';
import { useObservable } from '../../hooks/useObservable';
import {
  systemPermissions,
  type Grant,
  type PermissionName,
} from '../../services/device/systemPermissions';
import {
  PERMISSION_ORDER,
  permissionsStore,
  requestPermission,
} from '../../services/permissions/permissions';
import { trackingStore } from '../../services/tracking/tracker';
import { troubleWords } from '../../services/tracking/troubleWords';
import { space } from '../../themes/metrics';

export const PermissionFixScreen = () => <PermissionFix back />;

/** Also stands in for Home while location is refused, when it has no way back. */
export function PermissionFix({ back }: { back?: boolean }) {
  const { t } = useTranslation(['permissions', 'duty', 'tracking']);
  const permissions = useObservable(permissionsStore);
  const tracking = useObservable(trackingStore);
  const biometricFault = useBiometricFault();
  const firstMissing = PERMISSION_ORDER.find(
    name => permissions && permissions[name] !== 'granted',
  );
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('title')}
          back={back}
          actions={!back && <UnsentPill />}
        />
      }
    >
      <LocationOffNotice />
      {firstMissing === 'location' && (
        <Notice
          tone="bad"
          title={t(
            tracking ? 'tracking:trouble.title' : 'locationNeeded.title',
          )}
          message={
            permissions?.approximateOnly
              ? t('approximate')
              : tracking
                ? troubleWords('denied', tracking.shiftId)
                : t('locationNeeded.message')
          }
        />
      )}
      <BatterySaverNotice />
      {tracking?.trouble === 'silent' && (
        <Notice tone="warn" message={t('noFix')} />
      )}
      {permissions &&
        PERMISSION_ORDER.map(name => (
          <GrantRow
            key={name}
            name={name}
            grant={permissions[name]}
            isNext={name === firstMissing}
          />
        ))}
      <PermissionRow
        name="biometric"
        badge={
          !biometricFault && (
            <Badge tone="good" icon={Check} label={t('ready')} />
          )
        }
      >
        {biometricFault && (
          <Txt tone="bad">{t(`duty:check.failure.${biometricFault}`)}</Txt>
        )}
      </PermissionRow>
      <PillButton
        variant="secondary"
        icon={Settings}
        label={t('openSettings')}
        onPress={systemPermissions.openSettings}
      />
      {Platform.OS !== 'ios' && (
        <>
          <Divider />
          <BatterySteps />
        </>
      )}
    </ScreenFrame>
  );
}

interface GrantRowProps {
  name: PermissionName;
  grant: Grant;
  /** Only the first thing to fix gets a green button. */
  isNext: boolean;
}

function GrantRow({ name, grant, isNext }: GrantRowProps) {
  const { t } = useTranslation('permissions');
  if (grant === 'granted') {
    return (
      <PermissionRow
        name={name}
        badge={<Badge tone="good" icon={Check} label={t('allowed')} />}
      />
    );
  }
  const verb = grant === 'blocked' ? 'inSettings' : 'allow';
  return (
    <PermissionRow name={name}>
      <PillButton
        variant={isNext ? 'primary' : 'secondary'}
        label={t(verb)}
        spokenLabel={t(`${verb}Named`, { name: t(`rows.${name}.title`) })}
        onPress={() => requestPermission(name)}
        style={styles.allow}
      />
    </PermissionRow>
  );
}

const styles = StyleSheet.create({ allow: { marginTop: space.xs } });
