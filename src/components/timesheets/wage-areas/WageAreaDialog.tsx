import { newWageAreaSchema, type WageArea } from '@guard/core/schemas/wageArea';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { wageAreasApi } from '../../../redux/endpoints/wageAreas';
import { toast } from '../../feedback/toast';
import { FormField } from '../../inputs/FormField';
import { FormTextField } from '../../inputs/FormTextField';
import { FormDialog } from '../../sheets/FormDialog';
import { PostsField } from '../PostsField';
import { EffectOnGuards } from './EffectOnGuards';
import { RemovalButton } from './RemovalButton';

interface Props {
  /** As it now stands; none for a new one. */
  area: WageArea | undefined;
  allAreas: WageArea[];
  onClose: () => void;
}

export function WageAreaDialog({ area, allAreas, onClose }: Props) {
  const { t } = useTranslation(['timesheets', 'common']);
  const [add] = wageAreasApi.useAddWageAreaMutation();
  const [change] = wageAreasApi.useChangeWageAreaMutation();
  const [remove] = wageAreasApi.useRemoveWageAreaMutation();
  const [fetchEffect] = wageAreasApi.useLazyWageEffectQuery();
  const [{ id, name, postIds: openedWith }] = useState(
    area ?? { id: undefined, name: '', postIds: [] as string[] },
  );
  const elsewhere = useMemo(
    () =>
      new Set(allAreas.flatMap(each => (each.id === id ? [] : each.postIds))),
    [allAreas, id],
  );

  /** Only what was ticked or unticked here changes, so a colleague's choices stand. */
  const merged = (chosen: string[]) => [
    ...(area?.postIds ?? []).filter(
      post => chosen.includes(post) || !openedWith.includes(post),
    ),
    ...chosen.filter(post => !openedWith.includes(post)),
  ];

  const form = useApiForm({
    schema: newWageAreaSchema,
    defaultValues: { name, postIds: openedWith },
    async question(_, { postIds }) {
      if (!id || !postIds) {
        return undefined;
      }
      const body = { id, postIds: merged(postIds) };
      const effect = await fetchEffect({ body }).unwrap();
      return effect.guards > 0
        ? {
            title: t('wageArea.postsQuestion'),
            confirmLabel: t('common:save'),
            children: <EffectOnGuards effect={effect} />,
          }
        : undefined;
    },
    save(values, edited) {
      const postIds = edited.postIds && merged(edited.postIds);
      const body = { ...edited, postIds, revision: area?.revision };
      return (
        id ? change({ params: { id }, body }) : add({ body: values })
      ).unwrap();
    },
    onSaved(saved) {
      toast.success(t('wageArea.saved', { name: saved.name }));
      onClose();
    },
  });

  return (
    <FormDialog
      title={t(id ? 'wageArea.edit' : 'wageArea.add')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('wageArea.name')}
        icon={Tag}
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="postIds"
        render={field => (
          <PostsField
            {...field}
            value={field.value ?? []}
            label={t('wageArea.posts')}
            hint={t('wageArea.postsHint')}
            none={t('wageArea.noPosts')}
            without={elsewhere}
          />
        )}
      />
      {id && (
        <RemovalButton
          label={t('wageArea.remove')}
          question={t('wageArea.removeQuestion', { name })}
          leaves={{ id, postIds: [] }}
          onRemove={() => remove({ params: { id } }).unwrap().then(onClose)}
        />
      )}
    </FormDialog>
  );
}
