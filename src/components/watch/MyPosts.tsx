import { ESCALATE_AFTER_MIN } from '@guard/core/schemas/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyPosts } from '../../hooks/useMyPosts';
import { EVERY_POST, usePostChoices } from '../../hooks/usePostChoices';
import { flagsApi } from '../../redux/endpoints/flags';
import { PillButton } from '../buttons/PillButton';
import { Card } from '../cards/Card';
import { FailureNotice } from '../feedback/FailureNotice';
import { Pending } from '../feedback/Pending';
import { toast } from '../feedback/toast';
import { PickerSheet } from '../inputs/PickerSheet';
import { Section } from '../layout/Section';
import { Txt } from '../text/Txt';

export function MyPosts() {
  const { t } = useTranslation('watch');
  const posts = usePostChoices(EVERY_POST);
  const saved = flagsApi.useMyPostsQuery();
  const { showAll } = useMyPosts();
  const [choose, saving] = flagsApi.useChooseMyPostsMutation();
  const [isPicking, setPicking] = useState(false);
  /** Held until it is saved. */
  const [picked, setPicked] = useState<string[]>();
  if (!saved.data) {
    return <Pending error={saved.error} onRetry={saved.refetch} />;
  }

  const savedIds = new Set(saved.data.postIds);
  const postIds = picked ?? saved.data.postIds;
  const toggle = (id: string) =>
    setPicked(
      postIds.includes(id)
        ? postIds.filter(each => each !== id)
        : [...postIds, id],
    );

  async function save() {
    setPicking(false);
    if (picked && !(await choose({ body: { postIds } })).error) {
      setPicked(undefined);
      showAll(false);
      toast.success(t('saved'));
    }
  }

  return (
    <Section title={t('myPosts')}>
      <Txt tone="muted">
        {t('myPostsMeans', { minutes: ESCALATE_AFTER_MIN })}
      </Txt>
      <Card bar={savedIds.size > 0 ? 'good' : 'neutral'}>
        {savedIds.size === 0 && <Txt>{t('noneChosen')}</Txt>}
        {posts.choices
          ?.filter(post => savedIds.has(post.value))
          .map(post => (
            <Txt key={post.value}>{post.label}</Txt>
          ))}
      </Card>
      <FailureNotice error={saving.error} onRetry={save} />
      <PillButton
        label={t('choose')}
        busy={saving.isLoading}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          {...posts}
          multiple
          title={t('myPosts')}
          isChosen={id => postIds.includes(id)}
          onPick={toggle}
          onClose={save}
        />
      )}
    </Section>
  );
}
