import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { MultiChoiceChips } from '../inputs/Chips';
import { FormField } from '../inputs/FormField';
import { SwitchRow } from '../inputs/ToggleRows';
import { WallClockField } from '../inputs/WallClockField';
import {
  untilOf,
  WEEKDAYS,
  type PlannedShift,
  type ShiftValues,
} from './shiftForm';

interface Props {
  control: Control<ShiftValues, unknown, PlannedShift>;
  /** How many shifts the repeat makes, once it is complete. */
  count?: number;
}

export function RepeatFields({ control, count }: Props) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const [repeats, date] = useWatch({ control, name: ['repeats', 'date'] });
  return (
    <>
      <FormField
        control={control}
        name="repeats"
        render={field => <SwitchRow {...field} label={t('repeat')} />}
      />
      {repeats && (
        <>
          <FormField
            control={control}
            name="weekdays"
            render={field => (
              <MultiChoiceChips
                {...field}
                label={t('weekdays')}
                choices={WEEKDAYS.map(value => ({
                  value,
                  label: format.weekdayName(value),
                }))}
              />
            )}
          />
          <FormField
            control={control}
            name="until"
            render={field => (
              <WallClockField
                {...field}
                value={untilOf({ date, until: field.value })}
                mode="date"
                label={t('until')}
                hint={count ? t('makesShifts', { count }) : undefined}
              />
            )}
          />
        </>
      )}
    </>
  );
}
