import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useObservable } from '../../../hooks/useObservable';
import { isOpen } from '../../../services/duty/dutyShift';
import { dutyStore } from '../../../services/duty/dutyStore';
import { DayCard } from '../../cards/DayCard';
import { Txt } from '../../text/Txt';
import { UnsentEvidenceNotice } from '../UnsentEvidenceNotice';

/** What is not in the totals yet: an open shift, and evidence still on the phone. */
export function ShiftsUnderWay() {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const { shifts } = useObservable(dutyStore);
  return (
    <>
      <UnsentEvidenceNotice />
      {shifts
        .filter(shift => isOpen(shift, now))
        .map(({ id, startAt, post }) => (
          <DayCard
            key={id}
            day={format.dayOfMonth(startAt)}
            weekday={format.weekday(startAt)}
            bar="neutral"
            onPress={() =>
              navigation.navigate('ShiftStatement', { shiftId: id })
            }
          >
            <Txt variant="heading">{t('status.active')}</Txt>
            <Txt variant="caption" tone="muted">
              {post.name}
            </Txt>
            <Txt tone="good">{t('seeRunningFigures')}</Txt>
          </DayCard>
        ))}
    </>
  );
}
