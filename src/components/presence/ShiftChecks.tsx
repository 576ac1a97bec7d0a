import { useTranslation } from 'react-i18next';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { presenceApi } from '../../redux/endpoints/presence';
import { Section } from '../layout/Section';
import { CheckRow } from './CheckRow';

/** A shift's presence checks, if it had any. */
export function ShiftChecks({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation('presence');
  const query = presenceApi.useChecksQuery({ params: { id: shiftId } });
  useRefetchOnFlagChange(query);
  const checks = query.currentData?.items ?? [];
  return (
    checks.length > 0 && (
      <Section title={t('title')}>
        {checks.map((check, index) => (
          <CheckRow key={index} check={check} />
        ))}
      </Section>
    )
  );
}
