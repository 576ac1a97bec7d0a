import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PostEditor } from '../../components/posts/PostEditor';
import type { ScreenProps } from '../../constants/routes';
import { useFreshData } from '../../hooks/useFreshData';
import { postsApi } from '../../redux/endpoints/posts';

export function PostFormScreen({ route, navigation }: ScreenProps<'PostForm'>) {
  const { t } = useTranslation('posts');
  const id = route.params?.postId;
  const query = postsApi.usePostQuery(id ? { params: { id } } : skipToken);
  const post = useFreshData(query);

  return id && !post ? (
    <ScreenFrame header={<ScreenHeader back title={t('edit')} />}>
      <Pending error={query.error} onRetry={query.refetch} />
    </ScreenFrame>
  ) : (
    <PostEditor
      key={id}
      post={post}
      onDone={() =>
        navigation.canGoBack()
          ? navigation.goBack()
          : navigation.navigate('Tabs', { screen: 'Posts' })
      }
    />
  );
}
