import { addDays, mondayOf } from '@guard/core/time/calendar';
import { MINUTE } from '@guard/core/time/units';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { RangeSwitcher } from '../../components/buttons/RangeSwitcher';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { PickerField } from '../../components/inputs/PickerField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { RosterWeek } from '../../components/roster/RosterWeek';
import type { TabParams } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePostChoices } from '../../hooks/usePostChoices';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { postsApi } from '../../redux/endpoints/posts';

export function RosterScreen() {
  const { t } = useTranslation(['roster', 'posts', 'timesheets']);
  const navigation = useNavigation();
  const tab = useNavigation<BottomTabNavigationProp<TabParams, 'Roster'>>();
  const chosenId = useRoute<RouteProp<TabParams, 'Roster'>>().params?.postId;
  const format = useFormat();
  const today = format.dateOf(useNow(MINUTE));
  const [weeksAhead, setWeeksAhead] = useState(0);

  const { data: posts, error, refetch } = postsApi.usePostsQuery({ query: {} });
  useRefetchOnReturn(refetch);
  const choices = usePostChoices(chosenId);
  const post =
    posts?.find(each => each.id === chosenId) ??
    posts?.find(each => each.active);

  const mondayIn = (weeks: number) => addDays(mondayOf(today), 7 * weeks);
  const nameOf = (weeks: number) =>
    format.dateRange(mondayIn(weeks), addDays(mondayIn(weeks), 6));
  const stepTo = (weeks: number, spokenLabel: string) => ({
    label: nameOf(weeks),
    spokenLabel,
    onPress: () => setWeeksAhead(weeks),
  });
  const assign = () =>
    navigation.navigate('ShiftForm', {
      postId: post?.id,
      date: weeksAhead === 0 ? today : mondayIn(weeksAhead),
    });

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
              {post?.active && (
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
      {post && (
        <>
          <PickerField
            {...choices}
            label={t('post')}
            hideLabel
            icon={MapPin}
            value={post.id}
            onChange={postId => tab.setParams({ postId })}
          />
          <RangeSwitcher
            current={nameOf(weeksAhead)}
            caption={
              weeksAhead === 0
                ? t('thisWeek')
                : mondayIn(weeksAhead).slice(0, 4)
            }
            previous={stepTo(weeksAhead - 1, t('previousWeek'))}
            next={stepTo(weeksAhead + 1, t('nextWeek'))}
          />
          <RosterWeek post={post} monday={mondayIn(weeksAhead)} today={today} />
        </>
      )}
    </ScreenFrame>
  );
}
