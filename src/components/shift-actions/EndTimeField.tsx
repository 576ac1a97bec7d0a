import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { WallClockField } from '../inputs/WallClockField';

interface Props {
  label: string;
  value: string;
  onChange: (time: string) => void;
  startAt: number;
  /** What the time typed so far comes to. */
  endAt: number | undefined;
}

/** A time of day that spells out the date and length it leads to. */
export function EndTimeField({ startAt, endAt, ...field }: Props) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const hint = endAt
    ? t('endsOn', {
        day: format.day(endAt),
        length: format.duration(endAt - startAt),
      })
    : undefined;
  return <WallClockField {...field} mode="time" hint={hint} />;
}
