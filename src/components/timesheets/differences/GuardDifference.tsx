import type { Difference } from '@guard/core/schemas/difference';
import type { PayPeriod } from '@guard/core/schemas/period';
import { useState } from 'react';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { FailureNotice } from '../../feedback/FailureNotice';
import { DifferenceCard } from './DifferenceCard';
import { SettleDialog } from './SettleDialog';

interface Props {
  period: PayPeriod;
  memberId: string;
}

/** What a locked period still has to settle with one guard, if anything. */
export function GuardDifference({ period, memberId }: Props) {
  const { currentData, error, refetch } = timesheetsApi.useDifferencesQuery({
    params: { id: period.id },
    query: { memberId },
  });
  const [settling, setSettling] = useState<Difference>();
  const difference = currentData?.[0];
  return (
    <>
      <FailureNotice error={error} onRetry={refetch} />
      {difference && (
        <DifferenceCard
          difference={difference}
          onSettle={() => setSettling(difference)}
        />
      )}
      {settling && (
        <SettleDialog
          period={period}
          guard={settling}
          differences={[settling]}
          onClose={() => setSettling(undefined)}
        />
      )}
    </>
  );
}
