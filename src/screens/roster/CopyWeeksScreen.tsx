import { patternCalls } from '@guard/core/api/patterns';
import { dateSchema } from '@guard/core/schemas/fields';
import { weekCopySchema } from '@guard/core/schemas/pattern';
import { addDays, mondayOf } from '@guard/core/time/calendar';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChoiceChips } from '../../components/inputs/Chips';
import { FormClockField } from '../../components/inputs/FormClockField';
import { FormField } from '../../components/inputs/FormField';
import { SwitchRow } from '../../components/inputs/ToggleRows';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { announce, questionOf } from '../../components/roster/PatternPreview';
import { useShowRoster } from '../../components/roster/useShowRoster';
import { weeksFrom } from '../../components/roster/weeksFrom';
import { AskedDialog } from '../../components/sheets/ConfirmHost';
import { Txt } from '../../components/text/Txt';
import { PostsField } from '../../components/timesheets/PostsField';
import type { ScreenProps } from '../../constants/routes';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { patternsApi, previewPattern } from '../../redux/endpoints/patterns';
import { trustedNow } from '../../services/clock/trustedTime';

interface CopyValues {
  allPosts: boolean;
  postIds: string[];
  from: string;
  weeks: 1 | 2;
  until: string;
  /** 0 for never. */
  swapEveryWeeks: number;
}

const schema = z
  .custom<CopyValues>()
  .transform((values): z.input<typeof weekCopySchema> => ({
    ...values,
    postIds: values.allPosts ? undefined : values.postIds,
    swapEveryWeeks: values.swapEveryWeeks || undefined,
  }))
  .pipe(weekCopySchema);

export function CopyWeeksScreen({ route }: ScreenProps<'CopyWeeks'>) {
  const { t } = useTranslation(['roster', 'common']);
  const format = useFormat();
  const showRoster = useShowRoster();
  const [copy] = patternsApi.useCopyWeeksMutation();
  const { postId, date } = route.params ?? {};
  const first =
    dateSchema.safeParse(date).data ?? mondayOf(format.dateOf(trustedNow()));

  const form = useApiForm({
    schema,
    defaultValues: {
      allPosts: !postId,
      postIds: postId ? [postId] : [],
      from: first,
      weeks: 1,
      until: addDays(first, 5 * 7 - 1),
      swapEveryWeeks: 0,
    },
    askBeforeLeaving: false,
    question: async body =>
      questionOf(await previewPattern(patternCalls.copyWeeks, { body })),
    save: async body => ({ body, outcome: await copy({ body }).unwrap() }),
    onSaved({ body, outcome }) {
      announce(outcome);
      showRoster({
        postId: body.postIds?.[0] ?? postId,
        date: addDays(body.from, 7 * body.weeks),
      });
    },
  });
  const { control } = form;
  const { allPosts, from, weeks, swapEveryWeeks } = form.watch();
  const inWeeks = <Count extends number>(count: Count) => ({
    value: count,
    label: count ? t('copy.weeks', { count: Number(count) }) : t('copy.never'),
  });

  return (
    <ScreenFrame
      header={<ScreenHeader back title={t('copy.action')} />}
      footer={
        <>
          <FailureNotice error={form.failure} />
          <PillButton
            label={t('copy.preview')}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <Txt tone="muted">{t('copy.means')}</Txt>
      <FormField
        control={control}
        name="allPosts"
        render={field => <SwitchRow {...field} label={t('allPosts')} />}
      />
      {!allPosts && (
        <FormField
          control={control}
          name="postIds"
          render={field => (
            <PostsField
              {...field}
              label={t('copy.posts')}
              none={t('common:choose')}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="weeks"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('copy.length')}
            choices={([1, 2] as const).map(inWeeks)}
          />
        )}
      />
      <FormClockField
        control={control}
        name="from"
        mode="date"
        label={t('firstDay')}
        hint={weeksFrom(from, weeks, format)}
      />
      <FormClockField
        control={control}
        name="until"
        mode="date"
        label={t('until')}
      />
      <FormField
        control={control}
        name="swapEveryWeeks"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('copy.swap')}
            hint={swapEveryWeeks ? t('copy.swapMeans') : undefined}
            choices={[0, 1, 2, 3, 4].map(inWeeks)}
          />
        )}
      />
      <AskedDialog asked={form.asked} />
    </ScreenFrame>
  );
}
