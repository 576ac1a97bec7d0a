import { newAdjustmentSchema } from '@guard/core/schemas/adjustment';
import type { PayPeriod } from '@guard/core/schemas/period';
import PhilippinePeso from 'lucide-react-native/icons/philippine-peso';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiForm } from '../../../hooks/useApiForm';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { Pending } from '../../feedback/Pending';
import { toast } from '../../feedback/toast';
import { ChoiceChips } from '../../inputs/Chips';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { Dialog } from '../../sheets/Dialog';
import { FormDialog } from '../../sheets/FormDialog';
import { Txt } from '../../text/Txt';
import { signedPesos, unsigned, useWording } from '../useWording';

interface Props {
  guard: { memberId: string; fullName: string };
  /** The period in which the mistake was found. */
  about: PayPeriod;
  /** A locked line to settle, and the pesos still owed on it. */
  settles?: { lineId: string; amount: string; reason: string };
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

const RECENT_PERIODS = { query: { limit: 4 } };

export function AdjustmentDialog(props: Props) {
  const { t } = useTranslation('timesheets');
  const { about, onClose } = props;
  const { data, error, refetch } =
    timesheetsApi.useRecentPeriodsQuery(RECENT_PERIODS);
  const later = data?.items
    .filter(each => each.state === 'open' && each.startDate > about.startDate)
    .reverse();
  const periods = about.state === 'open' ? [about] : later;

  return periods ? (
    <AdjustmentForm {...props} periods={periods} />
  ) : (
    <Dialog title={t('adjustment.add')} onClose={onClose}>
      <Pending error={error} onRetry={refetch} />
    </Dialog>
  );
}

function AdjustmentForm({
  guard,
  settles,
  periods,
  onClose,
}: Props & { periods: PayPeriod[] }) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const [add] = timesheetsApi.useAddAdjustmentMutation();
  const owed = Number(settles?.amount ?? 0);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      periodId: periods[0]?.id ?? '',
      direction: owed < 0 ? 'takeOff' : 'add',
      amount: settles && owed ? unsigned(settles.amount) : '',
      reason: settles?.reason ?? '',
    },
    save: ({ direction, amount, ...rest }) =>
      add({
        body: {
          ...rest,
          amount: direction === 'add' ? amount : `-${unsigned(amount)}`,
          memberId: guard.memberId,
          lineId: settles?.lineId,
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
            choices={periods.map(period => ({
              value: period.id,
              label: periodName(period),
            }))}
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
