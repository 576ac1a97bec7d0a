import type { EventKind } from '@guard/core/schemas/attendanceEvent';
import { useNavigation } from '@react-navigation/native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { FaceLight } from '../../components/camera/FaceLight';
import { SelfieCamera } from '../../components/camera/SelfieCamera';
import { SelfieReview } from '../../components/camera/SelfieReview';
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
import { presenceStore } from '../../services/presence/presenceChecks';
import { space } from '../../themes/metrics';

/** A link or a reloaded page can name any shift, so the request is checked first. */
function dueShift(shiftId: string, kind: EventKind) {
  const shift = dutyStore.get().shifts.find(({ id }) => id === shiftId);
  const allowed = handset.canClockIn() && privacyStore.get().acknowledged;
  const isDue =
    kind === 'presence'
      ? presenceStore.get().unanswered?.shiftId === shiftId
      : shift && eventDue(shift, trustedNow()) === kind;
  return allowed && isDue ? shift : null;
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

function Check({ shift, kind }: { shift: DutyShift; kind: EventKind }) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const check = useBiometricCheck({
    shiftId: shift.id,
    kind,
    onResult(result) {
      announceResult(result, kind);
      if (result.outcome === 'no_fix' || !navigation.isFocused()) {
        return;
      }
      // A presence check may have interrupted something.
      if (kind === 'presence' && navigation.canGoBack()) {
        navigation.goBack();
      } else {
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
      case 'confirm':
        return lastStep(check.selfieBase64);
    }
  }

  function lastStep(selfieBase64: string) {
    const selfie = { selfieBase64, onRetake: check.retake };
    return kind === 'presence' ? (
      <View style={styles.camera}>
        <SelfieReview large {...selfie} />
        <PillButton
          label={t('check.confirm.presence')}
          onPress={check.confirm}
          style={styles.confirm}
        />
      </View>
    ) : (
      <PositionStep
        shift={shift}
        kind={kind}
        msLeft={check.msLeft}
        saving={check.saving}
        onConfirm={check.confirm}
        selfie={<SelfieReview {...selfie} />}
      />
    );
  }

  return (
    <FaceLight on={check.step === 'selfie' && !check.expired}>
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
    </FaceLight>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
  camera: { flex: 1, gap: space.lg, padding: space.lg, paddingTop: 0 },
  confirm: { minHeight: 56 },
});
