import { displayPesos } from '@guard/core/money/pesos';
import type { Member } from '@guard/core/schemas/member';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { membersApi } from '../../redux/endpoints/members';
import { Card } from '../cards/Card';
import { FailureNotice } from '../feedback/FailureNotice';
import { Divider } from '../layout/Divider';
import { ValueRow } from '../text/ValueRow';

/** Today's rate and rest day, and every dated change once there has been one. */
export function PayTermsCard({ member }: { member: Member }) {
  const { t } = useTranslation('guards');
  const format = useFormat();
  const { data, error, refetch } = membersApi.usePayTermsQuery({
    params: { id: member.id },
  });
  const history = data && data.items.length > 1 ? data.items : [];
  const restDayName = (weekday: number | null | undefined) =>
    weekday ? format.weekdayName(weekday) : t('field.noRestDay');

  return (
    <Card>
      <ValueRow
        label={t('field.hourlyRate')}
        value={displayPesos(member.hourlyRate ?? '')}
      />
      <ValueRow
        label={t('field.restDay')}
        value={restDayName(member.restDay)}
      />
      {history.length > 0 && <Divider />}
      {history.map(({ effectiveFrom, hourlyRate, restDay }) => (
        <ValueRow
          key={effectiveFrom}
          tone="muted"
          label={
            effectiveFrom === null
              ? t('detail.firstTerms')
              : t('detail.termsFrom', { date: format.date(effectiveFrom) })
          }
          value={[displayPesos(hourlyRate), restDay && restDayName(restDay)]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      <FailureNotice error={error} onRetry={refetch} />
    </Card>
  );
}
