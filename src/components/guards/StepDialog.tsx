import {
  FIRST_STEP,
  stepChangeSchema,
  type PayTerm,
  type PayTerms,
} from '@guard/core/schemas/payTerms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../hooks/useApiForm';
import { membersApi } from '../../redux/endpoints/members';
import { PillButton } from '../buttons/PillButton';
import { FormField } from '../inputs/FormField';
import { WallClockField } from '../inputs/WallClockField';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { FormDialog } from '../sheets/FormDialog';
import { Txt } from '../text/Txt';
import { RateField } from './RateField';
import { questionAboutRate } from './rateWords';
import { RestDayChips } from './RestDayChips';

export interface OpenStep {
  step: PayTerms;
  /** Then `step` only fills the form in. */
  isNew?: boolean;
  /** In words, what would hold without it. The only one cannot be removed. */
  fallback?: string;
}

interface Props extends OpenStep {
  memberId: string;
  term: PayTerm;
  onClose: () => void;
}

/** Adds, corrects or removes one dated rate or rest day. */
export function StepDialog({
  memberId: id,
  term,
  step,
  isNew,
  fallback,
  onClose,
}: Props) {
  const { t } = useTranslation('guards');
  const [add] = membersApi.useUpdateMemberMutation();
  const [change] = membersApi.useChangeStepMutation();
  const [remove] = membersApi.useRemoveStepMutation();
  const [isRemoving, setRemoving] = useState(false);
  const { hourlyRate, restDay, effectiveFrom } = step;
  const params = { id, term, date: effectiveFrom ?? FIRST_STEP };
  const value = term === 'hourlyRate' ? { hourlyRate } : { restDay };
  const form = useApiForm({
    schema: stepChangeSchema,
    defaultValues: {
      ...value,
      ...(effectiveFrom && { effectiveFrom }),
    },
    question: (_, edited) => questionAboutRate(edited.hourlyRate),
    save: (body, edited) =>
      (isNew
        ? add({ params: { id }, body })
        : change({ params, body: edited })
      ).unwrap(),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormDialog
      title={t(`terms.${term}.${isNew ? 'add' : 'edit'}`)}
      form={form}
      onClose={onClose}
    >
      {!isNew && (
        <Txt tone="muted">
          {t(effectiveFrom ? 'terms.corrects' : 'terms.correctsFirst')}
        </Txt>
      )}
      {term === 'hourlyRate' ? (
        <RateField control={control} name="hourlyRate" />
      ) : (
        <FormField
          control={control}
          name="restDay"
          render={field => <RestDayChips {...field} />}
        />
      )}
      {effectiveFrom && (
        <FormField
          control={control}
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
      {fallback && (
        <PillButton
          variant="danger"
          label={t(`terms.${term}.remove`)}
          onPress={() => setRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmDialog
          danger
          title={t(`terms.${term}.removeTitle`)}
          message={t('terms.removeEffect', { fallback })}
          confirmLabel={t(`terms.${term}.remove`)}
          onConfirm={() =>
            remove({ params, body: value }).unwrap().then(onClose)
          }
          onClose={() => setRemoving(false)}
        />
      )}
    </FormDialog>
  );
}
