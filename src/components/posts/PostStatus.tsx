import type { Post } from '@guard/core/schemas/post';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { postsApi } from '../../redux/endpoints/posts';
import { PillButton } from '../buttons/PillButton';
import { toast } from '../feedback/toast';
import { ConfirmDialog } from '../sheets/ConfirmDialog';

/** Deactivates a post, or brings it back. */
export function PostStatus({ post }: { post: Post }) {
  const { t } = useTranslation('posts');
  const [deactivate] = postsApi.useDeactivatePostMutation();
  const [update] = postsApi.useUpdatePostMutation();
  const [asked, setAsked] = useState<'deactivate' | 'reactivate'>();
  const offered = post.active ? 'deactivate' : 'reactivate';

  async function change() {
    const params = { id: post.id };
    await (
      post.active
        ? deactivate({ params })
        : update({ params, body: { active: true } })
    ).unwrap();
    toast.success(t(`${offered}.done`, { name: post.name }));
  }

  return (
    <>
      <PillButton
        variant={post.active ? 'danger' : 'secondary'}
        label={t(`${offered}.action`)}
        onPress={() => setAsked(offered)}
      />
      {asked && (
        <ConfirmDialog
          danger={asked === 'deactivate'}
          title={t(`${asked}.action`)}
          message={t(`${asked}.message`, { name: post.name })}
          confirmLabel={t(`${asked}.confirm`)}
          onConfirm={change}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
