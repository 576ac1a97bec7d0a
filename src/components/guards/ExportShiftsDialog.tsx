import { dateRangeSchema } from '@guard/core/schemas/fields';
import type { Member } from '@guard/core/schemas/member';
import { addDays } from '@guard/core/time/calendar';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { trustedNow } from '../../services/clock/trustedTime';
import {
  GUARD_FILES,
  shareGuardShifts,
} from '../../services/timesheets/shareExport';
import { ChoiceChips } from '../inputs/Chips';
import { FormField } from '../inputs/FormField';
import { WallClockField } from '../inputs/WallClockField';
import { FormDialog } from '../sheets/FormDialog';

const USUAL_DAYS = 30;

const schema = dateRangeSchema.safeExtend({ kind: z.enum(GUARD_FILES) });

interface Props {
  member: Member;
  onClose: () => void;
}

export function ExportShiftsDialog({ member, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const today = useFormat().dateOf(trustedNow());
  const form = useApiForm({
    schema,
    defaultValues: {
      from: addDays(today, -USUAL_DAYS),
      to: today,
      kind: 'guardProof',
    },
    save: ({ kind, ...dates }) => shareGuardShifts(kind, member.id, dates),
    onSaved: onClose,
    askBeforeLeaving: false,
  });
  const { control } = form;

  return (
    <FormDialog
      title={t('proof.shiftsOf', { name: member.fullName })}
      saveLabel={t('export.title')}
      form={form}
      onClose={onClose}
    >
      {(['from', 'to'] as const).map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          render={field => (
            <WallClockField {...field} mode="date" label={t(`proof.${name}`)} />
          )}
        />
      ))}
      <FormField
        control={control}
        name="kind"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('proof.file')}
            hint={t(`proof.${field.value}.detail`)}
            choices={GUARD_FILES.map(value => ({
              value,
              label: t(`proof.${value}.name`),
            }))}
          />
        )}
      />
    </FormDialog>
  );
}
