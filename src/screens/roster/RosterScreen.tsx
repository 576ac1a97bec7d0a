import { dateSchema } from '@guard/core/schemas/fields';
import { addDays, mondayOf } from '@guard/core/time/calendar';
import { MINUTE } from '@guard/core/time/units';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { RangeSwitcher } from '../../components/buttons/RangeSwitcher';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Row } from '../../components/layout/Stack';
import { RosterFilters } from '../../components/roster/RosterFilters';
import { RosterWeek } from '../../components/roster/RosterWeek';
import type { TabParams } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { postsApi } from '../../redux/endpoints/posts';

export function RosterScreen() {
  const { t } = useTranslation(['roster', 'posts', 'timesheets']);
  const navigation = useNavigation();
  const tab = useNavigation<BottomTabNavigationProp<TabParams, 'Roster'>>();
  const { params = {} } = useRoute<RouteProp<TabParams, 'Roster'>>();
  const { memberId } = params;
  const format = useFormat();
  const today = format.dateOf(useNow(MINUTE));
  const date = dateSchema.safeParse(params.date).data ?? today;
  const monday = mondayOf(date);

  const { data: posts, error, refetch } = postsApi.usePostsQuery({ query: {} });
  useRefetchOnReturn(refetch);
  const post =
    posts?.find(each => each.id === params.postId) ??
    posts?.find(each => each.active) ??
    posts?.[0];

  const openPostId = post?.active && !memberId ? post.id : undefined;

  const nameOf = (first: string) => format.dateRange(first, addDays(first, 6));
  const stepTo = (first: string, spokenLabel: string) => ({
    label: nameOf(first),
    spokenLabel,
    onPress: () =>
      tab.setParams({ date: first === mondayOf(today) ? undefined : first }),
  });
  const assign = () =>
    navigation.navigate('ShiftForm', {
      postId: openPostId,
      memberId,
      date,
      view: memberId ? 'guard' : 'post',
    });
  const pattern = (screen: 'FillWeek' | 'CopyWeeks', label: string) => (
    <PillButton
      variant="secondary"
      label={label}
      onPress={() =>
        navigation.navigate(screen, { postId: openPostId, date: monday })
      }
    />
  );

  return (
    <ScreenFrame
      width="wide"
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <>
              <PillButton
                variant="quiet"
                label={t('timesheets:packs.open')}
                onPress={() => navigation.navigate('ClientPacks')}
              />
              {(post?.active || !!memberId) && (
                <IconButton
                  filled
                  icon={Plus}
                  label={t('assign')}
                  onPress={assign}
                />
              )}
            </>
          }
        />
      }
    >
      {!posts && <Pending error={error} onRetry={refetch} />}
      {posts && !post && (
        <EmptyState
          icon={MapPinPlus}
          title={t('posts:emptyTitle')}
          message={t('needsPost')}
          action={{
            label: t('posts:add'),
            onPress: () => navigation.navigate('PostForm'),
          }}
        />
      )}
      {posts && post && (
        <>
          <RosterFilters
            posts={posts}
            shown={{ postId: post.id, memberId, date }}
            onChange={tab.setParams}
          />
          <Row wrap>
            {pattern('FillWeek', t('fill.action'))}
            {pattern('CopyWeeks', t('copy.action'))}
          </Row>
          {!post.active && !memberId && <Notice message={t('postClosed')} />}
          <RangeSwitcher
            current={nameOf(monday)}
            caption={
              monday === mondayOf(today) ? t('thisWeek') : monday.slice(0, 4)
            }
            previous={stepTo(addDays(monday, -7), t('previousWeek'))}
            next={stepTo(addDays(monday, 7), t('nextWeek'))}
          />
          <RosterWeek post={post} memberId={memberId} monday={monday} />
        </>
      )}
    </ScreenFrame>
  );
}
