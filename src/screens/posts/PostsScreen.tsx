import type { Post } from '@guard/core/schemas/post';
import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SearchField } from '../../components/inputs/SearchField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { PostCard } from '../../components/posts/PostCard';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearch } from '../../hooks/useSearch';
import { postsApi } from '../../redux/endpoints/posts';

const wordsOf = (post: Post) => `${post.name} ${post.client}`;

export function PostsScreen() {
  const { t } = useTranslation(['posts', 'common']);
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const { data, error, refetch } = postsApi.usePostsQuery({ query: {} });
  useRefetchOnReturn(refetch);
  const doubted = postsApi.useDoubtedPostsQuery();
  useRefetchOnReturn(doubted.refetch);
  const doubts = useMemo(
    () =>
      new Map(
        doubted.data?.items.map(each => [each.postId, each.doubtfulBreaches]),
      ),
    [doubted.data],
  );
  const ranked = useMemo(() => {
    const rankOf = (post: Post) =>
      post.active ? (doubts.get(post.id) ?? 0) : -1;
    // Shown any sooner, the cards would change places under the finger.
    return data && !doubted.isLoading
      ? [...data].sort((one, other) => rankOf(other) - rankOf(one))
      : undefined;
  }, [data, doubts, doubted.isLoading]);
  const posts = useSearch(ranked, wordsOf, search);
  const add = {
    label: t('add'),
    onPress: () => navigation.navigate('PostForm'),
  };
  const hasPosts = !!data?.length;

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          title={t('title')}
          actions={hasPosts && <IconButton filled icon={Plus} {...add} />}
        />
      }
    >
      <DataList
        items={posts}
        keyOf={post => post.id}
        renderItem={post => (
          <PostCard post={post} doubtfulBreaches={doubts.get(post.id)} />
        )}
        header={
          hasPosts && (
            <SearchField
              label={t('search')}
              value={search}
              onChange={setSearch}
            />
          )
        }
        error={error}
        onRefresh={refetch}
        empty={
          hasPosts
            ? { icon: Search, title: t('common:noMatches') }
            : {
                icon: MapPinPlus,
                title: t('emptyTitle'),
                message: t('emptyMessage'),
                action: add,
              }
        }
      />
    </ScreenFrame>
  );
}
