import {
  dailyRateOf,
  isLikelyRate,
  joinRate,
  RATE_BASES,
  splitRate,
  type RateBasis,
} from '@guard/core/money/rates';
import { typedRateSchema } from '@guard/core/schemas/payTerms';
import PhilippinePeso from 'lucide-react-native/icons/philippine-peso';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../inputs/Chips';
import { TextField } from '../inputs/TextField';
import { Stack } from '../layout/Stack';
import { rateBothWays } from './rateWords';

/** A rate typed by the hour or by the day, and shown both ways. */
export function RateField<Values extends FieldValues, Parsed>(props: {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}) {
  const { t } = useTranslation('guards');
  const { field, fieldState } = useController(props);
  const { amount, basis } = splitRate(String(field.value));
  const rate = typedRateSchema.safeParse(field.value).data;

  function switchTo(next: RateBasis) {
    // An unlikely amount was meant for the other basis, so it stays as typed.
    const converted =
      rate &&
      isLikelyRate(rate) &&
      { hour: rate, day: dailyRateOf(rate) }[next];
    field.onChange(joinRate(converted || amount, next));
  }

  return (
    <Stack gap="sm">
      <ChoiceChips
        label={t('terms.hourlyRate.title')}
        choices={RATE_BASES.map(value => ({
          value,
          label: t(`rate.by.${value}`),
        }))}
        value={basis}
        onChange={switchTo}
      />
      <TextField
        ref={field.ref}
        label={t(`rate.label.${basis}`)}
        hideLabel
        hint={
          rate
            ? t('rate.bothWays', rateBothWays(rate))
            : t(`rate.hint.${basis}`)
        }
        icon={PhilippinePeso}
        inputMode="decimal"
        value={amount}
        onChangeText={typed => field.onChange(joinRate(typed, basis))}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
      />
    </Stack>
  );
}
