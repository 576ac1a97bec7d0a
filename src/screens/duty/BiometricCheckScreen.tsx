import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { useNavigation } from '@react-navigation/native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelfieCamera } from '../../components/camera/SelfieCamera';
import { announceResult } from '../../components/duty/announceResult';
import { CheckProgress } from '../../components/duty/CheckProgress';
import { PositionStep } from '../../components/duty/PositionStep';
import { useBiometricCheck } from '../../components/duty/useBiometricCheck';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import type { ScreenProps } from '../../constants/routes';
import { useObservable } from '../../hooks/useObservable';
import { trustedNow } from '../../services/clock/trustedTime';
import { handset } from '../../services/device/handset';
import { dutyStore, type DutyShift } from '../../services/duty/dutyStore';
import { eventDue } from '../../services/duty/nextStep';
import { privacyStore } from '../../services/permissions/privacy';
import { space } from '../../themes/metrics';

/** A link or a reloaded page can name any shift, so the request is checked first. */
function dueShift(shiftId: string, kind: ClockKind) {
  const shift = dutyStore.get().shifts.find(({ id }) => id === shiftId);
  const allowed = handset.canClockIn() && privacyStore.get().acknowledged;
  return allowed && shift && eventDue(shift, trustedNow()) === kind
    ? shift
    : null;
}

export function BiometricCheckScreen({
  route: { params },
  navigation,
}: ScreenProps<'BiometricCheck'>) {
  const [opened] = useState(() => dueShift(params.shiftId, params.kind));
  const latest = useObservable(dutyStore, ({ shifts }) =>
    shifts.find(({ id }) => id === opened?.id),
  );
  useEffect(() => {
    if (!opened) {
      navigation.popTo('Tabs');
    }
  }, [opened, navigation]);
  return opened && <Check shift={latest ?? opened} kind={params.kind} />;
}

function Check({ shift, kind }: { shift: DutyShift; kind: ClockKind }) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const check = useBiometricCheck({
    shiftId: shift.id,
    kind,
    onResult(result) {
      announceResult(result, kind);
      if (result.outcome !== 'no_fix' && navigation.isFocused()) {
        navigation.navigate('Tabs', { screen: 'GuardHome' }, { pop: true });
      }
    },
  });

  function body() {
    if (check.expired) {
      return (
        <View style={styles.middle}>
          <EmptyState
            icon={TimerOff}
            title={t('check.expired.title')}
            message={t('check.expired.message')}
            action={{ label: t('check.startAgain'), onPress: check.startAgain }}
          />
        </View>
      );
    }
    switch (check.step) {
      case 'biometric':
        return <EmptyState icon={Fingerprint} title={t('check.touch')} />;
      case 'selfie':
        return (
          <View style={styles.camera}>
            <SelfieCamera
              onCaptured={check.takeSelfie}
              onError={fault => check.giveUp({ outcome: `camera_${fault}` })}
            />
          </View>
        );
      case 'position':
        return (
          <PositionStep
            shift={shift}
            kind={kind}
            msLeft={check.msLeft}
            saving={check.saving}
            onConfirm={check.confirm}
          />
        );
    }
  }

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          back
          title={t('check.title')}
          subtitle={`${t(`event.${kind}`)} · ${shift.post.name}`}
        />
      }
    >
      <CheckProgress step={check.step} />
      {body()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
  camera: { flex: 1, padding: space.lg, paddingTop: 0 },
});
