import type { PayPeriod } from '@guard/core/schemas/period';
import type { ReactNode } from 'react';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { Pending } from '../../feedback/Pending';
import type { Choice } from '../../inputs/Chips';
import { Dialog } from '../../sheets/Dialog';
import { useWording } from '../useWording';

interface Props {
  /** The period that the money is about. */
  about: PayPeriod;
  title: string;
  onClose: () => void;
  children: (periods: Choice<string>[]) => ReactNode;
}

const RECENT_PERIODS = { query: { limit: 4 } };

/** Holds a dialog back until the open periods that could pay are known, earliest first. */
export function PayingPeriods({ about, children, ...dialog }: Props) {
  const { periodName } = useWording();
  const { data, error, refetch } =
    timesheetsApi.useRecentPeriodsQuery(RECENT_PERIODS);
  const later = data?.items
    .filter(each => each.state === 'open' && each.startDate > about.startDate)
    .reverse();
  const periods = about.state === 'open' ? [about] : later;

  return periods ? (
    children(periods.map(each => ({ value: each.id, label: periodName(each) })))
  ) : (
    <Dialog {...dialog}>
      <Pending error={error} onRetry={refetch} />
    </Dialog>
  );
}
