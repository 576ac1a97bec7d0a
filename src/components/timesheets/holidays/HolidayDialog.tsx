import { isSameHoliday, makeDouble } from '@guard/core/pay/philippineHolidays';
import {
  HOLIDAY_KINDS,
  newHolidaySchema,
  type Holiday,
} from '@guard/core/schemas/holiday';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { holidaysApi } from '../../../redux/endpoints/holidays';
import { PillButton } from '../../buttons/PillButton';
import { toast } from '../../feedback/toast';
import { ChoiceChips } from '../../inputs/Chips';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { WallClockField } from '../../inputs/WallClockField';
import { ConfirmDialog } from '../../sheets/ConfirmDialog';
import { FormDialog } from '../../sheets/FormDialog';
import { PostsField } from '../PostsField';

interface Props {
  /** With an id it is edited; without, it fills in a new one. */
  holiday: Partial<Holiday>;
  onSaved: (holiday: Holiday) => void;
  onClose: () => void;
}

export function HolidayDialog({ holiday, onSaved, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const [add] = holidaysApi.useAddHolidayMutation();
  const [change] = holidaysApi.useChangeHolidayMutation();
  const [remove] = holidaysApi.useRemoveHolidayMutation();
  const [fetchYear] = holidaysApi.useLazyHolidaysQuery();
  const [isRemoving, setRemoving] = useState(false);
  const { id, date = '', name = '', kind = 'special', postIds = [] } = holiday;
  const form = useApiForm({
    schema: newHolidaySchema,
    defaultValues: { date, name, kind, postIds },
    async question(typed, edited) {
      if (id && !edited.date && !edited.kind && !edited.postIds) {
        return undefined;
      }
      const year = Number(typed.date.slice(0, 4));
      const others = (await fetchYear({ query: { year } }).unwrap()).filter(
        other =>
          other.id !== id && makeDouble({ postIds: [], ...typed }, other),
      );
      // The server refuses a repeat, and says why.
      const isRepeat = others.some(other =>
        isSameHoliday(other.name, typed.name),
      );
      return others[0] && !isRepeat
        ? {
            title: t(`holiday.doubleTitle.${typed.kind}`),
            message: t(`holiday.doubleEffect.${typed.kind}`, {
              name: others[0].name,
            }),
            confirmLabel: t('holiday.keepBoth'),
          }
        : undefined;
    },
    save: (body, edited) =>
      (id ? change({ params: { id }, body: edited }) : add({ body })).unwrap(),
    onSaved(saved) {
      toast.success(t('holiday.saved', { name: saved.name }));
      onSaved(saved);
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormDialog
      title={t(id ? 'holiday.edit' : 'holiday.add')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('holiday.name')}
        icon={Tag}
      />
      <FormField
        control={control}
        name="date"
        render={field => (
          <WallClockField {...field} mode="date" label={t('holiday.date')} />
        )}
      />
      <FormField
        control={control}
        name="kind"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('holiday.kind')}
            hint={t('holiday.kindHint')}
            choices={HOLIDAY_KINDS.map(value => ({
              value,
              label: t(`holiday.${value}`),
            }))}
          />
        )}
      />
      <FormField
        control={control}
        name="postIds"
        render={field => (
          <PostsField
            {...field}
            value={field.value ?? []}
            label={t('holiday.where')}
            hint={t('holiday.whereHint')}
            none={t('filter.everywhere')}
          />
        )}
      />
      {!!form.watch('postIds')?.length && (
        <PillButton
          variant="quiet"
          label={t('holiday.applyEverywhere')}
          onPress={() => form.setValue('postIds', [], { shouldDirty: true })}
        />
      )}
      {id && (
        <PillButton
          variant="danger"
          label={t('holiday.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {id && isRemoving && (
        <ConfirmDialog
          danger
          title={t('holiday.removeTitle', { name })}
          message={t('holiday.removeEffect')}
          confirmLabel={t('holiday.remove')}
          onConfirm={() => remove({ params: { id } }).unwrap().then(onClose)}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormDialog>
  );
}
