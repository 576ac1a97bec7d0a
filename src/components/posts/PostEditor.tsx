import type { Fix } from '@guard/core/geofence/aor';
import {
  RADIUS_MAX_M,
  RADIUS_MIN_M,
  shapeSchema,
} from '@guard/core/schemas/aor';
import { POST_TYPES, type Post } from '@guard/core/schemas/post';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radius from 'lucide-react-native/icons/radius';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiForm } from '../../hooks/useApiForm';
import { useIsWide } from '../../hooks/useIsWide';
import { translateMessage } from '../../i18n/translateMessage';
import { postsApi } from '../../redux/endpoints/posts';
import { space } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { ScreenHeader } from '../headers/ScreenHeader';
import { ChoiceChips } from '../inputs/Chips';
import { FormField } from '../inputs/FormField';
import { FormTextField } from '../inputs/FormTextField';
import { SwitchRow } from '../inputs/ToggleRows';
import { Divider } from '../layout/Divider';
import { FormScroll } from '../layout/FormScroll';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Stack } from '../layout/Stack';
import { MapAndPanel } from '../maps/MapAndPanel';
import { AskedDialog } from '../sheets/ConfirmHost';
import { Txt } from '../text/Txt';
import { adviceOn } from './aorAdvice';
import { AorEditorMap } from './AorEditorMap';
import { AorFacts } from './AorFacts';
import { AorTrialCard } from './AorTrialCard';
import { postFormSchema, valuesOf } from './postForm';
import { PostStatus } from './PostStatus';
import { StartingPoints } from './StartingPoints';
import { useAorEditor } from './useAorEditor';
import { useRecentPings } from './useRecentPings';

export function PostEditor({
  post,
  onDone,
}: {
  post?: Post;
  onDone: () => void;
}) {
  const { t } = useTranslation(['posts', 'common']);
  const [create] = postsApi.useCreatePostMutation();
  const [update] = postsApi.useUpdatePostMutation();
  const [ownFix, setOwnFix] = useState<Fix>();
  const form = useApiForm({
    schema: postFormSchema,
    defaultValues: valuesOf(post),
    question(body, edited) {
      const message = 'polygon' in edited && adviceOn(body).tooWide;
      return message
        ? {
            title: t('wide.title'),
            message,
            confirmLabel: t('wide.confirm'),
            cancelLabel: t('wide.cancel'),
          }
        : undefined;
    },
    save: (body, edited) =>
      (post
        ? update({ params: { id: post.id }, body: edited })
        : create({ body })
      ).unwrap(),
    onSaved({ name }) {
      toast.success(t('saved', { name }));
      onDone();
    },
  });
  const {
    control,
    formState: { errors },
  } = form;
  const editor = useAorEditor(form);
  const { shape } = editor.draft;
  const { valid, fault, tooNarrow, tooWide } = useMemo(
    () => adviceOn(editor.aor),
    [editor.aor],
  );
  const recent = useRecentPings(post?.id, valid);
  // On a phone a field's own error may be scrolled out of sight.
  const fieldError = useIsWide()
    ? undefined
    : (errors.radiusM ?? errors.name ?? errors.client);
  const refusal = (errors.polygon ?? errors.center ?? fieldError)?.message;

  return (
    <ScreenFrame
      scroll={false}
      width="full"
      header={<ScreenHeader back title={t(post ? 'edit' : 'new')} />}
    >
      <MapAndPanel
        map={
          <AorEditorMap
            editor={editor}
            isFaulty={!!fault}
            ownFix={ownFix}
            pings={recent.pings}
          />
        }
      >
        <FormScroll contentStyle={styles.fields}>
          <ChoiceChips
            label={t('shapeLabel')}
            hideLabel
            hint={
              editor.aor
                ? t(`howToDraw.${shape}`)
                : `${t('howToStart')} ${t(`howToDraw.${shape}`)}`
            }
            choices={shapeSchema.options.map(value => ({
              value,
              label: t(`shape.${value}`),
            }))}
            value={shape}
            onChange={editor.setShape}
          />
          {!!tooWide && <Notice tone="warn" message={tooWide} />}
          {!!tooNarrow && <Notice tone="warn" message={tooNarrow} />}
          {post && !!recent.pings?.length && (
            <AorTrialCard postId={post.id} aor={valid} />
          )}
          <FailureNotice
            error={recent.error && t('trial.unloaded')}
            onRetry={recent.refetch}
          />
          <StartingPoints onPositions={editor.place} onOwnFix={setOwnFix} />
          {shape === 'circle' && (
            <FormTextField
              control={control}
              name="radiusM"
              label={t('radius')}
              hint={t('radiusRange', {
                least: RADIUS_MIN_M,
                most: RADIUS_MAX_M,
              })}
              icon={Radius}
              inputMode="numeric"
              onChange={editor.refit}
            />
          )}
          {valid && <AorFacts aor={valid} />}
          {post && (
            <Txt variant="caption" tone="muted">
              {t('appliesFromNow')}
            </Txt>
          )}
          <Divider />
          <FormTextField
            control={control}
            name="name"
            label={t('name')}
            icon={MapPin}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="client"
            label={t('client')}
            icon={Building}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="type"
            render={field => (
              <ChoiceChips
                {...field}
                label={t('typeLabel')}
                choices={POST_TYPES.map(value => ({
                  value,
                  label: t(`type.${value}`),
                }))}
              />
            )}
          />
          <FormField
            control={control}
            name="roundTheClock"
            render={field => (
              <SwitchRow
                {...field}
                label={t('roundTheClock')}
                detail={t('roundTheClockMeans')}
              />
            )}
          />
          {post && <PostStatus post={post} />}
        </FormScroll>
        <Divider />
        <Stack gap="sm" style={styles.footer}>
          <FailureNotice
            error={
              (fault && translateMessage(fault)) ?? refusal ?? form.failure
            }
          />
          <PillButton
            label={t('common:save')}
            busy={form.saving}
            onPress={form.submit}
          />
        </Stack>
      </MapAndPanel>
      <AskedDialog asked={form.asked} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
