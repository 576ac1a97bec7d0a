import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { MINUTE, SECOND } from '@guard/core/time/units';
import Clock from 'lucide-react-native/icons/clock';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useSession';
import type { DutyShift } from '../../services/duty/dutyStore';
import { readinessAt } from '../../services/duty/readiness';
import { positionStore } from '../../services/position/position';
import { space } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Txt } from '../text/Txt';
import { DutyMap } from './DutyMap';
import { Guidance, type GuidanceProps } from './Guidance';
import { positionGuidance } from './positionWords';

interface Props {
  shift: DutyShift;
  kind: ClockKind;
  /** Until the selfie must be taken again. */
  msLeft: number;
  saving: boolean;
  onConfirm: () => void;
  selfie: ReactNode;
}

/** The last step: the map, the fix as it improves, the selfie and one wide button. */
export function PositionStep({
  shift,
  kind,
  msLeft,
  saving,
  onConfirm,
  selfie,
}: Props) {
  const { t } = useTranslation('duty', { keyPrefix: 'check' });
  const format = useFormat();
  const now = useNow();
  const { accuracyLimitM } = useSession().agency;
  const position = useObservable(positionStore);
  const readiness = readinessAt(shift.post.aor, accuracyLimitM, position, now);
  const ready = readiness.kind === 'ready';

  function guidance(): GuidanceProps {
    if (!ready) {
      return positionGuidance(readiness);
    }
    if (position.fix?.mocked) {
      return {
        tone: 'bad',
        icon: LocateOff,
        title: t('mocked.title'),
        message: t('mocked.message'),
      };
    }
    const unpaidMs = shift.endAt - Math.max(now, shift.startAt);
    if (kind === 'clock_out' && unpaidMs >= MINUTE) {
      return {
        tone: 'warn',
        icon: Clock,
        title: t('early.title', { time: format.time(shift.endAt) }),
        message: t('early.message', { left: format.duration(unpaidMs) }),
      };
    }
    return {
      tone: 'good',
      icon: MapPinCheck,
      title: t('ready.title'),
      message: t('ready.message'),
    };
  }

  return (
    <>
      <DutyMap post={shift.post} style={styles.map} />
      <ScrollView style={styles.words} contentContainerStyle={styles.padded}>
        <Guidance {...guidance()} />
        {!ready && (
          <Txt tone="muted">
            {t('timeLeft', { seconds: Math.floor(msLeft / SECOND) })}
          </Txt>
        )}
        {selfie}
      </ScrollView>
      <PillButton
        label={t(`confirm.${kind}`)}
        disabled={!ready}
        busy={saving}
        onPress={onConfirm}
        style={styles.confirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 120 },
  words: { flexGrow: 0 },
  padded: { gap: space.md, padding: space.lg },
  confirm: {
    minHeight: 56,
    marginHorizontal: space.lg,
    marginBottom: space.lg,
  },
});
