import type { TimesheetLine } from '@guard/core/schemas/line';
import { toIso } from '@guard/core/time/units';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFormat } from '../../../hooks/useFormat';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { toast } from '../../feedback/toast';
import { ChoiceChips } from '../../inputs/Chips';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { CheckboxRow } from '../../inputs/ToggleRows';
import { WallClockField } from '../../inputs/WallClockField';
import { Row } from '../../layout/Stack';
import { FormDialog } from '../../sheets/FormDialog';
import { Txt } from '../../text/Txt';
import { joined } from '../useWording';
import { minutesEntered, overrideFormSchema, spanOf } from './overrideForm';

interface Props {
  line: TimesheetLine;
  onSaved?: () => void;
  onClose: () => void;
}

export function OverrideDialog({ line, onSaved, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [sendMinutes] = timesheetsApi.useOverrideMinutesMutation();
  const [sendTimes] = timesheetsApi.useOverrideTimesMutation();
  const params = { lineId: line.id };
  const from = line.overrideFrom ?? line.startAt;
  const to = line.overrideTo ?? line.endAt;
  const usualKind = line.status === 'missed' ? 'times' : 'minutes';
  const defaultValues = {
    by: (line.overrideKind ?? usualKind) === 'times' ? 'times' : 'minutes',
    overrideMin: String(line.paidMin),
    fromDate: format.dateOf(from),
    fromTime: format.time(from),
    toDate: format.dateOf(to),
    toTime: format.time(to),
    overrideReason: '',
    markReviewed: true,
  } as const;

  const form = useApiForm({
    schema: overrideFormSchema,
    defaultValues,
    save(values) {
      if (values.by === 'minutes') {
        const { overrideMin, overrideReason, markReviewed } = values;
        const body = { overrideMin, overrideReason, markReviewed };
        return sendMinutes({ params, body }).unwrap();
      }
      const span = spanOf(values, format.zone);
      const { overrideReason, markReviewed } = values;
      const times = { from: toIso(span.from), to: toIso(span.to) };
      const body = { ...times, overrideReason, markReviewed };
      return sendTimes({ params, body }).unwrap();
    },
    onSaved({ paidMin }) {
      toast.success(t('override.done', { time: format.minutes(paidMin) }));
      onSaved?.();
      onClose();
    },
  });
  const { control } = form;
  const values = form.watch();
  const minutes = minutesEntered(values, format.zone);

  return (
    <FormDialog
      title={t('override.action')}
      saveLabel={t('override.save')}
      form={form}
      onClose={onClose}
    >
      <Txt tone="muted">
        {joined(
          line.fullName,
          format.day(line.startAt),
          format.timeRange(line.startAt, line.endAt),
        )}
      </Txt>
      <FormField
        control={control}
        name="by"
        render={field => (
          <ChoiceChips
            {...field}
            hideLabel
            label={t('override.by')}
            hint={t(`override.${field.value}Hint`)}
            choices={(['minutes', 'times'] as const).map(by => ({
              value: by,
              label: t(`override.${by}`),
            }))}
          />
        )}
      />
      {values.by === 'minutes' ? (
        <FormTextField
          control={control}
          name="overrideMin"
          label={t('override.minutesLabel')}
          icon={Timer}
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : (
        (['from', 'to'] as const).map(end => (
          <Row key={end} wrap style={styles.pair}>
            {(['Date', 'Time'] as const).map(part => (
              <View key={part} style={styles[part]}>
                <FormField
                  control={control}
                  name={`${end}${part}`}
                  render={field => (
                    <WallClockField
                      {...field}
                      mode={part === 'Date' ? 'date' : 'time'}
                      label={t(`override.${end}${part}`)}
                    />
                  )}
                />
              </View>
            ))}
          </Row>
        ))
      )}
      {minutes !== undefined && (
        <Txt variant="label" tone="good" aria-live="polite">
          {t('override.preview', {
            to: format.minutes(minutes),
            from: format.minutes(line.paidMin),
          })}
        </Txt>
      )}
      <FormTextField
        control={control}
        name="overrideReason"
        label={t('reasonLabel')}
        hint={t('guardSeesReason')}
        multiline
      />
      {line.needsReview && (
        <FormField
          control={control}
          name="markReviewed"
          render={field => (
            <CheckboxRow {...field} label={t('review.alsoTick')} />
          )}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  Date: { flexGrow: 1, flexBasis: 170 },
  Time: { flexGrow: 1, flexBasis: 140 },
});
