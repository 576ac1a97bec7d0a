import { newAdjustmentSchema } from '@guard/core/schemas/adjustment';
import type { PayPeriod } from '@guard/core/schemas/period';
import PhilippinePeso from 'lucide-react-native/icons/philippine-peso';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiForm } from '../../../hooks/useApiForm';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { toast } from '../../feedback/toast';
import { ChoiceChips, type Choice } from '../../inputs/Chips';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { FormDialog } from '../../sheets/FormDialog';
import { Txt } from '../../text/Txt';
import { signedPesos, unsigned } from '../useWording';
import { PayingPeriods } from './PayingPeriods';

interface Props {
  guard: { memberId: string; fullName: string };
  /** The period in which the mistake was found. */
  about: PayPeriod;
  /** The locked line that it is made against. */
  lineId?: string;
  onClose: () => void;
}

// A phone's number pad has no minus, so the sign is a choice of its own.
const formSchema = newAdjustmentSchema
  .pick({ periodId: true, amount: true, reason: true })
  .extend({ direction: z.enum(['add', 'takeOff']) })
  .refine(form => form.direction === 'takeOff' || Number(form.amount) > 0, {
    path: ['amount'],
    error: 'Remove the minus, or choose to take the amount off.',
  });

export function AdjustmentDialog(props: Props) {
  const { t } = useTranslation('timesheets');
  const { about, onClose } = props;
  return (
    <PayingPeriods about={about} title={t('adjustment.add')} onClose={onClose}>
      {periods => <AdjustmentForm {...props} periods={periods} />}
    </PayingPeriods>
  );
}

function AdjustmentForm({
  guard,
  lineId,
  periods,
  onClose,
}: Props & { periods: Choice<string>[] }) {
  const { t } = useTranslation('timesheets');
  const [add] = timesheetsApi.useAddAdjustmentMutation();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      periodId: periods[0]?.value ?? '',
      direction: 'add',
      amount: '',
      reason: '',
    },
    save: ({ direction, amount, ...rest }) =>
      add({
        body: {
          ...rest,
          amount: direction === 'add' ? amount : `-${unsigned(amount)}`,
          memberId: guard.memberId,
          lineId,
        },
      }).unwrap(),
    onSaved({ amount }) {
      toast.success(t('adjustment.done', { amount: signedPesos(amount) }));
      onClose();
    },
  });

  return (
    <FormDialog title={t('adjustment.add')} form={form} onClose={onClose}>
      <Txt tone="muted">{t('adjustment.intro', { name: guard.fullName })}</Txt>
      {!!lineId && <Txt tone="muted">{t('adjustment.settlesFirst')}</Txt>}
      <FormField
        control={form.control}
        name="direction"
        render={field => (
          <ChoiceChips
            {...field}
            hideLabel
            label={t('adjustment.direction')}
            choices={[
              { value: 'add', label: t('adjustment.plus') },
              { value: 'takeOff', label: t('adjustment.minus') },
            ]}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t('adjustment.amount')}
        icon={PhilippinePeso}
        inputMode="decimal"
      />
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
