import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ClockAction } from '../../services/duty/nextStep';
import { PillButton } from '../buttons/PillButton';
import { distanceWords } from './positionWords';

/** Just before a handover two shifts can be clocked, and the raised button holds only one. */
export function OtherShiftButton({ shift, event, readiness }: ClockAction) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const format = useFormat();
  const action = t(`event.${event}`);
  const label =
    readiness.kind === 'outside'
      ? t('button.away', {
          action,
          distance: distanceWords(readiness.distanceM),
        })
      : action;
  return (
    <PillButton
      variant="secondary"
      label={label}
      spokenLabel={t('button.atPost', {
        action: label,
        post: shift.post.name,
        times: format.timeRange(shift.startAt, shift.endAt),
      })}
      disabled={readiness.kind !== 'ready'}
      onPress={() =>
        navigation.navigate('BiometricCheck', {
          shiftId: shift.id,
          kind: event,
        })
      }
    />
  );
}
