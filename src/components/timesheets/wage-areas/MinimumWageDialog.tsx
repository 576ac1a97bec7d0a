import { displayPesos } from '@guard/core/money/pesos';
import { isLikelyRate, joinRate } from '@guard/core/money/rates';
import {
  typedMinimumWageSchema,
  type MinimumWage,
  type WageArea,
} from '@guard/core/schemas/wageArea';
import PhilippinePeso from 'lucide-react-native/icons/philippine-peso';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFormat } from '../../../hooks/useFormat';
import { wageAreasApi } from '../../../redux/endpoints/wageAreas';
import { Notice } from '../../feedback/Notice';
import { toast } from '../../feedback/toast';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { WallClockField } from '../../inputs/WallClockField';
import { FormDialog } from '../../sheets/FormDialog';
import { EffectOnGuards } from './EffectOnGuards';
import { RemovalButton } from './RemovalButton';

interface Props {
  /** As it now stands. */
  area: WageArea;
  /** The rate to correct; none for a new one. */
  wage: MinimumWage | undefined;
  onClose: () => void;
}

export function MinimumWageDialog({ area, wage, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [change] = wageAreasApi.useChangeWageAreaMutation();
  const [fetchEffect] = wageAreasApi.useLazyWageEffectQuery();
  const { id, name, revision } = area;
  const others = area.rates.filter(each => !shallowEqual(each, wage));
  // After a lost reply, the area may have it already.
  const withWage = (typed: MinimumWage) => [
    ...others.filter(each => !shallowEqual(each, typed)),
    typed,
  ];
  const saveRates = (rates: MinimumWage[]) =>
    change({ params: { id }, body: { rates, revision } }).unwrap();

  const form = useApiForm({
    schema: typedMinimumWageSchema,
    defaultValues: wage ?? { dailyRate: '', effectiveFrom: '' },
    async question(typed) {
      const body = { id, rates: withWage(typed) };
      const effect = await fetchEffect({ body }).unwrap();
      return {
        title: t('wageArea.rateQuestion', {
          rate: displayPesos(typed.dailyRate),
          date: format.date(typed.effectiveFrom),
        }),
        confirmLabel: t('wageArea.saveRate'),
        children: (
          <>
            <EffectOnGuards effect={effect} />
            {!isLikelyRate(joinRate(typed.dailyRate, 'day')) && (
              <Notice tone="bad" message={t('wageArea.unlikely')} />
            )}
          </>
        ),
      };
    },
    save: typed => saveRates(withWage(typed)),
    onSaved() {
      toast.success(t('wageArea.saved', { name }));
      onClose();
    },
  });

  return (
    <FormDialog
      title={t(wage ? 'wageArea.correctRateOf' : 'wageArea.newRateOf', {
        name,
      })}
      saveLabel={t('wageArea.seeEffect')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="dailyRate"
        label={t('wageArea.dailyRate')}
        hint={t('wageArea.dailyRateHint')}
        icon={PhilippinePeso}
        inputMode="decimal"
      />
      <FormField
        control={form.control}
        name="effectiveFrom"
        render={field => (
          <WallClockField
            {...field}
            mode="date"
            label={t('wageArea.effectiveFrom')}
            hint={t('wageArea.effectiveFromHint')}
          />
        )}
      />
      {wage && (
        <RemovalButton
          label={t('wageArea.removeRate')}
          question={t('wageArea.removeQuestion', {
            name: displayPesos(wage.dailyRate),
          })}
          leaves={{ id, rates: others }}
          onRemove={() => saveRates(others).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
