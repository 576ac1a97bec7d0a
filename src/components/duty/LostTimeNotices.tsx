import { roundToMinutes } from '@guard/core/judge/minutes';
import type { Statement } from '@guard/core/schemas/statement';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useObservable } from '../../hooks/useObservable';
import { dutyStore } from '../../services/duty/dutyStore';
import { timeLostTo, type LostTime } from '../../services/notes/lostTime';
import { dismissGap, silenceLog } from '../../services/notes/phoneNotes';
import { Notice } from '../feedback/Notice';
import { causeWords } from '../flags/SilenceCause';
import { useShiftRecord } from '../timesheets/useRecords';

/** Tells what each gap in tracking cost, until the guard claims or dismisses it. */
export function LostTimeNotices() {
  const gaps = useObservable(silenceLog, log => log.gaps);
  const shifts = useObservable(dutyStore, duty => duty.shifts);
  return gaps
    .flatMap(gap => timeLostTo(gap, shifts))
    .reverse()
    .map(lost => (
      <LostTimeNotice key={`${lost.shift.id} ${lost.from}`} {...lost} />
    ));
}

/** Another phone may have covered the gap, or HR given it back. */
const isPaid = ({ from, to }: LostTime, { paid }: Statement) =>
  paid.some(span => Date.parse(span.from) <= from && Date.parse(span.to) >= to);

function LostTimeNotice(lost: LostTime) {
  const { t } = useTranslation(['duty', 'outbox']);
  const navigation = useNavigation();
  const format = useFormat();
  const { gap, shift, from, to } = lost;
  const statement = useShiftRecord(shift.id).data?.statement;
  if (statement && isPaid(lost, statement)) {
    return null;
  }
  const sentences = [
    t('lost.when', { from: format.time(from), to: format.time(to) }),
    gap.cause && `${causeWords(gap)}.`,
    t('lost.remedy'),
  ];
  return (
    <Notice
      tone="warn"
      title={t('lost.title', {
        time: format.minutes(roundToMinutes(to - from)),
      })}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('lost.claim'),
        onPress: () =>
          navigation.navigate('ShiftStatement', { shiftId: shift.id }),
      }}
      otherAction={{
        label: t('outbox:dismiss'),
        onPress: () => dismissGap(gap),
      }}
    />
  );
}
