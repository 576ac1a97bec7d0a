import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useObservable } from '../../hooks/useObservable';
import { dutyStore } from '../../services/duty/dutyStore';
import { dismissNews } from '../../services/duty/roster';
import { changeWords } from '../../services/duty/rosterChanges';
import { dismissRejected, outboxStore } from '../../services/outbox/outbox';
import { rejectionWords } from '../../services/outbox/rejections';
import { Notice } from '../feedback/Notice';

/** What has undone the guard's plans, until they dismiss it. */
export function DutyNews() {
  const { t } = useTranslation(['outbox', 'tracking']);
  const { zone } = useFormat();
  const rejected = useObservable(outboxStore, outbox => outbox.rejected);
  const { news, shifts } = useObservable(dutyStore);
  const clockedAt = shifts.flatMap(
    ({ clockInAt, closedAt, closedBy }) =>
      (closedBy === 'clock_out' ? closedAt : clockInAt) ?? [],
  );
  // A refusal is old news once the guard has clocked again.
  const refusals = rejected.filter(({ at }) =>
    clockedAt.every(each => each <= at),
  );
  // The head of Home already tells of a duty that was ended, relieved or moved.
  const untold = news.filter(
    ({ kind }) => kind === 'cancelled' || kind === 'retimed' || kind === 'end',
  );
  return (
    <>
      {refusals.map(
        rejection =>
          rejection.kind !== 'ping' && (
            <Notice
              key={rejection.id}
              tone={rejection.claimedShiftId ? 'warn' : 'bad'}
              title={t(`tracking:refused.${rejection.kind}`)}
              message={rejectionWords(rejection)}
              action={{
                label: t('dismiss'),
                onPress: () => dismissRejected(rejection.id),
              }}
            />
          ),
      )}
      {untold.map(change => {
        const { title, body } = changeWords(change, zone);
        return (
          <Notice
            key={change.shiftId}
            tone="warn"
            icon={CalendarClock}
            title={title}
            message={body}
            action={{ label: t('dismiss'), onPress: () => dismissNews(change) }}
          />
        );
      })}
    </>
  );
}
