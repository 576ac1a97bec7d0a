import Hash from 'lucide-react-native/icons/hash';
import PhilippinePeso from 'lucide-react-native/icons/philippine-peso';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ChoiceChips } from '../inputs/Chips';
import { FormField } from '../inputs/FormField';
import { FormTextField } from '../inputs/FormTextField';
import { WallClockField } from '../inputs/WallClockField';
import type { MemberForm } from './useMemberForm';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  form: MemberForm;
  /** A first rate covers all earlier dates; only a change needs one. */
  isChange: boolean;
}

export function GuardTermsFields({ form, isChange }: Props) {
  const { t } = useTranslation('guards');
  const format = useFormat();
  const restDays = [
    { value: null, label: t('field.noRestDay') },
    ...WEEKDAYS.map(value => ({ value, label: format.weekdayName(value) })),
  ];
  return (
    <>
      <FormTextField
        control={form.control}
        name="employeeNo"
        label={t('field.employeeNo')}
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('hourlyRate')}
      />
      <FormTextField
        control={form.control}
        name="hourlyRate"
        label={t('field.hourlyRate')}
        hint={t('field.rateHint')}
        icon={PhilippinePeso}
        inputMode="decimal"
      />
      <FormField
        control={form.control}
        name="restDay"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('field.restDay')}
            hint={t('field.restDayHint')}
            choices={restDays}
          />
        )}
      />
      {isChange && (
        <FormField
          control={form.control}
          name="effectiveFrom"
          render={field => (
            <WallClockField
              {...field}
              value={field.value ?? ''}
              mode="date"
              label={t('field.effectiveFrom')}
              hint={t('field.effectiveFromHint')}
            />
          )}
        />
      )}
    </>
  );
}
