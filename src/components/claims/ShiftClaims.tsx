import { MINUTE } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnChange } from '../../hooks/useRefetchOnChange';
import { claimsApi } from '../../redux/endpoints/claims';
import { FailureNotice } from '../feedback/FailureNotice';
import { Section } from '../layout/Section';
import { ClaimCard } from './ClaimCard';

/** A guard may claim while the commander has them on the phone. */
const REFRESH_EVERY = MINUTE / 4;

/** Draws nothing for a shift with no claims. */
export function ShiftClaims({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation('claims');
  const query = claimsApi.useShiftClaimsQuery({ params: { id: shiftId } });
  useRefetchOnChange(query, String(useNow(REFRESH_EVERY)));
  const claims = query.currentData?.items;
  if (!claims) {
    return <FailureNotice error={query.error} onRetry={query.refetch} />;
  }
  return (
    claims.length > 0 && (
      <Section title={t('title')}>
        {claims.map(claim => (
          <ClaimCard key={claim.id} claim={claim} />
        ))}
      </Section>
    )
  );
}
