import { CLAIM_KINDS, type ClaimKind } from '@guard/core/schemas/claim';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { claimsApi } from '../../redux/endpoints/claims';
import { toast } from '../feedback/toast';
import { ChoiceChips } from '../inputs/Chips';
import { FormField } from '../inputs/FormField';
import { ReasonField } from '../inputs/ReasonField';
import { SwitchRow } from '../inputs/ToggleRows';
import { FormDialog } from '../sheets/FormDialog';
import { Txt } from '../text/Txt';
import {
  claimedSpan,
  claimFormSchema,
  type ClaimBody,
  type ClaimedShift,
} from './claimForm';
import { ClaimedShifts, ClaimedTimes } from './ClaimTimes';
import { useClaimant } from './useClaimant';

export interface ClaimOffer {
  /** Instants. By default, the shift's start and end. */
  from?: string | number;
  to?: string | number;
  kind?: ClaimKind;
  reason?: string;
}

interface Props extends ClaimOffer {
  shift: ClaimedShift;
  /** The guard's other shifts, which can be claimed whole along with this one. */
  others?: readonly (ClaimedShift & { remark?: string })[];
  /** Opens on the choice of whole shifts. */
  several?: boolean;
  onClose: () => void;
}

/** A commander vouches for a guard, or a guard claims their own time. */
export function ClaimDialog({
  shift,
  others = [],
  several = false,
  onClose,
  ...offer
}: Props) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const claimant = useClaimant() ?? 'commander';
  const [create] = claimsApi.useCreateClaimMutation();
  const [createForShifts] = claimsApi.useClaimShiftsMutation();

  // Held, so that a second try sends the same claim though the clock has moved.
  const [offered] = useState({
    from: Math.max(
      new Date(offer.from ?? 0).getTime(),
      Date.parse(shift.startAt),
    ),
    to: new Date(offer.to ?? shift.endAt).getTime(),
  });
  const setting = { shift, offered, zone: format.zone };

  async function save(body: ClaimBody) {
    await (
      'shiftIds' in body
        ? createForShifts({ body })
        : create({ params: { id: shift.id }, body })
    ).unwrap();
  }

  const form = useApiForm({
    schema: claimFormSchema(setting),
    defaultValues: {
      kind: offer.kind ?? 'on_post',
      from: format.time(offered.from),
      to: format.time(offered.to),
      several,
      shiftIds: [shift.id],
      reason: offer.reason ?? '',
    },
    save,
    onSaved() {
      toast.success(t(`as.${claimant}.done`, { name: shift.memberName }));
      onClose();
    },
  });
  const { control } = form;
  const values = form.watch();
  const usual = Object.values<string>(
    t(`usual.${values.kind}`, { returnObjects: true }),
  );
  // With several shifts the times are hidden, and the server's word on them would be too.
  const { from, to } = form.formState.errors;
  const hiddenFailure = values.several ? (from ?? to)?.message : undefined;

  return (
    <FormDialog
      title={t(`as.${claimant}.title`, { name: shift.memberName })}
      saveLabel={t(`as.${claimant}.save`)}
      form={{ ...form, failure: form.failure ?? hiddenFailure }}
      onClose={onClose}
    >
      <Txt tone="muted">{t(`as.${claimant}.means`)}</Txt>
      <FormField
        control={control}
        name="kind"
        render={field => (
          <ChoiceChips
            {...field}
            label={t(`as.${claimant}.where`)}
            choices={CLAIM_KINDS.map(value => ({
              value,
              label: t(`kind.${value}`),
            }))}
            onChange={kind => {
              if (kind !== field.value && usual.includes(values.reason)) {
                form.setValue('reason', '');
              }
              field.onChange(kind);
            }}
          />
        )}
      />
      {!values.several && (
        <ClaimedTimes control={control} span={claimedSpan(values, setting)} />
      )}
      <FormField
        control={control}
        name="reason"
        render={field => (
          <ReasonField {...field} label={t('reason')} usual={usual} />
        )}
      />
      {others.length > 0 && (
        <FormField
          control={control}
          name="several"
          render={field => <SwitchRow {...field} label={t('several')} />}
        />
      )}
      {values.several && (
        <ClaimedShifts control={control} shifts={[shift, ...others]} />
      )}
    </FormDialog>
  );
}
