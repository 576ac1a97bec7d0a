import { settlementSchema } from '@guard/core/schemas/difference';
import type { PayPeriod } from '@guard/core/schemas/period';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { hasCode } from '../../../services/api/ApiError';
import { toast } from '../../feedback/toast';
import { ChoiceChips, type Choice } from '../../inputs/Chips';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { FormDialog } from '../../sheets/FormDialog';
import { Txt } from '../../text/Txt';
import { PayingPeriods } from '../decisions/PayingPeriods';
import { signedPesos, useWording } from '../useWording';
import { unsettledOf, UnsettledSums, type Unsettled } from './UnsettledSums';

export interface Settling {
  /** As they were on screen when the dialog opened. */
  differences: Unsettled[];
  /** Everyone's, unless given. */
  guard?: { memberId: string; fullName: string };
}

interface Props extends Settling {
  period: PayPeriod;
  onClose: () => void;
}

const formSchema = settlementSchema.pick({ periodId: true, reason: true });

export function SettleDialog(props: Props) {
  const { t } = useTranslation('timesheets');
  const { period, onClose } = props;
  const title = t('settle.title', { period: useWording().periodName(period) });
  return (
    <PayingPeriods about={period} title={title} onClose={onClose}>
      {periods => <SettleForm {...props} title={title} periods={periods} />}
    </PayingPeriods>
  );
}

function SettleForm({
  period,
  guard,
  differences,
  periods,
  ...dialog
}: Props & { title: string; periods: Choice<string>[] }) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const [settle] = timesheetsApi.useSettleMutation();
  const [fetchDifferences] = timesheetsApi.useLazyDifferencesQuery();
  const [seen, setSeen] = useState(differences);
  const params = { id: period.id };

  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      periodId: periods[0]?.value ?? '',
      reason: t('settle.reason', { period: periodName(period) }),
    },
    async save(values) {
      const memberIds = guard && [guard.memberId];
      const body = { ...values, memberIds, unsettledPay: unsettledOf(seen) };
      try {
        return await settle({ params, body }).unwrap();
      } catch (error) {
        if (hasCode(error, 'changed')) {
          const query = { memberId: guard?.memberId };
          setSeen(await fetchDifferences({ params, query }).unwrap());
        }
        throw error;
      }
    },
    onSaved({ guards: count, settledPay }) {
      if (count === 0) {
        toast.info(t('settle.nothingLeft'));
      } else {
        toast.success(
          t('settle.done', { count, amount: signedPesos(settledPay) }),
        );
      }
      dialog.onClose();
    },
  });

  return (
    <FormDialog {...dialog} saveLabel={t('settle.action')} form={form}>
      {guard && <Txt variant="heading">{guard.fullName}</Txt>}
      <UnsettledSums differences={seen} />
      <Txt tone="muted">{t('settle.effect')}</Txt>
      <FormField
        control={form.control}
        name="periodId"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('adjustment.period')}
            choices={periods}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reasonLabel')}
        hint={t('guardSeesReason')}
        multiline
      />
    </FormDialog>
  );
}
