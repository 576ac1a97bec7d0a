import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ChoiceChips } from '../inputs/Chips';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function RestDayChips(field: {
  value: number | null | undefined;
  onChange: (weekday: number | null) => void;
  error: string | undefined;
}) {
  const { t } = useTranslation('guards');
  const format = useFormat();
  return (
    <ChoiceChips<number | null>
      {...field}
      label={t('terms.restDay.title')}
      hint={t('field.restDayHint')}
      choices={[
        { value: null, label: t('field.noRestDay') },
        ...WEEKDAYS.map(value => ({ value, label: format.weekdayName(value) })),
      ]}
    />
  );
}
