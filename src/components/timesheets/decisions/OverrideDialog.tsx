import { toIso } from '@guard/core/time/units';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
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
import { canDecide, type DecisionProps } from './decision';
import { LineChanges } from './LineChanges';
import { minutesEntered, overrideFormSchema, spanOf } from './overrideForm';
import { useSeenLines } from './useSeenLines';

export function OverrideDialog(props: DecisionProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [sendMinutes] = timesheetsApi.useOverrideMinutesMutation();
  const [sendTimes] = timesheetsApi.useOverrideTimesMutation();
  const { onClose } = props;
  const { lines, changes, submit } = useSeenLines(props);
  const line = lines[0] ?? props.lines[0]!;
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

  function send(values: z.output<typeof overrideFormSchema>) {
    const decision = {
      overrideReason: values.overrideReason,
      markReviewed: canDecide('tick', line) ? values.markReviewed : undefined,
      revision: line.revision,
    };
    if (values.by === 'minutes') {
      const body = { ...decision, overrideMin: values.overrideMin };
      return sendMinutes({ params, body }).unwrap();
    }
    const span = spanOf(values, format.zone);
    const body = { ...decision, from: toIso(span.from), to: toIso(span.to) };
    return sendTimes({ params, body }).unwrap();
  }

  const form = useApiForm({
    schema: overrideFormSchema,
    defaultValues,
    save: values =>
      submit(
        [line],
        async () => ({ items: [await send(values)] }),
        (_, addedMin) =>
          toast.success(
            t('override.done', {
              time: format.minutes(line.paidMin + addedMin),
            }),
          ),
      ),
    onSaved: onClose,
  });
  const { control } = form;
  const values = form.watch();
  const minutes = minutesEntered(values, format.zone);

  return (
    <FormDialog
      title={t('decision.override')}
      saveLabel={t('override.save')}
      form={form}
      onClose={onClose}
    >
      <LineChanges changes={changes} />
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
        <Txt
          variant="label"
          tone={minutes < line.paidMin ? 'warn' : 'good'}
          aria-live="polite"
        >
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
      {canDecide('tick', line) && (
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
