import Hash from 'lucide-react-native/icons/hash';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../inputs/FormField';
import { FormTextField } from '../inputs/FormTextField';
import { WallClockField } from '../inputs/WallClockField';
import { RateField } from './RateField';
import { RestDayChips } from './RestDayChips';
import type { MemberForm } from './useMemberForm';

interface Props {
  form: MemberForm;
  /** A first rate covers all earlier dates; only a change needs one. */
  isChange: boolean;
}

export function GuardTermsFields({ form, isChange }: Props) {
  const { t } = useTranslation('guards');
  const { dirtyFields } = useFormState({ control: form.control });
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
      <RateField control={form.control} name="hourlyRate" />
      <FormField
        control={form.control}
        name="restDay"
        render={field => <RestDayChips {...field} />}
      />
      {isChange && (dirtyFields.hourlyRate || dirtyFields.restDay) && (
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
