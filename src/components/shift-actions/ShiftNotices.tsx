import type { Shift } from '@guard/core/schemas/shift';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../feedback/Notice';
import type { ActedShift } from './actedShift';

/** What commanders and HR have done to a shift, and why. */
export function ShiftNotices({ shift }: { shift: Shift }) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const { endedAt, endedHow, relieverName } = shift;
  const explained = (reason: string | null) =>
    [
      relieverName && t('takenOverBy', { name: relieverName }),
      reason ? t('because', { reason }) : t('noReason'),
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <>
      {shift.status === 'cancelled' ? (
        <Notice
          title={t('wasCancelled')}
          message={explained(shift.cancelReason)}
        />
      ) : (
        !!endedAt &&
        !!endedHow && (
          <Notice
            title={`${t(`ending.${endedHow}`)}, ${format.time(endedAt)}`}
            message={explained(shift.endNote)}
          />
        )
      )}
      {shift.overridden && (
        <Notice tone="good" title={t('paid')} message={t('paidMeans')} />
      )}
    </>
  );
}

/** Shown while `endAt` would add time in which the phone was no longer tracking. */
export function UntrackedNotice(props: { shift: ActedShift; endAt?: number }) {
  const { shift, endAt = 0 } = props;
  const { t } = useTranslation('live');
  const format = useFormat();
  return (
    !!shift.closedAt &&
    endAt > Math.max(Date.parse(shift.closedAt), Date.parse(shift.endAt)) && (
      <Notice
        tone="warn"
        message={t('extend.untracked', { time: format.time(shift.closedAt) })}
      />
    )
  );
}
