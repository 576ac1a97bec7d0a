import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@guard/core/time/units';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useObservable } from '../../../hooks/useObservable';
import { isOpen } from '../../../services/duty/dutyShift';
import { dutyStore } from '../../../services/duty/dutyStore';
import { outboxStore } from '../../../services/outbox/outbox';
import { DayCard } from '../../cards/DayCard';
import { Notice } from '../../feedback/Notice';
import { Txt } from '../../text/Txt';

/** What is not in the totals yet: an open shift, and evidence still on the phone. */
export function ShiftsUnderWay() {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const { shifts } = useObservable(dutyStore);
  const hasUnsent = useObservable(outboxStore, outbox => outbox.stalled);
  return (
    <>
      {hasUnsent && <Notice icon={CloudUpload} message={t('unsentEvidence')} />}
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
