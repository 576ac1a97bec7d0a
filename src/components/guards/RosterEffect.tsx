import type { CallReply } from '@guard/core/api/call';
import type { memberCalls } from '@guard/core/api/members';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../feedback/Notice';
import { Txt } from '../text/Txt';

/** What becomes of a guard's shifts when they are deactivated or given another role. */
export function RosterEffect({
  futureShifts,
  onDuty,
  startedShift,
}: CallReply<typeof memberCalls.deactivationEffect>) {
  const { t } = useTranslation('guards');
  const format = useFormat();
  return (
    <>
      <Txt variant="label">
        {futureShifts
          ? t('deactivate.shifts', { count: futureShifts })
          : t('deactivate.noShifts')}
      </Txt>
      {startedShift && (
        <Notice
          tone="warn"
          message={t('deactivate.started', {
            post: startedShift.postName,
            when: format.dateTime(startedShift.startAt),
          })}
        />
      )}
      {onDuty && <Notice tone="warn" message={t('deactivate.onDuty')} />}
    </>
  );
}
