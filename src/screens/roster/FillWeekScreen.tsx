import { patternCalls } from '@guard/core/api/patterns';
import { dateSchema } from '@guard/core/schemas/fields';
import { addDays, mondayOf } from '@guard/core/time/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { FormClockField } from '../../components/inputs/FormClockField';
import { FormField } from '../../components/inputs/FormField';
import { PickerField } from '../../components/inputs/PickerField';
import { SwitchRow } from '../../components/inputs/ToggleRows';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Row, Stack } from '../../components/layout/Stack';
import { GuardsField } from '../../components/roster/GuardsField';
import {
  announce,
  isDoubtful,
  questionOf,
} from '../../components/roster/PatternPreview';
import { useGuardChoices } from '../../components/roster/useGuardChoices';
import { useShowRoster } from '../../components/roster/useShowRoster';
import {
  blankWeek,
  TEAMS,
  weekFormSchema,
} from '../../components/roster/weekForm';
import { weeksFrom } from '../../components/roster/weeksFrom';
import { AskedDialog } from '../../components/sheets/ConfirmHost';
import type { ScreenProps } from '../../constants/routes';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { usePostChoices } from '../../hooks/usePostChoices';
import { patternsApi, previewPattern } from '../../redux/endpoints/patterns';
import { trustedNow } from '../../services/clock/trustedTime';

export function FillWeekScreen({ route: { params } }: ScreenProps<'FillWeek'>) {
  const { t } = useTranslation(['roster', 'common']);
  const format = useFormat();
  const showRoster = useShowRoster();
  const posts = usePostChoices();
  const { choices: guards, loadError, onRetry } = useGuardChoices();
  const [fill] = patternsApi.useFillWeekMutation();
  const nextPostId = useRef<string>(undefined);

  const comingMonday = mondayOf(addDays(format.dateOf(trustedNow()), 7));
  const shown = dateSchema.safeParse(params?.date).data ?? comingMonday;
  const form = useApiForm({
    schema: weekFormSchema(format.zone),
    defaultValues: blankWeek(
      params?.postId ?? '',
      shown < comingMonday ? comingMonday : shown,
    ),
    async question(body) {
      const outcome = await previewPattern(patternCalls.fillWeek, { body });
      return isDoubtful(outcome) ? questionOf(outcome) : undefined;
    },
    save: async body => ({ body, outcome: await fill({ body }).unwrap() }),
    onSaved({ body, outcome }): void {
      announce(outcome);
      if (nextPostId.current) {
        form.reset({
          ...blankWeek(nextPostId.current, body.from),
          skipRestDays: body.skipRestDays,
        });
      } else {
        showRoster({ postId: body.postId, date: body.from });
      }
    },
  });
  const { control } = form;
  const [postId, from] = form.watch(['postId', 'from']);
  const place = posts.choices?.findIndex(post => post.value === postId) ?? -1;
  const next = posts.choices?.[place + 1];

  const saveButton = (thenPostId?: string) => (
    <PillButton
      variant={thenPostId || !next ? 'primary' : 'secondary'}
      label={t(thenPostId ? 'fill.saveAndNext' : 'common:save')}
      busy={form.saving && nextPostId.current === thenPostId}
      disabled={!guards}
      onPress={() => {
        nextPostId.current = thenPostId;
        void form.submit();
      }}
      style={styles.button}
    />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          back
          title={t('fill.action')}
          subtitle={posts.choices?.[place]?.label}
        />
      }
      footer={
        <>
          <FailureNotice error={form.failure} />
          <Row wrap>
            {saveButton()}
            {next && saveButton(next.value)}
          </Row>
        </>
      }
    >
      <FormField
        control={control}
        name="postId"
        render={field => (
          <PickerField {...field} {...posts} label={t('post')} icon={MapPin} />
        )}
      />
      <FormClockField
        control={control}
        name="from"
        mode="date"
        label={t('firstDay')}
        hint={weeksFrom(from, 1, format)}
      />
      {!guards && <Pending error={loadError} onRetry={onRetry} />}
      {guards &&
        TEAMS.map(team => (
          <Stack key={team}>
            <FormField
              control={control}
              name={`${team}.guards`}
              render={field => (
                <GuardsField
                  {...field}
                  guards={guards}
                  label={t(`fill.${team}.guards`)}
                />
              )}
            />
            <Row gap="md" style={styles.times}>
              {(['startTime', 'endTime'] as const).map(edge => (
                <Stack key={edge} grow>
                  <FormClockField
                    control={control}
                    name={`${team}.${edge}`}
                    mode="time"
                    label={t(`fill.${team}.${edge}`)}
                  />
                </Stack>
              ))}
            </Row>
          </Stack>
        ))}
      <FormField
        control={control}
        name="skipRestDays"
        render={field => (
          <SwitchRow {...field} label={t('fill.skipRestDays')} />
        )}
      />
      <AskedDialog asked={form.asked} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  button: { flexGrow: 1 },
});
