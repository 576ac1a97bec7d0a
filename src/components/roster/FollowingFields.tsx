import type { Shift } from '@guard/core/schemas/shift';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormClockField } from '../inputs/FormClockField';
import { FormField } from '../inputs/FormField';
import { SwitchRow } from '../inputs/ToggleRows';
import type { PlannedShift, ShiftValues } from './shiftForm';

interface Props {
  control: Control<ShiftValues, unknown, PlannedShift>;
  shift: Shift;
}

export function FollowingFields({ control, shift }: Props) {
  const { t } = useTranslation('roster');
  const following = useWatch({ control, name: 'following' });
  const names = { name: shift.memberName, post: shift.postName };
  return (
    <>
      <FormField
        control={control}
        name="following"
        render={field => (
          <SwitchRow
            {...field}
            label={t('following.label')}
            detail={t('following.means', names)}
          />
        )}
      />
      {following && (
        <FormClockField
          control={control}
          name="followingUntil"
          mode="date"
          label={t('until')}
          hint={t('following.noEnd')}
        />
      )}
    </>
  );
}
