import type { PayPeriod } from '@guard/core/schemas/period';
import { useTranslation } from 'react-i18next';
import type { PeriodView } from '../../services/timesheets/periodView';
import { RangeSwitcher } from '../buttons/RangeSwitcher';
import { useWording } from './useWording';

interface Props {
  view: PeriodView;
  onChange: (periodId: string) => void;
}

export function PeriodSwitcher({ view, onChange }: Props) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const { period, previous, next } = view;
  const stepTo = (neighbour: PayPeriod, spokenLabel: string) => ({
    label: periodName(neighbour),
    spokenLabel,
    onPress: () => onChange(neighbour.id),
  });
  return (
    <RangeSwitcher
      current={periodName(period)}
      caption={`${period.endDate.slice(0, 4)} · ${t(`period.${period.state}`)}`}
      previous={stepTo(previous, t('period.previous'))}
      next={next ? stepTo(next, t('period.next')) : undefined}
    />
  );
}
